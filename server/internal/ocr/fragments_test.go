package ocr

import (
	"image"
	"testing"

	"github.com/stretchr/testify/assert"
)

func buildOutline(left, top, width, height int) []image.Point {
	right, bottom := left+width-1, top+height-1
	return []image.Point{{left, top}, {left + width/2, top}, {right, top}, {right, top + height/2},
		{right, bottom}, {left + width/2, bottom}, {left, bottom}, {left, top + height/2}}
}

func TestJoinFragments(t *testing.T) {
	t.Parallel()
	word := buildOutline(0, 0, 100, 20)
	for name, testCase := range map[string]struct {
		outlines      [][]image.Point
		expectedCount int
	}{
		"two words of a line":          {[][]image.Point{word, buildOutline(115, 1, 60, 20)}, 1},
		"two words of a vertical line": {[][]image.Point{buildOutline(0, 0, 20, 100), buildOutline(1, 115, 20, 60)}, 1},
		"two columns":                  {[][]image.Point{word, buildOutline(160, 0, 60, 20)}, 2},
		"two lines":                    {[][]image.Point{word, buildOutline(0, 25, 100, 20)}, 2},
		"two type sizes":               {[][]image.Point{word, buildOutline(105, 5, 60, 10)}, 2},
	} {
		assert.Len(t, joinFragments(testCase.outlines), testCase.expectedCount, name)
	}
}
