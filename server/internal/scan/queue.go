package scan

import (
	"context"
	"fmt"
	"sync/atomic"
	"time"

	"peaberry/api"
	"peaberry/internal/apperror"
)

const (
	// maxScansPerWorker counts the running scan and the waiting ones, each of which holds its upload in memory.
	maxScansPerWorker = 12
	// maxQueueWait leaves a scan enough of scanTimeout to finish.
	maxQueueWait        = 10 * time.Second
	maxEstimatedWait    = 6 * time.Second
	initialScanDuration = time.Second
	busyRetryAfter      = 5 * time.Second
)

// queue bounds the scans that run and the scans that wait.
type queue struct {
	admitted chan struct{}
	running  chan struct{}
	// recentScanDuration is a moving average, in nanoseconds.
	recentScanDuration atomic.Int64
}

func newQueue(workerCount int) *queue {
	q := &queue{admitted: make(chan struct{}, workerCount*maxScansPerWorker), running: make(chan struct{}, workerCount)}
	q.recentScanDuration.Store(int64(initialScanDuration))
	return q
}

// acquireWorker waits for a free worker, in arrival order. It returns a recognizer_busy error
// at once when the queue is full or too slow, and after maxQueueWait if that estimate was wrong.
func (q *queue) acquireWorker(ctx context.Context) (release func(), err error) {
	precedingScanCount := len(q.admitted) / cap(q.running)
	if wait := time.Duration(int64(precedingScanCount) * q.recentScanDuration.Load()); wait > maxEstimatedWait {
		return nil, newBusyError("estimated wait %s exceeds maxEstimatedWait %s", wait.Round(time.Second), maxEstimatedWait)
	}
	select {
	case q.admitted <- struct{}{}:
	default:
		return nil, newBusyError("scan queue is at its capacity of %d", cap(q.admitted))
	}

	select {
	case q.running <- struct{}{}:
		startTime := time.Now()
		return func() {
			q.recordScanDuration(time.Since(startTime))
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

func (q *queue) recordScanDuration(duration time.Duration) {
	const smoothingFactor = 4
	average := q.recentScanDuration.Load()
	q.recentScanDuration.Store(average + (int64(duration)-average)/smoothingFactor)
}

func newBusyError(format string, arguments ...any) error {
	err := apperror.New(api.ErrorCodeRecognizerBusy, format, arguments...)
	err.RetryAfter = busyRetryAfter
	return err
}
