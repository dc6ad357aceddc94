package discovery

import (
	"time"

	"gorm.io/gorm"

	"peaberry/internal/view"
	"peaberry/internal/visibility"
)

const (
	trendingWindow       = 336 * time.Hour
	maxClockSkew         = time.Hour
	minTrendingUserCount = 2
	maxTrendingCoffees   = 20
)

// TrendingCoffee is a coffee with figures over its public brews in the trending window.
type TrendingCoffee struct {
	view.Coffee
	UserCount     int
	AverageRating *float64
}

// listTrendingCoffees ranks coffees by the distinct users who brewed them publicly, ties broken by id.
func listTrendingCoffees(db *gorm.DB, viewer visibility.Viewer, now time.Time) ([]TrendingCoffee, error) {
	ranking := db.Table("brews").
		Select("coffee_id, count(DISTINCT user_id) AS user_count, avg(rating) AS average_rating").
		Scopes(visibility.CountedBrews).
		// Without the upper bound, a brew dated years ahead would trend until then.
		Where("brewed_at BETWEEN ? AND ?", now.Add(-trendingWindow), now.Add(maxClockSkew)).
		Group("coffee_id").Having("count(DISTINCT user_id) >= ?", minTrendingUserCount).
		Order("user_count DESC, coffee_id").Limit(maxTrendingCoffees)
	query := view.QueryCoffees(db, visibility.LoggedCoffees(viewer)).
		Select(view.CoffeeColumns+", ranking.user_count, ranking.average_rating").
		Joins("JOIN (?) AS ranking ON ranking.coffee_id = coffees.id", ranking).
		Order("ranking.user_count DESC, ranking.coffee_id")
	return view.FindAll[TrendingCoffee](query, "trending coffees")
}
