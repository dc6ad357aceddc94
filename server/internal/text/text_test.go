package text_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"peaberry/internal/text"
)

func TestNameKey(t *testing.T) {
	tests := map[string]struct{ input, expected string }{
		"folds case":                   {"RIDGE Roasters", "ridge roasters"},
		"trims":                        {" Ridge Roasters\n", "ridge roasters"},
		"collapses inner whitespace":   {"Ridge \u00a0\tRoasters", "ridge roasters"},
		"maps full-width letters":      {"Ｒｉｄｇｅ", "ridge"},
		"composes a combining accent":  {"Cafe\u0301", "café"},
		"folds sharp s":                {"Straße", "strasse"},
		"keeps accents":                {"Café", "café"},
		"is empty for only whitespace": {" \uFEFF ", ""},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, text.NameKey(test.input))
		})
	}
}

func TestSearchKey(t *testing.T) {
	tests := map[string]struct{ input, expected string }{
		"removes accents":                    {"Café Nariño", "cafe narino"},
		"maps letters without decomposition": {"Supreme Røst Łódź", "supreme rost lodz"},
		"removes apostrophes":                {"Peet’s", "peets"},
		"splits words at punctuation":        {"Black & White/Roasters", "black white roasters"},
		"removes SQL wildcards and emoji":    {"%_☕", ""},
		"keeps other scripts":                {"커피 珈琲", "커피 珈琲"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, text.SearchKey(test.input))
		})
	}
}

func TestLengthCountsCodePointsAfterTrimming(t *testing.T) {
	assert.Equal(t, 3, text.Length("  é😀a\n"))
}

func TestTrimOptionalReturnsNilForBlankText(t *testing.T) {
	assert.Nil(t, text.TrimOptional(new("  ")))
}
