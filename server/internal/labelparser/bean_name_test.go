package labelparser_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"peaberry/internal/labelparser"
)

func extractBeanName(lines ...labelparser.Line) string {
	logo := []labelparser.Line{buildHeading("GABLE"), buildBody("COFFEE"), buildBody("ROASTERS"), buildGap()}
	return getFilledValue(extractColumn(append(logo, lines...)...).BeanName)
}

func TestBeanNameExtent(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]layoutCase{
		"two rows":                     buildLayoutCase("Night Ferry", buildHeading("NIGHT"), buildHeading("FERRY")),
		"not its subtitle":             buildLayoutCase("Karimu", buildHeading("KARIMU"), buildBody("Aline Uwase")),
		"not the details in its block": buildLayoutCase("El Mirador", buildBody("El Mirador"), buildBody("Huila"), buildBody("Caturra")),
		"not its country":              buildLayoutCase("Karimu", buildHeading("KENYA | KARIMU")),
		"not its weight":               buildLayoutCase("Karimu", buildHeading("KARIMU 250g")),
		"a region with its country":    buildLayoutCase("Kenya Kirinyaga", buildBody("KENYA"), buildHeading("KIRINYAGA")),
		"a larger first word":          buildLayoutCase("Espresso Notturno", buildHeading("ESPRESSO"), buildLine("NOTTURNO", 32)),
		"not a smaller method":         buildLayoutCase("Karimu", buildLine("ESPRESSO", 30), buildHeading("KARIMU")),
		"a smaller farm word":          buildLayoutCase("Sítio Aurora", buildLine("SITIO", 30), buildHeading("AURORA")),
		"a smaller last word":          buildLayoutCase("Harbor Blend", buildHeading("HARBOR"), buildLine("BLEND", 30)),
	} {
		assert.Equal(t, testCase.expected, extractBeanName(testCase.lines...), name)
	}
}

func TestBeanNameChoice(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]layoutCase{
		"over larger packaging text": buildLayoutCase("Karimu", buildHeading("WHOLE BEAN COFFEE"), buildBody("KARIMU")),
		"over a larger country":      buildLayoutCase("Karimu", buildHeading("KENYA"), buildLine("KARIMU", 30)),
		"over a brewing method": buildLayoutCase("Karimu",
			buildHeading("ESPRESSO"), buildGap(), buildHeading("KARIMU"), buildBody("Kenya")),
		"over a list of places":  buildLayoutCase("Karimu", buildBody("Gikambo, Kenya"), buildBody("Karimu")),
		"over a cut-off process": buildLayoutCase("Karimu", buildBody("Natur"), buildGap(), buildBody("Karimu")),
		"over flavors":           buildLayoutCase("Karimu", buildBody("Plum, Starfruit, Cocoa"), buildBody("Karimu")),
		"over a slogan":          buildLayoutCase("Karimu", buildBody("WE MAKE MORNINGS BETTER"), buildGap(), buildBody("KARIMU")),
		"over a marketing claim": buildLayoutCase("Burundi", buildHeading("BURUNDI"), buildBody("Bird Friendly")),
		"over its grower":        buildLayoutCase("Night Ferry", buildHeading("Night Ferry"), buildLine("by Finca Aurora", 36)),
		"over an unlisted key":   buildLayoutCase("Karimu", buildBody("Torkning: Upphojda Baddar"), buildGap(), buildBody("Karimu")),
		"over illegible text": buildLayoutCase("Karimu",
			setConfidence(buildHeading("XQRTV"), 0.65), buildGap(), buildHeading("KARIMU")),
		"the heading near a country": buildLayoutCase("Karimu",
			buildHeading("VOYAGER"), buildGap(), buildGap(), buildHeading("KARIMU"), buildBody("Kenya")),
		"a farm without a heading": buildLayoutCase("El Mirador", buildBody("Farm: El Mirador"), buildBody("Producer: Aline Uwase")),
		"a country without a name": buildLayoutCase("Burundi", buildHeading("BURUNDI"), buildBody("Plum, Cocoa")),
		"flavors in display type":  buildLayoutCase("Peach Candy", buildHeading("PEACH CANDY"), buildBody("Washed")),
		"none printed":             buildLayoutCase("", buildBody("100% Arabica"), buildBody("250 g")),
	} {
		assert.Equal(t, testCase.expected, extractBeanName(testCase.lines...), name)
	}
}

