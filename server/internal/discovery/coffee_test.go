package discovery_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
)

func TestCoffeeFiguresSkipPrivateBrewsAndAverageOnlyRatedOnes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, viewer := server.CreateTestUser(t), server.CreateTestUser(t)
	coffeeID := owner.LogPublicBrew(t, "Ridge", "Guji").CoffeeID
	for _, rating := range []float64{0.5, 5, 5} {
		owner.LogPublicBrew(t, "Ridge", "Guji", withRating(rating))
	}
	owner.SetBrewVisibility(t, owner.LogPublicBrew(t, "Ridge", "Guji", withRating(2)).ID, api.VisibilityPrivate)

	t.Run("on the coffee page", func(t *testing.T) {
		coffee := viewer.ReadCoffee(t, coffeeID)

		assert.Equal(t, 4, coffee.PublicBrewCount)
		assert.Equal(t, new(3.5), coffee.AverageRating)
		assert.Equal(t, []int{1, 0, 0, 0, 0, 0, 0, 0, 0, 2}, coffee.RatingHistogram)
	})
	t.Run("in search results", func(t *testing.T) {
		coffee := viewer.Search(t, "guji").Coffees[0]

		assert.Equal(t, 4, coffee.PublicBrewCount)
		assert.Equal(t, new(3.5), coffee.AverageRating)
	})
}

func TestCoffeeThatIsNoLongerPublicShowsOnlyTheViewersOwnValues(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	formerSharer, viewer := server.CreateTestUser(t), server.CreateTestUser(t)
	bag := apitest.BuildBag("RIDGE", "GUJI")
	bag.OriginCountry = new("Ethiopia")
	brew := formerSharer.CreateBrew(t, formerSharer.PushBag(t, bag).ID, api.VisibilityPublic)
	formerSharer.SetBrewVisibility(t, brew.ID, api.VisibilityPrivate)

	coffee := viewer.ReadCoffee(t, viewer.CreateBag(t, "Ridge", "Guji").CoffeeID)

	assert.Equal(t, "Guji", coffee.BeanName)
	assert.Nil(t, coffee.OriginCountry)
	assert.Equal(t, "Ridge", apitest.Must(viewer.GetRoasterWithResponse(t.Context(), coffee.RoasterID)).JSON200.Name)
}

func TestRoasterPageListsTheMostLoggedCoffeeFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, viewer := server.CreateTestUser(t), server.CreateTestUser(t)
	var coffeeID uuid.UUID
	for _, beanName := range []string{"Aricha", "Guji", "Guji"} {
		coffeeID = owner.LogPublicBrew(t, "Ridge", beanName).CoffeeID
	}

	roaster := apitest.Must(viewer.GetRoasterWithResponse(t.Context(), viewer.ReadCoffee(t, coffeeID).RoasterID)).JSON200

	require.Len(t, roaster.Coffees, 2)
	assert.Equal(t, "Guji", roaster.Coffees[0].BeanName)
}

func withRating(rating float64) func(*api.BrewWrite) {
	return func(brew *api.BrewWrite) { brew.Rating = &rating }
}
