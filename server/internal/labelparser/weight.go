package labelparser

import (
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// Amounts outside this range are recipe doses or misread numbers.
const (
	minWeightG = 50
	maxWeightG = 5000
)

type weightUnit struct {
	pattern *regexp.Regexp
	grams   float64
}

func newWeightUnit(symbols string, grams float64) weightUnit {
	// The amount is not the denominator of a fraction. The trailing "e" is the estimated sign.
	return weightUnit{regexp.MustCompile(`(?i)(?:^|[^\d/]|\D/)(\d{1,4}(?:[.,]\d{1,3})?) ?(?:` + symbols + `)e?\b`), grams}
}

var (
	metricUnits = []weightUnit{newWeightUnit(`g|grs?|gms?|gram[a-z]{0,3}`, 1), newWeightUnit(`kg|kilos?`, 1000)}
	// OCR often reads the "O" of "OZ" as a zero.
	imperialUnits = []weightUnit{newWeightUnit(`[o0]z|ounces?`, 28.3495), newWeightUnit(`lbs?|pounds?`, 453.592)}

	commonWeightsG = []float64{100, 125, 150, 200, 227, 250, 283, 300, 340, 400, 454, 500, 907, 1000}

	thousandsPattern = regexp.MustCompile(`(?i)\b([1-9])[.,](\d{3} ?g)`)
)

// extractWeight reads the net weight in grams, from ounces or pounds only when no metric weight is legible.
func extractWeight(rows []*row) Field[float64] {
	if readings := readWeights(rows, metricUnits); len(readings) > 0 {
		return selectUnrivaled(readings)
	}
	return selectUnrivaled(readWeights(rows, imperialUnits))
}

func readWeights(rows []*row, units []weightUnit) []Field[float64] {
	var readings []Field[float64]
	for _, current := range rows {
		rowText := thousandsPattern.ReplaceAllString(current.Text, "$1$2")
		for _, unit := range units {
			for _, match := range unit.pattern.FindAllStringSubmatch(rowText, -1) {
				amount, err := strconv.ParseFloat(strings.Replace(match[1], ",", ".", 1), 64)
				if grams := math.Round(amount * unit.grams); err == nil && grams >= minWeightG && grams <= maxWeightG {
					readings = append(readings, Field[float64]{grams, rateWeight(current, grams)})
				}
			}
		}
	}
	return readings
}

func rateWeight(weightRow *row, grams float64) float64 {
	switch {
	case weightRow.Confidence < legibleConfidence && !slices.Contains(commonWeightsG, grams):
		return confidenceDoubtful
	case weightRow.tokens.mentionsKey(fieldWeight) || weightRow.tokens[0].field == fieldWeight:
		return confidenceKeyed
	// A weight inside a sentence is usually the water of a recipe.
	case weightRow.kind == kindSentence:
		return confidenceDoubtful
	default:
		return confidencePrinted
	}
}
