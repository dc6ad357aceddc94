package httpapi

import (
	"cmp"
	"errors"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v5"

	"peaberry/api"
	"peaberry/internal/apperror"
)

var fieldErrorCodeBySchemaKeyword = map[string]api.FieldErrorCode{
	"required":  api.FieldErrorCodeRequired,
	"minItems":  api.FieldErrorCodeTooShort,
	"maxItems":  api.FieldErrorCodeTooLong,
	"maxLength": api.FieldErrorCodeTooLong,
}

// validateRequest checks the parameters and JSON body against the operation's schemas.
func validateRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		ctx := c.Request().Context()
		operation := getRequestState(ctx).operation
		pathParameters := make(map[string]string)
		for _, parameter := range c.PathValues() {
			pathParameters[parameter.Name] = parameter.Value
		}
		err := openapi3filter.ValidateRequest(ctx, &openapi3filter.RequestValidationInput{
			Request:    c.Request(),
			PathParams: pathParameters,
			Route:      operation.route,
			// readUploadForm checks an upload without the validator's copies of it.
			Options: &openapi3filter.Options{ExcludeRequestBody: operation.isUpload(), KeepValidatedValue: true},
		})
		if err != nil {
			return toValidationError(err)
		}
		return next(c)
	}
}

func toValidationError(err error) error {
	if limitError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(api.ErrorCodeRequestTooLarge, "request body exceeds %d bytes", limitError.Limit)
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return apperror.New(api.ErrorCodeInvalidRequest, "%v", err)
	}

	field := strings.Join(schemaError.JSONPointer(), ".")
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	if field == "" {
		return apperror.New(api.ErrorCodeInvalidRequest, "request body: %s", schemaError.Reason)
	}
	code := cmp.Or(fieldErrorCodeBySchemaKeyword[schemaError.SchemaField], api.FieldErrorCodeInvalid)
	return apperror.InvalidField(field, code, "%s: %s", field, schemaError.Reason)
}
