package labelparser

import (
	"regexp"
	"slices"
	"strings"
)

// OCR confidences of a line.
const (
	// From certainConfidence, no character is misread.
	certainConfidence = 0.992
	// From clearConfidence, at most one character is misread.
	clearConfidence = 0.95
	// Below legibleConfidence, several characters may be misread.
	legibleConfidence = 0.9
)

const (
	// Shorter words are too often that close to an unrelated term.
	minLengthForOneEdit      = 5
	minClearLengthForOneEdit = 8
	minLengthForTwoEdits     = 9

	minFrequentWordSimilarity = 0.62
)

var (
	// logoWords are set so small in logos that they are misread more than any other words.
	logoWords = []string{"coffee", "roasters"}
	// partialCoffeePattern matches "coffee" where a fold or the edge of the photo hides a letter or two.
	partialCoffeePattern = regexp.MustCompile(`^(?:cof+e+|coff|o?ffee)$`)
	// frequentCategories are on most bags, so a near miss is more likely one of them than a name.
	frequentCategories = []category{categoryCountry, categoryProcess, categoryRoasterWord, categoryCompanyWord}
)

// findMisreadTerms returns the terms that have as many words as words and differ by OCR errors.
// The lower lineConfidence is, the more errors it allows.
func findMisreadTerms(words tokenList, lineConfidence float64) []term {
	folded := words.joinFolded()
	if len(words) == 1 && partialCoffeePattern.MatchString(folded) {
		return findTerms("coffee")
	}
	isLegible := lineConfidence >= legibleConfidence
	if lineConfidence >= certainConfidence || len(folded) < minLengthForOneEdit || (isLegible && len(folded) == minLengthForOneEdit) {
		return nil
	}
	for _, logoWord := range logoWords {
		if !isLegible && len(words) == 1 && computeSimilarity(folded, logoWord) >= minFrequentWordSimilarity {
			return findTerms(logoWord)
		}
	}

	maxEditCount := 1
	if !isLegible && len(folded) >= minLengthForTwoEdits {
		maxEditCount = 2
	}
	terms := findSimilarTerms(folded, maxEditCount)
	if terms == nil || len(strings.Fields(terms[0].spelling)) < len(words) {
		return nil
	}
	mayBeName := (lineConfidence >= clearConfidence && len(folded) < minClearLengthForOneEdit) ||
		(len(folded) == minLengthForOneEdit && terms[0].category == categoryRegion)
	if mayBeName && !slices.Contains(frequentCategories, terms[0].category) {
		return nil
	}
	return terms
}
