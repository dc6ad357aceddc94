package model

import (
	"time"

	"github.com/google/uuid"
)

// ReportStatus states whether a curator has acted on a report.
type ReportStatus string

// The statuses of a report.
const (
	ReportStatusOpen     ReportStatus = "open"
	ReportStatusResolved ReportStatus = "resolved"
)

// Report is one user's complaint about a post or, when CommentID is set, one of its comments.
type Report struct {
	ID         uuid.UUID
	PostID     uuid.UUID
	CommentID  *uuid.UUID
	ReporterID *uuid.UUID
	Reason     string
	Status     ReportStatus
	CreatedAt  time.Time
}

// Block makes two users and their content invisible to one another.
type Block struct {
	BlockerID uuid.UUID `gorm:"primaryKey"`
	BlockedID uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}
