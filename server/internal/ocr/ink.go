package ocr

import (
	"image"
	"slices"
)

const (
	// inkWindowRatio extends the measured area to the ground around type that fills its box.
	inkWindowRatio = 1.3
	// minInkShare is the share of the strongest row's contrast from which a row belongs to the type.
	minInkShare = 0.2
	// inkPadding is the ratio of box height to type height at which recognition works best.
	inkPadding = 1.45

	// The rows of a crop that always cross the type.
	middleRowStart = cropHeight * 3 / 8
	middleRowEnd   = cropHeight * 5 / 8

	// These limits keep a box usable where a patterned ground misleads the measurement.
	minHeightChange = 0.5
	maxHeightChange = 1.4
)

func fitHeightsToInk(source *image.RGBA, boxes []Box) {
	for index, box := range boxes {
		boxes[index] = fitHeightToInk(source, box)
	}
}

// fitHeightToInk centers box on its type and sizes it to that type. Detection makes the boxes of
// small print too tall, so that they include parts of the adjacent lines and misstate the type size.
func fitHeightToInk(source *image.RGBA, box Box) Box {
	window := box
	window.Height *= inkWindowRatio
	contrasts := measureRowContrasts(cropBox(source, window, computeCropWidth(box, 0.5)))
	middleRows := contrasts[middleRowStart:middleRowEnd]
	peak, floor := slices.Max(middleRows), slices.Min(contrasts)
	threshold := floor + minInkShare*(peak-floor)

	top := middleRowStart + slices.Index(middleRows, peak)
	bottom := top + 1
	for top > 0 && contrasts[top-1] >= threshold {
		top--
	}
	for bottom < cropHeight && contrasts[bottom] >= threshold {
		bottom++
	}
	rowHeight := window.Height / cropHeight
	box.CenterX, box.CenterY = box.locatePoint(0, rowHeight*float64(top+bottom-cropHeight)/2)
	box.Height = min(max(inkPadding*rowHeight*float64(bottom-top), minHeightChange*box.Height), maxHeightChange*box.Height)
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
