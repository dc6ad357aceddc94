package model

import (
	"time"

	"github.com/google/uuid"
)

// PostType determines what a post must attach.
type PostType string

// The types of a post.
const (
	PostTypeExperience PostType = "experience"
	PostTypePreview    PostType = "preview"
	PostTypeDiscussion PostType = "discussion"
)

// PostStatus is visible, hidden or deleted. PostgreSQL derives it from moderation, withdrawal and deletion.
type PostStatus string

// Moderation is the effect of reports and curators on a post.
type Moderation string

// The moderation states of a post.
const (
	ModerationNone        Moderation = "none"
	ModerationUnderReview Moderation = "under_review"
	ModerationHidden      Moderation = "hidden"
)

// Post is a feed entry. A deleted post keeps its row without content, so that a late retry of
// the request that created it cannot publish it again.
type Post struct {
	ID           uuid.UUID
	AuthorID     uuid.UUID
	Type         PostType
	Text         string
	BrewID       *uuid.UUID
	CoffeeID     *uuid.UUID
	PhotoKey     *string
	LikeCount    int
	CommentCount int
	Moderation   Moderation `gorm:"default:none"`
	ModeratedAt  *time.Time
	WithdrawnAt  *time.Time
	DeletedAt    *time.Time
	Status       PostStatus `gorm:"->"`
	CreatedAt    time.Time
}

// Comment is a reply to a post. AuthorID is nil once the author's account is deleted.
type Comment struct {
	ID        uuid.UUID
	PostID    uuid.UUID
	AuthorID  *uuid.UUID
	Text      string
	CreatedAt time.Time
	DeletedAt *time.Time
}

// Like records that a user likes a post.
type Like struct {
	PostID    uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}
