package labelparser_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestExtractProcess(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]bodyCase[string]{
		"another language":                {[]string{"Aufbereitung: gewaschen"}, "washed"},
		"no key":                          {[]string{"Natural"}, "natural"},
		"the longest term wins":           {[]string{"Pulped Natural"}, "honey"},
		"anaerobic outranks drying":       {[]string{"Natural Anaerobic"}, "anaerobic"},
		"a listed process outranks other": {[]string{"Thermal Shock Washed"}, "washed"},
		"other":                           {[]string{"Wet-hulled"}, "other"},
		"honey with a key":                {[]string{"Process: Honey"}, "honey"},
		"honey among flavors":             {[]string{"Plum, Honey, Cocoa"}, ""},
		"honey in a column of flavors":    {[]string{"Plum", "Honey", "Cocoa"}, ""},
		"honey with a flavor key":         {[]string{"Notes: Honey"}, ""},
		"natural in a sentence":           {[]string{"We love its natural sweetness"}, ""},
		"natural flavoring":               {[]string{"With natural flavors"}, ""},
		"a choice of processes":           {[]string{"Washed / Natural"}, ""},
	} {
		assert.Equal(t, testCase.expected, getFilledValue(extractBody(testCase.texts...).Process), name)
	}
}
