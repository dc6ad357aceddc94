package scan

import (
	"regexp"
	"slices"
	"strings"

	"peaberry/internal/labelparser"
	"peaberry/internal/text"
	"peaberry/internal/view"
)

const (
	barcodeConfidence = 0.99

	upcALength   = 12
	gtin14Length = 14
)

var gtinPattern = regexp.MustCompile(`^\d{12,14}$`)

// listBarcodeSpellings returns the forms in which a barcode may be stored. UPC-A, EAN-13 and GTIN-14
// differ only in leading zeros, and iOS reports as EAN-13 what Android reports as UPC-A.
func listBarcodeSpellings(barcode string) []string {
	barcode = text.Trim(barcode)
	if barcode == "" {
		return nil
	}
	if !gtinPattern.MatchString(barcode) {
		return []string{barcode}
	}
	digits := strings.TrimLeft(barcode, "0")
	var spellings []string
	for length := max(len(digits), upcALength); length <= gtin14Length; length++ {
		spellings = append(spellings, strings.Repeat("0", length-len(digits))+digits)
	}
	return spellings
}

// applyBarcode lets coffees, which carry the scanned barcode, take precedence over the label's names.
// Roasters reuse barcodes, so the bean name is only a candidate when several coffees carry it or
// when the label names another coffee of the same roaster.
func applyBarcode(fields *labelparser.Fields, coffees []view.Coffee) {
	if len(coffees) == 0 {
		return
	}
	first := coffees[0]
	labelNamesOtherCoffee := isConfidentName(fields.Roaster, first.RoasterName) && fields.BeanName.IsConfident() &&
		labelparser.CompareBeanNames(fields.BeanName.Value, first.BeanName) < minNameSimilarity

	if !slices.ContainsFunc(coffees, func(coffee view.Coffee) bool { return coffee.RoasterID != first.RoasterID }) {
		fields.Roaster = labelparser.Field[string]{Value: first.RoasterName, Confidence: barcodeConfidence}
	}
	if len(coffees) == 1 && !labelNamesOtherCoffee {
		fields.BeanName = labelparser.Field[string]{Value: first.BeanName, Confidence: barcodeConfidence}
	}
	fields.RoasterCandidates = slices.Concat(listRoasterNames(listRoasters(coffees)), fields.RoasterCandidates)
	fields.BeanNameCandidates = slices.Concat(listBeanNames(coffees), fields.BeanNameCandidates)
}
