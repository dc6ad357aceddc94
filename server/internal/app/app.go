// Package app assembles one server instance from its configuration. The serve subcommand, the
// tests and the benchmark all run this same wiring.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"peaberry/internal/account"
	"peaberry/internal/auth"
	"peaberry/internal/config"
	"peaberry/internal/database"
	"peaberry/internal/event"
	"peaberry/internal/httpapi"
	"peaberry/internal/jobs"
	"peaberry/internal/mail"
	"peaberry/internal/media"
	"peaberry/internal/ocr"
	"peaberry/internal/ratelimit"
	"peaberry/internal/realtime"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = time.Minute
	writeTimeout      = 90 * time.Second
	idleTimeout       = 2 * time.Minute
	// shutdownTimeout is longer than the slowest ordinary request, a scan.
	shutdownTimeout = 20 * time.Second
)

// App is a server instance.
type App struct {
	logger *slog.Logger
	db     *gorm.DB
	redis  *redis.Client
	hub    *realtime.Hub
	router http.Handler
	worker jobs.Worker
}

// New connects to PostgreSQL and builds the services. Redis may be unreachable. The caller closes the App.
func New(cfg config.Config, engine *ocr.Engine, logger *slog.Logger) (*App, error) {
	redisOptions, err := redis.ParseURL(cfg.RedisURL)
	if err != nil {
		// The parser's error can quote the URL, which can hold a password.
		return nil, errors.New("REDIS_URL is not a valid Redis URL")
	}
	// While Redis is down, commands must fail fast instead of delaying requests.
	redisOptions.ContextTimeoutEnabled = true
	redisOptions.MaxRetries = 1
	redisOptions.DialerRetries = 1

	db, err := database.Open(cfg.Database)
	if err != nil {
		return nil, err
	}
	app := &App{logger: logger, db: db, redis: redis.NewClient(new(*redisOptions))}
	app.redis.AddHook(timeoutHook{cfg.RedisTimeout})
	if err := app.buildServices(cfg, engine, *redisOptions); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

func (a *App) buildServices(cfg config.Config, engine *ocr.Engine, redisOptions redis.Options) error {
	mailSender, err := mail.NewSender(cfg.SMTPURL, cfg.MailFrom)
	if err != nil {
		return err
	}
	mediaService, err := media.NewService(a.db, cfg.MediaDir)
	if err != nil {
		return err
	}
	events := event.NewBus(a.redis, cfg.RedisNamespace, a.logger)
	queue := jobs.NewQueue(a.redis, cfg.RedisNamespace)
	accounts := account.NewService(a.db, events, mediaService)
	authService, err := auth.NewService(auth.Options{
		DB:              a.db,
		Events:          events,
		Mail:            mailSender,
		EnqueueCodeMail: queue.EnqueueCodeMail,
		Secret:          cfg.JWTSecret,
		BcryptCost:      cfg.BcryptCost,
	})
	if err != nil {
		return err
	}

	a.hub = realtime.NewHub(events, authService, a.logger)
	a.worker = jobs.Worker{
		Queue:        queue,
		RedisOptions: redisOptions,
		DB:           a.db,
		Auth:         authService,
		Accounts:     accounts,
		Media:        mediaService,
		Logger:       a.logger,
	}
	authWindow := ratelimit.Window{Limit: cfg.AuthRequestsPerIPPerHour, Duration: time.Hour}
	a.router, err = httpapi.NewRouter(httpapi.Dependencies{
		Config:      cfg,
		Logger:      a.logger,
		DB:          a.db,
		Events:      events,
		Hub:         a.hub,
		AuthLimiter: ratelimit.NewIPLimiter(a.redis, cfg.RedisNamespace, authWindow, a.logger),
		Auth:        authService,
		Accounts:    accounts,
		Media:       mediaService,
		OCR:         engine,
	})
	return err
}

// Serve answers requests on listener until ctx ends. It then finishes the requests in progress
// and, once their events have been published, closes the sockets.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.router,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
	}
	hubCtx, stopHub := context.WithCancel(context.WithoutCancel(ctx))
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		a.hub.Run(hubCtx)
		return nil
	})
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		defer stopHub()
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		if err := server.Shutdown(shutdownCtx); err != nil {
			return errors.Join(fmt.Errorf("finish requests: %w", err), server.Close())
		}
		return nil
	})
	return group.Wait()
}

// RunJobs processes queued and scheduled jobs until ctx ends.
func (a *App) RunJobs(ctx context.Context) error {
	return a.worker.Run(ctx)
}

// Close closes the connections. Call it after Serve and RunJobs have returned.
func (a *App) Close() error {
	return errors.Join(a.redis.Close(), database.Close(a.db))
}
