package scan

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/internal/database"
	"peaberry/internal/model"
	"peaberry/internal/ratelimit"
)

var dailyLimit = ratelimit.Window{Limit: 30, Duration: 24 * time.Hour}

func checkDailyLimit(db *gorm.DB, userID uuid.UUID) error {
	return dailyLimit.Check(db.Model(&model.ScanJob{}).Where("user_id = ?", userID))
}

// createJob records a pending scan, within the user's daily limit.
func createJob(db *gorm.DB, userID uuid.UUID, barcode *string) (uuid.UUID, error) {
	job := model.ScanJob{ID: uuid.New(), UserID: userID, Barcode: barcode, Status: model.ScanStatusPending}
	err := db.Transaction(func(tx *gorm.DB) error {
		if _, err := database.LockUser(tx, userID); err != nil {
			return err
		}
		if err := checkDailyLimit(tx, userID); err != nil {
			return err
		}
		return tx.Create(&job).Error
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("create scan job for user %s: %w", userID, err)
	}
	return job.ID, nil
}

func completeJob(db *gorm.DB, jobID uuid.UUID, result Result) error {
	encoded, err := json.Marshal(result)
	if err != nil {
		return fmt.Errorf("encode result of scan job %s: %w", jobID, err)
	}
	return updateJob(db, model.ScanJob{ID: jobID, Status: model.ScanStatusDone, ImageKey: &result.ImageKey, Result: encoded})
}

func failJob(db *gorm.DB, jobID uuid.UUID) error {
	return updateJob(db, model.ScanJob{ID: jobID, Status: model.ScanStatusFailed})
}

// updateJob writes the non-zero fields of job.
func updateJob(db *gorm.DB, job model.ScanJob) error {
	if err := db.Updates(&job).Error; err != nil {
		return fmt.Errorf("set status %s on scan job %s: %w", job.Status, job.ID, err)
	}
	return nil
}
