package media_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"peaberry/api"
	"peaberry/internal/apitest"
)

func createScanWithAge(t *testing.T, server *apitest.Server, age string) {
	server.CreateTestUser(t).UploadPhoto(t)
	server.Exec(t, "UPDATE media SET created_at = now() - ?::interval", age)
	server.Exec(t, `INSERT INTO scan_jobs (id, user_id, image_key, status, created_at)
		SELECT gen_random_uuid(), owner_id, key, 'done', created_at FROM media`)
}

func TestCleanupDeletesScanAndUnattachedPhotoAfter24Hours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createScanWithAge(t, server, "24 hours 1 minute")

	server.RunCleanup(t)

	assert.Zero(t, server.CountRows(t, "scan_jobs"))
	assert.Zero(t, server.CountRows(t, "media"))
	assert.Empty(t, server.ListMediaFiles(t))
}

func TestCleanupKeepsScanAndUnattachedPhotoWithin24Hours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createScanWithAge(t, server, "23 hours 50 minutes")

	server.RunCleanup(t)

	assert.Equal(t, 1, server.CountRows(t, "scan_jobs"))
	assert.Len(t, server.ListMediaFiles(t), 1)
}

func TestCleanupKeepsAttachedPhotos(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	bag, post := apitest.BuildBag("Ridge Roasters", "Guji"), apitest.BuildPost()
	brew := apitest.BuildBrew(bag.ID)
	uploadPhoto := func() *string { return new(user.UploadPhoto(t).Key) }
	bag.PhotoKey, brew.PhotoKey, post.PhotoKey = uploadPhoto(), uploadPhoto(), uploadPhoto()
	user.Sync(t, api.SyncRequest{Bags: &[]api.BagWrite{bag}, Brews: &[]api.BrewWrite{brew}})
	user.PublishPost(t, post)
	user.UpdateProfile(t, api.UserUpdate{AvatarKey: uploadPhoto()})
	server.Exec(t, "UPDATE media SET created_at = now() - interval '1 year'")

	server.RunCleanup(t)

	assert.Len(t, server.ListMediaFiles(t), 4)
}
