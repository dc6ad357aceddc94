package post_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"peaberry/api"
	"peaberry/internal/apitest"
)

// createPostAndForeignBrew returns an experience post, and another user who has a brew with the id
// of the post's brew. Importing someone's export has this effect.
func createPostAndForeignBrew(t *testing.T, visibility api.Visibility) (post api.Post, otherUser *apitest.User) {
	server := apitest.NewServer(t)
	post, otherUser = server.CreateTestUser(t).CreateExperiencePost(t), server.CreateTestUser(t)
	brew := apitest.BuildBrew(otherUser.CreateBag(t, "Harbor Roasters", "Huila").ID)
	brew.ID, brew.Visibility = post.Brew.ID, new(string(visibility))
	otherUser.PushBrew(t, brew)
	return post, otherUser
}

func TestPostDoesNotShowAnotherUsersBrewWithTheSameID(t *testing.T) {
	t.Parallel()
	post, otherUser := createPostAndForeignBrew(t, api.VisibilityPrivate)

	assert.Equal(t, []api.Post{post}, otherUser.ReadFeedPage(t, nil).Posts)
}

func TestPostStaysWhenAnotherUsersBrewWithTheSameIDBecomesPrivate(t *testing.T) {
	t.Parallel()
	post, otherUser := createPostAndForeignBrew(t, api.VisibilityPublic)

	otherUser.SetBrewVisibility(t, post.Brew.ID, api.VisibilityPrivate)

	assert.Equal(t, []api.Post{post}, otherUser.ReadFeedPage(t, nil).Posts)
}

func TestPostStaysWhenAnotherUsersBrewWithTheSameIDIsDeleted(t *testing.T) {
	t.Parallel()
	post, otherUser := createPostAndForeignBrew(t, api.VisibilityPrivate)

	otherUser.DeleteBrew(t, post.Brew.ID)

	assert.Equal(t, []api.Post{post}, otherUser.ReadFeedPage(t, nil).Posts)
}
