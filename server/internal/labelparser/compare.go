package labelparser

import (
	"slices"
	"strings"
)

// abbreviatedNameSimilarity is for a name that is a shorter form of the other one.
const abbreviatedNameSimilarity = 0.8

// CompareRoasterNames returns the similarity of two names from 0 to 1, without words such as "Coffee".
func CompareRoasterNames(a, b string) float64 {
	return compareNames(a, b, categoryRoasterWord, categoryCompanyWord, categoryConnector)
}

// CompareBeanNames returns the similarity of two names from 0 to 1, without their country.
func CompareBeanNames(a, b string) float64 {
	return compareNames(a, b, categoryCountry, categoryConnector)
}

func compareNames(a, b string, ignored ...category) float64 {
	wordsA, wordsB := listSignificantWords(a, ignored), listSignificantWords(b, ignored)
	foldedA, foldedB := wordsA.joinFolded(), wordsB.joinFolded()
	if foldedA == "" || foldedB == "" {
		return 0
	}
	similarity := computeSimilarity(foldedA, foldedB)
	if isAbbreviationOf(wordsA, wordsB) || isAbbreviationOf(wordsB, wordsA) {
		return max(similarity, abbreviatedNameSimilarity)
	}
	return similarity
}

// listSignificantWords removes the ignored categories from name, unless nothing else remains.
func listSignificantWords(name string, ignored []category) tokenList {
	words := splitWords(name)
	if significant := words.removeCategory(ignored...); len(significant) > 0 {
		return significant
	}
	return words
}

// isAbbreviationOf reports whether each word of short starts a word of long.
func isAbbreviationOf(short, long tokenList) bool {
	matchCount := short.countFunc(func(prefix *token) bool {
		return slices.ContainsFunc(long, func(word *token) bool { return strings.HasPrefix(word.folded, prefix.folded) })
	})
	return matchCount == len(short) && len(short.joinFolded()) >= minContainedStemLength
}
