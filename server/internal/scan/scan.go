// Package scan turns a bag photo and its barcode into the fields of a coffee, and finds the
// known coffees that resemble them.
package scan

import (
	"context"
	"errors"
	"fmt"
	"image"
	"runtime"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/labelparser"
	"peaberry/internal/media"
	"peaberry/internal/model"
	"peaberry/internal/ocr"
	"peaberry/internal/text"
	"peaberry/internal/visibility"
)

const (
	scanTimeout      = 15 * time.Second
	maxBarcodeLength = 200
	// maxWorkerCount bounds memory on a large machine: each worker holds the buffers of a detection pass.
	maxWorkerCount = 2
)

// LineReader recognizes the text of a photo. ocr.Engine implements it.
type LineReader interface {
	ReadLines(ctx context.Context, photo image.Image) ([]ocr.Line, error)
}

// Service runs scans on at most half of the CPUs, which leaves the rest to other requests.
type Service struct {
	db     *gorm.DB
	media  *media.Service
	reader LineReader
	queue  *queue
}

// NewService returns a Service that stores photos in mediaService and reads them with reader.
func NewService(db *gorm.DB, mediaService *media.Service, reader LineReader) *Service {
	workerCount := min(max(runtime.GOMAXPROCS(0)/2/ocr.ThreadsPerImage, 1), maxWorkerCount)
	return &Service{db: db, media: mediaService, reader: reader, queue: newQueue(workerCount)}
}

// Request is one photo to scan. Barcode and Locale, a BCP 47 tag, may be empty.
type Request struct {
	Image   []byte
	Barcode string
	Locale  string
}

// ScanPhoto stores and reads a bag photo. Only a request that reaches a worker counts toward the daily limit.
func (s *Service) ScanPhoto(ctx context.Context, viewer visibility.Viewer, request Request) (Result, error) {
	ctx, cancel := context.WithTimeout(ctx, scanTimeout)
	defer cancel()

	result, err := s.runJob(ctx, viewer, request)
	if errors.Is(err, context.DeadlineExceeded) {
		return Result{}, apperror.New(api.ErrorCodeScanTimeout, "scan exceeded scanTimeout %s", scanTimeout)
	}
	return result, err
}

func (s *Service) runJob(ctx context.Context, viewer visibility.Viewer, request Request) (Result, error) {
	barcode := text.TrimOptional(&request.Barcode)
	var fieldErrors apperror.FieldErrors
	fieldErrors.CheckOptionalText("barcode", barcode, maxBarcodeLength)
	if err := fieldErrors.Err(); err != nil {
		return Result{}, err
	}
	upload, err := media.ValidateJPEG(request.Image)
	if err != nil {
		return Result{}, err
	}
	// createJob checks again under a lock. This check keeps a user who is over the limit out of the queue.
	if err := checkDailyLimit(s.db.WithContext(ctx), viewer.ID); err != nil {
		return Result{}, err
	}
	releaseWorker, err := s.queue.acquireWorker(ctx)
	if err != nil {
		return Result{}, err
	}
	defer releaseWorker()

	jobID, err := createJob(s.db.WithContext(ctx), viewer.ID, barcode)
	if err != nil {
		return Result{}, err
	}
	result, err := s.recognize(ctx, viewer, upload, request)
	// The outcome is recorded also after a timeout or a disconnect.
	db := s.db.WithContext(context.WithoutCancel(ctx))
	if err != nil {
		return Result{}, errors.Join(err, failJob(db, jobID))
	}
	return result, completeJob(db, jobID, result)
}

func (s *Service) recognize(ctx context.Context, viewer visibility.Viewer, upload media.JPEG, request Request) (Result, error) {
	photo, err := s.media.Decode(ctx, upload)
	if err != nil {
		return Result{}, err
	}
	var stored model.Media
	var lines []ocr.Line
	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		stored, err = s.media.Save(groupContext, viewer.ID, photo)
		return err
	})
	group.Go(func() (err error) {
		lines, err = s.reader.ReadLines(groupContext, photo)
		return err
	})
	if err := group.Wait(); err != nil {
		return Result{}, fmt.Errorf("store and read photo: %w", err)
	}

	label := labelparser.Parse(toLabelLines(lines))
	fields, err := extractFields(readableCatalog{s.db.WithContext(ctx), viewer}, label, request)
	return Result{Fields: fields, HasText: label.HasText(), ImageKey: stored.Key}, err
}

func toLabelLines(lines []ocr.Line) []labelparser.Line {
	converted := make([]labelparser.Line, len(lines))
	for index, line := range lines {
		box := line.Box
		converted[index] = labelparser.Line{
			Text:       line.Text,
			Confidence: line.Confidence,
			Box:        labelparser.Box{CenterX: box.CenterX, CenterY: box.CenterY, Width: box.Width, Height: box.Height, Angle: box.Angle},
		}
	}
	return converted
}
