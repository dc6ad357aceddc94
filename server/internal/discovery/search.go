package discovery

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"peaberry/internal/view"
	"peaberry/internal/visibility"
)

const maxSearchResults = 20

// Segment is one kind of search result.
type Segment string

// The segments of the search field.
const (
	SegmentRoasters Segment = "roasters"
	SegmentCoffees  Segment = "coffees"
	SegmentUsers    Segment = "users"
)

func (s Segment) includes(other Segment) bool {
	return s == "" || s == other
}

// RoasterSummary is a roaster with the number of coffees that its page lists for the viewer.
type RoasterSummary struct {
	ID          uuid.UUID
	Name        string
	CoffeeCount int
}

// SearchResults holds the best matches of each searched segment.
type SearchResults struct {
	Roasters []RoasterSummary
	Coffees  []view.RatedCoffee
	Users    []view.User
}

func (r SearchResults) isEmpty() bool {
	return len(r.Roasters)+len(r.Coffees)+len(r.Users) == 0
}

func searchSegments(db *gorm.DB, viewer visibility.Viewer, query string, segment Segment) (results SearchResults, err error) {
	terms := parseQuery(query)
	if len(terms) == 0 {
		return SearchResults{}, nil
	}
	if segment.includes(SegmentRoasters) {
		if results.Roasters, err = findMatches[RoasterSummary](queryRoasterSummaries(db, viewer), "roasters", terms); err != nil {
			return SearchResults{}, err
		}
	}
	if segment.includes(SegmentCoffees) {
		coffees := view.QueryRatedCoffees(db, visibility.DiscoverableCoffees(viewer))
		if results.Coffees, err = findMatches[view.RatedCoffee](coffees, "coffees", terms); err != nil {
			return SearchResults{}, err
		}
	}
	if segment.includes(SegmentUsers) {
		results.Users, err = findMatches[view.User](view.QueryUsers(db, visibility.Users(viewer)), "users", terms)
	}
	return results, err
}

func queryRoasterSummaries(db *gorm.DB, viewer visibility.Viewer) *gorm.DB {
	coffeeCount := db.Table("coffees").Select("count(*)").
		Scopes(visibility.DiscoverableCoffees(viewer)).Where("coffees.roaster_id = roasters.id")
	return db.Table("roasters").Select("roasters.id, roasters.name, (?) AS coffee_count", coffeeCount).
		Scopes(visibility.DiscoverableRoasters(viewer))
}

// findMatches returns the rows of query whose search text in table matches every term: those
// without a typo first, then the shortest names, of which the query covers the most.
func findMatches[T any](query *gorm.DB, table string, terms []searchTerm) ([]T, error) {
	column := table + ".search_text"
	var prefixConditions []clause.Expression
	for _, term := range terms {
		query = query.Where(column+" ~ ?", term.tolerantPattern)
		prefixConditions = append(prefixConditions, gorm.Expr(column+" ~ ?", term.prefixPattern))
	}
	order := gorm.Expr("(?) DESC, length("+column+"), "+table+".id", clause.And(prefixConditions...))
	return view.FindAll[T](query.Order(clause.OrderBy{Expression: order}).Limit(maxSearchResults), table)
}
