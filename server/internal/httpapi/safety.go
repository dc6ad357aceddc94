package httpapi

import (
	"context"

	"peaberry/api"
)

func (h communityHandlers) ReportPost(
	ctx context.Context, request api.ReportPostRequestObject,
) (api.ReportPostResponseObject, error) {
	if err := h.moderation.ReportPost(ctx, getViewer(ctx), request.ID, string(request.Body.Reason)); err != nil {
		return nil, err
	}
	return api.ReportPost204Response{}, nil
}

func (h communityHandlers) ReportComment(
	ctx context.Context, request api.ReportCommentRequestObject,
) (api.ReportCommentResponseObject, error) {
	if err := h.moderation.ReportComment(ctx, getViewer(ctx), request.ID, string(request.Body.Reason)); err != nil {
		return nil, err
	}
	return api.ReportComment204Response{}, nil
}

func (h communityHandlers) BlockUser(
	ctx context.Context, request api.BlockUserRequestObject,
) (api.BlockUserResponseObject, error) {
	if err := h.moderation.BlockUser(ctx, getViewer(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.BlockUser204Response{}, nil
}

func (h communityHandlers) UnblockUser(
	ctx context.Context, request api.UnblockUserRequestObject,
) (api.UnblockUserResponseObject, error) {
	if err := h.moderation.UnblockUser(ctx, getViewer(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.UnblockUser204Response{}, nil
}

func (h communityHandlers) ListBlockedUsers(
	ctx context.Context, _ api.ListBlockedUsersRequestObject,
) (api.ListBlockedUsersResponseObject, error) {
	users, err := h.moderation.ListBlockedUsers(ctx, getViewer(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListBlockedUsers200JSONResponse{Users: mapSlice(users, toUserSummary)}, nil
}
