package scan

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apperror"
)

// FillQueue occupies the whole queue, for the tests in package scan_test.
func (s *Service) FillQueue() {
	fillQueue(s.queue)
}

func fillQueue(q *queue) {
	for len(q.admitted) < cap(q.admitted) {
		q.admitted <- struct{}{}
	}
}

func createQueueWithBusyWorker(t *testing.T) (q *queue, releaseWorker func()) {
	t.Helper()
	q = newQueue(1)
	releaseWorker, err := q.acquireWorker(t.Context())
	require.NoError(t, err)
	return q, releaseWorker
}

func assertBusyError(t *testing.T, err error) {
	t.Helper()
	var appError *apperror.Error
	require.ErrorAs(t, err, &appError)
	assert.Equal(t, api.ErrorCodeRecognizerBusy, appError.Code)
	assert.Positive(t, appError.RetryAfter)
}

func TestQueuedScanStartsWhenTheWorkerIsReleased(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		q, releaseWorker := createQueueWithBusyWorker(t)
		time.AfterFunc(time.Second, releaseWorker)
		startTime := time.Now()

		_, err := q.acquireWorker(t.Context())

		require.NoError(t, err)
		assert.Equal(t, time.Second, time.Since(startTime))
	})
}

func TestFullQueueRefusesAScanWithoutWaiting(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		q, _ := createQueueWithBusyWorker(t)
		fillQueue(q)
		startTime := time.Now()

		_, err := q.acquireWorker(t.Context())

		assertBusyError(t, err)
		assert.Zero(t, time.Since(startTime))
	})
}

func TestSlowQueueRefusesAScanWithoutWaiting(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		q, releaseWorker := createQueueWithBusyWorker(t)
		<-time.After(time.Minute) // Advances the fake clock.
		releaseWorker()
		_, err := q.acquireWorker(t.Context())
		require.NoError(t, err)
		startTime := time.Now()

		_, err = q.acquireWorker(t.Context())

		assertBusyError(t, err)
		assert.Zero(t, time.Since(startTime))
	})
}

func TestIdleQueueAdmitsAScanAfterSlowOnes(t *testing.T) {
	t.Parallel()
	q := newQueue(1)
	q.recordScanDuration(scanTimeout)

	_, err := q.acquireWorker(t.Context())

	assert.NoError(t, err)
}

func TestQueuedScanIsRefusedBeforeTheScanTimeout(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		q, _ := createQueueWithBusyWorker(t)
		startTime := time.Now()

		_, err := q.acquireWorker(t.Context())

		assertBusyError(t, err)
		assert.Less(t, time.Since(startTime), scanTimeout)
	})
}

func TestCanceledScanLeavesTheQueue(t *testing.T) {
	t.Parallel()
	q, _ := createQueueWithBusyWorker(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := q.acquireWorker(ctx)

	require.ErrorIs(t, err, context.Canceled)
	assert.Len(t, q.admitted, 1)
}
