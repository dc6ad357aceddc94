package ocr

import (
	"fmt"
	"os"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	blankClass = 0
	// The model rarely ranks a space first, so a low probability is enough to separate words.
	minSpaceProbability = 0.1
)

// alphabet maps the recognition model's classes to characters.
type alphabet struct {
	// characters starts with the CTC blank and ends with the space.
	characters []string
	// latinClasses excludes the other scripts, which the model confuses with logos and display type.
	latinClasses []int
}

func loadAlphabet(path string) (alphabet, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return alphabet{}, fmt.Errorf("read OCR alphabet: %w", err)
	}
	return newAlphabet(strings.Split(strings.TrimSuffix(string(content), "\n"), "\n")), nil
}

func newAlphabet(keys []string) alphabet {
	result := alphabet{characters: []string{""}}
	for _, key := range keys {
		// NFKC turns full-width letters and punctuation into ASCII.
		character := norm.NFKC.String(key)
		if !strings.ContainsFunc(character, isNonLatinLetter) {
			result.latinClasses = append(result.latinClasses, len(result.characters))
		}
		result.characters = append(result.characters, character)
	}
	result.characters = append(result.characters, " ")
	return result
}

func isNonLatinLetter(character rune) bool {
	return unicode.IsLetter(character) && !unicode.Is(unicode.Latin, character)
}

// decode applies greedy CTC decoding to one row of class probabilities per time step.
func (a alphabet) decode(probabilities []float32) (text string, confidence float64) {
	var builder strings.Builder
	classCount := len(a.characters)
	previousClass, characterCount, probabilitySum, hasPendingSpace := blankClass, 0, 0.0, false
	for start := 0; start+classCount <= len(probabilities); start += classCount {
		step := probabilities[start : start+classCount]
		class := a.findBestClass(step)
		if class != blankClass && class != previousClass {
			if hasPendingSpace && characterCount > 0 {
				builder.WriteByte(' ')
			}
			builder.WriteString(a.characters[class])
			characterCount++
			probabilitySum += float64(step[class])
			hasPendingSpace = false
		} else if step[classCount-1] > minSpaceProbability {
			hasPendingSpace = true
		}
		previousClass = class
	}
	return builder.String(), probabilitySum / float64(max(characterCount, 1))
}

// findBestClass returns the most probable Latin class of step, or blankClass for a blank or a space.
func (a alphabet) findBestClass(step []float32) int {
	bestClass, bestProbability := blankClass, max(step[blankClass], step[len(step)-1])
	for _, class := range a.latinClasses {
		if step[class] > bestProbability {
			bestClass, bestProbability = class, step[class]
		}
	}
	return bestClass
}
