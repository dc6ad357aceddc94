package apitest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/internal/database"
	"peaberry/migrations"
)

const (
	defaultDatabaseURL  = "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable"
	maintenanceDatabase = "postgres"
	postgresHint        = "tests need PostgreSQL: start it, or set DATABASE_URL to a role that may create databases"
)

// CreateEmptyDatabase returns the URL of a new database without tables, dropped when the test ends.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	name := "peaberry_test_" + strings.ToLower(rand.Text())
	maintenance := connectToDatabase(t, maintenanceDatabase)
	executeStatement(t, maintenance, "CREATE DATABASE "+name)
	t.Cleanup(func() { executeStatement(t, maintenance, "DROP DATABASE "+name) })
	return buildDatabaseURL(t, name)
}

// DropTable makes the queries on table fail. The next test that acquires this database rebuilds it.
func (s *Server) DropTable(t testing.TB, table string) {
	t.Helper()
	s.Exec(t, "COMMENT ON DATABASE "+s.DB.Migrator().CurrentDatabase()+" IS NULL")
	s.Exec(t, "DROP TABLE "+table+" CASCADE")
}

// acquireDatabase returns the URL of a migrated database without rows, which no other test uses
// until this one ends. Tests reuse numbered databases, because DROP DATABASE forces a checkpoint
// that takes longer than most tests. A database's comment holds the hash of its migrations.
func acquireDatabase(t testing.TB) string {
	t.Helper()
	maintenance := connectToDatabase(t, maintenanceDatabase)
	name := lockUnusedName(t, maintenance)
	isCurrent := executeStatement(t, maintenance,
		"SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = $2", name, hashMigrations()) > 0
	if isCurrent {
		deleteAllRows(t, name)
	} else {
		rebuildDatabase(t, maintenance, name)
	}
	return buildDatabaseURL(t, name)
}

// lockUnusedName takes an advisory lock, which also excludes other processes and ends with the connection.
func lockUnusedName(t testing.TB, maintenance *pgx.Conn) string {
	t.Helper()
	for index := 0; ; index++ {
		name := fmt.Sprintf("peaberry_test_%d", index)
		if executeStatement(t, maintenance, "SELECT WHERE pg_try_advisory_lock(hashtext($1))", name) > 0 {
			return name
		}
	}
}

func rebuildDatabase(t testing.TB, maintenance *pgx.Conn, name string) {
	t.Helper()
	executeStatement(t, maintenance, "DROP DATABASE IF EXISTS "+name)
	executeStatement(t, maintenance, "CREATE DATABASE "+name)
	executeStatement(t, maintenance, "ALTER DATABASE "+name+" SET synchronous_commit = off")
	_, err := database.Migrate(t.Context(), buildDatabaseURL(t, name))
	require.NoError(t, err)
	executeStatement(t, maintenance, "COMMENT ON DATABASE "+name+" IS '"+hashMigrations()+"'")
}

// deleteAllRows uses one statement, so that foreign keys are checked after every table is empty.
// TRUNCATE would be slower, because it recreates each index file.
func deleteAllRows(t testing.TB, name string) {
	t.Helper()
	connection := connectToDatabase(t, name)
	var deletions string
	require.NoError(t, connection.QueryRow(t.Context(), `
		SELECT string_agg(format('deleted_%1$s AS (DELETE FROM %1$I)', tablename), ', ')
		FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version'`).Scan(&deletions))
	executeStatement(t, connection, "WITH "+deletions+" SELECT")
	require.NoError(t, connection.Close(t.Context()))
}

func hashMigrations() string {
	hash := sha256.New()
	for _, fileName := range Must(fs.Glob(migrations.Files, "*.sql")) {
		hash.Write(Must(migrations.Files.ReadFile(fileName)))
	}
	return fmt.Sprintf("%x", hash.Sum(nil))
}

// buildDatabaseURL keeps only the server, role and options of DATABASE_URL.
func buildDatabaseURL(t testing.TB, name string) string {
	t.Helper()
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err, postgresHint)
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

func connectToDatabase(t testing.TB, name string) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), buildDatabaseURL(t, name))
	require.NoError(t, err, postgresHint)
	t.Cleanup(func() { assert.NoError(t, connection.Close(context.Background())) })
	return connection
}

func executeStatement(t testing.TB, connection *pgx.Conn, statement string, arguments ...any) (rowCount int64) {
	t.Helper()
	result, err := connection.Exec(context.Background(), statement, arguments...)
	require.NoError(t, err, postgresHint)
	return result.RowsAffected()
}
