// Package unpublish takes a user's content out of the community inside the caller's transaction.
// It imports no feature, so sync, account deletion and the post package can all use it.
//
// Each function returns the ids of the posts that it changed. The caller publishes them on the
// event bus after commit.
package unpublish

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"peaberry/internal/model"
)

// WithdrawBrewPosts permanently hides the posts that attach the user's brews, which became private.
func WithdrawBrewPosts(tx *gorm.DB, userID uuid.UUID, brewIDs []uuid.UUID) ([]uuid.UUID, error) {
	if len(brewIDs) == 0 {
		return nil, nil
	}
	posts := tx.Where("author_id = ? AND brew_id IN ? AND withdrawn_at IS NULL", userID, brewIDs)
	return updatePosts(posts, map[string]any{"withdrawn_at": time.Now()})
}

// DeleteBrewPosts deletes the posts that attach the user's brews. It releases their foreign keys,
// so it must run before the brews are deleted.
func DeleteBrewPosts(tx *gorm.DB, userID uuid.UUID, brewIDs []uuid.UUID) ([]uuid.UUID, error) {
	if len(brewIDs) == 0 {
		return nil, nil
	}
	return deletePosts(tx.Where("author_id = ? AND brew_id IN ?", userID, brewIDs))
}

// DeletePost deletes one of the user's posts.
func DeletePost(tx *gorm.DB, userID, postID uuid.UUID) ([]uuid.UUID, error) {
	return deletePosts(tx.Where("author_id = ? AND id = ?", userID, postID))
}

func deletePosts(posts *gorm.DB) ([]uuid.UUID, error) {
	return updatePosts(posts.Where("deleted_at IS NULL"), map[string]any{
		"deleted_at": time.Now(),
		"text":       "",
		"brew_id":    nil,
		"coffee_id":  nil,
		"photo_key":  nil,
	})
}

func updatePosts(posts *gorm.DB, values map[string]any) ([]uuid.UUID, error) {
	var updated []model.Post
	returning := clause.Returning{Columns: []clause.Column{{Name: "id"}}}
	if err := posts.Model(&updated).Clauses(returning).Updates(values).Error; err != nil {
		return nil, fmt.Errorf("unpublish posts: %w", err)
	}
	postIDs := make([]uuid.UUID, len(updated))
	for i, post := range updated {
		postIDs[i] = post.ID
	}
	return postIDs, nil
}
