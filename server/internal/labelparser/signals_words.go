package labelparser

import (
	"slices"
	"strings"
)

var boilerplateWords = []string{
	"coffee", "roasters", "roast", "beans", "arabica", "espresso", "filter", "natural", "washed", "light", "medium", "notes", "origin",
}

func measureRowKind(kind rowKind) func(phrase, *nameContext) float64 {
	return func(p phrase, _ *nameContext) float64 { return toUnit(p.getFirstRow().kind == kind) }
}

// measureField is 1 for the value of a key of any of anyOf.
func measureField(anyOf ...labelField) func(phrase, *nameContext) float64 {
	return func(p phrase, _ *nameContext) float64 { return toUnit(slices.Contains(anyOf, p.tokens[0].field)) }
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

// measureOnly is 1 when every word of the phrase belongs to one of anyOf.
func measureOnly(anyOf ...category) func(phrase, *nameContext) float64 {
	return func(p phrase, _ *nameContext) float64 { return toUnit(p.tokens.hasOnlyCategory(anyOf...)) }
}

// measureCompanyAffix is 1 for "Ridge Coffee" and "Café Ridge", and 0 for "Coffee for Everyone".
func measureCompanyAffix(p phrase, _ *nameContext) float64 {
	hasPrefix := len(p.tokens) > 1 && p.tokens[0].hasCategory(categoryCompanyWord) && p.tokens[1].isUnknownWord()
	return toUnit(hasPrefix || p.tokens[len(p.tokens)-1].hasCategory(categoryCompanyWord))
}

// measureLocationList is 1 in a row such as "Village, Region, Country".
func measureLocationList(p phrase, _ *nameContext) float64 {
	return toUnit(slices.ContainsFunc(p.rows, func(r *row) bool {
		return strings.Contains(r.Text, ",") && r.tokens.hasCategory(categoryCountry, categoryRegion)
	}))
}

// measureByline is 1 for the name in "by NAME", which credits a grower or a parent company.
func measureByline(p phrase, _ *nameContext) float64 {
	first := p.getFirstRow()
	tokens := first.tokens
	if first.isWithin(first.above, maxStackGap) {
		tokens = slices.Concat(first.above.tokens, tokens)
	}
	index := slices.Index(tokens, p.tokens[0])
	return toUnit(index > 0 && tokens[index-1].hasCategory(categoryConnector))
}

// measureSentenceCase is 1 for a lower-case word among others, as names capitalize all words or none.
func measureSentenceCase(p phrase, _ *nameContext) float64 {
	first := p.getFirstRow()
	isLogotype := first.Text == strings.ToLower(first.Text) && len(first.tokens.removeCategory(categoryConnector)) <= 2
	return toUnit(first.kind != kindWebAddress && !isLogotype && slices.ContainsFunc(p.tokens, func(t *token) bool {
		return t.isUnknownWord() && t.text == strings.ToLower(t.text)
	}))
}

// measureBrandStyle is 1 for what is typical of brands: a possessive, an ampersand or a lower-case logotype.
func measureBrandStyle(p phrase, _ *nameContext) float64 {
	phraseText := joinText(p.tokens)
	lowerCaseText := strings.ToLower(phraseText)
	isLogotype := phraseText == lowerCaseText && len(p.getFirstRow().tokens) <= 3
	return toUnit(p.tokens.hasUnknownWord() && (isLogotype || strings.Contains(lowerCaseText, "'s") || strings.Contains(phraseText, "&")))
}

// measureMisreadBoilerplate is 1 for a lone word that resembles one printed on most bags, such as "Natur".
func measureMisreadBoilerplate(p phrase, _ *nameContext) float64 {
	return toUnit(len(p.tokens) == 1 && p.tokens.hasUnknownWord() && slices.ContainsFunc(boilerplateWords, func(word string) bool {
		return computeSimilarity(p.tokens[0].folded, foldText(word)) >= minFrequentWordSimilarity
	}))
}

// measureProperName is 1 for a phrase with a region or with a word outside the vocabularies.
func measureProperName(p phrase, _ *nameContext) float64 {
	return toUnit(p.tokens.hasUnknownWord() || p.tokens.hasCategory(categoryRegion))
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
