package ocr

import "image"

const minPixelProbability = 0.3

// component is an 8-connected set of pixels that probably belong to text.
type component struct {
	// outline holds the pixels that touch a pixel outside the component.
	outline         []image.Point
	pixelCount      int
	meanProbability float64
}

var neighborOffsets = []image.Point{{-1, -1}, {0, -1}, {1, -1}, {-1, 0}, {1, 0}, {-1, 1}, {0, 1}, {1, 1}}

// findComponents groups the text pixels of a row-major probability map that covers bounds.
func findComponents(probabilities []float32, bounds image.Rectangle) []component {
	var components []component
	isVisited := make([]bool, len(probabilities))
	for index, probability := range probabilities {
		if probability > minPixelProbability && !isVisited[index] {
			isVisited[index] = true
			seed := image.Pt(index%bounds.Dx(), index/bounds.Dx())
			components = append(components, fillComponent(probabilities, bounds, isVisited, seed))
		}
	}
	return components
}

// fillComponent flood fills from seed and marks the pixels that it reaches in isVisited.
func fillComponent(probabilities []float32, bounds image.Rectangle, isVisited []bool, seed image.Point) component {
	var filled component
	probabilitySum := 0.0
	for stack := []image.Point{seed}; len(stack) > 0; {
		pixel := stack[len(stack)-1]
		stack = stack[:len(stack)-1]
		filled.pixelCount++
		probabilitySum += float64(probabilities[pixel.Y*bounds.Dx()+pixel.X])

		isOnOutline := false
		for _, offset := range neighborOffsets {
			neighbor := pixel.Add(offset)
			index := neighbor.Y*bounds.Dx() + neighbor.X
			if !neighbor.In(bounds) || probabilities[index] <= minPixelProbability {
				isOnOutline = true
			} else if !isVisited[index] {
				isVisited[index] = true
				stack = append(stack, neighbor)
			}
		}
		if isOnOutline {
			filled.outline = append(filled.outline, pixel)
		}
	}
	filled.meanProbability = probabilitySum / float64(filled.pixelCount)
	return filled
}
