package ocr_test

import (
	"context"
	"image"
	"image/color"
	"math"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/internal/ocr"
	"peaberry/internal/ocr/ocrtest"
)

var labelTexts = []string{"FERNHOLLOW", "Peaberry", "20/05/2026"}

func drawLabel(t *testing.T) *image.NRGBA {
	t.Helper()
	return ocrtest.DrawLabel(t,
		ocrtest.TextLine{Text: labelTexts[0], FontSizePx: 90},
		ocrtest.TextLine{Text: labelTexts[1], FontSizePx: 60},
		ocrtest.TextLine{Text: labelTexts[2], FontSizePx: 30},
	)
}

func readLines(t *testing.T, photo image.Image) []ocr.Line {
	t.Helper()
	lines, err := ocrtest.GetEngine(t).ReadLines(t.Context(), photo)
	require.NoError(t, err)
	return lines
}

func readTexts(t *testing.T, photo image.Image) []string {
	t.Helper()
	var texts []string
	for _, line := range readLines(t, photo) {
		texts = append(texts, line.Text)
	}
	return texts
}

func TestReadLinesReturnsTheTextInReadingOrderAtAnyRotation(t *testing.T) {
	t.Parallel()
	label := drawLabel(t)
	rotations := map[string]float64{"upright": 0, "tilted": 20, "on its left side": 90, "upside down": 180, "on its right side": 270}
	for name, degrees := range rotations {
		assert.Equal(t, labelTexts, readTexts(t, imaging.Rotate(label, degrees, label.At(0, 0))), name)
	}
}

func TestBoxHeightsAreProportionalToTheTypeSize(t *testing.T) {
	t.Parallel()
	label := ocrtest.DrawLabel(t, ocrtest.TextLine{Text: "KARIMU", FontSizePx: 90}, ocrtest.TextLine{Text: "KARIMU", FontSizePx: 30})

	lines := readLines(t, label)

	require.Len(t, lines, 2)
	assert.InEpsilon(t, 3, lines[0].Box.Height/lines[1].Box.Height, 0.15)
}

func TestReadLinesReadsASidePanelAcrossTheMainText(t *testing.T) {
	t.Parallel()
	label := drawLabel(t)
	sidePanel := imaging.Rotate90(ocrtest.DrawLabel(t, ocrtest.TextLine{Text: "Whole Bean", FontSizePx: 40}))
	photo := imaging.New(1200, 960, label.At(0, 0))
	photo = imaging.Paste(imaging.Paste(photo, label, image.Point{}), sidePanel, image.Pt(960, 0))

	assert.ElementsMatch(t, append([]string{"Whole Bean"}, labelTexts...), readTexts(t, photo))
}

// bendAroundCircle maps the horizontal center line of straight onto the top of a circle.
func bendAroundCircle(straight *image.NRGBA, radius float64) image.Image {
	const side = 800
	bent := imaging.New(side, side, straight.At(0, 0))
	for y := range side {
		for x := range side {
			right, up := float64(x-side/2), float64(side/2-y)
			offset := image.Pt(int(radius*math.Atan2(right, up)), int(radius-math.Hypot(right, up)))
			if source := straight.Rect.Size().Div(2).Add(offset); source.In(straight.Rect) {
				bent.SetNRGBA(x, y, straight.NRGBAAt(source.X, source.Y))
			}
		}
	}
	return bent
}

func TestReadLinesReadsTextAlongACircle(t *testing.T) {
	t.Parallel()
	straight := ocrtest.DrawLabel(t, ocrtest.TextLine{Text: "FERNHOLLOW", FontSizePx: 64})

	assert.Equal(t, []string{"FERNHOLLOW"}, readTexts(t, bendAroundCircle(straight, 240)))
}

func TestReadLinesReturnsNothingForAPhotoWithoutText(t *testing.T) {
	t.Parallel()
	for _, size := range []image.Point{{1, 1}, {1, 3000}, {3000, 2}} {
		assert.Empty(t, readLines(t, imaging.New(size.X, size.Y, color.White)), "size %v", size)
	}
}

func TestReadLinesStopsWhenItsContextIsCanceled(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := ocrtest.GetEngine(t).ReadLines(ctx, drawLabel(t))

	assert.ErrorIs(t, err, context.Canceled)
}

func TestNewEngineNamesAMissingFile(t *testing.T) {
	t.Parallel()
	_, libraryPath := ocrtest.GetFilePaths()

	_, err := ocr.NewEngine(t.TempDir(), libraryPath)

	assert.ErrorContains(t, err, "ppocr_keys_v1.txt")
}
