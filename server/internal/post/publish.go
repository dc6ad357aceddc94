package post

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/catalog"
	"peaberry/internal/database"
	"peaberry/internal/logbook"
	"peaberry/internal/media"
	"peaberry/internal/model"
	"peaberry/internal/ratelimit"
	"peaberry/internal/text"
	"peaberry/internal/view"
	"peaberry/internal/visibility"
)

const maxPostCharacters = 1000

var postLimit = ratelimit.Window{Limit: 20, Duration: time.Hour}

// Draft is a post to publish, with the id that the client generated.
type Draft struct {
	ID       uuid.UUID
	Type     model.PostType
	Text     string
	BrewID   *uuid.UUID
	CoffeeID *uuid.UUID
	PhotoKey *string
}

// PublishPost stores draft and makes its brew or coffee public, in one transaction. Repeating an
// id returns the stored post and changes nothing.
func (s *Service) PublishPost(ctx context.Context, viewer visibility.Viewer, draft Draft) (view.Post, error) {
	if err := validateDraft(draft); err != nil {
		return view.Post{}, err
	}

	var isRetry bool
	var blockedUserIDs []uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := lockPublicActor(tx, viewer)
		if err != nil {
			return err
		}
		if isRetry, err = isAuthoredBy(tx, "posts", draft.ID, viewer); err != nil || isRetry {
			return err
		}
		if blockedUserIDs, err = visibility.ListBlockedUserIDs(tx, viewer); err != nil {
			return err
		}
		return insertPost(tx, viewer, draft)
	})
	if err != nil {
		return view.Post{}, err
	}
	if !isRetry {
		s.events.PublishPostNew(ctx, draft.ID, append(blockedUserIDs, viewer.ID))
	}
	return s.GetPost(ctx, viewer, draft.ID)
}

func validateDraft(draft Draft) error {
	var fieldErrors apperror.FieldErrors
	fieldErrors.CheckText("text", draft.Text, maxPostCharacters)
	isExperience := draft.Type == model.PostTypeExperience
	switch {
	case isExperience && draft.BrewID == nil:
		fieldErrors.Add("brewId", api.FieldErrorCodeRequired, "type experience requires brewId")
	case !isExperience && draft.BrewID != nil:
		fieldErrors.Add("brewId", api.FieldErrorCodeInvalid, "only type experience accepts brewId")
	case draft.Type == model.PostTypePreview && draft.CoffeeID == nil:
		fieldErrors.Add("coffeeId", api.FieldErrorCodeRequired, "type preview requires coffeeId")
	}
	return fieldErrors.Err()
}

func insertPost(tx *gorm.DB, viewer visibility.Viewer, draft Draft) error {
	if err := postLimit.Check(tx.Model(&model.Post{}).Where("author_id = ?", viewer.ID)); err != nil {
		return err
	}
	if draft.PhotoKey != nil {
		if err := media.CheckOwner(tx, viewer.ID, *draft.PhotoKey, "photoKey"); err != nil {
			return err
		}
	}
	coffeeID, err := publishAttachment(tx, viewer, draft)
	if err != nil {
		return err
	}
	return insertRow(tx, draft.ID, &model.Post{
		ID:       draft.ID,
		AuthorID: viewer.ID,
		Type:     draft.Type,
		Text:     text.Trim(draft.Text),
		BrewID:   draft.BrewID,
		CoffeeID: coffeeID,
		PhotoKey: draft.PhotoKey,
	})
}

// publishAttachment makes the draft's brew or coffee public and returns the post's coffee id.
func publishAttachment(tx *gorm.DB, viewer visibility.Viewer, draft Draft) (*uuid.UUID, error) {
	if draft.BrewID != nil {
		brew, err := logbook.PublishBrew(tx, viewer.ID, *draft.BrewID)
		return &brew.CoffeeID, err
	}
	if draft.CoffeeID == nil {
		return nil, nil
	}
	coffee := tx.Table("coffees").Scopes(visibility.ReadableCoffees(viewer)).Where("coffees.id = ?", *draft.CoffeeID)
	// The lock keeps the cleanup from clearing or deleting the coffee before the post is inserted.
	if err := view.CheckExists(coffee.Clauses(database.ForKeyShare), "coffee"); err != nil {
		return nil, err
	}
	return draft.CoffeeID, catalog.PublishCoffee(tx, viewer.ID, *draft.CoffeeID)
}

// isAuthoredBy reports whether the viewer wrote the post or comment with id, deleted or not.
func isAuthoredBy(db *gorm.DB, table string, id uuid.UUID, viewer visibility.Viewer) (bool, error) {
	return view.HasRows(db.Table(table).Where("id = ? AND author_id = ?", id, viewer.ID), table)
}

// insertRow stores a post or comment under its client-generated id.
func insertRow(tx *gorm.DB, id uuid.UUID, row any) error {
	err := tx.Create(row).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apperror.New(api.ErrorCodeConflict, "id %s is already in use", id)
	}
	if err != nil {
		return fmt.Errorf("insert %T %s: %w", row, id, err)
	}
	return nil
}
