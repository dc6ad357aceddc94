package discovery_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"peaberry/api"
	"peaberry/internal/apitest"
	"peaberry/internal/pagination"
)

func TestUserBrewsArePagedWithoutRepeatsWhenTimesAreEqual(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, viewer := server.CreateTestUser(t), server.CreateTestUser(t)
	write := apitest.BuildBrew(owner.CreateBag(t, "Ridge", "Guji").ID)
	write.Visibility = new(string(api.VisibilityPublic))
	var expected, actual []uuid.UUID
	for range pagination.PageSize + 1 {
		write.ID = uuid.New()
		expected = append(expected, owner.PushBrew(t, write).ID)
	}

	brews := apitest.ReadAllPages(func(cursor *string) ([]api.PublicBrew, *string) {
		page := apitest.Must(viewer.ListUserBrewsWithResponse(t.Context(), owner.ID, &api.ListUserBrewsParams{Cursor: cursor})).JSON200
		return page.Brews, page.NextCursor
	})

	for _, brew := range brews {
		actual = append(actual, brew.ID)
	}
	assert.ElementsMatch(t, expected, actual)
}

func TestUserPostsAreThatUsersNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, viewer := server.CreateTestUser(t), server.CreateTestUser(t)
	older, newer := owner.CreateDiscussionPost(t), owner.CreateDiscussionPost(t)
	viewer.CreateDiscussionPost(t)

	page := apitest.Must(viewer.ListUserPostsWithResponse(t.Context(), owner.ID, nil)).JSON200

	assert.Equal(t, &api.PostPage{Posts: []api.Post{newer, older}}, page)
}

func TestProfileCountsEachCoffeeOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateTestUser(t)
	owner.LogPublicBrew(t, "Ridge", "Guji")
	owner.LogPublicBrew(t, "ridge ", "guji")

	profile := apitest.Must(owner.GetUserProfileWithResponse(t.Context(), owner.ID)).JSON200

	assert.Equal(t, 2, profile.PublicBrewCount)
	assert.Equal(t, 1, profile.CoffeeCount)
}

func TestAccountWithoutAHandleHasNoProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, viewer := apitest.SignUp(t, server.URL), server.CreateTestUser(t)

	apitest.AssertErrorCode(t, api.ErrorCodeNotFound, apitest.Must(viewer.GetUserProfileWithResponse(t.Context(), user.ID)).JSONDefault)
}
