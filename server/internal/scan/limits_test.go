package scan_test

import (
	"context"
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
	"peaberry/internal/model"
	"peaberry/internal/ocr"
	"peaberry/internal/visibility"
)

func TestDailyLimitIgnoresOlderScansAndOtherUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	insertScanJobs(t, server, user, 30, 25*time.Hour)
	insertScanJobs(t, server, server.CreateTestUser(t), 30, time.Hour)

	_, err := createService(t, server, readNothing).ScanPhoto(t.Context(), visibility.Viewer{ID: user.ID}, buildRequest(t))

	assert.NoError(t, err)
}

func TestConcurrentScansOnSeveralInstancesStopAtTheDailyLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	insertScanJobs(t, server, user, 28, time.Hour)
	request := buildRequest(t)

	scanErrors := make([]error, 6)
	var scans sync.WaitGroup
	for index := range scanErrors {
		service := createService(t, server, readNothing)
		scans.Go(func() { _, scanErrors[index] = service.ScanPhoto(t.Context(), visibility.Viewer{ID: user.ID}, request) })
	}
	scans.Wait()

	assert.Equal(t, 30, server.CountRows(t, "scan_jobs"))
	assert.Equal(t, api.ErrorCodeRateLimited, requireAppError(t, errors.Join(scanErrors...)).Code)
}

func TestBusyScanDoesNotUseTheDailyLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	service := createService(t, server, readNothing)
	service.FillQueue()

	_, err := service.ScanPhoto(t.Context(), visibility.Viewer{ID: server.CreateTestUser(t).ID}, buildRequest(t))

	assert.Equal(t, api.ErrorCodeRecognizerBusy, requireAppError(t, err).Code)
	assert.Zero(t, server.CountRows(t, "scan_jobs"))
}

func TestScanHasADeadlineOf15Seconds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	var deadline time.Time
	startTime := time.Now()

	scanWithReader(t, server, server.CreateTestUser(t), func(ctx context.Context) ([]ocr.Line, error) {
		deadline, _ = ctx.Deadline()
		return nil, nil
	}, "")

	assert.WithinRange(t, deadline.Add(-15*time.Second), startTime, time.Now())
}

func TestScanPastItsDeadlineReportsATimeout(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	service := createService(t, server, func(context.Context) ([]ocr.Line, error) { return nil, context.DeadlineExceeded })

	_, err := service.ScanPhoto(t.Context(), visibility.Viewer{ID: server.CreateTestUser(t).ID}, buildRequest(t))

	assert.Equal(t, api.ErrorCodeScanTimeout, requireAppError(t, err).Code)
}

func TestCanceledScanStopsAndRecordsAFailedJob(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	requestContext, disconnect := context.WithCancel(t.Context())
	service := createService(t, server, func(ctx context.Context) ([]ocr.Line, error) {
		disconnect()
		<-ctx.Done()
		return nil, ctx.Err()
	})

	_, err := service.ScanPhoto(requestContext, visibility.Viewer{ID: server.CreateTestUser(t).ID}, buildRequest(t))

	require.ErrorIs(t, err, context.Canceled)
	var job model.ScanJob
	require.NoError(t, server.DB.Take(&job).Error)
	assert.Equal(t, model.ScanStatusFailed, job.Status)
}
