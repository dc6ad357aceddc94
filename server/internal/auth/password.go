package auth

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/database"
	"peaberry/internal/model"
	"peaberry/internal/ratelimit"
)

// passwordResetPeriod is how long after a code sign-in the password can be set without the current one.
const passwordResetPeriod = 15 * time.Minute

var (
	passwordAttemptAction = ratelimit.Action{
		Name:   "password_attempt",
		Window: ratelimit.Window{Limit: 10, Duration: 15 * time.Minute},
	}
	errInvalidCredentials = apperror.New(api.ErrorCodeInvalidCredentials, "email or password is wrong")
)

// SignUp creates an unverified account with a password and signs in to it.
func (s *Service) SignUp(ctx context.Context, rawEmail, password string) (Grant, error) {
	email, err := parseCredentials(rawEmail, password)
	if err != nil {
		return Grant{}, err
	}
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return Grant{}, err
	}

	var grant Grant
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user := model.User{ID: uuid.New(), Email: &email, PasswordHash: &passwordHash}
		err := tx.Create(&user).Error
		if errors.Is(err, gorm.ErrDuplicatedKey) {
			return apperror.New(api.ErrorCodeEmailTaken, "email already has an account")
		}
		if err != nil {
			return fmt.Errorf("insert user: %w", err)
		}
		grant, err = s.createSession(tx, user, passwordMethod)
		return err
	})
	return grant, err
}

// SignIn starts a session. An unknown address and a wrong password give the same error.
func (s *Service) SignIn(ctx context.Context, rawEmail, password string) (Grant, error) {
	email, err := parseCredentials(rawEmail, password)
	if err != nil {
		return Grant{}, err
	}
	var user model.User
	if err := s.db.WithContext(ctx).Find(&user, "email = ?", email).Error; err != nil {
		return Grant{}, fmt.Errorf("find user by email: %w", err)
	}
	if err := s.verifyPassword(ctx, email, user.PasswordHash, password); err != nil {
		return Grant{}, err
	}

	var grant Grant
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The password may have been changed or cleared during the slow comparison.
		err := tx.Clauses(database.ForNoKeyUpdate).Take(&user, "id = ? AND password_hash = ?", user.ID, user.PasswordHash).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return errInvalidCredentials
		}
		if err != nil {
			return fmt.Errorf("lock user %s: %w", user.ID, err)
		}
		grant, err = s.createSession(tx, user, passwordMethod)
		return err
	})
	return grant, err
}

// SetPassword replaces the password of the session's user and revokes their other sessions.
func (s *Service) SetPassword(ctx context.Context, session Session, currentPassword *string, newPassword string) error {
	var fields apperror.FieldErrors
	checkPassword(&fields, "newPassword", newPassword)
	if err := fields.Err(); err != nil {
		return err
	}
	if err := s.authorizePasswordChange(ctx, session, currentPassword); err != nil {
		return err
	}
	passwordHash, err := s.hashPassword(newPassword)
	if err != nil {
		return err
	}

	var revokedSessionIDs []uuid.UUID
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := database.LockUser(tx, session.User.ID)
		if err != nil {
			return err
		}
		// The session may have been revoked during the slow hashing.
		if _, err := findSession(tx, session.ID); err != nil {
			return err
		}
		if err := tx.Model(&user).Update("password_hash", passwordHash).Error; err != nil {
			return fmt.Errorf("set password of user %s: %w", user.ID, err)
		}
		revokedSessionIDs, err = revokeOtherSessions(tx, user.ID, session.ID)
		return err
	})
	if err != nil {
		return err
	}
	s.events.PublishSessionsRevoked(ctx, revokedSessionIDs)
	return nil
}

// authorizePasswordChange reports a wrong password as a field error, because a 401 would end the app's session.
func (s *Service) authorizePasswordChange(ctx context.Context, session Session, currentPassword *string) error {
	stored, err := findSession(s.db.WithContext(ctx), session.ID)
	if err != nil {
		return err
	}
	isRecentCodeSignIn := stored.StartedWithCode && time.Since(stored.CreatedAt) < passwordResetPeriod
	if session.User.PasswordHash == nil || isRecentCodeSignIn {
		return nil
	}
	if currentPassword == nil {
		return apperror.InvalidField("currentPassword", api.FieldErrorCodeRequired, "currentPassword is missing")
	}
	err = s.verifyPassword(ctx, *session.User.Email, session.User.PasswordHash, *currentPassword)
	if errors.Is(err, errInvalidCredentials) {
		return apperror.InvalidField("currentPassword", api.FieldErrorCodeInvalid, "currentPassword is wrong")
	}
	return err
}

// verifyPassword counts the attempt before comparing, so that concurrent guesses cannot exceed the limit.
func (s *Service) verifyPassword(ctx context.Context, email string, passwordHash *string, password string) error {
	db, subject := s.db.WithContext(ctx), s.hashEmail(email)
	if err := passwordAttemptAction.Consume(db, subject); err != nil {
		return err
	}
	err := bcrypt.CompareHashAndPassword([]byte(*cmp.Or(passwordHash, &s.dummyPasswordHash)), []byte(password))
	if err != nil || len(password) > maxPasswordBytes {
		return errInvalidCredentials
	}
	return passwordAttemptAction.Reset(db, subject)
}

func (s *Service) hashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.bcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

func findSession(db *gorm.DB, sessionID uuid.UUID) (model.Session, error) {
	var session model.Session
	err := db.Take(&session, "id = ?", sessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.Session{}, errInvalidSession
	}
	if err != nil {
		return model.Session{}, fmt.Errorf("find session %s: %w", sessionID, err)
	}
	return session, nil
}
