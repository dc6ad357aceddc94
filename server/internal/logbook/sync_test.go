package logbook_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
)

const maxBatchSize = 200

var march1 = time.Date(2024, time.March, 1, 8, 30, 0, 0, time.UTC)

func createUserWithBag(t *testing.T) (*apitest.User, api.Bag) {
	user := apitest.NewServer(t).CreateTestUser(t)
	return user, user.CreateBag(t, "Ridge Roasters", "Guji")
}

func listBrewIDs(brews []api.Brew) []uuid.UUID {
	var ids []uuid.UUID
	for _, brew := range brews {
		ids = append(ids, brew.ID)
	}
	return ids
}

func TestSyncOfEmptyLogbookReturnsEmptyLists(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)

	response := apitest.Must(user.SyncLogbookWithResponse(t.Context(), api.SyncRequest{}))

	assert.JSONEq(t, `{"cursor": 0, "hasMore": false, "latestVersion": 0, "bags": [], "brews": [],
		"deletedBagIds": [], "deletedBrewIds": [], "rejections": []}`, string(response.Body))
}

func TestSyncStoresEveryBagField(t *testing.T) {
	t.Parallel()
	user, stored := createUserWithBag(t)
	photo := user.UploadPhoto(t)

	actual := user.PushBag(t, api.BagWrite{
		ID: stored.ID, BaseVersion: stored.Version, UpdatedAt: march1, RoasterName: " ridge roasters ", BeanName: "GUJI",
		OriginCountry: new("Ethiopia"), OriginRegion: new("Oromia"), Process: new("natural"), RoastLevel: new("light"),
		Barcode: new("012345678905"), RoastDate: new("2024-02-29"), PhotoKey: &photo.Key,
		WeightG: new(250.5), WeightAdjustmentG: new(-12.5), FinishedAt: &march1,
	})

	assert.Equal(t, api.Bag{
		ID: stored.ID, Version: 2, UpdatedAt: march1, CoffeeID: stored.CoffeeID, RoasterName: "ridge roasters", BeanName: "GUJI",
		OriginCountry: new("Ethiopia"), OriginRegion: new("Oromia"), Process: new(api.ProcessNatural), RoastLevel: new(api.RoastLevelLight),
		Barcode: new("012345678905"), RoastDate: &types.Date{Time: time.Date(2024, time.February, 29, 0, 0, 0, 0, time.UTC)},
		PhotoKey: &photo.Key, WeightG: new(250.5), WeightAdjustmentG: -12.5, FinishedAt: &march1,
	}, actual)
}

func TestSyncStoresEveryBrewField(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	stored, photo := user.CreateBrew(t, bag.ID, api.VisibilityPrivate), user.UploadPhoto(t)

	actual := user.PushBrew(t, api.BrewWrite{
		ID: stored.ID, BaseVersion: stored.Version, UpdatedAt: march1, BagID: bag.ID, Method: "espresso", BrewedAt: march1,
		DoseG: new(18.3), WaterG: new(36.5), Grind: new("12"), TempC: new(0), TimeSec: new(28), Rating: new(4.5),
		Tags: &[]string{" jasmine", `"cacao", nibs`}, Notes: new("Größe\n☕"), PhotoKey: &photo.Key, Visibility: new("public"),
	})

	assert.Equal(t, api.Brew{
		ID: stored.ID, Version: 3, UpdatedAt: march1, BagID: bag.ID, CoffeeID: bag.CoffeeID, Method: api.BrewMethodEspresso, BrewedAt: march1,
		DoseG: new(18.3), WaterG: new(36.5), Grind: new("12"), TempC: new(0), TimeSec: new(28), Rating: new(4.5),
		Tags: []string{"jasmine", `"cacao", nibs`}, Notes: new("Größe\n☕"), PhotoKey: &photo.Key, Visibility: api.VisibilityPublic,
	}, actual)
}

func TestSyncAcceptsBagAndItsBrewInOneBatch(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	bag := apitest.BuildBag("Ridge Roasters", "Guji")

	response := user.Sync(t, api.SyncRequest{Bags: &[]api.BagWrite{bag}, Brews: apitest.BuildBrews(bag.ID, 1)})

	require.Len(t, response.Brews, 1)
	assert.Equal(t, response.Bags[0].CoffeeID, response.Brews[0].CoffeeID)
}

func TestSyncAppliesRepeatedIDInOrder(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	second := apitest.BuildBrew(bag.ID)
	first := second
	first.UpdatedAt, second.Notes = march1, new("second")

	response := user.Sync(t, api.SyncRequest{Brews: &[]api.BrewWrite{first, second}})

	require.Len(t, response.Brews, 1)
	assert.Equal(t, second.Notes, response.Brews[0].Notes)
}

func TestSyncRefusesMoreThan200Changes(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	request := api.SyncRequest{Brews: apitest.BuildBrews(bag.ID, maxBatchSize), DeletedBrewIds: &[]uuid.UUID{uuid.New()}}

	response := apitest.Must(user.SyncLogbookWithResponse(t.Context(), request))

	apitest.AssertErrorCode(t, api.ErrorCodeRequestTooLarge, response.JSONDefault)
}