func TestNameFormat(t *testing.T) {
	t.Parallel()
	for printed, expected := range map[string]string{
		"LOMA DE LA PAZ":   "Loma de La Paz",
		"SITIO BONITO":     "Sítio Bonito",
		"KARIMU AA":        "Karimu AA",
		"KIGEMBE CWS":      "Kigembe CWS",
		"L'AURORE":         "L'Aurore",
		"SAILOR'S DELIGHT": "Sailor's Delight",
		"McAdam Blend":     "McAdam Blend",
		"lnkwell":          "Inkwell",
		"MIRAD0R":          "Mirador",
		"NiGHT FeRRY":      "Night Ferry",
	} {
		assert.Equal(t, expected, extractBeanName(buildHeading(printed)))
	}
}

func TestWordsThatOCRSplitFormOneName(t *testing.T) {
	t.Parallel()

	actual := extractLines(buildCell("MIRADOR", 18, 0), buildCell("EL", 0, 1), buildCell("Peru", 0, 25))

	assert.Equal(t, "El Mirador", getFilledValue(actual.BeanName))
}

func TestCharacterThatOverlappingBoxesBothReadAppearsOnce(t *testing.T) {
	t.Parallel()

	actual := extractLines(buildCell("MIRA", 0, 0), buildCell("ADOR", 20, 0), buildCell("Peru", 0, 25))

	assert.Equal(t, "Mirador", getFilledValue(actual.BeanName))
}

func TestRowThatEndsInAConnectorContinuesInTheNext(t *testing.T) {
	t.Parallel()

	actual := extractColumn(
		buildLine("Gable Coffee", 100), buildHeading("RED CATURRA by"), buildHeading("ALINE UWASE"), buildGap(),
		buildBody("Farm: Aurora"), buildBody("Process: Washed"),
	)

	assert.Equal(t, "Red Caturra by Aline Uwase", getFilledValue(actual.BeanName))
}

func TestMisreadCopyOfTheRoasterIsNotTheBeanName(t *testing.T) {
	t.Parallel()

	actual := extractColumn(buildHeading("FERNHOLLOW ROASTERS"), buildGap(), buildHeading("FERNHOLLQW"), buildBody("Plum, Cocoa"))

	assert.Empty(t, getFilledValue(actual.BeanName))
}

func TestBarelyLegibleBeanNameIsOnlyACandidate(t *testing.T) {
	t.Parallel()

	actual := extractColumn(buildHeading("GABLE ROASTERS"), buildGap(), setConfidence(buildHeading("KARIMV"), 0.8), buildBody("Washed"))

	assert.Empty(t, getFilledValue(actual.BeanName))
	assert.Contains(t, actual.BeanNameCandidates, "Karimv")
}

func TestVocabularyConfirmsABarelyLegibleBeanName(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "Kirinyaga", extractBeanName(setConfidence(buildHeading("KIRINYAGA"), 0.8), buildBody("Washed")))
}

func TestHeadingThatIsRepeatedBesideTheOriginIsTheBeanName(t *testing.T) {
	t.Parallel()
	extractBeside := func(detail string) labelparser.Field[string] {
		return extractColumn(
			buildHeading("VOYAGER"), buildGap(), buildHeading("KARIMU"), buildGap(), buildGap(), buildHeading("GABLE"), buildGap(),
			buildLine("Karimu", 10), buildLine(detail, 10),
		).BeanName
	}

	actual := extractBeside("Nyeri")

	assert.Equal(t, "Karimu", getFilledValue(actual))
	assert.Greater(t, actual.Confidence, extractBeside("250 g").Confidence+0.05)
}
