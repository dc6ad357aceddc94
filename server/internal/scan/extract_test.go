package scan

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestIsMonthFirstLocale(t *testing.T) {
	t.Parallel()
	for locale, expected := range map[string]bool{
		"en-US": true, "es_US": true, "en-PH": true, "en-GB": false, "de-DE": false, "en": false, "": false, "not a locale": false,
	} {
		assert.Equal(t, expected, isMonthFirstLocale(locale), locale)
	}
}
