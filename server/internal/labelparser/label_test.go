package labelparser_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"peaberry/internal/labelparser"
)

func TestLegibleWordIsText(t *testing.T) {
	t.Parallel()

	assert.True(t, labelparser.Parse(stackLines(buildBody("Kenya"))).HasText())
}

func TestOCRNoiseIsNotText(t *testing.T) {
	t.Parallel()

	label := labelparser.Parse(stackLines(buildBody("O"), buildBody("-- II --"), setConfidence(buildBody("xqrtv"), 0.65)))

	assert.False(t, label.HasText())
}
