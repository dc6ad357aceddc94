package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v5"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/database"
)

var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:     http.StatusBadRequest,
	api.ErrorCodeValidationFailed:   http.StatusBadRequest,
	api.ErrorCodeImageInvalid:       http.StatusBadRequest,
	api.ErrorCodeUnauthenticated:    http.StatusUnauthorized,
	api.ErrorCodeInvalidCredentials: http.StatusUnauthorized,
	api.ErrorCodeInvalidCode:        http.StatusUnauthorized,
	api.ErrorCodeForbidden:          http.StatusForbidden,
	api.ErrorCodeHandleRequired:     http.StatusForbidden,
	api.ErrorCodeNotFound:           http.StatusNotFound,
	api.ErrorCodeEmailTaken:         http.StatusConflict,
	api.ErrorCodeHandleTaken:        http.StatusConflict,
	api.ErrorCodeConflict:           http.StatusConflict,
	api.ErrorCodeRequestTooLarge:    http.StatusRequestEntityTooLarge,
	api.ErrorCodeImageTooLarge:      http.StatusRequestEntityTooLarge,
	api.ErrorCodeImageTooManyPixels: http.StatusRequestEntityTooLarge,
	api.ErrorCodeRateLimited:        http.StatusTooManyRequests,
	api.ErrorCodeInternalError:      http.StatusInternalServerError,
	api.ErrorCodeRecognizerBusy:     http.StatusServiceUnavailable,
	api.ErrorCodeServiceUnavailable: http.StatusServiceUnavailable,
	api.ErrorCodeScanTimeout:        http.StatusGatewayTimeout,
}

// writeError responds to every failure with an api.ErrorBody.
func writeError(c *echo.Context, err error) {
	if isResponseStarted(c) {
		// Closing the connection is the only way left to tell the client that the body is incomplete.
		panic(http.ErrAbortHandler)
	}
	appError := toAppError(err)
	body := api.ErrorBody{Code: appError.Code, Message: appError.Message}
	if len(appError.Fields) > 0 {
		body.Fields = new([]api.FieldError(appError.Fields))
	}
	if appError.RetryAfter > 0 {
		c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	if err := c.JSON(statusByErrorCode[appError.Code], body); err != nil {
		c.Logger().Debug("write error response", "error", err)
	}
}

func isResponseStarted(c *echo.Context) bool {
	response, err := echo.UnwrapResponse(c.Response())
	return err == nil && response.Committed
}

func toAppError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	switch status := echo.StatusCode(err); {
	case status >= http.StatusBadRequest && status < http.StatusInternalServerError:
		// The generated code could not bind a parameter or the body.
		return apperror.New(api.ErrorCodeInvalidRequest, "%v", err)
	case errors.Is(err, http.ErrNotMultipart), errors.Is(err, http.ErrMissingBoundary):
		return apperror.New(api.ErrorCodeInvalidRequest, "Content-Type must be multipart/form-data with a boundary")
	case errors.Is(err, context.Canceled):
		return apperror.New(api.ErrorCodeInvalidRequest, "client closed the connection")
	case database.IsInvalidText(err):
		return apperror.New(api.ErrorCodeInvalidRequest, "text contains a NUL character or invalid UTF-8")
	case database.IsUnavailable(err), errors.Is(err, context.DeadlineExceeded):
		return apperror.Unavailable(err)
	default:
		return apperror.New(api.ErrorCodeInternalError, "internal server error")
	}
}
