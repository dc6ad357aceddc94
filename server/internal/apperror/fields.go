package apperror

import (
	"fmt"
	"strings"

	"peaberry/api"
	"peaberry/internal/text"
)

// FieldErrors collects the invalid fields of one request or record. The zero value is ready to use.
type FieldErrors []api.FieldError

// Add records an error for field.
func (f *FieldErrors) Add(field string, code api.FieldErrorCode, format string, arguments ...any) {
	*f = append(*f, api.FieldError{Field: field, Code: code, Message: fmt.Sprintf(format, arguments...)})
}

// CheckText records an error unless value has 1 to maxLength characters after trimming and can be
// stored in PostgreSQL.
func (f *FieldErrors) CheckText(field, value string, maxLength int) {
	switch length := text.Length(value); {
	case length == 0:
		f.Add(field, api.FieldErrorCodeRequired, "%s is empty", field)
	case length > maxLength:
		f.Add(field, api.FieldErrorCodeTooLong, "%s length %d exceeds maximum %d", field, length, maxLength)
	case strings.ContainsRune(value, 0):
		f.Add(field, api.FieldErrorCodeInvalid, "%s contains a NUL character", field)
	}
}

// CheckOptionalText applies CheckText unless value is nil.
func (f *FieldErrors) CheckOptionalText(field string, value *string, maxLength int) {
	if value != nil {
		f.CheckText(field, *value, maxLength)
	}
}

// Err returns a validation error that holds the recorded fields, or nil when there are none.
func (f *FieldErrors) Err() error {
	if len(*f) == 0 {
		return nil
	}
	return &Error{Code: api.ErrorCodeValidationFailed, Message: (*f)[0].Message, Fields: *f}
}
