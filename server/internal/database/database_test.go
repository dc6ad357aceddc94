package database_test

import (
	"io/fs"
	"sync"
	"testing"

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
