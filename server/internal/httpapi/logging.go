package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"
)

// logRequests gives each request an id and its requestState, and logs one line for it. The line
// holds the route pattern, not the URL, and the text of server errors only: URLs and validation
// messages can quote user input.
func logRequests(logger *slog.Logger) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			startedAt, requestID := time.Now(), uuid.NewString()
			c.Response().Header().Set(echo.HeaderXRequestID, requestID)
			state := &requestState{request: c.Request()}
			ctx := context.WithValue(c.Request().Context(), requestStateKey{}, state)
			c.SetRequest(c.Request().WithContext(ctx))

			err := next(c)

			attributes := []slog.Attr{
				slog.String("request_id", requestID),
				slog.String("method", c.Request().Method),
				slog.String("route", c.Path()),
				slog.Int64("duration_ms", time.Since(startedAt).Milliseconds()),
			}
			if userID := state.session.User.ID; userID != uuid.Nil {
				attributes = append(attributes, slog.Any("user_id", userID))
			}
			level, outcome := describeOutcome(c, err)
			logger.LogAttrs(ctx, level, "request", append(attributes, outcome...)...)
			return err
		}
	}
}

func describeOutcome(c *echo.Context, err error) (slog.Level, []slog.Attr) {
	_, sentStatus := echo.ResolveResponseStatus(c.Response(), nil)
	if err == nil {
		return slog.LevelInfo, []slog.Attr{slog.Int("status", sentStatus)}
	}
	if isResponseStarted(c) {
		// Usually the client disconnected during a download.
		return slog.LevelWarn, []slog.Attr{slog.Int("status", sentStatus), slog.Any("error", err)}
	}
	code := toAppError(err).Code
	status := statusByErrorCode[code]
	attributes := []slog.Attr{slog.Int("status", status), slog.Any("code", code)}
	if status < http.StatusInternalServerError {
		return slog.LevelInfo, attributes
	}
	return slog.LevelError, append(attributes, slog.Any("error", err))
}
