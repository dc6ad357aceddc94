package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/database"
	"peaberry/internal/model"
	"peaberry/internal/ratelimit"
	"peaberry/internal/text"
)

const (
	codeLifetime    = 10 * time.Minute
	codeValueCount  = 1_000_000
	maxCodeAttempts = 5
)

var (
	codeRequestAction = ratelimit.Action{Name: "code_request", Window: ratelimit.Window{Limit: 10, Duration: time.Hour}}
	// codeAttemptAction spans codes, so requesting a new one allows no further guesses.
	codeAttemptAction = ratelimit.Action{Name: "code_attempt", Window: ratelimit.Window{Limit: 20, Duration: 24 * time.Hour}}

	errInvalidCode = apperror.New(api.ErrorCodeInvalidCode, "code is wrong, expired or already used")
)

// RequestCode replaces the address's one-time code and schedules its mail. It never reads the
// users table, so known and unknown addresses are indistinguishable.
func (s *Service) RequestCode(ctx context.Context, rawEmail string) error {
	var fields apperror.FieldErrors
	email := parseEmail(&fields, rawEmail)
	if err := fields.Err(); err != nil {
		return err
	}
	db := s.db.WithContext(ctx)
	if err := codeRequestAction.Consume(db, s.hashEmail(email)); err != nil {
		return err
	}
	code := model.SignInCode{ID: uuid.New(), Email: email, ExpiresAt: time.Now().Add(codeLifetime)}
	replaceCode := clause.OnConflict{
		Columns:   []clause.Column{{Name: "email"}},
		DoUpdates: clause.AssignmentColumns([]string{"id", "code_hash", "attempt_count", "expires_at"}),
	}
	if err := db.Clauses(replaceCode).Create(&code).Error; err != nil {
		return fmt.Errorf("insert sign-in code: %w", err)
	}
	if err := s.enqueueCodeMail(ctx, code.ID); err != nil {
		return apperror.Unavailable(err)
	}
	return nil
}

// SendCode generates the digits of a requested code and mails them. Generating them here keeps
// them out of the job's payload. It does nothing for a code that expired, was used or was replaced.
func (s *Service) SendCode(ctx context.Context, codeID uuid.UUID) error {
	value, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	digits := fmt.Sprintf("%06d", value)

	var code model.SignInCode
	result := s.db.WithContext(ctx).Model(&code).Clauses(clause.Returning{}).
		Where("id = ? AND expires_at > now()", codeID).Update("code_hash", s.hashCode(codeID, digits))
	if result.Error != nil {
		return fmt.Errorf("store hash of code %s: %w", codeID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	return s.mail.SendSignInCode(ctx, code.Email, digits, codeLifetime)
}

// VerifyCode signs in with a one-time code, creating the account if the address has none.
func (s *Service) VerifyCode(ctx context.Context, rawEmail, digits string) (Grant, error) {
	var fields apperror.FieldErrors
	email := parseEmail(&fields, rawEmail)
	if err := fields.Err(); err != nil {
		return Grant{}, err
	}
	codeID, err := s.checkCode(ctx, email, text.Trim(digits))
	if err != nil {
		return Grant{}, err
	}

	var grant Grant
	var revokedSessionIDs []uuid.UUID
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := lockOrCreateUser(tx, email)
		if err != nil {
			return err
		}
		if err := s.consumeCode(tx, codeID, email); err != nil {
			return err
		}
		hadPassword := user.PasswordHash != nil
		if user.EmailVerifiedAt == nil {
			if revokedSessionIDs, err = markEmailVerified(tx, &user); err != nil {
				return err
			}
		}
		grant, err = s.createSession(tx, user, codeMethod)
		grant.PasswordCleared = hadPassword && user.PasswordHash == nil
		return err
	})
	if err != nil {
		return Grant{}, err
	}
	s.events.PublishSessionsRevoked(ctx, revokedSessionIDs)
	return grant, nil
}

// checkCode commits the attempt before comparing, so that concurrent guesses cannot exceed the limits.
func (s *Service) checkCode(ctx context.Context, email, digits string) (codeID uuid.UUID, err error) {
	db := s.db.WithContext(ctx)
	if err := codeAttemptAction.Consume(db, s.hashEmail(email)); err != nil {
		return uuid.Nil, err
	}
	var code model.SignInCode
	err = db.Model(&code).Clauses(clause.Returning{}).
		Where("email = ? AND expires_at > now() AND attempt_count < ?", email, maxCodeAttempts).
		Update("attempt_count", gorm.Expr("attempt_count + 1")).Error
	if err != nil {
		return uuid.Nil, fmt.Errorf("count code attempt: %w", err)
	}
	if !hmac.Equal(code.CodeHash, s.hashCode(code.ID, digits)) {
		return uuid.Nil, errInvalidCode
	}
	return code.ID, nil
}

func (s *Service) consumeCode(tx *gorm.DB, codeID uuid.UUID, email string) error {
	result := tx.Delete(&model.SignInCode{}, "id = ?", codeID)
	if result.Error != nil {
		return fmt.Errorf("delete code %s: %w", codeID, result.Error)
	}
	if result.RowsAffected == 0 {
		return errInvalidCode
	}
	return codeAttemptAction.Reset(tx, s.hashEmail(email))
}

func (s *Service) hashCode(codeID uuid.UUID, digits string) []byte {
	return s.computeHMAC("code", codeID.String()+digits)
}

func lockOrCreateUser(tx *gorm.DB, email string) (model.User, error) {
	err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.User{ID: uuid.New(), Email: &email}).Error
	if err != nil {
		return model.User{}, fmt.Errorf("insert user: %w", err)
	}
	var user model.User
	if err := tx.Clauses(database.ForNoKeyUpdate).Take(&user, "email = ?", email).Error; err != nil {
		return model.User{}, fmt.Errorf("lock user by email: %w", err)
	}
	return user, nil
}

// markEmailVerified also clears the password and revokes the sessions, because someone other than
// the address's owner may have signed up with it.
func markEmailVerified(tx *gorm.DB, user *model.User) (revokedSessionIDs []uuid.UUID, err error) {
	user.EmailVerifiedAt, user.PasswordHash = new(time.Now()), nil
	if err := tx.Select("email_verified_at", "password_hash").Updates(user).Error; err != nil {
		return nil, fmt.Errorf("verify email of user %s: %w", user.ID, err)
	}
	return RevokeSessions(tx, user.ID)
}
