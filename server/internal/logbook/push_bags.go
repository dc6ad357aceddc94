package logbook

import (
	"maps"
	"slices"

	"github.com/google/uuid"

	"peaberry/internal/catalog"
	"peaberry/internal/model"
)

// brewsOfBag repeats coffee_id so that PostgreSQL can use the index on (user_id, coffee_id).
const brewsOfBag = `SELECT FROM brews
	WHERE brews.user_id = bags.user_id AND brews.coffee_id = bags.coffee_id AND brews.bag_id = bags.id`

func (p *push) writeBags() error {
	// A map, because one statement cannot upsert the same id twice.
	changedBags := make(map[uuid.UUID]model.Bag)
	for _, write := range p.request.Bags {
		bag, fieldErrors := parseBag(write, p.now)
		if len(fieldErrors) > 0 {
			p.rejectRecord(write.ID, fieldErrors)
			continue
		}
		stored, exists := p.bags[bag.ID]
		if exists && !(revision{write.BaseVersion, bag.UpdatedAt}).supersedes(revision{stored.Version, stored.UpdatedAt}) {
			continue
		}
		bag.UserID = p.user.ID
		bag.PhotoKey = p.resolvePhotoKey(write.PhotoKey, stored.PhotoKey)
		// An edit leaves a deleted bag deleted; only a brew restores it.
		bag.DeletedAt = stored.DeletedAt
		bag.Version = p.takeVersion()
		p.bags[bag.ID], changedBags[bag.ID] = bag, bag
	}

	bags := slices.Collect(maps.Values(changedBags))
	if err := catalog.LinkBags(p.tx, p.user.ID, bags); err != nil {
		return err
	}
	for _, bag := range bags {
		p.bags[bag.ID] = bag
		p.publishableBagIDs = append(p.publishableBagIDs, bag.ID)
	}
	return upsertRecords(p.tx, bags)
}

// restoreBags restores the deleted bags of brews, which another device logged before it learned of the deletion.
func (p *push) restoreBags(brews []model.Brew) error {
	var restoredBags []model.Bag
	for _, brew := range brews {
		if bag := p.bags[brew.BagID]; bag.DeletedAt != nil {
			bag.DeletedAt = nil
			bag.Version = p.takeVersion()
			p.bags[bag.ID] = bag
			restoredBags = append(restoredBags, bag)
		}
	}
	return upsertRecords(p.tx, restoredBags)
}

// deleteBags ignores the bags that have brews.
func (p *push) deleteBags() error {
	if len(p.request.DeletedBagIDs) == 0 {
		return nil
	}
	deletableBags := p.tx.Where("deleted_at IS NULL AND NOT EXISTS (" + brewsOfBag + ")")
	bags, err := findRecords[model.Bag](deletableBags, p.user.ID, p.request.DeletedBagIDs)
	if err != nil {
		return err
	}
	for i := range bags {
		bags[i].DeletedAt = &p.now
		bags[i].Version = p.takeVersion()
	}
	return upsertRecords(p.tx, bags)
}
