package post_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"peaberry/api"
	"peaberry/internal/apitest"
)

func TestLikeIsIdempotent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post, viewer := server.CreateTestUser(t).CreateDiscussionPost(t), server.CreateTestUser(t)
	viewer.AddLike(t, post.ID)

	assert.Equal(t, api.LikeState{Liked: true, LikeCount: 1}, viewer.AddLike(t, post.ID))
}

func TestRepeatedUnlikeRemovesOnlyTheViewersLike(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, viewer := server.CreateTestUser(t), server.CreateTestUser(t)
	post := author.CreateDiscussionPost(t)
	author.AddLike(t, post.ID)
	viewer.AddLike(t, post.ID)
	apitest.Must(viewer.UnlikePostWithResponse(t.Context(), post.ID))

	response := apitest.Must(viewer.UnlikePostWithResponse(t.Context(), post.ID))

	assert.Equal(t, &api.LikeState{Liked: false, LikeCount: 1}, response.JSON200)
}

func TestPostIsLikedOnlyForTheUserWhoLikedIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, viewer := server.CreateTestUser(t), server.CreateTestUser(t)
	post := author.CreateDiscussionPost(t)

	viewer.AddLike(t, post.ID)

	assert.True(t, viewer.ReadPost(t, post.ID).Liked)
	assert.False(t, author.ReadPost(t, post.ID).Liked)
}

func TestConcurrentLikesAndCommentsAreAllCounted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateTestUser(t)
	post := author.CreateDiscussionPost(t)

	var group sync.WaitGroup
	for _, user := range []*apitest.User{author, server.CreateTestUser(t), server.CreateTestUser(t), server.CreateTestUser(t)} {
		group.Go(func() { user.AddLike(t, post.ID) })
		group.Go(func() { user.AddComment(t, post.ID) })
	}
	group.Wait()

	counted := author.ReadPost(t, post.ID)
	assert.Equal(t, 4, counted.LikeCount)
	assert.Equal(t, 4, counted.CommentCount)
}
