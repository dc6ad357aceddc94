package discovery

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/internal/view"
	"peaberry/internal/visibility"
)

const (
	maxRecentPosts = 10
	ratingStep     = 0.5
	ratingBinCount = 10
)

// CoffeePage is a coffee with its public figures and newest posts.
type CoffeePage struct {
	view.RatedCoffee
	// RatingHistogram counts the public brews rated 0.5, 1, and so on up to 5.
	RatingHistogram [ratingBinCount]int
	RecentPosts     []view.Post
}

type ratingCount struct {
	Rating *float64
	Count  int
}

// GetCoffeePage returns the page of a coffee that is public or in one of the viewer's bags.
func (s *Service) GetCoffeePage(ctx context.Context, viewer visibility.Viewer, coffeeID uuid.UUID) (CoffeePage, error) {
	db := s.db.WithContext(ctx)
	coffee, err := findCoffee(db, viewer, coffeeID)
	if err != nil {
		return CoffeePage{}, err
	}

	ratings := db.Table("brews").Select("rating, count(*)").
		Scopes(visibility.CountedBrews).Where("coffee_id = ?", coffeeID).Group("rating")
	counts, err := view.FindAll[ratingCount](ratings, "rating counts")
	if err != nil {
		return CoffeePage{}, err
	}
	page := buildCoffeePage(coffee, counts)

	recentPosts := view.QueryPosts(db, viewer, visibility.VisiblePosts).
		Where("posts.coffee_id = ?", coffeeID).Order(view.PostOrder.String()).Limit(maxRecentPosts)
	page.RecentPosts, err = view.FindAll[view.Post](recentPosts, "recent posts")
	return page, err
}

// findCoffee reads a coffee that is not public from the viewer's own bag. The catalog row could
// still hold values from someone who shared the coffee and then made it private.
func findCoffee(db *gorm.DB, viewer visibility.Viewer, coffeeID uuid.UUID) (view.Coffee, error) {
	public := view.QueryCoffees(db, visibility.PublicCoffees(viewer)).Where("coffees.id = ?", coffeeID)
	own := view.QueryOwnCoffees(db, viewer).Where("coffees.id = ?", coffeeID)
	return findPublicOrOwn[view.Coffee](public, own, "coffee")
}

func findPublicOrOwn[T any](public, own *gorm.DB, resource string) (T, error) {
	rows, err := view.FindAll[T](public, resource)
	if err != nil {
		return *new(T), err
	}
	if len(rows) > 0 {
		return rows[0], nil
	}
	return view.FindOne[T](own, resource)
}

func buildCoffeePage(coffee view.Coffee, counts []ratingCount) CoffeePage {
	page := CoffeePage{RatedCoffee: view.RatedCoffee{Coffee: coffee}}
	ratedCount, ratingSum := 0, 0.0
	for _, count := range counts {
		page.PublicBrewCount += count.Count
		if count.Rating != nil {
			page.RatingHistogram[int(*count.Rating/ratingStep)-1] = count.Count
			ratedCount += count.Count
			ratingSum += *count.Rating * float64(count.Count)
		}
	}
	if ratedCount > 0 {
		page.AverageRating = new(ratingSum / float64(ratedCount))
	}
	return page
}
