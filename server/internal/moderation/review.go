package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/internal/model"
	"peaberry/internal/post"
	"peaberry/internal/visibility"
)

// HidePost hides a post on a curator's decision and resolves its open reports.
func (s *Service) HidePost(ctx context.Context, viewer visibility.Viewer, postID uuid.UUID) error {
	if err := s.reviewPost(ctx, viewer, postID, model.ModerationHidden); err != nil {
		return err
	}
	s.events.PublishPostsHidden(ctx, []uuid.UUID{postID})
	return nil
}

// RestorePost lifts a post's moderation, if it has any, and resolves its open reports.
func (s *Service) RestorePost(ctx context.Context, viewer visibility.Viewer, postID uuid.UUID) error {
	return s.reviewPost(ctx, viewer, postID, model.ModerationNone)
}

// DismissCommentReports resolves a comment's open reports and keeps the comment.
func (s *Service) DismissCommentReports(ctx context.Context, viewer visibility.Viewer, commentID uuid.UUID) error {
	if err := viewer.CheckCurator(); err != nil {
		return err
	}
	db := s.db.WithContext(ctx)
	if _, err := post.FindComment(db, viewer, commentID); err != nil {
		return err
	}
	return resolveReports(queryCommentReports(db, commentID))
}

func (s *Service) reviewPost(ctx context.Context, viewer visibility.Viewer, postID uuid.UUID, decision model.Moderation) error {
	if err := viewer.CheckCurator(); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := post.Lock(tx, visibility.ReadablePosts(viewer), postID); err != nil {
			return err
		}
		if err := setModeration(tx, postID, decision); err != nil {
			return err
		}
		return resolveReports(queryPostReports(tx, postID))
	})
}

func resolveReports(reports *gorm.DB) error {
	if err := reports.Where("status = 'open'").Update("status", model.ReportStatusResolved).Error; err != nil {
		return fmt.Errorf("resolve reports: %w", err)
	}
	return nil
}
