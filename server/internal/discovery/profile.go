package discovery

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/internal/pagination"
	"peaberry/internal/view"
	"peaberry/internal/visibility"
)

// Profile is a user with counts over their public brews and visible posts.
type Profile struct {
	User            view.User `gorm:"-"`
	PublicBrewCount int
	CoffeeCount     int
	PostCount       int
}

// GetProfile returns a profile. Its owner gets the same counts as everyone else.
func (s *Service) GetProfile(ctx context.Context, viewer visibility.Viewer, userID uuid.UUID) (Profile, error) {
	db := s.db.WithContext(ctx)
	user, err := view.FindUser(db, viewer, userID)
	if err != nil {
		return Profile{}, err
	}
	profile, err := view.FindOne[Profile](queryProfileCounts(db, viewer, userID), "profile counts")
	profile.User = user
	return profile, err
}

// ListUserBrews returns a page of a user's public brews, newest first.
func (s *Service) ListUserBrews(
	ctx context.Context, viewer visibility.Viewer, userID uuid.UUID, cursor pagination.Cursor,
) (pagination.Page[view.BrewWithCoffee], error) {
	db := s.db.WithContext(ctx)
	if _, err := view.FindUser(db, viewer, userID); err != nil {
		return pagination.Page[view.BrewWithCoffee]{}, err
	}
	brews := view.QueryBrews(db, visibility.PublicBrews(viewer)).Where("brews.user_id = ?", userID)
	return pagination.FindPage[view.BrewWithCoffee](brews, view.BrewOrder, cursor)
}

// ListUserPosts returns a page of a user's posts, newest first.
func (s *Service) ListUserPosts(
	ctx context.Context, viewer visibility.Viewer, userID uuid.UUID, cursor pagination.Cursor,
) (pagination.Page[view.Post], error) {
	db := s.db.WithContext(ctx)
	if _, err := view.FindUser(db, viewer, userID); err != nil {
		return pagination.Page[view.Post]{}, err
	}
	posts := view.QueryPosts(db, viewer, visibility.ProfilePosts).Where("posts.author_id = ?", userID)
	return pagination.FindPage[view.Post](posts, view.PostOrder, cursor)
}

func queryProfileCounts(db *gorm.DB, viewer visibility.Viewer, userID uuid.UUID) *gorm.DB {
	postCount := db.Table("posts").Select("count(*)").
		Scopes(visibility.VisiblePosts(viewer)).Where("posts.author_id = ?", userID)
	return db.Table("brews").
		Select("count(*) AS public_brew_count, count(DISTINCT coffee_id) AS coffee_count, (?) AS post_count", postCount).
		Scopes(visibility.PublicBrews(viewer)).Where("brews.user_id = ?", userID)
}
