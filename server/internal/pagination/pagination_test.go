package pagination_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/internal/database"
	"peaberry/internal/pagination"
)

func TestCursorSurvivesEncoding(t *testing.T) {
	t.Parallel()
	expected := pagination.Cursor{Time: database.Now(), ID: uuid.New(), ExcludedIDs: []uuid.UUID{uuid.New(), uuid.New()}}

	actual, err := pagination.ParseCursor(new(expected.Encode()))

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestParseCursorRejectsMalformedInput(t *testing.T) {
	t.Parallel()
	valid := pagination.Cursor{Time: database.Now(), ID: uuid.New()}.Encode()
	cursorByName := map[string]string{
		"not base64":        "%%%",
		"truncated":         valid[:len(valid)-4],
		"trailing bytes":    valid + "AAAA",
		"year out of range": pagination.Cursor{Time: time.Date(-5000, 1, 1, 0, 0, 0, 0, time.UTC)}.Encode(),
	}
	for name, cursor := range cursorByName {
		_, err := pagination.ParseCursor(&cursor)

		assert.Error(t, err, name)
	}
}
