package labelparser

import (
	"math"
	"slices"
	"strings"
)

// measureIncompleteBlock is 1 when the name seems to continue in the row above or below.
func measureIncompleteBlock(p phrase, _ *nameContext) float64 {
	continuesIn := func(edge, neighbor *row) bool {
		return edge.sharesBlockWith(neighbor) && neighbor.kind == kindHeading && !isDetailRow(neighbor) &&
			!neighbor.tokens.hasCategory(categoryRoasterWord, categoryCompanyWord) && !slices.ContainsFunc(neighbor.tokens, p.canOmit)
	}
	return toUnit(continuesIn(p.getFirstRow(), p.getFirstRow().above) || continuesIn(p.getLastRow(), p.getLastRow().below))
}

// measureIncompleteRow is 1 when the name seems to continue in its own rows.
func measureIncompleteRow(p phrase, _ *nameContext) float64 {
	return toUnit(slices.ContainsFunc(p.rows, func(current *row) bool {
		return current.kind != kindWebAddress && slices.ContainsFunc(current.tokens, func(t *token) bool {
			return !t.isKey && !p.canOmit(t) && t.field == p.tokens[0].field && !slices.Contains(p.tokens, t)
		})
	}))
}

// measureListPosition grows with the rows that precede the phrase in its block. A name heads its list.
func measureListPosition(p phrase, _ *nameContext) float64 {
	const maxRowCount = 3
	position := 0.0
	current := p.getFirstRow()
	for range maxRowCount {
		if !current.sharesBlockWith(current.above) {
			break
		}
		current = current.above
		position += toUnit(!current.tokens.hasOnlyCategory(categoryCountry, categoryGenericWord)) / 2
	}
	return clampUnit(position)
}

// canOmit reports whether the phrase is a whole name without the adjacent token: "Karimu" needs no
// "Washed", but "Blend" needs "Cold Brew".
func (p phrase) canOmit(adjacent *token) bool {
	return isFiller(adjacent) || adjacent.hasCategory(categoryCountry, categoryPlace) || (isDetail(adjacent) && p.tokens.hasUnknownWord())
}

// measureDetailRow is 1 for a stack that joins a name with a row of origin, variety or process.
func measureDetailRow(p phrase, _ *nameContext) float64 {
	return toUnit(len(p.rows) > 1 && p.tokens.hasUnknownWord() && slices.ContainsFunc(p.rows, isDetailRow))
}

func isDetailRow(r *row) bool {
	isList := strings.Contains(r.Text, ",")
	return (isList || !r.tokens.hasUnknownWord()) && !r.endsInConnector() &&
		r.tokens.hasCategory(categoryCountry, categoryRegion, categoryVariety, categoryProcess)
}

// endsInConnector is true for a row such as "Caturra by", which continues in the next one.
func (r *row) endsInConnector() bool {
	return r.tokens[len(r.tokens)-1].hasCategory(categoryConnector)
}

// measureSeparateNames is 1 for a stack of rows that each have enough words to be a name of their own.
func measureSeparateNames(p phrase, _ *nameContext) float64 {
	nameCount := 0
	for _, current := range p.rows {
		if len(current.tokens) > 1 && !current.endsInConnector() {
			nameCount++
		}
	}
	return toUnit(nameCount > 1 || len(p.rows) == maxPhraseRowCount)
}

func measureInnerPunctuation(p phrase, _ *nameContext) float64 {
	return toUnit(slices.ContainsFunc(p.tokens[1:], (*token).startsSegment))
}

// measureSizeContrast grows with the difference in type size between the rows of the phrase.
func measureSizeContrast(p phrase, _ *nameContext) float64 {
	ratio := 1.0
	for _, current := range p.rows {
		ratio = max(ratio, measureHeightRatio(current.Box, p.getFirstRow().Box), measureHeightRatio(current.Box, p.getLastRow().Box))
	}
	return clampUnit(math.Log(ratio) / math.Log(maxStackHeightRatio))
}

// measureRowGap grows with the space between the rows of the phrase.
func measureRowGap(p phrase, _ *nameContext) float64 {
	gap := 0.0
	for index, lower := range p.rows[1:] {
		upper := p.rows[index]
		gap += measureDistance(upper.Box, lower.Box) / max(upper.Box.Height, lower.Box.Height)
	}
	return clampUnit(gap / maxStackGap)
}
