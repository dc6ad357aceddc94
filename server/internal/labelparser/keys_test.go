package labelparser_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"peaberry/internal/labelparser"
)

func TestKeyFindsItsValue(t *testing.T) {
	t.Parallel()
	for name, lines := range map[string][]labelparser.Line{
		"after a colon":          {buildCell("Region: Kigembe", 0, 0)},
		"several keys in a line": {buildCell("VARIETY Bourbon REGION Kigembe ALTITUDE 1800", 0, 0)},
		"joined to the key":      {buildCell("REGIONKigembe", 0, 0)},
		"in a table by rows": {
			buildCell("Region", 0, 0), buildCell("Kigembe", 150, 0),
			buildCell("Producer", 0, 25), buildCell("Aline Uwase", 150, 25),
		},
		"in a table by columns": {
			buildCell("Producer", 0, 0), buildCell("Region", 200, 0),
			buildCell("Aline Uwase", 0, 25), buildCell("Kigembe", 200, 25),
		},
		"above the key": {
			buildCell("Aline Uwase", 0, 0), buildCell("Kigembe", 200, 0),
			buildCell("Producer", 0, 25), buildCell("Region", 200, 25),
		},
	} {
		assert.Equal(t, "Kigembe", getFilledValue(extractLines(lines...).OriginRegion), name)
	}
}

func TestKeyIgnoresADistantLine(t *testing.T) {
	t.Parallel()

	actual := extractColumn(buildBody("Region"), buildGap(), buildBody("Kigembe"))

	assert.Empty(t, getFilledValue(actual.OriginRegion))
}

func TestKeyIgnoresAHeading(t *testing.T) {
	t.Parallel()

	actual := extractColumn(buildBody("Region"), buildHeading("Kigembe"))

	assert.Empty(t, getFilledValue(actual.OriginRegion))
}
