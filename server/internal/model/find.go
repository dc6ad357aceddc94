package model

import (
	"database/sql"
	"errors"

	"gorm.io/gorm"
)

// rowScanner is a type that reads its own rows, for where GORM's reflection is measurably slow.
type rowScanner[T any] interface {
	ScanRow(rows *sql.Rows) (T, error)
}

// FindRows returns the rows of query, read by the ScanRow method of T if it has one.
func FindRows[T any](query *gorm.DB) (items []T, err error) {
	scanner, ok := any(new(T)).(rowScanner[T])
	if !ok {
		err = query.Find(&items).Error
		return items, err
	}
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()
	for rows.Next() {
		item, err := scanner.ScanRow(rows)
		if err != nil {
			return nil, err
		}
		items = append(items, item)
	}
	return items, rows.Err()
}
