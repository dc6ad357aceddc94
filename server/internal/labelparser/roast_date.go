package labelparser

import (
	"regexp"
	"slices"
	"time"
)

const (
	maxRoastAgeYears = 10
	// maxTimeZoneOffset allows today's date in the time zone that is furthest ahead of UTC.
	maxTimeZoneOffset = 14 * time.Hour
	// maxDateKeyGap is in multiples of the type height. Stamps often miss their printed box.
	maxDateKeyGap = 3.0
)

// A time with seconds belongs to a camera's watermark.
var timestampPattern = regexp.MustCompile(`\d:\d\d:\d\d`)

// extractRoastDate reads the roast date. Of equally likely dates it takes the earliest, as the
// other one is the best-before date.
func extractRoastDate(rows []*row, options Options) Field[time.Time] {
	isPlausible := func(date time.Time) bool {
		return !date.After(options.Now.Add(maxTimeZoneOffset)) && date.After(options.Now.AddDate(-maxRoastAgeYears, 0, 0))
	}
	var readings []Field[time.Time]
	for _, current := range rows {
		for _, date := range parseDates(current.Text, options.IsMonthFirst) {
			if index := slices.IndexFunc(date, isPlausible); index >= 0 {
				readings = append(readings, Field[time.Time]{date[index], rateRoastDate(current, rows)})
			}
		}
	}
	slices.SortStableFunc(readings, func(a, b Field[time.Time]) int { return a.Value.Compare(b.Value) })
	return selectBest(readings)
}

func rateRoastDate(dateRow *row, rows []*row) float64 {
	keyRow := dateRow
	if !mentionsDateKey(dateRow) {
		keyRow = findNearestRow(dateRow, rows, mentionsDateKey)
	}
	switch {
	case len(dateRow.tokens.selectField(fieldRoastDate, fieldRoastLevel)) > 0:
		return confidenceKeyed
	case len(dateRow.tokens.selectField(fieldExpiryDate, fieldHarvestDate)) > 0:
		return 0
	case dateRow.isWithin(keyRow, maxDateKeyGap) && mentionsRoastKey(keyRow):
		return confidencePrinted
	case dateRow.isWithin(keyRow, maxDateKeyGap) || timestampPattern.MatchString(dateRow.Text):
		return 0
	case keyRow != nil && !slices.ContainsFunc(rows, mentionsRoastKey):
		return confidenceDoubtful
	default:
		return confidenceInferred
	}
}

func mentionsDateKey(r *row) bool {
	return mentionsRoastKey(r) || r.tokens.mentionsKey(fieldExpiryDate)
}

// mentionsRoastKey includes the roast level's keys, because a bare "Roast" introduces either field.
func mentionsRoastKey(r *row) bool {
	return r.tokens.mentionsKey(fieldRoastDate) || r.tokens.mentionsKey(fieldRoastLevel)
}
