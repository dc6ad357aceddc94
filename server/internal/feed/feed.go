// Package feed orders the visible posts: a ranked first page, then all others by time.
package feed

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/internal/pagination"
	"peaberry/internal/view"
	"peaberry/internal/visibility"
)

// Service reads the feed.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// GetPage returns the ranked page as of now for the zero cursor, and otherwise the next posts by
// time. Posts created after page one never appear in later pages: the client announces them.
func (s *Service) GetPage(
	ctx context.Context, viewer visibility.Viewer, cursor pagination.Cursor, now time.Time,
) (pagination.Page[view.Post], error) {
	db := s.db.WithContext(ctx)
	if !cursor.IsStart() {
		return findTimelinePage(db, viewer, cursor)
	}

	ranked, err := listRankedPosts(db, viewer, now)
	if err != nil {
		return pagination.Page[view.Post]{}, err
	}
	timelineStart := pagination.Cursor{Time: now, ID: uuid.Max}
	for _, post := range ranked {
		timelineStart.ExcludedIDs = append(timelineStart.ExcludedIDs, post.ID)
	}
	// After a week without posts, an empty first page would look like an empty feed.
	if len(ranked) == 0 {
		return findTimelinePage(db, viewer, timelineStart)
	}
	if len(ranked) < rankedPostCount {
		olderPosts := queryVisiblePosts(db, viewer).Where("created_at < ?", now.Add(-rankingWindow))
		hasMore, err := view.HasRows(olderPosts, "older posts")
		if err != nil || !hasMore {
			return pagination.Page[view.Post]{Items: ranked}, err
		}
	}
	return pagination.Page[view.Post]{Items: ranked, NextCursor: new(timelineStart.Encode())}, nil
}

func findTimelinePage(db *gorm.DB, viewer visibility.Viewer, cursor pagination.Cursor) (pagination.Page[view.Post], error) {
	return pagination.FindPage[view.Post](view.QueryPosts(db, viewer, visibility.VisiblePosts), view.PostOrder, cursor)
}

func queryVisiblePosts(db *gorm.DB, viewer visibility.Viewer) *gorm.DB {
	return db.Table("posts").Scopes(visibility.VisiblePosts(viewer))
}
