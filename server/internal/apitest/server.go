// Package apitest runs the real server for tests, on real PostgreSQL and Redis. Each test gets its
// own database, Redis namespace and media directory, so tests can run in parallel.
package apitest

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"peaberry/api"
	"peaberry/internal/app"
	"peaberry/internal/config"
	"peaberry/internal/database"
	"peaberry/internal/ocr/ocrtest"
)

// maxConnections keeps the parallel tests of several packages within PostgreSQL's default limit of 100.
const maxConnections = 4

// Server is a running server instance.
type Server struct {
	URL    string
	Config config.Config
	// DB is the test's own connection, which no Option redirects.
	DB *gorm.DB
	// Guest is a client without a session.
	Guest *api.ClientWithResponses
	// Log holds what the instance has logged, as JSON lines.
	Log *Log
	// Stop shuts the instance down gracefully. It also runs when the test ends.
	Stop func()

	baseConfig config.Config
	app        *app.App
}

// Option changes the configuration of one instance.
type Option func(*config.Config)

// NewConfig returns the configuration of a server with empty, isolated state.
func NewConfig(t testing.TB) config.Config {
	t.Helper()
	return config.Config{
		Database:                 config.Database{URL: acquireDatabase(t), MaxConnections: maxConnections},
		RedisURL:                 getRedisURL(),
		RedisNamespace:           createRedisNamespace(t),
		RedisTimeout:             waitTimeout,
		JWTSecret:                rand.Text() + rand.Text(),
		BcryptCost:               bcrypt.MinCost,
		AuthRequestsPerIPPerHour: 1000,
		// Only the job worker connects to SMTP. A test that requests a code passes Mailbox.Configure.
		SMTPURL:      "smtp://smtp.invalid:25",
		MailFrom:     "Peaberry <hello@peaberry.test>",
		ContactEmail: "contact@peaberry.test",
		MediaDir:     t.TempDir(),
	}
}

// NewServer starts an instance with empty state. It runs no jobs until StartWorker is called.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	cfg := NewConfig(t)
	return startInstance(t, cfg, OpenDatabase(t, cfg.Database), options)
}

// StartInstance starts another instance on the same state. It does not inherit the options of s.
func (s *Server) StartInstance(t testing.TB, options ...Option) *Server {
	t.Helper()
	return startInstance(t, s.baseConfig, s.DB, options)
}

// StartWorker runs the instance's jobs until the test ends.
func (s *Server) StartWorker(t testing.TB) {
	t.Helper()
	runUntilCleanup(t, s.app.RunJobs)
}

// RunCleanup starts the worker and waits for the cleanup job that it schedules on start.
func (s *Server) RunCleanup(t testing.TB) {
	t.Helper()
	s.StartWorker(t)
	s.Log.WaitForText(t, `"msg":"job done","type":"cleanup"`)
}

// OpenDatabase returns a connection pool that closes when the test ends.
func OpenDatabase(t testing.TB, settings config.Database) *gorm.DB {
	t.Helper()
	db, err := database.Open(settings)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	return db
}

func startInstance(t testing.TB, baseConfig config.Config, db *gorm.DB, options []Option) *Server {
	t.Helper()
	server := &Server{Config: baseConfig, DB: db, Log: NewLog(t), baseConfig: baseConfig}
	for _, applyOption := range options {
		applyOption(&server.Config)
	}
	var err error
	server.app, err = app.New(server.Config, ocrtest.GetEngine(t), slog.New(slog.NewJSONHandler(server.Log, nil)))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, server.app.Close()) })

	listener := listenOnLoopback(t)
	server.URL = "http://" + listener.Addr().String()
	server.Stop = runUntilCleanup(t, func(ctx context.Context) error { return server.app.Serve(ctx, listener) })
	server.Guest = NewClient(t, server.URL, "")
	return server
}

// runUntilCleanup calls run in a goroutine. The returned function cancels it and waits for it.
func runUntilCleanup(t testing.TB, run func(context.Context) error) (stop func()) {
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- run(ctx) }()
	stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(t, <-result)
	})
	t.Cleanup(stop)
	return stop
}

func listenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}
