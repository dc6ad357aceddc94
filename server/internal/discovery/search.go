package discovery

import (
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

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

func runSearch(db *gorm.DB, viewer visibility.Viewer, query string, segment Segment) (results SearchResults, err error) {
	termQueries := parseQuery(query)
	if segment.includes(SegmentRoasters) {
		roasters := queryRoasterSummaries(db, viewer)
		if results.Roasters, err = findMatches[RoasterSummary](db, roasters, "roasters", termQueries); err != nil {
			return SearchResults{}, err
		}
	}
	if segment.includes(SegmentCoffees) {
		coffees := view.QueryRatedCoffees(db, visibility.DiscoverableCoffees(viewer))
		if results.Coffees, err = findMatches[view.RatedCoffee](db, coffees, "coffees", termQueries); err != nil {
			return SearchResults{}, err
		}
	}
	if segment.includes(SegmentUsers) {
		results.Users, err = findMatches[view.User](db, view.QueryUsers(db, visibility.Users(viewer)), "users", termQueries)
	}
	return results, err
}

func queryRoasterSummaries(db *gorm.DB, viewer visibility.Viewer) *gorm.DB {
	coffeeCount := db.Table("coffees").Select("count(*)").
		Scopes(visibility.DiscoverableCoffees(viewer)).Where("coffees.roaster_id = roasters.id")
	return db.Table("roasters").Select("roasters.id, roasters.name, (?) AS coffee_count", coffeeCount).
		Scopes(visibility.DiscoverableRoasters(viewer))
}

// findMatches returns the rows of query whose search text in table matches one of termQueries: in
// their order, and within each the shortest texts first, of which the search covers the most.
func findMatches[T any](db, query *gorm.DB, table string, termQueries []string) ([]T, error) {
	// Session lets each statement extend the same query.
	query = query.Order("matches.text_length, matches.id").Session(&gorm.Session{})
	var results []T
	for _, termQuery := range termQueries {
		joined := query.Joins("JOIN (?) AS matches ON matches.id = "+table+".id", queryMatchingIDs(db, table, termQuery))
		// Limit would bind a parameter, for which PostgreSQL plans the statement again on every search.
		group, err := view.FindAll[T](db.Raw("? LIMIT "+strconv.Itoa(maxSearchResults), joined), table)
		if err != nil {
			return nil, err
		}
		if results = append(results, group...); len(results) >= maxSearchResults {
			return results[:maxSearchResults], nil
		}
	}
	return results, nil
}

// queryMatchingIDs reads the exact matches of termQuery from the index on table. They are sorted here
// so that PostgreSQL applies the visibility rule and the joins in result order, and stops at the limit.
//
// The inner SELECT hides termQuery from the planner, which would overestimate the matches of its
// many edit terms and join the whole table.
func queryMatchingIDs(db *gorm.DB, table, termQuery string) *gorm.DB {
	return db.Table(table).Select("id, length(search_text) AS text_length").
		Where("build_search_terms(search_text) @@ (SELECT CAST(? AS tsquery))", termQuery).
		Order("text_length, id")
}
