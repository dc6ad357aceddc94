package httpapi

import (
	"fmt"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/routers"
	"github.com/labstack/echo/v5"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/media"
)

const (
	maxJSONBodyBytes = 256 << 10
	// maxSyncBodyBytes fits a full batch of the longest notes, written as JSON escapes.
	maxSyncBodyBytes   = 6 << 20
	maxUploadBodyBytes = media.MaxImageBytes + 64<<10
)

var echoPathReplacer = strings.NewReplacer("{", ":", "}", "")

// operation is an entry of the OpenAPI file, which tells the middleware how to treat a request.
type operation struct {
	route *routers.Route
}

// operationKey identifies an operation by its method and its path in Echo's syntax.
type operationKey struct {
	method, path string
}

var loadOperations = sync.OnceValues(func() (map[operationKey]operation, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI file: %w", err)
	}
	// requireSession enforces this requirement, so the validator must not.
	spec.Security = nil

	operations := make(map[operationKey]operation)
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			route := &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: definition}
			operations[operationKey{method, echoPathReplacer.Replace(path)}] = operation{route}
		}
	}
	return operations, nil
})

// resolveOperation refuses every request that the OpenAPI file does not describe.
func resolveOperation(operations map[operationKey]operation) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			operation, exists := operations[operationKey{c.Request().Method, c.Path()}]
			if !exists {
				return apperror.NotFound("operation")
			}
			getRequestState(c.Request().Context()).operation = operation
			return next(c)
		}
	}
}

// isPublic reports whether the operation declares `security: []`.
func (o operation) isPublic() bool {
	security := o.route.Operation.Security
	return security != nil && len(*security) == 0
}

// isSignIn reports whether a guest can use the operation to try credentials or cause mail.
func (o operation) isSignIn() bool {
	return o.isPublic() && slices.Contains(o.route.Operation.Tags, "auth")
}

func (o operation) isUpload() bool {
	body := o.route.Operation.RequestBody
	return body != nil && body.Value.Content[echo.MIMEMultipartForm] != nil
}

// isStream reports whether the response may outlast requestTimeout.
func (o operation) isStream() bool {
	return o.route.Path == "/export"
}

func (o operation) getMaxBodyBytes() int64 {
	switch {
	case o.isUpload():
		return maxUploadBodyBytes
	case o.route.Path == "/brews/sync":
		return maxSyncBodyBytes
	default:
		return maxJSONBodyBytes
	}
}
