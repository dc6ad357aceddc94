package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"peaberry/internal/account"
	"peaberry/internal/auth"
	"peaberry/internal/catalog"
	"peaberry/internal/mail"
	"peaberry/internal/media"
	"peaberry/internal/ratelimit"
)

const (
	workerConcurrency = 4
	cleanupSchedule   = "@hourly"
	// pollInterval is short because a user is waiting for each code.
	pollInterval   = 250 * time.Millisecond
	retryDelayStep = 2 * time.Second
)

// Worker runs the jobs of Queue.
type Worker struct {
	Queue        *Queue
	RedisOptions redis.Options
	DB           *gorm.DB
	Auth         *auth.Service
	Accounts     *account.Service
	Media        *media.Service
	Logger       *slog.Logger
}

// Run processes jobs until ctx ends, then waits for the running ones. It schedules a cleanup now
// and every hour. It needs no connection to start, and resumes by itself after a Redis outage.
func (w Worker) Run(ctx context.Context) error {
	connector, logger := redisConnector{w.RedisOptions}, asynqLogger{w.Logger}
	server := asynq.NewServer(connector, asynq.Config{
		Concurrency:              workerConcurrency,
		Queues:                   map[string]int{w.Queue.name: 1},
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: pollInterval,
		RetryDelayFunc:           computeRetryDelay,
		Logger:                   logger,
		LogLevel:                 asynq.WarnLevel,
	})
	mux := asynq.NewServeMux()
	mux.Use(w.logJobs)
	mux.HandleFunc(codeMailTaskType, w.sendCodeMail)
	mux.HandleFunc(cleanupTaskType, w.runCleanup)
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start job server: %w", err)
	}
	defer server.Shutdown()

	scheduler := asynq.NewScheduler(connector, &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.WarnLevel})
	if _, err := scheduler.Register(cleanupSchedule, w.Queue.newCleanupTask()); err != nil {
		return fmt.Errorf("schedule cleanup: %w", err)
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	if err := w.Queue.enqueueTask(ctx, w.Queue.newCleanupTask()); err != nil {
		w.Logger.WarnContext(ctx, "skip cleanup at start", "error", err)
	}
	<-ctx.Done()
	return nil
}

func (w Worker) sendCodeMail(ctx context.Context, task *asynq.Task) error {
	codeID, err := uuid.ParseBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("parse code id: %w: %w", err, asynq.SkipRetry)
	}
	err = w.Auth.SendCode(ctx, codeID)
	if errors.Is(err, mail.ErrRecipientRejected) {
		return fmt.Errorf("%w: %w", err, asynq.SkipRetry)
	}
	return err
}

// runCleanup runs every step even if one fails. The catalog comes after the accounts that refer to it.
func (w Worker) runCleanup(ctx context.Context, _ *asynq.Task) error {
	return errors.Join(
		w.Auth.PurgeExpired(ctx),
		ratelimit.PurgeEvents(w.DB.WithContext(ctx)),
		w.Media.PurgeUnattached(ctx),
		w.Accounts.PurgeDeleted(ctx),
		catalog.PurgeUnreferenced(w.DB.WithContext(ctx)),
		catalog.ClearUnshared(w.DB.WithContext(ctx)),
	)
}

func (w Worker) logJobs(next asynq.Handler) asynq.Handler {
	return asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		jobID, _ := asynq.GetTaskID(ctx)
		logger := w.Logger.With("type", task.Type(), "job_id", jobID)
		if err := next.ProcessTask(ctx, task); err != nil {
			logger.ErrorContext(ctx, "job failed", "error", err)
			return err
		}
		logger.InfoContext(ctx, "job done")
		return nil
	})
}

func computeRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return time.Duration(retryCount+1) * retryDelayStep
}
