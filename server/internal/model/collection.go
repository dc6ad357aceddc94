package model

import (
	"time"

	"github.com/google/uuid"
)

// Collection is a curated list of coffees, shown from StartsOn to EndsOn inclusive.
type Collection struct {
	ID        uuid.UUID
	Title     string
	StartsOn  time.Time
	EndsOn    time.Time
	CreatedBy *uuid.UUID
}

// CollectionCoffee is the coffee at one Position of a collection.
type CollectionCoffee struct {
	CollectionID uuid.UUID `gorm:"primaryKey"`
	CoffeeID     uuid.UUID `gorm:"primaryKey"`
	Position     int
}
