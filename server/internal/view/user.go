// Package view defines what one user may learn about another's profile, coffee, brew, post or
// comment, and the query that reads each in one statement.
//
// The visibility package chooses the rows and this package the columns. Every query takes one of
// its rules as a parameter, so none can be built unfiltered.
package view

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/internal/visibility"
)

const userColumns = `users.id AS user_id, users.handle, users.display_name, users.avatar_key`

// User is the public part of an account.
type User struct {
	ID          uuid.UUID `gorm:"column:user_id"`
	Handle      string
	DisplayName string
	AvatarKey   *string
}

// QueryUsers returns a query for the User rows in scope.
func QueryUsers(db *gorm.DB, scope visibility.Scope) *gorm.DB {
	return db.Table("users").Select(userColumns).Scopes(scope)
}

// FindUser returns a profile that the viewer may open.
func FindUser(db *gorm.DB, viewer visibility.Viewer, userID uuid.UUID) (User, error) {
	return FindOne[User](QueryUsers(db, visibility.Users(viewer)).Where("users.id = ?", userID), "user")
}
