package ocr

import (
	"cmp"
	"context"
	"image"
	"slices"
	"strings"
)

const (
	// A line below minRetryConfidence is an ornament.
	minRetryConfidence = 0.4
	// The largest lines hold the names, which no vocabulary can correct, so they get more attempts.
	headingCount           = 6
	headingRetryConfidence = 0.97
	bodyRetryConfidence    = 0.88
	// A longer line costs the most time to read again and rarely holds a name.
	maxRetryAspectRatio = 10
)

// retryUncertainLines reads lines of low confidence again in other ways and keeps the best reading of each.
func (e *Engine) retryUncertainLines(ctx context.Context, source *image.RGBA, lines []Line) ([]Line, error) {
	lines = slices.DeleteFunc(lines, func(line Line) bool { return line.Confidence < minRetryConfidence })
	slices.SortStableFunc(lines, func(a, b Line) int { return cmp.Compare(b.Box.Height, a.Box.Height) })
	var attempts []attempt
	retryCounts := make([]int, len(lines))
	for index, line := range lines {
		retries := listRetries(line, index < headingCount)
		attempts, retryCounts[index] = append(attempts, retries...), len(retries)
	}
	readings, err := e.runAttempts(ctx, source, attempts)
	if err != nil {
		return nil, err
	}
	for index, retryCount := range retryCounts {
		lines[index].Text, lines[index].Confidence = selectByVote(append([]Line{lines[index]}, readings[:retryCount]...))
		readings = readings[retryCount:]
	}
	return lines, nil
}

func listRetries(line Line, isHeading bool) []attempt {
	if line.Box.Width > maxRetryAspectRatio*line.Box.Height {
		return nil
	}
	var retries []attempt
	tight, loose := line.Box, line.Box
	tight.Height *= 0.75
	loose.Height *= 1.2
	if line.Confidence < bodyRetryConfidence {
		// Condensed type has too few time steps per character, and small print may have lost its ascenders.
		retries = append(retries, attempt{line.Box, 1.6}, attempt{loose, 1})
	}
	if isHeading && line.Confidence < headingRetryConfidence {
		// Wide type has too many time steps per character, and ornaments intrude into a box.
		retries = append(retries, attempt{line.Box, 0.7}, attempt{tight, 0.9})
	}
	return retries
}

// selectByVote returns the text whose readings have the highest total score. Its confidence is that
// of its best reading if another one confirms it, and otherwise the mean of all readings.
func selectByVote(readings []Line) (text string, confidence float64) {
	listAgreeing := func(line Line) []Line {
		return slices.DeleteFunc(slices.Clone(readings), func(other Line) bool {
			return !strings.EqualFold(strings.ReplaceAll(line.Text, " ", ""), strings.ReplaceAll(other.Text, " ", ""))
		})
	}
	best := slices.MaxFunc(readings, func(a, b Line) int {
		// The model drops spaces far more often than it invents them.
		return cmp.Or(cmp.Compare(sumScores(listAgreeing(a)), sumScores(listAgreeing(b))), cmp.Compare(len(a.Text), len(b.Text)))
	})
	if agreeing := listAgreeing(best); len(agreeing) > 1 {
		return best.Text, slices.MaxFunc(agreeing, func(a, b Line) int { return cmp.Compare(a.Confidence, b.Confidence) }).Confidence
	}
	for _, reading := range readings {
		confidence += reading.Confidence / float64(len(readings))
	}
	return best.Text, confidence
}
