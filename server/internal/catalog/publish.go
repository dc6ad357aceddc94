package catalog

import (
	"cmp"
	"fmt"
	"reflect"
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

// PublishBags copies the names and details of one user's shared bags into their coffees and roasters.
// Where another bag is shared too, they fill only the empty fields. Elsewhere they replace every
// field, so a correction takes effect and no value of a bag that is private again reappears.
func PublishBags(tx *gorm.DB, bags []model.Bag) error {
	if len(bags) == 0 {
		return nil
	}
	if err := publishCoffees(tx, bags); err != nil {
		return fmt.Errorf("publish coffees: %w", err)
	}
	if err := publishRoasters(tx, bags); err != nil {
		return fmt.Errorf("publish roasters: %w", err)
	}
	return nil
}

func publishCoffees(tx *gorm.DB, bags []model.Bag) error {
	coffeeIDs := make([]uuid.UUID, len(bags))
	bagsByCoffeeID := make(map[uuid.UUID][]model.Bag)
	for i, bag := range bags {
		coffeeIDs[i] = bag.CoffeeID
		bagsByCoffeeID[bag.CoffeeID] = append(bagsByCoffeeID[bag.CoffeeID], bag)
	}
	coffees, sharedIDs, err := lockRows[model.Coffee](tx, gorm.Expr("id IN ?", coffeeIDs), buildSharedCoffeeCondition(bags))
	if err != nil {
		return err
	}

	var changedCoffees []model.Coffee
	for _, stored := range coffees {
		coffee := stored
		if !slices.Contains(sharedIDs, stored.ID) {
			coffee = removePublishedValues(stored)
		}
		if coffee = fillCoffee(coffee, bagsByCoffeeID[stored.ID]); !reflect.DeepEqual(coffee, stored) {
			changedCoffees = append(changedCoffees, coffee)
		}
	}
	return updateRows(tx, changedCoffees, publishedCoffeeColumns)
}

func removePublishedValues(coffee model.Coffee) model.Coffee {
	return model.Coffee{
		ID:        coffee.ID,
		RoasterID: coffee.RoasterID,
		NameKey:   coffee.NameKey,
		CreatedBy: coffee.CreatedBy,
		CreatedAt: coffee.CreatedAt,
	}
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
	coffee.SearchText = new(buildCoffeeSearchText(coffee, bags[0].RoasterName))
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
	nameKeys := listRoasterKeys(bags)
	isShared := buildRoasterCondition(buildSharedCoffeeCondition(bags))
	roasters, sharedIDs, err := lockRows[model.Roaster](tx, gorm.Expr("name_key IN ?", nameKeys), isShared)
	if err != nil {
		return err
	}

	var changedRoasters []model.Roaster
	for _, roaster := range roasters {
		name := text.CollapseWhitespace(bags[slices.Index(nameKeys, roaster.NameKey)].RoasterName)
		if roaster.Name == nil || (*roaster.Name != name && !slices.Contains(sharedIDs, roaster.ID)) {
			roaster.Name, roaster.SearchText = &name, new(text.SearchKey(name))
			changedRoasters = append(changedRoasters, roaster)
		}
	}
	return updateRows(tx, changedRoasters, publishedRoasterColumns)
}

// lockRows returns the rows of selection, and the ids of those that meet isShared. A second
// statement evaluates isShared, so that it sees the transactions that held the locks before.
func lockRows[Row any](tx *gorm.DB, selection, isShared clause.Expr) (rows []Row, sharedIDs []uuid.UUID, err error) {
	if err := tx.Clauses(database.ForNoKeyUpdate).Where(selection).Order("id").Find(&rows).Error; err != nil {
		return nil, nil, err
	}
	err = tx.Model(new(Row)).Where(selection).Where(isShared).Pluck("id", &sharedIDs).Error
	return rows, sharedIDs, err
}

// updateRows writes columns of existing rows in one statement, as an upsert that always conflicts.
func updateRows[Row any](tx *gorm.DB, rows []Row, columns []string) error {
	if len(rows) == 0 {
		return nil
	}
	upsert := clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoUpdates: clause.AssignmentColumns(columns)}
	return tx.Clauses(upsert).Create(rows).Error
}
