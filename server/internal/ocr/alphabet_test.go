package ocr

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDecode(t *testing.T) {
	t.Parallel()
	// The classes are the blank, these three keys and the space.
	testAlphabet := newAlphabet([]string{"a", "Ｂ", "口"})
	blank, letterA := []float32{1, 0, 0, 0, 0}, []float32{0, 1, 0, 0, 0}
	for name, testCase := range map[string]struct {
		steps    [][]float32
		expected string
	}{
		"a repeated class is one character":  {[][]float32{letterA, letterA}, "a"},
		"a blank separates equal characters": {[][]float32{letterA, blank, letterA}, "aa"},
		"a weak space separates words":       {[][]float32{letterA, {0.8, 0, 0, 0, 0.2}, letterA}, "a a"},
		"outer spaces are dropped":           {[][]float32{{0, 0, 0, 0, 1}, letterA, {0, 0, 0, 0, 1}}, "a"},
		"a full-width letter becomes ASCII":  {[][]float32{{0, 0, 1, 0, 0}}, "B"},
		"another script is ignored":          {[][]float32{{0.1, 0.3, 0, 0.6, 0}}, "a"},
	} {
		actual, _ := testAlphabet.decode(slices.Concat(testCase.steps...))

		assert.Equal(t, testCase.expected, actual, name)
	}
}
