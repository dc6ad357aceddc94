package scan

import (
	"peaberry/internal/labelparser"
	"peaberry/internal/text"
)

const maxAlternativeCount = 4

// Result is the outcome of a scan.
type Result struct {
	labelparser.Fields
	HasText  bool   `json:"hasText"`
	ImageKey string `json:"-"`
}

// ComputeConfidence returns the mean confidence of the fields that are filled in, or 0 if none is.
func (r Result) ComputeConfidence() float64 {
	sum, filledCount := 0.0, 0
	for _, confidence := range []float64{
		r.Roaster.Confidence, r.BeanName.Confidence, r.OriginCountry.Confidence, r.OriginRegion.Confidence,
		r.Process.Confidence, r.RoastLevel.Confidence, r.RoastDate.Confidence, r.WeightG.Confidence,
	} {
		if confidence >= labelparser.MinConfidence {
			sum += confidence
			filledCount++
		}
	}
	return sum / float64(max(filledCount, 1))
}

// ListRoasterAlternatives returns up to 4 readings other than the one that is filled in, best first.
func (r Result) ListRoasterAlternatives() []string {
	return listAlternatives(r.Roaster, r.RoasterCandidates)
}

// ListBeanNameAlternatives returns up to 4 readings other than the one that is filled in, best first.
func (r Result) ListBeanNameAlternatives() []string {
	return listAlternatives(r.BeanName, r.BeanNameCandidates)
}

func listAlternatives(field labelparser.Field[string], candidates []string) []string {
	alternatives := []string{}
	isListed := map[string]bool{text.NameKey(field.Value): field.IsConfident()}
	for _, candidate := range candidates {
		if key := text.NameKey(candidate); !isListed[key] && len(alternatives) < maxAlternativeCount {
			isListed[key] = true
			alternatives = append(alternatives, candidate)
		}
	}
	return alternatives
}
