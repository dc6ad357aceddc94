package labelparser

import "slices"

// mention is one occurrence of a vocabulary term on the label.
type mention struct {
	term
	token *token
	row   *row
}

// findMentions returns the occurrences of termCategory in reading order.
func findMentions(rows []*row, termCategory category) []mention {
	var mentions []mention
	for _, current := range rows {
		for _, t := range current.tokens {
			if found, isFound := t.findTerm(termCategory); isFound {
				mentions = append(mentions, mention{term: found, token: t, row: current})
			}
		}
	}
	return mentions
}

// getSegment returns the tokens between the list punctuation on either side of the mention.
func (m mention) getSegment() tokenList {
	segments := m.row.tokens.splitBefore((*token).startsSegment)
	return segments[slices.IndexFunc(segments, func(segment tokenList) bool { return slices.Contains(segment, m.token) })]
}

// selectBest returns the first of the most confident readings, or the zero Field.
func selectBest[T any](readings []Field[T]) Field[T] {
	var best Field[T]
	for _, reading := range readings {
		if reading.Confidence > best.Confidence {
			best = reading
		}
	}
	return best
}

// selectUnrivaled is selectBest, except that equally confident readings which disagree are doubtful.
// Bags print such lists as scales and check boxes, and OCR does not see which entry is marked.
func selectUnrivaled[T comparable](readings []Field[T]) Field[T] {
	best := selectBest(readings)
	isRival := func(other Field[T]) bool { return other.Confidence == best.Confidence && other.Value != best.Value }
	if slices.ContainsFunc(readings, isRival) {
		best.Confidence = min(best.Confidence, confidenceDoubtful)
	}
	return best
}

// listValues returns the distinct values of readings, in order.
func listValues(readings []Field[string]) []string {
	var values []string
	for _, reading := range readings {
		if !slices.Contains(values, reading.Value) {
			values = append(values, reading.Value)
		}
	}
	return values
}
