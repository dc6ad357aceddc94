package labelparser_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"peaberry/internal/labelparser"
)

func TestKnownRoasterCorrection(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		logo              labelparser.Line
		known             string
		expectsCorrection bool
	}{
		"accents and suffix":       {buildHeading("FERNHOLLOW"), "Fernhøllow Coffee Co.", true},
		"one misread character":    {buildHeading("FERNHOLLQW"), "Fernhollow", true},
		"an illegible logo":        {setConfidence(buildHeading("ERNHCLLQW"), 0.7), "Fernhollow", true},
		"inside a sentence":        {buildBody("We at Fernhollow roast every day"), "Fernhollow", true},
		"a legible other name":     {buildHeading("FERNWILLOW"), "Fernhollows", false},
		"a short name, one edit":   {buildHeading("WREN"), "Bren", false},
		"a generic name, one edit": {buildHeading("TOASTED COFFEE"), "Coffee Toaster", false},
		"a generic name in a text": {buildBody("We roast this for espresso"), "Espresso Lab", false},
	} {
		label := labelparser.Parse(stackLines(testCase.logo, buildGap(), buildHeading("KARIMU"), buildBody("Kenya")))

		actual := getFilledValue(label.Extract(labelparser.Options{KnownRoasters: []string{testCase.known}}).Roaster)

		assert.Equal(t, testCase.expectsCorrection, actual == testCase.known, "%s: roaster is %q", name, actual)
	}
}

func TestKnownBeanNameCorrection(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ printed, known, expected string }{
		"one misread character": {"PENA DORADR", "Peña Dorada", "Peña Dorada"},
		"another grade":         {"KARIMU AB", "Karimu AA", "Karimu AB"},
		"another lot number":    {"KIGEMBE 12", "Kigembe 13", "Kigembe 12"},
	} {
		lines := stackLines(buildHeading("GABLE ROASTERS"), buildGap(), buildHeading(testCase.printed), buildBody("Kenya"))

		actual := labelparser.Parse(lines).Extract(labelparser.Options{KnownBeanNames: []string{testCase.known}})

		assert.Equal(t, testCase.expected, getFilledValue(actual.BeanName), name)
	}
}

func TestKnownRoasterDecidesWhichHeadingIsTheBeanName(t *testing.T) {
	t.Parallel()
	label := labelparser.Parse(stackLines(buildHeading("QUILLON"), buildGap(), buildHeading("FERNHOLLOW")))

	actual := label.Extract(labelparser.Options{KnownRoasters: []string{"Fernhollow"}})

	assert.Equal(t, "Quillon", getFilledValue(actual.BeanName))
}

func TestKnownBeanNameConfirmsABarelyLegibleOne(t *testing.T) {
	t.Parallel()
	label := labelparser.Parse(stackLines(buildHeading("GABLE ROASTERS"), buildGap(), setConfidence(buildHeading("KARIMV"), 0.8)))

	actual := label.Extract(labelparser.Options{KnownBeanNames: []string{"Karimu"}})

	assert.Equal(t, "Karimu", getFilledValue(actual.BeanName))
}

func TestOwnRoasterCompletesAPartialLogo(t *testing.T) {
	t.Parallel()
	label := labelparser.Parse(stackLines(buildHeading("QUILLON"), buildGap(), buildHeading("KARIMU"), buildBody("Kenya")))
	for name, testCase := range map[string]struct{ own, expected string }{
		"a missing last word":  {"Quillon Bay Roasters", "Quillon Bay Roasters"},
		"a missing first word": {"Old Quillon", "Old Quillon"},
		"less than half":       {"Quillon Fernhollow", "Quillon"},
	} {
		actual := label.Extract(labelparser.Options{OwnRoasters: []string{testCase.own}})

		assert.Equal(t, testCase.expected, getFilledValue(actual.Roaster), name)
		assert.Contains(t, actual.RoasterCandidates, "Quillon", name)
	}
}
