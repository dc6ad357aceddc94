package labelparser_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"peaberry/internal/labelparser"
)

// layoutCase is a column of lines and the name expected from it.
type layoutCase struct {
	lines    []labelparser.Line
	expected string
}

func buildLayoutCase(expected string, lines ...labelparser.Line) layoutCase {
	return layoutCase{lines, expected}
}

func TestRoasterBelowTheBeanName(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]layoutCase{
		"suffix in the same row":    buildLayoutCase("Gable Roastery", buildBody("GABLE ROASTERY")),
		"suffix joined to the name": buildLayoutCase("Gable Roasters", buildBody("GABLEROASTERS")),
		"suffix in rows below": buildLayoutCase("Gable Coffee Roasters",
			buildHeading("GABLE"), buildBody("COFFEE"), buildBody("ROASTERS")),
		"misread suffix": buildLayoutCase("Gable Coffee Roasters",
			buildHeading("GABLE"), setConfidence(buildBody("COEEEE KOASTLRS"), 0.7)),
		"cut-off suffix":          buildLayoutCase("Gable Coffee", buildHeading("GABLE"), buildHeading("COFF")),
		"prefix in the row above": buildLayoutCase("Caffè Ottavio", buildHeading("CAFFE"), buildHeading("OTTAVIO")),
		"name in two rows": buildLayoutCase("Pilot Light Roasters",
			buildHeading("PILOT"), buildHeading("LIGHT"), buildBody("ROASTERS")),
		"address after the suffix":  buildLayoutCase("Gable Roasters", buildBody("GABLE ROASTERS Denver")),
		"description with a suffix": buildLayoutCase("Gable", buildHeading("GABLE"), buildBody("Alpine Coffee Roasters")),
		"founding year":             buildLayoutCase("Gable", buildHeading("GABLE"), buildBody("SINCE 1987")),
		"roasted by":                buildLayoutCase("Gable", buildBody("Roasted by Gable")),
		"web address":               buildLayoutCase("Gable Coffee", buildBody("www.gablecoffee.com")),
		"social media handle":       buildLayoutCase("Gable Roasters", buildBody("@gableroasters")),
		"name within a web address": buildLayoutCase("Pilot Light",
			buildHeading("PILOT LIGHT"), buildGap(), buildBody("drinkpilotlight.com")),
		"logo misread, address not": buildLayoutCase("Fernhollow",
			setConfidence(buildHeading("Fennhallow"), 0.8), buildGap(), buildBody("fernhollow.com")),
		"address of a mail provider": buildLayoutCase("", buildBody("info@gmail.com")),
		"only where it was roasted":  buildLayoutCase("", buildLine("Specialty coffee roasted in Dalarna", 30)),
		"only packaging text":        buildLayoutCase("", buildHeading("WHOLE BEAN COFFEE")),
	} {
		beanLines := []labelparser.Line{buildHeading("KARIMU"), buildBody("Kenya"), buildBody("Washed"), buildGap()}

		actual := extractColumn(append(beanLines, testCase.lines...)...)

		assert.Equal(t, testCase.expected, getFilledValue(actual.Roaster), name)
	}
}

func TestBareLogoIsTheHeadingThatStandsApartFromTheDetails(t *testing.T) {
	t.Parallel()

	actual := extractColumn(buildHeading("GABLE"), buildGap(), buildHeading("KARIMU"), buildBody("Plum, Cocoa"))

	assert.Equal(t, "Gable", getFilledValue(actual.Roaster))
}

func TestOutsizeLogoDoesNotHideASmallBeanName(t *testing.T) {
	t.Parallel()

	actual := extractColumn(buildLine("GABLE", 300), buildGap(), buildBody("NIGHT FERRY"), buildBody("Plum, Cocoa"))

	assert.Equal(t, "Night Ferry", getFilledValue(actual.BeanName))
}

func TestOneHeadingFillsAtMostOneName(t *testing.T) {
	t.Parallel()

	actual := extractColumn(buildHeading("FERNHOLLOW"))

	assert.False(t, actual.Roaster.IsConfident() && actual.BeanName.IsConfident())
}

func TestCandidatesOfferEachHeadingAndNoDetails(t *testing.T) {
	t.Parallel()

	actual := extractColumn(
		buildHeading("GABLE"), buildGap(), buildHeading("KARIMU"), buildBody("Region: Nyeri"), buildBody("Washed"),
		buildBody("Plum, Cane Sugar"), buildBody("28 May 2026"), buildBody("250 g"),
	)

	assert.Equal(t, []string{"Gable", "Karimu"}, actual.RoasterCandidates)
	assert.Equal(t, []string{"Karimu", "Gable"}, actual.BeanNameCandidates)
}

func TestSuffixDoesNotDescribeANearerNameUnderACountry(t *testing.T) {
	t.Parallel()

	actual := extractColumn(buildHeading("GABLE"), buildGap(), buildBody("COFFEE ROASTERS"), buildBody("KENYA"), buildHeading("KARIMU"))

	assert.Equal(t, "Gable", getFilledValue(actual.Roaster))
}

func TestRoasterKeyOutweighsAHeading(t *testing.T) {
	t.Parallel()

	actual := extractColumn(buildHeading("KARIMU"), buildBody("Kenya"), buildBody("Roasted by Gable"), buildBody("Process: Washed"))

	assert.Equal(t, "Gable", actual.Roaster.Value)
}

func TestSloganAtTheTopIsNotTheRoaster(t *testing.T) {
	t.Parallel()

	actual := extractColumn(buildLine("WE MAKE MORNINGS BETTER", 30), buildGap(), buildLine("KARIMU", 30), buildBody("Kenya"))

	assert.Empty(t, getFilledValue(actual.Roaster))
}
