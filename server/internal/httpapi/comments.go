package httpapi

import (
	"context"

	"peaberry/api"
	"peaberry/internal/pagination"
	"peaberry/internal/post"
)

func (h communityHandlers) ListComments(
	ctx context.Context, request api.ListCommentsRequestObject,
) (api.ListCommentsResponseObject, error) {
	cursor, err := pagination.ParseCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.posts.ListComments(ctx, getViewer(ctx), request.ID, cursor)
	if err != nil {
		return nil, err
	}
	return api.ListComments200JSONResponse{Comments: mapSlice(page.Items, toComment), NextCursor: page.NextCursor}, nil
}

func (h communityHandlers) CreateComment(
	ctx context.Context, request api.CreateCommentRequestObject,
) (api.CreateCommentResponseObject, error) {
	draft := post.CommentDraft{ID: request.Body.ID, PostID: request.ID, Text: request.Body.Text}
	comment, err := h.posts.AddComment(ctx, getViewer(ctx), draft)
	if err != nil {
		return nil, err
	}
	return api.CreateComment200JSONResponse(toComment(comment)), nil
}

func (h communityHandlers) DeleteComment(
	ctx context.Context, request api.DeleteCommentRequestObject,
) (api.DeleteCommentResponseObject, error) {
	if err := h.posts.DeleteComment(ctx, getViewer(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeleteComment204Response{}, nil
}
