package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
	"peaberry/internal/config"
)

const (
	email           = "maya@example.com"
	wrongCode       = "1234567"
	maxCodeAttempts = 5
)

// mailServer is a server whose worker delivers to a mailbox.
type mailServer struct {
	*apitest.Server
	mailbox *apitest.Mailbox
}

func newMailServer(t *testing.T) mailServer {
	mailbox := apitest.NewMailbox(t)
	server := apitest.NewServer(t, mailbox.Configure)
	server.StartWorker(t)
	return mailServer{Server: server, mailbox: mailbox}
}

func requestCode(t *testing.T, server *apitest.Server, email string) *api.RequestCodeResponse {
	return apitest.Must(server.Guest.RequestCodeWithResponse(t.Context(), api.CodeRequest{Email: email}))
}

func verifyCode(t *testing.T, server *apitest.Server, email, code string) *api.VerifyCodeResponse {
	return apitest.Must(server.Guest.VerifyCodeWithResponse(t.Context(), api.CodeVerification{Email: email, Code: code}))
}

func (s mailServer) obtainCode(t *testing.T, email string) string {
	require.Equal(t, http.StatusNoContent, requestCode(t, s.Server, email).StatusCode())
	return s.mailbox.ReceiveCode(t, email)
}

func (s mailServer) signInWithCode(t *testing.T, email string) *api.Session {
	session := verifyCode(t, s.Server, email, s.obtainCode(t, email)).JSON200
	require.NotNil(t, session)
	return session
}

func (s mailServer) submitWrongCodes(t *testing.T, count int) {
	for range count {
		apitest.AssertErrorCode(t, api.ErrorCodeInvalidCode, verifyCode(t, s.Server, email, wrongCode).JSONDefault)
	}
}

func TestCodeSignInCreatesAccountWithoutPassword(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)

	session := server.signInWithCode(t, email)

	assert.Equal(t, email, session.User.Email)
	assert.False(t, session.User.HasPassword)
	assert.False(t, session.PasswordCleared)
}

func TestRequestCodeRespondsIdenticallyToKnownAndUnknownEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)

	assert.Equal(t, http.StatusNoContent, requestCode(t, server, user.Email).StatusCode())
	assert.Equal(t, http.StatusNoContent, requestCode(t, server, "unknown@example.com").StatusCode())
}

func TestRequestCodeIsRateLimitedPerEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 10 {
		requestCode(t, server, email)
	}

	apitest.AssertErrorCode(t, api.ErrorCodeRateLimited, requestCode(t, server, email).JSONDefault)
	assert.Equal(t, http.StatusNoContent, requestCode(t, server, "other@example.com").StatusCode())
}

func TestCodeIsSingleUse(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	code := server.obtainCode(t, email)
	require.Equal(t, http.StatusOK, verifyCode(t, server.Server, email, code).StatusCode())

	response := verifyCode(t, server.Server, email, code)

	apitest.AssertErrorCode(t, api.ErrorCodeInvalidCode, response.JSONDefault)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	code := server.obtainCode(t, email)
	server.Exec(t, "UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'")

	response := verifyCode(t, server.Server, email, code)

	apitest.AssertErrorCode(t, api.ErrorCodeInvalidCode, response.JSONDefault)
}

func TestCodeIsRefusedForAnotherEmail(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	code := server.obtainCode(t, email)

	response := verifyCode(t, server.Server, "other@example.com", code)

	apitest.AssertErrorCode(t, api.ErrorCodeInvalidCode, response.JSONDefault)
}

func TestCodeIsAcceptedOnTheFifthAttempt(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	code := server.obtainCode(t, email)
	server.submitWrongCodes(t, maxCodeAttempts-1)

	assert.Equal(t, http.StatusOK, verifyCode(t, server.Server, email, code).StatusCode())
}

func TestCodeIsRefusedOnTheSixthAttempt(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	code := server.obtainCode(t, email)
	server.submitWrongCodes(t, maxCodeAttempts)

	apitest.AssertErrorCode(t, api.ErrorCodeInvalidCode, verifyCode(t, server.Server, email, code).JSONDefault)
}

