package labelparser_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"peaberry/internal/labelparser"
)

func TestCompareRoasterNamesIgnoresBusinessWords(t *testing.T) {
	t.Parallel()

	assert.InDelta(t, 1, labelparser.CompareRoasterNames("The Fernhollow Coffee Co.", "FERNHOLLOW ROASTERS"), 0)
	assert.Less(t, labelparser.CompareRoasterNames("Fernhollow Coffee Roasters", "Gable Coffee Roasters"), 0.5)
}

func TestCompareRoasterNamesKeepsANameOfOnlyBusinessWords(t *testing.T) {
	t.Parallel()

	assert.InDelta(t, 1, labelparser.CompareRoasterNames("Coffee Works", "coffee works"), 0)
	assert.Less(t, labelparser.CompareRoasterNames("Coffee Works", "The Roastery"), 0.5)
}

func TestCompareBeanNamesRanksAShorterFormBelowAnEqualName(t *testing.T) {
	t.Parallel()

	assert.InDelta(t, 1, labelparser.CompareBeanNames("Peru El Mirador", "El Mirador"), 0)
	assert.InDelta(t, 0.8, labelparser.CompareBeanNames("Mirador", "Finca El Mirador Washed"), 0)
}
