package httpapi

import (
	"context"

	"peaberry/api"
	"peaberry/internal/auth"
)

type authHandlers struct {
	auth *auth.Service
}

func newAuthHandlers(deps Dependencies) authHandlers {
	return authHandlers{auth: deps.Auth}
}

func (h authHandlers) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	grant, err := h.auth.SignUp(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return api.SignUp200JSONResponse(toSession(grant)), nil
}

func (h authHandlers) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	grant, err := h.auth.SignIn(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return api.SignIn200JSONResponse(toSession(grant)), nil
}

func (h authHandlers) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	if err := h.auth.RequestCode(ctx, request.Body.Email); err != nil {
		return nil, err
	}
	return api.RequestCode204Response{}, nil
}

func (h authHandlers) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	grant, err := h.auth.VerifyCode(ctx, request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.VerifyCode200JSONResponse(toSession(grant)), nil
}

func (h authHandlers) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	if err := h.auth.SignOut(ctx, getSession(ctx).ID); err != nil {
		return nil, err
	}
	return api.SignOut204Response{}, nil
}

func (h authHandlers) SetPassword(ctx context.Context, request api.SetPasswordRequestObject) (api.SetPasswordResponseObject, error) {
	if err := h.auth.SetPassword(ctx, getSession(ctx), request.Body.CurrentPassword, request.Body.NewPassword); err != nil {
		return nil, err
	}
	return api.SetPassword204Response{}, nil
}

func toSession(grant auth.Grant) api.Session {
	return api.Session{Token: grant.Token, User: toUser(grant.User), PasswordCleared: grant.PasswordCleared}
}
