// Package ratelimit limits how often a user, an e-mail address or an IP address may act.
// Per-user and per-address limits count PostgreSQL rows; only per-IP limits use Redis.
package ratelimit

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"peaberry/api"
	"peaberry/internal/apperror"
)

// MaxWindowDuration bounds every Window. Rows that a Window counts are kept at least this long.
const MaxWindowDuration = 24 * time.Hour

// Window allows Limit actions within Duration.
type Window struct {
	Limit    int
	Duration time.Duration
}

// Check returns a rate_limited error when rows, a query on a table with a created_at column,
// selects Limit rows created within the last Duration. The caller holds a lock, usually
// database.LockUser, from this check until it commits its own row.
func (w Window) Check(rows *gorm.DB) error {
	windowStart := time.Now().Add(-w.Duration)
	// The next action is allowed once the Limit-th newest row has left the window.
	var createdAt []time.Time
	err := rows.Where("created_at > ?", windowStart).
		Order("created_at DESC").Offset(w.Limit-1).Limit(1).
		Pluck("created_at", &createdAt).Error
	if err != nil {
		return fmt.Errorf("count rows in rate limit window: %w", err)
	}
	if len(createdAt) == 0 {
		return nil
	}
	return w.newLimitError(createdAt[0].Sub(windowStart))
}

func (w Window) newLimitError(retryAfter time.Duration) error {
	err := apperror.New(api.ErrorCodeRateLimited, "limit of %d requests per %s reached", w.Limit, w.Duration)
	err.RetryAfter = max(retryAfter, time.Second)
	return err
}
