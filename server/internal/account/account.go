// Package account manages a user's profile and the export and deletion of their data.
package account

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"peaberry/internal/event"
	"peaberry/internal/media"
	"peaberry/internal/model"
	"peaberry/internal/text"
)

// Service manages accounts.
type Service struct {
	db     *gorm.DB
	events *event.Bus
	media  *media.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, events *event.Bus, mediaService *media.Service) *Service {
	return &Service{db: db, events: events, media: mediaService}
}

// GrantCurator gives the curator role to the account of email. No API operation changes a role.
func GrantCurator(ctx context.Context, db *gorm.DB, email string) error {
	result := db.WithContext(ctx).Model(&model.User{}).
		Where("email = ?", text.NormalizeEmail(email)).Update("role", model.RoleCurator)
	if result.Error != nil {
		return fmt.Errorf("grant curator role: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("no account has the email %q", email)
	}
	return nil
}
