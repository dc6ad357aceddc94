package labelparser

import "slices"

const (
	processAnaerobic = "anaerobic"
	processOther     = "other"
)

// extractProcess reads the process. An anaerobic fermentation outranks the drying method printed with it.
func extractProcess(rows []*row) Field[string] {
	var readings []Field[string]
	for _, process := range findMentions(rows, categoryProcess) {
		reading := Field[string]{process.value, rateProcess(process)}
		if reading.Value == processAnaerobic && reading.IsConfident() {
			return reading
		}
		readings = append(readings, reading)
	}
	// "Thermal shock washed" is washed.
	specific := slices.DeleteFunc(slices.Clone(readings), func(reading Field[string]) bool { return reading.Value == processOther })
	if best := selectUnrivaled(specific); best.IsConfident() {
		return best
	}
	return selectUnrivaled(readings)
}

func rateProcess(process mention) float64 {
	switch {
	case process.token.field == fieldProcess || process.getSegment().mentionsKey(fieldProcess):
		return confidenceKeyed
	case process.token.hasCategory(categoryFlavor) && isAmongFlavors(process):
		return 0
	case process.isAmbiguous && (process.row.kind == kindSentence || process.token.field == fieldRoastLevel):
		return confidenceDoubtful
	case process.row.kind == kindSentence || process.token.hasCategory(categoryFlavor):
		return confidenceInferred
	default:
		return confidencePrinted
	}
}

// isAmongFlavors tells the tasting note "honey" from the process.
func isAmongFlavors(process mention) bool {
	return process.token.field == fieldFlavor || process.row.tokens.countCategory(categoryFlavor) > 1 ||
		(len(process.row.tokens) == 1 && process.row.kind == kindFlavors)
}
