package labelparser

import (
	"cmp"
	"math"
	"slices"
	"strings"
)

// Gaps are in multiples of the type height.
const (
	maxWordGap         = 0.15
	maxWordHeightRatio = 1.35
	maxMarginOverlap   = 0.6
	maxRepeatedLength  = 2

	maxBlockGap         = 0.7
	maxBlockHeightRatio = 1.3
	maxAlignmentError   = 1.0

	minDisplayHeightRatio = 1.7

	minLineConfidence = 0.6
)

// row is a line of the label with its tokens and its nearest neighbors, which may be nil.
type row struct {
	Line
	tokens              tokenList
	above, below, right *row
	kind                rowKind
	// isDisplayType is true for a row that is much larger than ordinary text.
	isDisplayType bool
}

// buildRows returns the legible lines as linked rows, from top to bottom.
func buildRows(lines []Line) []*row {
	lines = slices.DeleteFunc(slices.Clone(lines), func(line Line) bool {
		return line.Confidence < minLineConfidence || line.Box.Width <= 0 || line.Box.Height <= 0
	})
	var rows []*row
	for _, line := range joinAdjacentLines(lines) {
		if tokens := tokenize(line); len(tokens) > 0 && !isStrayCharacter(line.Text) {
			rows = append(rows, &row{Line: line, tokens: tokens})
		}
	}
	slices.SortStableFunc(rows, func(a, b *row) int { return cmp.Compare(a.Box.CenterY, b.Box.CenterY) })
	bodyHeight := findBodyHeight(rows)
	for _, current := range rows {
		current.isDisplayType = current.Box.Height >= minDisplayHeightRatio*bodyHeight
		current.above = findNearestRow(current, rows, func(other *row) bool { return isBelow(other.Box, current.Box) })
		current.below = findNearestRow(current, rows, func(other *row) bool { return isBelow(current.Box, other.Box) })
		current.right = findNearestRow(current, rows, func(other *row) bool { return isRightOf(current.Box, other.Box) })
	}
	return rows
}

// findBodyHeight returns the height of ordinary text: the lower tercile, as a bag may have few rows.
func findBodyHeight(rows []*row) float64 {
	if len(rows) == 0 {
		return 0
	}
	return sortByHeightDescending(rows)[len(rows)-1-len(rows)/3].Box.Height
}

func sortByHeightDescending(rows []*row) []*row {
	return slices.SortedStableFunc(slices.Values(rows), func(a, b *row) int { return cmp.Compare(b.Box.Height, a.Box.Height) })
}

// isStrayCharacter is true for the single letter or digit that OCR reads in an ornament.
func isStrayCharacter(lineText string) bool {
	return countAlphanumerics(lineText) == 1
}

// joinAdjacentLines rejoins the words of one printed line that OCR reported separately.
func joinAdjacentLines(lines []Line) []Line {
	slices.SortStableFunc(lines, func(a, b Line) int { return cmp.Compare(a.Box.CenterX, b.Box.CenterX) })
	var joined []Line
	for _, line := range lines {
		index := slices.IndexFunc(joined, func(left Line) bool {
			return isRightOf(left.Box, line.Box) &&
				measureOffset(left.Box, line.Box).gapX <= maxWordGap*line.Box.Height &&
				measureHeightRatio(left.Box, line.Box) <= maxWordHeightRatio
		})
		if index < 0 {
			joined = append(joined, line)
			continue
		}
		joined[index] = joinLines(joined[index], line)
	}
	return joined
}

func joinLines(left, right Line) Line {
	joinedText := left.Text + " " + right.Text
	// Boxes that overlap by more than their margins have both read the characters between them.
	if measureOffset(left.Box, right.Box).gapX < -maxMarginOverlap*right.Box.Height {
		for length := 1; length <= min(maxRepeatedLength, len(right.Text)); length++ {
			if strings.HasSuffix(left.Text, right.Text[:length]) {
				joinedText = left.Text + right.Text[length:]
			}
		}
	}
	return Line{
		Text:       joinedText,
		Confidence: min(left.Confidence, right.Confidence),
		Box:        joinBoxes(left.Box, right.Box),
	}
}

// findNearestRow returns the row closest to origin that satisfies isEligible, or nil.
func findNearestRow(origin *row, rows []*row, isEligible func(*row) bool) *row {
	var nearest *row
	for _, other := range rows {
		if other == origin || !isEligible(other) {
			continue
		}
		if nearest == nil || measureDistance(origin.Box, other.Box) < measureDistance(origin.Box, nearest.Box) {
			nearest = other
		}
	}
	return nearest
}

// isWithin reports whether other exists and is at most maxGap times the larger type height away.
func (r *row) isWithin(other *row, maxGap float64) bool {
	return other != nil && measureDistance(r.Box, other.Box) <= maxGap*max(r.Box.Height, other.Box.Height)
}

// sharesBlockWith reports whether other, the row above or below, is set close, aligned and in the same size.
func (r *row) sharesBlockWith(other *row) bool {
	return r.isWithin(other, maxBlockGap) && measureHeightRatio(r.Box, other.Box) <= maxBlockHeightRatio && r.isAlignedWith(other)
}

// isAlignedWith reports whether the rows share their center, their left edge or their right edge.
func (r *row) isAlignedWith(other *row) bool {
	centerError := math.Abs(measureOffset(r.Box, other.Box).x)
	edgeError := math.Abs(centerError - math.Abs(r.Box.Width-other.Box.Width)/2)
	return min(centerError, edgeError) <= maxAlignmentError*max(r.Box.Height, other.Box.Height)
}
