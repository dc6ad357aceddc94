package view

import (
	"errors"
	"fmt"

	"gorm.io/gorm"

	"peaberry/internal/apperror"
)

// FindOne returns the row of query. Without one it returns a not-found error that names only
// resource, so an unreadable row and an unknown id get identical responses.
func FindOne[T any](query *gorm.DB, resource string) (T, error) {
	var row T
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NotFound(resource)
	}
	if err != nil {
		return row, fmt.Errorf("find %s: %w", resource, err)
	}
	return row, nil
}

// FindAll returns the rows of query. Its error names resource.
func FindAll[T any](query *gorm.DB, resource string) ([]T, error) {
	var rows []T
	if err := query.Find(&rows).Error; err != nil {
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
