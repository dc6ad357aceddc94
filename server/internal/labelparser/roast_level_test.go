package labelparser_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestExtractRoastLevel(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]bodyCase[string]{
		"a phrase":                 {[]string{"LIGHT ROAST"}, "light"},
		"a style":                  {[]string{"French Roast"}, "dark"},
		"between two levels":       {[]string{"Medium-Dark Roast"}, "dark"},
		"another language":         {[]string{"Tueste: Medio"}, "medium"},
		"part of a name":           {[]string{"Northern Light"}, ""},
		"part of a flavor":         {[]string{"Dark Chocolate"}, ""},
		"the value of another key": {[]string{"Acidity: Medium Roast: Light"}, "light"},
		"a scale":                  {[]string{"Roast: Light / Medium / Dark"}, ""},
	} {
		assert.Equal(t, testCase.expected, getFilledValue(extractBody(testCase.texts...).RoastLevel), name)
	}
}

func TestEndOfARoastScaleIsNotTheRoastLevel(t *testing.T) {
	t.Parallel()

	actual := extractLines(buildCell("Roast Level", 0, 0), buildCell("Light", 0, 25), buildCell("Dark", 300, 25))

	assert.Empty(t, getFilledValue(actual.RoastLevel))
}
