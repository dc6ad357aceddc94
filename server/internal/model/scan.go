package model

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
)

// ScanStatus is the progress of a ScanJob.
type ScanStatus string

// The statuses of a ScanJob.
const (
	ScanStatusPending ScanStatus = "pending"
	ScanStatusDone    ScanStatus = "done"
	ScanStatusFailed  ScanStatus = "failed"
)

// ScanJob is one request to recognize a bag photo.
type ScanJob struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ImageKey  *string
	Barcode   *string
	Status    ScanStatus
	Result    json.RawMessage `gorm:"serializer:json"`
	CreatedAt time.Time
}