func TestNewRequestInvalidatesThePreviousCode(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	previousCode := server.obtainCode(t, email)

	requestCode(t, server.Server, email)

	apitest.AssertErrorCode(t, api.ErrorCodeInvalidCode, verifyCode(t, server.Server, email, previousCode).JSONDefault)
}

func TestNewCodeAllowsNewAttempts(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	server.obtainCode(t, email)
	server.submitWrongCodes(t, maxCodeAttempts)

	response := verifyCode(t, server.Server, email, server.obtainCode(t, email))

	assert.Equal(t, http.StatusOK, response.StatusCode())
}

func TestNewCodeDoesNotResetTheDailyFailureLimit(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	server.submitWrongCodes(t, 20)

	response := verifyCode(t, server.Server, email, server.obtainCode(t, email))

	apitest.AssertErrorCode(t, api.ErrorCodeRateLimited, response.JSONDefault)
}

func TestEmptyCodeIsRefusedBeforeTheMailIsSent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	requestCode(t, server, email)

	apitest.AssertErrorCode(t, api.ErrorCodeInvalidCode, verifyCode(t, server, email, "").JSONDefault)
}

func TestStoredCodeHashDependsOnTheSecret(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	code := server.obtainCode(t, email)
	otherSecretServer := server.StartInstance(t, func(cfg *config.Config) { cfg.JWTSecret += "x" })

	response := verifyCode(t, otherSecretServer, email, code)

	apitest.AssertErrorCode(t, api.ErrorCodeInvalidCode, response.JSONDefault)
}

func TestFirstCodeSignInClearsThePassword(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	user := server.CreateTestUser(t)

	session := server.signInWithCode(t, user.Email)

	assert.Equal(t, user.ID, session.User.ID)
	assert.True(t, session.PasswordCleared)
	assert.Equal(t, http.StatusUnauthorized, signIn(t, server.Server, user.Email, apitest.Password).StatusCode())
}

func TestFirstCodeSignInRevokesEarlierSessions(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	user := server.CreateTestUser(t)

	server.signInWithCode(t, user.Email)

	assert.False(t, user.IsSignedIn(t))
}

func TestFirstCodeSignInClosesSocketsOfEarlierSessions(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	user := server.CreateTestUser(t)
	socket := server.OpenSocket(t, user)

	server.signInWithCode(t, user.Email)

	assert.Equal(t, closeUnauthenticated, socket.ReceiveCloseCode(t))
}

func TestLaterCodeSignInKeepsPasswordAndSessions(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	user := apitest.NewUser(t, server.URL, server.signInWithCode(t, email))
	setPassword(t, user, nil)

	session := server.signInWithCode(t, email)

	assert.True(t, session.User.HasPassword)
	assert.True(t, user.IsSignedIn(t))
}

func TestRecentCodeSignInReplacesForgottenPassword(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	user := server.CreateTestUser(t)
	server.Exec(t, "UPDATE users SET email_verified_at = now()")
	codeSession := apitest.NewUser(t, server.URL, server.signInWithCode(t, user.Email))

	setPassword(t, codeSession, nil)

	assert.Equal(t, http.StatusOK, signIn(t, server.Server, user.Email, newPassword).StatusCode())
}

func TestCodeSessionNeedsCurrentPasswordAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	user := apitest.NewUser(t, server.URL, server.signInWithCode(t, email))
	setPassword(t, user, nil)
	server.Exec(t, "UPDATE sessions SET created_at = created_at - interval '15 minutes'")

	response := setPassword(t, user, nil)

	apitest.AssertFieldError(t, "currentPassword", api.FieldErrorCodeRequired, response.JSONDefault)
}

func TestWorkerNeitherMailsNorKeepsExpiredCode(t *testing.T) {
	t.Parallel()
	mailbox := apitest.NewMailbox(t)
	server := apitest.NewServer(t, mailbox.Configure)
	requestCode(t, server, email)
	server.Exec(t, "UPDATE sign_in_codes SET expires_at = now()")

	server.RunCleanup(t)
	server.Log.WaitForText(t, `"msg":"job done","type":"code_mail"`)

	assert.Zero(t, mailbox.CountMessages())
	assert.Zero(t, server.CountRows(t, "sign_in_codes"))
}
