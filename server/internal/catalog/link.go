// Package catalog maintains the roasters and coffees that all users share.
//
// Linking a bag stores only ids and name keys. Names and details enter the catalog when a bag is
// shared, so the catalog never shows the spelling or details of a private bag.
package catalog

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"peaberry/internal/apperror"
	"peaberry/internal/database"
	"peaberry/internal/model"
	"peaberry/internal/text"
)

// errEntryPurged means that PurgeUnreferenced ran between an insert and its select. A retry succeeds.
var errEntryPurged = errors.New("catalog entry was purged while being linked")

type coffeeKey struct {
	roasterID uuid.UUID
	nameKey   string
}

// LinkBags sets the CoffeeID of each bag from its two names, creating roasters and coffees as needed.
func LinkBags(tx *gorm.DB, userID uuid.UUID, bags []model.Bag) error {
	if len(bags) == 0 {
		return nil
	}
	roasterKeys := listRoasterKeys(bags)
	roasterIDs, err := findOrCreateRoasters(tx, roasterKeys)
	if err != nil {
		return err
	}

	coffeeKeys := make([]coffeeKey, len(bags))
	for i, bag := range bags {
		coffeeKeys[i] = coffeeKey{roasterID: roasterIDs[roasterKeys[i]], nameKey: text.NameKey(bag.BeanName)}
	}
	coffeeIDs, err := findOrCreateCoffees(tx, userID, coffeeKeys)
	if err != nil {
		return err
	}
	for i := range bags {
		bags[i].CoffeeID = coffeeIDs[coffeeKeys[i]]
	}
	return nil
}

func listRoasterKeys(bags []model.Bag) []string {
	nameKeys := make([]string, len(bags))
	for i, bag := range bags {
		nameKeys[i] = text.NameKey(bag.RoasterName)
	}
	return nameKeys
}

func findOrCreateRoasters(tx *gorm.DB, nameKeys []string) (map[string]uuid.UUID, error) {
	// Inserting in key order prevents a deadlock between users who add the same names.
	nameKeys = slices.Compact(slices.Sorted(slices.Values(nameKeys)))
	candidates := make([]model.Roaster, len(nameKeys))
	for i, nameKey := range nameKeys {
		candidates[i] = model.Roaster{ID: uuid.New(), NameKey: nameKey}
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(candidates).Error; err != nil {
		return nil, fmt.Errorf("insert roasters: %w", err)
	}

	var roasters []model.Roaster
	if err := tx.Clauses(database.ForKeyShare).Find(&roasters, "name_key IN ?", nameKeys).Error; err != nil {
		return nil, fmt.Errorf("find roasters: %w", err)
	}
	if len(roasters) < len(nameKeys) {
		return nil, apperror.Unavailable(errEntryPurged)
	}
	ids := make(map[string]uuid.UUID, len(roasters))
	for _, roaster := range roasters {
		ids[roaster.NameKey] = roaster.ID
	}
	return ids, nil
}

func findOrCreateCoffees(tx *gorm.DB, userID uuid.UUID, keys []coffeeKey) (map[coffeeKey]uuid.UUID, error) {
	keys = slices.Compact(slices.SortedFunc(slices.Values(keys), compareCoffeeKeys))
	candidates := make([]model.Coffee, len(keys))
	keyTuples := make([][]any, len(keys))
	for i, key := range keys {
		// A random id, unlike a time-ordered one, does not reveal that someone logged the coffee earlier.
		candidates[i] = model.Coffee{ID: uuid.New(), RoasterID: key.roasterID, NameKey: key.nameKey, CreatedBy: &userID}
		keyTuples[i] = []any{key.roasterID, key.nameKey}
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(candidates).Error; err != nil {
		return nil, fmt.Errorf("insert coffees: %w", err)
	}

	var coffees []model.Coffee
	if err := tx.Clauses(database.ForKeyShare).Find(&coffees, "(roaster_id, name_key) IN ?", keyTuples).Error; err != nil {
		return nil, fmt.Errorf("find coffees: %w", err)
	}
	if len(coffees) < len(keys) {
		return nil, apperror.Unavailable(errEntryPurged)
	}
	ids := make(map[coffeeKey]uuid.UUID, len(coffees))
	for _, coffee := range coffees {
		ids[coffeeKey{roasterID: coffee.RoasterID, nameKey: coffee.NameKey}] = coffee.ID
	}
	return ids, nil
}

func compareCoffeeKeys(a, b coffeeKey) int {
	return cmp.Or(bytes.Compare(a.roasterID[:], b.roasterID[:]), cmp.Compare(a.nameKey, b.nameKey))
}
