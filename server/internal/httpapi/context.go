package httpapi

import (
	"context"
	"net/http"

	"peaberry/internal/auth"
	"peaberry/internal/model"
	"peaberry/internal/visibility"
)

type requestStateKey struct{}

// requestState is what the middleware has learned about a request. The first middleware creates it.
type requestState struct {
	request   *http.Request
	operation operation
	// session is the zero value in a public operation.
	session auth.Session
}

func getRequestState(ctx context.Context) *requestState {
	state, ok := ctx.Value(requestStateKey{}).(*requestState)
	if !ok {
		panic("httpapi: context has no requestState")
	}
	return state
}

// getHTTPRequest serves the handlers that need more than the generated request object, such as a
// WebSocket upgrade.
func getHTTPRequest(ctx context.Context) *http.Request {
	return getRequestState(ctx).request
}

func getSession(ctx context.Context) auth.Session {
	return getRequestState(ctx).session
}

func getUser(ctx context.Context) model.User {
	return getSession(ctx).User
}

func getViewer(ctx context.Context) visibility.Viewer {
	return visibility.NewViewer(getUser(ctx))
}
