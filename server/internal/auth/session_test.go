package auth_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
)

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	otherDevice := server.StartSession(t, user)

	apitest.Must(user.SignOutWithResponse(t.Context()))

	assert.False(t, user.IsSignedIn(t))
	assert.True(t, otherDevice.IsSignedIn(t))
}

func TestExpiredSessionIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)

	server.Exec(t, "UPDATE sessions SET expires_at = now()")

	assert.False(t, user.IsSignedIn(t))
}

func TestInvalidTokenIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(server.CreateTestUser(t).Token, &claims)
	require.NoError(t, err)
	secret := []byte(server.Config.JWTSecret)
	signToken := func(method jwt.SigningMethod, key any, claims jwt.RegisteredClaims) string {
		return apitest.Must(jwt.NewWithClaims(method, claims).SignedString(key))
	}
	yesterday := jwt.NewNumericDate(time.Now().AddDate(0, 0, -1))
	tokens := map[string]string{
		"missing":         "",
		"malformed":       "not-a-token",
		"other secret":    signToken(jwt.SigningMethodHS256, append(secret, 'x'), claims),
		"other algorithm": signToken(jwt.SigningMethodHS512, secret, claims),
		"unsigned":        signToken(jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, claims),
		"without expiry":  signToken(jwt.SigningMethodHS256, secret, jwt.RegisteredClaims{ID: claims.ID}),
		"expired":         signToken(jwt.SigningMethodHS256, secret, jwt.RegisteredClaims{ID: claims.ID, ExpiresAt: yesterday}),
		"unknown session": signToken(jwt.SigningMethodHS256, secret, jwt.RegisteredClaims{ID: uuid.NewString(), ExpiresAt: claims.ExpiresAt}),
	}
	for name, token := range tokens {
		t.Run(name, func(t *testing.T) {
			response := apitest.Must(apitest.NewClient(t, server.URL, token).GetMeWithResponse(t.Context()))

			apitest.AssertErrorCode(t, api.ErrorCodeUnauthenticated, response.JSONDefault)
		})
	}
}

func TestRoleChangeAppliesToExistingSession(t *testing.T) {
	t.Parallel()
	curator := apitest.NewServer(t).CreateTestCurator(t)

	response := apitest.Must(curator.GetMeWithResponse(t.Context()))

	assert.Equal(t, api.RoleCurator, response.JSON200.Role)
}

func TestCleanupDeletesOnlyExpiredSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expiredUser, activeUser := server.CreateTestUser(t), server.CreateTestUser(t)
	server.Exec(t, "UPDATE sessions SET expires_at = now() WHERE user_id = ?", expiredUser.ID)

	server.RunCleanup(t)

	assert.Equal(t, 1, server.CountRows(t, "sessions"))
	assert.True(t, activeUser.IsSignedIn(t))
}
