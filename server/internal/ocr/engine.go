// Package ocr converts a photo to text lines with PaddleOCR's PP-OCRv4 models on ONNX Runtime.
// One model detects text boxes and a second one recognizes the characters in each box.
package ocr

import (
	"context"
	"errors"
	"fmt"
	"image"
	"image/draw"
	"path/filepath"
	"slices"

	"github.com/disintegration/imaging"
)

const (
	// ThreadsPerImage is the number of CPU threads that one ReadLines call occupies.
	ThreadsPerImage = 2

	// maxImageSide equals the size that the app uploads. Larger photos cost memory and add no accuracy.
	maxImageSide = 1600

	// A line below minLineConfidence is a pattern, a picture or another script.
	minLineConfidence = 0.5

	detectionModelFile   = "ch_PP-OCRv4_det_infer.onnx"
	recognitionModelFile = "ch_PP-OCRv4_rec_infer.onnx"
	alphabetFile         = "ppocr_keys_v1.txt"
)

// Line is one line of recognized text.
type Line struct {
	Text string
	// Confidence is the mean probability of the characters, from 0 to 1.
	Confidence float64
	Box        Box
}

// Engine holds the loaded models. It is safe for concurrent use.
type Engine struct {
	detector   *model
	recognizer *model
	alphabet   alphabet
}

// NewEngine loads the ONNX Runtime shared library at libraryPath and the models in modelDirectory.
func NewEngine(modelDirectory, libraryPath string) (*Engine, error) {
	alphabet, err := loadAlphabet(filepath.Join(modelDirectory, alphabetFile))
	if err != nil {
		return nil, err
	}
	if err := initializeRuntime(libraryPath); err != nil {
		return nil, err
	}
	detector, err := loadModel(filepath.Join(modelDirectory, detectionModelFile), "sigmoid_0.tmp_0", ThreadsPerImage)
	if err != nil {
		return nil, err
	}
	// Recognition runs one goroutine per thread instead: its inputs are too small to split.
	recognizer, err := loadModel(filepath.Join(modelDirectory, recognitionModelFile), "softmax_11.tmp_0", 1)
	if err != nil {
		return nil, errors.Join(err, detector.close())
	}
	return &Engine{detector: detector, recognizer: recognizer, alphabet: alphabet}, nil
}

// Close releases the models. No ReadLines call may be in progress.
func (e *Engine) Close() error {
	return errors.Join(e.detector.close(), e.recognizer.close())
}

// ReadLines returns the text lines of photo from top to bottom. Their boxes are rotated so that
// most of the text is upright, also when photo is tilted, sideways or upside down.
func (e *Engine) ReadLines(ctx context.Context, photo image.Image) ([]Line, error) {
	source := convertToRGBA(photo)
	lines, err := e.detectAndRecognize(ctx, source)
	if err != nil {
		return nil, err
	}
	// Detection misses much of the large type unless it is upright, so a turned photo is read again.
	if upright, isTurned := turnUpright(source, findDominantAngle(lines)); isTurned {
		source = convertToRGBA(upright)
		if lines, err = e.detectAndRecognize(ctx, source); err != nil {
			return nil, err
		}
	}
	lines, err = e.retryUncertainLines(ctx, source, lines)
	if err != nil {
		return nil, fmt.Errorf("recognize uncertain text again: %w", err)
	}
	return rotateUpright(slices.DeleteFunc(lines, func(line Line) bool { return line.Confidence < minLineConfidence })), nil
}

func (e *Engine) detectAndRecognize(ctx context.Context, source *image.RGBA) ([]Line, error) {
	boxes, err := e.detectBoxes(ctx, source)
	if err != nil {
		return nil, fmt.Errorf("detect text: %w", err)
	}
	lines, err := e.recognizeInAnyOrientation(ctx, source, boxes)
	if err != nil {
		return nil, fmt.Errorf("recognize text: %w", err)
	}
	return lines, nil
}

func convertToRGBA(photo image.Image) *image.RGBA {
	if size := photo.Bounds().Size(); max(size.X, size.Y) > maxImageSide {
		photo = imaging.Fit(photo, maxImageSide, maxImageSide, imaging.Linear)
	}
	converted := image.NewRGBA(image.Rectangle{Max: photo.Bounds().Size()})
	draw.Draw(converted, converted.Rect, photo, photo.Bounds().Min, draw.Src)
	return converted
}
