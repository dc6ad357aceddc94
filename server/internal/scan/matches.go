package scan

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"peaberry/internal/labelparser"
	"peaberry/internal/text"
	"peaberry/internal/view"
	"peaberry/internal/visibility"
)

const (
	maxMatchCount     = 5
	minNameSimilarity = 0.75
	// barcodeMatchScore outranks every similarity of names.
	barcodeMatchScore = 2
)

// MatchQuery describes a coffee under review. Any of its fields may be empty.
type MatchQuery struct {
	Roaster  string
	BeanName string
	Barcode  string
}

// ListMatches returns the readable coffees that carry the barcode or resemble every given name,
// best first. Of equal matches, the viewer's own come first.
func (s *Service) ListMatches(ctx context.Context, viewer visibility.Viewer, query MatchQuery) ([]view.RatedCoffee, error) {
	query.Roaster, query.BeanName = text.Trim(query.Roaster), text.Trim(query.BeanName)
	catalog := readableCatalog{s.db.WithContext(ctx), viewer}
	barcodeCoffees, err := catalog.listCoffeesByBarcode(query.Barcode)
	if err != nil {
		return nil, err
	}
	ownCoffees, err := catalog.listOwnCoffees()
	if err != nil {
		return nil, err
	}
	publicCoffees, err := listPublicCandidates(catalog, query)
	if err != nil {
		return nil, err
	}

	coffees := mergeCoffees(ownCoffees, barcodeCoffees, publicCoffees)
	scoreByID := map[uuid.UUID]float64{}
	for _, coffee := range coffees {
		scoreByID[coffee.ID] = scoreNames(query, coffee)
	}
	for _, coffee := range barcodeCoffees {
		scoreByID[coffee.ID] += barcodeMatchScore
	}
	coffees = slices.DeleteFunc(coffees, func(coffee view.Coffee) bool { return scoreByID[coffee.ID] < minNameSimilarity })
	slices.SortStableFunc(coffees, func(a, b view.Coffee) int { return cmp.Compare(scoreByID[b.ID], scoreByID[a.ID]) })
	return addPublicFigures(catalog, coffees[:min(len(coffees), maxMatchCount)])
}

func listPublicCandidates(catalog readableCatalog, query MatchQuery) ([]view.Coffee, error) {
	if query.Roaster == "" {
		return catalog.listPublicCoffeesByNamePrefix(query.BeanName)
	}
	roasters, err := catalog.listPublicRoastersNear([]string{query.Roaster})
	if err != nil {
		return nil, err
	}
	return catalog.listPublicCoffeesOfRoasters(slices.DeleteFunc(roasters, func(r roaster) bool {
		return labelparser.CompareRoasterNames(query.Roaster, r.Name) < minNameSimilarity
	}))
}

// scoreNames returns the lowest similarity among the names that query gives, or 0 if it gives none.
func scoreNames(query MatchQuery, coffee view.Coffee) float64 {
	if query.Roaster == "" {
		return labelparser.CompareBeanNames(query.BeanName, coffee.BeanName)
	}
	score := labelparser.CompareRoasterNames(query.Roaster, coffee.RoasterName)
	if query.BeanName == "" || score < minNameSimilarity {
		return score
	}
	return min(score, labelparser.CompareBeanNames(query.BeanName, coffee.BeanName))
}

// addPublicFigures keeps the names and details of coffees, which may be those of the viewer's bags.
func addPublicFigures(catalog readableCatalog, coffees []view.Coffee) ([]view.RatedCoffee, error) {
	ids := make([]uuid.UUID, len(coffees))
	matches := make([]view.RatedCoffee, len(coffees))
	for index, coffee := range coffees {
		ids[index], matches[index].Coffee = coffee.ID, coffee
	}
	query := view.QueryRatedCoffees(catalog.db, visibility.PublicCoffees(catalog.viewer)).Where("coffees.id IN ?", ids)
	publicCoffees, err := view.FindAll[view.RatedCoffee](query, "coffees")
	if err != nil {
		return nil, err
	}
	for _, public := range publicCoffees {
		match := &matches[slices.Index(ids, public.ID)]
		match.PublicBrewCount, match.AverageRating = public.PublicBrewCount, public.AverageRating
	}
	return matches, nil
}
