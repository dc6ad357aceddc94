package auth_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
)

const (
	wrongPassword        = "wrong password"
	newPassword          = "a new password"
	maxPasswordFailures  = 10
	closeUnauthenticated = 4401
)

func signUp(t *testing.T, server *apitest.Server, email, password string) *api.SignUpResponse {
	return apitest.Must(server.Guest.SignUpWithResponse(t.Context(), api.Credentials{Email: email, Password: password}))
}

func signIn(t *testing.T, server *apitest.Server, email, password string) *api.SignInResponse {
	return apitest.Must(server.Guest.SignInWithResponse(t.Context(), api.Credentials{Email: email, Password: password}))
}

func setPassword(t *testing.T, user *apitest.User, currentPassword *string) *api.SetPasswordResponse {
	update := api.PasswordUpdate{CurrentPassword: currentPassword, NewPassword: newPassword}
	return apitest.Must(user.SetPasswordWithResponse(t.Context(), update))
}

func TestSignUpCreatesPrivateAccountWithoutHandle(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	session := signUp(t, server, "maya@example.com", apitest.Password).JSON200

	require.NotNil(t, session)
	assert.Equal(t, api.User{
		ID:                session.User.ID,
		CreatedAt:         session.User.CreatedAt,
		Email:             "maya@example.com",
		Role:              api.RoleUser,
		DefaultVisibility: api.VisibilityPrivate,
		HasPassword:       true,
	}, session.User)
}

func TestSignUpRefusesRegisteredEmailInAnotherSpelling(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUp(t, server, "maya@example.com", apitest.Password)

	response := signUp(t, server, " Maya@Example.COM ", apitest.Password)

	apitest.AssertErrorCode(t, api.ErrorCodeEmailTaken, response.JSONDefault)
}

func TestSignUpAndSignInRefuseInvalidCredentials(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := map[string]struct {
		email, password, field string
		code                   api.FieldErrorCode
	}{
		"blank email":                {" ", apitest.Password, "email", api.FieldErrorCodeRequired},
		"email without domain":       {"maya", apitest.Password, "email", api.FieldErrorCodeInvalid},
		"email with display name":    {"Maya <maya@example.com>", apitest.Password, "email", api.FieldErrorCodeInvalid},
		"email with a second header": {"a@example.com\r\nBcc: b@example.com", apitest.Password, "email", api.FieldErrorCodeInvalid},
		"email with NUL":             {"a\x00@example.com", apitest.Password, "email", api.FieldErrorCodeInvalid},
		"email of 255 bytes":         {strings.Repeat("a", 243) + "@example.com", apitest.Password, "email", api.FieldErrorCodeTooLong},
		"password of 7 characters":   {"a@example.com", "ééééééé", "password", api.FieldErrorCodeTooShort},
		"password of 73 bytes":       {"a@example.com", strings.Repeat("é", 36) + "a", "password", api.FieldErrorCodeTooLong},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			apitest.AssertFieldError(t, test.field, test.code, signUp(t, server, test.email, test.password).JSONDefault)
			apitest.AssertFieldError(t, test.field, test.code, signIn(t, server, test.email, test.password).JSONDefault)
		})
	}
}

func TestSignUpAcceptsPasswordsAtTheLimits(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, http.StatusOK, signUp(t, server, "a@example.com", strings.Repeat("a", 8)).StatusCode())
	assert.Equal(t, http.StatusOK, signUp(t, server, "b@example.com", strings.Repeat("é", 36)).StatusCode())
}

func TestSignInIgnoresCaseAndWhitespaceOfEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)

	session := signIn(t, server, " "+strings.ToUpper(user.Email), apitest.Password).JSON200

	require.NotNil(t, session)
	assert.Equal(t, user.ID, session.User.ID)
}

func TestSignInRespondsIdenticallyToWrongPasswordAndUnknownEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)

	known := signIn(t, server, user.Email, wrongPassword)
	unknown := signIn(t, server, "unknown@example.com", wrongPassword)

	apitest.AssertErrorCode(t, api.ErrorCodeInvalidCredentials, known.JSONDefault)
	assert.Equal(t, http.StatusUnauthorized, unknown.StatusCode())
	assert.Equal(t, known.Body, unknown.Body)
}

func TestSignInIsRateLimitedAfterTenFailures(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	for range maxPasswordFailures {
		signIn(t, server, user.Email, wrongPassword)
	}

	response := signIn(t, server, user.Email, apitest.Password)

	apitest.AssertErrorCode(t, api.ErrorCodeRateLimited, response.JSONDefault)
	assert.NotEmpty(t, response.HTTPResponse.Header.Get("Retry-After"))
}

func TestSignInLimitHoldsForConcurrentGuessesAtUnknownEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	var comparedCount atomic.Int32
	var guesses sync.WaitGroup

	for range 2 * maxPasswordFailures {
		guesses.Go(func() {
			if signIn(t, server, "unknown@example.com", wrongPassword).StatusCode() == http.StatusUnauthorized {
				comparedCount.Add(1)
			}
		})
	}
	guesses.Wait()

	assert.EqualValues(t, maxPasswordFailures, comparedCount.Load())
}

func TestSuccessfulSignInsAreNotRateLimited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	for range maxPasswordFailures {
		server.StartSession(t, user)
	}

	assert.Equal(t, http.StatusOK, signIn(t, server, user.Email, apitest.Password).StatusCode())
}

func TestSetPasswordReplacesThePassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)

	setPassword(t, user, new(apitest.Password))

	assert.Equal(t, http.StatusUnauthorized, signIn(t, server, user.Email, apitest.Password).StatusCode())
	assert.Equal(t, http.StatusOK, signIn(t, server, user.Email, newPassword).StatusCode())
}

func TestSetPasswordRevokesOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	otherDevice := server.StartSession(t, user)

	setPassword(t, user, new(apitest.Password))

	assert.True(t, user.IsSignedIn(t))
	assert.False(t, otherDevice.IsSignedIn(t))
}

func TestSetPasswordClosesSocketsOfOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	socket := server.OpenSocket(t, server.StartSession(t, user))

	setPassword(t, user, new(apitest.Password))

	assert.Equal(t, closeUnauthenticated, socket.ReceiveCloseCode(t))
}

func TestSetPasswordRequiresTheCurrentPassword(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)

	apitest.AssertFieldError(t, "currentPassword", api.FieldErrorCodeRequired, setPassword(t, user, nil).JSONDefault)
	apitest.AssertFieldError(t, "currentPassword", api.FieldErrorCodeInvalid, setPassword(t, user, new(wrongPassword)).JSONDefault)
}

func TestSetPasswordRefusesShortPassword(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	update := api.PasswordUpdate{CurrentPassword: new(apitest.Password), NewPassword: "short"}

	response := apitest.Must(user.SetPasswordWithResponse(t.Context(), update))

	apitest.AssertFieldError(t, "newPassword", api.FieldErrorCodeTooShort, response.JSONDefault)
}
