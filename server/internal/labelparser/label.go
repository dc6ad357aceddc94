// Package labelparser extracts a coffee's fields from the text lines of its bag. It does no I/O.
//
// Parse tags the words with the vocabularies, links the lines by position, pairs keys with values
// and scores each phrase as roaster and as bean name by the weighted signals in signals.go.
// Extract applies the known names, ranks both names together and reads the other fields by rule.
package labelparser

import (
	"slices"
	"time"
)

// MinConfidence is the confidence from which a value is reliable enough to fill in.
const MinConfidence = 0.6

// The confidence of a field that is read by rule, by the strength of its evidence.
const (
	// confidenceKeyed is for a value beside its key, such as "Process: Honey".
	confidenceKeyed = 0.97
	// confidencePrinted is for a value that stands on the label without a key.
	confidencePrinted = 0.9
	// confidenceInferred is for a value inside a sentence, or one derived from another field.
	confidenceInferred = 0.7
	// confidenceDoubtful is for a value that has another likely meaning or a rival.
	confidenceDoubtful = 0.4
)

// Line is one line of recognized text.
type Line struct {
	Text string
	// Confidence is the OCR confidence, from 0 to 1.
	Confidence float64
	Box        Box
}

// Options is the context in which a label is read.
type Options struct {
	// Now is the time of the scan. No roast date is later.
	Now time.Time
	// IsMonthFirst selects 03/04 as March 4 when both readings are plausible.
	IsMonthFirst bool
	// KnownRoasters and KnownBeanNames correct misread names. An earlier entry wins a tie.
	KnownRoasters  []string
	KnownBeanNames []string
	// OwnRoasters are the known roasters of the user's own bags. Only they complete a partial name,
	// because in a large catalog most names are the start or the end of another one.
	OwnRoasters []string
}

// Field is the best reading of one field. Its Confidence is 0 when the label has none.
type Field[T any] struct {
	Value      T       `json:"value"`
	Confidence float64 `json:"confidence"`
}

// IsConfident reports whether the value is reliable enough to fill in.
func (f Field[T]) IsConfident() bool {
	return f.Confidence >= MinConfidence
}

// Fields is everything that a label says about a coffee.
type Fields struct {
	Roaster  Field[string] `json:"roaster"`
	BeanName Field[string] `json:"beanName"`
	// OriginCountry lists the countries of a blend separated by commas.
	OriginCountry Field[string]    `json:"originCountry"`
	OriginRegion  Field[string]    `json:"originRegion"`
	Process       Field[string]    `json:"process"`
	RoastLevel    Field[string]    `json:"roastLevel"`
	RoastDate     Field[time.Time] `json:"roastDate"`
	WeightG       Field[float64]   `json:"weightG"`
	// RoasterCandidates and BeanNameCandidates are distinct readings, best first.
	RoasterCandidates  []string `json:"roasterCandidates"`
	BeanNameCandidates []string `json:"beanNameCandidates"`
}

// Label is the analyzed text of one photo.
type Label struct {
	rows []*row
	// roasters and beanNames are scored without the catalog.
	roasters, beanNames []candidate
}

// Parse analyzes lines, which may be in any order.
func Parse(lines []Line) Label {
	rows := buildRows(lines)
	assignKeys(rows)
	classifyRows(rows)
	roasters, beanNames := scoreCandidates(rows)
	return Label{rows: rows, roasters: roasters, beanNames: beanNames}
}

// HasText reports whether the photo holds a legible word or number, as opposed to OCR noise.
func (l Label) HasText() bool {
	const minConfidence, minCharacterCount = 0.8, 3
	return slices.ContainsFunc(l.rows, func(r *row) bool {
		return r.Confidence >= minConfidence && countAlphanumerics(r.Text) >= minCharacterCount
	})
}

// Extract returns the best reading of every field.
func (l Label) Extract(options Options) Fields {
	country, region := extractOrigin(l.rows)
	roasters, beanNames := l.rankNames(options)
	return Fields{
		Roaster:            selectBest(roasters),
		BeanName:           selectBest(beanNames),
		OriginCountry:      country,
		OriginRegion:       region,
		Process:            extractProcess(l.rows),
		RoastLevel:         extractRoastLevel(l.rows),
		RoastDate:          extractRoastDate(l.rows, options),
		WeightG:            extractWeight(l.rows),
		RoasterCandidates:  listValues(roasters),
		BeanNameCandidates: listValues(beanNames),
	}
}
