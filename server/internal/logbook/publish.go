package logbook

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/internal/apperror"
	"peaberry/internal/catalog"
	"peaberry/internal/database"
	"peaberry/internal/model"
)

// PublishBrew makes one of the user's brews public inside tx, publishes its coffee and returns it.
// UpdatedAt stays unchanged, so an edit that is pending on a device still wins.
func PublishBrew(tx *gorm.DB, userID, brewID uuid.UUID) (model.Brew, error) {
	user, err := database.LockUser(tx, userID)
	if err != nil {
		return model.Brew{}, err
	}
	var brew model.Brew
	err = tx.Take(&brew, "user_id = ? AND id = ?", userID, brewID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.Brew{}, apperror.NotFound("brew")
	}
	if err != nil {
		return model.Brew{}, fmt.Errorf("find brew %s: %w", brewID, err)
	}
	if brew.Visibility == model.VisibilityPublic {
		return brew, nil
	}

	brew.Visibility = model.VisibilityPublic
	brew.Version = user.SyncVersion + 1
	if err := upsertRecords(tx, []model.Brew{brew}); err != nil {
		return model.Brew{}, err
	}
	if err := saveSyncVersion(tx, userID, brew.Version); err != nil {
		return model.Brew{}, err
	}
	return brew, publishSharedBags(tx, userID, []uuid.UUID{brew.BagID})
}

// publishSharedBags copies to the catalog those of the bags that have a public brew.
func publishSharedBags(tx *gorm.DB, userID uuid.UUID, bagIDs []uuid.UUID) error {
	if len(bagIDs) == 0 {
		return nil
	}
	sharedBags := tx.Where("EXISTS (" + brewsOfBag + " AND brews.visibility = 'public')").Order("version")
	bags, err := findRecords[model.Bag](sharedBags, userID, bagIDs)
	if err != nil {
		return err
	}
	return catalog.PublishBags(tx, bags)
}
