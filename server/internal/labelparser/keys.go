package labelparser

import (
	"slices"
	"strings"
)

// labelField is what a printed key introduces. The values are those of vocabulary/keys.txt.
type labelField string

const (
	fieldNone          labelField = ""
	fieldRoaster       labelField = "roaster"
	fieldRoastLocation labelField = "roastLocation"
	fieldName          labelField = "name"
	fieldFarm          labelField = "farm"
	fieldProducer      labelField = "producer"
	fieldOrigin        labelField = "origin"
	fieldRegion        labelField = "region"
	fieldProcess       labelField = "process"
	fieldRoastLevel    labelField = "roastLevel"
	fieldRoastDate     labelField = "roastDate"
	fieldExpiryDate    labelField = "expiryDate"
	fieldHarvestDate   labelField = "harvestDate"
	fieldVariety       labelField = "variety"
	fieldFlavor        labelField = "flavor"
	fieldOther         labelField = "other"
	fieldWeight        labelField = "weight"
)

// The largest gaps between a key and its value, in multiples of the type height.
const (
	maxValueGapRight = 8.0
	maxValueGapBelow = 1.5
	maxValueGapAbove = 0.5
)

// maxValueHeightRatio keeps a heading from becoming the value of a nearby key.
const maxValueHeightRatio = 2.2

// assignKeys marks the keys of rows and sets the field of the tokens that form their values.
func assignKeys(rows []*row) {
	for _, current := range rows {
		markKeys(current)
		field := fieldNone
		for _, t := range current.tokens {
			if t.isKey {
				field = t.getKeyField()
			} else {
				t.field = field
			}
		}
	}
	for _, current := range rows {
		if lastToken := current.tokens[len(current.tokens)-1]; lastToken.isKey {
			assignValueRow(findValueRow(current), lastToken.getKeyField())
		}
	}
}

// getKeyField returns the field that the token would introduce as a key.
func (t *token) getKeyField() labelField {
	key, isListed := t.findTerm(categoryKey)
	if t.isKey && !isListed {
		return fieldOther
	}
	return labelField(key.value)
}

// markKeys tells keys from the same words inside a name or a sentence. A key has a colon, stands
// alone, starts its row, or follows another key in its row. "Roasted in" is a key in any position.
func markKeys(current *row) {
	hasOnlyKeys := current.tokens.hasOnlyCategory(categoryKey) && !current.isDisplayType
	hasEarlierKey := false
	for index, t := range current.tokens {
		key, isListed := t.findTerm(categoryKey)
		hasColon := strings.HasSuffix(current.Text, ":")
		if index+1 < len(current.tokens) {
			hasColon = strings.Contains(current.tokens[index+1].separator, ":")
		}
		isInKeyPosition := index == 0 || hasEarlierKey || t.startsSegment() || t.getKeyField() == fieldRoastLocation
		if isListed {
			t.isKey = hasColon || hasOnlyKeys || (isInKeyPosition && !key.isAmbiguous)
		} else {
			t.isKey = hasColon && index == 0 && t.isUnknownWord()
		}
		hasEarlierKey = hasEarlierKey || t.isKey
	}
}

// findValueRow returns the row beside, below or above keyRow that holds its value, or nil.
func findValueRow(keyRow *row) *row {
	canBeValue := func(r *row) bool { return !r.tokens[0].isKey && r.Box.Height <= maxValueHeightRatio*keyRow.Box.Height }
	hasValueRight := keyRow.isWithin(keyRow.right, maxValueGapRight) && canBeValue(keyRow.right)
	hasValueBelow := keyRow.isWithin(keyRow.below, maxValueGapBelow) && canBeValue(keyRow.below)
	if hasValueRight && hasValueBelow {
		gapRight, gapBelow := measureDistance(keyRow.Box, keyRow.right.Box), measureDistance(keyRow.Box, keyRow.below.Box)
		hasValueRight = gapRight/maxValueGapRight < gapBelow/maxValueGapBelow
	}
	switch {
	case hasValueRight:
		return keyRow.right
	case hasValueBelow:
		return keyRow.below
	case keyRow.tokens[0].isKey && keyRow.isWithin(keyRow.above, maxValueGapAbove) && canBeValue(keyRow.above):
		return keyRow.above
	default:
		return nil
	}
}

func assignValueRow(valueRow *row, field labelField) {
	if valueRow == nil {
		return
	}
	for _, t := range valueRow.tokens {
		if !t.isKey && t.field == fieldNone {
			t.field = field
		}
	}
}

// selectField returns the tokens that are the value of any of anyOf.
func (l tokenList) selectField(anyOf ...labelField) tokenList {
	return slices.DeleteFunc(slices.Clone(l), func(t *token) bool { return !slices.Contains(anyOf, t.field) })
}

// mentionsKey reports whether a key of field occurs in any position, also inside a sentence.
func (l tokenList) mentionsKey(field labelField) bool {
	return slices.ContainsFunc(l, func(t *token) bool { return t.getKeyField() == field })
}
