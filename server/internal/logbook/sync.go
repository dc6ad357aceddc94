// Package logbook stores each user's bags and brews and synchronizes them with their devices.
//
// Every write takes the next value of a per-user counter as its version. The user's row stays
// locked through a whole sync, so versions become visible in order and a version works as the
// pull cursor: a device that has seen version n has missed nothing below it.
package logbook

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/database"
	"peaberry/internal/event"
	"peaberry/internal/model"
)

// maxBatchSize limits both the changes that one sync pushes and the page that it pulls.
const maxBatchSize = 200

// Request holds a device's cursor and pending changes. The records are not validated yet.
type Request struct {
	Cursor         int64
	Bags           []api.BagWrite
	Brews          []api.BrewWrite
	DeletedBagIDs  []uuid.UUID
	DeletedBrewIDs []uuid.UUID
}

// Result holds the page of changes after the request's cursor, and the stored state of every pushed id.
type Result struct {
	Cursor         int64
	LatestVersion  int64
	Bags           []model.Bag
	Brews          []model.Brew
	DeletedBagIDs  []uuid.UUID
	DeletedBrewIDs []uuid.UUID
	Rejections     []api.SyncRejection
}

// Service synchronizes logbooks.
type Service struct {
	db     *gorm.DB
	events *event.Bus
}

// NewService returns a Service that announces withdrawn and deleted posts on events.
func NewService(db *gorm.DB, events *event.Bus) *Service {
	return &Service{db: db, events: events}
}

// Sync pushes the request's changes, then pulls one page, in one transaction. The number of SQL
// statements does not depend on the number of records.
func (s *Service) Sync(ctx context.Context, userID uuid.UUID, request Request) (Result, error) {
	if err := request.validate(); err != nil {
		return Result{}, err
	}
	var pushed *push
	var result Result
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := database.LockUser(tx, userID)
		if err != nil {
			return err
		}
		if request.Cursor > user.SyncVersion {
			// Only a restore from backup moves the counter back. The device must pull everything again.
			request.Cursor = 0
		}
		pushed = newPush(tx, user, request)
		if err := pushed.applyChanges(); err != nil {
			return err
		}
		result, err = pullChanges(tx, userID, request, pushed.version)
		return err
	})
	if err != nil {
		return Result{}, err
	}
	s.events.PublishPostsHidden(ctx, pushed.withdrawnPostIDs)
	s.events.PublishPostsDeleted(ctx, pushed.deletedPostIDs)
	result.Rejections = pushed.rejections
	return result, nil
}

func (r Request) validate() error {
	if r.Cursor < 0 {
		return apperror.InvalidField("cursor", api.FieldErrorCodeOutOfRange, "cursor %d is negative", r.Cursor)
	}
	if r.countChanges() > maxBatchSize {
		return apperror.New(api.ErrorCodeRequestTooLarge,
			"change count %d exceeds maxBatchSize %d", r.countChanges(), maxBatchSize)
	}
	return nil
}

func (r Request) countChanges() int {
	return len(r.Bags) + len(r.Brews) + len(r.DeletedBagIDs) + len(r.DeletedBrewIDs)
}

// listBagIDs returns the ids of the bags that the request writes or deletes.
func (r Request) listBagIDs() []uuid.UUID {
	var ids []uuid.UUID
	for _, bag := range r.Bags {
		ids = append(ids, bag.ID)
	}
	return append(ids, r.DeletedBagIDs...)
}

// listBrewIDs returns the ids of the brews that the request writes or deletes.
func (r Request) listBrewIDs() []uuid.UUID {
	var ids []uuid.UUID
	for _, brew := range r.Brews {
		ids = append(ids, brew.ID)
	}
	return append(ids, r.DeletedBrewIDs...)
}

func (r Request) listPhotoKeys() []string {
	var keys []string
	addKey := func(key *string) {
		// No media key holds a NUL character, and one would fail the whole query.
		if key != nil && !strings.ContainsRune(*key, 0) {
			keys = append(keys, *key)
		}
	}
	for _, bag := range r.Bags {
		addKey(bag.PhotoKey)
	}
	for _, brew := range r.Brews {
		addKey(brew.PhotoKey)
	}
	return keys
}
