package model

import (
	"database/sql/driver"
	"strings"

	"github.com/google/uuid"
)

// IDArray binds ids as one uuid[] parameter, for "= ANY (?)" and "<> ALL (?)". GORM expands a
// plain slice to one parameter per id, and an empty one to NULL, for which NOT IN matches no row.
type IDArray []uuid.UUID

// Value implements driver.Valuer.
func (ids IDArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}", nil
}
