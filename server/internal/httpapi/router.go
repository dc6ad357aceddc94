// Package httpapi serves the operations of api/openapi.yaml. Its handlers only map requests and
// responses; the rules live in the feature packages.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
	"gorm.io/gorm"

	"peaberry/api"
	"peaberry/internal/account"
	"peaberry/internal/auth"
	"peaberry/internal/config"
	"peaberry/internal/event"
	"peaberry/internal/media"
	"peaberry/internal/ocr"
	"peaberry/internal/ratelimit"
	"peaberry/internal/realtime"
)

const corsMaxAgeSeconds = 7200

// Dependencies holds the resources and services that the handlers share.
type Dependencies struct {
	Config      config.Config
	Logger      *slog.Logger
	DB          *gorm.DB
	Events      *event.Bus
	Hub         *realtime.Hub
	AuthLimiter *ratelimit.IPLimiter
	Auth        *auth.Service
	Accounts    *account.Service
	Media       *media.Service
	OCR         *ocr.Engine
}

// handlers implements api.StrictServerInterface with one embedded struct per area.
type handlers struct {
	systemHandlers
	authHandlers
	accountHandlers
	mediaHandlers
	logbookHandlers
	scanHandlers
	communityHandlers
}

func newHandlers(deps Dependencies) handlers {
	return handlers{
		systemHandlers:    newSystemHandlers(deps),
		authHandlers:      newAuthHandlers(deps),
		accountHandlers:   newAccountHandlers(deps),
		mediaHandlers:     newMediaHandlers(deps),
		logbookHandlers:   newLogbookHandlers(deps),
		scanHandlers:      newScanHandlers(deps),
		communityHandlers: newCommunityHandlers(deps),
	}
}

// NewRouter returns the handler of the whole API.
func NewRouter(deps Dependencies) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	router := echo.New()
	router.Logger = deps.Logger
	router.IPExtractor = newIPExtractor(deps.Config.TrustedProxies)
	router.HTTPErrorHandler = writeError

	router.Use(logRequests(deps.Logger), middleware.RecoverWithConfig(middleware.RecoverConfig{DisableStackAll: true}))
	router.Use(middleware.Secure(), disableCaching)
	if origins := deps.Config.CORSAllowedOrigins; len(origins) > 0 {
		allowOrigins, err := middleware.CORSConfig{
			AllowOrigins:  origins,
			ExposeHeaders: []string{echo.HeaderRetryAfter, echo.HeaderXRequestID},
			MaxAge:        corsMaxAgeSeconds,
		}.ToMiddleware()
		if err != nil {
			return nil, fmt.Errorf("parse CORS_ALLOWED_ORIGINS: %w", err)
		}
		router.Use(allowOrigins)
	}
	router.Use(resolveOperation(operations), limitRequest(deps.AuthLimiter), requireSession(deps.Auth), validateRequest)

	api.RegisterHandlers(router, api.NewStrictHandler(newHandlers(deps), nil))
	return router, nil
}
