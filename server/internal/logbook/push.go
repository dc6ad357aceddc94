package logbook

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/database"
	"peaberry/internal/media"
	"peaberry/internal/model"
)

// push applies one Request. It loads the affected records once, resolves every change in memory,
// and writes each kind of change with one statement.
type push struct {
	tx      *gorm.DB
	user    model.User
	request Request
	now     time.Time

	// The current state of the records that the request refers to.
	bags           map[uuid.UUID]model.Bag
	brews          map[uuid.UUID]model.Brew
	isBrewDeleted  map[uuid.UUID]bool
	ownedPhotoKeys []string

	// version is the last value taken from the user's counter.
	version int64
	// publishableBagIDs lists the bags that were edited or gained a public brew.
	publishableBagIDs []uuid.UUID
	rejections        []api.SyncRejection
	withdrawnPostIDs  []uuid.UUID
	deletedPostIDs    []uuid.UUID
}

func newPush(tx *gorm.DB, user model.User, request Request) *push {
	return &push{
		tx:            tx,
		user:          user,
		request:       request,
		now:           database.Now(),
		bags:          make(map[uuid.UUID]model.Bag),
		brews:         make(map[uuid.UUID]model.Brew),
		isBrewDeleted: make(map[uuid.UUID]bool),
		version:       user.SyncVersion,
		rejections:    []api.SyncRejection{},
	}
}

func (p *push) applyChanges() error {
	if p.request.countChanges() == 0 {
		return nil
	}
	// Brews are loaded after the bags are written, because renaming a bag changes their coffee_id.
	steps := []func() error{p.loadPhotoKeys, p.loadBags, p.writeBags, p.loadBrews, p.writeBrews, p.deleteBrews, p.deleteBags}
	for _, runStep := range steps {
		if err := runStep(); err != nil {
			return err
		}
	}
	if err := publishSharedBags(p.tx, p.user.ID, p.publishableBagIDs); err != nil {
		return err
	}
	return saveSyncVersion(p.tx, p.user.ID, p.version)
}

func (p *push) loadBags() error {
	bagIDs := p.request.listBagIDs()
	for _, write := range p.request.Brews {
		bagIDs = append(bagIDs, write.BagID)
	}
	bags, err := findRecords[model.Bag](p.tx, p.user.ID, bagIDs)
	if err != nil {
		return err
	}
	for _, bag := range bags {
		p.bags[bag.ID] = bag
	}
	return nil
}

func (p *push) loadBrews() error {
	brews, err := findRecords[model.Brew](p.tx, p.user.ID, p.request.listBrewIDs())
	if err != nil {
		return err
	}
	for _, brew := range brews {
		p.brews[brew.ID] = brew
	}

	tombstones, err := findRecords[model.BrewTombstone](p.tx, p.user.ID, p.request.listBrewIDs())
	if err != nil {
		return err
	}
	for _, tombstone := range tombstones {
		p.isBrewDeleted[tombstone.ID] = true
	}
	return nil
}

func (p *push) loadPhotoKeys() (err error) {
	p.ownedPhotoKeys, err = media.FilterOwnedKeys(p.tx, p.user.ID, p.request.listPhotoKeys())
	return err
}

func (p *push) takeVersion() int64 {
	p.version++
	return p.version
}

func (p *push) rejectRecord(id uuid.UUID, fieldErrors apperror.FieldErrors) {
	p.rejections = append(p.rejections, api.SyncRejection{ID: id, Code: api.ErrorCodeValidationFailed, Fields: fieldErrors})
}

// resolvePhotoKey ignores a key that the user does not own, so a photo never blocks a record.
func (p *push) resolvePhotoKey(requestedKey, storedKey *string) *string {
	if requestedKey == nil || slices.Contains(p.ownedPhotoKeys, *requestedKey) {
		return requestedKey
	}
	return storedKey
}

// revision identifies the state of a record that a write is based on, or the stored state.
type revision struct {
	version   int64
	updatedAt time.Time
}

// supersedes reports whether a write replaces the stored record. A device that has seen the stored
// version always wins, whatever its clock says; otherwise the later edit wins.
func (write revision) supersedes(stored revision) bool {
	return write.version == stored.version || write.updatedAt.After(stored.updatedAt)
}

func findRecords[Record any](tx *gorm.DB, userID uuid.UUID, ids []uuid.UUID) ([]Record, error) {
	var records []Record
	if err := tx.Find(&records, "user_id = ? AND id IN ?", userID, ids).Error; err != nil {
		return nil, fmt.Errorf("find %T of user %s: %w", records, userID, err)
	}
	return records, nil
}

func upsertRecords[Record any](tx *gorm.DB, records []Record) error {
	if len(records) == 0 {
		return nil
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(records).Error; err != nil {
		return fmt.Errorf("upsert %T: %w", records, err)
	}
	return nil
}

func saveSyncVersion(tx *gorm.DB, userID uuid.UUID, version int64) error {
	if err := tx.Model(&model.User{}).Where("id = ?", userID).Update("sync_version", version).Error; err != nil {
		return fmt.Errorf("save sync version of user %s: %w", userID, err)
	}
	return nil
}
