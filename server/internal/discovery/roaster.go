package discovery

import (
	"context"

	"github.com/google/uuid"

	"peaberry/internal/view"
	"peaberry/internal/visibility"
)

const maxRoasterCoffees = 200

// RoasterPage is a roaster with the coffees that other users logged publicly, most logged first.
type RoasterPage struct {
	Name    string
	Coffees []view.RatedCoffee
}

// GetRoasterPage returns the page of a roaster that is public or on one of the viewer's bags.
func (s *Service) GetRoasterPage(ctx context.Context, viewer visibility.Viewer, roasterID uuid.UUID) (RoasterPage, error) {
	db := s.db.WithContext(ctx)
	public := db.Table("roasters").Select("roasters.name").
		Scopes(visibility.PublicRoasters(viewer)).Where("roasters.id = ?", roasterID)
	own := view.QueryOwnCoffees(db, viewer).Select("bags.roaster_name").Where("coffees.roaster_id = ?", roasterID)
	name, err := findPublicOrOwn[string](public, own, "roaster")
	if err != nil {
		return RoasterPage{}, err
	}

	query := view.QueryRatedCoffees(db, visibility.DiscoverableCoffees(viewer)).
		Where("coffees.roaster_id = ?", roasterID).
		Order("public_brew_count DESC, coffees.name_key").Limit(maxRoasterCoffees)
	coffees, err := view.FindAll[view.RatedCoffee](query, "coffees of roaster")
	return RoasterPage{Name: name, Coffees: coffees}, err
}
