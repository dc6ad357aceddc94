package httpapi

import (
	"context"

	"peaberry/api"
	"peaberry/internal/model"
	"peaberry/internal/post"
)

func (h communityHandlers) CreatePost(
	ctx context.Context, request api.CreatePostRequestObject,
) (api.CreatePostResponseObject, error) {
	published, err := h.posts.PublishPost(ctx, getViewer(ctx), post.Draft{
		ID:       request.Body.ID,
		Type:     model.PostType(request.Body.Type),
		Text:     request.Body.Text,
		BrewID:   request.Body.BrewID,
		CoffeeID: request.Body.CoffeeID,
		PhotoKey: request.Body.PhotoKey,
	})
	if err != nil {
		return nil, err
	}
	return api.CreatePost200JSONResponse(toPost(published)), nil
}

func (h communityHandlers) GetPost(
	ctx context.Context, request api.GetPostRequestObject,
) (api.GetPostResponseObject, error) {
	found, err := h.posts.GetPost(ctx, getViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetPost200JSONResponse(toPost(found)), nil
}

func (h communityHandlers) ListPosts(
	ctx context.Context, request api.ListPostsRequestObject,
) (api.ListPostsResponseObject, error) {
	posts, err := h.posts.ListPosts(ctx, getViewer(ctx), request.Params.Ids)
	if err != nil {
		return nil, err
	}
	return api.ListPosts200JSONResponse{Posts: mapSlice(posts, toPost)}, nil
}

func (h communityHandlers) DeletePost(
	ctx context.Context, request api.DeletePostRequestObject,
) (api.DeletePostResponseObject, error) {
	if err := h.posts.DeletePost(ctx, getViewer(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeletePost204Response{}, nil
}

func (h communityHandlers) LikePost(
	ctx context.Context, request api.LikePostRequestObject,
) (api.LikePostResponseObject, error) {
	likeCount, err := h.posts.SetLiked(ctx, getViewer(ctx), request.ID, true)
	if err != nil {
		return nil, err
	}
	return api.LikePost200JSONResponse{Liked: true, LikeCount: likeCount}, nil
}

func (h communityHandlers) UnlikePost(
	ctx context.Context, request api.UnlikePostRequestObject,
) (api.UnlikePostResponseObject, error) {
	likeCount, err := h.posts.SetLiked(ctx, getViewer(ctx), request.ID, false)
	if err != nil {
		return nil, err
	}
	return api.UnlikePost200JSONResponse{Liked: false, LikeCount: likeCount}, nil
}
