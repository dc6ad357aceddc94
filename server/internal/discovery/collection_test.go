package discovery_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
)

func TestCollectionIsShownFromItsFirstToItsLastLocalDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	curator, viewer := server.CreateTestCurator(t), server.CreateTestUser(t)
	write := apitest.BuildCollection(viewer.LogPublicBrew(t, "Ridge", "Guji").CoffeeID)
	write.StartsOn, write.EndsOn = parseDate("2030-12-01"), parseDate("2031-02-28")
	collection := curator.CreateCollection(t, write)

	isShownByDate := map[string]bool{
		"0000-01-01": false, "2030-11-30": false, "2030-12-01": true, "2031-02-28": true, "2031-03-01": false,
	}
	for date, isShown := range isShownByDate {
		t.Run(date, func(t *testing.T) {
			localDate := new(parseDate(date))

			listed := viewer.Discover(t, api.GetDiscoverParams{LocalDate: localDate}).Collections
			opened := apitest.Must(viewer.GetCollectionWithResponse(t.Context(), collection.ID, &api.GetCollectionParams{LocalDate: localDate}))

			assert.Equal(t, isShown, len(listed) == 1)
			assert.Equal(t, isShown, opened.JSON200 != nil)
		})
	}
}

func TestCollectionKeepsItsOrderAndOmitsCoffeesWithoutPublicBrews(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	curator := server.CreateTestCurator(t)
	first, second := curator.LogPublicBrew(t, "Ridge", "Aricha"), curator.LogPublicBrew(t, "Ridge", "Guji")
	unlogged := curator.CreateBag(t, "Ridge", "Huila")
	curator.CreateCollection(t, apitest.BuildCollection(second.CoffeeID, unlogged.CoffeeID, first.CoffeeID))

	coffees := server.CreateTestUser(t).Discover(t, api.GetDiscoverParams{}).Collections[0].Coffees

	require.Len(t, coffees, 2)
	assert.Equal(t, []uuid.UUID{second.CoffeeID, first.CoffeeID}, []uuid.UUID{coffees[0].ID, coffees[1].ID})
}

func TestCollectionWithoutListableCoffeesIsShownOnlyInCuration(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	curator := server.CreateTestCurator(t)

	curator.CreateCollection(t, apitest.BuildCollection(curator.CreateBag(t, "Ridge", "Guji").CoffeeID))

	assert.Empty(t, curator.Discover(t, api.GetDiscoverParams{}).Collections)
	assert.Len(t, apitest.Must(curator.ListCollectionsWithResponse(t.Context())).JSON200.Collections, 1)
}

func TestSaveCollectionReplacesTheOneWithTheSameID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	curator := server.CreateTestCurator(t)
	collection := curator.CreateCollection(t, apitest.BuildCollection(curator.LogPublicBrew(t, "Ridge", "Guji").CoffeeID))
	day := parseDate("2030-10-01")
	edit := api.CollectionWrite{Title: " Coffee day ", StartsOn: day, EndsOn: day, CoffeeIds: []uuid.UUID{}}

	apitest.Must(curator.SaveCollectionWithResponse(t.Context(), collection.ID, edit))

	expected := []api.Collection{{ID: collection.ID, Title: "Coffee day", StartsOn: day, EndsOn: day, Coffees: []api.Coffee{}}}
	assert.Equal(t, expected, apitest.Must(curator.ListCollectionsWithResponse(t.Context())).JSON200.Collections)
}

func TestDeleteCollectionRemovesIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	curator := server.CreateTestCurator(t)
	collection := curator.CreateCollection(t, apitest.BuildCollection(curator.LogPublicBrew(t, "Ridge", "Guji").CoffeeID))

	apitest.RequireNoContent(t, apitest.Must(curator.DeleteCollectionWithResponse(t.Context(), collection.ID)))

	assert.Empty(t, apitest.Must(curator.ListCollectionsWithResponse(t.Context())).JSON200.Collections)
}

func TestSaveCollectionRejectsInvalidInput(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	curator := server.CreateTestCurator(t)
	publicID, privateID := curator.LogPublicBrew(t, "Ridge", "Guji").CoffeeID, server.CreateTestUser(t).CreateBag(t, "Ridge", "Huila").CoffeeID
	untitled, reversed := apitest.BuildCollection(), apitest.BuildCollection()
	untitled.Title = " "
	reversed.StartsOn, reversed.EndsOn = reversed.EndsOn, reversed.StartsOn
	testCases := []struct {
		name, field string
		code        api.FieldErrorCode
		write       api.CollectionWrite
	}{
		{"blank title", "title", api.FieldErrorCodeRequired, untitled},
		{"end before start", "endsOn", api.FieldErrorCodeOutOfRange, reversed},
		{"51 coffees", "coffeeIds", api.FieldErrorCodeTooLong, apitest.BuildCollection(make([]uuid.UUID, 51)...)},
		{"repeated coffee", "coffeeIds", api.FieldErrorCodeInvalid, apitest.BuildCollection(publicID, publicID)},
		{"another user's private coffee", "coffeeIds", api.FieldErrorCodeInvalid, apitest.BuildCollection(privateID)},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			response := apitest.Must(curator.SaveCollectionWithResponse(t.Context(), uuid.New(), testCase.write))

			apitest.AssertFieldError(t, testCase.field, testCase.code, response.JSONDefault)
		})
	}
}

func parseDate(date string) types.Date {
	return types.Date{Time: apitest.Must(time.Parse(time.DateOnly, date))}
}
