package catalog

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"peaberry/internal/database"
	"peaberry/internal/model"
	"peaberry/internal/text"
)

// PublishCoffee publishes the user's most recently written bag of a coffee, if they have one.
func PublishCoffee(tx *gorm.DB, userID, coffeeID uuid.UUID) error {
	var bags []model.Bag
	err := tx.Where("user_id = ? AND coffee_id = ? AND deleted_at IS NULL", userID, coffeeID).
		Order("version DESC").Limit(1).Find(&bags).Error
	if err != nil {
		return fmt.Errorf("find bag of coffee %s: %w", coffeeID, err)
	}
	return PublishBags(tx, bags)
}

// PublishBags copies the names and details of shared bags into the empty fields of their coffees
// and roasters. It never replaces a published value.
func PublishBags(tx *gorm.DB, bags []model.Bag) error {
	if len(bags) == 0 {
		return nil
	}
	coffeeIDs := make([]uuid.UUID, len(bags))
	bagsByCoffeeID := make(map[uuid.UUID][]model.Bag)
	for i, bag := range bags {
		coffeeIDs[i] = bag.CoffeeID
		bagsByCoffeeID[bag.CoffeeID] = append(bagsByCoffeeID[bag.CoffeeID], bag)
	}
	var coffees []model.Coffee
	if err := tx.Clauses(database.ForNoKeyUpdate).Order("id").Find(&coffees, "id IN ?", coffeeIDs).Error; err != nil {
		return fmt.Errorf("lock coffees: %w", err)
	}

	var changedCoffees []model.Coffee
	for _, stored := range coffees {
		if filled := fillCoffee(stored, bagsByCoffeeID[stored.ID]); filled != stored {
			filled.SearchText = new(buildCoffeeSearchText(filled, bagsByCoffeeID[stored.ID][0].RoasterName))
			changedCoffees = append(changedCoffees, filled)
		}
	}
	if len(changedCoffees) == 0 {
		return nil
	}
	err := updateRows(tx, changedCoffees,
		"bean_name", "origin_country", "origin_region", "process", "roast_level", "barcode", "search_text")
	if err != nil {
		return fmt.Errorf("publish coffees: %w", err)
	}
	return publishRoasters(tx, bags)
}

func fillCoffee(coffee model.Coffee, bags []model.Bag) model.Coffee {
	for _, bag := range bags {
		coffee.BeanName = cmp.Or(coffee.BeanName, new(text.CollapseWhitespace(bag.BeanName)))
		coffee.OriginCountry = cmp.Or(coffee.OriginCountry, bag.OriginCountry)
		coffee.OriginRegion = cmp.Or(coffee.OriginRegion, bag.OriginRegion)
		coffee.Process = cmp.Or(coffee.Process, bag.Process)
		coffee.RoastLevel = cmp.Or(coffee.RoastLevel, bag.RoastLevel)
		coffee.Barcode = cmp.Or(coffee.Barcode, bag.Barcode)
	}
	return coffee
}

func buildCoffeeSearchText(coffee model.Coffee, roasterName string) string {
	var values []string
	for _, value := range []*string{coffee.BeanName, &roasterName, coffee.OriginCountry, coffee.OriginRegion} {
		if value != nil {
			values = append(values, *value)
		}
	}
	return text.SearchKey(strings.Join(values, " "))
}

func publishRoasters(tx *gorm.DB, bags []model.Bag) error {
	nameKeys := make([]string, len(bags))
	for i, bag := range bags {
		nameKeys[i] = text.NameKey(bag.RoasterName)
	}
	var roasters []model.Roaster
	err := tx.Clauses(database.ForNoKeyUpdate).Order("id").Find(&roasters, "name_key IN ? AND name IS NULL", nameKeys).Error
	if err != nil {
		return fmt.Errorf("lock roasters: %w", err)
	}
	if len(roasters) == 0 {
		return nil
	}
	for i, roaster := range roasters {
		name := bags[slices.Index(nameKeys, roaster.NameKey)].RoasterName
		roasters[i].Name = new(text.CollapseWhitespace(name))
		roasters[i].SearchText = new(text.SearchKey(name))
	}
	if err := updateRows(tx, roasters, "name", "search_text"); err != nil {
		return fmt.Errorf("publish roasters: %w", err)
	}
	return nil
}

// updateRows writes columns of existing rows in one statement, as an upsert that always conflicts.
func updateRows[Row any](tx *gorm.DB, rows []Row, columns ...string) error {
	upsert := clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoUpdates: clause.AssignmentColumns(columns)}
	return tx.Clauses(upsert).Create(rows).Error
}
