package ocr

import (
	"cmp"
	"slices"
)

// removeDuplicates keeps the best reading of text that both detection passes found.
func removeDuplicates(lines []Line) []Line {
	slices.SortStableFunc(lines, func(a, b Line) int { return cmp.Compare(scoreLine(b), scoreLine(a)) })
	var uniqueLines []Line
	for _, line := range lines {
		if !slices.ContainsFunc(uniqueLines, func(better Line) bool { return coverSameText(line.Box, better.Box) }) {
			uniqueLines = append(uniqueLines, line)
		}
	}
	return uniqueLines
}

// coverSameText is false for small print that lies inside the box of a much larger logo.
func coverSameText(a, b Box) bool {
	const maxHeightRatio = 2.5
	isOverlapping := a.containsPoint(b.CenterX, b.CenterY) || b.containsPoint(a.CenterX, a.CenterY)
	return isOverlapping && max(a.Height, b.Height) <= maxHeightRatio*min(a.Height, b.Height)
}
