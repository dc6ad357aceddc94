package discovery_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"peaberry/api"
	"peaberry/internal/apitest"
)

func TestTrendingNeedsTwoDistinctUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := server.CreateTestUser(t)
	viewer.LogPublicBrew(t, "Ridge", "One user")
	viewer.LogPublicBrew(t, "Ridge", "One user")
	viewer.LogPublicBrew(t, "Ridge", "Two users")
	server.CreateTestUser(t).LogPublicBrew(t, "Ridge", "Two users")

	assert.Equal(t, []string{"Two users"}, readTrendingNames(t, viewer))
}

func TestTrendingIgnoresPrivateBrews(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := server.CreateTestUser(t)
	viewer.CreateBrew(t, viewer.CreateBag(t, "Ridge", "Guji").ID, api.VisibilityPrivate)
	server.CreateTestUser(t).LogPublicBrew(t, "Ridge", "Guji")

	assert.Empty(t, readTrendingNames(t, viewer))
}

func TestTrendingCoversTheLast336Hours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := server.CreateTestUser(t)
	for _, user := range []*apitest.User{viewer, server.CreateTestUser(t)} {
		user.LogPublicBrew(t, "Ridge", "Inside", withAge(336*time.Hour-time.Minute))
		user.LogPublicBrew(t, "Ridge", "Outside", withAge(336*time.Hour))
	}

	assert.Equal(t, []string{"Inside"}, readTrendingNames(t, viewer))
}

func TestTrendingListsTheTwentyCoffeesWithTheMostUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := server.CreateTestUser(t)
	for _, user := range []*apitest.User{viewer, server.CreateTestUser(t)} {
		for i := range 21 {
			user.LogPublicBrew(t, "Ridge", fmt.Sprint("Lot ", i))
		}
	}
	server.CreateTestUser(t).LogPublicBrew(t, "Ridge", "Lot 7")

	names := readTrendingNames(t, viewer)

	assert.Len(t, names, 20)
	assert.Equal(t, "Lot 7", names[0])
}

func withAge(age time.Duration) func(*api.BrewWrite) {
	return func(brew *api.BrewWrite) { brew.BrewedAt = time.Now().Add(-age) }
}

func readTrendingNames(t *testing.T, viewer *apitest.User) []string {
	t.Helper()
	var names []string
	for _, coffee := range viewer.Discover(t, api.GetDiscoverParams{}).Trending {
		names = append(names, coffee.BeanName)
	}
	return names
}
