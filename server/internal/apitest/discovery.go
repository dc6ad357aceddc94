package apitest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"peaberry/api"
)

// LogPublicBrew syncs a new bag and a public brew of it, after applying edits to the brew.
func (u *User) LogPublicBrew(t testing.TB, roasterName, beanName string, edits ...func(*api.BrewWrite)) api.Brew {
	t.Helper()
	write := BuildBrew(u.CreateBag(t, roasterName, beanName).ID)
	write.Visibility = new(string(api.VisibilityPublic))
	for _, applyEdit := range edits {
		applyEdit(&write)
	}
	return u.PushBrew(t, write)
}

// Discover returns the Discover screen for params.
func (u *User) Discover(t testing.TB, params api.GetDiscoverParams) api.Discovery {
	t.Helper()
	response := Must(u.GetDiscoverWithResponse(t.Context(), &params))
	require.NotNil(t, response.JSON200, "%s", response.Body)
	return *response.JSON200
}

// Search searches every segment for query.
func (u *User) Search(t testing.TB, query string) api.Discovery {
	t.Helper()
	return u.Discover(t, api.GetDiscoverParams{Query: &query})
}

// ReadCoffee returns the page of a readable coffee.
func (u *User) ReadCoffee(t testing.TB, coffeeID uuid.UUID) api.CoffeeDetail {
	t.Helper()
	response := Must(u.GetCoffeeWithResponse(t.Context(), coffeeID))
	require.NotNil(t, response.JSON200, "%s", response.Body)
	return *response.JSON200
}

// BuildCollection returns a valid collection that runs from yesterday until tomorrow.
func BuildCollection(coffeeIDs ...uuid.UUID) api.CollectionWrite {
	today := time.Now().UTC()
	return api.CollectionWrite{
		Title:     "Winter warmers",
		StartsOn:  types.Date{Time: today.AddDate(0, 0, -1)},
		EndsOn:    types.Date{Time: today.AddDate(0, 0, 1)},
		CoffeeIds: append([]uuid.UUID{}, coffeeIDs...),
	}
}

// CreateCollection saves a valid collection as a curator.
func (u *User) CreateCollection(t testing.TB, write api.CollectionWrite) api.Collection {
	t.Helper()
	response := Must(u.SaveCollectionWithResponse(t.Context(), uuid.New(), write))
	require.NotNil(t, response.JSON200, "%s", response.Body)
	return *response.JSON200
}

// ReadReportQueue returns the queue as a curator.
func (u *User) ReadReportQueue(t testing.TB) api.ReportQueue {
	t.Helper()
	response := Must(u.GetReportQueueWithResponse(t.Context()))
	require.NotNil(t, response.JSON200, "%s", response.Body)
	return *response.JSON200
}
