package post_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"peaberry/api"
	"peaberry/internal/apitest"
	"peaberry/internal/unpublish"
)

func TestCommentRemovalDoesNotDeadlockWithDeletionOfItsAuthor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	postAuthor, commenter := server.CreateTestUser(t), server.CreateTestUser(t)
	comment := commenter.AddComment(t, postAuthor.CreateDiscussionPost(t).ID)
	commenter.AddLike(t, comment.PostID)
	// The removal starts after the account deletion has locked the liked post.
	accountDeletion := server.DB.WithContext(t.Context()).Begin()
	require.NoError(t, accountDeletion.Exec("SELECT FROM posts FOR NO KEY UPDATE").Error)
	var removal errgroup.Group
	var response *api.DeleteCommentResponse
	removal.Go(func() (err error) {
		response, err = postAuthor.DeleteCommentWithResponse(t.Context(), comment.ID)
		return err
	})
	apitest.WaitForBlockedStatement(t, server.DB)

	_, err := unpublish.DeleteUserContent(accountDeletion, commenter.ID)

	require.NoError(t, err)
	require.NoError(t, accountDeletion.Commit().Error)
	require.NoError(t, removal.Wait())
	apitest.RequireNoContent(t, response)
}
