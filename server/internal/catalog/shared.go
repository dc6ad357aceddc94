package catalog

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"peaberry/internal/model"
)

// The columns that only a shared bag may fill.
var (
	publishedCoffeeColumns  = []string{"bean_name", "origin_country", "origin_region", "process", "roast_level", "barcode", "search_text"}
	publishedRoasterColumns = []string{"name", "search_text"}
)

// buildSharedCoffeeCondition selects the coffees that have a public brew, other than those of
// ignoredBags, or that a post attaches directly. A moderated post counts, because it can be restored.
// All of ignoredBags belong to one user.
func buildSharedCoffeeCondition(ignoredBags []model.Bag) clause.Expr {
	var userID uuid.UUID
	var bagIDs model.IDArray
	for _, bag := range ignoredBags {
		userID, bagIDs = bag.UserID, append(bagIDs, bag.ID)
	}
	return gorm.Expr(`(
		EXISTS (
			SELECT FROM brews
			WHERE brews.coffee_id = coffees.id AND brews.visibility = 'public'
				AND NOT (brews.user_id = ? AND brews.bag_id = ANY (?)))
		OR EXISTS (SELECT FROM posts WHERE posts.coffee_id = coffees.id AND posts.brew_id IS NULL))`, userID, bagIDs)
}

// buildRoasterCondition selects the roasters with a coffee that meets coffeeCondition.
func buildRoasterCondition(coffeeCondition clause.Expr) clause.Expr {
	return gorm.Expr("EXISTS (SELECT FROM coffees WHERE coffees.roaster_id = roasters.id AND ?)", coffeeCondition)
}

// ClearUnshared erases the published values of the coffees and roasters that no one shares any more.
func ClearUnshared(db *gorm.DB) error {
	isPublished := gorm.Expr("coffees.bean_name IS NOT NULL")
	coffees := gorm.Expr("? AND NOT ?", isPublished, buildSharedCoffeeCondition(nil))
	if err := clearColumns[model.Coffee](db, coffees, publishedCoffeeColumns); err != nil {
		return fmt.Errorf("clear unshared coffees: %w", err)
	}
	roasters := gorm.Expr("roasters.name IS NOT NULL AND NOT ?", buildRoasterCondition(isPublished))
	if err := clearColumns[model.Roaster](db, roasters, publishedRoasterColumns); err != nil {
		return fmt.Errorf("clear unshared roasters: %w", err)
	}
	return nil
}

func clearColumns[Row any](db *gorm.DB, condition clause.Expr, columns []string) error {
	return db.Transaction(func(tx *gorm.DB) error {
		// Lock first, then evaluate condition again: a row may have been shared in between.
		var ids []uuid.UUID
		lock := clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}
		if err := tx.Model(new(Row)).Clauses(lock).Where(condition).Pluck("id", &ids).Error; err != nil {
			return err
		}
		return tx.Select(columns).Where("id = ANY (?)", model.IDArray(ids)).Where(condition).Updates(new(Row)).Error
	})
}
