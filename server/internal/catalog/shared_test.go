package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
	"peaberry/internal/catalog"
)

func TestNextSharerDoesNotRevealABagThatBecamePrivateAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	formerSharer, withdrawn := server.CreateTestUser(t), apitest.BuildBag("RIDGE ROASTERS", "GUJI")
	withdrawn.OriginRegion, withdrawn.Barcode = new("Hambela"), new("012345678905")
	brew := formerSharer.CreateBrew(t, formerSharer.PushBag(t, withdrawn).ID, api.VisibilityPublic)
	formerSharer.SetBrewVisibility(t, brew.ID, api.VisibilityPrivate)

	shareBag(t, server.CreateTestUser(t), apitest.BuildBag("Ridge Roasters", "Guji"))

	viewer := server.CreateTestUser(t)
	coffee := viewer.ReadCoffee(t, brew.CoffeeID)
	matches := apitest.Must(viewer.ListCoffeeMatchesWithResponse(t.Context(), &api.ListCoffeeMatchesParams{Barcode: withdrawn.Barcode}))
	assert.Equal(t, "Ridge Roasters", coffee.RoasterName)
	assert.Equal(t, "Guji", coffee.BeanName)
	assert.Nil(t, coffee.OriginRegion)
	assert.Empty(t, matches.JSON200.Coffees)
	assert.Empty(t, viewer.Search(t, "Hambela").Coffees)
}

func TestEditOfTheOnlySharedBagCorrectsItsCoffee(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, misread := server.CreateTestUser(t), apitest.BuildBag("Ridge Roasters", "Guji")
	misread.OriginCountry = new("Kenya")
	edit := apitest.BuildBagEdit(shareBag(t, user, misread))
	edit.OriginCountry = new("Ethiopia")

	coffeeID := user.PushBag(t, edit).CoffeeID

	assert.Equal(t, new("Ethiopia"), server.CreateTestUser(t).ReadCoffee(t, coffeeID).OriginCountry)
}

func TestAnotherCoffeeKeepsTheSpellingOfASharedRoaster(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	user.LogPublicBrew(t, "Ridge Roasters", "Guji")

	coffeeID := user.LogPublicBrew(t, "RIDGE ROASTERS", "Huila").CoffeeID

	assert.Equal(t, "Ridge Roasters", server.CreateTestUser(t).ReadCoffee(t, coffeeID).RoasterName)
}

func TestClearUnsharedKeepsCoffeeWithAPublicBrew(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := server.CreateTestUser(t)
	expected := viewer.ReadCoffee(t, server.CreateTestUser(t).LogPublicBrew(t, "Ridge Roasters", "Guji").CoffeeID)

	require.NoError(t, catalog.ClearUnshared(server.DB))

	assert.Equal(t, expected, viewer.ReadCoffee(t, expected.ID))
}

func TestClearUnsharedKeepsCoffeeOfAPostUnderReview(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, draft := server.CreateTestUser(t), apitest.BuildPost()
	draft.CoffeeID = new(author.CreateBag(t, "Ridge Roasters", "Guji").CoffeeID)
	expected := author.PublishPost(t, draft).Coffee
	server.AddReports(t, draft.ID, 3)

	require.NoError(t, catalog.ClearUnshared(server.DB))

	assert.Equal(t, expected, author.ReadPost(t, draft.ID).Coffee)
}
