package ocr

import "math"

// Box is a rotated rectangle, in pixels. The y axis points down.
type Box struct {
	CenterX, CenterY float64
	// Width runs along the reading direction and Height across it.
	Width, Height float64
	// Angle is the reading direction in radians, clockwise from the x axis, from −π to π.
	Angle float64
	// Curvature bends the box along a circle of radius 1/|Curvature|. It is 0 for straight text
	// and positive when the center of the circle lies below the text.
	Curvature float64
}

// reverse returns the same rectangle with the opposite reading direction.
func (b Box) reverse() Box {
	b.Angle = normalizeAngle(b.Angle + math.Pi)
	b.Curvature = -b.Curvature
	return b
}

// transpose returns the same rectangle with a reading direction along its other side.
func (b Box) transpose() Box {
	b.Width, b.Height = b.Height, b.Width
	b.Angle = normalizeAngle(b.Angle + math.Pi/2)
	return b
}

// rotate returns the box rotated clockwise around the origin.
func (b Box) rotate(angle float64) Box {
	sin, cos := math.Sincos(angle)
	b.CenterX, b.CenterY = b.CenterX*cos-b.CenterY*sin, b.CenterX*sin+b.CenterY*cos
	b.Angle = normalizeAngle(b.Angle + angle)
	return b
}

func (b Box) scale(factor float64) Box {
	return Box{b.CenterX * factor, b.CenterY * factor, b.Width * factor, b.Height * factor, b.Angle, b.Curvature / factor}
}

// locatePoint returns the image coordinates of the point at the given offsets from the center.
func (b Box) locatePoint(along, across float64) (x, y float64) {
	if b.Curvature != 0 {
		radius := 1 / b.Curvature
		sin, cos := math.Sincos(along * b.Curvature)
		along, across = (radius-across)*sin, radius-(radius-across)*cos
	}
	sin, cos := math.Sincos(b.Angle)
	return b.CenterX + along*cos - across*sin, b.CenterY + along*sin + across*cos
}

func normalizeAngle(angle float64) float64 {
	return math.Remainder(angle, 2*math.Pi)
}
