package database_test

import (
	"io/fs"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/internal/apitest"
	"peaberry/internal/database"
	"peaberry/migrations"
)

func TestConcurrentMigrationsApplyEachFileOnce(t *testing.T) {
	t.Parallel()
	databaseURL := apitest.CreateEmptyDatabase(t)
	var appliedCounts [2]int
	var migrationErrors [2]error

	var instances sync.WaitGroup
	for i := range appliedCounts {
		instances.Go(func() { appliedCounts[i], migrationErrors[i] = database.Migrate(t.Context(), databaseURL) })
	}
	instances.Wait()

	assert.Equal(t, [2]error{}, migrationErrors)
	assert.Len(t, apitest.Must(fs.Glob(migrations.Files, "*.sql")), appliedCounts[0]+appliedCounts[1])
}

func TestOpenDisablesJITAndLimitsStatements(t *testing.T) {
	t.Parallel()
	db := apitest.OpenDatabase(t, apitest.NewConfig(t).Database)

	var settings []string
	require.NoError(t, db.Raw("VALUES (current_setting('jit')), (current_setting('statement_timeout'))").Scan(&settings).Error)

	assert.Equal(t, []string{"off", "15s"}, settings)
}

// Without an index, PostgreSQL scans the referencing table once for each row that a purge deletes.
func TestEveryForeignKeyHasAnIndex(t *testing.T) {
	t.Parallel()
	db := apitest.OpenDatabase(t, apitest.NewConfig(t).Database)

	var unindexedKeys []string
	require.NoError(t, db.Raw(`
		SELECT conname FROM pg_constraint
		WHERE contype = 'f' AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = ANY (conkey))`,
	).Scan(&unindexedKeys).Error)

	assert.Empty(t, unindexedKeys)
}

func TestDeadlockIsRetryable(t *testing.T) {
	const deadlockDetectedCode = "40P01"

	assert.True(t, database.IsUnavailable(&pgconn.PgError{Code: deadlockDetectedCode}))
}
