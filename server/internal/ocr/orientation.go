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
	// A box that is this much taller than wide holds text that runs along its height.
	minLineAspectRatio = 1.5
	// Text that reads at this mean confidence is not upside down.
	uprightConfidence = 0.88
	// directionProbeCount is the number of boxes that decide the reading direction of all.
	directionProbeCount = 3
)

// recognizeInAnyOrientation reads boxes whose reading direction is unknown. Boxes on the photo's
// main text axis share one direction; each box across that axis has its own.
func (e *Engine) recognizeInAnyOrientation(ctx context.Context, source *image.RGBA, boxes []Box) ([]Line, error) {
	mainAxisBoxes, crossAxisBoxes := partitionByAxis(boxes)
	fitHeightsToInk(source, mainAxisBoxes)
	fitHeightsToInk(source, crossAxisBoxes)
	lines, err := e.recognizeInSharedDirection(ctx, source, mainAxisBoxes)
	if err != nil {
		return nil, err
	}
	readings, err := e.recognizeBoxes(ctx, source, slices.Concat(crossAxisBoxes, reverseBoxes(crossAxisBoxes)))
	if err != nil {
		return nil, err
	}
	for index := range crossAxisBoxes {
		lines = append(lines, selectBetterLine(readings[index], readings[len(crossAxisBoxes)+index]))
	}
	return lines, nil
}

// partitionByAxis takes boxes with angles within ±45° and turns each one along its text.
func partitionByAxis(boxes []Box) (mainAxisBoxes, crossAxisBoxes []Box) {
	horizontalExcess := 0.0
	for _, box := range boxes {
		horizontalExcess += (box.Width - box.Height) * math.Cos(2*box.Angle)
	}
	for _, box := range boxes {
		if box.Curvature != 0 {
			crossAxisBoxes = append(crossAxisBoxes, box)
			continue
		}
		if horizontalExcess < 0 {
			box = box.transpose()
		}
		if box.Height >= minLineAspectRatio*box.Width {
			crossAxisBoxes = append(crossAxisBoxes, box.transpose())
		} else {
			mainAxisBoxes = append(mainAxisBoxes, box)
		}
	}
	return mainAxisBoxes, crossAxisBoxes
}

// recognizeInSharedDirection reads boxes as given, or all reversed if the longest lines read better so.
func (e *Engine) recognizeInSharedDirection(ctx context.Context, source *image.RGBA, boxes []Box) ([]Line, error) {
	lines, err := e.recognizeBoxes(ctx, source, boxes)
	if err != nil {
		return nil, err
	}
	if areLegible(lines) {
		return lines, nil
	}

	slices.SortStableFunc(lines, func(a, b Line) int { return cmp.Compare(b.Box.Width, a.Box.Width) })
	probes := lines[:min(len(lines), directionProbeCount)]
	probeBoxes := make([]Box, len(probes))
	for index, probe := range probes {
		probeBoxes[index] = probe.Box.reverse()
	}
	reversedProbes, err := e.recognizeBoxes(ctx, source, probeBoxes)
	if err != nil {
		return nil, err
	}
	if sumScores(reversedProbes) <= sumScores(probes) {
		return lines, nil
	}
	reversedLines, err := e.recognizeBoxes(ctx, source, reverseBoxes(boxes))
	if err != nil {
		return nil, err
	}
	if sumScores(reversedLines) <= sumScores(lines) {
		return lines, nil
	}
	return reversedLines, nil
}

// areLegible weights each line by its width, because the model reads few characters of inverted text.
func areLegible(lines []Line) bool {
	margin := 0.0
	for _, line := range lines {
		margin += (line.Confidence - uprightConfidence) * line.Box.Width
	}
	return margin >= 0
}

func reverseBoxes(boxes []Box) []Box {
	reversed := make([]Box, len(boxes))
	for index, box := range boxes {
		reversed[index] = box.reverse()
	}
	return reversed
}

func sumScores(lines []Line) float64 {
	sum := 0.0
	for _, line := range lines {
		sum += scoreLine(line)
	}
	return sum
}

// turnUpright undoes the multiple of 90° that is closest to textAngle, unless that is 0.
func turnUpright(source *image.RGBA, textAngle float64) (upright image.Image, isTurned bool) {
	quarterTurnCount := math.Round(textAngle / (math.Pi / 2))
	if quarterTurnCount == 0 {
		return source, false
	}
	return imaging.Rotate(source, 90*quarterTurnCount, color.Black), true
}

// rotateUpright rotates all boxes so that the dominant angle becomes 0, and sorts lines from top to bottom.
func rotateUpright(lines []Line) []Line {
	angle := findDominantAngle(lines)
	for index := range lines {
		lines[index].Box = lines[index].Box.rotate(-angle)
	}
	slices.SortStableFunc(lines, func(a, b Line) int { return cmp.Compare(a.Box.CenterY, b.Box.CenterY) })
	return lines
}

// findDominantAngle returns the circular median of the line angles, weighted by text length.
func findDominantAngle(lines []Line) float64 {
	dominantAngle, minDeviation := 0.0, math.Inf(1)
	for _, candidate := range lines {
		deviation := 0.0
		for _, line := range lines {
			deviation += math.Abs(normalizeAngle(line.Box.Angle-candidate.Box.Angle)) * float64(len(line.Text))
		}
		if deviation < minDeviation {
			dominantAngle, minDeviation = candidate.Box.Angle, deviation
		}
	}
	return dominantAngle
}
