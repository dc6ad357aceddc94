package httpapi

import (
	"context"

	"peaberry/api"
	"peaberry/internal/account"
	"peaberry/internal/model"
)

type accountHandlers struct {
	accounts *account.Service
}

func newAccountHandlers(deps Dependencies) accountHandlers {
	return accountHandlers{accounts: deps.Accounts}
}

func (accountHandlers) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	return api.GetMe200JSONResponse(toUser(getUser(ctx))), nil
}

func (h accountHandlers) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	user, err := h.accounts.UpdateProfile(ctx, getUser(ctx).ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateMe200JSONResponse(toUser(user)), nil
}

func (h accountHandlers) DeleteMe(ctx context.Context, _ api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	if err := h.accounts.Delete(ctx, getUser(ctx).ID); err != nil {
		return nil, err
	}
	return api.DeleteMe204Response{}, nil
}

func (h accountHandlers) GetHandleAvailability(
	ctx context.Context, request api.GetHandleAvailabilityRequestObject,
) (api.GetHandleAvailabilityResponseObject, error) {
	isAvailable, err := h.accounts.IsHandleAvailable(ctx, getUser(ctx).ID, request.Params.Handle)
	if err != nil {
		return nil, err
	}
	return api.GetHandleAvailability200JSONResponse{Available: isAvailable}, nil
}

func toUser(user model.User) api.User {
	return api.User{
		ID:                user.ID,
		Email:             getValueOrZero(user.Email),
		Handle:            user.Handle,
		DisplayName:       user.DisplayName,
		AvatarKey:         user.AvatarKey,
		Role:              api.Role(user.Role),
		DefaultVisibility: api.Visibility(user.DefaultVisibility),
		HasPassword:       user.PasswordHash != nil,
		CreatedAt:         user.CreatedAt,
	}
}
