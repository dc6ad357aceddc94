// Package database opens and migrates the PostgreSQL database.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"maps"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"peaberry/internal/config"
)

const (
	connectTimeout        = 5 * time.Second
	connectionMaxLifetime = 30 * time.Minute
	connectionMaxIdleTime = 5 * time.Minute
)

var sessionSettings = map[string]string{
	// JIT compilation takes longer than any query of this server.
	"jit":                                 "off",
	"statement_timeout":                   "15s",
	"idle_in_transaction_session_timeout": "30s",
}

// Open returns a connection pool, after checking that PostgreSQL is reachable.
func Open(settings config.Database) (*gorm.DB, error) {
	pool, err := openPool(settings.URL, sessionSettings)
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(settings.MaxConnections)
	pool.SetMaxIdleConns(settings.MaxConnections)
	pool.SetConnMaxLifetime(connectionMaxLifetime)
	pool.SetConnMaxIdleTime(connectionMaxIdleTime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints bound values, which hold user text. Callers log the returned errors.
		Logger:                 logger.Discard,
		NowFunc:                Now,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	return db, nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return pool.Close()
}

// Now returns the current time as PostgreSQL stores it: in UTC, with microsecond precision.
func Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

func openPool(databaseURL string, settings map[string]string) (*sql.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectionConfig.ConnectTimeout = connectTimeout
	connectionConfig.RuntimeParams["timezone"] = "UTC"
	maps.Copy(connectionConfig.RuntimeParams, settings)
	return stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(scanTimestampsInUTC)), nil
}

func scanTimestampsInUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}
