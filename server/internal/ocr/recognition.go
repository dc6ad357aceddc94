package ocr

import (
	"cmp"
	"context"
	"image"
	"slices"
	"unicode"

	"golang.org/x/sync/errgroup"
)

const (
	cropHeight   = 48
	minCropWidth = 16
	maxCropWidth = 1600
	// timeStepWidth is the number of crop columns for which the model emits one class.
	timeStepWidth = 8
)

var recognitionNormalization = normalization{
	mean:      [channelCount]float32{0.5, 0.5, 0.5},
	deviation: [channelCount]float32{0.5, 0.5, 0.5},
}

// attempt is one way to read a line: the area to crop and the factor by which the crop is stretched.
type attempt struct {
	box     Box
	stretch float64
}

// recognizeBoxes returns one line per box, in the same order.
func (e *Engine) recognizeBoxes(ctx context.Context, source *image.RGBA, boxes []Box) ([]Line, error) {
	attempts := make([]attempt, len(boxes))
	for index, box := range boxes {
		attempts[index] = attempt{box, 1}
	}
	return e.runAttempts(ctx, source, attempts)
}

// runAttempts returns one line per attempt, in the same order.
func (e *Engine) runAttempts(ctx context.Context, source *image.RGBA, attempts []attempt) ([]Line, error) {
	lines := make([]Line, len(attempts))
	group, groupContext := errgroup.WithContext(ctx)
	group.SetLimit(ThreadsPerImage)
	for _, index := range listIndexesByWidthDescending(attempts) {
		current := attempts[index]
		group.Go(func() error {
			crop := cropBox(source, current.box, computeCropWidth(current.box, current.stretch))
			input := buildImageTensor(crop.Pix, crop.Rect.Size(), recognitionNormalization)
			return e.recognizer.run(groupContext, input, func(probabilities []float32) {
				text, confidence := e.alphabet.decode(probabilities)
				lines[index] = Line{Text: text, Confidence: confidence, Box: current.box}
			})
		})
	}
	return lines, group.Wait()
}

// listIndexesByWidthDescending puts the narrowest crops last, so that all threads finish at about the same time.
func listIndexesByWidthDescending(attempts []attempt) []int {
	indexes, widths := make([]int, len(attempts)), make([]int, len(attempts))
	for index, current := range attempts {
		indexes[index], widths[index] = index, computeCropWidth(current.box, current.stretch)
	}
	slices.SortFunc(indexes, func(a, b int) int { return cmp.Compare(widths[b], widths[a]) })
	return indexes
}

func computeCropWidth(box Box, stretch float64) int {
	return roundUp(min(max(int(stretch*cropHeight*box.Width/box.Height), minCropWidth), maxCropWidth), timeStepWidth)
}

// scoreLine compares readings of one box: many confident characters beat few or uncertain ones.
func scoreLine(line Line) float64 {
	return max(line.Confidence-minLineConfidence, 0) * float64(countCharacters(line.Text))
}

// countCharacters counts letters and digits.
func countCharacters(text string) int {
	count := 0
	for _, character := range text {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			count++
		}
	}
	return count
}

func selectBetterLine(first, second Line) Line {
	if scoreLine(second) > scoreLine(first) {
		return second
	}
	return first
}
