package labelparser_test

import (
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"

	"peaberry/internal/labelparser"
)

func FuzzExtract(f *testing.F) {
	f.Add("FERNHOLLOW\nCOFFEE ROASTERS\nKARIMU\nRegion: Nyeri, Kenya\n250 g", []byte{9, 0, 50, 9, 5, 20, 9, 30, 50}, "Fernhollow")
	f.Add("&\nwww.\n@a.co\nI I I\nProcess:\n\xff\x00", []byte{}, "The Coffee Co")
	f.Fuzz(func(t *testing.T, labelText string, geometry []byte, knownName string) {
		var lines []labelparser.Line
		for index, lineText := range strings.Split(labelText, "\n") {
			line := buildCell(lineText, 0, 25*float64(index))
			if len(geometry) >= 3 {
				line.Box.CenterX, line.Box.CenterY, line.Box.Height = 10*float64(geometry[0]), 10*float64(geometry[1]), float64(geometry[2])
				geometry = geometry[3:]
			}
			lines = append(lines, line)
		}

		fields := labelparser.Parse(lines).Extract(labelparser.Options{
			Now: scanTime, KnownRoasters: []string{knownName}, KnownBeanNames: []string{knownName},
		})

		for _, field := range []labelparser.Field[string]{fields.Roaster, fields.BeanName, fields.OriginCountry, fields.OriginRegion} {
			assert.InDelta(t, 0.5, field.Confidence, 0.5)
			assert.False(t, field.IsConfident() && field.Value == "", "an empty value is confident")
			assert.True(t, field.Value == knownName || utf8.ValidString(field.Value), "value %q is not UTF-8", field.Value)
		}
		assert.Contains(t, []string{"", "washed", "natural", "honey", "anaerobic", "other"}, fields.Process.Value)
		assert.Contains(t, []string{"", "light", "medium", "dark"}, fields.RoastLevel.Value)
	})
}

func FuzzRoastDate(f *testing.F) {
	for _, seed := range []string{"Roasted 20/05/2026", "2 0 MAY 26", "31.02.26", "<13> 1 2026", "1/2/99 3/4/26"} {
		f.Add(seed, false)
	}
	f.Fuzz(func(t *testing.T, lineText string, isMonthFirst bool) {
		label := labelparser.Parse(stackLines(buildBody(lineText)))

		actual := label.Extract(labelparser.Options{Now: scanTime, IsMonthFirst: isMonthFirst}).RoastDate

		if actual.IsConfident() {
			assert.WithinRange(t, actual.Value, scanTime.AddDate(-10, 0, 0), scanTime.Add(24*time.Hour))
		}
	})
}
