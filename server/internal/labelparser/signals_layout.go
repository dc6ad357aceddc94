package labelparser

import (
	"math"
	"slices"
)

// nameContext holds what the signals need to know about the whole label.
type nameContext struct {
	rows    []*row
	phrases []phrase
	// nameRows are the legible headings with a word that may be a name, from top to bottom.
	nameRows []*row
	// headingHeight is the height of the largest name, not counting the excess of an outsize logo.
	headingHeight float64
	webStems      []string
}

func newNameContext(rows []*row, phrases []phrase) *nameContext {
	const minConfidence, minLength = 0.75, 3
	label := &nameContext{rows: rows, phrases: phrases}
	for _, current := range rows {
		if current.hasNameWord() && current.Confidence >= minConfidence && len(current.tokens.joinFolded()) >= minLength {
			label.nameRows = append(label.nameRows, current)
		}
	}
	label.headingHeight = findHeadingHeight(label.nameRows)
	for _, p := range phrases {
		if p.getFirstRow().kind == kindWebAddress {
			label.webStems = append(label.webStems, p.tokens.getRoasterStem())
		}
	}
	return label
}

func findHeadingHeight(nameRows []*row) float64 {
	const maxLeadRatio = 1.3
	byHeight := sortByHeightDescending(nameRows)
	if len(byHeight) == 0 {
		return 0
	}
	largest := byHeight[0]
	for _, other := range byHeight[1:] {
		if !largest.sharesBlockWith(other) {
			return min(largest.Box.Height, maxLeadRatio*other.Box.Height)
		}
	}
	return largest.Box.Height
}

func (r *row) hasNameWord() bool {
	return r.kind == kindHeading &&
		(r.tokens.hasUnknownWord() || r.tokens.hasCategory(categoryCountry, categoryRegion, categoryFarmWord, categoryProductWord))
}

func measureSize(p phrase, label *nameContext) float64 {
	return label.scaleHeight(p.getHeight())
}

// scaleHeight is 1 for the largest names on the label and 0 at a quarter of their height.
func (c *nameContext) scaleHeight(height float64) float64 {
	return clampUnit(1 + math.Log2(height/c.headingHeight)/2)
}

// measureCountryHeadline is the size by which an adjacent country exceeds a proper name.
// Many labels set the country as the headline and the name as its subtitle.
func measureCountryHeadline(p phrase, label *nameContext) float64 {
	excess := 0.0
	for _, neighbor := range p.listAdjacentRows() {
		if neighbor.tokens.hasOnlyCategory(categoryCountry) && p.tokens.hasUnknownWord() {
			excess = max(excess, label.scaleHeight(neighbor.Box.Height)-label.scaleHeight(p.getHeight()))
		}
	}
	return excess
}

// measureOutsize is 1 for type that dwarfs every other name, as only a logo does.
func measureOutsize(p phrase, label *nameContext) float64 {
	return clampUnit(math.Log2(p.getHeight() / label.headingHeight))
}

func (p phrase) getHeight() float64 {
	height := 0.0
	for _, current := range p.rows {
		height += current.Box.Height / float64(len(p.rows))
	}
	return height
}

// measureSubtitle is 1 directly under a larger name, which the phrase then only describes.
func measureSubtitle(p phrase, _ *nameContext) float64 {
	first := p.getFirstRow()
	return toUnit(first.isWithin(first.above, maxBlockGap) && first.above.kind == kindHeading && first.above.tokens.hasUnknownWord() &&
		first.above.Box.Height > maxBlockHeightRatio*first.Box.Height)
}

// measureIsolation grows with the distance to the nearest row that is not part of a logo.
// A logo stands apart, whereas a bean name heads the other details.
func measureIsolation(p phrase, label *nameContext) float64 {
	isolation := 1.0
	for _, current := range p.rows {
		nearest := findNearestRow(current, label.rows, func(other *row) bool {
			isLogoPart := isTagline(other) || other.tokens.hasCategory(categoryRoasterWord, categoryCompanyWord)
			return !slices.Contains(p.rows, other) && !isLogoPart
		})
		if nearest != nil {
			isolation = min(isolation, measureDistance(current.Box, nearest.Box)/(maxNearbyGap*nearest.Box.Height))
		}
	}
	return isolation
}

func measureTopPosition(p phrase, label *nameContext) float64 {
	return toUnit(len(label.nameRows) > 0 && p.getFirstRow().Box.CenterY <= label.nameRows[0].Box.CenterY)
}

func measureBottomPosition(p phrase, label *nameContext) float64 {
	return toUnit(p.getLastRow() == label.rows[len(label.rows)-1])
}

func measureIllegibility(p phrase, _ *nameContext) float64 {
	return clampUnit((1 - p.getConfidence()) / (1 - minLineConfidence))
}

func (p phrase) getConfidence() float64 {
	confidence := 1.0
	for _, current := range p.rows {
		confidence = min(confidence, current.Confidence)
	}
	return confidence
}

// measureTilt is 1 for the text of a sticker, a seal or a side panel.
func measureTilt(p phrase, _ *nameContext) float64 {
	return toUnit(!areParallel(p.getFirstRow().Box, Box{}))
}
