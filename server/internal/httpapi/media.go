package httpapi

import (
	"context"

	"peaberry/api"
	"peaberry/internal/media"
)

type mediaHandlers struct {
	media *media.Service
}

func newMediaHandlers(deps Dependencies) mediaHandlers {
	return mediaHandlers{media: deps.Media}
}

func (h mediaHandlers) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	form, err := readUploadForm(request.Body)
	if err != nil {
		return nil, err
	}
	photo, err := h.media.Upload(ctx, getUser(ctx).ID, form.Image)
	if err != nil {
		return nil, err
	}
	return api.UploadMedia200JSONResponse{Key: photo.Key, Width: photo.Width, Height: photo.Height}, nil
}

func (h mediaHandlers) GetMedia(ctx context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	file, err := h.media.Open(ctx, getViewer(ctx), request.Key)
	if err != nil {
		return nil, err
	}
	return api.GetMedia200ImageJpegResponse{Body: file}, nil
}
