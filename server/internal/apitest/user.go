package apitest

import (
	"context"
	"crypto/rand"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/account"
)

// Password is the password of every test user.
const Password = "correct horse battery"

// User is a signed-in user. The embedded generated client sends their token.
type User struct {
	*api.ClientWithResponses
	ID     uuid.UUID
	Email  string
	Handle string
	Token  string
}

// NewClient returns a client of the server at serverURL that sends token, unless it is empty.
func NewClient(t testing.TB, serverURL, token string) *api.ClientWithResponses {
	t.Helper()
	httpClient := &http.Client{Transport: &http.Transport{}}
	t.Cleanup(httpClient.CloseIdleConnections)
	client, err := api.NewClientWithResponses(serverURL, api.WithHTTPClient(httpClient),
		api.WithRequestEditorFn(func(_ context.Context, request *http.Request) error {
			if token != "" {
				request.Header.Set("Authorization", "Bearer "+token)
			}
			return nil
		}))
	require.NoError(t, err)
	return client
}

// NewUser returns the user of a session at the server at serverURL.
func NewUser(t testing.TB, serverURL string, session *api.Session) *User {
	t.Helper()
	require.NotNil(t, session, "the sign-in failed")
	user := &User{ID: session.User.ID, Email: session.User.Email, Token: session.Token}
	return user.ConnectTo(t, serverURL)
}

// SignUp creates an account without a handle at the server at serverURL.
func SignUp(t testing.TB, serverURL string) *User {
	t.Helper()
	credentials := api.Credentials{Email: generateName() + "@example.com", Password: Password}
	return NewUser(t, serverURL, Must(NewClient(t, serverURL, "").SignUpWithResponse(t.Context(), credentials)).JSON200)
}

// CreateTestUser creates an account with a random handle, which is also its display name.
func (s *Server) CreateTestUser(t testing.TB) *User {
	t.Helper()
	user := SignUp(t, s.URL)
	user.Handle = generateName()
	user.UpdateProfile(t, api.UserUpdate{Handle: &user.Handle})
	return user
}

// CreateTestCurator creates a test user with the curator role.
func (s *Server) CreateTestCurator(t testing.TB) *User {
	t.Helper()
	user := s.CreateTestUser(t)
	require.NoError(t, account.GrantCurator(t.Context(), s.DB, user.Email))
	return user
}

// StartSession signs in to the user's account again, as a second device would.
func (s *Server) StartSession(t testing.TB, user *User) *User {
	t.Helper()
	credentials := api.Credentials{Email: user.Email, Password: Password}
	return NewUser(t, s.URL, Must(s.Guest.SignInWithResponse(t.Context(), credentials)).JSON200)
}

// ConnectTo returns the same session with a client for another instance or a proxy.
func (u *User) ConnectTo(t testing.TB, serverURL string) *User {
	t.Helper()
	user := *u
	user.ClientWithResponses = NewClient(t, serverURL, u.Token)
	return &user
}

// UpdateProfile applies a valid update.
func (u *User) UpdateProfile(t testing.TB, update api.UserUpdate) api.User {
	t.Helper()
	response := Must(u.UpdateMeWithResponse(t.Context(), update))
	require.NotNil(t, response.JSON200, "%s", response.Body)
	return *response.JSON200
}

// IsSignedIn reports whether the server accepts the user's token.
func (u *User) IsSignedIn(t testing.TB) bool {
	t.Helper()
	status := Must(u.GetMeWithResponse(t.Context())).StatusCode()
	require.Contains(t, []int{http.StatusOK, http.StatusUnauthorized}, status)
	return status == http.StatusOK
}

func generateName() string {
	return "user_" + strings.ToLower(rand.Text()[:12])
}
