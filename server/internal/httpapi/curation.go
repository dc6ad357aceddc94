package httpapi

import (
	"context"

	"peaberry/api"
	"peaberry/internal/discovery"
	"peaberry/internal/moderation"
	"peaberry/internal/view"
)

func (h communityHandlers) GetReportQueue(
	ctx context.Context, _ api.GetReportQueueRequestObject,
) (api.GetReportQueueResponseObject, error) {
	queue, err := h.moderation.GetQueue(ctx, getViewer(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetReportQueue200JSONResponse{
		Posts: mapSlice(queue.Posts, func(post view.Post) api.ReportedPost {
			return api.ReportedPost{Post: toPost(post), Reports: mapSlice(queue.PostReports[post.ID], toReportCount)}
		}),
		Comments: mapSlice(queue.Comments, func(comment view.Comment) api.ReportedComment {
			reports := mapSlice(queue.CommentReports[comment.ID], toReportCount)
			return api.ReportedComment{Comment: toComment(comment), Reports: reports}
		}),
		HiddenPosts: mapSlice(queue.HiddenPosts, toPost),
	}, nil
}

func (h communityHandlers) HidePost(
	ctx context.Context, request api.HidePostRequestObject,
) (api.HidePostResponseObject, error) {
	if err := h.moderation.HidePost(ctx, getViewer(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.HidePost204Response{}, nil
}

func (h communityHandlers) RestorePost(
	ctx context.Context, request api.RestorePostRequestObject,
) (api.RestorePostResponseObject, error) {
	if err := h.moderation.RestorePost(ctx, getViewer(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.RestorePost204Response{}, nil
}

func (h communityHandlers) DismissCommentReports(
	ctx context.Context, request api.DismissCommentReportsRequestObject,
) (api.DismissCommentReportsResponseObject, error) {
	if err := h.moderation.DismissCommentReports(ctx, getViewer(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DismissCommentReports204Response{}, nil
}

func (h communityHandlers) ListCollections(
	ctx context.Context, _ api.ListCollectionsRequestObject,
) (api.ListCollectionsResponseObject, error) {
	collections, err := h.discovery.ListAllCollections(ctx, getViewer(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListCollections200JSONResponse{Collections: mapSlice(collections, toCollection)}, nil
}

func (h communityHandlers) SaveCollection(
	ctx context.Context, request api.SaveCollectionRequestObject,
) (api.SaveCollectionResponseObject, error) {
	saved, err := h.discovery.SaveCollection(ctx, getViewer(ctx), discovery.CollectionDraft{
		ID:        request.ID,
		Title:     request.Body.Title,
		StartsOn:  request.Body.StartsOn.Time,
		EndsOn:    request.Body.EndsOn.Time,
		CoffeeIDs: request.Body.CoffeeIds,
	})
	if err != nil {
		return nil, err
	}
	return api.SaveCollection200JSONResponse(toCollection(saved)), nil
}

func (h communityHandlers) DeleteCollection(
	ctx context.Context, request api.DeleteCollectionRequestObject,
) (api.DeleteCollectionResponseObject, error) {
	if err := h.discovery.DeleteCollection(ctx, getViewer(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeleteCollection204Response{}, nil
}

func toReportCount(count moderation.ReportCount) api.ReportCount {
	return api.ReportCount{Reason: api.ReportReason(count.Reason), Count: count.Count}
}
