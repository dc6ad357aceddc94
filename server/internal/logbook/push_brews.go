package logbook

import (
	"cmp"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"peaberry/api"
	"peaberry/internal/model"
	"peaberry/internal/unpublish"
)

func (p *push) writeBrews() error {
	changedBrews := make(map[uuid.UUID]model.Brew)
	var withdrawnBrewIDs []uuid.UUID
	for _, write := range p.request.Brews {
		if p.isBrewDeleted[write.ID] {
			continue
		}
		brew, isChanged := p.resolveBrew(write)
		if !isChanged {
			continue
		}
		if brew.Visibility == model.VisibilityPublic {
			p.publishableBagIDs = append(p.publishableBagIDs, brew.BagID)
		} else if p.brews[brew.ID].Visibility == model.VisibilityPublic {
			withdrawnBrewIDs = append(withdrawnBrewIDs, brew.ID)
		}
		brew.Version = p.takeVersion()
		p.brews[brew.ID], changedBrews[brew.ID] = brew, brew
	}

	brews := slices.Collect(maps.Values(changedBrews))
	if err := p.restoreBags(brews); err != nil {
		return err
	}
	if err := upsertRecords(p.tx, brews); err != nil {
		return err
	}
	var err error
	p.withdrawnPostIDs, err = unpublish.WithdrawBrewPosts(p.tx, p.user.ID, withdrawnBrewIDs)
	return err
}

// resolveBrew returns the brew to store for write, or false when the stored state stands.
func (p *push) resolveBrew(write api.BrewWrite) (model.Brew, bool) {
	brew, fieldErrors := parseBrew(write, p.now)
	bag, bagExists := p.bags[write.BagID]
	if !bagExists {
		fieldErrors.Add("bagId", api.FieldErrorCodeInvalid, "bagId %s is not a bag of the user", write.BagID)
	}
	stored, exists := p.brews[write.ID]

	switch {
	case len(fieldErrors) > 0:
		p.rejectRecord(write.ID, fieldErrors)
		return applyPrivateOnly(stored, brew.Visibility)
	case !exists:
		brew.Visibility = cmp.Or(brew.Visibility, p.user.DefaultVisibility)
	case !(revision{write.BaseVersion, brew.UpdatedAt}).supersedes(revision{stored.Version, stored.UpdatedAt}):
		return applyPrivateOnly(stored, brew.Visibility)
	case brew.Visibility == model.VisibilityPublic && write.BaseVersion != stored.Version:
		// A stale device may not know that the user has made the brew private since.
		brew.Visibility = stored.Visibility
	default:
		brew.Visibility = cmp.Or(brew.Visibility, stored.Visibility)
	}
	brew.UserID = p.user.ID
	brew.CoffeeID = bag.CoffeeID
	brew.PhotoKey = p.resolvePhotoKey(write.PhotoKey, stored.PhotoKey)
	return brew, true
}

// applyPrivateOnly honors a request for privacy in a write that is otherwise discarded.
func applyPrivateOnly(stored model.Brew, requested model.Visibility) (model.Brew, bool) {
	if requested != model.VisibilityPrivate || stored.Visibility != model.VisibilityPublic {
		return model.Brew{}, false
	}
	stored.Visibility = model.VisibilityPrivate
	return stored, true
}

// deleteBrews also leaves a tombstone for an unknown id, so that a delayed write cannot create the brew.
func (p *push) deleteBrews() error {
	ids := p.request.DeletedBrewIDs
	if len(ids) == 0 {
		return nil
	}
	var err error
	if p.deletedPostIDs, err = unpublish.DeleteBrewPosts(p.tx, p.user.ID, ids); err != nil {
		return err
	}
	if err := p.tx.Delete(&model.Brew{}, "user_id = ? AND id IN ?", p.user.ID, ids).Error; err != nil {
		return fmt.Errorf("delete brews of user %s: %w", p.user.ID, err)
	}

	var tombstones []model.BrewTombstone
	for _, id := range ids {
		if !p.isBrewDeleted[id] {
			p.isBrewDeleted[id] = true
			tombstones = append(tombstones, model.BrewTombstone{UserID: p.user.ID, ID: id, Version: p.takeVersion()})
		}
	}
	return upsertRecords(p.tx, tombstones)
}
