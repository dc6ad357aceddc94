package post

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
	"peaberry/internal/pagination"
	"peaberry/internal/ratelimit"
	"peaberry/internal/text"
	"peaberry/internal/view"
	"peaberry/internal/visibility"
)

const maxCommentCharacters = 500

var commentLimit = ratelimit.Window{Limit: 120, Duration: time.Hour}

// CommentDraft is a comment to add, with the id that the client generated.
type CommentDraft struct {
	ID     uuid.UUID
	PostID uuid.UUID
	Text   string
}

// ListComments returns a page of a readable post's comments, oldest first.
func (s *Service) ListComments(
	ctx context.Context, viewer visibility.Viewer, postID uuid.UUID, cursor pagination.Cursor,
) (pagination.Page[view.Comment], error) {
	db := s.db.WithContext(ctx)
	post := db.Table("posts").Scopes(visibility.ReadablePosts(viewer)).Where("posts.id = ?", postID)
	if err := view.CheckExists(post, "post"); err != nil {
		return pagination.Page[view.Comment]{}, err
	}
	comments := view.QueryComments(db, visibility.Comments(viewer)).Where("comments.post_id = ?", postID)
	return pagination.FindPage[view.Comment](comments, view.CommentOrder, cursor)
}

// AddComment adds draft to a visible post. Repeating an id returns the stored comment.
func (s *Service) AddComment(ctx context.Context, viewer visibility.Viewer, draft CommentDraft) (view.Comment, error) {
	var fieldErrors apperror.FieldErrors
	fieldErrors.CheckText("text", draft.Text, maxCommentCharacters)
	if err := fieldErrors.Err(); err != nil {
		return view.Comment{}, err
	}

	db := s.db.WithContext(ctx)
	err := db.Transaction(func(tx *gorm.DB) error {
		if err := lockPublicActor(tx, viewer); err != nil {
			return err
		}
		if isRetry, err := isAuthoredBy(tx, "comments", draft.ID, viewer); err != nil || isRetry {
			return err
		}
		return insertComment(tx, viewer, draft)
	})
	if err != nil {
		return view.Comment{}, err
	}
	return FindComment(db, viewer, draft.ID)
}

// DeleteComment removes a comment on behalf of its author, the post's author or a curator, and
// resolves its open reports. Its author may repeat the call, and needs no access to the post.
func (s *Service) DeleteComment(ctx context.Context, viewer visibility.Viewer, commentID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := checkMayDeleteComment(tx, viewer, commentID); err != nil {
			return err
		}
		// The post is locked before its comment, in the order of account deletion.
		query := tx.Clauses(database.ForNoKeyUpdate).Where("id = (SELECT post_id FROM comments WHERE id = ?)", commentID)
		post, err := view.FindOne[model.Post](query, "comment")
		if err != nil {
			return err
		}
		return eraseComment(tx, post.ID, commentID)
	})
}

// FindComment returns a comment that the viewer may read.
func FindComment(db *gorm.DB, viewer visibility.Viewer, commentID uuid.UUID) (view.Comment, error) {
	query := view.QueryComments(db, visibility.Comments(viewer)).Where("comments.id = ?", commentID)
	return view.FindOne[view.Comment](query, "comment")
}

func insertComment(tx *gorm.DB, viewer visibility.Viewer, draft CommentDraft) error {
	if err := commentLimit.Check(tx.Model(&model.Comment{}).Where("author_id = ?", viewer.ID)); err != nil {
		return err
	}
	if _, err := Lock(tx, visibility.VisiblePosts(viewer), draft.PostID); err != nil {
		return err
	}
	comment := model.Comment{ID: draft.ID, PostID: draft.PostID, AuthorID: &viewer.ID, Text: text.Trim(draft.Text)}
	if err := insertRow(tx, draft.ID, &comment); err != nil {
		return err
	}
	return addToCounter(tx, draft.PostID, "comment_count", 1)
}

func eraseComment(tx *gorm.DB, postID, commentID uuid.UUID) error {
	result := tx.Model(&model.Comment{}).Where("id = ? AND deleted_at IS NULL", commentID).
		Updates(map[string]any{"deleted_at": database.Now(), "text": ""})
	if result.Error != nil {
		return fmt.Errorf("delete comment %s: %w", commentID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	err := tx.Model(&model.Report{}).Where("comment_id = ?", commentID).Update("status", model.ReportStatusResolved).Error
	if err != nil {
		return fmt.Errorf("resolve reports of comment %s: %w", commentID, err)
	}
	return addToCounter(tx, postID, "comment_count", -1)
}

func checkMayDeleteComment(tx *gorm.DB, viewer visibility.Viewer, commentID uuid.UUID) error {
	if isAuthor, err := isAuthoredBy(tx, "comments", commentID, viewer); err != nil || isAuthor {
		return err
	}
	comment, err := FindComment(tx, viewer, commentID)
	if err != nil || viewer.IsCurator {
		return err
	}
	if isPostAuthor, err := isAuthoredBy(tx, "posts", comment.PostID, viewer); err != nil || isPostAuthor {
		return err
	}
	return apperror.New(api.ErrorCodeForbidden, "only its author, the post's author or a curator may delete a comment")
}
