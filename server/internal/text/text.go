// Package text normalizes and measures user-entered text.
package text

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// baseLetterReplacer maps the lowercase Latin letters that have no Unicode decomposition.
var baseLetterReplacer = strings.NewReplacer(
	"ø", "o", "æ", "ae", "œ", "oe", "ł", "l", "đ", "d", "ð", "d", "þ", "th", "ı", "i",
)

// Trim removes the leading and trailing characters that JavaScript's String.prototype.trim
// removes, so that the app and the server measure the same text.
func Trim(value string) string {
	return strings.TrimFunc(value, isWhitespace)
}

// Length returns the number of Unicode code points in value after trimming. Every text limit uses it.
func Length(value string) int {
	return utf8.RuneCountInString(Trim(value))
}

// TrimOptional trims value and returns nil when nothing remains.
func TrimOptional(value *string) *string {
	if value == nil || Trim(*value) == "" {
		return nil
	}
	return new(Trim(*value))
}

// CollapseWhitespace trims value and replaces each inner run of whitespace with one space.
func CollapseWhitespace(value string) string {
	return strings.Join(strings.FieldsFunc(value, isWhitespace), " ")
}

// NormalizeEmail returns the form in which an e-mail address is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(Trim(email))
}

// NameKey returns the identity of a roaster or bean name: NFKC, case folded, with whitespace
// collapsed. Accents are significant.
func NameKey(name string) string {
	// Case folding can produce a sequence that is no longer normalized.
	folded := norm.NFKC.String(cases.Fold().String(norm.NFKC.String(name)))
	return CollapseWhitespace(folded)
}

// SearchKey returns the form in which search compares text: the NameKey without accents or
// apostrophes, and with one space in place of each run of other punctuation and symbols.
func SearchKey(value string) string {
	unaccented := strings.Map(mapSearchRune, norm.NFD.String(NameKey(value)))
	return CollapseWhitespace(baseLetterReplacer.Replace(norm.NFC.String(unaccented)))
}

func mapSearchRune(character rune) rune {
	const dropped = -1
	switch {
	case unicode.Is(unicode.Mn, character), character == '\'', character == '’':
		return dropped
	case unicode.In(character, unicode.Letter, unicode.Number, unicode.Mc):
		return character
	default:
		return ' '
	}
}

func isWhitespace(character rune) bool {
	const byteOrderMark, nextLine = '\uFEFF', '\u0085'
	return character == byteOrderMark || (unicode.IsSpace(character) && character != nextLine)
}
