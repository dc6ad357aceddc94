package auth

import (
	"net/mail"
	"strings"
	"unicode/utf8"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/text"
)

const (
	// maxEmailBytes is the longest address that SMTP can carry.
	maxEmailBytes     = 254
	minPasswordLength = 8
	// maxPasswordBytes is the longest input that bcrypt reads.
	maxPasswordBytes = 72
)

// parseEmail returns the normalized address, and records an error unless it is a bare, valid one.
func parseEmail(fields *apperror.FieldErrors, value string) string {
	email := text.NormalizeEmail(value)
	switch {
	case email == "":
		fields.Add("email", api.FieldErrorCodeRequired, "email is empty")
	case len(email) > maxEmailBytes:
		fields.Add("email", api.FieldErrorCodeTooLong, "email size %d exceeds maxEmailBytes %d", len(email), maxEmailBytes)
	case !isBareAddress(email):
		fields.Add("email", api.FieldErrorCodeInvalid, "email is not a valid address")
	}
	return email
}

func isBareAddress(email string) bool {
	parsed, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	return err == nil && parsed.Address == email && strings.Contains(domain, ".")
}

// checkPassword does not trim: whitespace is part of a password.
func checkPassword(fields *apperror.FieldErrors, field, password string) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		fields.Add(field, api.FieldErrorCodeTooShort, "%s has fewer than %d characters", field, minPasswordLength)
	}
	if len(password) > maxPasswordBytes {
		fields.Add(field, api.FieldErrorCodeTooLong, "%s exceeds maxPasswordBytes %d", field, maxPasswordBytes)
	}
}

func parseCredentials(rawEmail, password string) (email string, err error) {
	var fields apperror.FieldErrors
	email = parseEmail(&fields, rawEmail)
	checkPassword(&fields, "password", password)
	return email, fields.Err()
}
