package scan_test

import (
	"image/color"
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
	"peaberry/internal/media"
	"peaberry/internal/model"
	"peaberry/internal/ocr/ocrtest"
)

func postScan(t *testing.T, user *apitest.User, imageData []byte, fields map[string]string) *api.CreateScanResponse {
	t.Helper()
	contentType, body := apitest.BuildUploadForm(t, imageData, fields)
	return apitest.Must(user.CreateScanWithBodyWithResponse(t.Context(), contentType, body))
}

func scanPhoto(t *testing.T, user *apitest.User, imageData []byte, fields map[string]string) api.ScanResult {
	t.Helper()
	response := postScan(t, user, imageData, fields)
	require.NotNil(t, response.JSON200, "%s", response.Body)
	return *response.JSON200
}

func drawBag(t *testing.T, details ...string) []byte {
	t.Helper()
	lines := []ocrtest.TextLine{
		{Text: "FERNHOLLOW", FontSizePx: 64},
		{Text: "COFFEE ROASTERS", FontSizePx: 30},
		{FontSizePx: 80},
		{Text: "KARIMU", FontSizePx: 72},
	}
	for _, detail := range details {
		lines = append(lines, ocrtest.TextLine{Text: detail, FontSizePx: 30})
	}
	return apitest.EncodeJPEG(t, ocrtest.DrawLabel(t, lines...))
}

func drawBlankPhoto(t *testing.T) []byte {
	t.Helper()
	return apitest.EncodeJPEG(t, imaging.New(64, 48, color.White))
}

func TestScanReadsEveryFieldOfABagPhoto(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	roastDate := time.Now().AddDate(0, 0, -7).Format(time.DateOnly)

	actual := scanPhoto(t, user, drawBag(t, "Nyeri, Kenya", "Process: Washed", "Light Roast", "Roasted on "+roastDate, "250 g"), nil)

	assert.Equal(t, new("Fernhollow Coffee Roasters"), actual.Roaster)
	assert.Equal(t, new("Karimu"), actual.BeanName)
	assert.Equal(t, new("Kenya"), actual.OriginCountry)
	assert.Equal(t, new("Nyeri"), actual.OriginRegion)
	assert.Equal(t, new(api.ProcessWashed), actual.Process)
	assert.Equal(t, new(api.RoastLevelLight), actual.RoastLevel)
	assert.Equal(t, new(250.0), actual.WeightG)
	require.NotNil(t, actual.RoastDate)
	assert.Equal(t, roastDate, actual.RoastDate.String())
	assert.True(t, actual.HasText)
}

func TestScanLeavesADoubtfulFieldEmpty(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)

	actual := scanPhoto(t, user, drawBag(t, "Roast: Light / Medium / Dark"), nil)

	assert.Nil(t, actual.RoastLevel)
	assert.Positive(t, actual.FieldConfidence.RoastLevel)
	assert.Less(t, actual.FieldConfidence.RoastLevel, 0.6)
}

func TestScanReadsAnAmbiguousDateInTheOrderOfTheLocale(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	lastYear := strconv.Itoa(time.Now().Year() - 1)

	actual := scanPhoto(t, user, drawBag(t, "Roasted on 03/04/"+lastYear), map[string]string{"locale": "en-US"})

	require.NotNil(t, actual.RoastDate)
	assert.Equal(t, lastYear+"-03-04", actual.RoastDate.String())
}

func TestScanReportsAPhotoWithoutText(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)

	actual := scanPhoto(t, user, drawBlankPhoto(t), nil)

	expected := api.ScanResult{ImageKey: actual.ImageKey, Alternatives: api.ScanAlternatives{Roaster: []string{}, BeanName: []string{}}}
	assert.Equal(t, expected, actual)
}

func TestScanLooksUpTheBarcodePart(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	user.PushBag(t, buildBagWithBarcode("Fernhollow", "Karimu", "2000000000015"))

	actual := scanPhoto(t, user, drawBlankPhoto(t), map[string]string{"barcode": "2000000000015"})

	assert.Equal(t, new("Karimu"), actual.BeanName)
}

func TestBagCanAttachTheScannedPhoto(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	bag := apitest.BuildBag("Fernhollow", "Karimu")

	bag.PhotoKey = new(scanPhoto(t, user, drawBlankPhoto(t), nil).ImageKey)

	assert.Equal(t, bag.PhotoKey, user.PushBag(t, bag).PhotoKey)
}

func TestScanRecordsADoneJobWithItsResult(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	result := scanWithReader(t, server, server.CreateTestUser(t), readLabel("FERNHOLLOW", "KARIMU"), "")

	var job model.ScanJob
	require.NoError(t, server.DB.Take(&job).Error)
	assert.Equal(t, model.ScanStatusDone, job.Status)
	assert.Equal(t, &result.ImageKey, job.ImageKey)
	assert.Contains(t, string(job.Result), "Karimu")
}

func TestScanRefusesAnInvalidImage(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	photo := drawBag(t)
	for name, testCase := range map[string]struct {
		imageData []byte
		expected  api.ErrorCode
	}{
		"empty":              {[]byte{}, api.ErrorCodeImageInvalid},
		"not a JPEG":         {[]byte("plain text"), api.ErrorCodeImageInvalid},
		"truncated":          {photo[:len(photo)/2], api.ErrorCodeImageInvalid},
		"over 5 MB":          {make([]byte, media.MaxImageBytes+1), api.ErrorCodeImageTooLarge},
		"over 25 megapixels": {apitest.BuildJPEG(t, 5001, 5000), api.ErrorCodeImageTooManyPixels},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			apitest.AssertErrorCode(t, testCase.expected, postScan(t, user, testCase.imageData, nil).JSONDefault)
		})
	}
}

func TestScanRefusesAnOverlongBarcode(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)

	response := postScan(t, user, drawBlankPhoto(t), map[string]string{"barcode": strings.Repeat("1", 201)})

	apitest.AssertFieldError(t, "barcode", api.FieldErrorCodeTooLong, response.JSONDefault)
}

func insertScanJobs(t *testing.T, server *apitest.Server, user *apitest.User, jobCount int, age time.Duration) {
	t.Helper()
	server.Exec(t, `INSERT INTO scan_jobs (id, user_id, status, created_at)
		SELECT gen_random_uuid(), ?, 'done', ? FROM generate_series(1, ?)`, user.ID, time.Now().Add(-age), jobCount)
}

func TestThirtyFirstScanOfADayIsRateLimited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	insertScanJobs(t, server, user, 30, 23*time.Hour)

	response := postScan(t, user, drawBlankPhoto(t), nil)

	assert.Equal(t, http.StatusTooManyRequests, response.StatusCode())
	assert.NotEmpty(t, response.HTTPResponse.Header.Get("Retry-After"))
}
