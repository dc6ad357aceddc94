package view_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"peaberry/api"
	"peaberry/internal/apitest"
)

// A post's columns are read by position and a profile's by name, so a wrong position shows here.
func TestPostHasTheSameBrewAndCoffeeAsTheProfile(t *testing.T) {
	t.Parallel()
	author := apitest.NewServer(t).CreateTestUser(t)
	bag := apitest.BuildBag("Ridge", "Gatomboya")
	bag.OriginCountry, bag.OriginRegion, bag.Process, bag.RoastLevel = new("Kenya"), new("Nyeri"), new("washed"), new("light")
	brew := apitest.BuildBrew(bag.ID)
	brew.DoseG, brew.WaterG, brew.Rating, brew.TempC, brew.TimeSec = new(18.0), new(280.0), new(4.5), new(94), new(180)
	brew.Grind, brew.Tags, brew.Visibility = new("22 clicks"), &[]string{"peach"}, new("public")
	author.Sync(t, api.SyncRequest{Bags: &[]api.BagWrite{bag}, Brews: &[]api.BrewWrite{brew}})

	post := author.PublishPost(t, apitest.BuildExperiencePost(brew.ID))

	profile := apitest.Must(author.ListUserBrewsWithResponse(t.Context(), author.ID, nil)).JSON200
	assert.Equal(t, []api.PublicBrew{*post.Brew}, profile.Brews)
}
