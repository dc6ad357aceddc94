package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"io"
	"mime/multipart"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"peaberry/api"
)

// EncodeJPEG returns photo as a JPEG file.
func EncodeJPEG(t testing.TB, photo image.Image) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, photo, nil))
	return encoded.Bytes()
}

// BuildJPEG returns a black JPEG file of the given size.
func BuildJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	return EncodeJPEG(t, image.NewGray(image.Rect(0, 0, width, height)))
}

// BuildUploadForm returns a multipart body with imageData as its image part.
func BuildUploadForm(t testing.TB, imageData []byte, fields map[string]string) (contentType string, body io.Reader) {
	t.Helper()
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	part, err := writer.CreateFormFile("image", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(imageData)
	require.NoError(t, err)
	for name, value := range fields {
		require.NoError(t, writer.WriteField(name, value))
	}
	require.NoError(t, writer.Close())
	return writer.FormDataContentType(), &buffer
}

// UploadFile sends data, valid or not, to POST /media.
func (u *User) UploadFile(t testing.TB, data []byte) *api.UploadMediaResponse {
	t.Helper()
	contentType, body := BuildUploadForm(t, data, nil)
	return Must(u.UploadMediaWithBodyWithResponse(t.Context(), contentType, body))
}

// UploadPhoto uploads a photo of 40 by 30 pixels.
func (u *User) UploadPhoto(t testing.TB) api.Photo {
	t.Helper()
	response := u.UploadFile(t, BuildJPEG(t, 40, 30))
	require.NotNil(t, response.JSON200, "%s", response.Body)
	return *response.JSON200
}

// ListMediaFiles returns the paths of the files in the server's media directory.
func (s *Server) ListMediaFiles(t testing.TB) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(s.Config.MediaDir, "*", "*"))
	require.NoError(t, err)
	return paths
}
