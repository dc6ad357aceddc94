package scan

import (
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/internal/text"
	"peaberry/internal/view"
	"peaberry/internal/visibility"
)

// Every query reads a bounded range of an index, so its cost does not grow with the catalog.
const (
	maxOwnBagCount        = 500
	maxRoasterCoffeeCount = 300
	maxBarcodeCoffeeCount = 20
	maxPrefixCoffeeCount  = 20
	maxRoasterQueryCount  = 10
	roasterNeighborCount  = 2
)

// readableCatalog reads the roasters and coffees that the viewer may read: the viewer's own bags,
// with the bag's spelling and details, and the public catalog.
type readableCatalog struct {
	db     *gorm.DB
	viewer visibility.Viewer
}

type roaster struct {
	ID   uuid.UUID
	Name string
}

func (c readableCatalog) queryPublicCoffees() *gorm.DB {
	return view.QueryCoffees(c.db, visibility.PublicCoffees(c.viewer))
}

// listOwnCoffees returns the coffees of the viewer's bags, most recently saved first.
func (c readableCatalog) listOwnCoffees() ([]view.Coffee, error) {
	return findCoffees(view.QueryOwnCoffees(c.db, c.viewer).Limit(maxOwnBagCount))
}

// listCoffeesByBarcode returns the viewer's own coffees first.
func (c readableCatalog) listCoffeesByBarcode(barcode string) ([]view.Coffee, error) {
	spellings := listBarcodeSpellings(barcode)
	if len(spellings) == 0 {
		return nil, nil
	}
	return findCoffees(
		view.QueryOwnCoffees(c.db, c.viewer).Where("bags.barcode IN ?", spellings).Limit(maxBarcodeCoffeeCount),
		c.queryPublicCoffees().Where("coffees.barcode IN ?", spellings).Order("coffees.name_key").Limit(maxBarcodeCoffeeCount),
	)
}

func (c readableCatalog) listPublicCoffeesOfRoasters(roasters []roaster) ([]view.Coffee, error) {
	var queries []*gorm.DB
	for _, r := range roasters {
		queries = append(queries,
			c.queryPublicCoffees().Where("coffees.roaster_id = ?", r.ID).Order("coffees.name_key").Limit(maxRoasterCoffeeCount))
	}
	return findCoffees(queries...)
}

// listPublicCoffeesByNamePrefix relies on the search text, which starts with the bean name.
func (c readableCatalog) listPublicCoffeesByNamePrefix(beanName string) ([]view.Coffee, error) {
	// A search key holds no LIKE wildcard.
	prefix := text.SearchKey(beanName)
	if prefix == "" {
		return nil, nil
	}
	const indexedText = `coffees.search_text COLLATE "C"`
	return findCoffees(c.queryPublicCoffees().Where(indexedText+" LIKE ?", prefix+"%").Order(indexedText).Limit(maxPrefixCoffeeCount))
}

// listPublicRoastersNear returns the roasters that sort next to any of names, by match key and by
// reversed match key. One misread character leaves either the start or the end of a name intact,
// so the intended roaster is among these neighbors. The caller compares the names.
func (c readableCatalog) listPublicRoastersNear(names []string) ([]roaster, error) {
	searchKeys := []string{}
	for _, name := range names[:min(len(names), maxRoasterQueryCount)] {
		searchKeys = append(searchKeys, text.SearchKey(name))
	}
	encodedKeys, err := json.Marshal(searchKeys)
	if err != nil {
		return nil, fmt.Errorf("encode %d roaster search keys: %w", len(searchKeys), err)
	}

	var roasters []roaster
	err = c.db.Raw(`SELECT DISTINCT neighbors.id, neighbors.name
		FROM jsonb_array_elements_text(?::jsonb) AS queries (search_text),
			LATERAL ((?) UNION ALL (?) UNION ALL (?) UNION ALL (?)) AS neighbors
		ORDER BY neighbors.name`,
		string(encodedKeys),
		c.queryRoasterNeighbors("build_match_key", ">=", "ASC"),
		c.queryRoasterNeighbors("build_match_key", "<", "DESC"),
		c.queryRoasterNeighbors("build_reversed_match_key", ">=", "ASC"),
		c.queryRoasterNeighbors("build_reversed_match_key", "<", "DESC"),
	).Find(&roasters).Error
	if err != nil {
		return nil, fmt.Errorf("list roasters near %d names: %w", len(searchKeys), err)
	}
	return roasters, nil
}

func (c readableCatalog) queryRoasterNeighbors(keyFunction, operator, direction string) *gorm.DB {
	roasterKey, queryKey := keyFunction+"(roasters.search_text)", keyFunction+"(queries.search_text)"
	return c.db.Table("roasters").Select("roasters.id, roasters.name").
		Scopes(visibility.PublicRoasters(c.viewer)).
		Where(roasterKey + " " + operator + " " + queryKey).
		Order(roasterKey + " " + direction).
		Limit(roasterNeighborCount)
}

// findCoffees returns the rows of queries in order, each coffee once.
func findCoffees(queries ...*gorm.DB) ([]view.Coffee, error) {
	var coffees []view.Coffee
	for _, query := range queries {
		rows, err := view.FindAll[view.Coffee](query, "coffees")
		if err != nil {
			return nil, err
		}
		coffees = append(coffees, rows...)
	}
	return mergeCoffees(coffees), nil
}

// mergeCoffees concatenates lists and keeps the first occurrence of each coffee.
func mergeCoffees(lists ...[]view.Coffee) []view.Coffee {
	isListed := map[uuid.UUID]bool{}
	return slices.DeleteFunc(slices.Concat(lists...), func(coffee view.Coffee) bool {
		isDuplicate := isListed[coffee.ID]
		isListed[coffee.ID] = true
		return isDuplicate
	})
}
