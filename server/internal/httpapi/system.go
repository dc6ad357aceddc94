package httpapi

import (
	"context"
	"time"

	"gorm.io/gorm"

	"peaberry/api"
	"peaberry/internal/apperror"
)

const readinessTimeout = 2 * time.Second

type systemHandlers struct {
	db           *gorm.DB
	contactEmail string
}

func newSystemHandlers(deps Dependencies) systemHandlers {
	return systemHandlers{db: deps.DB, contactEmail: deps.Config.ContactEmail}
}

func (systemHandlers) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200Response{}, nil
}

// GetReadiness ignores Redis, because signed-in users can work without it.
func (h systemHandlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, apperror.Unavailable(err)
	}
	return api.GetReadiness200Response{}, nil
}

func (h systemHandlers) GetContact(context.Context, api.GetContactRequestObject) (api.GetContactResponseObject, error) {
	return api.GetContact200JSONResponse{Email: h.contactEmail}, nil
}
