package httpapi

import (
	"context"

	"peaberry/api"
	"peaberry/internal/logbook"
	"peaberry/internal/model"
)

type logbookHandlers struct {
	logbook *logbook.Service
}

func newLogbookHandlers(deps Dependencies) logbookHandlers {
	return logbookHandlers{logbook: logbook.NewService(deps.DB, deps.Events)}
}

func (h logbookHandlers) SyncLogbook(ctx context.Context, request api.SyncLogbookRequestObject) (api.SyncLogbookResponseObject, error) {
	result, err := h.logbook.Sync(ctx, getUser(ctx).ID, logbook.Request{
		Cursor:         request.Body.Cursor,
		Bags:           getValueOrZero(request.Body.Bags),
		Brews:          getValueOrZero(request.Body.Brews),
		DeletedBagIDs:  getValueOrZero(request.Body.DeletedBagIds),
		DeletedBrewIDs: getValueOrZero(request.Body.DeletedBrewIds),
	})
	if err != nil {
		return nil, err
	}
	return api.SyncLogbook200JSONResponse{
		Cursor:         result.Cursor,
		HasMore:        result.Cursor < result.LatestVersion,
		LatestVersion:  result.LatestVersion,
		Bags:           mapSlice(result.Bags, toBag),
		Brews:          mapSlice(result.Brews, toBrew),
		DeletedBagIds:  result.DeletedBagIDs,
		DeletedBrewIds: result.DeletedBrewIDs,
		Rejections:     result.Rejections,
	}, nil
}

func toBag(bag model.Bag) api.Bag {
	return api.Bag{
		ID:                bag.ID,
		Version:           bag.Version,
		UpdatedAt:         bag.UpdatedAt,
		CoffeeID:          bag.CoffeeID,
		RoasterName:       bag.RoasterName,
		BeanName:          bag.BeanName,
		OriginCountry:     bag.OriginCountry,
		OriginRegion:      bag.OriginRegion,
		Process:           (*api.Process)(bag.Process),
		RoastLevel:        (*api.RoastLevel)(bag.RoastLevel),
		Barcode:           bag.Barcode,
		RoastDate:         toOptionalDate(bag.RoastDate),
		PhotoKey:          bag.PhotoKey,
		WeightG:           bag.WeightG,
		WeightAdjustmentG: bag.WeightAdjustmentG,
		FinishedAt:        bag.FinishedAt,
	}
}

func toBrew(brew model.Brew) api.Brew {
	return api.Brew{
		ID:         brew.ID,
		Version:    brew.Version,
		UpdatedAt:  brew.UpdatedAt,
		CoffeeID:   brew.CoffeeID,
		BagID:      brew.BagID,
		Method:     api.BrewMethod(brew.Method),
		BrewedAt:   brew.BrewedAt,
		DoseG:      brew.DoseG,
		WaterG:     brew.WaterG,
		Grind:      brew.Grind,
		TempC:      brew.TempC,
		TimeSec:    brew.TimeSec,
		Rating:     brew.Rating,
		Tags:       brew.Tags,
		Notes:      brew.Notes,
		PhotoKey:   brew.PhotoKey,
		Visibility: api.Visibility(brew.Visibility),
	}
}
