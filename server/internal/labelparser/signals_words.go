package labelparser

import "slices"

func measureRowKind(kind rowKind) func(phrase, *nameContext) float64 {
	return func(p phrase, _ *nameContext) float64 { return toUnit(p.getFirstRow().kind == kind) }
}

// measureField is 1 for the value of a key of any of anyOf.
func measureField(anyOf ...labelField) func(phrase, *nameContext) float64 {
	return func(p phrase, _ *nameContext) float64 { return toUnit(slices.Contains(anyOf, p.tokens[0].field)) }
}

// measureDetailField is 1 for the value of a key that introduces no name, such as "Altitude".
func measureDetailField(p phrase, label *nameContext) float64 {
	return 1 - measureField(fieldNone, fieldRoaster, fieldName, fieldFarm, fieldProducer)(p, label)
}

// measureCategory is 1 when a word of the phrase belongs to any of anyOf.
func measureCategory(anyOf ...category) func(phrase, *nameContext) float64 {
	return func(p phrase, _ *nameContext) float64 { return toUnit(p.tokens.hasCategory(anyOf...)) }
}

// measureShare is the share of the words that belong to any of anyOf.
func measureShare(anyOf ...category) func(phrase, *nameContext) float64 {
	return func(p phrase, _ *nameContext) float64 {
		return float64(p.tokens.countCategory(anyOf...)) / float64(len(p.tokens))
	}
}

func measureUnknownWord(p phrase, _ *nameContext) float64 {
	return toUnit(p.tokens.hasUnknownWord())
}

func measureNumericShare(p phrase, _ *nameContext) float64 {
	count := p.tokens.countFunc(func(t *token) bool { return t.isNumeric() || t.hasCategory(categoryUnit) })
	return float64(count) / float64(len(p.tokens))
}

// measureShortness is 1 for two characters, which are often a fragment of a logo, and 0 from five.
func measureShortness(p phrase, _ *nameContext) float64 {
	return clampUnit(float64(5-len(p.tokens.joinFolded())) / 3)
}

// measureWordiness is 0 up to three words and 1 at maxPhraseTokenCount.
func measureWordiness(p phrase, _ *nameContext) float64 {
	return clampUnit(float64(len(p.tokens)-3) / (maxPhraseTokenCount - 3))
}
