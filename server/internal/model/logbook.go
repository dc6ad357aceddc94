package model

import (
	"time"

	"github.com/google/uuid"
)

// Visibility states who may read a brew.
type Visibility string

// The visibilities of a brew.
const (
	VisibilityPrivate Visibility = "private"
	VisibilityPublic  Visibility = "public"
)

// Roaster is a catalog entry shared by all users. Name is nil until one of its bags is shared.
type Roaster struct {
	ID         uuid.UUID
	NameKey    string
	Name       *string
	Country    *string
	SearchText *string
}

// Coffee is a catalog entry shared by all users. BeanName and the details are nil until one of
// its bags is shared.
type Coffee struct {
	ID            uuid.UUID
	RoasterID     uuid.UUID
	NameKey       string
	BeanName      *string
	OriginCountry *string
	OriginRegion  *string
	Process       *string
	RoastLevel    *string
	Barcode       *string
	SearchText    *string
	CreatedBy     *uuid.UUID
	CreatedAt     time.Time
}

// Bag holds a coffee as its owner entered it. No other user can read it.
type Bag struct {
	UserID            uuid.UUID `gorm:"primaryKey"`
	ID                uuid.UUID `gorm:"primaryKey"`
	CoffeeID          uuid.UUID
	RoasterName       string
	BeanName          string
	OriginCountry     *string
	OriginRegion      *string
	Process           *string
	RoastLevel        *string
	Barcode           *string
	RoastDate         *time.Time
	PhotoKey          *string
	WeightG           *float64
	WeightAdjustmentG float64
	FinishedAt        *time.Time
	UpdatedAt         time.Time `gorm:"autoUpdateTime:false"`
	Version           int64
	DeletedAt         *time.Time
}

// Brew is one logbook entry. CoffeeID must equal the bag's; a foreign key enforces it.
type Brew struct {
	UserID     uuid.UUID `gorm:"primaryKey"`
	ID         uuid.UUID `gorm:"primaryKey"`
	BagID      uuid.UUID
	CoffeeID   uuid.UUID
	Method     string
	DoseG      *float64
	WaterG     *float64
	Grind      *string
	TempC      *int
	TimeSec    *int
	Rating     *float64
	Tags       []string `gorm:"serializer:json"`
	Notes      *string
	PhotoKey   *string
	Visibility Visibility
	BrewedAt   time.Time
	UpdatedAt  time.Time `gorm:"autoUpdateTime:false"`
	Version    int64
}

// BrewTombstone replaces a deleted brew, so that the user's other devices pull the deletion.
type BrewTombstone struct {
	UserID  uuid.UUID `gorm:"primaryKey"`
	ID      uuid.UUID `gorm:"primaryKey"`
	Version int64
}
