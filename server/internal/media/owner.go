package media

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/database"
	"peaberry/internal/model"
)

// FilterOwnedKeys returns those of keys that the user owns, and protects them from the purge until tx ends.
func FilterOwnedKeys(tx *gorm.DB, userID uuid.UUID, keys []string) ([]string, error) {
	if len(keys) == 0 {
		return nil, nil
	}
	var ownedKeys []string
	err := tx.Model(&model.Media{}).Clauses(database.ForKeyShare).
		Where("owner_id = ? AND key IN ?", userID, keys).Pluck("key", &ownedKeys).Error
	if err != nil {
		return nil, fmt.Errorf("find media of user %s: %w", userID, err)
	}
	return ownedKeys, nil
}

// CheckOwner returns a validation error for field unless the user owns key. The error is the same
// for another user's key and an unknown one.
func CheckOwner(tx *gorm.DB, userID uuid.UUID, key, field string) error {
	ownedKeys, err := FilterOwnedKeys(tx, userID, []string{key})
	if err != nil {
		return err
	}
	if len(ownedKeys) == 0 {
		return apperror.InvalidField(field, api.FieldErrorCodeInvalid, "%s is not a media key of the user", field)
	}
	return nil
}
