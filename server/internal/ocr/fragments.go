package ocr

import (
	"cmp"
	"image"
	"math"
	"slices"
)

// The limits for fragments of one line, in multiples of the smaller fragment's height.
const (
	maxFragmentGap       = 0.9
	maxJoinedHeightRatio = 1.35
)

// joinFragments returns one box per line. Detection splits letter-spaced or partly covered text,
// and the expanded boxes of such fragments would read the characters between them twice.
func joinFragments(outlines [][]image.Point) []Box {
	type fragment struct {
		outline []image.Point
		box     Box
	}
	// In this order, the fragments of a horizontal or a vertical line follow each other.
	slices.SortStableFunc(outlines, func(a, b []image.Point) int { return cmp.Compare(a[0].X+a[0].Y, b[0].X+b[0].Y) })
	var lines []fragment
	for _, outline := range outlines {
		box := fitBox(outline)
		index := slices.IndexFunc(lines, func(line fragment) bool { return continuesLine(line.box, box) })
		if index < 0 {
			lines = append(lines, fragment{outline, box})
			continue
		}
		joined := slices.Concat(lines[index].outline, outline)
		lines[index] = fragment{joined, fitBox(joined)}
	}
	boxes := make([]Box, len(lines))
	for index, line := range lines {
		boxes[index] = line.box
	}
	return boxes
}

// continuesLine reports whether a and b are straight, equally high, in line and close.
func continuesLine(a, b Box) bool {
	if max(a.Width, a.Height) < max(b.Width, b.Height) {
		a, b = b, a
	}
	if a.Height > a.Width {
		a, b = a.transpose(), b.transpose()
	}
	a, b = a.rotate(-a.Angle), b.rotate(-a.Angle)
	gap := math.Abs(a.CenterX-b.CenterX) - (a.Width+b.Width)/2
	joinedHeight := max(a.Height, b.Height, math.Abs(a.CenterY-b.CenterY)+(a.Height+b.Height)/2)
	height := min(a.Height, b.Height)
	return a.Curvature == 0 && b.Curvature == 0 && gap <= maxFragmentGap*height && joinedHeight <= maxJoinedHeightRatio*height
}
