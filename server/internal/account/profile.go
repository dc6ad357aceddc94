package account

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"regexp"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/database"
	"peaberry/internal/media"
	"peaberry/internal/model"
	"peaberry/internal/text"
)

const (
	minHandleLength      = 3
	maxHandleLength      = 20
	maxDisplayNameLength = 50
)

var handleCharacters = regexp.MustCompile(`^[A-Za-z0-9_]*$`)

// UpdateProfile changes the fields that update sets and returns the user.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, update api.UserUpdate) (model.User, error) {
	var fields apperror.FieldErrors
	if update.Handle != nil {
		checkHandle(&fields, text.Trim(*update.Handle))
	}
	fields.CheckOptionalText("displayName", update.DisplayName, maxDisplayNameLength)
	if err := fields.Err(); err != nil {
		return model.User{}, err
	}

	var user model.User
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		stored, err := database.LockUser(tx, userID)
		if err != nil {
			return err
		}
		if avatarKey := text.TrimOptional(update.AvatarKey); avatarKey != nil {
			if err := media.CheckOwner(tx, userID, *avatarKey, "avatarKey"); err != nil {
				return err
			}
		}
		user = applyProfileUpdate(stored, update)
		err = tx.Select("handle", "display_name", "avatar_key", "default_visibility", "search_text").Updates(&user).Error
		if errors.Is(err, gorm.ErrDuplicatedKey) {
			return apperror.New(api.ErrorCodeHandleTaken, "handle belongs to another user")
		}
		if err != nil {
			return fmt.Errorf("update profile of user %s: %w", userID, err)
		}
		return nil
	})
	return user, err
}

func applyProfileUpdate(user model.User, update api.UserUpdate) model.User {
	user.Handle = cmp.Or(text.TrimOptional(update.Handle), user.Handle)
	// A handle makes the profile public, and a public profile always has a display name.
	user.DisplayName = cmp.Or(text.TrimOptional(update.DisplayName), user.DisplayName, user.Handle)
	if user.Handle != nil {
		user.SearchText = new(text.SearchKey(*user.Handle + " " + *user.DisplayName))
	}
	if update.AvatarKey != nil {
		user.AvatarKey = text.TrimOptional(update.AvatarKey)
	}
	if update.DefaultVisibility != nil {
		user.DefaultVisibility = model.Visibility(*update.DefaultVisibility)
	}
	return user
}

// IsHandleAvailable reports whether no other user has handle, ignoring case. A malformed handle is an error.
func (s *Service) IsHandleAvailable(ctx context.Context, userID uuid.UUID, handle string) (bool, error) {
	handle = text.Trim(handle)
	var fields apperror.FieldErrors
	checkHandle(&fields, handle)
	if err := fields.Err(); err != nil {
		return false, err
	}
	var userCount int64
	err := s.db.WithContext(ctx).Model(&model.User{}).
		Where("lower(handle) = lower(?) AND id <> ?", handle, userID).Count(&userCount).Error
	if err != nil {
		return false, fmt.Errorf("count users by handle: %w", err)
	}
	return userCount == 0, nil
}

func checkHandle(fields *apperror.FieldErrors, handle string) {
	switch {
	case !handleCharacters.MatchString(handle):
		fields.Add("handle", api.FieldErrorCodeInvalid, "handle has a character other than ASCII letters, digits and underscore")
	case len(handle) < minHandleLength:
		fields.Add("handle", api.FieldErrorCodeTooShort, "handle length %d is below minimum %d", len(handle), minHandleLength)
	default:
		fields.CheckText("handle", handle, maxHandleLength)
	}
}
