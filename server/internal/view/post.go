package view

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/internal/model"
	"peaberry/internal/pagination"
	"peaberry/internal/visibility"
)

// Post.ScanRow reads these columns by position.
// is_liked avoids EXISTS, for which PostgreSQL would read every like that the viewer ever gave.
const postColumns = `posts.id, posts.type, posts.text, posts.like_count, posts.comment_count,
	posts.status, posts.moderation, posts.withdrawn_at IS NOT NULL AS is_withdrawn, posts.created_at,
	(SELECT true FROM likes WHERE likes.post_id = posts.id AND likes.user_id = ?) IS NOT NULL AS is_liked,
	media.key, media.width, media.height, ` + userColumns + `, ` + brewColumns + `, ` + CoffeeColumns

// A withdrawn post no longer shows its brew or that brew's coffee.
const postJoins = `JOIN users ON users.id = posts.author_id
	LEFT JOIN media ON media.key = posts.photo_key
	LEFT JOIN brews ON brews.user_id = posts.author_id AND brews.id = posts.brew_id AND posts.withdrawn_at IS NULL
	LEFT JOIN coffees ON coffees.id = posts.coffee_id AND posts.withdrawn_at IS NULL
	LEFT ` + roasterJoin

// Photo is a stored image with its size in pixels.
type Photo struct {
	Key    string
	Width  int
	Height int
}

// Post is a post with its author and attachments. An absent attachment is its type's zero value.
type Post struct {
	ID           uuid.UUID
	Type         model.PostType
	Text         string
	LikeCount    int
	CommentCount int
	Status       model.PostStatus
	Moderation   model.Moderation
	IsWithdrawn  bool
	IsLiked      bool
	CreatedAt    time.Time
	Author       User
	Photo        Photo
	Brew         Brew
	Coffee       Coffee
}

// PostOrder lists posts newest first.
var PostOrder = pagination.Order{TimeColumn: "posts.created_at", IDColumn: "posts.id", IsNewestFirst: true}

// GetSortKey implements pagination.Item for PostOrder.
func (p Post) GetSortKey() (time.Time, uuid.UUID) {
	return p.CreatedAt, p.ID
}

// QueryPosts returns a query for the Post rows that rule allows viewer to read.
func QueryPosts(db *gorm.DB, viewer visibility.Viewer, rule func(visibility.Viewer) visibility.Scope) *gorm.DB {
	return db.Table("posts").Select(postColumns, viewer.ID).Joins(postJoins).Scopes(rule(viewer))
}
