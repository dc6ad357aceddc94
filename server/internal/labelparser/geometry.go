package labelparser

import "math"

const maxParallelAngle = 20 * math.Pi / 180

// Box is the rotated rectangle around a line, in any unit. The y axis points down.
type Box struct {
	CenterX, CenterY float64
	// Width runs along the reading direction and Height across it.
	Width, Height float64
	// Angle is the reading direction in radians, clockwise. Most lines of a label are near 0.
	Angle float64
}

// offset is the position of one box relative to another, along and across their reading direction.
type offset struct {
	// x and y are the distances between the centers.
	x, y float64
	// gapX and gapY are the distances between the edges, negative where the boxes overlap.
	gapX, gapY float64
}

func measureOffset(from, to Box) offset {
	// The angle of the wider box is the more accurate one.
	angle := from.Angle
	if to.Width > from.Width {
		angle = to.Angle
	}
	sin, cos := math.Sincos(angle)
	deltaX, deltaY := to.CenterX-from.CenterX, to.CenterY-from.CenterY
	x, y := deltaX*cos+deltaY*sin, deltaY*cos-deltaX*sin
	return offset{x: x, y: y, gapX: math.Abs(x) - (from.Width+to.Width)/2, gapY: math.Abs(y) - (from.Height+to.Height)/2}
}

// measureDistance returns the shortest distance between the edges of a and b.
func measureDistance(a, b Box) float64 {
	between := measureOffset(a, b)
	return math.Hypot(max(between.gapX, 0), max(between.gapY, 0))
}

// measureHeightRatio returns the larger height divided by the smaller one.
func measureHeightRatio(a, b Box) float64 {
	return max(a.Height, b.Height) / min(a.Height, b.Height)
}

func areParallel(a, b Box) bool {
	return math.Abs(math.Remainder(a.Angle-b.Angle, 2*math.Pi)) <= maxParallelAngle
}

// isRightOf reports whether b follows a on the same baseline, at any distance.
func isRightOf(a, b Box) bool {
	between := measureOffset(a, b)
	return areParallel(a, b) && between.x > max(a.Width, b.Width)/2 && math.Abs(between.y) < max(a.Height, b.Height)/2
}

// isBelow reports whether b lies under a in the same column, at any distance.
func isBelow(a, b Box) bool {
	between := measureOffset(a, b)
	return areParallel(a, b) && between.gapX < -min(a.Width, b.Width)/4 && between.y >= min(a.Height, b.Height)/2
}

// joinBoxes returns the box around left and the box to its right.
func joinBoxes(left, right Box) Box {
	width := left.Width + measureOffset(left, right).gapX + right.Width
	fraction := (width - left.Width) / (2*width - left.Width - right.Width)
	return Box{
		CenterX: left.CenterX + fraction*(right.CenterX-left.CenterX),
		CenterY: left.CenterY + fraction*(right.CenterY-left.CenterY),
		Width:   width,
		Height:  (left.Height + right.Height) / 2,
		Angle:   left.Angle,
	}
}
