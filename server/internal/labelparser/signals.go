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
	roasterBaseScore  = -4.2
	beanNameBaseScore = -1.4
)

// The weights of a name's similarity to one in the catalog.
const (
	knownRoasterWeight  = 9.0
	knownBeanNameWeight = 6.0
)

var signals = []signal{
	// Typography and position.
	{measureSize, 3.5, 5.3},
	{measureIsolation, 2.4, -0.2},
	{measureTopPosition, 1.9, -0.2},
	{measureBottomPosition, 1.2, -0.9},
	{measureIllegibility, -2.7, -3.8},
	{measureTilt, -0.1, -1.6},
	{measureIncompleteBlock, -2.1, -2},
	{measureIncompleteRow, -1.5, -1.9},
	{measureInnerPunctuation, -2.1, -1.2},
	{measureSizeContrast, -2.7, -2.2},
	{measureDetailRow, -2, -1},
	{measureSeparateNames, -1, -1.1},
	{measureRowGap, -1, -0.1},

	// The surrounding text.
	{measureAdjacentRoasterWord, 4.2, -3},
	{measureAdjacentCompanyWord, 3.3, -2.3},
	{measureAdjacentTagline, 1.5, -0.1},
	{measureAdjacentOrigin, -0.9, 1.4},
	{measureNearbyDetails, -1.5, 1.6},
	{measureWebAddressMatch, 4.6, -3},
	{measureRepetition, 0.6, 0.3},

	// The kind of row.
	{measureRowKind(kindWebAddress), 4.3, -6},
	{measureRowKind(kindSentence), -3, -3},
	{measureRowKind(kindFlavors), -3, -3},
	{measureField(fieldRoaster), 5.1, -3},
	{measureField(fieldName, fieldFarm), -3, 0.9},
	{measureField(fieldProducer), -3, -0.6},
	{measureDetailField, -3, -2.5},

	// The words of the phrase.
	{measureProperName, 0.3, 1.5},
	{measureBrandStyle, 0.7, -0.6},
	{measureByline, -1.5, -2.3},
	{measureOnly(categoryCountry), -1, -1.4},
	{measureCategory(categoryRoasterWord), 5.1, -5},
	{measureCategory(categoryCompanyWord), 1.7, -1.9},
	{measureCategory(categoryCountry), -4, 0.2},
	{measureCategory(categoryRegion), -2.5, -0.6},
	{measureCategory(categoryVariety), -3, 0.5},
	{measureCategory(categoryProcess), -3, -0.2},
	{measureCategory(categoryFarmWord), -1.5, 1.8},
	{measureCategory(categoryProductWord), -2, 1.7},
	{measureCategory(categorySentenceWord), -2, -1.5},
	{measureCategory(categoryGenericWord, categoryRoastLevel), -1.9, -0.4},
	{measureShare(categoryGenericWord, categoryRoastLevel, categoryKey, categoryMonth), -1.8, -1.5},
	{measureShare(categoryFlavor), -1.7, -1.4},
	{measureShare(categoryPlace), -2, -2},
	{measureNumericShare, -2.8, -3},
	{measureShortness, -2, -2.9},
	{measureWordiness, -2.1, -1.4},
}
