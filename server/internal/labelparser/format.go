package labelparser

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"
)

// respelledCategories hold proper names and name parts, whose spelling replaces the text read.
var respelledCategories = []category{
	categoryCountry, categoryRegion, categoryVariety, categoryRoasterWord, categoryCompanyWord, categoryFarmWord, categoryProductWord,
}

var (
	// Deliberate mixed case, as in "Ridge", "McAdam" and "O'Neill".
	mixedCasePattern = regexp.MustCompile(`^(?:\p{Lu}['’])?\p{Lu}\p{Ll}+(?:\p{Lu}\p{Ll}{2,})?(?:['’]s)?$`)
	// OCR confuses "I" with "l" and "O" with "0".
	misreadInitialPattern = regexp.MustCompile(`^l([bcdfgkmnprstvz])`)
	misreadZeroPattern    = regexp.MustCompile(`(^|\p{L})0(\p{L})|(\p{L}{3})0$`)
	vowelPattern          = regexp.MustCompile(`(?i)[aeiouy]|[^\x00-\x7f]`)
	elisionPattern        = regexp.MustCompile(`^[DLO]['’]\p{Ll}`)
)

func formatRoasterName(p phrase) string {
	return formatName(slices.Concat(p.findBusinessPrefix(), p.tokens, p.findBusinessSuffix()))
}

func formatBeanName(p phrase) string {
	return formatName(slices.Concat(p.findCountryPrefix(), p.findBeanPrefix(), p.tokens, p.findBeanSuffix()))
}

// findCountryPrefix returns the country printed before a name that is only a region, a variety or a grade.
func (p phrase) findCountryPrefix() tokenList {
	first := p.getFirstRow()
	preceding := first.tokens[:max(slices.Index(first.tokens, p.tokens[0]), 0)]
	if len(preceding) == 0 && first.isWithin(first.above, maxAdjacentGap) {
		preceding = first.above.tokens
	}
	if len(preceding) == 1 && preceding.hasCategory(categoryCountry) &&
		p.tokens.hasOnlyCategory(categoryRegion, categoryVariety, categoryProductWord, categoryProcess) {
		return preceding
	}
	return nil
}

// findBeanPrefix returns a word such as "Espresso" or "Finca" that starts a one-word name in a row of its own.
func (p phrase) findBeanPrefix() tokenList {
	first := p.getFirstRow()
	if len(p.rows) > 1 || len(first.tokens) > 1 || !p.tokens.hasUnknownWord() || first.above == nil || !canStack(first.above, first) {
		return nil
	}
	// In smaller type, a word such as "Espresso" only states the brewing method.
	isNamePart := first.above.Box.Height >= first.Box.Height || first.above.tokens.hasCategory(categoryFarmWord)
	if isNamePart && first.above.isBeanAffix() {
		return first.above.tokens
	}
	return nil
}

func (r *row) isBeanAffix() bool {
	return len(strings.Fields(r.Text)) == 1 && r.tokens.hasOnlyCategory(categoryProductWord, categoryFarmWord)
}

// findBeanSuffix returns a word such as "Blend" or "Estate" that ends the name in a row of its own.
func (p phrase) findBeanSuffix() tokenList {
	last := p.getLastRow()
	if canStack(last, last.below) && last.below.isBeanAffix() && !last.below.tokens.hasCategory(categoryGenericWord) {
		return last.below.tokens
	}
	return nil
}

// formatName joins tokens in title case, with the vocabulary's spelling and without list punctuation.
func formatName(tokens tokenList) string {
	var builder strings.Builder
	for index, t := range tokens {
		switch {
		case index == 0:
			builder.WriteString(formatToken(t))
		case t.separator == "-" || (t.separator == "." && len(tokens[index-1].folded) <= 2):
			builder.WriteString(t.separator + formatToken(t))
		case t.hasCategory(categoryConnector) && index < len(tokens)-1:
			builder.WriteString(" " + strings.ToLower(t.text))
		default:
			builder.WriteString(" " + formatToken(t))
		}
	}
	return builder.String()
}

func formatToken(t *token) string {
	for _, candidate := range t.terms {
		isExact := t.folded == foldText(candidate.spelling)
		isCertain := isExact || len(t.folded) >= minClearLengthForOneEdit || t.hasCategory(frequentCategories...)
		if isCertain && slices.Contains(respelledCategories, candidate.category) {
			return candidate.spelling
		}
	}
	word := misreadZeroPattern.ReplaceAllString(misreadInitialPattern.ReplaceAllString(t.text, "I$1"), "${1}${3}O${2}")
	isAbbreviation := !vowelPattern.MatchString(word) || strings.ContainsFunc(word, unicode.IsDigit)
	if isAbbreviation || mixedCasePattern.MatchString(word) {
		return word
	}
	return elisionPattern.ReplaceAllStringFunc(cases.Title(language.Und).String(word), strings.ToUpper)
}
