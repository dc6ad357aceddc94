package labelparser

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
)

const (
	// maxPhraseCount bounds the work on a text-heavy label, at the cost of its smallest print.
	maxPhraseCount = 150

	maxPhraseSegmentCount = 3
	maxPhraseRowCount     = 3
	maxPhraseTokenCount   = 7
	maxPhraseLength       = 60

	// The rows of one name may differ more than the rows of a block.
	maxStackGap         = 0.9
	maxStackHeightRatio = 1.9
)

// nameFields are the fields whose value can be a name.
var nameFields = []labelField{fieldNone, fieldRoaster, fieldName, fieldFarm, fieldProducer}

// quantityPattern also matches the number in "100% Arabica".
var quantityPattern = regexp.MustCompile(`(?i)^(?:100|\d+(?:g|gr|gm|ge|kg|[o0]z|lbs?|m|masl|msnm))$`)

// phrase is a run of tokens that may be a name, with the rows that it spans.
type phrase struct {
	tokens tokenList
	rows   []*row
}

func (p phrase) getFirstRow() *row { return p.rows[0] }

func (p phrase) getLastRow() *row { return p.rows[len(p.rows)-1] }

func (p phrase) overlaps(other phrase) bool {
	return slices.ContainsFunc(p.tokens, func(t *token) bool { return slices.Contains(other.tokens, t) })
}

// listPhrases returns every run of segments and every stack of rows that may be a name, with and without its boilerplate.
func listPhrases(rows []*row) []phrase {
	var phrases []phrase
	for _, current := range sortByHeightDescending(rows) {
		if current.kind == kindWebAddress {
			tokens := tokenize(Line{Text: findWebName(current.Text), Confidence: 1})
			phrases = appendVariants(phrases, phrase{tokens, []*row{current}})
			continue
		}
		if len(phrases) >= maxPhraseCount {
			continue
		}
		segments := listSegments(current)
		for start := range segments {
			for end := start + 1; end <= min(start+maxPhraseSegmentCount, len(segments)); end++ {
				phrases = appendVariants(phrases, phrase{slices.Concat(segments[start:end]...), []*row{current}})
			}
		}
		stack := phrase{current.tokens, []*row{current}}
		for len(stack.rows) < maxPhraseRowCount && canStack(stack.getLastRow(), stack.getLastRow().below) {
			next := stack.getLastRow().below
			stack = phrase{slices.Concat(stack.tokens, next.tokens), append(slices.Clip(stack.rows), next)}
			phrases = appendVariants(phrases, stack)
		}
	}
	return phrases
}

// listSegments splits a row wherever a name can end, and leaves out its keys.
func listSegments(current *row) []tokenList {
	var segments []tokenList
	for index, t := range current.tokens {
		if t.isKey {
			continue
		}
		if index == 0 || isNameBoundary(current.tokens[:index], t) {
			segments = append(segments, nil)
		}
		segments[len(segments)-1] = append(segments[len(segments)-1], t)
	}
	return segments
}

func isNameBoundary(preceding tokenList, next *token) bool {
	previous := preceding[len(preceding)-1]
	isAbbreviation := strings.TrimSpace(next.separator) == "." && len(previous.folded) <= 2
	endsRoasterName := len(preceding) > 1 && previous.hasCategory(categoryRoasterWord, categoryCompanyWord) &&
		!next.hasCategory(categoryRoasterWord, categoryCompanyWord)
	return previous.isKey || endsRoasterName || next.folded == "by" || (next.startsSegment() && !isAbbreviation)
}

func canStack(upper, lower *row) bool {
	isNamePart := func(r *row) bool {
		isDescription := r.tokens.hasCategory(categoryCompanyWord) && r.tokens.hasCategory(categoryGenericWord)
		return r.kind == kindHeading && !r.tokens.isBusinessSuffix() && !isDescription
	}
	return upper.isWithin(lower, maxStackGap) && isNamePart(upper) && isNamePart(lower) &&
		upper.isAlignedWith(lower) && measureHeightRatio(upper.Box, lower.Box) <= maxStackHeightRatio
}

