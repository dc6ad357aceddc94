package scan_test

import (
	"context"
	"image"
	"testing"

	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
	"peaberry/internal/apperror"
	"peaberry/internal/media"
	"peaberry/internal/ocr"
	"peaberry/internal/scan"
	"peaberry/internal/visibility"
)

// readerFunc stands in for the OCR engine where a test needs exact text or control over timing.
type readerFunc func(context.Context) ([]ocr.Line, error)

func (f readerFunc) ReadLines(ctx context.Context, _ image.Image) ([]ocr.Line, error) {
	return f(ctx)
}

func readNothing(context.Context) ([]ocr.Line, error) {
	return nil, nil
}

// readLabel returns a reader of a label with a logo, a bean name and small print.
func readLabel(roaster, beanName string, details ...string) readerFunc {
	buildLine := func(lineText string, centerY, height float64) ocr.Line {
		return ocr.Line{Text: lineText, Confidence: 0.95, Box: ocr.Box{CenterY: centerY, Width: 300, Height: height}}
	}
	lines := []ocr.Line{buildLine(roaster, 0, 50), buildLine("COFFEE ROASTERS", 45, 20), buildLine(beanName, 300, 50)}
	for index, detail := range details {
		lines = append(lines, buildLine(detail, 350+30*float64(index), 20))
	}
	return func(context.Context) ([]ocr.Line, error) { return lines, nil }
}

func createService(t testing.TB, server *apitest.Server, reader readerFunc) *scan.Service {
	t.Helper()
	mediaService, err := media.NewService(server.DB, server.Config.MediaDir)
	require.NoError(t, err)
	return scan.NewService(server.DB, mediaService, reader)
}

func buildRequest(t testing.TB) scan.Request {
	t.Helper()
	return scan.Request{Image: apitest.BuildJPEG(t, 40, 30)}
}

func scanWithReader(t testing.TB, server *apitest.Server, user *apitest.User, reader readerFunc, barcode string) scan.Result {
	t.Helper()
	request := buildRequest(t)
	request.Barcode = barcode
	result, err := createService(t, server, reader).ScanPhoto(t.Context(), visibility.Viewer{ID: user.ID}, request)
	require.NoError(t, err)
	return result
}

func buildBagWithBarcode(roaster, beanName, barcode string) api.BagWrite {
	bag := apitest.BuildBag(roaster, beanName)
	bag.Barcode = &barcode
	return bag
}

// publishBag makes the coffee of bag public through a brew of a new user.
func publishBag(t testing.TB, server *apitest.Server, bag api.BagWrite) (*apitest.User, api.Brew) {
	t.Helper()
	owner := server.CreateTestUser(t)
	return owner, owner.CreateBrew(t, owner.PushBag(t, bag).ID, api.VisibilityPublic)
}

func requireAppError(t testing.TB, err error) *apperror.Error {
	t.Helper()
	var appError *apperror.Error
	require.ErrorAs(t, err, &appError)
	return appError
}
