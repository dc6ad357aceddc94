package ocr

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAgreeingReadingsOutvoteAMoreConfidentOne(t *testing.T) {
	t.Parallel()

	actual := selectByVote([]Line{{Text: "I KARIMU", Confidence: 0.97}, {Text: "KARIMU", Confidence: 0.9}, {Text: "KARiMU", Confidence: 0.85}})

	assert.Equal(t, "KARIMU", actual.Text)
}

func TestVoteKeepsTheReadingWithSpaces(t *testing.T) {
	t.Parallel()

	actual := selectByVote([]Line{{Text: "ELMIRADOR", Confidence: 0.99}, {Text: "EL MIRADOR", Confidence: 0.95}})

	assert.Equal(t, "EL MIRADOR", actual.Text)
}
