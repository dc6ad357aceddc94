package labelparser

import (
	"embed"
	"math/bits"
	"strings"
	"sync"
	"unicode"
	"unicode/utf8"

	"github.com/agnivade/levenshtein"

	"peaberry/internal/text"
)

// category is the meaning of a term, and the name of the file in vocabulary/ that lists it.
type category string

const (
	categoryCountry      category = "countries"
	categoryRegion       category = "regions"
	categoryProcess      category = "processes"
	categoryRoastLevel   category = "roast_levels"
	categoryVariety      category = "varieties"
	categoryRoasterWord  category = "roaster_words"
	categoryCompanyWord  category = "company_words"
	categoryKey          category = "keys"
	categoryFlavor       category = "flavors"
	categoryFarmWord     category = "farm_words"
	categoryProductWord  category = "product_words"
	categoryGenericWord  category = "generic_words"
	categoryUnit         category = "units"
	categoryConnector    category = "connectors"
	categorySentenceWord category = "sentence_words"
	categoryPlace        category = "places"
	categoryMonth        category = "months"
)

// categories is ordered by precedence, for a misread word that is equally close to several terms.
var categories = []category{
	categoryCountry, categoryRoasterWord, categoryCompanyWord, categoryProcess, categoryRoastLevel, categoryKey,
	categoryRegion, categoryVariety, categoryFlavor, categoryFarmWord, categoryProductWord, categoryGenericWord,
	categoryUnit, categoryConnector, categorySentenceWord, categoryPlace, categoryMonth,
}

// term is one entry of a vocabulary file. Each line of a file is an optional "value:" followed by
// comma-separated spellings, of which those that end in "?" are ambiguous.
type term struct {
	category    category
	value       string
	spelling    string
	isAmbiguous bool
}

type vocabulary struct {
	termsByFoldedText   map[string][]term
	foldedTextsByLength map[int][]foldedText
}

type foldedText struct {
	text          string
	characterMask uint64
}

//go:embed vocabulary/*.txt
var vocabularyFiles embed.FS

var getVocabulary = sync.OnceValue(func() *vocabulary {
	loaded := &vocabulary{termsByFoldedText: map[string][]term{}, foldedTextsByLength: map[int][]foldedText{}}
	for _, fileCategory := range categories {
		content, err := vocabularyFiles.ReadFile("vocabulary/" + string(fileCategory) + ".txt")
		if err != nil {
			// The files are embedded, so only a category without a file can cause this.
			panic(err)
		}
		for line := range strings.Lines(string(content)) {
			if !strings.HasPrefix(line, "#") {
				loaded.addLine(fileCategory, line)
			}
		}
	}
	return loaded
})

func (v *vocabulary) addLine(lineCategory category, line string) {
	value, spellings, hasValue := strings.Cut(line, ":")
	if !hasValue {
		value, spellings = "", line
	}
	for entry := range strings.SplitSeq(spellings, ",") {
		spelling, isAmbiguous := strings.CutSuffix(strings.TrimSpace(entry), "?")
		folded := foldText(spelling)
		if v.termsByFoldedText[folded] == nil {
			v.foldedTextsByLength[len(folded)] = append(v.foldedTextsByLength[len(folded)], foldedText{folded, buildCharacterMask(folded)})
		}
		v.termsByFoldedText[folded] = append(v.termsByFoldedText[folded], term{lineCategory, value, spelling, isAmbiguous})
	}
}

func findTerms(folded string) []term {
	return getVocabulary().termsByFoldedText[folded]
}

// findSimilarTerms returns the terms with the fewest edits from folded, up to maxEditCount.
func findSimilarTerms(folded string, maxEditCount int) []term {
	var closestTerms []term
	minEditCount, characterMask := maxEditCount+1, buildCharacterMask(folded)
	for length := len(folded) + maxEditCount; length >= len(folded)-maxEditCount; length-- {
		for _, known := range getVocabulary().foldedTextsByLength[length] {
			// One edit changes at most two bits, which rules out most terms without computing a distance.
			if bits.OnesCount64(characterMask^known.characterMask) > 2*maxEditCount {
				continue
			}
			if editCount := levenshtein.ComputeDistance(folded, known.text); editCount < minEditCount {
				closestTerms, minEditCount = findTerms(known.text), editCount
			}
		}
	}
	return closestTerms
}

// buildCharacterMask sets one bit for each character of folded.
func buildCharacterMask(folded string) uint64 {
	var mask uint64
	for _, character := range folded {
		mask |= 1 << (character % 64)
	}
	return mask
}

var homoglyphReplacer = strings.NewReplacer("l", "i", "1", "i", "0", "o")

// foldText returns the form in which texts are compared. It drops what OCR reads unreliably:
// case, accents, spaces, punctuation and the difference between characters that look alike.
func foldText(value string) string {
	folded := strings.ReplaceAll(text.SearchKey(value), " ", "")
	if !strings.ContainsFunc(folded, unicode.IsLetter) {
		return folded
	}
	return homoglyphReplacer.Replace(folded)
}

// computeSimilarity returns 1 for equal texts and 0 for texts with nothing in common.
func computeSimilarity(a, b string) float64 {
	return 1 - float64(levenshtein.ComputeDistance(a, b))/float64(max(utf8.RuneCountInString(a), utf8.RuneCountInString(b), 1))
}
