package labelparser

import (
	"math"
	"regexp"
	"slices"
	"strings"
)

// Gaps are in multiples of the type height.
const (
	maxAdjacentGap = 1.3
	maxNearbyGap   = 4.0
)

const (
	// maxLogoRowCount is the number of rows that a logo has besides the name.
	maxLogoRowCount = 3

	minStemSimilarity = 0.6
	// A shorter stem occurs inside unrelated words.
	minContainedStemLength = 4
)

var foundingYearPattern = regexp.MustCompile(`(?i)\b(?:est|estd|established|since|desde|depuis|seit|dal|sinds|sedan)\b|\b1[89]\d\d$`)

// listAdjacentRows returns the rows directly above, below and after the phrase.
func (p phrase) listAdjacentRows() []*row {
	first, last := p.getFirstRow(), p.getLastRow()
	return slices.DeleteFunc([]*row{first.above, last.below, last.right}, func(neighbor *row) bool {
		return !first.isWithin(neighbor, maxAdjacentGap) && !last.isWithin(neighbor, maxAdjacentGap)
	})
}

// findBusinessSuffix returns words such as "Coffee Roasters" that follow the phrase in rows of their own.
func (p phrase) findBusinessSuffix() tokenList {
	var suffix tokenList
	current := p.getLastRow()
	for range maxLogoRowCount {
		neighbors := []*row{current.right, current.below}
		index := slices.IndexFunc(neighbors, func(next *row) bool {
			return current.isWithin(next, maxAdjacentGap) && next.tokens.isBusinessSuffix() &&
				next.Box.Height < maxStackHeightRatio*p.getHeight()
		})
		if index < 0 {
			break
		}
		current = neighbors[index]
		suffix = append(suffix, current.tokens...)
	}
	return suffix
}

// findBusinessPrefix returns a word such as "Café" that stands above the phrase in the same type.
func (p phrase) findBusinessPrefix() tokenList {
	first := p.getFirstRow()
	if first.sharesBlockWith(first.above) && len(first.above.tokens) == 1 && first.above.tokens.isBusinessSuffix() {
		return first.above.tokens
	}
	return nil
}

// measureAdjacentRoasterWord is 1 for the name that a row such as "Specialty Coffee Roasters" describes.
func measureAdjacentRoasterWord(p phrase, label *nameContext) float64 {
	return toUnit(p.findBusinessSuffix().hasCategory(categoryRoasterWord) || slices.ContainsFunc(label.rows, func(other *row) bool {
		return other.tokens.hasCategory(categoryRoasterWord) && p.isDescribedBy(other, label)
	}))
}

func measureAdjacentCompanyWord(p phrase, label *nameContext) float64 {
	return toUnit(slices.ContainsFunc(label.rows, func(other *row) bool {
		return other.tokens.hasOnlyCategory(categoryCompanyWord) && p.isDescribedBy(other, label)
	}))
}

// isDescribedBy reports whether descriptor, a row without a name of its own, belongs to the phrase:
// it belongs to the heading above it, or else to the nearest name that no country introduces.
func (p phrase) isDescribedBy(descriptor *row, label *nameContext) bool {
	if descriptor.kind == kindWebAddress || slices.Contains(p.rows, descriptor) {
		return false
	}
	for range maxLogoRowCount {
		above := descriptor.above
		if descriptor.isWithin(above, maxAdjacentGap) && (above.tokens.isBusinessSuffix() || foundingYearPattern.MatchString(above.Text)) {
			descriptor = above
		}
	}
	isUnderHeading := descriptor.isWithin(descriptor.above, maxAdjacentGap) && descriptor.above.kind == kindHeading &&
		!isTagline(descriptor.above) && !descriptor.above.tokens.hasOnlyCategory(categoryGenericWord)
	if descriptor.tokens[0].isUnknownWord() && len(descriptor.tokens) > 1 {
		return isUnderHeading && descriptor.above == p.getLastRow() &&
			descriptor.above.Box.Height > maxBlockHeightRatio*descriptor.Box.Height
	}
	if isUnderHeading {
		return descriptor.above == p.getLastRow()
	}
	nearest := findNearestRow(descriptor, label.nameRows, func(other *row) bool {
		isUnderCountry := other.isWithin(other.above, maxBlockGap) && other.above.tokens.hasOnlyCategory(categoryCountry)
		return other.tokens.hasUnknownWord() && !isUnderCountry && !other.tokens.hasCategory(categoryCountry)
	})
	return descriptor.isWithin(nearest, maxNearbyGap) && slices.Contains(p.rows, nearest)
}

func measureAdjacentTagline(p phrase, _ *nameContext) float64 {
	return toUnit(slices.ContainsFunc(p.listAdjacentRows(), isTagline))
}

