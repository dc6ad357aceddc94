package httpapi_test

import (
	"context"
	"encoding/json"
	"net/http"
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
	"peaberry/internal/config"
)

const (
	jsonType      = "application/json"
	multipartType = "multipart/form-data; boundary=b"
)

func setHeader(name, value string) api.RequestEditorFn {
	return func(_ context.Context, request *http.Request) error {
		request.Header.Set(name, value)
		return nil
	}
}

func TestMalformedRequestGetsClientErrorInTheCommonShape(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	tests := map[string]struct {
		method, path, contentType, body string
		status                          int
		code                            api.ErrorCode
	}{
		"unknown path":            {"GET", "/unknown", "", "", 404, api.ErrorCodeNotFound},
		"unknown method":          {"PUT", "/me", "", "", 404, api.ErrorCodeNotFound},
		"malformed id":            {"GET", "/posts/1", "", "", 400, api.ErrorCodeInvalidRequest},
		"missing parameter":       {"GET", "/handle-availability", "", "", 400, api.ErrorCodeInvalidRequest},
		"long parameter":          {"GET", "/discover?query=" + strings.Repeat("a", 201), "", "", 400, api.ErrorCodeValidationFailed},
		"NUL in path":             {"GET", "/media/a%00", "", "", 400, api.ErrorCodeInvalidRequest},
		"invalid UTF-8 in path":   {"GET", "/media/a%ff", "", "", 400, api.ErrorCodeInvalidRequest},
		"missing body":            {"PATCH", "/me", jsonType, "", 400, api.ErrorCodeInvalidRequest},
		"truncated JSON":          {"PATCH", "/me", jsonType, `{"handle":`, 400, api.ErrorCodeInvalidRequest},
		"JSON null":               {"PATCH", "/me", jsonType, `null`, 400, api.ErrorCodeInvalidRequest},
		"wrong content type":      {"PATCH", "/me", "text/plain", `{}`, 400, api.ErrorCodeInvalidRequest},
		"wrong field type":        {"PATCH", "/me", jsonType, `{"handle":1}`, 400, api.ErrorCodeValidationFailed},
		"NUL in field":            {"PATCH", "/me", jsonType, `{"avatarKey":"a\u0000"}`, 400, api.ErrorCodeInvalidRequest},
		"integer overflow":        {"POST", "/brews/sync", jsonType, `{"cursor":1e30}`, 400, api.ErrorCodeValidationFailed},
		"body over limit":         {"PATCH", "/me", jsonType, strings.Repeat(" ", 300_000), 413, api.ErrorCodeRequestTooLarge},
		"JSON as upload":          {"POST", "/media", jsonType, `{}`, 400, api.ErrorCodeInvalidRequest},
		"truncated upload":        {"POST", "/media", multipartType, "--b\r\n\r\ndata", 400, api.ErrorCodeInvalidRequest},
		"upload without an image": {"POST", "/media", multipartType, "--b--\r\n", 400, api.ErrorCodeValidationFailed},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			request := apitest.Must(http.NewRequestWithContext(t.Context(), test.method, server.URL+test.path, strings.NewReader(test.body)))
			request.Header.Set("Authorization", "Bearer "+user.Token)
			request.Header.Set("Content-Type", test.contentType)

			response, err := http.DefaultClient.Do(request)

			require.NoError(t, err)
			var body api.ErrorBody
			require.NoError(t, json.NewDecoder(response.Body).Decode(&body))
			require.NoError(t, response.Body.Close())
			assert.Equal(t, test.status, response.StatusCode)
			apitest.AssertErrorCode(t, test.code, &body)
		})
	}
}

func TestMissingPropertyIsReportedAsFieldError(t *testing.T) {
	t.Parallel()
	guest := apitest.NewServer(t).Guest

	response := apitest.Must(guest.SignUpWithBodyWithResponse(t.Context(), jsonType, strings.NewReader(`{"email":"a@example.com"}`)))

	apitest.AssertFieldError(t, "password", api.FieldErrorCodeRequired, response.JSONDefault)
}

func TestInternalErrorIsLoggedButNotRevealed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	server.DropTable(t, "brew_tombstones")

	response := apitest.Must(user.SyncLogbookWithResponse(t.Context(), api.SyncRequest{}))

	assert.JSONEq(t, `{"code": "internal_error", "message": "internal server error"}`, string(response.Body))
	assert.Contains(t, server.Log.String(), "brew_tombstones")
}

func TestRequestLogHoldsIDsButNoUserInput(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)

	response := apitest.Must(user.GetDiscoverWithResponse(t.Context(), &api.GetDiscoverParams{Segment: new(api.SearchSegment("gesha"))}))

	assert.Contains(t, server.Log.String(), `"request_id":"`+response.HTTPResponse.Header.Get("X-Request-Id")+`"`)
	assert.Contains(t, server.Log.String(), user.ID.String())
	for _, userInput := range []string{"gesha", user.Email, user.Handle, user.Token, apitest.Password} {
		assert.NotContains(t, server.Log.String(), userInput)
	}
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	t.Parallel()
	const previewOrigin = "http://preview.test"
	defaultServer := apitest.NewServer(t)
	previewServer := defaultServer.StartInstance(t, func(cfg *config.Config) { cfg.CORSAllowedOrigins = []string{previewOrigin} })
	getAllowedOrigin := func(server *apitest.Server, origin string) string {
		response := apitest.Must(server.Guest.GetLivenessWithResponse(t.Context(), setHeader("Origin", origin)))
		return response.HTTPResponse.Header.Get("Access-Control-Allow-Origin")
	}

	assert.Empty(t, getAllowedOrigin(defaultServer, previewOrigin))
	assert.Empty(t, getAllowedOrigin(previewServer, "http://other.test"))
	assert.Equal(t, previewOrigin, getAllowedOrigin(previewServer, previewOrigin))
}

func TestContactReturnsConfiguredAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := apitest.Must(server.CreateTestUser(t).GetContactWithResponse(t.Context()))

	assert.Equal(t, &api.Contact{Email: server.Config.ContactEmail}, response.JSON200)
}

func TestSignInIsRateLimitedPerClientIP(t *testing.T) {
	t.Parallel()
	loopback := []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	tests := map[string]struct {
		trustedProxies                        []netip.Prefix
		firstForwardedFor, secondForwardedFor string
		expected                              api.ErrorCode
	}{
		"untrusted header is ignored":   {nil, "192.0.2.1", "192.0.2.2", api.ErrorCodeRateLimited},
		"same client behind proxy":      {loopback, "192.0.2.1", "192.0.2.2, 192.0.2.1", api.ErrorCodeRateLimited},
		"same IPv6 network":             {loopback, "2001:db8::1", "2001:db8::2", api.ErrorCodeRateLimited},
		"different client behind proxy": {loopback, "192.0.2.1", "192.0.2.2", api.ErrorCodeInvalidCredentials},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			guest := apitest.NewServer(t, func(cfg *config.Config) {
				cfg.AuthRequestsPerIPPerHour, cfg.TrustedProxies = 1, test.trustedProxies
			}).Guest
			credentials := api.Credentials{Email: "maya@example.com", Password: apitest.Password}
			apitest.Must(guest.SignInWithResponse(t.Context(), credentials, setHeader("X-Forwarded-For", test.firstForwardedFor)))

			response := apitest.Must(guest.SignInWithResponse(t.Context(), credentials, setHeader("X-Forwarded-For", test.secondForwardedFor)))

			apitest.AssertErrorCode(t, test.expected, response.JSONDefault)
		})
	}
}
