package view

import (
	"fmt"

	"gorm.io/gorm"

	"peaberry/internal/apperror"
	"peaberry/internal/model"
)

// FindOne returns the row of query. Without one it returns a not-found error that names only
// resource, so an unreadable row and an unknown id get identical responses.
func FindOne[T any](query *gorm.DB, resource string) (T, error) {
	var zero T
	rows, err := FindAll[T](query.Limit(1), resource)
	if err != nil {
		return zero, err
	}
	if len(rows) == 0 {
		return zero, apperror.NotFound(resource)
	}
	return rows[0], nil
}

// FindAll returns the rows of query. Its error names resource.
func FindAll[T any](query *gorm.DB, resource string) ([]T, error) {
	rows, err := model.FindRows[T](query)
	if err != nil {
		return nil, fmt.Errorf("find %s: %w", resource, err)
	}
	return rows, nil
}

// HasRows reports whether query matches a row. Its error names resource.
func HasRows(query *gorm.DB, resource string) (bool, error) {
	rows, err := FindAll[int](query.Select("1").Limit(1), resource)
	return len(rows) > 0, err
}

// CheckExists returns the not-found error of FindOne unless query matches a row.
func CheckExists(query *gorm.DB, resource string) error {
	_, err := FindOne[int](query.Select("1"), resource)
	return err
}
