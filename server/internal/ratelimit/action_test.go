package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"peaberry/internal/apitest"
	"peaberry/internal/apperror"
	"peaberry/internal/model"
	"peaberry/internal/ratelimit"
)

const subject = "subject"

var action = ratelimit.Action{Name: "action", Window: ratelimit.Window{Limit: 2, Duration: time.Hour}}

func openDatabaseWithEvents(t *testing.T, ages ...time.Duration) *gorm.DB {
	db := apitest.OpenDatabase(t, apitest.NewConfig(t).Database)
	for _, age := range ages {
		require.NoError(t, db.Create(&model.RateLimitEvent{Action: action.Name, Subject: subject, CreatedAt: time.Now().Add(-age)}).Error)
	}
	return db
}

func TestConsumeIgnoresEventsOutsideTheWindow(t *testing.T) {
	t.Parallel()
	db := openDatabaseWithEvents(t, 61*time.Minute, time.Minute)

	assert.NoError(t, action.Consume(db, subject))
}

func TestConsumeReportsWhenTheOldestEventLeavesTheWindow(t *testing.T) {
	t.Parallel()
	db := openDatabaseWithEvents(t, 40*time.Minute, time.Minute)

	var limitError *apperror.Error
	require.ErrorAs(t, action.Consume(db, subject), &limitError)

	assert.InDelta(t, 20, limitError.RetryAfter.Minutes(), 1)
}

func TestPurgeEventsKeepsTheLast24Hours(t *testing.T) {
	t.Parallel()
	db := openDatabaseWithEvents(t, 25*time.Hour, 23*time.Hour)

	require.NoError(t, ratelimit.PurgeEvents(db))

	var remaining []model.RateLimitEvent
	require.NoError(t, db.Find(&remaining).Error)
	require.Len(t, remaining, 1)
	assert.InDelta(t, 23, time.Since(remaining[0].CreatedAt).Hours(), 0.5)
}
