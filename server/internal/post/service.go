// Package post publishes, reads and deletes posts, with their comments and likes.
//
// A transaction locks the acting user before any post, which keeps the lock order the same as in
// sync and account deletion.
package post

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/database"
	"peaberry/internal/event"
	"peaberry/internal/model"
	"peaberry/internal/unpublish"
	"peaberry/internal/view"
	"peaberry/internal/visibility"
)

// Service holds the rules for posts, comments and likes.
type Service struct {
	db     *gorm.DB
	events *event.Bus
}

// NewService returns a Service that announces changes on events.
func NewService(db *gorm.DB, events *event.Bus) *Service {
	return &Service{db: db, events: events}
}

// GetPost returns a post that the viewer may open.
func (s *Service) GetPost(ctx context.Context, viewer visibility.Viewer, postID uuid.UUID) (view.Post, error) {
	query := view.QueryPosts(s.db.WithContext(ctx), viewer, visibility.ReadablePosts)
	return view.FindOne[view.Post](query.Where("posts.id = ?", postID), "post")
}

// ListPosts returns the visible posts among postIDs, newest first.
func (s *Service) ListPosts(ctx context.Context, viewer visibility.Viewer, postIDs []uuid.UUID) ([]view.Post, error) {
	query := view.QueryPosts(s.db.WithContext(ctx), viewer, visibility.VisiblePosts).
		Where("posts.id = ANY (?)", model.IDArray(postIDs)).
		Order(view.PostOrder.String())
	return view.FindAll[view.Post](query, "posts")
}

// DeletePost deletes the viewer's own post. Deleting it again changes nothing.
func (s *Service) DeletePost(ctx context.Context, viewer visibility.Viewer, postID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	isOwn, err := isAuthoredBy(db, "posts", postID, viewer)
	if err != nil {
		return err
	}
	if !isOwn {
		if _, err := s.GetPost(ctx, viewer, postID); err != nil {
			return err
		}
		return apperror.New(api.ErrorCodeForbidden, "post %s belongs to another user", postID)
	}

	deletedIDs, err := unpublish.DeletePost(db, viewer.ID, postID)
	if err != nil {
		return err
	}
	s.events.PublishPostsDeleted(ctx, deletedIDs)
	return nil
}

// Lock returns the post if it is in scope, and keeps it unchanged by others until tx ends.
func Lock(tx *gorm.DB, scope visibility.Scope, postID uuid.UUID) (model.Post, error) {
	query := tx.Scopes(scope).Where("posts.id = ?", postID).Clauses(database.ForNoKeyUpdate)
	return view.FindOne[model.Post](query, "post")
}

// lockPublicActor locks the viewer's account and checks that it has a handle to act under.
func lockPublicActor(tx *gorm.DB, viewer visibility.Viewer) error {
	user, err := database.LockUser(tx, viewer.ID)
	if err != nil {
		return err
	}
	if user.Handle == nil {
		return apperror.New(api.ErrorCodeHandleRequired, "posting, commenting and liking require a handle")
	}
	return nil
}

// addToCounter adds delta to the post's like_count or comment_count column.
func addToCounter(tx *gorm.DB, postID uuid.UUID, column string, delta int) error {
	err := tx.Model(&model.Post{}).Where("id = ?", postID).Update(column, gorm.Expr(column+" + ?", delta)).Error
	if err != nil {
		return fmt.Errorf("update %s of post %s: %w", column, postID, err)
	}
	return nil
}
