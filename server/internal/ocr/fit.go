package ocr

import (
	"image"
	"math"
)

const (
	// An arc replaces the rectangle only if it fits clearly better.
	maxArcAreaRatio = 0.78
	// A short or tightly bent arc is a blob, not a line of text.
	minArcAspectRatio = 3
)

// fitBox returns the tightest box around outline: a rectangle with an angle from −45° to 45°,
// or an arc for text that follows a circle.
func fitBox(outline []image.Point) Box {
	rectangle := fitRectangle(outline, 0)
	for degrees := -45.0; degrees < 45; degrees += 0.5 {
		if box := fitRectangle(outline, degrees*math.Pi/180); box.Width*box.Height < rectangle.Width*rectangle.Height {
			rectangle = box
		}
	}
	if arc, isFound := fitArc(outline, rectangle); isFound {
		return arc
	}
	return rectangle
}

func fitRectangle(outline []image.Point, angle float64) Box {
	sin, cos := math.Sincos(angle)
	along, across := newInterval(), newInterval()
	for _, pixel := range outline {
		x, y := float64(pixel.X)+0.5, float64(pixel.Y)+0.5
		along.include(x*cos + y*sin)
		across.include(y*cos - x*sin)
	}
	upright := Box{CenterX: along.getCenter(), CenterY: across.getCenter(), Width: along.getLength() + 1, Height: across.getLength() + 1}
	return upright.rotate(angle)
}

// fitArc tries circles whose centers lie on the perpendicular bisector of rectangle's long side.
func fitArc(outline []image.Point, rectangle Box) (best Box, isFound bool) {
	if rectangle.Height > rectangle.Width {
		rectangle = rectangle.transpose()
	}
	minArea := maxArcAreaRatio * rectangle.Width * rectangle.Height
	for _, frame := range []Box{rectangle, rectangle.reverse()} {
		for distance := frame.Width / 8; distance < 8*frame.Width; distance *= 1.15 {
			arc := fitArcAtDistance(outline, frame, distance)
			if area := arc.Width * arc.Height; area < minArea && arc.Width >= minArcAspectRatio*arc.Height {
				best, minArea, isFound = arc, area, true
			}
		}
	}
	return best, isFound
}

// fitArcAtDistance returns the arc around outline whose circle is centered distance below frame's center.
func fitArcAtDistance(outline []image.Point, frame Box, distance float64) Box {
	centerX, centerY := frame.locatePoint(0, distance)
	sin, cos := math.Sincos(frame.Angle)
	angles, radii := newInterval(), newInterval()
	for _, pixel := range outline {
		x, y := float64(pixel.X)+0.5-centerX, float64(pixel.Y)+0.5-centerY
		angles.include(math.Atan2(x*cos+y*sin, x*sin-y*cos))
		radii.include(math.Sqrt(x*x + y*y))
	}
	radius, angle := radii.getCenter(), normalizeAngle(frame.Angle+angles.getCenter())
	return Box{
		CenterX:   centerX + radius*math.Sin(angle),
		CenterY:   centerY - radius*math.Cos(angle),
		Width:     radius*angles.getLength() + 1,
		Height:    radii.getLength() + 1,
		Angle:     angle,
		Curvature: 1 / radius,
	}
}

// interval is the range of the values passed to include.
type interval struct {
	low, high float64
}

func newInterval() *interval {
	return &interval{low: math.Inf(1), high: math.Inf(-1)}
}

func (i *interval) include(value float64) {
	i.low, i.high = min(i.low, value), max(i.high, value)
}

func (i *interval) getCenter() float64 { return (i.low + i.high) / 2 }

func (i *interval) getLength() float64 { return i.high - i.low }
