// Command peaberry runs and administers the Peaberry server.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strconv"
	"syscall"

	"github.com/redis/go-redis/v9/logging"
	"golang.org/x/sync/errgroup"

	"peaberry/internal/account"
	"peaberry/internal/app"
	"peaberry/internal/config"
	"peaberry/internal/database"
	"peaberry/internal/ocr"
)

var errUsage = errors.New(`expected one of these subcommands:
  serve                 run the API and the background jobs
  migrate               apply the pending database migrations
  grant-curator EMAIL   give an account the curator role`)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal starts the shutdown, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := runCommand(ctx, os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "peaberry:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return runServer(ctx)
	case len(arguments) == 1 && arguments[0] == "migrate":
		return runMigrations(ctx)
	case len(arguments) == 2 && arguments[0] == "grant-curator":
		return grantCurator(ctx, arguments[1])
	default:
		return errUsage
	}
}

func runServer(ctx context.Context) (err error) {
	cfg, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: cfg.LogLevel}))
	// go-redis prints, as plain text, the errors that it also returns to callers that log them.
	logging.Disable()

	engine, err := ocr.NewEngine(cfg.OCRModelDir, cfg.ONNXRuntimeLibraryPath)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, engine.Close()) }()

	instance, err := app.New(cfg, engine, logger)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, instance.Close()) }()

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", ":"+strconv.Itoa(cfg.Port))
	if err != nil {
		return fmt.Errorf("listen on PORT %d: %w", cfg.Port, err)
	}
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return instance.Serve(ctx, listener) })
	group.Go(func() error { return instance.RunJobs(ctx) })
	return group.Wait()
}

func runMigrations(ctx context.Context) error {
	settings, err := config.LoadDatabase(os.Environ())
	if err != nil {
		return err
	}
	appliedCount, err := database.Migrate(ctx, settings.URL)
	if err != nil {
		return err
	}
	fmt.Printf("Applied %d migrations.\n", appliedCount)
	return nil
}

func grantCurator(ctx context.Context, email string) error {
	settings, err := config.LoadDatabase(os.Environ())
	if err != nil {
		return err
	}
	db, err := database.Open(settings)
	if err != nil {
		return err
	}
	if err := errors.Join(account.GrantCurator(ctx, db, email), database.Close(db)); err != nil {
		return err
	}
	fmt.Printf("%s is now a curator.\n", email)
	return nil
}
