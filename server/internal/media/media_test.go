package media_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/jpeg"
	"image/png"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
	"peaberry/internal/media"
)

// rotatedEXIF is an APP1 segment with orientation 6 (rotate by 90 degrees), followed by text that
// stands for a GPS position.
const rotatedEXIF = "\xff\xe1\x00\x2a" + "Exif\x00\x00" + "MM\x00\x2a\x00\x00\x00\x08" +
	"\x00\x01" + "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + "\x00\x00\x00\x00" + "POSITION"

func buildJPEGWithEXIF(t *testing.T) []byte {
	return slices.Insert(apitest.BuildJPEG(t, 40, 30), 2, []byte(rotatedEXIF)...)
}

// buildJPEGWithHeaderSize returns a small file whose frame header declares another size.
func buildJPEGWithHeaderSize(t *testing.T, width, height uint16) []byte {
	data := apitest.BuildJPEG(t, 8, 8)
	_, frameHeader, _ := bytes.Cut(data, []byte{0xff, 0xc0})
	binary.BigEndian.PutUint16(frameHeader[3:], height)
	binary.BigEndian.PutUint16(frameHeader[5:], width)
	return data
}

func buildPaddedJPEG(t *testing.T, byteCount int) []byte {
	data := make([]byte, byteCount)
	copy(data, apitest.BuildJPEG(t, 8, 8))
	return data
}

func uploadAndDownload(t *testing.T, data []byte) []byte {
	user := apitest.NewServer(t).CreateTestUser(t)
	photo := user.UploadFile(t, data).JSON200
	require.NotNil(t, photo)
	response := apitest.Must(user.GetMediaWithResponse(t.Context(), photo.Key))
	require.Equal(t, "image/jpeg", response.HTTPResponse.Header.Get("Content-Type"))
	return response.Body
}

func decodeSize(data []byte) image.Point {
	return apitest.Must(jpeg.Decode(bytes.NewReader(data))).Bounds().Size()
}

func TestUploadKeepsSizeOfSmallPhoto(t *testing.T) {
	t.Parallel()

	assert.Equal(t, image.Pt(40, 30), decodeSize(uploadAndDownload(t, apitest.BuildJPEG(t, 40, 30))))
}

func TestUploadShrinksPhotoTo1600Pixels(t *testing.T) {
	t.Parallel()

	assert.Equal(t, image.Pt(1600, 50), decodeSize(uploadAndDownload(t, apitest.BuildJPEG(t, 3200, 100))))
}

func TestDecodeShrinksConsecutiveLargePhotos(t *testing.T) {
	t.Parallel()
	service := apitest.Must(media.NewService(nil, t.TempDir()))
	upload := apitest.Must(media.ValidateJPEG(apitest.EncodeJPEG(t, image.NewGray(image.Rect(0, 0, 8000, 1005)))))

	for range 2 {
		actual := apitest.Must(service.Decode(t.Context(), upload))

		assert.Equal(t, image.Pt(1600, 201), actual.Bounds().Size())
	}
}

func TestUploadAppliesEXIFOrientation(t *testing.T) {
	t.Parallel()

	assert.Equal(t, image.Pt(30, 40), decodeSize(uploadAndDownload(t, buildJPEGWithEXIF(t))))
}

func TestUploadRemovesMetadata(t *testing.T) {
	t.Parallel()

	assert.NotContains(t, string(uploadAndDownload(t, buildJPEGWithEXIF(t))), "POSITION")
}

func TestUploadAcceptsFileOfExactly5MB(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)

	assert.Equal(t, http.StatusOK, user.UploadFile(t, buildPaddedJPEG(t, media.MaxImageBytes)).StatusCode())
}

func TestUploadRefusesInvalidImage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	var pngFile bytes.Buffer
	require.NoError(t, png.Encode(&pngFile, image.NewGray(image.Rect(0, 0, 8, 8))))
	validFile := apitest.BuildJPEG(t, 400, 300)
	tests := map[string]struct {
		data     []byte
		expected api.ErrorCode
	}{
		"empty":              {nil, api.ErrorCodeImageInvalid},
		"text":               {[]byte("not an image"), api.ErrorCodeImageInvalid},
		"PNG":                {pngFile.Bytes(), api.ErrorCodeImageInvalid},
		"truncated":          {validFile[:len(validFile)/2], api.ErrorCodeImageInvalid},
		"zero height":        {buildJPEGWithHeaderSize(t, 8, 0), api.ErrorCodeImageInvalid},
		"over 25 megapixels": {buildJPEGWithHeaderSize(t, 5001, 5000), api.ErrorCodeImageTooManyPixels},
		"1 byte over 5 MB":   {buildPaddedJPEG(t, media.MaxImageBytes+1), api.ErrorCodeImageTooLarge},
		"over body limit":    {buildPaddedJPEG(t, media.MaxImageBytes+100_000), api.ErrorCodeImageTooLarge},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			apitest.AssertErrorCode(t, test.expected, user.UploadFile(t, test.data).JSONDefault)
			assert.Empty(t, server.ListMediaFiles(t))
		})
	}
}

func TestUploadsAreRateLimited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	user.UploadPhoto(t)
	server.Exec(t, "INSERT INTO rate_limit_events (action, subject) SELECT action, subject FROM rate_limit_events, generate_series(2, 120)")

	response := user.UploadFile(t, apitest.BuildJPEG(t, 8, 8))

	apitest.AssertErrorCode(t, api.ErrorCodeRateLimited, response.JSONDefault)
}

func TestPrivatePhotoRespondsLikeUnknownKey(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	photo, viewer := server.CreateTestUser(t).UploadPhoto(t), server.CreateTestUser(t)

	private := apitest.Must(viewer.GetMediaWithResponse(t.Context(), photo.Key))
	unknown := apitest.Must(viewer.GetMediaWithResponse(t.Context(), "unknown"))

	assert.Equal(t, http.StatusNotFound, private.StatusCode())
	assert.Equal(t, unknown.Body, private.Body)
}

func TestOnlyTheCurrentAvatarIsReadableByOtherUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, viewer := server.CreateTestUser(t), server.CreateTestUser(t)
	previous, current := owner.UploadPhoto(t), owner.UploadPhoto(t)
	owner.UpdateProfile(t, api.UserUpdate{AvatarKey: &previous.Key})

	owner.UpdateProfile(t, api.UserUpdate{AvatarKey: &current.Key})

	assert.Equal(t, http.StatusOK, apitest.Must(viewer.GetMediaWithResponse(t.Context(), current.Key)).StatusCode())
	assert.Equal(t, http.StatusNotFound, apitest.Must(viewer.GetMediaWithResponse(t.Context(), previous.Key)).StatusCode())
}
