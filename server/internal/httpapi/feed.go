package httpapi

import (
	"context"
	"net/http"

	"peaberry/api"
	"peaberry/internal/database"
	"peaberry/internal/pagination"
	"peaberry/internal/realtime"
)

func (h communityHandlers) GetFeed(
	ctx context.Context, request api.GetFeedRequestObject,
) (api.GetFeedResponseObject, error) {
	cursor, err := pagination.ParseCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	now := database.Now()
	page, err := h.feed.GetPage(ctx, getViewer(ctx), cursor, now)
	if err != nil {
		return nil, err
	}
	return api.GetFeed200JSONResponse{Posts: mapSlice(page.Items, toPost), NextCursor: page.NextCursor, AsOf: now}, nil
}

func (h communityHandlers) GetFeedChanges(
	ctx context.Context, request api.GetFeedChangesRequestObject,
) (api.GetFeedChangesResponseObject, error) {
	now := database.Now()
	changes, err := h.feed.GetChanges(ctx, getViewer(ctx), request.Body.Since, request.Body.PostIds)
	if err != nil {
		return nil, err
	}
	return api.GetFeedChanges200JSONResponse{
		NewPostIds:     toList(changes.NewPostIDs),
		RemovedPostIds: toList(changes.RemovedPostIDs),
		AsOf:           now,
	}, nil
}

func (h communityHandlers) OpenFeedSocket(
	ctx context.Context, _ api.OpenFeedSocketRequestObject,
) (api.OpenFeedSocketResponseObject, error) {
	request := getHTTPRequest(ctx)
	if err := realtime.CheckUpgrade(request); err != nil {
		return nil, err
	}
	return socketUpgrade{hub: h.hub, request: request}, nil
}

// socketUpgrade is the response that hands the connection over to the hub.
type socketUpgrade struct {
	hub     http.Handler
	request *http.Request
}

func (u socketUpgrade) VisitOpenFeedSocketResponse(writer http.ResponseWriter) error {
	u.hub.ServeHTTP(writer, u.request)
	return nil
}
