package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"peaberry/api"
)

const (
	waitTimeout      = time.Minute
	waitPollInterval = 20 * time.Millisecond
)

// Must returns the response of a generated client call, and panics on a transport error.
func Must[Response any](response Response, err error) Response {
	if err != nil {
		panic(err)
	}
	return response
}

// WaitUntil polls isDone on the test's goroutine, and fails the test with description on timeout.
func WaitUntil(t testing.TB, description string, isDone func() bool) {
	t.Helper()
	timeout, ticks := time.After(waitTimeout), time.Tick(waitPollInterval)
	for !isDone() {
		select {
		case <-timeout:
			t.Fatalf("timed out after %s waiting until %s", waitTimeout, description)
		case <-ticks:
		}
	}
}

// WaitForBlockedStatement waits until a statement in the database of db is waiting for a lock.
func WaitForBlockedStatement(t testing.TB, db *gorm.DB) {
	t.Helper()
	WaitUntil(t, "a statement waits for a lock", func() bool {
		result := db.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")
		require.NoError(t, result.Error)
		return result.RowsAffected > 0
	})
}

// AssertErrorCode asserts that body, the JSONDefault of a response, has the expected code.
func AssertErrorCode(t testing.TB, expected api.ErrorCode, body *api.ErrorBody) {
	t.Helper()
	require.NotNil(t, body, "expected the error %s, but the request succeeded", expected)
	assert.Equal(t, expected, body.Code, body.Message)
}

// AssertFieldError asserts that body, the JSONDefault of a response, reports exactly one field error.
func AssertFieldError(t testing.TB, field string, code api.FieldErrorCode, body *api.ErrorBody) {
	t.Helper()
	AssertErrorCode(t, api.ErrorCodeValidationFailed, body)
	require.NotNil(t, body.Fields)
	require.Len(t, *body.Fields, 1)
	assert.Equal(t, field, (*body.Fields)[0].Field)
	assert.Equal(t, code, (*body.Fields)[0].Code)
}

// Exec runs an SQL statement, to arrange state that no operation can create, such as old rows.
// It must not change the schema, because later tests reuse the database.
func (s *Server) Exec(t testing.TB, statement string, arguments ...any) {
	t.Helper()
	require.NoError(t, s.DB.Exec(statement, arguments...).Error)
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(t testing.TB, table string) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}
