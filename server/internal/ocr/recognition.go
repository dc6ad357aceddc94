package ocr

import (
	"context"
	"image"
	"strings"
	"unicode/utf8"

	"golang.org/x/sync/errgroup"
)

const (
	cropHeight   = 48
	minCropWidth = 16
	maxCropWidth = 1600
	// timeStepWidth is the number of crop columns for which the model emits one class.
	timeStepWidth = 8

	// Condensed type has too few time steps per character, so an uncertain line is read again, stretched.
	minStepsPerCharacter = 2.2
	certainConfidence    = 0.97
	condensedTypeStretch = 1.7
)

var recognitionNormalization = normalization{
	mean:      [channelCount]float32{0.5, 0.5, 0.5},
	deviation: [channelCount]float32{0.5, 0.5, 0.5},
}

// recognizeBoxes returns one line per box, in the same order.
func (e *Engine) recognizeBoxes(ctx context.Context, source *image.RGBA, boxes []Box) ([]Line, error) {
	lines := make([]Line, len(boxes))
	group, groupContext := errgroup.WithContext(ctx)
	group.SetLimit(ThreadsPerImage)
	for index, box := range boxes {
		group.Go(func() (err error) {
			lines[index], err = e.recognizeBox(groupContext, source, box)
			return err
		})
	}
	return lines, group.Wait()
}

// recognizeBox reads box, and reads it a second time in another way if the result is uncertain.
func (e *Engine) recognizeBox(ctx context.Context, source *image.RGBA, box Box) (Line, error) {
	fittedBox := fitHeightToInk(source, box)
	line, err := e.recognizeCrop(ctx, source, fittedBox, 1)
	if err != nil || line.Confidence >= RetryConfidence {
		return line, err
	}
	stretch := 1.0
	stepCount := float64(computeCropWidth(fittedBox, 1) / timeStepWidth)
	if stepCount < minStepsPerCharacter*float64(utf8.RuneCountInString(line.Text)) {
		box, stretch = fittedBox, condensedTypeStretch
	}
	secondLine, err := e.recognizeCrop(ctx, source, box, stretch)
	secondLine.Box = fittedBox
	return selectBetterLine(line, secondLine), err
}

func computeCropWidth(box Box, stretch float64) int {
	return roundUp(min(max(int(stretch*cropHeight*box.Width/box.Height), minCropWidth), maxCropWidth), timeStepWidth)
}

func (e *Engine) recognizeCrop(ctx context.Context, source *image.RGBA, box Box, stretch float64) (Line, error) {
	crop := cropBox(source, box, computeCropWidth(box, stretch*BaseStretch))
	line := Line{Box: box}
	err := e.recognizer.run(ctx, buildImageTensor(crop.Pix, crop.Rect.Size(), recognitionNormalization), func(probabilities []float32) {
		line.Text, line.Confidence = e.alphabet.decode(probabilities)
	})
	return line, err
}

// scoreLine compares readings of one box: many confident characters beat few or uncertain ones.
func scoreLine(line Line) float64 {
	characterCount := utf8.RuneCountInString(line.Text) - strings.Count(line.Text, " ")
	return (line.Confidence - 0.5) * float64(characterCount)
}

func selectBetterLine(first, second Line) Line {
	if scoreLine(second) > scoreLine(first) {
		return second
	}
	return first
}
