package httpapi

import (
	"context"

	"peaberry/api"
	"peaberry/internal/pagination"
)

func (h communityHandlers) GetUserProfile(
	ctx context.Context, request api.GetUserProfileRequestObject,
) (api.GetUserProfileResponseObject, error) {
	profile, err := h.discovery.GetProfile(ctx, getViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetUserProfile200JSONResponse{
		ID:              profile.User.ID,
		Handle:          profile.User.Handle,
		DisplayName:     profile.User.DisplayName,
		AvatarKey:       profile.User.AvatarKey,
		PublicBrewCount: profile.PublicBrewCount,
		CoffeeCount:     profile.CoffeeCount,
		PostCount:       profile.PostCount,
	}, nil
}

func (h communityHandlers) ListUserBrews(
	ctx context.Context, request api.ListUserBrewsRequestObject,
) (api.ListUserBrewsResponseObject, error) {
	cursor, err := pagination.ParseCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.discovery.ListUserBrews(ctx, getViewer(ctx), request.ID, cursor)
	if err != nil {
		return nil, err
	}
	return api.ListUserBrews200JSONResponse{Brews: mapSlice(page.Items, toPublicBrew), NextCursor: page.NextCursor}, nil
}

func (h communityHandlers) ListUserPosts(
	ctx context.Context, request api.ListUserPostsRequestObject,
) (api.ListUserPostsResponseObject, error) {
	cursor, err := pagination.ParseCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.discovery.ListUserPosts(ctx, getViewer(ctx), request.ID, cursor)
	if err != nil {
		return nil, err
	}
	return api.ListUserPosts200JSONResponse{Posts: mapSlice(page.Items, toPost), NextCursor: page.NextCursor}, nil
}
