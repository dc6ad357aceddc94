package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"peaberry/migrations"
)

const (
	lockRetryIntervalSeconds = 1
	maxLockAttempts          = 600
)

// Migrate applies the pending migrations and returns their count. An advisory lock serializes
// instances that start together. It uses its own connection, which has no statement timeout.
func Migrate(ctx context.Context, databaseURL string) (appliedCount int, err error) {
	pool, err := openPool(databaseURL, nil)
	if err != nil {
		return 0, err
	}
	defer func() { err = errors.Join(err, pool.Close()) }()

	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetryIntervalSeconds, maxLockAttempts))
	if err != nil {
		return 0, fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return 0, fmt.Errorf("load migrations: %w", err)
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("migrate PostgreSQL at DATABASE_URL: %w", err)
	}
	return len(results), nil
}
