package labelparser

// signal is one measurable property of a phrase, from 0 to 1, with its weight in log-odds for
// each of the two names. The weights were fitted to model-labelled photos; see docs/scanning.md.
type signal struct {
	measure        func(phrase, *nameContext) float64
	roasterWeight  float64
	beanNameWeight float64
}

// The score of a phrase without any signal. "No name is printed" scores 0.
const (
	roasterBaseScore  = -4.6
	beanNameBaseScore = -2.9
)

// The weights of a name's similarity to one in the catalog.
const (
	knownRoasterWeight   = 9.0
	knownBeanNameWeight  = 6.0
	partialRoasterWeight = 1.0
)

// signals lists each measure with its weight for the roaster and its weight for the bean name.
var signals = []signal{
	// Size.
	{measureSize, 3.4, 6.7},
	{measureOutsize, 2.9, -0.1},
	{measureSubtitle, -2.1, -1.3},
	{measureCountryHeadline, 0, 3.3},

	// Position and legibility.
	{measureIsolation, 2.1, -1},
	{measureTopPosition, 2.5, -0.1},
	{measureBottomPosition, 1.1, -0.9},
	{measureIllegibility, -2.2, -3.7},
	{measureTilt, -0.1, -1.8},

	// Extent: whether the phrase is too little or too much of a name.
	{measureIncompleteBlock, -2, -2.1},
	{measureIncompleteRow, -1.9, -1.5},
	{measureListPosition, -1.2, -2.2},
	{measureInnerPunctuation, -2.1, -1.1},
	{measureSizeContrast, -2.9, -2.4},
	{measureDetailRow, -2, -1.2},
	{measureSeparateNames, -1.1, -1},
	{measureRowGap, -1.1, -0.6},

	// Suffix words and taglines around the phrase.
	{measureAdjacentRoasterWord, 4.1, -2.8},
	{measureAdjacentCompanyWord, 3.2, -1.8},
	{measureAdjacentTagline, 1.7, -0.2},

	// Distance to the origin and the other details.
	{measureAdjacentOrigin, -1, 0.8},
	{measureNearbyCountry, -0.1, 0.6},
	{measureCountryBesideName, 0, -1.6},
	{measureNearbyDetails, -1.5, 1.8},

	// Repetition, also in a web address.
	{measureWebAddressMatch, 4.7, -3},
	{measureRedundantWebAddress, -4.5, 0},
	{measureMisreadCopy, -2.2, -2.2},
	{measureRepetition, 0.6, 0.5},

	// The kind of row.
	{measureRowKind(kindWebAddress), 4.4, -6},
	{measureRowKind(kindSentence), -3, -3},
	{measureRowKind(kindFlavors), -3, -2.7},
	{measureField(fieldRoaster), 5, -3},
	{measureField(fieldName, fieldFarm), -3, 0.9},
	{measureField(fieldProducer), -3, -0.8},
	{measureField(fieldOrigin, fieldRegion), -3, -2.7},

	// The words of the phrase.
	{measureProperName, 0.5, 1},
	{measureMisreadBoilerplate, -2.2, -2.9},
	{measureSentenceCase, -2.1, -2},
	{measureCompanyAffix, 2.9, -0.7},
	{measureBrandStyle, 1, -0.8},
	{measureByline, -1.5, -3.7},
	{measureLocationList, -1, -1.1},
	{measureOnly(categoryGenericWord, categoryConnector, categoryKey), -1, -1.8},
	{measureOnly(categoryCountry), -1.3, -1.6},
	{measureCategory(categoryRoasterWord), 4.7, -5},
	{measureCategory(categoryCompanyWord), -0.4, -1.3},
	{measureCategory(categoryCountry), -3.9, -0.2},
	{measureCategory(categoryRegion), -2.5, -0.1},
	{measureCategory(categoryVariety), -3, 0.7},
	{measureCategory(categoryFarmWord), -1.3, 1.5},
	{measureCategory(categoryProductWord), -2, 1.9},
	{measureCategory(categorySentenceWord), -1.9, -1.8},
	{measureCategory(categoryGenericWord, categoryRoastLevel), -2.2, -0.2},
	{measureShare(categoryGenericWord, categoryRoastLevel, categoryKey, categoryMonth), -2, -1.4},
	{measureShare(categoryFlavor), -1.6, -1.2},
	{measureNumericShare, -2.8, -3},
	{measureShortness, -1.8, -2.9},
	{measureWordiness, -2, -1},
}

func toUnit(isPresent bool) float64 {
	if isPresent {
		return 1
	}
	return 0
}

func clampUnit(value float64) float64 {
	return min(max(value, 0), 1)
}
