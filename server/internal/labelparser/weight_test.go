package labelparser_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestExtractWeight(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]float64{
		"250g":                            250,
		"Peso neto: 500 gramos":           500,
		"227 ge":                          227,
		"1 KG":                            1000,
		"0,25 kg":                         250,
		"1.000 g":                         1000,
		"NET WT 12 OZ":                    340,
		"NET WT 120Z":                     340,
		"2 lbs":                           907,
		"10.5 oz / 300 g":                 300,
		"1/2 lb":                          0,
		"250g 500g 1kg":                   0,
		"Dose 18 g":                       0,
		"Pour 300 g over your filter now": 0,
		"1900 masl":                       0,
	} {
		assert.InDelta(t, expected, getFilledValue(extractBody(text).WeightG), 0, text)
	}
}

func TestIllegibleWeightIsFilledOnlyIfItIsACommonSize(t *testing.T) {
	t.Parallel()

	assert.True(t, extractColumn(setConfidence(buildBody("340 g"), 0.8)).WeightG.IsConfident())
	assert.False(t, extractColumn(setConfidence(buildBody("840 g"), 0.8)).WeightG.IsConfident())
}
