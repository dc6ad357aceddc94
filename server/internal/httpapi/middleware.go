package httpapi

import (
	"context"
	"net"
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/labstack/echo/v5"

	"peaberry/internal/auth"
	"peaberry/internal/ratelimit"
)

const requestTimeout = time.Minute

// disableCaching keeps private and removed content out of HTTP caches.
func disableCaching(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
		return next(c)
	}
}

// limitRequest bounds the rate, body size and duration of a request.
func limitRequest(authLimiter *ratelimit.IPLimiter) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			request := c.Request()
			operation := getRequestState(request.Context()).operation
			if operation.isSignIn() {
				if err := authLimiter.Consume(request.Context(), net.ParseIP(c.RealIP())); err != nil {
					return err
				}
			}
			request.Body = http.MaxBytesReader(c.Response(), request.Body, operation.getMaxBodyBytes())
			if !operation.isStream() {
				ctx, cancel := context.WithTimeout(request.Context(), requestTimeout)
				defer cancel()
				c.SetRequest(request.WithContext(ctx))
			}
			return next(c)
		}
	}
}

// requireSession authenticates every operation that is not public.
func requireSession(authService *auth.Service) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			ctx := c.Request().Context()
			state := getRequestState(ctx)
			if state.operation.isPublic() {
				return next(c)
			}
			session, err := authService.Authenticate(ctx, getBearerToken(c.Request()))
			if err != nil {
				return err
			}
			state.session = session
			return next(c)
		}
	}
}

func getBearerToken(request *http.Request) string {
	scheme, token, _ := strings.Cut(request.Header.Get(echo.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// newIPExtractor reads X-Forwarded-For only as far as trustedProxies wrote it.
func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   prefix.Addr().AsSlice(),
			Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}
