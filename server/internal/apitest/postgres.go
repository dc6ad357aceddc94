package apitest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/internal/database"
	"peaberry/migrations"
)

const (
	defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable"
	postgresHint       = "tests need PostgreSQL: start it, or set DATABASE_URL to a role that may create databases"
)

// CreateEmptyDatabase returns the URL of a new database without tables, dropped when the test ends.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return cloneDatabase(t, "template0")
}

// CreateMigratedDatabase returns the URL of a new database with the current schema, dropped when the test ends.
func CreateMigratedDatabase(t testing.TB) string {
	t.Helper()
	templateName, err := findOrCreateTemplate()
	require.NoError(t, err, postgresHint)
	return cloneDatabase(t, templateName)
}

func cloneDatabase(t testing.TB, templateName string) string {
	t.Helper()
	name := generateDatabaseName()
	require.NoError(t, executeStatement("CREATE DATABASE "+name+" TEMPLATE "+templateName), postgresHint)
	t.Cleanup(func() { assert.NoError(t, executeStatement("DROP DATABASE "+name)) })
	databaseURL, err := buildDatabaseURL(name)
	require.NoError(t, err)
	return databaseURL
}

// findOrCreateTemplate returns the name of a migrated database to clone, which is much faster than
// migrating. The name holds a hash of the migrations, so test runs share it until they change.
var findOrCreateTemplate = sync.OnceValues(func() (string, error) {
	hash, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := "peaberry_template_" + hash
	return name, useMaintenanceConnection(func(ctx context.Context, connection *pgx.Conn) error {
		// The test binaries of several packages start together. Disconnecting releases the lock.
		if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
			return err
		}
		result, err := connection.Exec(ctx, "SELECT FROM pg_database WHERE datname = $1", name)
		if err != nil || result.RowsAffected() > 0 {
			return err
		}
		return createTemplate(ctx, name)
	})
})

// createTemplate migrates under a temporary name, so an interrupted run leaves no incomplete template.
func createTemplate(ctx context.Context, name string) error {
	temporaryName := generateDatabaseName()
	temporaryURL, err := buildDatabaseURL(temporaryName)
	if err != nil {
		return err
	}
	if err := executeStatement("CREATE DATABASE " + temporaryName); err != nil {
		return err
	}
	if _, err := database.Migrate(ctx, temporaryURL); err != nil {
		return errors.Join(err, executeStatement("DROP DATABASE "+temporaryName))
	}
	return executeStatement("ALTER DATABASE " + temporaryName + " RENAME TO " + name)
}

func hashMigrations() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("%.8x", hash.Sum(nil)), nil
}

func generateDatabaseName() string {
	return "peaberry_test_" + strings.ToLower(rand.Text())
}

// buildDatabaseURL keeps the server and role of DATABASE_URL. Tests never open the database that it names.
func buildDatabaseURL(name string) (string, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil {
		return "", errors.New("DATABASE_URL is not a valid URL")
	}
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}

func executeStatement(statement string) error {
	return useMaintenanceConnection(func(ctx context.Context, connection *pgx.Conn) error {
		_, err := connection.Exec(ctx, statement)
		return err
	})
}

func useMaintenanceConnection(use func(context.Context, *pgx.Conn) error) error {
	maintenanceURL, err := buildDatabaseURL("postgres")
	if err != nil {
		return err
	}
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, maintenanceURL)
	if err != nil {
		return err
	}
	return errors.Join(use(ctx, connection), connection.Close(ctx))
}