// isTagline is true for what logos print under a name: a city, a founding year or a phrase about coffee.
func isTagline(r *row) bool {
	isAboutCoffee := r.tokens.hasCategory(categoryCompanyWord) && !r.tokens.isBusinessSuffix() &&
		!r.tokens.hasCategory(categoryRoasterWord, categoryCountry) && !r.tokens[0].isUnknownWord()
	return r.kind != kindWebAddress && (isAboutCoffee || r.tokens.hasCategory(categoryPlace) || foundingYearPattern.MatchString(r.Text))
}

// measureAdjacentOrigin is 1 when the phrase, or a repetition of it, stands beside a country or a region.
func measureAdjacentOrigin(p phrase, label *nameContext) float64 {
	hasOrigin := func(r *row) bool {
		return r.kind == kindHeading && r.tokens.hasCategory(categoryCountry, categoryRegion)
	}
	folded := p.tokens.joinFolded()
	return toUnit(slices.ContainsFunc(label.phrases, func(other phrase) bool {
		return other.tokens.joinFolded() == folded && slices.ContainsFunc(slices.Concat(other.rows, other.listAdjacentRows()), hasOrigin)
	}))
}

// measureNearbyCountry falls with the distance to the nearest row that names a country.
func measureNearbyCountry(p phrase, label *nameContext) float64 {
	proximity := 0.0
	for _, country := range findMentions(label.rows, categoryCountry) {
		for _, current := range p.rows {
			height := (current.Box.Height + country.row.Box.Height) / 2
			proximity = max(proximity, 1-measureDistance(current.Box, country.row.Box)/(maxNearbyGap*height))
		}
	}
	return proximity
}

// measureCountryBesideName is 1 for a bare country that only introduces a more specific name.
func measureCountryBesideName(p phrase, _ *nameContext) float64 {
	hasName := func(r *row) bool {
		return r.kind == kindHeading && (r.tokens.hasUnknownWord() || r.tokens.hasCategory(categoryRegion, categoryFarmWord))
	}
	isBesideName := slices.ContainsFunc(p.listAdjacentRows(), hasName) || slices.ContainsFunc(p.rows, hasName)
	return toUnit(p.tokens.hasOnlyCategory(categoryCountry, categoryGenericWord) && isBesideName)
}

// measureNearbyDetails falls with the distance to the flavors, process or variety that follow the phrase.
func measureNearbyDetails(p phrase, label *nameContext) float64 {
	last := p.getLastRow()
	details := findNearestRow(last, label.rows, func(other *row) bool {
		describesCoffee := other.kind == kindFlavors || other.kind == kindKeyValue ||
			other.tokens.hasCategory(categoryProcess, categoryVariety, categoryRoastLevel)
		return describesCoffee && other.Box.CenterY > last.Box.CenterY
	})
	if details == nil {
		return 0
	}
	return clampUnit(1 - measureDistance(last.Box, details.Box)/(maxNearbyGap*last.Box.Height))
}

// measureWebAddressMatch grows with the share of a web address that the phrase spells.
func measureWebAddressMatch(p phrase, label *nameContext) float64 {
	stem, match := p.tokens.getRoasterStem(), 0.0
	for _, webStem := range label.webStems {
		if p.getFirstRow().kind != kindWebAddress && containsStem(webStem, stem) {
			match = max(match, math.Sqrt(computeSimilarity(stem, webStem)))
		}
	}
	return match
}

// measureRedundantWebAddress is 1 for a web address whose name is also printed, with its proper spacing.
func measureRedundantWebAddress(p phrase, label *nameContext) float64 {
	return toUnit(p.getFirstRow().kind == kindWebAddress && slices.ContainsFunc(label.nameRows, func(other *row) bool {
		return containsStem(p.tokens.getRoasterStem(), other.tokens.getRoasterStem())
	}))
}

// measureMisreadCopy is 1 when a similar row has a higher OCR confidence, as plain type has over a logo.
func measureMisreadCopy(p phrase, label *nameContext) float64 {
	stem := p.tokens.getRoasterStem()
	return toUnit(slices.ContainsFunc(label.phrases, func(other phrase) bool {
		otherStem := other.tokens.getRoasterStem()
		return other.getConfidence() > p.getConfidence() && otherStem != stem && !p.overlaps(other) &&
			!strings.Contains(stem, otherStem) && computeSimilarity(stem, otherStem) >= minStemSimilarity
	}))
}

func containsStem(outer, inner string) bool {
	return outer == inner || (len(inner) >= minContainedStemLength && strings.Contains(outer, inner))
}

// measureRepetition is 1 when another row repeats the phrase.
func measureRepetition(p phrase, label *nameContext) float64 {
	stem := p.tokens.getRoasterStem()
	isDistinctive := len(stem) >= minContainedStemLength && p.tokens.hasUnknownWord()
	return toUnit(isDistinctive && slices.ContainsFunc(label.rows, func(other *row) bool {
		return other.kind != kindWebAddress && !slices.Contains(p.rows, other) && strings.Contains(other.tokens.getRoasterStem(), stem)
	}))
}
