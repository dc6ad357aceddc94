package visibility

const (
	publicBrewsOfCoffee = `SELECT FROM brews WHERE brews.coffee_id = coffees.id AND ` + brewIsPublic

	coffeeIsLogged       = `EXISTS (` + publicBrewsOfCoffee + `)`
	coffeeIsDiscoverable = `EXISTS (` + publicBrewsOfCoffee + ` AND brews.user_id <> @viewer)`
	coffeeIsPublic       = coffeeIsLogged + ` OR EXISTS (
		SELECT FROM posts WHERE posts.coffee_id = coffees.id AND ` + postIsListed + `)`
	coffeeIsReadable = coffeeIsPublic + ` OR EXISTS (
		SELECT FROM bags
		WHERE bags.coffee_id = coffees.id AND bags.user_id = @viewer AND bags.deleted_at IS NULL)`
)

// ReadableCoffees selects PublicCoffees and the coffees that the viewer has a bag of. The names
// and details of the latter must be read from that bag.
func ReadableCoffees(viewer Viewer) Scope {
	return newScope(viewer, coffeeIsReadable)
}

// PublicCoffees selects the coffees with a public brew or a post in the viewer's feed.
func PublicCoffees(viewer Viewer) Scope {
	return newScope(viewer, coffeeIsPublic)
}

// LoggedCoffees selects the coffees with a public brew by anyone, the viewer included.
func LoggedCoffees(viewer Viewer) Scope {
	return newScope(viewer, coffeeIsLogged)
}

// DiscoverableCoffees selects the coffees with a public brew by someone other than the viewer.
func DiscoverableCoffees(viewer Viewer) Scope {
	return newScope(viewer, coffeeIsDiscoverable)
}

// PublicRoasters selects the roasters of PublicCoffees.
func PublicRoasters(viewer Viewer) Scope {
	return newRoasterScope(viewer, coffeeIsPublic)
}

// DiscoverableRoasters selects the roasters of DiscoverableCoffees.
func DiscoverableRoasters(viewer Viewer) Scope {
	return newRoasterScope(viewer, coffeeIsDiscoverable)
}

func newRoasterScope(viewer Viewer, coffeeCondition string) Scope {
	return newScope(viewer, `EXISTS (
		SELECT FROM coffees WHERE coffees.roaster_id = roasters.id AND (`+coffeeCondition+`))`)
}
