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
	roasterBaseScore  = -2.0
	beanNameBaseScore = -1.5
)

// The weights of a name's similarity to one in the catalog.
const (
	knownRoasterWeight  = 9.0
	knownBeanNameWeight = 6.0
)

var signals = []signal{
	// Typography and position.
	{measureSize, 3, 4},
	{measureTopPosition, 1.5, 0},
	{measureBottomPosition, 0.7, -0.7},
	{measureIllegibility, -2, -3},
	{measureTilt, 0, -1.5},
	{measureIncompleteBlock, -2, -1.5},
	{measureIncompleteRow, -1.5, -1},
	{measureInnerPunctuation, -2, -1},
	{measureSizeContrast, -3, -2.5},
	{measureRowGap, -1, -1},

	// The surrounding text.
	{measureAdjacentRoasterWord, 5, -3},
	{measureAdjacentCompanyWord, 3.5, -2},
	{measureAdjacentTagline, 2, -0.5},
	{measureAdjacentOrigin, -1, 1.5},
	{measureNearbyDetails, -1, 1.5},
	{measureWebAddressMatch, 4.5, -3},
	{measureRepetition, 0.5, 0.5},

	// The kind of row.
	{measureRowKind(kindWebAddress), 4, -6},
	{measureRowKind(kindSentence), -3, -3},
	{measureRowKind(kindFlavors), -3, -3},
	{measureField(fieldRoaster), 5, -3},
	{measureField(fieldName, fieldFarm), -3, 1},
	{measureField(fieldProducer), -3, -0.5},
	{measureDetailField, -3, -2.5},

	// The words of the phrase.
	{measureUnknownWord, 1, 1},
	{measureCategory(categoryRoasterWord), 5, -5},
	{measureCategory(categoryCompanyWord), 2, -2},
	{measureCategory(categoryCountry), -4, 0.7},
	{measureCategory(categoryRegion), -2.5, 0},
	{measureCategory(categoryVariety), -3, 0.3},
	{measureCategory(categoryProcess), -3, -0.7},
	{measureCategory(categoryFarmWord), -1.5, 1.5},
	{measureCategory(categoryProductWord), -2, 1.8},
	{measureCategory(categorySentenceWord), -2, -2},
	{measureCategory(categoryGenericWord, categoryRoastLevel), -2, -1},
	{measureShare(categoryGenericWord, categoryRoastLevel, categoryKey, categoryMonth), -2, -2},
	{measureShare(categoryFlavor), -1.5, -1.5},
	{measureShare(categoryPlace), -2, -2},
	{measureNumericShare, -3, -3},
	{measureShortness, -1.5, -2.5},
	{measureWordiness, -2, -1},
}
