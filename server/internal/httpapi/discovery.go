package httpapi

import (
	"context"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"peaberry/api"
	"peaberry/internal/database"
	"peaberry/internal/discovery"
)

func (h communityHandlers) GetDiscover(
	ctx context.Context, request api.GetDiscoverRequestObject,
) (api.GetDiscoverResponseObject, error) {
	overview, err := h.discovery.GetOverview(ctx, getViewer(ctx), discovery.Request{
		Query:     getValueOrZero(request.Params.Query),
		Segment:   discovery.Segment(getValueOrZero(request.Params.Segment)),
		Now:       database.Now(),
		LocalDate: getLocalDate(request.Params.LocalDate),
	})
	if err != nil {
		return nil, err
	}
	return api.GetDiscover200JSONResponse{
		Roasters:    mapSlice(overview.Roasters, toRoasterSummary),
		Coffees:     mapSlice(overview.Coffees, toRatedCoffee),
		Users:       mapSlice(overview.Users, toUserSummary),
		Trending:    mapSlice(overview.Trending, toTrendingCoffee),
		Collections: mapSlice(overview.Collections, toCollection),
	}, nil
}

func (h communityHandlers) GetCoffee(
	ctx context.Context, request api.GetCoffeeRequestObject,
) (api.GetCoffeeResponseObject, error) {
	page, err := h.discovery.GetCoffeePage(ctx, getViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetCoffee200JSONResponse{
		ID:              page.ID,
		RoasterID:       page.RoasterID,
		RoasterName:     page.RoasterName,
		BeanName:        page.BeanName,
		OriginCountry:   page.OriginCountry,
		OriginRegion:    page.OriginRegion,
		Process:         (*api.Process)(page.Process),
		RoastLevel:      (*api.RoastLevel)(page.RoastLevel),
		AverageRating:   page.AverageRating,
		PublicBrewCount: page.PublicBrewCount,
		RatingHistogram: page.RatingHistogram[:],
		RecentPosts:     mapSlice(page.RecentPosts, toPost),
	}, nil
}

func (h communityHandlers) GetRoaster(
	ctx context.Context, request api.GetRoasterRequestObject,
) (api.GetRoasterResponseObject, error) {
	page, err := h.discovery.GetRoasterPage(ctx, getViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetRoaster200JSONResponse{ID: request.ID, Name: page.Name, Coffees: mapSlice(page.Coffees, toRatedCoffee)}, nil
}

func (h communityHandlers) GetCollection(
	ctx context.Context, request api.GetCollectionRequestObject,
) (api.GetCollectionResponseObject, error) {
	collection, err := h.discovery.GetCollection(ctx, getViewer(ctx), request.ID, getLocalDate(request.Params.LocalDate))
	if err != nil {
		return nil, err
	}
	return api.GetCollection200JSONResponse(toCollection(collection)), nil
}

// getLocalDate returns the device's date, or today in UTC when the request has none.
func getLocalDate(localDate *types.Date) time.Time {
	if localDate == nil {
		return database.Now()
	}
	return localDate.Time
}

func toRoasterSummary(roaster discovery.RoasterSummary) api.RoasterSummary {
	return api.RoasterSummary{ID: roaster.ID, Name: roaster.Name, CoffeeCount: roaster.CoffeeCount}
}

func toTrendingCoffee(coffee discovery.TrendingCoffee) api.TrendingCoffee {
	return api.TrendingCoffee{
		ID:            coffee.ID,
		RoasterID:     coffee.RoasterID,
		RoasterName:   coffee.RoasterName,
		BeanName:      coffee.BeanName,
		OriginCountry: coffee.OriginCountry,
		OriginRegion:  coffee.OriginRegion,
		Process:       (*api.Process)(coffee.Process),
		RoastLevel:    (*api.RoastLevel)(coffee.RoastLevel),
		AverageRating: coffee.AverageRating,
		UserCount:     coffee.UserCount,
	}
}

func toCollection(collection discovery.Collection) api.Collection {
	return api.Collection{
		ID:       collection.ID,
		Title:    collection.Title,
		StartsOn: types.Date{Time: collection.StartsOn},
		EndsOn:   types.Date{Time: collection.EndsOn},
		Coffees:  mapSlice(collection.Coffees, toCoffee),
	}
}
