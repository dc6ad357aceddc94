package labelparser

import (
	"slices"
	"strings"
)

const (
	// A shorter or generic name needs an exact match: with one edit it would match unrelated bags.
	minFuzzyNameLength = 5
	// Less similarity is needed where the OCR confidence shows that characters were misread.
	minLegibleSimilarity   = 0.8
	minIllegibleSimilarity = 0.65

	// minEmbeddedNameLength is the length from which a name is recognized inside other text.
	minEmbeddedNameLength = 6
	// embeddedRoasterScore loses to a known roaster in a heading and wins against unknown headings.
	embeddedRoasterScore = 5.0
)

// knownName is a catalog name prepared for comparison.
type knownName struct {
	name, stem string
	// qualifiers are the numbers, grades and processes that tell similar names apart.
	qualifiers string
	// isDistinctive is false for a name that consists of vocabulary words, such as "Espresso Lab".
	isDistinctive bool
}

func prepareKnownNames(names []string, getStem func(tokenList) string) []knownName {
	var prepared []knownName
	for _, name := range names {
		// At this confidence a near miss of a frequent word, such as "Toasters", counts as that word.
		isDistinctive := tokenize(Line{Text: name, Confidence: clearConfidence}).hasUnknownWord()
		tokens := tokenize(Line{Text: name, Confidence: 1})
		if stem := getStem(tokens); stem != "" {
			prepared = append(prepared, knownName{name, stem, tokens.getQualifiers(), isDistinctive})
		}
	}
	return prepared
}

// ListRoasterQueries returns the phrases to look up in a catalog of roasters, likeliest first.
func (l Label) ListRoasterQueries() []string {
	roasters, _ := l.rankNames(Options{})
	return listValues(roasters)
}

// applyKnownRoasters corrects the candidates that resemble one of names, and adds a candidate for
// each name that occurs inside a sentence or a web address.
func applyKnownRoasters(candidates []candidate, rows []*row, names []string) []candidate {
	knownNames := prepareKnownNames(names, tokenList.getRoasterStem)
	applyKnownNames(candidates, knownNames, tokenList.getRoasterStem, knownRoasterWeight)
	for _, current := range rows {
		rowStem := current.tokens.selectField(fieldNone, fieldRoaster).getRoasterStem()
		for _, known := range knownNames {
			if known.isDistinctive && len(known.stem) >= minEmbeddedNameLength && strings.Contains(rowStem, known.stem) {
				candidates = append(candidates, candidate{name: known.name, stem: known.stem, score: embeddedRoasterScore})
			}
		}
	}
	return candidates
}

// completePartialRoasters adds a candidate for each of names whose start or end OCR may have missed.
func completePartialRoasters(candidates []candidate, names []string) []candidate {
	knownNames := prepareKnownNames(names, tokenList.getRoasterStem)
	for _, c := range candidates {
		if c.isKnown || !c.tokens.hasUnknownWord() {
			continue
		}
		for _, known := range knownNames {
			if known.hasPart(c.stem) {
				completed := candidate{phrase: c.phrase, name: known.name, stem: known.stem, score: c.score + partialRoasterWeight}
				candidates = append(candidates, completed)
			}
		}
	}
	return candidates
}

// hasPart reports whether stem is the start or the end of the name, and at least half of it.
func (k knownName) hasPart(stem string) bool {
	isLongEnough := len(stem) >= minFuzzyNameLength && 2*len(stem) >= len(k.stem)
	return isLongEnough && (strings.HasPrefix(k.stem, stem) || strings.HasSuffix(k.stem, stem))
}

// applyKnownBeanNames compares whole names, because a roaster's coffees may differ only in process or grade.
func applyKnownBeanNames(candidates []candidate, names []string) []candidate {
	applyKnownNames(candidates, prepareKnownNames(names, tokenList.joinFolded), tokenList.joinFolded, knownBeanNameWeight)
	return candidates
}

// applyKnownNames gives each candidate the spelling of the most similar known name and raises its score.
func applyKnownNames(candidates []candidate, knownNames []knownName, getStem func(tokenList) string, weight float64) {
	for index := range candidates {
		c := &candidates[index]
		stem, bestSimilarity := getStem(c.tokens), 0.0
		for _, known := range knownNames {
			if similarity := known.measureSimilarity(stem, c.phrase); similarity > bestSimilarity {
				c.name, c.stem, bestSimilarity = known.name, known.stem, similarity
			}
		}
		c.isKnown = bestSimilarity > 0
		c.score += weight * bestSimilarity * bestSimilarity
	}
}

// measureSimilarity returns 0 unless stem, the stem of p, can be the known name.
func (k knownName) measureSimilarity(stem string, p phrase) float64 {
	if stem == k.stem {
		return 1
	}
	if !k.isDistinctive || len(k.stem) < minFuzzyNameLength {
		return 0
	}
	minSimilarity := minLegibleSimilarity
	if p.getConfidence() < legibleConfidence {
		minSimilarity = minIllegibleSimilarity
	}
	if similarity := computeSimilarity(stem, k.stem); similarity >= minSimilarity && p.tokens.getQualifiers() == k.qualifiers {
		return similarity
	}
	return 0
}

func (l tokenList) getQualifiers() string {
	return slices.DeleteFunc(slices.Clone(l), func(t *token) bool {
		return !t.isNumeric() && !t.hasCategory(categoryProductWord, categoryProcess)
	}).joinFolded()
}
