package account_test

import (
	"encoding/json"
	"io"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
)

func exportAccount(t *testing.T, user *apitest.User) *api.ExportAccountResponse {
	response := apitest.Must(user.ExportAccountWithResponse(t.Context()))
	require.NotNil(t, response.JSON200, "%s", response.Body)
	return response
}

func TestExportMatchesItsSchema(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	user.AddComment(t, user.CreateExperiencePost(t).ID)

	var export any
	require.NoError(t, json.Unmarshal(exportAccount(t, user).Body, &export))

	assert.NoError(t, apitest.Must(api.GetSpec()).Components.Schemas["AccountExport"].Value.VisitJSON(export))
}

func TestExportHoldsVersionAndProfile(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	profile := user.UpdateProfile(t, api.UserUpdate{DisplayName: new(`Maya "M"`)})

	export := exportAccount(t, user).JSON200

	assert.Equal(t, 1, export.FormatVersion)
	assert.Equal(t, profile, export.Profile)
}

func TestExportHoldsBagsAndPrivateBrewsWithNames(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	bag := user.CreateBag(t, "Ridge Roasters", "Guji")
	write := apitest.BuildBrew(bag.ID)
	write.Notes, write.Tags = new("Too fine"), &[]string{"jasmine"}
	brew := user.PushBrew(t, write)

	export := exportAccount(t, user).JSON200

	assert.Equal(t, []api.Bag{bag}, export.Bags)
	assert.Equal(t, []api.ExportedBrew{{
		ID: brew.ID, Version: brew.Version, UpdatedAt: brew.UpdatedAt, BrewedAt: brew.BrewedAt, Method: brew.Method,
		BagID: bag.ID, CoffeeID: bag.CoffeeID, RoasterName: "Ridge Roasters", BeanName: "Guji",
		Notes: new("Too fine"), Tags: []string{"jasmine"}, Visibility: api.VisibilityPrivate,
	}}, export.Brews)
}

func TestExportHoldsPostsAndComments(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	post := user.CreateDiscussionPost(t)
	comment := user.AddComment(t, post.ID)

	export := exportAccount(t, user).JSON200

	assert.Equal(t, []api.ExportedPost{
		{ID: post.ID, Type: post.Type, Text: post.Text, CommentCount: 1, Status: api.PostStatusVisible, CreatedAt: post.CreatedAt},
	}, export.Posts)
	assert.Equal(t, []api.ExportedComment{
		{ID: comment.ID, PostID: post.ID, Text: comment.Text, CreatedAt: comment.CreatedAt},
	}, export.Comments)
}

func TestExportOmitsDataOfOtherUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherUser := server.CreateTestUser(t)
	otherUser.AddComment(t, otherUser.CreateExperiencePost(t).ID)

	response := exportAccount(t, server.CreateTestUser(t))

	assert.Contains(t, string(response.Body), `"bags":[],"brews":[],"posts":[],"comments":[]`)
}

func TestExportOmitsDeletedData(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	post := user.CreateExperiencePost(t)
	brew := user.GetBrew(t, post.Brew.ID)
	apitest.Must(user.DeleteCommentWithResponse(t.Context(), user.AddComment(t, post.ID).ID))
	user.DeleteBrew(t, brew.ID)
	user.DeleteBag(t, brew.BagID)

	response := exportAccount(t, user)

	assert.Contains(t, string(response.Body), `"bags":[],"brews":[],"posts":[],"comments":[]`)
}

func TestExportHoldsEveryBrewOfSeveralPagesOnce(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	bag := user.CreateBag(t, "Ridge Roasters", "Guji")
	for range 6 {
		user.Sync(t, api.SyncRequest{Brews: apitest.BuildBrews(bag.ID, 170)})
	}

	brews := exportAccount(t, user).JSON200.Brews

	distinctIDs := make(map[uuid.UUID]bool)
	for _, brew := range brews {
		distinctIDs[brew.ID] = true
	}
	assert.Len(t, brews, 1020)
	assert.Len(t, distinctIDs, 1020)
}

func TestExportThatFailsMidwayIsNotDeliveredAsComplete(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	user.Sync(t, api.SyncRequest{Brews: apitest.BuildBrews(user.CreateBag(t, "Ridge Roasters", "Guji").ID, 200)})
	server.DropTable(t, "comments")

	_, err := user.ExportAccountWithResponse(t.Context())

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}
