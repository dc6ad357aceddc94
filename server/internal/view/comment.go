package view

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/internal/pagination"
	"peaberry/internal/visibility"
)

// Comment is a comment with its author. Author is the zero value for a deleted account.
type Comment struct {
	ID        uuid.UUID
	PostID    uuid.UUID
	Text      string
	CreatedAt time.Time
	Author    User `gorm:"embedded"`
}

// CommentOrder lists comments oldest first.
var CommentOrder = pagination.Order{TimeColumn: "comments.created_at", IDColumn: "comments.id"}

// GetSortKey implements pagination.Item for CommentOrder.
func (c Comment) GetSortKey() (time.Time, uuid.UUID) {
	return c.CreatedAt, c.ID
}

// QueryComments returns a query for the Comment rows in scope.
func QueryComments(db *gorm.DB, scope visibility.Scope) *gorm.DB {
	return db.Table("comments").
		Select("comments.id, comments.post_id, comments.text, comments.created_at, " + userColumns).
		Joins("LEFT JOIN users ON users.id = comments.author_id").
		Scopes(scope)
}
