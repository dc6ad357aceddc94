package model

import (
	"time"

	"github.com/google/uuid"
)

// Role is the set of operations that an account may call.
type Role string

// The roles of an account.
const (
	RoleUser    Role = "user"
	RoleCurator Role = "curator"
)

// User is an account. Handle and DisplayName are nil before profile setup, and every personal
// field is nil after deletion.
type User struct {
	ID                uuid.UUID
	Email             *string
	EmailVerifiedAt   *time.Time
	PasswordHash      *string
	Handle            *string
	DisplayName       *string
	AvatarKey         *string
	SearchText        *string
	Role              Role       `gorm:"default:user"`
	DefaultVisibility Visibility `gorm:"default:private"`
	SyncVersion       int64
	CreatedAt         time.Time
	DeletedAt         *time.Time
}

// Session is one sign-in. Deleting the row revokes its token.
type Session struct {
	ID              uuid.UUID
	UserID          uuid.UUID
	StartedWithCode bool
	CreatedAt       time.Time
	ExpiresAt       time.Time
}

// SignInCode is a request to sign in by e-mail. CodeHash is nil until the mail job runs.
type SignInCode struct {
	ID           uuid.UUID
	Email        string
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// RateLimitEvent records that Subject, a user or an address, performed a limited Action.
type RateLimitEvent struct {
	ID        int64
	Action    string
	Subject   string
	CreatedAt time.Time
}

// Media is an uploaded JPEG file with its size in pixels.
type Media struct {
	Key       string `gorm:"primaryKey"`
	OwnerID   uuid.UUID
	Width     int
	Height    int
	CreatedAt time.Time
}
