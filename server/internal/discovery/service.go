// Package discovery finds what the community has shared: search, trending coffees, collections,
// and the pages of a coffee, a roaster and a user.
package discovery

import (
	"context"
	"time"

	"gorm.io/gorm"

	"peaberry/internal/visibility"
)

// Service holds the discovery queries and the rules for collections.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Request selects the content of the Discover screen.
type Request struct {
	Query string
	// Segment restricts the search. When empty, every segment is searched.
	Segment Segment
	Now     time.Time
	// LocalDate is the date on the viewer's device.
	LocalDate time.Time
}

// Overview is the content of the Discover screen.
type Overview struct {
	SearchResults
	Trending    []TrendingCoffee
	Collections []Collection
}

// GetOverview returns the search results or, when there are none, the trending coffees and current
// collections. Those lists cost more than a search, so they are not computed on every keystroke.
func (s *Service) GetOverview(ctx context.Context, viewer visibility.Viewer, request Request) (Overview, error) {
	db := s.db.WithContext(ctx)
	results, err := runSearch(db, viewer, request.Query, request.Segment)
	if err != nil || !results.isEmpty() {
		return Overview{SearchResults: results}, err
	}
	trending, err := listTrendingCoffees(db, viewer, request.Now)
	if err != nil {
		return Overview{}, err
	}
	collections, err := listNonEmptyCollections(db, viewer, queryCurrentCollections(db, request.LocalDate))
	return Overview{Trending: trending, Collections: collections}, err
}
