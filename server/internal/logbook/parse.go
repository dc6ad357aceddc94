package logbook

import (
	"math"
	"time"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/model"
	"peaberry/internal/text"
)

const (
	maxNameLength    = 100
	maxBarcodeLength = 32
	maxGrindLength   = 40
	maxNotesLength   = 2000
	maxTagLength     = 24
	maxTagCount      = 10

	minWeightG, maxWeightG = 1, 100_000
	maxWeightAdjustmentG   = 1_000_000
	minDoseG, maxDoseG     = 1, 100
	minWaterG, maxWaterG   = 1, 2000
	minTempC, maxTempC     = 0, 100
	minTimeSec, maxTimeSec = 0, 86_400
	minRating, maxRating   = 0.5, 5
	ratingStep             = 0.5

	// JSON timestamps have four-digit years.
	minYear, maxYear = 1900, 9999
)

// parseBag normalizes and validates the fields of a bag that its device decides.
func parseBag(write api.BagWrite, now time.Time) (model.Bag, apperror.FieldErrors) {
	var fields apperror.FieldErrors
	bag := model.Bag{
		ID:            write.ID,
		RoasterName:   text.Trim(write.RoasterName),
		BeanName:      text.Trim(write.BeanName),
		OriginCountry: text.TrimOptional(write.OriginCountry),
		OriginRegion:  text.TrimOptional(write.OriginRegion),
		Process:       write.Process,
		RoastLevel:    write.RoastLevel,
		Barcode:       text.TrimOptional(write.Barcode),
		RoastDate:     parseDate(&fields, "roastDate", text.TrimOptional(write.RoastDate)),
		WeightG:       write.WeightG,
		FinishedAt:    write.FinishedAt,
		UpdatedAt:     clampUpdatedAt(write.UpdatedAt, now),
	}
	if write.WeightAdjustmentG != nil {
		bag.WeightAdjustmentG = *write.WeightAdjustmentG
	}

	fields.CheckText("roasterName", bag.RoasterName, maxNameLength)
	fields.CheckText("beanName", bag.BeanName, maxNameLength)
	fields.CheckOptionalText("originCountry", bag.OriginCountry, maxNameLength)
	fields.CheckOptionalText("originRegion", bag.OriginRegion, maxNameLength)
	fields.CheckOptionalText("barcode", bag.Barcode, maxBarcodeLength)
	checkEnum[api.Process](&fields, "process", bag.Process)
	checkEnum[api.RoastLevel](&fields, "roastLevel", bag.RoastLevel)
	checkRange(&fields, "weightG", bag.WeightG, minWeightG, maxWeightG)
	checkRange(&fields, "weightAdjustmentG", &bag.WeightAdjustmentG, -maxWeightAdjustmentG, maxWeightAdjustmentG)
	checkYear(&fields, "roastDate", bag.RoastDate)
	checkYear(&fields, "finishedAt", bag.FinishedAt)
	checkYear(&fields, "updatedAt", &bag.UpdatedAt)
	return bag, fields
}

// parseBrew normalizes and validates the fields of a brew that its device decides. Visibility is
// empty when the write does not set it.
func parseBrew(write api.BrewWrite, now time.Time) (model.Brew, apperror.FieldErrors) {
	var fields apperror.FieldErrors
	brew := model.Brew{
		ID:        write.ID,
		BagID:     write.BagID,
		Method:    write.Method,
		DoseG:     write.DoseG,
		WaterG:    write.WaterG,
		Grind:     text.TrimOptional(write.Grind),
		TempC:     write.TempC,
		TimeSec:   write.TimeSec,
		Rating:    write.Rating,
		Tags:      parseTags(&fields, write.Tags),
		Notes:     text.TrimOptional(write.Notes),
		BrewedAt:  write.BrewedAt,
		UpdatedAt: clampUpdatedAt(write.UpdatedAt, now),
	}
	if write.Visibility != nil {
		brew.Visibility = model.Visibility(*write.Visibility)
	}

	checkEnum[api.BrewMethod](&fields, "method", &brew.Method)
	checkEnum[api.Visibility](&fields, "visibility", write.Visibility)
	checkRange(&fields, "doseG", brew.DoseG, minDoseG, maxDoseG)
	checkRange(&fields, "waterG", brew.WaterG, minWaterG, maxWaterG)
	checkRange(&fields, "tempC", brew.TempC, minTempC, maxTempC)
	checkRange(&fields, "timeSec", brew.TimeSec, minTimeSec, maxTimeSec)
	checkRange(&fields, "rating", brew.Rating, minRating, maxRating)
	if brew.Rating != nil && math.Mod(*brew.Rating, ratingStep) != 0 {
		fields.Add("rating", api.FieldErrorCodeInvalid, "rating %v is not a multiple of %v", *brew.Rating, ratingStep)
	}
	fields.CheckOptionalText("grind", brew.Grind, maxGrindLength)
	fields.CheckOptionalText("notes", brew.Notes, maxNotesLength)
	checkYear(&fields, "brewedAt", &brew.BrewedAt)
	checkYear(&fields, "updatedAt", &brew.UpdatedAt)
	return brew, fields
}

// clampUpdatedAt limits updatedAt to server time, so that a clock set ahead cannot override later
// edits, and to PostgreSQL's precision, so that a retried write equals the stored one.
func clampUpdatedAt(updatedAt, now time.Time) time.Time {
	if updatedAt.After(now) {
		return now
	}
	return updatedAt.Truncate(time.Microsecond)
}

func parseDate(fields *apperror.FieldErrors, field string, value *string) *time.Time {
	if value == nil {
		return nil
	}
	date, err := time.Parse(time.DateOnly, *value)
	if err != nil {
		fields.Add(field, api.FieldErrorCodeInvalid, "%s is not a date in the format YYYY-MM-DD", field)
		return nil
	}
	return &date
}

func parseTags(fields *apperror.FieldErrors, values *[]string) []string {
	tags := []string{}
	if values == nil {
		return tags
	}
	if len(*values) > maxTagCount {
		fields.Add("tags", api.FieldErrorCodeTooLong, "tag count %d exceeds maximum %d", len(*values), maxTagCount)
		return tags
	}
	for _, value := range *values {
		fields.CheckText("tags", value, maxTagLength)
		tags = append(tags, text.Trim(value))
	}
	return tags
}

func checkRange[Number int | float64](fields *apperror.FieldErrors, field string, value *Number, minimum, maximum Number) {
	if value != nil && (*value < minimum || *value > maximum) {
		fields.Add(field, api.FieldErrorCodeOutOfRange, "%s %v is outside %v to %v", field, *value, minimum, maximum)
	}
}

func checkYear(fields *apperror.FieldErrors, field string, value *time.Time) {
	if value != nil {
		checkRange(fields, field, new(value.UTC().Year()), minYear, maxYear)
	}
}

// enum is a string type generated from an enum of the OpenAPI file.
type enum interface {
	~string
	Valid() bool
}

func checkEnum[Enum enum](fields *apperror.FieldErrors, field string, value *string) {
	if value != nil && !Enum(*value).Valid() {
		fields.Add(field, api.FieldErrorCodeInvalid, "%s is not one of the allowed values", field)
	}
}
