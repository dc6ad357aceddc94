package media

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"

	"github.com/disintegration/imaging"

	"peaberry/api"
	"peaberry/internal/apperror"
)

// MaxImageBytes is the largest accepted JPEG file.
const MaxImageBytes = 5 << 20

const (
	maxImagePixels    = 25_000_000
	largeImagePixels  = 8_000_000
	maxStoredSidePx   = 1600
	storedJPEGQuality = 80
)

// JPEG is an uploaded file whose size and header are valid. Only ValidateJPEG creates one, so
// nothing is decoded before its dimensions are checked.
type JPEG struct {
	data       []byte
	pixelCount int
}

// ValidateJPEG checks the size, format and dimensions of data without decoding its pixels.
func ValidateJPEG(data []byte) (JPEG, error) {
	if len(data) > MaxImageBytes {
		return JPEG{}, apperror.New(api.ErrorCodeImageTooLarge,
			"image size %d exceeds maxImageBytes %d", len(data), MaxImageBytes)
	}
	header, err := jpeg.DecodeConfig(bytes.NewReader(data))
	if err != nil || header.Width == 0 || header.Height == 0 {
		return JPEG{}, apperror.New(api.ErrorCodeImageInvalid, "image of %d bytes has no valid JPEG header", len(data))
	}
	pixelCount := header.Width * header.Height
	if pixelCount > maxImagePixels {
		return JPEG{}, apperror.New(api.ErrorCodeImageTooManyPixels,
			"image dimensions %dx%d exceed maxImagePixels %d", header.Width, header.Height, maxImagePixels)
	}
	return JPEG{data: data, pixelCount: pixelCount}, nil
}

// decode can allocate hundreds of megabytes before it reduces the photo to the stored size.
func (j JPEG) decode() (image.Image, error) {
	photo, err := imaging.Decode(bytes.NewReader(j.data), imaging.AutoOrientation(true))
	if err != nil {
		return nil, apperror.New(api.ErrorCodeImageInvalid, "image data is truncated or corrupt: %v", err)
	}
	return fitStoredSize(photo), nil
}

func fitStoredSize(photo image.Image) image.Image {
	if max(photo.Bounds().Dx(), photo.Bounds().Dy()) <= maxStoredSidePx {
		// imaging.Fit would copy the pixels into a format that is slower to encode.
		return photo
	}
	return imaging.Fit(photo, maxStoredSidePx, maxStoredSidePx, imaging.CatmullRom)
}

// encodeJPEG writes pixels only, so the result has none of the upload's metadata, such as its GPS position.
func encodeJPEG(photo image.Image) ([]byte, error) {
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, photo, &jpeg.Options{Quality: storedJPEGQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return encoded.Bytes(), nil
}
