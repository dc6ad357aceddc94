package moderation_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"peaberry/api"
	"peaberry/internal/apitest"
)

func TestBlockHidesBothUsersCommentsFromEachOther(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post, blocker, blocked := server.CreateTestUser(t).CreateDiscussionPost(t), server.CreateTestUser(t), server.CreateTestUser(t)
	blockerComment, blockedComment := blocker.AddComment(t, post.ID), blocked.AddComment(t, post.ID)

	blocker.AddBlock(t, blocked)

	assert.Equal(t, []api.Comment{blockerComment}, blocker.ReadComments(t, post.ID))
	assert.Equal(t, []api.Comment{blockedComment}, blocked.ReadComments(t, post.ID))
}

func TestBlockHidesBothUsersFromEachOthersSearch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	blocker, blocked := server.CreateTestUser(t), server.CreateTestUser(t)

	blocker.AddBlock(t, blocked)

	assert.Empty(t, blocker.Search(t, blocked.Handle).Users)
	assert.Empty(t, blocked.Search(t, blocker.Handle).Users)
}

func TestRepeatedBlockIsListedOnceAndOnlyForTheBlocker(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	blocker, blocked := server.CreateTestUser(t), server.CreateTestUser(t)

	blocker.AddBlock(t, blocked)
	blocker.AddBlock(t, blocked)

	expected := []api.UserSummary{{ID: blocked.ID, Handle: blocked.Handle, DisplayName: blocked.Handle}}
	assert.Equal(t, expected, apitest.Must(blocker.ListBlockedUsersWithResponse(t.Context())).JSON200.Users)
	assert.Empty(t, apitest.Must(blocked.ListBlockedUsersWithResponse(t.Context())).JSON200.Users)
}

func TestUnblockShowsTheUsersPostsAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	blocker, blocked := server.CreateTestUser(t), server.CreateTestUser(t)
	post := blocked.CreateDiscussionPost(t)
	blocker.AddBlock(t, blocked)

	apitest.RequireNoContent(t, apitest.Must(blocker.UnblockUserWithResponse(t.Context(), blocked.ID)))

	assert.Equal(t, []uuid.UUID{post.ID}, blocker.ReadFeedPostIDs(t))
}

func TestBlockedUserCannotRemoveTheBlock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	blocker, blocked := server.CreateTestUser(t), server.CreateTestUser(t)
	blocker.CreateDiscussionPost(t)
	blocker.AddBlock(t, blocked)

	apitest.RequireNoContent(t, apitest.Must(blocked.UnblockUserWithResponse(t.Context(), blocker.ID)))

	assert.Empty(t, blocked.ReadFeedPostIDs(t))
}

func TestBlockRefusesTheViewerAndAnUnknownUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)

	apitest.AssertErrorCode(t, api.ErrorCodeForbidden, apitest.Must(user.BlockUserWithResponse(t.Context(), user.ID)).JSONDefault)
	apitest.AssertErrorCode(t, api.ErrorCodeNotFound, apitest.Must(user.BlockUserWithResponse(t.Context(), uuid.New())).JSONDefault)
}
