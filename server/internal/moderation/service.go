// Package moderation keeps the community safe: reports, the curators' queue, and blocks.
package moderation

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/internal/database"
	"peaberry/internal/event"
	"peaberry/internal/model"
)

// Service holds the rules for reports, curator actions and blocks.
type Service struct {
	db     *gorm.DB
	events *event.Bus
}

// NewService returns a Service that announces hidden posts on events.
func NewService(db *gorm.DB, events *event.Bus) *Service {
	return &Service{db: db, events: events}
}

func setModeration(tx *gorm.DB, postID uuid.UUID, moderation model.Moderation) error {
	err := tx.Model(&model.Post{}).Where("id = ?", postID).
		Updates(map[string]any{"moderation": moderation, "moderated_at": database.Now()}).Error
	if err != nil {
		return fmt.Errorf("set moderation of post %s to %s: %w", postID, moderation, err)
	}
	return nil
}

// queryPostReports selects the reports of the post itself, without those of its comments.
func queryPostReports(db *gorm.DB, postID uuid.UUID) *gorm.DB {
	return db.Model(&model.Report{}).Where("post_id = ? AND comment_id IS NULL", postID)
}

func queryCommentReports(db *gorm.DB, commentID uuid.UUID) *gorm.DB {
	return db.Model(&model.Report{}).Where("comment_id = ?", commentID)
}
