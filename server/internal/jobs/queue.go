// Package jobs runs queued and scheduled work through asynq. Delivery is at least once and
// payloads stay in Redis after a failure, so every job is idempotent and carries ids only.
package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	codeMailTaskType = "code_mail"
	cleanupTaskType  = "cleanup"

	codeMailTimeout = 30 * time.Second
	// maxCodeMailRetries outlasts a code. The first retry after its expiry sends nothing and succeeds.
	maxCodeMailRetries = 25
	maxCleanupRetries  = 3
)

// Queue adds jobs for the workers that share its name.
type Queue struct {
	client *asynq.Client
	name   string
}

// NewQueue returns the Queue called name.
func NewQueue(redisClient *redis.Client, name string) *Queue {
	return &Queue{client: asynq.NewClientFromRedisClient(redisClient), name: name}
}

// EnqueueCodeMail schedules the mail for a requested one-time code.
func (q *Queue) EnqueueCodeMail(ctx context.Context, codeID uuid.UUID) error {
	return q.enqueueTask(ctx, asynq.NewTask(codeMailTaskType, []byte(codeID.String()),
		asynq.Queue(q.name), asynq.MaxRetry(maxCodeMailRetries), asynq.Timeout(codeMailTimeout)))
}

func (q *Queue) newCleanupTask() *asynq.Task {
	return asynq.NewTask(cleanupTaskType, nil, asynq.Queue(q.name), asynq.MaxRetry(maxCleanupRetries))
}

func (q *Queue) enqueueTask(ctx context.Context, task *asynq.Task) error {
	if _, err := q.client.EnqueueContext(ctx, task); err != nil {
		return fmt.Errorf("enqueue %s job: %w", task.Type(), err)
	}
	return nil
}