func TestSyncRefusesNegativeCursor(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)

	response := apitest.Must(user.SyncLogbookWithResponse(t.Context(), api.SyncRequest{Cursor: -1}))

	apitest.AssertFieldError(t, "cursor", api.FieldErrorCodeOutOfRange, response.JSONDefault)
}

func TestPullReturnsOnlyChangesAfterCursor(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	cursor := user.CreateBrew(t, bag.ID, api.VisibilityPrivate).Version
	expected := user.CreateBrew(t, bag.ID, api.VisibilityPrivate)

	response := user.Sync(t, api.SyncRequest{Cursor: cursor})

	assert.Empty(t, response.Bags)
	assert.Equal(t, []api.Brew{expected}, response.Brews)
}

func TestPullSplitsLogbookIntoPagesOf200(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	user.Sync(t, api.SyncRequest{Brews: apitest.BuildBrews(bag.ID, maxBatchSize)})

	firstPage := user.Sync(t, api.SyncRequest{})
	secondPage := user.Sync(t, api.SyncRequest{Cursor: firstPage.Cursor})

	assert.Len(t, firstPage.Bags, 1)
	assert.Len(t, firstPage.Brews, maxBatchSize-1)
	assert.True(t, firstPage.HasMore)
	assert.Len(t, secondPage.Brews, 1)
	assert.False(t, secondPage.HasMore)
}

func TestPullRestartsWhenCursorIsAheadOfServer(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)

	response := user.Sync(t, api.SyncRequest{Cursor: 1000})

	assert.Equal(t, []api.Bag{bag}, response.Bags)
	assert.Equal(t, bag.Version, response.Cursor)
}

func TestPullMissesNoBrewOfConcurrentWriters(t *testing.T) {
	t.Parallel()
	const writerCount, brewsPerWriter = 4, 15
	user, bag := createUserWithBag(t)
	var writers sync.WaitGroup
	defer writers.Wait()
	for range writerCount {
		writers.Go(func() {
			for range brewsPerWriter {
				user.Sync(t, api.SyncRequest{Brews: apitest.BuildBrews(bag.ID, 1)})
			}
		})
	}

	var pulled []api.Brew
	cursor := bag.Version
	apitest.WaitUntil(t, "the cursor passes every write", func() bool {
		page := user.Sync(t, api.SyncRequest{Cursor: cursor})
		cursor, pulled = page.Cursor, append(pulled, page.Brews...)
		return cursor == bag.Version+writerCount*brewsPerWriter
	})

	assert.Len(t, pulled, writerCount*brewsPerWriter)
}

func TestSyncCannotReachAnotherUsersRecords(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, otherUser := server.CreateTestUser(t), server.CreateTestUser(t)
	bag := owner.CreateBag(t, "Ridge Roasters", "Guji")
	brew := owner.CreateBrew(t, bag.ID, api.VisibilityPrivate)
	expected := owner.PullLogbook(t)

	otherUser.PushBag(t, apitest.BuildBagEdit(bag))
	otherUser.PushBrew(t, apitest.BuildBrewEdit(brew))
	otherUser.DeleteBrew(t, brew.ID)
	otherUser.DeleteBag(t, bag.ID)

	assert.Equal(t, expected, owner.PullLogbook(t))
}

func TestSyncIgnoresPhotoKeyThatUserDoesNotOwn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	ownKey := user.UploadPhoto(t).Key
	keys := map[string]string{"unknown": "unknown", "with NUL": "a\x00", "of another user": server.CreateTestUser(t).UploadPhoto(t).Key}
	for name, key := range keys {
		t.Run(name, func(t *testing.T) {
			write := apitest.BuildBag("Ridge Roasters", "Guji")
			write.PhotoKey = &ownKey
			edit := apitest.BuildBagEdit(user.PushBag(t, write))
			edit.BeanName, edit.PhotoKey = "Sidama", &key

			actual := user.PushBag(t, edit)

			assert.Equal(t, "Sidama", actual.BeanName)
			assert.Equal(t, &ownKey, actual.PhotoKey)
		})
	}
}

func TestSyncRemovesPhotoWhenKeyIsNull(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	write := apitest.BuildBrew(bag.ID)
	write.PhotoKey = new(user.UploadPhoto(t).Key)
	edit := apitest.BuildBrewEdit(user.PushBrew(t, write))
	edit.PhotoKey = nil

	assert.Nil(t, user.PushBrew(t, edit).PhotoKey)
}

func TestPullEndsAtLatestVersionDespiteGap(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	user.CreateBag(t, "Ridge Roasters", "Guji")
	server.Exec(t, "UPDATE users SET sync_version = 1000000")

	response := user.Sync(t, api.SyncRequest{})

	assert.Len(t, response.Bags, 1)
	assert.False(t, response.HasMore)
}
