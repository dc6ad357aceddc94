package ocr

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAgreeingReadingsOutvoteAMoreConfidentOne(t *testing.T) {
	t.Parallel()
	readings := []Line{{Text: "I KARIMU", Confidence: 0.97}, {Text: "KARIMU", Confidence: 0.9}, {Text: "KARiMU", Confidence: 0.85}}

	actual, _ := selectByVote(readings)

	assert.Equal(t, "KARIMU", actual)
}

func TestVoteKeepsTheReadingWithSpaces(t *testing.T) {
	t.Parallel()

	actual, _ := selectByVote([]Line{{Text: "ELMIRADOR", Confidence: 0.99}, {Text: "EL MIRADOR", Confidence: 0.95}})

	assert.Equal(t, "EL MIRADOR", actual)
}

func TestUnconfirmedReadingHasTheMeanConfidence(t *testing.T) {
	t.Parallel()

	_, actual := selectByVote([]Line{{Text: "Jooo", Confidence: 0.9}, {Text: "8088", Confidence: 0.5}})

	assert.InDelta(t, 0.7, actual, 1e-9)
}

func TestLongLineIsNotReadAgain(t *testing.T) {
	t.Parallel()
	short, long := Line{Confidence: 0.8, Box: Box{Width: 200, Height: 20}}, Line{Confidence: 0.8, Box: Box{Width: 220, Height: 20}}

	assert.NotEmpty(t, listRetries(short, true))
	assert.Empty(t, listRetries(long, true))
}
