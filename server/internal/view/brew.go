package view

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/internal/pagination"
	"peaberry/internal/visibility"
)

const brewColumns = `brews.id AS brew_id, brews.method, brews.brewed_at, brews.dose_g, brews.water_g,
	brews.grind, brews.temp_c, brews.time_sec, brews.rating, brews.tags`

// Brew is the public part of a brew. Its notes and photo stay with the owner.
type Brew struct {
	ID       uuid.UUID `gorm:"column:brew_id"`
	Method   string
	BrewedAt time.Time
	DoseG    *float64
	WaterG   *float64
	Grind    *string
	TempC    *int
	TimeSec  *int
	Rating   *float64
	Tags     []string `gorm:"serializer:json"`
}

// BrewWithCoffee is a Brew as a profile lists it.
type BrewWithCoffee struct {
	Brew   Brew   `gorm:"embedded"`
	Coffee Coffee `gorm:"embedded"`
}

// BrewOrder lists brews newest first.
var BrewOrder = pagination.Order{TimeColumn: "brews.brewed_at", IDColumn: "brews.id", IsNewestFirst: true}

// GetSortKey implements pagination.Item for BrewOrder.
func (b BrewWithCoffee) GetSortKey() (time.Time, uuid.UUID) {
	return b.Brew.BrewedAt, b.Brew.ID
}

// QueryBrews returns a query for the BrewWithCoffee rows in scope.
func QueryBrews(db *gorm.DB, scope visibility.Scope) *gorm.DB {
	return db.Table("brews").Select(brewColumns + ", " + CoffeeColumns).
		Joins("JOIN coffees ON coffees.id = brews.coffee_id").
		Joins(roasterJoin).
		Scopes(scope)
}
