package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/database"
	"peaberry/internal/model"
	"peaberry/internal/post"
	"peaberry/internal/ratelimit"
	"peaberry/internal/view"
	"peaberry/internal/visibility"
)

// autoHideReportCount is the number of open reports that hides a post until a curator reviews it.
const autoHideReportCount = 3

var reportLimit = ratelimit.Window{Limit: 30, Duration: time.Hour}

// ReportPost records the viewer's report of another user's visible post. A user's second report
// of a post changes nothing, even after a curator resolved the first.
func (s *Service) ReportPost(ctx context.Context, viewer visibility.Viewer, postID uuid.UUID, reason string) error {
	var isHidden bool
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if isRepeat, err := lockReporter(tx, viewer, queryPostReports(tx, postID)); err != nil || isRepeat {
			return err
		}
		reported, err := post.Lock(tx, visibility.VisiblePosts(viewer), postID)
		if err != nil {
			return err
		}
		if err := insertReport(tx, viewer, reported.AuthorID, model.Report{PostID: postID, Reason: reason}); err != nil {
			return err
		}
		isHidden, err = hideAtThreshold(tx, postID)
		return err
	})
	if err == nil && isHidden {
		s.events.PublishPostsHidden(ctx, []uuid.UUID{postID})
	}
	return err
}

// ReportComment records the viewer's report of another user's comment, once. A reported comment
// stays visible until someone deletes it.
func (s *Service) ReportComment(ctx context.Context, viewer visibility.Viewer, commentID uuid.UUID, reason string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if isRepeat, err := lockReporter(tx, viewer, queryCommentReports(tx, commentID)); err != nil || isRepeat {
			return err
		}
		reported, err := post.FindComment(tx, viewer, commentID)
		if err != nil {
			return err
		}
		// The placeholder of a deleted account has nothing left to review.
		if reported.Author.ID == uuid.Nil {
			return apperror.NotFound("comment")
		}
		report := model.Report{PostID: reported.PostID, CommentID: &commentID, Reason: reason}
		return insertReport(tx, viewer, reported.Author.ID, report)
	})
}

// lockReporter locks the viewer's account and reports whether they made one of reports.
func lockReporter(tx *gorm.DB, viewer visibility.Viewer, reports *gorm.DB) (bool, error) {
	if _, err := database.LockUser(tx, viewer.ID); err != nil {
		return false, err
	}
	return view.HasRows(reports.Where("reporter_id = ?", viewer.ID), "earlier report")
}

func insertReport(tx *gorm.DB, viewer visibility.Viewer, authorID uuid.UUID, report model.Report) error {
	if authorID == viewer.ID {
		return apperror.New(api.ErrorCodeForbidden, "a user cannot report their own post or comment")
	}
	if err := reportLimit.Check(tx.Model(&model.Report{}).Where("reporter_id = ?", viewer.ID)); err != nil {
		return err
	}
	report.ID, report.ReporterID, report.Status = uuid.New(), &viewer.ID, model.ReportStatusOpen
	if err := tx.Create(&report).Error; err != nil {
		return fmt.Errorf("insert report under post %s: %w", report.PostID, err)
	}
	return nil
}

// hideAtThreshold puts the locked post under review if it has enough open reports.
func hideAtThreshold(tx *gorm.DB, postID uuid.UUID) (isHidden bool, err error) {
	var openReportCount int64
	if err := queryPostReports(tx, postID).Where("status = 'open'").Count(&openReportCount).Error; err != nil {
		return false, fmt.Errorf("count open reports of post %s: %w", postID, err)
	}
	if openReportCount < autoHideReportCount {
		return false, nil
	}
	return true, setModeration(tx, postID, model.ModerationUnderReview)
}
