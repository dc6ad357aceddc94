package labelparser_test

import (
	"time"

	"peaberry/internal/labelparser"
)

const (
	bodyHeight    = 20
	headingHeight = 50
)

var scanTime = time.Date(2026, time.June, 15, 12, 0, 0, 0, time.UTC)

func buildLine(text string, height float64) labelparser.Line {
	return labelparser.Line{Text: text, Confidence: 0.97, Box: labelparser.Box{Width: 0.45 * height * float64(len(text)), Height: height}}
}

func buildHeading(text string) labelparser.Line { return buildLine(text, headingHeight) }

func buildBody(text string) labelparser.Line { return buildLine(text, bodyHeight) }

func buildGap() labelparser.Line { return buildLine("", 2*headingHeight) }

// buildCell returns body text whose left edge and center line are at the given position.
func buildCell(text string, left, centerY float64) labelparser.Line {
	line := buildBody(text)
	line.Box.CenterX, line.Box.CenterY = left+line.Box.Width/2, centerY
	return line
}

func setConfidence(line labelparser.Line, confidence float64) labelparser.Line {
	line.Confidence = confidence
	return line
}

// stackLines centers lines in one column, from top to bottom.
func stackLines(lines ...labelparser.Line) []labelparser.Line {
	const lineSpacing = 1.3
	top := 0.0
	for index := range lines {
		box := &lines[index].Box
		box.CenterY = top + lineSpacing*box.Height/2
		top += lineSpacing * box.Height
	}
	return lines
}

func extractLines(lines ...labelparser.Line) labelparser.Fields {
	return labelparser.Parse(lines).Extract(labelparser.Options{Now: scanTime})
}

func extractColumn(lines ...labelparser.Line) labelparser.Fields {
	return extractLines(stackLines(lines...)...)
}

func extractBody(texts ...string) labelparser.Fields {
	var lines []labelparser.Line
	for _, text := range texts {
		lines = append(lines, buildBody(text))
	}
	return extractColumn(lines...)
}

// getFilledValue returns what the review form would show: the zero value below MinConfidence.
func getFilledValue[T any](field labelparser.Field[T]) T {
	if !field.IsConfident() {
		var zero T
		return zero
	}
	return field.Value
}

// bodyCase is a label of body text and the value expected for one field.
type bodyCase[T any] struct {
	texts    []string
	expected T
}
