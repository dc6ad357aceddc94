// Package media validates, stores and serves photos.
package media

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"image"
	"os"
	"path/filepath"
	"runtime"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"peaberry/internal/model"
	"peaberry/internal/ratelimit"
	"peaberry/internal/view"
	"peaberry/internal/visibility"
)

const (
	maxConcurrentDecodes = 2
	directoryMode        = 0o750
	fileMode             = 0o640
)

var uploadAction = ratelimit.Action{Name: "upload", Window: ratelimit.Window{Limit: 120, Duration: time.Hour}}

// Service stores each photo as a media row and a file.
type Service struct {
	db        *gorm.DB
	directory string
	decodes   *semaphore.Weighted
}

// NewService returns a Service that keeps its files in directory, which it creates if needed.
func NewService(db *gorm.DB, directory string) (*Service, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIR: %w", err)
	}
	return &Service{db: db, directory: directory, decodes: semaphore.NewWeighted(maxConcurrentDecodes)}, nil
}

// Upload validates and stores a JPEG file, within the owner's upload limit.
func (s *Service) Upload(ctx context.Context, ownerID uuid.UUID, data []byte) (model.Media, error) {
	upload, err := ValidateJPEG(data)
	if err != nil {
		return model.Media{}, err
	}
	if err := uploadAction.Consume(s.db.WithContext(ctx), ownerID.String()); err != nil {
		return model.Media{}, err
	}
	photo, err := s.Decode(ctx, upload)
	if err != nil {
		return model.Media{}, err
	}
	return s.Save(ctx, ownerID, photo)
}

// Decode returns the pixels of upload with the EXIF orientation applied, at most 1,600 px on the longer side.
// An image above largeImagePixels is decoded alone, so that only one is in memory at full size.
func (s *Service) Decode(ctx context.Context, upload JPEG) (image.Image, error) {
	isLarge, weight := upload.pixelCount > largeImagePixels, int64(1)
	if isLarge {
		weight = maxConcurrentDecodes
	}
	if err := s.decodes.Acquire(ctx, weight); err != nil {
		return nil, fmt.Errorf("wait to decode image: %w", err)
	}
	defer s.decodes.Release(weight)

	photo, err := upload.decode()
	if isLarge {
		// Otherwise the full-size pixels set the next heap goal, and the heap grows to twice their size.
		runtime.GC()
	}
	return photo, err
}

// Save stores a photo from Decode under a random key.
func (s *Service) Save(ctx context.Context, ownerID uuid.UUID, photo image.Image) (model.Media, error) {
	encoded, err := encodeJPEG(photo)
	if err != nil {
		return model.Media{}, err
	}
	record := model.Media{
		Key:     strings.ToLower(rand.Text()),
		OwnerID: ownerID,
		Width:   photo.Bounds().Dx(),
		Height:  photo.Bounds().Dy(),
	}
	// The row precedes the file, so the purge also finds a file that a crash left incomplete.
	if err := s.db.WithContext(ctx).Create(&record).Error; err != nil {
		return model.Media{}, fmt.Errorf("insert media of user %s: %w", ownerID, err)
	}
	if err := writeFile(s.buildPath(record.Key), encoded); err != nil {
		return model.Media{}, fmt.Errorf("write media file: %w", err)
	}
	return record, nil
}

// Open returns the file of a photo that the viewer may read. The caller closes it.
func (s *Service) Open(ctx context.Context, viewer visibility.Viewer, key string) (*os.File, error) {
	query := s.db.WithContext(ctx).Scopes(visibility.Media(viewer)).Where("media.key = ?", key)
	record, err := view.FindOne[model.Media](query, "media")
	if err != nil {
		return nil, err
	}
	file, err := os.Open(s.buildPath(record.Key))
	if err != nil {
		return nil, fmt.Errorf("open media file: %w", err)
	}
	return file, nil
}

// buildPath spreads the files over subdirectories. key must come from a media row, never from a request.
func (s *Service) buildPath(key string) string {
	return filepath.Join(s.directory, key[:2], key+".jpg")
}

// writeFile flushes data to disk, because a device deletes its copy once the key is acknowledged.
func writeFile(path string, data []byte) error {
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return err
	}
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return err
	}
	_, err = file.Write(data)
	return errors.Join(err, file.Sync(), file.Close())
}
