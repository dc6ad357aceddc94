package ratelimit

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"peaberry/internal/model"
)

// Action limits something that leaves no row of its own to count, such as a failed sign-in.
type Action struct {
	Name   string
	Window Window
}

// Consume records one use of the action by subject, or returns a rate_limited error.
func (a Action) Consume(db *gorm.DB, subject string) error {
	return db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", a.Name+subject).Error; err != nil {
			return fmt.Errorf("lock rate limit %s: %w", a.Name, err)
		}
		if err := a.Window.Check(a.selectEvents(tx, subject)); err != nil {
			return err
		}
		if err := tx.Create(&model.RateLimitEvent{Action: a.Name, Subject: subject}).Error; err != nil {
			return fmt.Errorf("record rate limit event %s: %w", a.Name, err)
		}
		return nil
	})
}

// Reset deletes the recorded uses of the action by subject.
func (a Action) Reset(db *gorm.DB, subject string) error {
	if err := a.selectEvents(db, subject).Delete(&model.RateLimitEvent{}).Error; err != nil {
		return fmt.Errorf("reset rate limit %s: %w", a.Name, err)
	}
	return nil
}

func (a Action) selectEvents(db *gorm.DB, subject string) *gorm.DB {
	return db.Model(&model.RateLimitEvent{}).Where("subject = ? AND action = ?", subject, a.Name)
}

// PurgeEvents deletes the recorded uses that no window counts any more.
func PurgeEvents(db *gorm.DB) error {
	if err := db.Delete(&model.RateLimitEvent{}, "created_at < ?", time.Now().Add(-MaxWindowDuration)).Error; err != nil {
		return fmt.Errorf("purge rate limit events: %w", err)
	}
	return nil
}
