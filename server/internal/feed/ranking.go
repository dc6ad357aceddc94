package feed

import (
	_ "embed"
	"time"

	"gorm.io/gorm"

	"peaberry/internal/view"
	"peaberry/internal/visibility"
)

// ranking.sql states the same two values as literals, which lets PostgreSQL reuse its plan.
const (
	rankedPostCount = 50
	rankingWindow   = 168 * time.Hour
)

//go:embed ranking.sql
var rankingSQL string

// listRankedPosts returns the highest-scoring posts of the ranking window, ties broken by id.
func listRankedPosts(db *gorm.DB, viewer visibility.Viewer, now time.Time) ([]view.Post, error) {
	ranking := db.Raw(rankingSQL, map[string]any{"visiblePosts": queryVisiblePosts(db, viewer), "now": now})
	query := view.QueryPosts(db, viewer, visibility.VisiblePosts).
		Joins("JOIN (?) AS ranking ON ranking.id = posts.id", ranking).
		Order("ranking.score DESC, ranking.id")
	return view.FindAll[view.Post](query, "ranked posts")
}
