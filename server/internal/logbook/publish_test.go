package logbook_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"peaberry/api"
	"peaberry/internal/apitest"
)

func TestPublishedBrewIsPulledWithUnchangedUpdatedAt(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	brew := user.CreateBrew(t, bag.ID, api.VisibilityPrivate)
	expected := brew
	expected.Visibility, expected.Version = api.VisibilityPublic, brew.Version+1

	user.PublishPost(t, apitest.BuildExperiencePost(brew.ID))

	assert.Equal(t, []api.Brew{expected}, user.Sync(t, api.SyncRequest{Cursor: brew.Version}).Brews)
}

func TestEditPendingDuringPublicationStillApplies(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	edit := apitest.BuildBrewEdit(user.CreateBrew(t, bag.ID, api.VisibilityPrivate))
	edit.Rating = new(4.5)
	post := user.PublishPost(t, apitest.BuildExperiencePost(edit.ID))

	user.PushBrew(t, edit)

	assert.Equal(t, edit.Rating, user.ReadPost(t, post.ID).Brew.Rating)
}

func TestPostFollowsItsBrewToAnotherBag(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	post := user.CreateExperiencePost(t)
	edit := apitest.BuildBrewEdit(user.GetBrew(t, post.Brew.ID))
	edit.BagID = user.CreateBag(t, "Harbor Roasters", "Huila").ID

	user.PushBrew(t, edit)

	assert.Equal(t, "Huila", user.ReadPost(t, post.ID).Coffee.BeanName)
}
