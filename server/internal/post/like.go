package post

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"peaberry/internal/model"
	"peaberry/internal/visibility"
)

// SetLiked adds or removes the viewer's like and returns the post's like count. It is idempotent.
func (s *Service) SetLiked(ctx context.Context, viewer visibility.Viewer, postID uuid.UUID, isLiked bool) (int, error) {
	var likeCount int
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockPublicActor(tx, viewer); err != nil {
			return err
		}
		post, err := Lock(tx, visibility.VisiblePosts(viewer), postID)
		if err != nil {
			return err
		}
		delta, err := writeLike(tx, model.Like{PostID: postID, UserID: viewer.ID}, isLiked)
		if err != nil {
			return fmt.Errorf("write like of post %s: %w", postID, err)
		}
		likeCount = post.LikeCount + delta
		return addToCounter(tx, postID, "like_count", delta)
	})
	return likeCount, err
}

// writeLike inserts or deletes like and returns the change in the number of rows.
func writeLike(tx *gorm.DB, like model.Like, isLiked bool) (int, error) {
	if isLiked {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&like)
		return int(result.RowsAffected), result.Error
	}
	result := tx.Where("post_id = ? AND user_id = ?", like.PostID, like.UserID).Delete(&model.Like{})
	return -int(result.RowsAffected), result.Error
}
