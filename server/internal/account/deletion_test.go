package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
)

func deleteAccount(t *testing.T, user *apitest.User) {
	apitest.RequireNoContent(t, apitest.Must(user.DeleteMeWithResponse(t.Context())))
}

// listTablesContaining returns the tables in which any column of any row contains value.
func listTablesContaining(t *testing.T, server *apitest.Server, value string) []string {
	var matchingTables []string
	for _, table := range apitest.Must(server.DB.Migrator().GetTables()) {
		var rowCount int64
		require.NoError(t, server.DB.Table(table).Where("strpos("+table+"::text, ?) > 0", value).Count(&rowCount).Error)
		if rowCount > 0 {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

// createRowsInEveryTable makes the user appear in every table that can refer to a user.
func createRowsInEveryTable(t *testing.T, server *apitest.Server, user, otherUser *apitest.User) {
	photoKey := user.UploadPhoto(t).Key
	user.UpdateProfile(t, api.UserUpdate{AvatarKey: &photoKey})
	otherUser.AddComment(t, user.CreateExperiencePost(t).ID)
	user.DeleteBrew(t, user.CreateExperiencePost(t).Brew.ID)
	otherPost := otherUser.CreateDiscussionPost(t)
	user.AddLike(t, otherPost.ID)
	user.AddComment(t, otherPost.ID)
	user.AddReport(t, otherPost.ID, api.ReportReasonSpam)
	user.AddBlock(t, otherUser)
	server.Exec(t, "INSERT INTO scan_jobs (id, user_id, image_key, status) VALUES (gen_random_uuid(), ?, ?, 'done')", user.ID, photoKey)
	server.Exec(t, `INSERT INTO collections (id, title, starts_on, ends_on, created_by)
		VALUES (gen_random_uuid(), 'Winter', current_date, current_date, ?)`, user.ID)

	var referencingTables []string
	require.NoError(t, server.DB.Raw("SELECT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'users'::regclass").
		Scan(&referencingTables).Error)
	require.Subset(t, listTablesContaining(t, server, user.ID.String()), referencingTables)
}

func TestDeletionRevokesEverySession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	otherDevice := server.StartSession(t, user)

	deleteAccount(t, user)

	assert.False(t, user.IsSignedIn(t))
	assert.False(t, otherDevice.IsSignedIn(t))
}

func TestDeletionClearsPersonalFieldsAtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	user.UpdateProfile(t, api.UserUpdate{DisplayName: new("lindqvist")})
	apitest.Must(server.Guest.RequestCodeWithResponse(t.Context(), api.CodeRequest{Email: user.Email}))

	deleteAccount(t, user)

	const bcryptPrefix = "$2a$"
	for _, value := range []string{user.Email, user.Handle, "lindqvist", bcryptPrefix} {
		assert.Empty(t, listTablesContaining(t, server, value), value)
	}
}

func TestDeletionMakesContentUnreadableAtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, viewer := server.CreateTestUser(t), server.CreateTestUser(t)
	post, avatar := user.CreateExperiencePost(t), user.UploadPhoto(t)
	user.UpdateProfile(t, api.UserUpdate{AvatarKey: &avatar.Key})

	deleteAccount(t, user)

	assert.Equal(t, http.StatusNotFound, apitest.Must(viewer.GetUserProfileWithResponse(t.Context(), user.ID)).StatusCode())
	assert.Equal(t, http.StatusNotFound, apitest.Must(viewer.GetPostWithResponse(t.Context(), post.ID)).StatusCode())
	assert.Equal(t, http.StatusNotFound, apitest.Must(viewer.GetCoffeeWithResponse(t.Context(), post.Coffee.ID)).StatusCode())
	assert.Equal(t, http.StatusNotFound, apitest.Must(viewer.GetMediaWithResponse(t.Context(), avatar.Key)).StatusCode())
}

func TestDeletionRemovesPostsFromOpenFeeds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	socket := server.OpenSocket(t, server.CreateTestUser(t))
	post := user.CreateDiscussionPost(t)
	socket.ReceiveEvent(t)

	deleteAccount(t, user)

	assert.Equal(t, apitest.BuildEvent(api.FeedEventTypePostDeleted, post.ID), socket.ReceiveEvent(t))
}

func TestDeletionRemovesLikes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, author := server.CreateTestUser(t), server.CreateTestUser(t)
	post := author.CreateDiscussionPost(t)
	user.AddLike(t, post.ID)

	deleteAccount(t, user)

	assert.Zero(t, author.ReadPost(t, post.ID).LikeCount)
}

func TestDeletedEmailCanSignUpAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	deleteAccount(t, user)

	response := apitest.Must(server.Guest.SignUpWithResponse(t.Context(), api.Credentials{Email: user.Email, Password: apitest.Password}))

	require.NotNil(t, response.JSON200)
	assert.NotEqual(t, user.ID, response.JSON200.User.ID)
}

func TestPurgeKeepsPlaceholderOfComment(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, author := server.CreateTestUser(t), server.CreateTestUser(t)
	comment := user.AddComment(t, author.CreateDiscussionPost(t).ID)
	deleteAccount(t, user)

	server.RunCleanup(t)

	placeholder := api.Comment{ID: comment.ID, PostID: comment.PostID, CreatedAt: comment.CreatedAt}
	assert.Equal(t, []api.Comment{placeholder}, author.ReadComments(t, comment.PostID))
}

func TestPurgeLeavesNothingOfTheUserAfterRedisWasFlushed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	createRowsInEveryTable(t, server, user, server.CreateTestUser(t))
	deleteAccount(t, user)
	server.FlushRedis(t)

	server.RunCleanup(t)

	assert.Empty(t, listTablesContaining(t, server, user.ID.String()))
	assert.Empty(t, server.ListMediaFiles(t))
	assert.Zero(t, server.CountRows(t, "coffees"))
	assert.Zero(t, server.CountRows(t, "roasters"))
}

func TestPurgeErasesSharedValuesOfACoffeeThatAnotherUserLogsPrivately(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, bag := server.CreateTestUser(t), apitest.BuildBag("RIDGE ROASTERS", "GUJI")
	bag.OriginRegion, bag.Barcode = new("hambela"), new("012345678905")
	user.CreateBrew(t, user.PushBag(t, bag).ID, api.VisibilityPublic)
	server.CreateTestUser(t).CreateBag(t, "Ridge Roasters", "Guji")
	deleteAccount(t, user)

	server.RunCleanup(t)

	for _, value := range []string{bag.RoasterName, bag.BeanName, *bag.OriginRegion, *bag.Barcode} {
		assert.Empty(t, listTablesContaining(t, server, value), value)
	}
}

func TestPurgeKeepsAnotherUsersLogbookOfTheSameCoffee(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, otherUser := server.CreateTestUser(t), server.CreateTestUser(t)
	bag := apitest.BuildBag("Ridge Roasters", "Guji")
	user.PushBag(t, bag)
	bag.PhotoKey = new(otherUser.UploadPhoto(t).Key)
	otherUser.CreateBrew(t, otherUser.PushBag(t, bag).ID, api.VisibilityPublic)
	expected := otherUser.PullLogbook(t)
	deleteAccount(t, user)

	server.RunCleanup(t)

	assert.Equal(t, expected, otherUser.PullLogbook(t))
	assert.Empty(t, listTablesContaining(t, server, user.ID.String()))
}
