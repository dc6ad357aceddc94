package feed_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"peaberry/api"
	"peaberry/internal/apitest"
)

func TestChangesListOnlyUnknownNewPostsOfOtherUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, viewer := server.CreateTestUser(t), server.CreateTestUser(t)
	author.CreateDiscussionPost(t)
	since := viewer.ReadFeedPage(t, nil).AsOf
	known, missed := author.CreateDiscussionPost(t), author.CreateDiscussionPost(t)
	viewer.CreateDiscussionPost(t)

	response := apitest.Must(viewer.GetFeedChangesWithResponse(t.Context(), api.FeedChangesRequest{Since: since, PostIds: []uuid.UUID{known.ID}}))

	assert.Equal(t, []uuid.UUID{missed.ID}, response.JSON200.NewPostIds)
}

func TestChangesListNewPostsForAnEmptyFeed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, viewer := server.CreateTestUser(t), server.CreateTestUser(t)
	since := viewer.ReadFeedPage(t, nil).AsOf
	post := author.CreateDiscussionPost(t)

	response := apitest.Must(viewer.GetFeedChangesWithResponse(t.Context(), api.FeedChangesRequest{Since: since, PostIds: []uuid.UUID{}}))

	assert.Equal(t, []uuid.UUID{post.ID}, response.JSON200.NewPostIds)
	assert.Equal(t, []uuid.UUID{}, response.JSON200.RemovedPostIds)
}

func TestChangesRejectMoreThanAThousandIDs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := server.CreateTestUser(t)
	request := api.FeedChangesRequest{Since: time.Now(), PostIds: slices.Repeat([]uuid.UUID{uuid.New()}, 1001)}

	response := apitest.Must(viewer.GetFeedChangesWithResponse(t.Context(), request))

	apitest.AssertFieldError(t, "postIds", api.FieldErrorCodeTooLong, response.JSONDefault)
}
