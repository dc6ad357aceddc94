package discovery

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/model"
	"peaberry/internal/text"
	"peaberry/internal/visibility"
)

const (
	maxTitleCharacters   = 60
	maxCollectionCoffees = 50
)

// CollectionDraft is a collection to save, with the id that the client generated.
type CollectionDraft struct {
	ID        uuid.UUID
	Title     string
	StartsOn  time.Time
	EndsOn    time.Time
	CoffeeIDs []uuid.UUID
}

// ListAllCollections returns every collection to a curator, including past, future and empty ones.
func (s *Service) ListAllCollections(ctx context.Context, viewer visibility.Viewer) ([]Collection, error) {
	if err := viewer.CheckCurator(); err != nil {
		return nil, err
	}
	db := s.db.WithContext(ctx)
	return listCollections(db, viewer, queryCollections(db))
}

// SaveCollection creates or replaces a collection on behalf of a curator.
func (s *Service) SaveCollection(ctx context.Context, viewer visibility.Viewer, draft CollectionDraft) (Collection, error) {
	if err := viewer.CheckCurator(); err != nil {
		return Collection{}, err
	}
	if err := validateCollection(draft); err != nil {
		return Collection{}, err
	}
	var saved []Collection
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := checkCoffeesReadable(tx, viewer, draft.CoffeeIDs); err != nil {
			return err
		}
		if err := writeCollection(tx, viewer, draft); err != nil {
			return fmt.Errorf("write collection %s: %w", draft.ID, err)
		}
		saved, err = listCollections(tx, viewer, queryCollections(tx).Where("id = ?", draft.ID))
		return err
	})
	if err != nil {
		return Collection{}, err
	}
	return saved[0], nil
}

// DeleteCollection deletes a collection on behalf of a curator. It is idempotent.
func (s *Service) DeleteCollection(ctx context.Context, viewer visibility.Viewer, collectionID uuid.UUID) error {
	if err := viewer.CheckCurator(); err != nil {
		return err
	}
	if err := s.db.WithContext(ctx).Where("id = ?", collectionID).Delete(&model.Collection{}).Error; err != nil {
		return fmt.Errorf("delete collection %s: %w", collectionID, err)
	}
	return nil
}

func validateCollection(draft CollectionDraft) error {
	var fieldErrors apperror.FieldErrors
	fieldErrors.CheckText("title", draft.Title, maxTitleCharacters)
	if draft.EndsOn.Before(draft.StartsOn) {
		fieldErrors.Add("endsOn", api.FieldErrorCodeOutOfRange, "endsOn %s is before startsOn %s",
			draft.EndsOn.Format(time.DateOnly), draft.StartsOn.Format(time.DateOnly))
	}
	if len(draft.CoffeeIDs) > maxCollectionCoffees {
		fieldErrors.Add("coffeeIds", api.FieldErrorCodeTooLong,
			"coffeeIds has %d items, maximum is %d", len(draft.CoffeeIDs), maxCollectionCoffees)
	}
	return fieldErrors.Err()
}

func checkCoffeesReadable(tx *gorm.DB, viewer visibility.Viewer, coffeeIDs model.IDArray) error {
	var readableCount int64
	err := tx.Table("coffees").Scopes(visibility.ReadableCoffees(viewer)).
		Where("coffees.id = ANY (?)", coffeeIDs).Count(&readableCount).Error
	if err != nil {
		return fmt.Errorf("count readable coffees: %w", err)
	}
	if int(readableCount) != len(coffeeIDs) {
		return apperror.InvalidField("coffeeIds", api.FieldErrorCodeInvalid, "coffeeIds has an unknown or repeated id")
	}
	return nil
}

func writeCollection(tx *gorm.DB, viewer visibility.Viewer, draft CollectionDraft) error {
	collection := model.Collection{
		ID: draft.ID, Title: text.Trim(draft.Title), StartsOn: draft.StartsOn, EndsOn: draft.EndsOn, CreatedBy: &viewer.ID,
	}
	upsert := clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"title", "starts_on", "ends_on"}),
	}
	if err := tx.Clauses(upsert).Create(&collection).Error; err != nil {
		return err
	}
	err := tx.Where("collection_id = ?", draft.ID).Delete(&model.CollectionCoffee{}).Error
	if err != nil || len(draft.CoffeeIDs) == 0 {
		return err
	}
	entries := make([]model.CollectionCoffee, len(draft.CoffeeIDs))
	for i, coffeeID := range draft.CoffeeIDs {
		entries[i] = model.CollectionCoffee{CollectionID: draft.ID, CoffeeID: coffeeID, Position: i}
	}
	return tx.Create(&entries).Error
}
