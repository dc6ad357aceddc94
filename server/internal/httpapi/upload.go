package httpapi

import (
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/media"
)

const imagePartName = "image"

// uploadForm is a multipart body with an image and, by name, its other parts.
type uploadForm struct {
	Image  []byte
	Fields map[string]string
}

func readUploadForm(reader *multipart.Reader) (uploadForm, error) {
	form := uploadForm{Fields: make(map[string]string)}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return uploadForm{}, toUploadError(err)
		}
		content, err := io.ReadAll(part)
		if err != nil {
			return uploadForm{}, toUploadError(err)
		}
		if part.FormName() == imagePartName {
			form.Image = content
		} else {
			form.Fields[part.FormName()] = string(content)
		}
	}
	if form.Image == nil {
		return uploadForm{}, apperror.InvalidField(imagePartName, api.FieldErrorCodeRequired, "image part is missing")
	}
	return form, nil
}

func toUploadError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(api.ErrorCodeImageTooLarge, "upload exceeds maxImageBytes %d", media.MaxImageBytes)
	}
	return apperror.New(api.ErrorCodeInvalidRequest, "multipart body is malformed or incomplete")
}
