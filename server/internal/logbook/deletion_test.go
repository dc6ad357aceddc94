package logbook_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
)

func TestDeletedBrewIsPulledAsTombstone(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	brew := user.CreateBrew(t, bag.ID, api.VisibilityPrivate)
	user.DeleteBrew(t, brew.ID)

	response := user.Sync(t, api.SyncRequest{Cursor: brew.Version})

	assert.Equal(t, []uuid.UUID{brew.ID}, response.DeletedBrewIds)
}

func TestBrewDeletionWinsOverLaterEdit(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	brew := user.CreateBrew(t, bag.ID, api.VisibilityPrivate)
	cursor := user.DeleteBrew(t, brew.ID).Cursor

	response := user.Sync(t, api.SyncRequest{Cursor: cursor, Brews: &[]api.BrewWrite{apitest.BuildBrewEdit(brew)}})

	assert.Empty(t, response.Brews)
	assert.Equal(t, []uuid.UUID{brew.ID}, response.DeletedBrewIds)
}

func TestBrewDeletionWinsOverDelayedCreation(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	write := apitest.BuildBrew(bag.ID)
	user.DeleteBrew(t, write.ID)

	response := user.Sync(t, api.SyncRequest{Brews: &[]api.BrewWrite{write}})

	assert.Empty(t, response.Brews)
}

func TestRetriedDeletionChangesNothing(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	brew := user.CreateBrew(t, bag.ID, api.VisibilityPrivate)
	request := api.SyncRequest{DeletedBagIds: &[]uuid.UUID{bag.ID}, DeletedBrewIds: &[]uuid.UUID{brew.ID, brew.ID}}
	expected := user.Sync(t, request)

	assert.Equal(t, expected, user.Sync(t, request))
}

func TestDeletionOfBagWithBrewsIsIgnored(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	cursor := user.CreateBrew(t, bag.ID, api.VisibilityPrivate).Version

	response := user.Sync(t, api.SyncRequest{Cursor: cursor, DeletedBagIds: &[]uuid.UUID{bag.ID}})

	assert.Empty(t, response.DeletedBagIds)
	assert.Equal(t, []api.Bag{bag}, response.Bags)
}

func TestBagIsDeletedTogetherWithItsLastBrew(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	brew := user.CreateBrew(t, bag.ID, api.VisibilityPrivate)

	response := user.Sync(t, api.SyncRequest{DeletedBagIds: &[]uuid.UUID{bag.ID}, DeletedBrewIds: &[]uuid.UUID{brew.ID}})

	assert.Empty(t, response.Bags)
	assert.Equal(t, []uuid.UUID{bag.ID}, response.DeletedBagIds)
}

func TestDeletionOfUnknownBagIsAcknowledged(t *testing.T) {
	t.Parallel()
	user, bagID := apitest.NewServer(t).CreateTestUser(t), uuid.New()

	assert.Equal(t, []uuid.UUID{bagID}, user.DeleteBag(t, bagID).DeletedBagIds)
}

func TestEditLeavesDeletedBagDeleted(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	user.DeleteBag(t, bag.ID)

	response := user.Sync(t, api.SyncRequest{Bags: &[]api.BagWrite{apitest.BuildBagEdit(bag)}})

	assert.Equal(t, []uuid.UUID{bag.ID}, response.DeletedBagIds)
}

func TestBrewFromAnotherDeviceRestoresDeletedBag(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	cursor := user.DeleteBag(t, bag.ID).Cursor
	brew := user.CreateBrew(t, bag.ID, api.VisibilityPrivate)

	response := user.Sync(t, api.SyncRequest{Cursor: cursor})

	require.Len(t, response.Bags, 1)
	assert.Equal(t, bag.BeanName, response.Bags[0].BeanName)
	assert.Equal(t, []uuid.UUID{brew.ID}, listBrewIDs(response.Brews))
}
