package scan_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"peaberry/internal/labelparser"
	"peaberry/internal/scan"
)

func TestConfidenceIsTheMeanOfTheFilledFields(t *testing.T) {
	t.Parallel()
	var result scan.Result
	result.Roaster.Confidence, result.WeightG.Confidence, result.BeanName.Confidence = 1, 0.6, 0.59

	assert.InDelta(t, 0.8, result.ComputeConfidence(), 1e-9)
}

func TestAlternativesAreFourDistinctReadingsBesideTheFilledOne(t *testing.T) {
	t.Parallel()
	var result scan.Result
	result.Roaster = labelparser.Field[string]{Value: "Alder", Confidence: 0.9}
	result.RoasterCandidates = []string{"Alder", "Birch", "BIRCH", "Cedar", "Dune", "Elm", "Fir"}

	assert.Equal(t, []string{"Birch", "Cedar", "Dune", "Elm"}, result.ListRoasterAlternatives())
}

func TestAlternativesOfAnEmptyFieldStartWithTheBestReading(t *testing.T) {
	t.Parallel()
	var result scan.Result
	result.BeanName = labelparser.Field[string]{Value: "Karimu", Confidence: 0.5}
	result.BeanNameCandidates = []string{"Karimu", "Nyeri"}

	assert.Equal(t, []string{"Karimu", "Nyeri"}, result.ListBeanNameAlternatives())
}
