package logbook

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/internal/model"
)

// page is the range of one user's versions in (after, through].
type page struct {
	userID  uuid.UUID
	after   int64
	through int64
}

func pullChanges(tx *gorm.DB, userID uuid.UUID, request Request, latestVersion int64) (Result, error) {
	nextPage, err := findPage(tx, userID, request.Cursor, latestVersion)
	if err != nil {
		return Result{}, err
	}
	bags, err := pullRecords[model.Bag](tx, nextPage, request.listBagIDs())
	if err != nil {
		return Result{}, err
	}
	brews, err := pullRecords[model.Brew](tx, nextPage, request.listBrewIDs())
	if err != nil {
		return Result{}, err
	}
	tombstones, err := pullRecords[model.BrewTombstone](tx, nextPage, request.listBrewIDs())
	if err != nil {
		return Result{}, err
	}

	result := Result{Cursor: nextPage.through, LatestVersion: latestVersion, Brews: brews, DeletedBrewIDs: []uuid.UUID{}}
	result.Bags, result.DeletedBagIDs = partitionBags(bags, request.DeletedBagIDs)
	for _, tombstone := range tombstones {
		result.DeletedBrewIDs = append(result.DeletedBrewIDs, tombstone.ID)
	}
	return result, nil
}

// findPage returns the range that holds the next maxBatchSize records after cursor, or all the
// remaining ones. Versions have gaps, because each write replaces its record's previous version.
func findPage(tx *gorm.DB, userID uuid.UUID, cursor, latestVersion int64) (page, error) {
	const nextVersions = ` WHERE user_id = @user AND version > @cursor ORDER BY version LIMIT @limit`
	nextPage := page{userID: userID, after: cursor, through: latestVersion}
	if latestVersion-cursor <= maxBatchSize {
		return nextPage, nil
	}
	// Without a result row, Scan leaves through at latestVersion.
	err := tx.Raw(`
		(SELECT version FROM bags`+nextVersions+`)
		UNION ALL (SELECT version FROM brews`+nextVersions+`)
		UNION ALL (SELECT version FROM brew_tombstones`+nextVersions+`)
		ORDER BY version OFFSET @limit - 1 LIMIT 1`,
		map[string]any{"user": userID, "cursor": cursor, "limit": maxBatchSize},
	).Scan(&nextPage.through).Error
	if err != nil {
		return page{}, fmt.Errorf("find page after cursor %d: %w", cursor, err)
	}
	return nextPage, nil
}

// pullRecords returns the records of a page and, whatever their version, those with pushedIDs, so
// that a device whose write lost receives the record that won.
func pullRecords[Record any](tx *gorm.DB, versions page, pushedIDs []uuid.UUID) ([]Record, error) {
	pageRecords := tx.Model(new(Record)).
		Where("user_id = ? AND version > ? AND version <= ?", versions.userID, versions.after, versions.through)
	pushedRecords := tx.Model(new(Record)).Where("user_id = ? AND id IN ?", versions.userID, pushedIDs)

	var records []Record
	if err := tx.Raw("? UNION ? ORDER BY version", pageRecords, pushedRecords).Find(&records).Error; err != nil {
		return nil, fmt.Errorf("pull %T: %w", records, err)
	}
	return records, nil
}

// partitionBags separates live bags from deleted ones. A requested deletion of a bag that never
// reached the server is acknowledged too.
func partitionBags(bags []model.Bag, requestedDeletionIDs []uuid.UUID) (liveBags []model.Bag, deletedIDs []uuid.UUID) {
	deletedIDs = []uuid.UUID{}
	isStored := make(map[uuid.UUID]bool, len(bags))
	for _, bag := range bags {
		isStored[bag.ID] = true
		if bag.DeletedAt == nil {
			liveBags = append(liveBags, bag)
		} else {
			deletedIDs = append(deletedIDs, bag.ID)
		}
	}
	for _, id := range requestedDeletionIDs {
		if !isStored[id] {
			deletedIDs = append(deletedIDs, id)
		}
	}
	return liveBags, deletedIDs
}
