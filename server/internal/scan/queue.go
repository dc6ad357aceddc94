package scan

import (
	"context"
	"fmt"
	"time"

	"peaberry/api"
	"peaberry/internal/apperror"
)

const (
	// maxScansPerWorker counts the running scan and the waiting ones, each of which holds its upload in memory.
	maxScansPerWorker = 12
	// maxQueueWait leaves a scan enough of scanTimeout to finish.
	maxQueueWait   = 10 * time.Second
	busyRetryAfter = 5 * time.Second
)

// queue bounds the scans that run and the scans that wait.
type queue struct {
	admitted chan struct{}
	running  chan struct{}
}

func newQueue(workerCount int) *queue {
	return &queue{admitted: make(chan struct{}, workerCount*maxScansPerWorker), running: make(chan struct{}, workerCount)}
}

// acquireWorker waits for a free worker, in arrival order. It returns a recognizer_busy error
// at once when the queue is full, and after maxQueueWait otherwise.
func (q *queue) acquireWorker(ctx context.Context) (release func(), err error) {
	select {
	case q.admitted <- struct{}{}:
	default:
		return nil, newBusyError("scan queue is at its capacity of %d", cap(q.admitted))
	}

	select {
	case q.running <- struct{}{}:
		return func() {
			<-q.running
			<-q.admitted
		}, nil
	case <-time.After(maxQueueWait):
		err = newBusyError("no scan worker became free within maxQueueWait %s", maxQueueWait)
	case <-ctx.Done():
		err = fmt.Errorf("wait for scan worker: %w", ctx.Err())
	}
	<-q.admitted
	return nil, err
}

func newBusyError(format string, arguments ...any) error {
	err := apperror.New(api.ErrorCodeRecognizerBusy, format, arguments...)
	err.RetryAfter = busyRetryAfter
	return err
}
