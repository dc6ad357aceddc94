package apitest

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/database"
)

// BuildBag returns a valid write of a new bag.
func BuildBag(roasterName, beanName string) api.BagWrite {
	return api.BagWrite{ID: uuid.New(), UpdatedAt: database.Now(), RoasterName: roasterName, BeanName: beanName}
}

// BuildBrew returns a valid write of a new brew, which takes the user's default visibility.
func BuildBrew(bagID uuid.UUID) api.BrewWrite {
	now := database.Now()
	return api.BrewWrite{ID: uuid.New(), UpdatedAt: now, BagID: bagID, Method: string(api.BrewMethodPourOver), BrewedAt: now}
}

// BuildBrews returns count results of BuildBrew, for api.SyncRequest.Brews.
func BuildBrews(bagID uuid.UUID, count int) *[]api.BrewWrite {
	writes := make([]api.BrewWrite, count)
	for i := range writes {
		writes[i] = BuildBrew(bagID)
	}
	return &writes
}

// Sync sends a sync request that must succeed. Single records may still be rejected.
func (u *User) Sync(t testing.TB, request api.SyncRequest) api.SyncResponse {
	t.Helper()
	response := Must(u.SyncLogbookWithResponse(t.Context(), request))
	require.NotNil(t, response.JSON200, "%s", response.Body)
	return *response.JSON200
}

// PullLogbook pulls every page, as a new phone does, and returns them as one response.
func (u *User) PullLogbook(t testing.TB) api.SyncResponse {
	t.Helper()
	logbook := u.Sync(t, api.SyncRequest{})
	for logbook.HasMore {
		page := u.Sync(t, api.SyncRequest{Cursor: logbook.Cursor})
		logbook.Cursor, logbook.HasMore = page.Cursor, page.HasMore
		logbook.Bags = append(logbook.Bags, page.Bags...)
		logbook.Brews = append(logbook.Brews, page.Brews...)
		logbook.DeletedBagIds = append(logbook.DeletedBagIds, page.DeletedBagIds...)
		logbook.DeletedBrewIds = append(logbook.DeletedBrewIds, page.DeletedBrewIds...)
	}
	return logbook
}

// PushBag syncs one valid bag and returns its stored state.
func (u *User) PushBag(t testing.TB, write api.BagWrite) api.Bag {
	t.Helper()
	response := u.Sync(t, api.SyncRequest{Bags: &[]api.BagWrite{write}})
	require.Empty(t, response.Rejections)
	index := slices.IndexFunc(response.Bags, func(bag api.Bag) bool { return bag.ID == write.ID })
	require.NotEqual(t, -1, index, "the response has no bag %s", write.ID)
	return response.Bags[index]
}

// PushBrew syncs one valid brew and returns its stored state.
func (u *User) PushBrew(t testing.TB, write api.BrewWrite) api.Brew {
	t.Helper()
	response := u.Sync(t, api.SyncRequest{Brews: &[]api.BrewWrite{write}})
	require.Empty(t, response.Rejections)
	return findBrew(t, response.Brews, write.ID)
}

// CreateBag syncs a new bag.
func (u *User) CreateBag(t testing.TB, roasterName, beanName string) api.Bag {
	t.Helper()
	return u.PushBag(t, BuildBag(roasterName, beanName))
}

// CreateBrew syncs a new brew.
func (u *User) CreateBrew(t testing.TB, bagID uuid.UUID, visibility api.Visibility) api.Brew {
	t.Helper()
	write := BuildBrew(bagID)
	write.Visibility = new(string(visibility))
	return u.PushBrew(t, write)
}

// GetBrew returns the stored state of one of the user's brews.
func (u *User) GetBrew(t testing.TB, brewID uuid.UUID) api.Brew {
	t.Helper()
	return findBrew(t, u.PullLogbook(t).Brews, brewID)
}

// SetBrewVisibility changes a brew's visibility as an up-to-date device does.
func (u *User) SetBrewVisibility(t testing.TB, brewID uuid.UUID, visibility api.Visibility) {
	t.Helper()
	write := BuildBrewEdit(u.GetBrew(t, brewID))
	write.Visibility = new(string(visibility))
	u.PushBrew(t, write)
}

// DeleteBrew syncs the deletion of a brew.
func (u *User) DeleteBrew(t testing.TB, brewID uuid.UUID) api.SyncResponse {
	t.Helper()
	return u.Sync(t, api.SyncRequest{DeletedBrewIds: &[]uuid.UUID{brewID}})
}

// DeleteBag syncs the deletion of a bag.
func (u *User) DeleteBag(t testing.TB, bagID uuid.UUID) api.SyncResponse {
	t.Helper()
	return u.Sync(t, api.SyncRequest{DeletedBagIds: &[]uuid.UUID{bagID}})
}

// BuildBrewEdit returns a write that is based on brew and changes only its updatedAt.
func BuildBrewEdit(brew api.Brew) api.BrewWrite {
	return api.BrewWrite{
		ID:          brew.ID,
		BaseVersion: brew.Version,
		UpdatedAt:   database.Now(),
		BagID:       brew.BagID,
		Method:      string(brew.Method),
		BrewedAt:    brew.BrewedAt,
		DoseG:       brew.DoseG,
		WaterG:      brew.WaterG,
		Grind:       brew.Grind,
		TempC:       brew.TempC,
		TimeSec:     brew.TimeSec,
		Rating:      brew.Rating,
		Tags:        &brew.Tags,
		Notes:       brew.Notes,
		PhotoKey:    brew.PhotoKey,
	}
}

// BuildBagEdit returns a write that is based on bag and keeps only its two names.
func BuildBagEdit(bag api.Bag) api.BagWrite {
	write := BuildBag(bag.RoasterName, bag.BeanName)
	write.ID, write.BaseVersion = bag.ID, bag.Version
	return write
}

func findBrew(t testing.TB, brews []api.Brew, brewID uuid.UUID) api.Brew {
	t.Helper()
	index := slices.IndexFunc(brews, func(brew api.Brew) bool { return brew.ID == brewID })
	require.NotEqual(t, -1, index, "the response has no brew %s", brewID)
	return brews[index]
}
