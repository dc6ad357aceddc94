package labelparser

func extractRoastLevel(rows []*row) Field[string] {
	var readings []Field[string]
	for _, level := range findMentions(rows, categoryRoastLevel) {
		readings = append(readings, Field[string]{level.value, rateRoastLevel(level)})
	}
	return selectUnrivaled(readings)
}

// rateRoastLevel accepts a bare "Light" or "Medium" only with a roast key, because it may be
// part of a name or describe acidity or body.
func rateRoastLevel(level mention) float64 {
	isScaleEnd := level.row.right != nil && level.row.right.tokens.hasOnlyCategory(categoryRoastLevel) &&
		level.row.right.tokens[0].field == fieldNone
	hasKeyInRow := level.token.field == fieldNone && level.row.kind != kindSentence && level.row.tokens.mentionsKey(fieldRoastLevel)
	switch {
	case isScaleEnd:
		return confidenceDoubtful
	case level.token.field == fieldRoastLevel || hasKeyInRow:
		return confidenceKeyed
	case level.isAmbiguous:
		return confidenceDoubtful
	case level.row.kind == kindSentence:
		return confidenceInferred
	default:
		return confidencePrinted
	}
}
