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

// searchTerm holds the PostgreSQL regular expressions that one query word must match.
type searchTerm struct {
	// prefixPattern matches text with a word that starts with the query word.
	prefixPattern string
	// tolerantPattern also matches text with a word that is one edit away.
	tolerantPattern string
}

// parseQuery returns one term per significant word of query, or none for a query that is too short.
// text.SearchKey leaves only letters, digits and spaces, so no word needs escaping.
func parseQuery(query string) []searchTerm {
	if text.Length(query) < minQueryCharacters {
		return nil
	}
	words := removeGenericWords(strings.Fields(text.SearchKey(query)))
	terms := make([]searchTerm, len(words))
	for i, word := range words {
		prefixPattern := "(^| )" + word
		terms[i] = searchTerm{prefixPattern: prefixPattern, tolerantPattern: prefixPattern}
		if letters := []rune(word); i < maxTypoWords && len(letters) >= minTypoLetters && len(letters) <= maxTypoLetters {
			terms[i].tolerantPattern += "|(^| )(" + strings.Join(listEditPatterns(letters), "|") + ")( |$)"
		}
	}
	return terms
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
