package labelparser

import (
	"slices"
	"strings"
)

const (
	// A region outside the vocabulary cannot be corrected, so it must be short and clearly legible.
	minUnlistedRegionConfidence = 0.93
	maxUnlistedRegionTokenCount = 5
)

// extractOrigin reads the country and the region. A region that belongs to one country supplies it.
func extractOrigin(rows []*row) (country, region Field[string]) {
	country = extractCountry(rows)
	regionMentions := findMentions(rows, categoryRegion)
	if !country.IsConfident() {
		country = selectBest([]Field[string]{country, inferCountry(regionMentions)})
	}

	var readings []Field[string]
	for _, regionMention := range regionMentions {
		readings = append(readings, Field[string]{regionMention.spelling, rateRegion(regionMention, country)})
	}
	for _, current := range rows {
		readings = append(readings, readUnlistedRegion(current))
	}
	return country, selectBest(readings)
}

// extractCountry joins all countries with the strongest evidence, as a blend has several.
func extractCountry(rows []*row) Field[string] {
	var readings []Field[string]
	for _, countryMention := range findMentions(rows, categoryCountry) {
		readings = append(readings, Field[string]{countryMention.value, rateCountry(countryMention)})
	}
	confidence := selectBest(readings).Confidence
	readings = slices.DeleteFunc(readings, func(reading Field[string]) bool { return reading.Confidence < confidence })
	return Field[string]{strings.Join(listValues(readings), ", "), confidence}
}

func rateCountry(country mention) float64 {
	switch {
	case country.token.field == fieldOrigin || country.token.field == fieldRegion:
		return confidenceKeyed
	// "Colombia" is also a variety, and "Ethiopian" describes several.
	case country.token.field == fieldVariety || country.token.field == fieldRoastLocation:
		return confidenceDoubtful
	case country.isAmbiguous && len(country.getSegment()) > 1:
		return confidenceDoubtful
	case country.row.kind == kindSentence || country.row.tokens.countCategory(categoryVariety) > 1:
		return confidenceInferred
	default:
		return confidencePrinted
	}
}

func inferCountry(regionMentions []mention) Field[string] {
	var readings []Field[string]
	for _, region := range regionMentions {
		if countries := listCountriesOf(region); len(countries) == 1 && !region.isAmbiguous {
			readings = append(readings, Field[string]{countries[0], confidenceInferred})
		}
	}
	return selectUnrivaled(readings)
}

func listCountriesOf(region mention) []string {
	var countries []string
	for _, candidate := range region.token.terms {
		if candidate.category == categoryRegion {
			countries = append(countries, candidate.value)
		}
	}
	return countries
}

func rateRegion(region mention, country Field[string]) float64 {
	isKeyed := region.token.field == fieldRegion || region.token.field == fieldOrigin
	isInCountry := slices.Contains(listCountriesOf(region), country.Value)
	isPartOfName := len(region.getSegment().removeCategory(categoryRegion, categoryCountry)) > 0
	switch {
	case isKeyed && region.isAmbiguous:
		return confidenceInferred
	case isKeyed:
		return confidenceKeyed
	case !isInCountry, region.isAmbiguous && (isPartOfName || region.token.field != fieldNone):
		return confidenceDoubtful
	case isPartOfName:
		return confidenceInferred
	default:
		return confidencePrinted
	}
}

// readUnlistedRegion reads the value of a region key when the vocabulary lacks it.
func readUnlistedRegion(current *row) Field[string] {
	value := current.tokens.selectField(fieldRegion, fieldOrigin).removeCategory(categoryCountry)
	isPlaceName := value.hasUnknownWord() && len(value) <= maxUnlistedRegionTokenCount &&
		!value.hasCategory(categoryFlavor, categoryGenericWord, categorySentenceWord, categoryProcess, categoryVariety) &&
		!slices.ContainsFunc(value, (*token).isNumeric)
	if !isPlaceName || current.Confidence < minUnlistedRegionConfidence {
		return Field[string]{}
	}
	var names []string
	for _, segment := range value.splitBefore((*token).startsSegment) {
		names = append(names, formatName(segment))
	}
	return Field[string]{strings.Join(names, ", "), confidenceInferred}
}
