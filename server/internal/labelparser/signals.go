package labelparser

// signal is one measurable property of a phrase, from 0 to 1, with its weight in log-odds for
// each of the two names. The weights were fitted to labelled photos; see docs/scanning.md.
type signal struct {
	measure        func(phrase, *nameContext) float64
	roasterWeight  float64
	beanNameWeight float64
}

// The score of a phrase without any signal. "No name is printed" scores 0.
const (
	roasterBaseScore  = -4.4
	beanNameBaseScore = -2.7
)

// The weights of a name's similarity to one in the catalog.
const (
	knownRoasterWeight  = 9.0
	knownBeanNameWeight = 6.0
)

var signals = []signal{
	// Typography and position.
	{measureSize, 3.4, 6.6},
	{measureOutsize, 2.6, 0},
	{measureSubtitle, -2.1, -1.6},
	{measureIsolation, 1.8, -0.7},
	{measureTopPosition, 2.2, -0.2},
	{measureBottomPosition, 1.2, -1},
	{measureIllegibility, -2.3, -3.5},
	{measureTilt, -0.6, -1.8},
	{measureIncompleteBlock, -2.1, -1.8},
	{measureIncompleteRow, -1.6, -1.6},
	{measureListPosition, -1.3, -2.3},
	{measureInnerPunctuation, -2.1, -1.3},
	{measureSizeContrast, -3, -2.4},
	{measureDetailRow, -2, -1.1},
	{measureSeparateNames, -1.1, -1.1},
	{measureRowGap, -1, -0.4},

	// The surrounding text.
	{measureAdjacentRoasterWord, 4.6, -3},
	{measureAdjacentCompanyWord, 3.5, -1.9},
	{measureAdjacentTagline, 1.6, -0.2},
	{measureAdjacentOrigin, -0.7, 0.8},
	{measureNearbyCountry, -0.2, 0.9},
	{measureCountryBesideName, 0, -1.5},
	{measureNearbyDetails, -1.6, 1.7},
	{measureWebAddressMatch, 4.7, -3},
	{measureRedundantWebAddress, -4.5, 0},
	{measureMisreadCopy, -2.4, -2.2},
	{measureRepetition, 0.4, 0.5},

	// The kind of row.
	{measureRowKind(kindWebAddress), 4.5, -6},
	{measureRowKind(kindSentence), -3, -3},
	{measureRowKind(kindFlavors), -3, -2.7},
	{measureField(fieldRoaster), 5, -3},
	{measureField(fieldName, fieldFarm), -3, 1},
	{measureField(fieldProducer), -3, -0.6},
	{measureField(fieldOrigin, fieldRegion), -3, -2.6},

	// The words of the phrase.
	{measureProperName, 0.5, 1.2},
	{measureSentenceCase, -2.1, -2},
	{measureCompanyAffix, 2.8, -0.7},
	{measureBrandStyle, 1.1, -1},
	{measureByline, -1.5, -3.7},
	{measureOnly(categoryCountry), -1.2, -1.7},
	{measureCategory(categoryRoasterWord), 4.8, -5},
	{measureCategory(categoryCompanyWord), -0.5, -1.3},
	{measureCategory(categoryCountry), -4, -0.3},
	{measureCategory(categoryRegion), -2.3, -0.4},
	{measureCategory(categoryVariety), -3, 0.7},
	{measureCategory(categoryProcess), -3, -0.4},
	{measureCategory(categoryFarmWord), -1.4, 1.5},
	{measureCategory(categoryProductWord), -2, 1.9},
	{measureCategory(categorySentenceWord), -1.9, -1.8},
	{measureCategory(categoryGenericWord, categoryRoastLevel), -2.1, -0.2},
	{measureShare(categoryGenericWord, categoryRoastLevel, categoryKey, categoryMonth), -2, -1.5},
	{measureShare(categoryFlavor), -1.6, -1.2},
	{measureShare(categoryPlace), -2, -2},
	{measureNumericShare, -2.8, -3},
	{measureShortness, -1.9, -2.8},
	{measureWordiness, -2.1, -1},
}
