// Package auth creates accounts and sessions, from a password or a one-time code.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"peaberry/internal/event"
	"peaberry/internal/mail"
)

// Options holds what a Service depends on.
type Options struct {
	DB     *gorm.DB
	Events *event.Bus
	Mail   *mail.Sender
	// EnqueueCodeMail schedules a call of Service.SendCode.
	EnqueueCodeMail func(ctx context.Context, codeID uuid.UUID) error
	// Secret signs tokens and keys the hashes of codes and addresses.
	Secret     string
	BcryptCost int
}

// Service authenticates users.
type Service struct {
	db              *gorm.DB
	events          *event.Bus
	mail            *mail.Sender
	enqueueCodeMail func(ctx context.Context, codeID uuid.UUID) error
	secret          []byte
	bcryptCost      int
	// dummyPasswordHash makes a sign-in to an unknown address take as long as one to a known address.
	dummyPasswordHash string
}

// NewService returns a Service.
func NewService(options Options) (*Service, error) {
	dummyPasswordHash, err := bcrypt.GenerateFromPassword([]byte(rand.Text()), options.BcryptCost)
	if err != nil {
		return nil, fmt.Errorf("hash dummy password: %w", err)
	}
	return &Service{
		db:                options.DB,
		events:            options.Events,
		mail:              options.Mail,
		enqueueCodeMail:   options.EnqueueCodeMail,
		secret:            []byte(options.Secret),
		bcryptCost:        options.BcryptCost,
		dummyPasswordHash: string(dummyPasswordHash),
	}, nil
}

// computeHMAC prefixes value with purpose, so that a digest for one purpose is useless for another.
func (s *Service) computeHMAC(purpose, value string) []byte {
	digest := hmac.New(sha256.New, s.secret)
	digest.Write([]byte(purpose + ":" + value))
	return digest.Sum(nil)
}

// hashEmail returns the rate limit subject of an address. Limits therefore outlast a deleted
// account without retaining its address.
func (s *Service) hashEmail(email string) string {
	return hex.EncodeToString(s.computeHMAC("email", email))
}
