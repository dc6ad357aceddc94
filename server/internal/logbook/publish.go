package logbook

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/internal/catalog"
	"peaberry/internal/database"
	"peaberry/internal/model"
	"peaberry/internal/view"
)

// PublishBrew makes one of the user's brews public inside tx, publishes its coffee and returns it.
// UpdatedAt stays unchanged, so an edit that is pending on a device still wins.
func PublishBrew(tx *gorm.DB, userID, brewID uuid.UUID) (model.Brew, error) {
	user, err := database.LockUser(tx, userID)
	if err != nil {
		return model.Brew{}, err
	}
	brew, err := view.FindOne[model.Brew](tx.Where("user_id = ? AND id = ?", userID, brewID), "brew")
	if err != nil {
		return model.Brew{}, err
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
