// Package model declares the GORM mapping of each table. The SQL migrations define the schema.
//
// Models are never serialized. A DeletedAt field is a plain column, not GORM's soft delete, so
// every query states its own filter.
package model
