package app

import (
	"context"
	"time"

	"github.com/redis/go-redis/v9"
)

// timeoutHook limits each Redis command or pipeline as a whole. The client's own timeouts apply
// separately to each dial, write, read and retry.
type timeoutHook struct {
	timeout time.Duration
}

func (timeoutHook) DialHook(next redis.DialHook) redis.DialHook {
	return next
}

func (h timeoutHook) ProcessHook(next redis.ProcessHook) redis.ProcessHook {
	return addTimeout(next, h.timeout)
}

func (h timeoutHook) ProcessPipelineHook(next redis.ProcessPipelineHook) redis.ProcessPipelineHook {
	return addTimeout(next, h.timeout)
}

func addTimeout[Command any](process func(context.Context, Command) error, timeout time.Duration) func(context.Context, Command) error {
	return func(ctx context.Context, command Command) error {
		ctx, cancel := context.WithTimeout(ctx, timeout)
		defer cancel()
		return process(ctx, command)
	}
}
