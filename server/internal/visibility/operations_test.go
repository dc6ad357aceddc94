package visibility_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
)

// guestOperations is the complete list of operations that respond without a session header.
var guestOperations = []string{
	"GET /healthz",
	"GET /readyz",
	"POST /auth/signup",
	"POST /auth/signin",
	"POST /auth/code/request",
	"POST /auth/code/verify",
	// The socket takes its session in the first message; the realtime tests cover that.
	"GET /feed/socket",
}

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

func TestOnlyAllowlistedOperationsRespondToAGuest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, operation := range listOperations() {
		status := callOperation(t, server, operation, "", nil)

		assert.Equal(t, slices.Contains(guestOperations, operation), status != http.StatusUnauthorized, "%s: status %d", operation, status)
	}
}

func TestEveryCurationOperationRefusesOtherUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	operations := slices.DeleteFunc(listOperations(), func(operation string) bool { return !strings.Contains(operation, "/curation/") })
	require.NotEmpty(t, operations)
	for _, operation := range operations {
		status := callOperation(t, server, operation, user.Token, apitest.Must(json.Marshal(apitest.BuildCollection())))

		assert.Equal(t, http.StatusForbidden, status, operation)
	}
}

func TestUnreadableAndUnknownIDsGetIdenticalResponses(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stateWithdrawn)
	viewer := f.users[roleBlocked]
	readBodies := func(postID, coffeeID, roasterID, userID uuid.UUID) []string {
		return []string{
			string(apitest.Must(viewer.GetPostWithResponse(t.Context(), postID)).Body),
			string(apitest.Must(viewer.GetCoffeeWithResponse(t.Context(), coffeeID)).Body),
			string(apitest.Must(viewer.GetRoasterWithResponse(t.Context(), roasterID)).Body),
			string(apitest.Must(viewer.GetUserProfileWithResponse(t.Context(), userID)).Body),
		}
	}
	expected := readBodies(uuid.New(), uuid.New(), uuid.New(), uuid.New())

	actual := readBodies(f.postID, f.coffeeID, f.roasterID, f.ownerID)

	assert.Equal(t, expected, actual)
}

// listOperations returns the method and path of every operation in the OpenAPI file.
func listOperations() []string {
	var operations []string
	for path, pathItem := range apitest.Must(api.GetSpec()).Paths.Map() {
		for method := range pathItem.Operations() {
			operations = append(operations, method+" "+path)
		}
	}
	return operations
}

func callOperation(t *testing.T, server *apitest.Server, operation, token string, body []byte) (status int) {
	t.Helper()
	method, path, _ := strings.Cut(pathParameterPattern.ReplaceAllString(operation, uuid.NewString()), " ")
	request := apitest.Must(http.NewRequestWithContext(t.Context(), method, server.URL+path, bytes.NewReader(body)))
	request.Close = true
	request.Header.Set("Content-Type", "application/json")
	if token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}
