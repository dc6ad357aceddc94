// Package apperror defines the errors that the API reports to clients. Any other error is
// internal: it is logged, and the client learns nothing about it.
package apperror

import (
	"fmt"
	"time"

	"peaberry/api"
)

const unavailableRetryAfter = 5 * time.Second

// Error is a failure with a stable code and a message that is safe to send to the client.
type Error struct {
	Code    api.ErrorCode
	Message string
	Fields  FieldErrors
	// RetryAfter, when positive, is sent as the Retry-After header.
	RetryAfter time.Duration
	// Cause is logged and never sent.
	Cause error
}

func (e *Error) Error() string {
	if e.Cause == nil {
		return e.Message
	}
	return e.Message + ": " + e.Cause.Error()
}

func (e *Error) Unwrap() error {
	return e.Cause
}

// New returns an Error with a formatted message.
func New(code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NotFound reports a resource, such as "post", that does not exist or that the viewer may not read.
func NotFound(resource string) *Error {
	return New(api.ErrorCodeNotFound, "%s not found", resource)
}

// Unavailable reports that a service which the request needs is unreachable.
func Unavailable(cause error) *Error {
	return &Error{
		Code:       api.ErrorCodeServiceUnavailable,
		Message:    "a required service is unavailable",
		RetryAfter: unavailableRetryAfter,
		Cause:      cause,
	}
}

// InvalidField returns a validation error for one field.
func InvalidField(field string, code api.FieldErrorCode, format string, arguments ...any) error {
	var fieldErrors FieldErrors
	fieldErrors.Add(field, code, format, arguments...)
	return fieldErrors.Err()
}
