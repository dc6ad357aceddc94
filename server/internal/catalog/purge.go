package catalog

import (
	"fmt"

	"gorm.io/gorm"
)

// PurgeUnreferenced deletes the coffees that no bag or post refers to, then the roasters without
// coffees. It skips the rows that a concurrent sync is linking.
func PurgeUnreferenced(db *gorm.DB) error {
	err := db.Exec(`
		DELETE FROM coffees WHERE id IN (
			SELECT id FROM coffees
			WHERE NOT EXISTS (SELECT FROM bags WHERE bags.coffee_id = coffees.id)
				AND NOT EXISTS (SELECT FROM posts WHERE posts.coffee_id = coffees.id)
			FOR UPDATE SKIP LOCKED)`).Error
	if err != nil {
		return fmt.Errorf("purge coffees: %w", err)
	}
	err = db.Exec(`
		DELETE FROM roasters WHERE id IN (
			SELECT id FROM roasters
			WHERE NOT EXISTS (SELECT FROM coffees WHERE coffees.roaster_id = roasters.id)
			FOR UPDATE SKIP LOCKED)`).Error
	if err != nil {
		return fmt.Errorf("purge roasters: %w", err)
	}
	return nil
}
