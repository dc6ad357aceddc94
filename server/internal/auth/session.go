package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/model"
)

const sessionLifetime = 90 * 24 * time.Hour

var errInvalidSession = apperror.New(api.ErrorCodeUnauthenticated, "session token is missing, invalid, expired or revoked")

// Session is an authenticated session with its user as currently stored.
type Session struct {
	ID   uuid.UUID
	User model.User
}

// Grant is the result of a sign-up or sign-in.
type Grant struct {
	Token string
	User  model.User
	// PasswordCleared reports that a code sign-in removed the password of an unverified account.
	PasswordCleared bool
}

// Authenticate returns the session of token. It reads the session and its user on every call, so
// a revocation or a role change applies at once.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired())
	if err != nil {
		return Session{}, errInvalidSession
	}
	var session Session
	if session.ID, err = uuid.Parse(claims.ID); err != nil {
		return Session{}, errInvalidSession
	}

	err = s.db.WithContext(ctx).
		Take(&session.User, "id = (SELECT user_id FROM sessions WHERE id = ? AND expires_at > now())", session.ID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Session{}, errInvalidSession
	}
	if err != nil {
		return Session{}, fmt.Errorf("find session %s: %w", session.ID, err)
	}
	return session, nil
}

// SignOut revokes a session and closes its sockets.
func (s *Service) SignOut(ctx context.Context, sessionID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Delete(&model.Session{}, "id = ?", sessionID).Error; err != nil {
		return fmt.Errorf("revoke session %s: %w", sessionID, err)
	}
	s.events.PublishSessionsRevoked(ctx, []uuid.UUID{sessionID})
	return nil
}

// RevokeSessions revokes every session of a user and returns their ids, which the caller
// publishes after commit.
func RevokeSessions(tx *gorm.DB, userID uuid.UUID) ([]uuid.UUID, error) {
	return revokeOtherSessions(tx, userID, uuid.Nil)
}

func revokeOtherSessions(tx *gorm.DB, userID, keptSessionID uuid.UUID) ([]uuid.UUID, error) {
	var sessionIDs []uuid.UUID
	err := tx.Raw("DELETE FROM sessions WHERE user_id = ? AND id <> ? RETURNING id", userID, keptSessionID).
		Scan(&sessionIDs).Error
	if err != nil {
		return nil, fmt.Errorf("revoke sessions of user %s: %w", userID, err)
	}
	return sessionIDs, nil
}

// PurgeExpired deletes expired sessions and one-time codes.
func (s *Service) PurgeExpired(ctx context.Context) error {
	for _, table := range []any{&model.Session{}, &model.SignInCode{}} {
		if err := s.db.WithContext(ctx).Delete(table, "expires_at <= now()").Error; err != nil {
			return fmt.Errorf("purge expired %T: %w", table, err)
		}
	}
	return nil
}

// signInMethod states how the user proved their identity.
type signInMethod int

const (
	passwordMethod signInMethod = iota
	codeMethod
)

func (s *Service) createSession(tx *gorm.DB, user model.User, method signInMethod) (Grant, error) {
	session := model.Session{
		ID:              uuid.New(),
		UserID:          user.ID,
		StartedWithCode: method == codeMethod,
		ExpiresAt:       time.Now().Add(sessionLifetime),
	}
	if err := tx.Create(&session).Error; err != nil {
		return Grant{}, fmt.Errorf("insert session of user %s: %w", user.ID, err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return Grant{}, fmt.Errorf("sign token of session %s: %w", session.ID, err)
	}
	return Grant{Token: token, User: user}, nil
}
