package post_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
	"peaberry/internal/pagination"
)

func TestCommentsArePagedOldestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateTestUser(t)
	post := author.CreateDiscussionPost(t)
	var expected []api.Comment
	for range pagination.PageSize + 1 {
		expected = append(expected, author.AddComment(t, post.ID))
	}

	assert.Equal(t, expected, author.ReadComments(t, post.ID))
}

func TestRetriedCommentIsCountedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateTestUser(t)
	post := author.CreateDiscussionPost(t)
	comment := author.AddComment(t, post.ID)

	response := apitest.Must(author.CreateCommentWithResponse(t.Context(), post.ID, api.NewComment{ID: comment.ID, Text: comment.Text}))

	assert.Equal(t, &comment, response.JSON200)
	assert.Equal(t, 1, author.ReadPost(t, post.ID).CommentCount)
}

func TestAddCommentRejectsTextOutsideTheLimits(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateTestUser(t)
	post := author.CreateDiscussionPost(t)
	textByCode := map[api.FieldErrorCode]string{
		api.FieldErrorCodeRequired: " ",
		api.FieldErrorCodeTooLong:  strings.Repeat("é", 501),
	}
	for code, text := range textByCode {
		t.Run(string(code), func(t *testing.T) {
			response := apitest.Must(author.CreateCommentWithResponse(t.Context(), post.ID, api.NewComment{ID: uuid.New(), Text: text}))

			apitest.AssertFieldError(t, "text", code, response.JSONDefault)
		})
	}
}

func TestAddCommentStopsAtTheHourlyLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateTestUser(t)
	post := author.CreateDiscussionPost(t)
	server.Exec(t, `INSERT INTO comments (id, post_id, author_id, text)
		SELECT gen_random_uuid(), ?, ?, 'Hello' FROM generate_series(1, 120)`, post.ID, author.ID)

	response := apitest.Must(author.CreateCommentWithResponse(t.Context(), post.ID, api.NewComment{ID: uuid.New(), Text: "Hello"}))

	apitest.AssertErrorCode(t, api.ErrorCodeRateLimited, response.JSONDefault)
}

func TestDeleteCommentRemovesItFromTheThreadAndTheCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	postAuthor, commenter := server.CreateTestUser(t), server.CreateTestUser(t)
	actors := map[string]*apitest.User{"its author": commenter, "the post's author": postAuthor, "a curator": server.CreateTestCurator(t)}
	for name, actor := range actors {
		t.Run(name, func(t *testing.T) {
			post := postAuthor.CreateDiscussionPost(t)

			apitest.RequireNoContent(t, apitest.Must(actor.DeleteCommentWithResponse(t.Context(), commenter.AddComment(t, post.ID).ID)))

			assert.Empty(t, commenter.ReadComments(t, post.ID))
			assert.Zero(t, commenter.ReadPost(t, post.ID).CommentCount)
		})
	}
}

func TestDeleteCommentErasesItsText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateTestUser(t)
	comment := author.AddComment(t, author.CreateDiscussionPost(t).ID)

	apitest.RequireNoContent(t, apitest.Must(author.DeleteCommentWithResponse(t.Context(), comment.ID)))

	var storedTexts []string
	require.NoError(t, server.DB.Table("comments").Pluck("text", &storedTexts).Error)
	assert.Equal(t, []string{""}, storedTexts)
}

func TestDeleteCommentRefusesAnyOtherUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, viewer := server.CreateTestUser(t), server.CreateTestUser(t)
	comment := author.AddComment(t, author.CreateDiscussionPost(t).ID)

	response := apitest.Must(viewer.DeleteCommentWithResponse(t.Context(), comment.ID))

	apitest.AssertErrorCode(t, api.ErrorCodeForbidden, response.JSONDefault)
}

func TestRetriedCommentDeletionIsCountedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateTestUser(t)
	post := author.CreateDiscussionPost(t)
	author.AddComment(t, post.ID)
	comment := author.AddComment(t, post.ID)

	for range 2 {
		apitest.RequireNoContent(t, apitest.Must(author.DeleteCommentWithResponse(t.Context(), comment.ID)))
	}

	assert.Equal(t, 1, author.ReadPost(t, post.ID).CommentCount)
}
