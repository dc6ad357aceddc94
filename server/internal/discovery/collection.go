package discovery

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/internal/apperror"
	"peaberry/internal/model"
	"peaberry/internal/view"
	"peaberry/internal/visibility"
)

// Collection is a seasonal list. Coffees keeps the curator's order and omits those without a public brew.
type Collection struct {
	ID       uuid.UUID
	Title    string
	StartsOn time.Time
	EndsOn   time.Time
	Coffees  []view.Coffee `gorm:"-"`
}

type collectionEntry struct {
	view.Coffee
	CollectionID uuid.UUID
}

// GetCollection returns a collection that the Discover screen shows on localDate.
func (s *Service) GetCollection(
	ctx context.Context, viewer visibility.Viewer, collectionID uuid.UUID, localDate time.Time,
) (Collection, error) {
	db := s.db.WithContext(ctx)
	collections, err := listNonEmptyCollections(db, viewer, queryCurrentCollections(db, localDate).Where("id = ?", collectionID))
	if err != nil {
		return Collection{}, err
	}
	if len(collections) == 0 {
		return Collection{}, apperror.NotFound("collection")
	}
	return collections[0], nil
}

func queryCollections(db *gorm.DB) *gorm.DB {
	return db.Table("collections").Select("id, title, starts_on, ends_on").Order("starts_on DESC, id")
}

func queryCurrentCollections(db *gorm.DB, localDate time.Time) *gorm.DB {
	return queryCollections(db).Where("CAST(? AS date) BETWEEN starts_on AND ends_on", localDate)
}

// listNonEmptyCollections is listCollections without those that have no coffee to show.
func listNonEmptyCollections(db *gorm.DB, viewer visibility.Viewer, query *gorm.DB) ([]Collection, error) {
	collections, err := listCollections(db, viewer, query)
	return slices.DeleteFunc(collections, func(collection Collection) bool { return len(collection.Coffees) == 0 }), err
}

// listCollections returns the collections of query with their coffees, in two statements.
func listCollections(db *gorm.DB, viewer visibility.Viewer, query *gorm.DB) ([]Collection, error) {
	collections, err := view.FindAll[Collection](query, "collections")
	if err != nil {
		return nil, err
	}
	var collectionIDs model.IDArray
	for _, collection := range collections {
		collectionIDs = append(collectionIDs, collection.ID)
	}

	entryQuery := view.QueryCoffees(db, visibility.LoggedCoffees(viewer)).
		Select(view.CoffeeColumns+", collection_coffees.collection_id").
		Joins("JOIN collection_coffees ON collection_coffees.coffee_id = coffees.id").
		Where("collection_coffees.collection_id = ANY (?)", collectionIDs).
		Order("collection_coffees.position")
	entries, err := view.FindAll[collectionEntry](entryQuery, "coffees of collections")
	if err != nil {
		return nil, err
	}
	for _, entry := range entries {
		collection := &collections[slices.Index(collectionIDs, entry.CollectionID)]
		collection.Coffees = append(collection.Coffees, entry.Coffee)
	}
	return collections, nil
}
