package discovery

import (
	"slices"
	"strings"

	"peaberry/internal/text"
)

const (
	minQueryCharacters = 2
	// A word tolerates one edit from minTypoLetters on. The two maximums bound the size of the
	// regular expressions that one request can make PostgreSQL compile.
	minTypoLetters = 5
	maxTypoLetters = 20
	maxTypoWords   = 6
)

// genericWords occur in so many names that they would match unrelated roasters and coffees.
var genericWords = []string{
	"and", "cafe", "co", "coffee", "coffees", "company", "roaster", "roasters", "roastery", "roasting", "the",
}

// searchPatterns holds two lists of PostgreSQL regular expressions, each with one per query word.
type searchPatterns struct {
	// A prefix pattern matches text with a word that starts with the query word.
	prefix []string
	// A tolerant pattern also matches text with a word that is one edit away.
	tolerant []string
}

// parseQuery returns patterns for the significant words of query, or none if it is too short.
// text.SearchKey leaves only letters, digits and spaces, so no word needs escaping.
func parseQuery(query string) searchPatterns {
	var patterns searchPatterns
	if text.Length(query) < minQueryCharacters {
		return patterns
	}
	for i, word := range removeGenericWords(strings.Fields(text.SearchKey(query))) {
		pattern := "(^| )" + word
		patterns.prefix = append(patterns.prefix, pattern)
		if letters := []rune(word); i < maxTypoWords && len(letters) >= minTypoLetters && len(letters) <= maxTypoLetters {
			pattern += "|(^| )(" + strings.Join(listEditPatterns(letters), "|") + ")( |$)"
		}
		patterns.tolerant = append(patterns.tolerant, pattern)
	}
	return patterns
}

// removeGenericWords returns words without the generic ones, unless nothing else remains.
func removeGenericWords(words []string) []string {
	significantWords := slices.DeleteFunc(slices.Clone(words), func(word string) bool {
		return slices.Contains(genericWords, word)
	})
	if len(significantWords) == 0 {
		return words
	}
	return significantWords
}

// listEditPatterns returns a pattern for each way to insert, replace or delete one letter, or to
// swap two adjacent ones.
func listEditPatterns(letters []rune) []string {
	const anyLetter = "[^ ]"
	patterns := []string{string(letters) + anyLetter}
	for i, letter := range letters {
		before, after := string(letters[:i]), letters[i+1:]
		patterns = append(patterns,
			before+anyLetter+string(letter)+string(after),
			before+anyLetter+"?"+string(after),
		)
		if len(after) > 0 {
			patterns = append(patterns, before+string(after[0])+string(letter)+string(after[1:]))
		}
	}
	return patterns
}
