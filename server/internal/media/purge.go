package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"peaberry/internal/model"
	"peaberry/internal/ratelimit"
)

const purgeBatchSize = 500

const mediaIsUnattached = `
	NOT EXISTS (SELECT FROM users WHERE users.avatar_key = media.key)
	AND NOT EXISTS (SELECT FROM bags WHERE bags.photo_key = media.key)
	AND NOT EXISTS (SELECT FROM brews WHERE brews.photo_key = media.key)
	AND NOT EXISTS (SELECT FROM posts WHERE posts.photo_key = media.key)`

// PurgeUnattached deletes the scan jobs and unattached photos that are older than every rate limit window.
func (s *Service) PurgeUnattached(ctx context.Context) error {
	cutoff := time.Now().Add(-ratelimit.MaxWindowDuration)
	if err := s.db.WithContext(ctx).Delete(&model.ScanJob{}, "created_at < ?", cutoff).Error; err != nil {
		return fmt.Errorf("purge scan jobs: %w", err)
	}
	return s.purgeMedia(ctx, gorm.Expr("created_at < ? AND "+mediaIsUnattached, cutoff))
}

// PurgeOwner deletes every photo of a user, and the record of their uploads.
func (s *Service) PurgeOwner(ctx context.Context, ownerID uuid.UUID) error {
	if err := uploadAction.Reset(s.db.WithContext(ctx), ownerID.String()); err != nil {
		return err
	}
	return s.purgeMedia(ctx, gorm.Expr("owner_id = ?", ownerID))
}

func (s *Service) purgeMedia(ctx context.Context, condition clause.Expr) error {
	for {
		var keys []string
		// The rows commit after their files are removed, so a failure leaves no file without a row.
		err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			// Lock first, then evaluate condition again: a photo may have been attached in between.
			err := tx.Raw("SELECT key FROM media WHERE ? LIMIT ? FOR UPDATE", condition, purgeBatchSize).Scan(&keys).Error
			if err != nil {
				return err
			}
			var deletedKeys []string
			err = tx.Raw("DELETE FROM media WHERE key IN ? AND ? RETURNING key", keys, condition).Scan(&deletedKeys).Error
			if err != nil {
				return err
			}
			return s.removeFiles(deletedKeys)
		})
		if err != nil {
			return fmt.Errorf("purge media: %w", err)
		}
		if len(keys) < purgeBatchSize {
			return nil
		}
	}
}

func (s *Service) removeFiles(keys []string) error {
	for _, key := range keys {
		if err := os.Remove(s.buildPath(key)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}
