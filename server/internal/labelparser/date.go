package labelparser

import (
	"regexp"
	"slices"
	"strings"
	"time"
)

var (
	letterRunPattern = regexp.MustCompile(`\p{L}{3,}`)
	ordinalPattern   = regexp.MustCompile(`(?i)(\d)(?:st|nd|rd|th|er)\b|\b(?:de|of)\b`)
	// A rubber stamp spaces the two digits of the day apart.
	spacedDayPattern = regexp.MustCompile(`^([0-3]) (\d ?<)|([-./][0-3]) (\d)$`)
	// OCR reads a slash as "1" and a zero as "O".
	slashPattern = regexp.MustCompile(`\b(\d\d)1(\d\d/)|\b(\d\d/\d\d)1(\d\d)`)
	zeroPattern  = regexp.MustCompile(`(\d|\b)[Oo](\d)|(\d)[Oo]\b`)
)

// dateFormat is a pattern over text in which normalizeDateText has replaced month names by "<number>".
type dateFormat struct {
	pattern *regexp.Regexp
	// isOrderAmbiguous is true when day and month may be swapped.
	isOrderAmbiguous bool
}

func newDateFormat(layout string, isOrderAmbiguous bool) dateFormat {
	expression := strings.NewReplacer(
		"YYYY", `(?P<year>20\d\d)`,
		"YY", `(?P<year>20\d\d|\d\d)`,
		"MMM", `<(?P<month>\d\d?)>`,
		"MM", `(?P<month>\d\d?)`,
		"DD", `(?P<day>\d\d?)`,
		"/", `(?: ?[-./·|] ?| )`,
		"_", `[-./, ']{0,3}`,
	).Replace(layout)
	return dateFormat{regexp.MustCompile(`(?:^|\D)` + expression + `(?:\D|$)`), isOrderAmbiguous}
}

var dateFormats = []dateFormat{
	newDateFormat("YYYY/MM/DD", false),
	newDateFormat("YYYY_MMM_DD", false),
	newDateFormat("DD_MMM_YY", false),
	newDateFormat("MMM_DD_YYYY", false),
	newDateFormat("MMM_DD,?/YY", false),
	newDateFormat("DD/MM/YY", true),
}

// printedDate holds the valid readings of one date, the preferred one first.
type printedDate []time.Time

// parseDates returns the complete dates in lineText. A line has one date format.
func parseDates(lineText string, isMonthFirst bool) []printedDate {
	normalized := normalizeDateText(lineText)
	for _, format := range dateFormats {
		var dates []printedDate
		for _, match := range format.pattern.FindAllStringSubmatch(normalized, -1) {
			if date := format.readMatch(match, isMonthFirst); len(date) > 0 {
				dates = append(dates, date)
			}
		}
		if len(dates) > 0 {
			return dates
		}
	}
	return nil
}

func normalizeDateText(lineText string) string {
	normalized := letterRunPattern.ReplaceAllStringFunc(lineText, func(word string) string {
		if month, isMonth := newToken(word, "").findTerm(categoryMonth); isMonth {
			return "<" + month.value + ">"
		}
		return word
	})
	normalized = ordinalPattern.ReplaceAllString(normalized, "$1")
	normalized = zeroPattern.ReplaceAllString(normalized, "${1}${3}0${2}")
	normalized = slashPattern.ReplaceAllString(normalized, "$1$3/$2$4")
	return spacedDayPattern.ReplaceAllString(normalized, "$1$2$3$4")
}

func (f dateFormat) readMatch(match []string, isMonthFirst bool) printedDate {
	year, month, day := match[f.pattern.SubexpIndex("year")], match[f.pattern.SubexpIndex("month")], match[f.pattern.SubexpIndex("day")]
	layouts := []string{"2006 1 2"}
	if f.isOrderAmbiguous {
		layouts = append(layouts, "2006 2 1")
	}
	if isMonthFirst {
		slices.Reverse(layouts)
	}
	var readings printedDate
	for _, layout := range layouts {
		// Parse rejects a month or a day that does not exist.
		if date, err := time.Parse(layout, "20"+year[len(year)-2:]+" "+month+" "+day); err == nil {
			readings = append(readings, date)
		}
	}
	return readings
}
