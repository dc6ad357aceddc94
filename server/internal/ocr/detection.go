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

var (
	OverviewPixelCount      = 650000.0
	DetailPixelCount        = 1.0
	MaxDetailZoom           = 2.0
	BaseStretch             = 1.0
	RegionMargin            = 0.07
	MinDisplayTypeHeight    = 16.0
	MaxBoxCount             = 40.0
	BoxExpansionRatio       = 1.2
	WidthMargin             = 1.5
	RetryConfidence         = 0.88
	MinComponentProbability = 0.6
)

const (
	MinPixelProbability = 0.3
	// detectionStride must divide both sides of the model's input.
	detectionStride        = 32
	minComponentPixelCount = 12
)

var detectionNormalization = normalization{
	mean:      [channelCount]float32{0.485, 0.456, 0.406},
	deviation: [channelCount]float32{0.229, 0.224, 0.225},
}

// detectBoxes returns the text boxes of source, largest type first. A low-resolution overview finds
// display type and the region that holds text; a second pass zooms in on that region for small print.
func (e *Engine) detectBoxes(ctx context.Context, source *image.RGBA) ([]Box, error) {
	scale := computeScale(source.Rect, OverviewPixelCount)
	boxes, err := e.detectInRegion(ctx, source, source.Rect, scale)
	if err != nil {
		return nil, err
	}
	region := findTextRegion(boxes, source.Rect)
	if zoomedScale := computeScale(region, DetailPixelCount); zoomedScale >= 1.3*scale {
		if boxes, err = e.detectInRegion(ctx, source, region, min(zoomedScale, MaxDetailZoom*scale)); err != nil {
			return nil, err
		}
	}
	slices.SortStableFunc(boxes, func(a, b Box) int {
		return cmp.Compare(min(b.Width, b.Height), min(a.Width, a.Height))
	})
	return boxes[:min(len(boxes), int(MaxBoxCount))], nil
}

// computeScale returns the factor that resizes region to pixelCount pixels, with no side above maxImageSide.
func computeScale(region image.Rectangle, pixelCount float64) float64 {
	width, height := float64(region.Dx()), float64(region.Dy())
	return min(math.Sqrt(pixelCount/(width*height)), maxImageSide/max(width, height))
}

// findTextRegion returns the part of bounds around boxes, or all of bounds if there is no such part.
func findTextRegion(boxes []Box, bounds image.Rectangle) image.Rectangle {
	var region image.Rectangle
	margin := int(RegionMargin * float64(max(bounds.Dx(), bounds.Dy())))
	for _, box := range boxes {
		region = region.Union(box.computeBounds().Inset(-margin).Intersect(bounds))
	}
	if region.Empty() {
		return bounds
	}
	return region
}

// detectInRegion runs the model on region, resized by scale, and returns boxes in source coordinates.
func (e *Engine) detectInRegion(ctx context.Context, source *image.RGBA, region image.Rectangle, scale float64) ([]Box, error) {
	width := max(1, int(math.Round(float64(region.Dx())*scale)))
	height := max(1, int(math.Round(float64(region.Dy())*scale)))
	canvas := imaging.New(roundUp(width, detectionStride), roundUp(height, detectionStride), color.Gray{Y: 128})
	input := imaging.Paste(canvas, imaging.Resize(source.SubImage(region), width, height, imaging.Linear), image.Point{})

	var boxes []Box
	err := e.detector.run(ctx, buildImageTensor(input.Pix, input.Rect.Size(), detectionNormalization), func(probabilities []float32) {
		for _, component := range findComponents(probabilities, input.Rect) {
			if component.pixelCount >= minComponentPixelCount && component.meanProbability >= MinComponentProbability {
				boxes = append(boxes, fitBox(component.outline).expand(BoxExpansionRatio).scale(1/scale).translate(region.Min))
			}
		}
	})
	return boxes, err
}

func roundUp(value, multiple int) int {
	return (value + multiple - 1) / multiple * multiple
}
