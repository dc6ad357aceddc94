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
	minRetryConfidence = 0.3
	// The largest lines hold the names, which no vocabulary can correct, so they get more attempts.
	headingCount           = 6
	headingRetryConfidence = 0.97
	bodyRetryConfidence    = 0.88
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
		best := selectByVote(append([]Line{lines[index]}, readings[:retryCount]...))
		lines[index].Text, lines[index].Confidence = best.Text, best.Confidence
		readings = readings[retryCount:]
	}
	return lines, nil
}

func listRetries(line Line, isHeading bool) []attempt {
	var retries []attempt
	if line.Confidence < bodyRetryConfidence {
		// Condensed type has too few time steps per character, and small print may have lost its ascenders.
		taller := line.Box
		taller.Height *= 1.2
		retries = append(retries, attempt{taller, 1.6})
	}
	if isHeading && line.Confidence < headingRetryConfidence {
		// Wide type has too many time steps, ornaments intrude into a box, and initials reach outside it.
		tight, loose := line.Box, line.Box
		tight.Height *= 0.75
		loose.Width, loose.Height = loose.Width+loose.Height, 1.2*loose.Height
		retries = append(retries, attempt{line.Box, 0.7}, attempt{tight, 0.9}, attempt{loose, 1.1})
	}
	return retries
}

// selectByVote returns the best reading of the text whose readings have the highest total score.
func selectByVote(readings []Line) Line {
	getKey := func(line Line) string { return strings.ToLower(strings.ReplaceAll(line.Text, " ", "")) }
	scoreByKey, confidenceByKey := map[string]float64{}, map[string]float64{}
	for _, reading := range readings {
		key := getKey(reading)
		scoreByKey[key] += scoreLine(reading)
		confidenceByKey[key] = max(confidenceByKey[key], reading.Confidence)
	}
	best := slices.MaxFunc(readings, func(a, b Line) int {
		// The model drops spaces far more often than it invents them.
		return cmp.Or(
			cmp.Compare(scoreByKey[getKey(a)], scoreByKey[getKey(b)]),
			cmp.Compare(len(a.Text), len(b.Text)),
			cmp.Compare(a.Confidence, b.Confidence),
		)
	})
	best.Confidence = confidenceByKey[getKey(best)]
	return best
}
