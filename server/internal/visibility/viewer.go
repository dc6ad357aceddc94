// Package visibility holds every rule about who may read what, as GORM scopes.
//
// Each read of another user's data applies one of these scopes, so the rule runs in SQL before
// any LIMIT. A scope refers to its table by name: the query must not alias that table. A row
// that a scope excludes is reported exactly like a row that does not exist.
package visibility

import (
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/model"
)

// Viewer is the signed-in user on whose behalf a query runs. The zero value owns nothing and
// has no role, so no Viewer means "unfiltered".
type Viewer struct {
	ID        uuid.UUID
	IsCurator bool
}

// NewViewer returns the Viewer for user.
func NewViewer(user model.User) Viewer {
	return Viewer{ID: user.ID, IsCurator: user.Role == model.RoleCurator}
}

// CheckCurator returns a forbidden error unless the viewer is a curator.
func (v Viewer) CheckCurator() error {
	if !v.IsCurator {
		return apperror.New(api.ErrorCodeForbidden, "operation requires role curator")
	}
	return nil
}

// Scope restricts a query; pass it to gorm.DB.Scopes.
type Scope = func(*gorm.DB) *gorm.DB

func newScope(viewer Viewer, condition string) Scope {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where(bindViewer(viewer, "("+condition+")"))
	}
}

// bindViewer returns fragment with the viewer's id bound to each @viewer.
func bindViewer(viewer Viewer, fragment string) clause.Expression {
	return clause.NamedExpr{SQL: fragment, Vars: []any{sql.Named("viewer", viewer.ID)}}
}
