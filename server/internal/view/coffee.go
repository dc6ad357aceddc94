package view

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/internal/visibility"
)

// CoffeeColumns is the select list of a Coffee, for a query that adds columns of its own.
const CoffeeColumns = `coffees.id AS coffee_id, coffees.roaster_id, roasters.name AS roaster_name,
	coffees.bean_name, coffees.origin_country, coffees.origin_region, coffees.process, coffees.roast_level`

const roasterJoin = `JOIN roasters ON roasters.id = coffees.roaster_id`

// Coffee is a catalog entry without its creator and creation time, which would reveal a private log.
type Coffee struct {
	ID            uuid.UUID `gorm:"column:coffee_id"`
	RoasterID     uuid.UUID
	RoasterName   string
	BeanName      string
	OriginCountry *string
	OriginRegion  *string
	Process       *string
	RoastLevel    *string
}

// RatedCoffee is a Coffee with figures over its public brews. AverageRating skips unrated brews.
type RatedCoffee struct {
	Coffee
	PublicBrewCount int
	AverageRating   *float64
}

// QueryCoffees returns a query for the Coffee rows in scope.
func QueryCoffees(db *gorm.DB, scope visibility.Scope) *gorm.DB {
	return db.Table("coffees").Select(CoffeeColumns).Joins(roasterJoin).Scopes(scope)
}

// QueryOwnCoffees returns a query for the viewer's bags as Coffee rows, most recently edited first.
func QueryOwnCoffees(db *gorm.DB, viewer visibility.Viewer) *gorm.DB {
	return db.Table("bags").
		Select(`bags.coffee_id, coffees.roaster_id, bags.roaster_name, bags.bean_name,
			bags.origin_country, bags.origin_region, bags.process, bags.roast_level`).
		Joins("JOIN coffees ON coffees.id = bags.coffee_id").
		Where("bags.user_id = ? AND bags.deleted_at IS NULL", viewer.ID).
		Order("bags.version DESC")
}

// QueryRatedCoffees returns a query for the RatedCoffee rows in scope. The figures are subqueries
// in the select list, which PostgreSQL evaluates only for the rows within the LIMIT.
func QueryRatedCoffees(db *gorm.DB, scope visibility.Scope) *gorm.DB {
	aggregateBrews := func(aggregate string) *gorm.DB {
		return db.Table("brews").Select(aggregate).
			Scopes(visibility.CountedBrews).Where("brews.coffee_id = coffees.id")
	}
	return QueryCoffees(db, scope).Select(
		CoffeeColumns+", (?) AS public_brew_count, (?) AS average_rating",
		aggregateBrews("count(*)"), aggregateBrews("avg(rating)"),
	)
}
