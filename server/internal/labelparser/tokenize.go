package labelparser

import (
	"regexp"
	"slices"
	"strings"
)

const (
	maxTermWordCount = 5

	minJoinedTermLength = 4
	maxJoinedWordLength = 40
)

var (
	// joinedNumberPattern finds the space that OCR dropped in "BEFORE20/05".
	joinedNumberPattern = regexp.MustCompile(`(\p{L}{3})(\d{2,4}[-./])`)
	wordPattern         = regexp.MustCompile(`[\p{L}\p{N}]+(?:['’][\p{L}\p{N}]+)*|&`)
)

// separableCategories hold the words that are unlikely to occur inside another word.
var separableCategories = []category{categoryRoasterWord, categoryCompanyWord, categoryCountry, categoryKey}

// tokenize splits a line into tokens and attaches the vocabulary terms that they spell.
func tokenize(line Line) tokenList {
	words := splitWords(joinedNumberPattern.ReplaceAllString(line.Text, "$1 $2"))
	var tokens tokenList
	for len(words) > 0 {
		next, wordCount := matchLongestTerm(words, line.Confidence)
		words = words[wordCount:]
		if next.isUnknownWord() {
			tokens = append(tokens, splitJoinedWord(next)...)
		} else {
			tokens = append(tokens, next)
		}
	}
	return tokens
}

func newToken(tokenText, separator string) *token {
	folded := foldText(tokenText)
	return &token{text: tokenText, folded: folded, separator: separator, terms: findTerms(folded)}
}

func splitWords(lineText string) tokenList {
	var words tokenList
	previousEnd := 0
	for _, bounds := range wordPattern.FindAllStringIndex(lineText, -1) {
		word := lineText[bounds[0]:bounds[1]]
		// OCR reads a dividing bar as a letter; it stays in the next word's separator.
		if isBar := (word == "I" || word == "l") && len(words) > 0; isBar {
			continue
		}
		words = append(words, newToken(word, lineText[previousEnd:bounds[0]]))
		previousEnd = bounds[1]
	}
	return words
}

// matchLongestTerm merges the leading words that spell one term. Without a term it returns the first word.
func matchLongestTerm(words tokenList, lineConfidence float64) (matched *token, wordCount int) {
	for wordCount = min(len(words), maxTermWordCount); wordCount > 0; wordCount-- {
		prefix := words[:wordCount]
		// In "Acidity: Medium Roast: Light", the word before a colon is a key, not the end of a longer term.
		precedesColon := wordCount < len(words) && strings.Contains(words[wordCount].separator, ":")
		if !canFormTerm(prefix) {
			continue
		}
		folded := prefix.joinFolded()
		terms := findTerms(folded)
		if terms == nil && wordCount <= 2 && prefix.hasUnknownWord() {
			terms = findMisreadTerms(prefix, lineConfidence)
		}
		matched = &token{text: joinText(prefix), folded: folded, separator: words[0].separator, terms: terms}
		hidesKey := precedesColon && prefix[wordCount-1].hasCategory(categoryKey) && !matched.hasCategory(categoryKey)
		if terms != nil && !hidesKey {
			return matched, wordCount
		}
	}
	return words[0], 1
}

func canFormTerm(words tokenList) bool {
	hasListPunctuation := slices.ContainsFunc(words[1:], func(t *token) bool { return strings.ContainsAny(t.separator, ",:|·/") })
	hasOuterSymbol := len(words) > 1 && (words[0].folded == "" || words[len(words)-1].folded == "")
	return !hasListPunctuation && !hasOuterSymbol
}

// splitJoinedWord restores the spaces in "WASHEDCATURRA" or "ridgecoffee". A part outside the
// vocabulary is accepted only beside a word that is unlikely to occur inside another.
func splitJoinedWord(word *token) tokenList {
	characters := []rune(word.text)
	if len(word.terms) > 0 || len(characters) > maxJoinedWordLength {
		return tokenList{word}
	}
	for index := 1; index < len(characters); index++ {
		head, tail := newToken(string(characters[:index]), word.separator), newToken(string(characters[index:]), " ")
		if len(tail.terms) > 0 && len(tail.folded) >= minJoinedTermLength {
			heads := splitJoinedWord(head)
			if isSeparable(tail) || (!heads.hasUnknownWord() && len(head.folded) >= minJoinedTermLength) {
				return append(heads, tail)
			}
		}
	}
	for index := len(characters) - minJoinedTermLength; index > 0; index-- {
		if head := newToken(string(characters[:index]), word.separator); isSeparable(head) && !head.hasCategory(categoryCompanyWord) {
			return tokenList{head, newToken(string(characters[index:]), " ")}
		}
	}
	return tokenList{word}
}

func isSeparable(part *token) bool {
	return len(part.folded) > minJoinedTermLength && slices.ContainsFunc(part.terms, func(t term) bool {
		return !t.isAmbiguous && slices.Contains(separableCategories, t.category)
	})
}

func joinText(tokens tokenList) string {
	var builder strings.Builder
	for index, t := range tokens {
		if index > 0 {
			builder.WriteString(t.separator)
		}
		builder.WriteString(t.text)
	}
	return builder.String()
}
