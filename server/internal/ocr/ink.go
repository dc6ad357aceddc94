package ocr

import (
	"image"
	"slices"
)

var (
	// MinInkShare is the share of the strongest row's contrast from which a row belongs to the type.
	MinInkShare = 0.2
	// InkPadding is the ratio of box height to type height at which recognition works best.
	InkPadding = 1.5
)

// The limits keep the box usable where a patterned ground misleads the measurement.
const (
	minHeightChange = 0.5
	maxHeightChange = 1.2
)

// fitHeightToInk centers box on its type and sizes it to that type. Detection makes the boxes of
// small print too tall, so that they include parts of the adjacent lines and misstate the type size.
func fitHeightToInk(source *image.RGBA, box Box) Box {
	contrasts := measureRowContrasts(cropBox(source, box, computeCropWidth(box, 0.5)))
	middleRows := contrasts[cropHeight/3 : 2*cropHeight/3]
	peak, floor := slices.Max(middleRows), slices.Min(contrasts)
	threshold := floor + MinInkShare*(peak-floor)

	top := cropHeight/3 + slices.Index(middleRows, peak)
	bottom := top + 1
	for top > 0 && contrasts[top-1] >= threshold {
		top--
	}
	for bottom < cropHeight && contrasts[bottom] >= threshold {
		bottom++
	}
	box.CenterX, box.CenterY = box.locatePoint(0, box.Height*(float64(top+bottom)/cropHeight-1)/2)
	box.Height *= min(max(InkPadding*float64(bottom-top)/cropHeight, minHeightChange), maxHeightChange)
	return box
}

// measureRowContrasts sums the differences between horizontal neighbors, which ruled lines do not affect.
func measureRowContrasts(crop *image.RGBA) []float64 {
	contrasts := make([]float64, cropHeight)
	for row := range contrasts {
		pixels := crop.Pix[row*crop.Stride:][:crop.Stride]
		for index, value := range pixels[bytesPerPixel:] {
			contrasts[row] += float64(max(value, pixels[index]) - min(value, pixels[index]))
		}
	}
	return contrasts
}
