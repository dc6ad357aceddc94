package feed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/model"
	"peaberry/internal/visibility"
)

const (
	maxKnownPostIDs = 1000
	maxNewPostIDs   = 50
)

// Changes is what a client missed while its socket was closed.
type Changes struct {
	NewPostIDs     []uuid.UUID
	RemovedPostIDs []uuid.UUID
}

// GetChanges lists the newest posts that other users created after since and that are not among
// knownPostIDs, and the knownPostIDs that the viewer can no longer see.
func (s *Service) GetChanges(
	ctx context.Context, viewer visibility.Viewer, since time.Time, knownPostIDs []uuid.UUID,
) (Changes, error) {
	if len(knownPostIDs) > maxKnownPostIDs {
		return Changes{}, apperror.InvalidField("postIds", api.FieldErrorCodeTooLong,
			"postIds has %d items, maximum is %d", len(knownPostIDs), maxKnownPostIDs)
	}
	db := s.db.WithContext(ctx)
	known := model.IDArray(knownPostIDs)

	var changes Changes
	err := queryVisiblePosts(db, viewer).
		Where("created_at > ? AND author_id <> ? AND id <> ALL (?)", since, viewer.ID, known).
		Order("created_at DESC, id DESC").Limit(maxNewPostIDs).
		Pluck("id", &changes.NewPostIDs).Error
	if err != nil {
		return Changes{}, fmt.Errorf("list new posts: %w", err)
	}

	stillVisible := queryVisiblePosts(db, viewer).Select("id").Where("id = ANY (?)", known)
	err = db.Raw("SELECT unnest(CAST(? AS uuid[])) AS id EXCEPT (?)", known, stillVisible).
		Pluck("id", &changes.RemovedPostIDs).Error
	if err != nil {
		return Changes{}, fmt.Errorf("list removed posts: %w", err)
	}
	return changes, nil
}
