package account_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"peaberry/api"
	"peaberry/internal/account"
	"peaberry/internal/apitest"
)

func checkHandle(t *testing.T, user *apitest.User, handle string) *api.GetHandleAvailabilityResponse {
	return apitest.Must(user.GetHandleAvailabilityWithResponse(t.Context(), &api.GetHandleAvailabilityParams{Handle: handle}))
}

func TestUpdateProfileTrimsNames(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)

	user.UpdateProfile(t, api.UserUpdate{Handle: new(" Maya_92 "), DisplayName: new(" Maya Ångström ")})

	actual := apitest.Must(user.GetMeWithResponse(t.Context())).JSON200
	assert.Equal(t, new("Maya_92"), actual.Handle)
	assert.Equal(t, new("Maya Ångström"), actual.DisplayName)
}

func TestUpdateProfileKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	expected := user.UpdateProfile(t, api.UserUpdate{
		DisplayName:       new("Maya"),
		AvatarKey:         new(user.UploadPhoto(t).Key),
		DefaultVisibility: new(api.VisibilityPublic),
	})

	assert.Equal(t, expected, user.UpdateProfile(t, api.UserUpdate{}))
}

func TestDisplayNameDefaultsToHandle(t *testing.T) {
	t.Parallel()
	user := apitest.SignUp(t, apitest.NewServer(t).URL)

	assert.Equal(t, new("maya"), user.UpdateProfile(t, api.UserUpdate{Handle: new("maya")}).DisplayName)
}

func TestEmptyAvatarKeyRemovesAvatar(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	user.UpdateProfile(t, api.UserUpdate{AvatarKey: new(user.UploadPhoto(t).Key)})

	user.UpdateProfile(t, api.UserUpdate{AvatarKey: new("")})

	assert.Nil(t, apitest.Must(user.GetMeWithResponse(t.Context())).JSON200.AvatarKey)
}

func TestUpdateProfileRefusesInvalidField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	otherUsersKey := server.CreateTestUser(t).UploadPhoto(t).Key
	tests := map[string]struct {
		update api.UserUpdate
		field  string
		code   api.FieldErrorCode
	}{
		"handle of 2 characters":  {api.UserUpdate{Handle: new("ab")}, "handle", api.FieldErrorCodeTooShort},
		"handle of 21 characters": {api.UserUpdate{Handle: new(strings.Repeat("a", 21))}, "handle", api.FieldErrorCodeTooLong},
		"handle with accent":      {api.UserUpdate{Handle: new("josé")}, "handle", api.FieldErrorCodeInvalid},
		"handle with space":       {api.UserUpdate{Handle: new("maya k")}, "handle", api.FieldErrorCodeInvalid},
		"blank name":              {api.UserUpdate{DisplayName: new(" ")}, "displayName", api.FieldErrorCodeRequired},
		"name of 51 characters":   {api.UserUpdate{DisplayName: new(strings.Repeat("é", 51))}, "displayName", api.FieldErrorCodeTooLong},
		"name with NUL":           {api.UserUpdate{DisplayName: new("a\x00")}, "displayName", api.FieldErrorCodeInvalid},
		"unknown avatar":          {api.UserUpdate{AvatarKey: new("unknown")}, "avatarKey", api.FieldErrorCodeInvalid},
		"another user's photo":    {api.UserUpdate{AvatarKey: &otherUsersKey}, "avatarKey", api.FieldErrorCodeInvalid},
		"unknown visibility":      {api.UserUpdate{DefaultVisibility: new(api.Visibility("friends"))}, "defaultVisibility", api.FieldErrorCodeInvalid},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			response := apitest.Must(user.UpdateMeWithResponse(t.Context(), test.update))

			apitest.AssertFieldError(t, test.field, test.code, response.JSONDefault)
		})
	}
}

func TestUpdateProfileRefusesHandleOfAnotherUserIgnoringCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	update := api.UserUpdate{Handle: new(strings.ToUpper(server.CreateTestUser(t).Handle))}

	response := apitest.Must(server.CreateTestUser(t).UpdateMeWithResponse(t.Context(), update))

	apitest.AssertErrorCode(t, api.ErrorCodeHandleTaken, response.JSONDefault)
}

func TestUpdateProfileIgnoresRole(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)

	response := apitest.Must(user.UpdateMeWithBodyWithResponse(t.Context(), "application/json", strings.NewReader(`{"role":"curator"}`)))

	assert.Equal(t, api.RoleUser, response.JSON200.Role)
}

func TestHandleIsAvailableUnlessAnotherUserHasIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, otherUser := server.CreateTestUser(t), server.CreateTestUser(t)

	assert.True(t, checkHandle(t, user, "unused").JSON200.Available)
	assert.True(t, checkHandle(t, user, user.Handle).JSON200.Available)
	assert.False(t, checkHandle(t, user, strings.ToUpper(otherUser.Handle)).JSON200.Available)
}

func TestHandleCheckRefusesMalformedHandle(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)

	apitest.AssertFieldError(t, "handle", api.FieldErrorCodeInvalid, checkHandle(t, user, "ma%").JSONDefault)
}

func TestGrantCuratorFailsForUnknownEmail(t *testing.T) {
	t.Parallel()

	err := account.GrantCurator(t.Context(), apitest.NewServer(t).DB, "unknown@example.com")

	assert.EqualError(t, err, `no account has the email "unknown@example.com"`)
}
