package labelparser

import (
	"slices"
	"strings"
	"unicode"
)

// token is a word, or several words that form one vocabulary term.
type token struct {
	text   string
	folded string
	// separator is the spacing and punctuation between the previous token and this one.
	separator string
	terms     []term
	// isKey is true for a key such as "Region", and field is set on the tokens of its value.
	isKey bool
	field labelField
}

func (t *token) findTerm(termCategory category) (term, bool) {
	index := slices.IndexFunc(t.terms, func(candidate term) bool { return candidate.category == termCategory })
	if index < 0 {
		return term{}, false
	}
	return t.terms[index], true
}

// hasCategory reports whether the token belongs to any of anyOf.
func (t *token) hasCategory(anyOf ...category) bool {
	return slices.ContainsFunc(t.terms, func(candidate term) bool { return slices.Contains(anyOf, candidate.category) })
}

// isNumeric is true for "2024" and "250g", and false for "K9".
func (t *token) isNumeric() bool {
	digitCount := countRunes(t.text, unicode.IsDigit)
	return len(t.terms) == 0 && (strings.IndexFunc(t.text, unicode.IsDigit) == 0 || digitCount > countRunes(t.text, unicode.IsLetter))
}

// isUnknownWord is true for a word outside every vocabulary, which is probably part of a name.
func (t *token) isUnknownWord() bool {
	return len(t.terms) == 0 && !t.isNumeric() && len(t.folded) > 1
}

// startsSegment reports whether list punctuation, such as a comma or a bar, precedes the token.
func (t *token) startsSegment() bool {
	return strings.TrimSpace(t.separator) != "" && t.separator != "-"
}

type tokenList []*token

func (l tokenList) hasCategory(anyOf ...category) bool {
	return l.countCategory(anyOf...) > 0
}

func (l tokenList) countCategory(anyOf ...category) int {
	return l.countFunc(func(t *token) bool { return t.hasCategory(anyOf...) })
}

func (l tokenList) hasOnlyCategory(anyOf ...category) bool {
	return l.countCategory(anyOf...) == len(l)
}

func (l tokenList) hasUnknownWord() bool {
	return slices.ContainsFunc(l, (*token).isUnknownWord)
}

func (l tokenList) countFunc(isCounted func(*token) bool) int {
	count := 0
	for _, t := range l {
		if isCounted(t) {
			count++
		}
	}
	return count
}

func (l tokenList) removeCategory(anyOf ...category) tokenList {
	return slices.DeleteFunc(slices.Clone(l), func(t *token) bool { return t.hasCategory(anyOf...) })
}

// trimFunc removes the leading and trailing tokens that satisfy isTrimmed.
func (l tokenList) trimFunc(isTrimmed func(*token) bool) tokenList {
	for len(l) > 0 && isTrimmed(l[0]) {
		l = l[1:]
	}
	for len(l) > 0 && isTrimmed(l[len(l)-1]) {
		l = l[:len(l)-1]
	}
	return l
}

// splitBefore starts a new list at each token that satisfies isStart.
func (l tokenList) splitBefore(isStart func(*token) bool) []tokenList {
	var parts []tokenList
	for index, t := range l {
		if index == 0 || isStart(t) {
			parts = append(parts, nil)
		}
		parts[len(parts)-1] = append(parts[len(parts)-1], t)
	}
	return parts
}

func (l tokenList) joinFolded() string {
	var builder strings.Builder
	for _, t := range l {
		builder.WriteString(t.folded)
	}
	return builder.String()
}

func countAlphanumerics(value string) int {
	return countRunes(value, unicode.IsLetter) + countRunes(value, unicode.IsDigit)
}

func countRunes(value string, isCounted func(rune) bool) int {
	count := 0
	for _, character := range value {
		if isCounted(character) {
			count++
		}
	}
	return count
}
