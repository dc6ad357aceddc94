package labelparser

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

// rowKind sets aside the rows that rarely hold a name.
type rowKind int

const (
	// kindHeading is any short row of no other kind.
	kindHeading rowKind = iota
	kindWebAddress
	kindKeyValue
	kindSentence
	kindFlavors
)

const (
	minSentenceTokenCount = 4
	maxHeadingTokenCount  = 8
)

var (
	domainPattern = regexp.MustCompile(`(?i)(?:www[. ]?)?([a-z0-9][a-z0-9-]{2,})\.` +
		`(coffee|cafe|com|co|net|org|shop|store|` +
		`eu|us|ca|uk|ie|de|at|ch|fr|be|nl|es|pt|it|dk|se|no|fi|pl|cz|sk|hu|ro|lt|lv|ee|gr|in|id|jp|kr|sg|au|nz|br|mx)\b`)
	// These two have an empty group in place of the top-level domain.
	wwwPattern    = regexp.MustCompile(`(?i)\bwww[. ]([a-z0-9-]{3,})()`)
	handlePattern = regexp.MustCompile(`(?i)@ ?([a-z][a-z0-9_.]{3,})()`)

	sharedDomainPattern = regexp.MustCompile(`(?i)^(gmail|hotmail|outlook|yahoo|instagram|facebook|twitter|fairtrade|rainforest-alliance)`)
)

func classifyRows(rows []*row) {
	for _, current := range rows {
		current.kind = classifyRow(current)
	}
	for _, current := range rows {
		if current.kind == kindHeading && continuesParagraph(current) {
			current.kind = kindSentence
		}
	}
}

// continuesParagraph is true for the last row of a paragraph or a list, which can be as short as a heading.
func continuesParagraph(current *row) bool {
	if !current.sharesBlockWith(current.above) || current.above.kind == kindHeading {
		return false
	}
	startsInLowerCase := strings.IndexFunc(current.Text, unicode.IsLower) == 0
	return startsInLowerCase || strings.HasSuffix(current.Text, ".") || strings.HasSuffix(current.above.Text, ",")
}

func classifyRow(current *row) rowKind {
	switch {
	case domainPattern.MatchString(current.Text) || findWebName(current.Text) != "":
		return kindWebAddress
	case current.tokens[0].isKey || current.tokens[0].field != fieldNone:
		return kindKeyValue
	case current.isDisplayType && len(current.tokens) <= minSentenceTokenCount:
		return kindHeading
	case isFlavorList(current):
		return kindFlavors
	case isSentence(current.tokens):
		return kindSentence
	default:
		return kindHeading
	}
}

// isFlavorList needs more evidence than one flavor, because many names contain one.
func isFlavorList(current *row) bool {
	flavorCount := current.tokens.countCategory(categoryFlavor)
	isList := current.tokens.countFunc((*token).startsSegment) >= 2 && !current.tokens.hasCategory(categoryCountry)
	return (isList && flavorCount > 0) || (current.tokens.isMostlyFlavors() && (flavorCount >= 2 || current.hasFlavorNeighbor()))
}

func (l tokenList) isMostlyFlavors() bool {
	return l.hasCategory(categoryFlavor) && 2*l.countCategory(categoryFlavor) >= len(l.removeCategory(categoryConnector))
}

// hasFlavorNeighbor reports whether the row continues a list of flavors that is set one to a line.
func (r *row) hasFlavorNeighbor() bool {
	return slices.ContainsFunc([]*row{r.above, r.below}, func(neighbor *row) bool {
		return r.isWithin(neighbor, maxAdjacentGap) && measureHeightRatio(r.Box, neighbor.Box) <= maxBlockHeightRatio &&
			neighbor.tokens.isMostlyFlavors()
	})
}

func isSentence(tokens tokenList) bool {
	if len(tokens) < minSentenceTokenCount {
		return false
	}
	lowerCaseCount := tokens.countFunc(func(t *token) bool { return t.isUnknownWord() && t.text == strings.ToLower(t.text) })
	isLong := len(tokens) > maxHeadingTokenCount && tokens.countFunc((*token).startsSegment) < 2
	return isLong || tokens.hasCategory(categorySentenceWord) || lowerCaseCount >= 3
}

// findWebName returns the owner's name in a web address, an e-mail address or a social media handle.
func findWebName(lineText string) string {
	for _, pattern := range []*regexp.Regexp{domainPattern, wwwPattern, handlePattern} {
		match := pattern.FindStringSubmatch(strings.ToLower(lineText))
		if match == nil || sharedDomainPattern.MatchString(match[1]) || !strings.ContainsFunc(match[1], unicode.IsLetter) {
			continue
		}
		if match[2] == "coffee" {
			return match[1] + " coffee"
		}
		return match[1]
	}
	return ""
}
