package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/model"
	"peaberry/internal/view"
	"peaberry/internal/visibility"
)

// BlockUser hides the viewer and another user from each other. It is idempotent.
func (s *Service) BlockUser(ctx context.Context, viewer visibility.Viewer, userID uuid.UUID) error {
	if userID == viewer.ID {
		return apperror.New(api.ErrorCodeForbidden, "a user cannot block their own account")
	}
	db := s.db.WithContext(ctx)
	if isRepeat, err := view.HasRows(queryBlock(db, viewer, userID), "block"); err != nil || isRepeat {
		return err
	}
	if _, err := view.FindUser(db, viewer, userID); err != nil {
		return err
	}
	block := model.Block{BlockerID: viewer.ID, BlockedID: userID}
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&block).Error; err != nil {
		return fmt.Errorf("block user %s: %w", userID, err)
	}
	return nil
}

// UnblockUser removes the viewer's block of a user, but never that user's block of the viewer.
func (s *Service) UnblockUser(ctx context.Context, viewer visibility.Viewer, userID uuid.UUID) error {
	if err := queryBlock(s.db.WithContext(ctx), viewer, userID).Delete(&model.Block{}).Error; err != nil {
		return fmt.Errorf("unblock user %s: %w", userID, err)
	}
	return nil
}

// ListBlockedUsers returns the users whom the viewer blocked, by handle.
func (s *Service) ListBlockedUsers(ctx context.Context, viewer visibility.Viewer) ([]view.User, error) {
	query := view.QueryUsers(s.db.WithContext(ctx), visibility.BlockedUsers(viewer)).Order("lower(users.handle)")
	return view.FindAll[view.User](query, "blocked users")
}

func queryBlock(db *gorm.DB, viewer visibility.Viewer, userID uuid.UUID) *gorm.DB {
	return db.Table("blocks").Where("blocker_id = ? AND blocked_id = ?", viewer.ID, userID)
}
