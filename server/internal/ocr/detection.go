package ocr

import (
	"cmp"
	"context"
	"image"
	"image/color"
	"math"
	"slices"

	"github.com/disintegration/imaging"
)

const (
	// detectionPixelCount is the size of the model's input, about 930 × 700 for a phone photo.
	detectionPixelCount = 650_000
	// detectionStride must divide both sides of the model's input.
	detectionStride = 32

	minComponentProbability = 0.6
	minComponentPixelCount  = 12

	// These counts bound the time for a text-heavy photo. The smallest print is dropped.
	maxFragmentCount = 200
	maxBoxCount      = 40
)

var detectionNormalization = normalization{
	mean:      [channelCount]float32{0.485, 0.456, 0.406},
	deviation: [channelCount]float32{0.229, 0.224, 0.225},
}

// detectBoxes returns the text boxes of source, largest type first.
func (e *Engine) detectBoxes(ctx context.Context, source *image.RGBA) ([]Box, error) {
	input, scale := buildDetectionInput(source)
	var outlines [][]image.Point
	err := e.detector.run(ctx, buildImageTensor(input.Pix, input.Rect.Size(), detectionNormalization), func(probabilities []float32) {
		for _, component := range findComponents(probabilities, input.Rect) {
			if component.pixelCount >= minComponentPixelCount && component.meanProbability >= minComponentProbability {
				outlines = append(outlines, component.outline)
			}
		}
	})
	if err != nil {
		return nil, err
	}

	slices.SortStableFunc(outlines, func(a, b []image.Point) int { return cmp.Compare(len(b), len(a)) })
	boxes := joinFragments(outlines[:min(len(outlines), maxFragmentCount)])
	for index, box := range boxes {
		boxes[index] = expandCore(box).scale(1 / scale)
	}
	slices.SortStableFunc(boxes, func(a, b Box) int {
		return cmp.Compare(min(b.Width, b.Height), min(a.Width, a.Height))
	})
	return boxes[:min(len(boxes), maxBoxCount)], nil
}

// buildDetectionInput resizes source by scale and pads it on the right and at the bottom.
func buildDetectionInput(source *image.RGBA) (input *image.NRGBA, scale float64) {
	sourceWidth, sourceHeight := float64(source.Rect.Dx()), float64(source.Rect.Dy())
	scale = min(math.Sqrt(detectionPixelCount/(sourceWidth*sourceHeight)), maxImageSide/max(sourceWidth, sourceHeight))
	width, height := max(1, int(math.Round(sourceWidth*scale))), max(1, int(math.Round(sourceHeight*scale)))
	canvas := imaging.New(roundUp(width, detectionStride), roundUp(height, detectionStride), color.Gray{Y: 128})
	return imaging.Paste(canvas, imaging.Resize(source, width, height, imaging.Linear), image.Point{}), scale
}

// expandCore grows the core of a line, which is all that the model marks, to the whole line.
// The margin is wider at the ends, where the model often misses most of a character.
func expandCore(core Box) Box {
	const endMarginRatio, sideMarginRatio = 2.16, 1.2
	areaPerPerimeter := core.Width * core.Height / (2 * (core.Width + core.Height))
	core.Width += 2 * endMarginRatio * areaPerPerimeter
	core.Height += 2 * sideMarginRatio * areaPerPerimeter
	return core
}

func roundUp(value, multiple int) int {
	return (value + multiple - 1) / multiple * multiple
}
