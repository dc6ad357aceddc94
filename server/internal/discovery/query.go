package discovery

import (
	"slices"
	"strings"

	"peaberry/internal/text"
)

const (
	minQueryCharacters = 2
	// maxWordLetters keeps a word within PostgreSQL's size limit for a term.
	maxWordLetters = 100
	// A word tolerates one edit from minTypoLetters on. The two maximums bound the number of terms
	// that one request looks up.
	minTypoLetters = 5
	maxTypoLetters = 20
	maxTypoWords   = 6
)

// genericWords occur in so many names that they would match unrelated roasters and coffees.
var genericWords = []string{
	"and", "cafe", "co", "coffee", "coffees", "company", "roaster", "roasters", "roastery", "roasting", "the",
}

// parseQuery returns a PostgreSQL tsquery for each group of results, best group first: the texts in
// which every query word starts a word, then those that need an edit. A query that is too short has none.
//
// The terms are those that the SQL function build_search_terms indexes. text.SearchKey leaves only
// letters, digits and spaces, so no word needs escaping.
func parseQuery(query string) []string {
	words := removeGenericWords(strings.Fields(text.SearchKey(query)))
	if text.Length(query) < minQueryCharacters || len(words) == 0 {
		return nil
	}
	var prefixTerms, tolerantTerms []string
	for i, word := range words {
		letters := []rune(word)
		term := "'" + string(letters[:min(len(letters), maxWordLetters)]) + "':*"
		prefixTerms = append(prefixTerms, term)
		if i < maxTypoWords && len(letters) >= minTypoLetters && len(letters) <= maxTypoLetters {
			term = "(" + term + " | '" + strings.Join(listEditTerms(letters), "' | '") + "')"
		}
		tolerantTerms = append(tolerantTerms, term)
	}
	prefixQuery, tolerantQuery := strings.Join(prefixTerms, " & "), strings.Join(tolerantTerms, " & ")
	if prefixQuery == tolerantQuery {
		return []string{prefixQuery}
	}
	return []string{prefixQuery, tolerantQuery + " & !(" + prefixQuery + ")"}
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

// listEditTerms returns a term for each word that is one edit away from letters: a masked term for
// an inserted or replaced letter, and the word itself for a deleted letter or two swapped ones.
func listEditTerms(letters []rune) []string {
	terms := []string{buildMaskedTerm(string(letters), "")}
	for i, letter := range letters {
		before, after := string(letters[:i]), letters[i+1:]
		terms = append(terms,
			buildMaskedTerm(before, string(letters[i:])),
			buildMaskedTerm(before, string(after)),
			before+string(after),
		)
		if len(after) > 0 {
			terms = append(terms, before+string(after[0])+string(letter)+string(after[1:]))
		}
	}
	return terms
}

func buildMaskedTerm(before, after string) string {
	return "~" + before + "_" + after
}
