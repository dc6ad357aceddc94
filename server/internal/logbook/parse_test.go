package logbook_test

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
)

// describeRejection returns the only rejection of response as "field code".
func describeRejection(t *testing.T, response api.SyncResponse) string {
	require.Len(t, response.Rejections, 1)
	require.Len(t, response.Rejections[0].Fields, 1)
	fieldError := response.Rejections[0].Fields[0]
	return fieldError.Field + " " + string(fieldError.Code)
}

func TestSyncRejectsInvalidBrew(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	tests := []struct {
		expected    string
		changeWrite func(*api.BrewWrite)
	}{
		{"bagId invalid", func(brew *api.BrewWrite) { brew.BagID = uuid.New() }},
		{"method invalid", func(brew *api.BrewWrite) { brew.Method = "siphon" }},
		{"visibility invalid", func(brew *api.BrewWrite) { brew.Visibility = new("friends") }},
		{"doseG out_of_range", func(brew *api.BrewWrite) { brew.DoseG = new(0.9) }},
		{"doseG out_of_range", func(brew *api.BrewWrite) { brew.DoseG = new(100.1) }},
		{"waterG out_of_range", func(brew *api.BrewWrite) { brew.WaterG = new(0.0) }},
		{"waterG out_of_range", func(brew *api.BrewWrite) { brew.WaterG = new(2001.0) }},
		{"tempC out_of_range", func(brew *api.BrewWrite) { brew.TempC = new(-1) }},
		{"tempC out_of_range", func(brew *api.BrewWrite) { brew.TempC = new(101) }},
		{"timeSec out_of_range", func(brew *api.BrewWrite) { brew.TimeSec = new(86_401) }},
		{"rating out_of_range", func(brew *api.BrewWrite) { brew.Rating = new(0.0) }},
		{"rating out_of_range", func(brew *api.BrewWrite) { brew.Rating = new(5.5) }},
		{"rating invalid", func(brew *api.BrewWrite) { brew.Rating = new(4.3) }},
		{"grind too_long", func(brew *api.BrewWrite) { brew.Grind = new(strings.Repeat("a", 41)) }},
		{"notes too_long", func(brew *api.BrewWrite) { brew.Notes = new(strings.Repeat("a", 2001)) }},
		{"notes invalid", func(brew *api.BrewWrite) { brew.Notes = new("a\x00b") }},
		{"tags too_long", func(brew *api.BrewWrite) { brew.Tags = new(slices.Repeat([]string{"a"}, 11)) }},
		{"tags too_long", func(brew *api.BrewWrite) { brew.Tags = &[]string{strings.Repeat("a", 25)} }},
		{"tags invalid", func(brew *api.BrewWrite) { brew.Tags = &[]string{"a\x00"} }},
		{"brewedAt out_of_range", func(brew *api.BrewWrite) { brew.BrewedAt = time.Time{} }},
	}
	for _, test := range tests {
		t.Run(test.expected, func(t *testing.T) {
			write := apitest.BuildBrew(bag.ID)
			test.changeWrite(&write)

			response := user.Sync(t, api.SyncRequest{Brews: &[]api.BrewWrite{write}})

			assert.Equal(t, test.expected, describeRejection(t, response))
			assert.Empty(t, response.Brews)
		})
	}
}

func TestSyncRejectsInvalidBag(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	tests := []struct {
		expected    string
		changeWrite func(*api.BagWrite)
	}{
		{"roasterName required", func(bag *api.BagWrite) { bag.RoasterName = "  " }},
		{"roasterName invalid", func(bag *api.BagWrite) { bag.RoasterName = "a\x00" }},
		{"beanName too_long", func(bag *api.BagWrite) { bag.BeanName = strings.Repeat("a", 101) }},
		{"originCountry too_long", func(bag *api.BagWrite) { bag.OriginCountry = new(strings.Repeat("a", 101)) }},
		{"originRegion too_long", func(bag *api.BagWrite) { bag.OriginRegion = new(strings.Repeat("a", 101)) }},
		{"barcode too_long", func(bag *api.BagWrite) { bag.Barcode = new(strings.Repeat("1", 33)) }},
		{"process invalid", func(bag *api.BagWrite) { bag.Process = new("dry") }},
		{"roastLevel invalid", func(bag *api.BagWrite) { bag.RoastLevel = new("city") }},
		{"roastDate invalid", func(bag *api.BagWrite) { bag.RoastDate = new("2023-02-29") }},
		{"roastDate out_of_range", func(bag *api.BagWrite) { bag.RoastDate = new("0000-01-01") }},
		{"weightG out_of_range", func(bag *api.BagWrite) { bag.WeightG = new(0.0) }},
		{"weightAdjustmentG out_of_range", func(bag *api.BagWrite) { bag.WeightAdjustmentG = new(-1_000_001.0) }},
	}
	for _, test := range tests {
		t.Run(test.expected, func(t *testing.T) {
			write := apitest.BuildBag("Ridge Roasters", "Guji")
			test.changeWrite(&write)

			response := user.Sync(t, api.SyncRequest{Bags: &[]api.BagWrite{write}})

			assert.Equal(t, test.expected, describeRejection(t, response))
			assert.Empty(t, response.Bags)
		})
	}
}

func TestSyncAcceptsFullBatchOfBrewsAtTheUpperLimits(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	writes := *apitest.BuildBrews(bag.ID, maxBatchSize)
	for i := range writes {
		write := &writes[i]
		write.DoseG, write.WaterG, write.TempC, write.TimeSec, write.Rating = new(100.0), new(2000.0), new(100), new(86_400), new(5.0)
		write.Notes = new(" " + strings.Repeat("😀", 2000) + " ")
		write.Tags = new(slices.Repeat([]string{strings.Repeat("😀", 24)}, 10))
	}

	response := user.Sync(t, api.SyncRequest{Brews: &writes})

	assert.Len(t, response.Brews, maxBatchSize)
}

func TestSyncAcceptsBrewAtTheLowerLimits(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	write := apitest.BuildBrew(bag.ID)
	write.DoseG, write.WaterG, write.TempC, write.TimeSec, write.Rating = new(1.0), new(1.0), new(0), new(0), new(0.5)

	assert.Empty(t, user.Sync(t, api.SyncRequest{Brews: &[]api.BrewWrite{write}}).Rejections)
}

func TestRejectedRecordDoesNotBlockTheOthers(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	invalid, valid := apitest.BuildBrew(bag.ID), apitest.BuildBrew(bag.ID)
	invalid.Rating = new(5.5)

	response := user.Sync(t, api.SyncRequest{Brews: &[]api.BrewWrite{invalid, valid}})

	require.Len(t, response.Rejections, 1)
	assert.Equal(t, invalid.ID, response.Rejections[0].ID)
	assert.Equal(t, []uuid.UUID{valid.ID}, listBrewIDs(response.Brews))
}

func TestSyncRejectsBrewOfAnotherUsersBag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	bag := server.CreateTestUser(t).CreateBag(t, "Ridge Roasters", "Guji")

	response := server.CreateTestUser(t).Sync(t, api.SyncRequest{Brews: apitest.BuildBrews(bag.ID, 1)})

	assert.Equal(t, "bagId invalid", describeRejection(t, response))
}
