package ocr

import (
	"image"
	"math"
)

// maxSamplesPerAxis bounds the supersampling that prevents aliasing when large type is reduced.
const maxSamplesPerAxis = 3

// cropBox resamples box to a straight, upright image of width × cropHeight pixels.
func cropBox(source *image.RGBA, box Box, width int) *image.RGBA {
	crop := image.NewRGBA(image.Rect(0, 0, width, cropHeight))
	sampleCount := min(max(int(math.Round(box.Height/cropHeight)), 1), maxSamplesPerAxis)
	for column := range width {
		var sums [cropHeight][channelCount]float64
		for columnSample := column * sampleCount; columnSample < (column+1)*sampleCount; columnSample++ {
			along := box.Width * ((float64(columnSample)+0.5)/float64(width*sampleCount) - 0.5)
			topX, topY := box.locatePoint(along, -box.Height/2)
			bottomX, bottomY := box.locatePoint(along, box.Height/2)
			for rowSample := range cropHeight * sampleCount {
				fraction := (float64(rowSample) + 0.5) / float64(cropHeight*sampleCount)
				addBilinearSample(&sums[rowSample/sampleCount], source, topX+fraction*(bottomX-topX), topY+fraction*(bottomY-topY))
			}
		}
		for row, sum := range sums {
			for channel, value := range sum {
				crop.Pix[crop.PixOffset(column, row)+channel] = uint8(value / float64(sampleCount*sampleCount))
			}
		}
	}
	return crop
}

// addBilinearSample adds the color at x and y to sum. Outside source it repeats the edge pixels.
func addBilinearSample(sum *[channelCount]float64, source *image.RGBA, x, y float64) {
	lastColumn, lastRow := source.Rect.Dx()-1, source.Rect.Dy()-1
	x, y = min(max(x-0.5, 0), float64(lastColumn)), min(max(y-0.5, 0), float64(lastRow))
	left, top := int(x), int(y)
	right, bottom := min(left+1, lastColumn), min(top+1, lastRow)
	weightX, weightY := x-float64(left), y-float64(top)
	topLeft, topRight := source.Pix[source.PixOffset(left, top):], source.Pix[source.PixOffset(right, top):]
	bottomLeft, bottomRight := source.Pix[source.PixOffset(left, bottom):], source.Pix[source.PixOffset(right, bottom):]
	for channel := range sum {
		upper := float64(topLeft[channel])*(1-weightX) + float64(topRight[channel])*weightX
		lower := float64(bottomLeft[channel])*(1-weightX) + float64(bottomRight[channel])*weightX
		sum[channel] += upper*(1-weightY) + lower*weightY
	}
}
