package labelparser_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"peaberry/internal/labelparser"
)

func formatRoastDate(fields labelparser.Fields) string {
	if !fields.RoastDate.IsConfident() {
		return ""
	}
	return fields.RoastDate.Value.Format(time.DateOnly)
}

func TestRoastDateFormats(t *testing.T) {
	t.Parallel()
	for _, printed := range []string{
		"20/05/2026", "20.5.26", "20-05-26", "20 05 2026", "5/20/26", "2026-05-20", "2026.5.20", "2O/O5/2O26",
		"20105/26", "20/0512026", "2026-05-2 0",
		"20 May 2026", "20MAY26", "2 0 MAY 2026", "20th May '26", "May 20, 2026", "20 de mayo de 2026", "20. Mai 2026",
	} {
		assert.Equal(t, "2026-05-20", formatRoastDate(extractBody("Roast date", printed)), printed)
	}
}

func TestExtractRoastDate(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]bodyCase[string]{
		"no key":                          {[]string{"20/05/2026"}, "2026-05-20"},
		"the earlier of two without keys": {[]string{"20/05/2026", "20/02/2026"}, "2026-02-20"},
		"beside a best-before date":       {[]string{"Best before 20/05/2026", "Roasted on 20/02/2026"}, "2026-02-20"},
		"beside a harvest date":           {[]string{"Harvest: 20/11/2025", "Roasted: 20/02/2026"}, "2026-02-20"},
		"only a best-before date":         {[]string{"Best before", "20/05/2026"}, ""},
		"joined to a best-before key":     {[]string{"BEST BEFORE20/05/2026"}, ""},
		"today":                           {[]string{"Roasted 15/06/2026"}, "2026-06-15"},
		"today in a later time zone":      {[]string{"Roasted 16/06/2026"}, "2026-06-16"},
		"in the future":                   {[]string{"Roasted 20/07/2026"}, ""},
		"in the future if day-first":      {[]string{"Roasted 05/12/2026"}, "2026-05-12"},
		"implausibly old":                 {[]string{"Roasted 20/05/2006"}, ""},
		"a day that does not exist":       {[]string{"Roasted 30/02/2026"}, ""},
		"no day":                          {[]string{"Roasted May 2026"}, ""},
		"a camera watermark":              {[]string{"20/05/2026 09:41:07"}, ""},
	} {
		assert.Equal(t, testCase.expected, formatRoastDate(extractBody(testCase.texts...)), name)
	}
}

func TestAmbiguousRoastDateFollowsTheDateOrderOption(t *testing.T) {
	t.Parallel()
	label := labelparser.Parse(stackLines(buildBody("Roasted 03/04/2026")))

	assert.Equal(t, "2026-04-03", formatRoastDate(label.Extract(labelparser.Options{Now: scanTime})))
	assert.Equal(t, "2026-03-04", formatRoastDate(label.Extract(labelparser.Options{Now: scanTime, IsMonthFirst: true})))
}

func TestStampIsDoubtfulOnALabelWhoseOnlyDateKeyIsBestBefore(t *testing.T) {
	t.Parallel()

	actual := extractColumn(buildBody("20/05/2026"), buildGap(), buildBody("Best before: see top"))

	assert.Empty(t, formatRoastDate(actual))
}
