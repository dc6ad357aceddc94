package database

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/model"
)

// Row lock clauses for gorm.DB.Clauses.
var (
	// ForNoKeyUpdate excludes other writers of the row, but not inserts that reference it.
	ForNoKeyUpdate = clause.Locking{Strength: "NO KEY UPDATE"}
	// ForKeyShare prevents the row's deletion.
	ForKeyShare = clause.Locking{Strength: "KEY SHARE"}
)

// LockUser locks the user's row until tx ends and returns it. A transaction takes this lock before
// any other, which serializes one user's writes with each other and with account deletion.
func LockUser(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := tx.Clauses(ForNoKeyUpdate).Take(&user, "id = ? AND deleted_at IS NULL", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.User{}, apperror.New(api.ErrorCodeUnauthenticated, "account is deleted")
	}
	if err != nil {
		return model.User{}, fmt.Errorf("lock user %s: %w", userID, err)
	}
	return user, nil
}