// appendVariants adds run without its outer boilerplate, and also without its outer origin and process.
func appendVariants(phrases []phrase, run phrase) []phrase {
	for _, isTrimmed := range []func(*token) bool{isFiller, isBoilerplate, isDetail} {
		variant := phrase{run.tokens.trimFunc(isTrimmed), run.rows}
		isListed := slices.ContainsFunc(phrases, func(other phrase) bool { return slices.Equal(other.tokens, variant.tokens) })
		if !isListed && canBeName(variant) {
			phrases = append(phrases, variant)
		}
	}
	return phrases
}

func isFiller(t *token) bool {
	return quantityPattern.MatchString(t.text) || (t.hasCategory(categoryConnector) && t.folded != "the")
}

func isBoilerplate(t *token) bool {
	level, isLevel := t.findTerm(categoryRoastLevel)
	return isFiller(t) || t.hasCategory(categoryGenericWord) || (isLevel && !level.isAmbiguous)
}

func isDetail(t *token) bool {
	return isBoilerplate(t) || t.hasCategory(categoryCountry) || (t.hasCategory(categoryProcess) && !t.hasCategory(categoryFlavor))
}

// canBeName is false for what is never offered as a name, such as a date or the value of "Altitude".
func canBeName(p phrase) bool {
	length := len(p.tokens.joinFolded())
	if length < 2 || length > maxPhraseLength || len(p.tokens) > maxPhraseTokenCount {
		return false
	}
	// A stack that lost a whole row to trimming is already listed as a shorter one.
	spansItsRows := len(p.rows) == 1 ||
		(slices.Contains(p.getFirstRow().tokens, p.tokens[0]) && slices.Contains(p.getLastRow().tokens, p.tokens[len(p.tokens)-1]))
	field := p.tokens[0].field
	isFarmAsOrigin := (field == fieldOrigin || field == fieldRegion) && p.tokens.hasUnknownWord()
	hasNameField := (slices.Contains(nameFields, field) || isFarmAsOrigin) && len(p.tokens.selectField(field)) == len(p.tokens)
	hasWord := slices.ContainsFunc(p.tokens, func(t *token) bool {
		return t.hasCategory(categoryProductWord) || (!t.isNumeric() && !t.hasCategory(categoryRoasterWord, categoryCompanyWord,
			categoryConnector, categoryUnit, categoryGenericWord, categorySentenceWord, categoryMonth))
	})
	hasNumberAsName := p.tokens[0].isNumeric() && p.tokens[1:].isBusinessSuffix()
	isBareDetail := len(p.tokens) == 1 && !p.getFirstRow().isDisplayType &&
		(p.tokens.hasCategory(categoryProcess, categoryRoastLevel) || p.getFirstRow().kind == kindFlavors)
	return spansItsRows && hasNameField && !isBareDetail && (hasWord || hasNumberAsName)
}

// isBusinessSuffix is true for text such as "Coffee Roasters" or "Coffee Co".
func (l tokenList) isBusinessSuffix() bool {
	return len(l) > 0 && l.hasOnlyCategory(categoryRoasterWord, categoryCompanyWord)
}

// getRoasterStem returns what identifies a roaster: "The Ridge Coffee Co." and "RIDGE" share a stem.
func (l tokenList) getRoasterStem() string {
	return l.removeCategory(categoryRoasterWord, categoryCompanyWord, categoryConnector).joinFolded()
}

// getBeanStem returns what identifies a coffee: "Kenya Karimu AA Washed" and "Karimu" share a stem.
func (l tokenList) getBeanStem() string {
	core := l.removeCategory(
		categoryCountry, categoryProcess, categoryRoastLevel, categoryGenericWord, categoryConnector, categoryCompanyWord)
	return cmp.Or(core.removeCategory(categoryVariety, categoryProductWord, categoryRegion).joinFolded(), core.joinFolded(), l.joinFolded())
}
