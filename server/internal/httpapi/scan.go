package httpapi

import (
	"context"

	"peaberry/api"
	"peaberry/internal/labelparser"
	"peaberry/internal/scan"
)

type scanHandlers struct {
	scans *scan.Service
}

func newScanHandlers(deps Dependencies) scanHandlers {
	return scanHandlers{scans: scan.NewService(deps.DB, deps.Media, deps.OCR)}
}

func (h scanHandlers) CreateScan(ctx context.Context, request api.CreateScanRequestObject) (api.CreateScanResponseObject, error) {
	form, err := readUploadForm(request.Body)
	if err != nil {
		return nil, err
	}
	result, err := h.scans.ScanPhoto(ctx, getViewer(ctx), scan.Request{
		Image:   form.Image,
		Barcode: form.Fields["barcode"],
		Locale:  form.Fields["locale"],
	})
	if err != nil {
		return nil, err
	}
	return api.CreateScan200JSONResponse(toScanResult(result)), nil
}

func (h scanHandlers) ListCoffeeMatches(
	ctx context.Context, request api.ListCoffeeMatchesRequestObject,
) (api.ListCoffeeMatchesResponseObject, error) {
	coffees, err := h.scans.ListMatches(ctx, getViewer(ctx), scan.MatchQuery{
		Roaster:  getValueOrZero(request.Params.Roaster),
		BeanName: getValueOrZero(request.Params.BeanName),
		Barcode:  getValueOrZero(request.Params.Barcode),
	})
	if err != nil {
		return nil, err
	}
	return api.ListCoffeeMatches200JSONResponse{Coffees: mapSlice(coffees, toRatedCoffee)}, nil
}

func toScanResult(result scan.Result) api.ScanResult {
	return api.ScanResult{
		Roaster:       getConfidentValue(result.Roaster),
		BeanName:      getConfidentValue(result.BeanName),
		OriginCountry: getConfidentValue(result.OriginCountry),
		OriginRegion:  getConfidentValue(result.OriginRegion),
		Process:       (*api.Process)(getConfidentValue(result.Process)),
		RoastLevel:    (*api.RoastLevel)(getConfidentValue(result.RoastLevel)),
		RoastDate:     toOptionalDate(getConfidentValue(result.RoastDate)),
		WeightG:       getConfidentValue(result.WeightG),
		Confidence:    result.ComputeConfidence(),
		FieldConfidence: api.ScanFieldConfidence{
			Roaster:       result.Roaster.Confidence,
			BeanName:      result.BeanName.Confidence,
			OriginCountry: result.OriginCountry.Confidence,
			OriginRegion:  result.OriginRegion.Confidence,
			Process:       result.Process.Confidence,
			RoastLevel:    result.RoastLevel.Confidence,
			RoastDate:     result.RoastDate.Confidence,
			WeightG:       result.WeightG.Confidence,
		},
		Alternatives: api.ScanAlternatives{Roaster: result.ListRoasterAlternatives(), BeanName: result.ListBeanNameAlternatives()},
		HasText:      result.HasText,
		ImageKey:     result.ImageKey,
	}
}

func getConfidentValue[T any](field labelparser.Field[T]) *T {
	if !field.IsConfident() {
		return nil
	}
	return &field.Value
}
