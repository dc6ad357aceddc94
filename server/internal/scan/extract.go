package scan

import (
	"slices"
	"time"

	"golang.org/x/text/language"

	"peaberry/internal/labelparser"
	"peaberry/internal/text"
	"peaberry/internal/view"
)

// catalogDetailConfidence is for a detail that someone entered for the same coffee.
const catalogDetailConfidence = 0.8

var monthFirstRegions = []string{"US", "AS", "FM", "GU", "MH", "MP", "PH", "PR", "VI"}

// extractFields reads label, corrected and completed by the barcode and by catalog.
func extractFields(catalog readableCatalog, label labelparser.Label, request Request) (labelparser.Fields, error) {
	barcodeCoffees, err := catalog.listCoffeesByBarcode(request.Barcode)
	if err != nil {
		return labelparser.Fields{}, err
	}
	ownCoffees, err := catalog.listOwnCoffees()
	if err != nil {
		return labelparser.Fields{}, err
	}
	publicRoasters, err := catalog.listPublicRoastersNear(label.ListRoasterQueries())
	if err != nil {
		return labelparser.Fields{}, err
	}
	coffees := mergeCoffees(barcodeCoffees, ownCoffees)
	options := labelparser.Options{
		Now:           time.Now(),
		IsMonthFirst:  isMonthFirstLocale(request.Locale),
		KnownRoasters: listRoasterNames(slices.Concat(listRoasters(coffees), publicRoasters)),
		OwnRoasters:   listRoasterNames(listRoasters(ownCoffees)),
	}

	// Many roasters buy from the same farm, so only this roaster's coffees may correct the bean name.
	roasterCoffees := barcodeCoffees
	if labelRoaster := label.Extract(options).Roaster; labelRoaster.IsConfident() {
		publicCoffees, err := catalog.listPublicCoffeesOfRoasters(
			slices.DeleteFunc(publicRoasters, func(r roaster) bool { return !isConfidentName(labelRoaster, r.Name) }))
		if err != nil {
			return labelparser.Fields{}, err
		}
		coffees = slices.DeleteFunc(coffees, func(coffee view.Coffee) bool { return !isConfidentName(labelRoaster, coffee.RoasterName) })
		roasterCoffees = mergeCoffees(barcodeCoffees, coffees, publicCoffees)
	}
	options.KnownBeanNames = listBeanNames(roasterCoffees)

	fields := label.Extract(options)
	applyBarcode(&fields, barcodeCoffees)
	fillDetails(&fields, roasterCoffees)
	return fields, nil
}

// fillDetails completes fields from the one of coffees that they name. The label's own values stay.
func fillDetails(fields *labelparser.Fields, coffees []view.Coffee) {
	for _, coffee := range coffees {
		if isConfidentName(fields.Roaster, coffee.RoasterName) && isConfidentName(fields.BeanName, coffee.BeanName) {
			fillDetail(&fields.OriginCountry, coffee.OriginCountry)
			fillDetail(&fields.OriginRegion, coffee.OriginRegion)
			fillDetail(&fields.Process, coffee.Process)
			fillDetail(&fields.RoastLevel, coffee.RoastLevel)
		}
	}
}

func fillDetail(field *labelparser.Field[string], value *string) {
	if !field.IsConfident() && value != nil {
		*field = labelparser.Field[string]{Value: *value, Confidence: catalogDetailConfidence}
	}
}

func isConfidentName(field labelparser.Field[string], name string) bool {
	return field.IsConfident() && text.NameKey(field.Value) == text.NameKey(name)
}

// isMonthFirstLocale is false for a locale that is malformed or names no region.
func isMonthFirstLocale(locale string) bool {
	region, confidence := language.Make(locale).Region()
	return confidence == language.Exact && slices.Contains(monthFirstRegions, region.String())
}

// listRoasters returns the distinct roasters of coffees, in order.
func listRoasters(coffees []view.Coffee) []roaster {
	var roasters []roaster
	for _, coffee := range coffees {
		if !slices.ContainsFunc(roasters, func(r roaster) bool { return r.ID == coffee.RoasterID }) {
			roasters = append(roasters, roaster{ID: coffee.RoasterID, Name: coffee.RoasterName})
		}
	}
	return roasters
}

func listRoasterNames(roasters []roaster) []string {
	names := make([]string, len(roasters))
	for index, r := range roasters {
		names[index] = r.Name
	}
	return names
}

func listBeanNames(coffees []view.Coffee) []string {
	names := make([]string, len(coffees))
	for index, coffee := range coffees {
		names[index] = coffee.BeanName
	}
	return names
}
