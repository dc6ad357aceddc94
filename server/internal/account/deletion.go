package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/internal/auth"
	"peaberry/internal/database"
	"peaberry/internal/model"
	"peaberry/internal/unpublish"
)

// Delete ends the user's sessions, clears their personal fields and makes all their content
// unreadable, in one transaction. PurgeDeleted removes the rows and photos later.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID) error {
	var revokedSessionIDs, deletedPostIDs []uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := database.LockUser(tx, userID)
		if err != nil {
			return err
		}
		if revokedSessionIDs, err = auth.RevokeSessions(tx, userID); err != nil {
			return err
		}
		if deletedPostIDs, err = unpublish.DeleteUserContent(tx, userID); err != nil {
			return err
		}
		err = tx.Model(&model.Brew{}).Where("user_id = ? AND visibility = 'public'", userID).
			Update("visibility", model.VisibilityPrivate).Error
		if err != nil {
			return fmt.Errorf("make brews of user %s private: %w", userID, err)
		}
		return anonymizeUser(tx, user)
	})
	if err != nil {
		return err
	}
	s.events.PublishSessionsRevoked(ctx, revokedSessionIDs)
	s.events.PublishPostsDeleted(ctx, deletedPostIDs)
	return nil
}

func anonymizeUser(tx *gorm.DB, user model.User) error {
	if err := tx.Delete(&model.SignInCode{}, "email = ?", user.Email).Error; err != nil {
		return fmt.Errorf("delete sign-in code of user %s: %w", user.ID, err)
	}
	// Writing every column also clears personal fields that are added later.
	anonymousUser := model.User{
		ID:                user.ID,
		Role:              model.RoleUser,
		DefaultVisibility: model.VisibilityPrivate,
		CreatedAt:         user.CreatedAt,
		DeletedAt:         new(time.Now()),
	}
	if err := tx.Select("*").Updates(&anonymousUser).Error; err != nil {
		return fmt.Errorf("anonymize user %s: %w", user.ID, err)
	}
	return nil
}

// PurgeDeleted removes the rows and photos of every deleted account. It finds its work in
// PostgreSQL, so a lost or repeated job changes nothing.
func (s *Service) PurgeDeleted(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var userIDs []uuid.UUID
	if err := db.Model(&model.User{}).Where("deleted_at IS NOT NULL").Pluck("id", &userIDs).Error; err != nil {
		return fmt.Errorf("find deleted users: %w", err)
	}
	// One account that fails does not delay the others.
	var purgeErrors []error
	for _, userID := range userIDs {
		purgeErrors = append(purgeErrors, s.purgeUser(ctx, userID))
	}
	return errors.Join(purgeErrors...)
}

func (s *Service) purgeUser(ctx context.Context, userID uuid.UUID) error {
	if err := s.media.PurgeOwner(ctx, userID); err != nil {
		return err
	}
	// Foreign keys cascade to the user's other rows, or set their references to NULL.
	if err := s.db.WithContext(ctx).Delete(&model.User{}, "id = ?", userID).Error; err != nil {
		return fmt.Errorf("purge user %s: %w", userID, err)
	}
	return nil
}
