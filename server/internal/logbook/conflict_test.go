package logbook_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"peaberry/api"
	"peaberry/internal/apitest"
)

func TestConflictResolution(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	tests := map[string]struct {
		baseVersionOffset int64
		updatedAtOffset   time.Duration
		isApplied         bool
	}{
		"current base version wins with earlier updatedAt": {0, -time.Hour, true},
		"stale base version wins with later updatedAt":     {-1, time.Microsecond, true},
		"stale base version loses with equal updatedAt":    {-1, 0, false},
		"stale base version loses with earlier updatedAt":  {-1, -time.Microsecond, false},
	}
	for name, test := range tests {
		t.Run("brew: "+name, func(t *testing.T) {
			stored := user.CreateBrew(t, bag.ID, api.VisibilityPrivate)
			edit := apitest.BuildBrewEdit(stored)
			edit.BaseVersion += test.baseVersionOffset
			edit.UpdatedAt, edit.Notes = stored.UpdatedAt.Add(test.updatedAtOffset), new("edited")

			assert.Equal(t, test.isApplied, user.PushBrew(t, edit).Notes != nil)
		})
		t.Run("bag: "+name, func(t *testing.T) {
			stored := user.CreateBag(t, "Ridge Roasters", "Guji")
			edit := apitest.BuildBagEdit(stored)
			edit.BaseVersion += test.baseVersionOffset
			edit.UpdatedAt, edit.WeightG = stored.UpdatedAt.Add(test.updatedAtOffset), new(250.0)

			assert.Equal(t, test.isApplied, user.PushBag(t, edit).WeightG != nil)
		})
	}
}

func TestFutureUpdatedAtIsClampedToServerTime(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	write := apitest.BuildBrew(bag.ID)
	write.UpdatedAt = time.Now().AddDate(1, 0, 0)

	stored := user.PushBrew(t, write)

	assert.WithinRange(t, stored.UpdatedAt, write.BrewedAt, time.Now())
}

func TestRetriedWriteChangesNothing(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	write := apitest.BuildBrew(bag.ID)
	write.UpdatedAt = march1.Add(time.Nanosecond)
	expected := user.PushBrew(t, write)

	assert.Equal(t, expected, user.PushBrew(t, write))
}

func TestLosingWriteReceivesStoredRecordWhateverTheCursor(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	stored := user.CreateBrew(t, bag.ID, api.VisibilityPrivate)
	edit := apitest.BuildBrewEdit(stored)
	edit.BaseVersion, edit.UpdatedAt = 0, march1

	response := user.Sync(t, api.SyncRequest{Cursor: stored.Version, Brews: &[]api.BrewWrite{edit}})

	assert.Equal(t, []api.Brew{stored}, response.Brews)
}

func TestNewBrewTakesDefaultVisibility(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)

	before := user.PushBrew(t, apitest.BuildBrew(bag.ID))
	user.UpdateProfile(t, api.UserUpdate{DefaultVisibility: new(api.VisibilityPublic)})
	after := user.PushBrew(t, apitest.BuildBrew(bag.ID))

	assert.Equal(t, api.VisibilityPrivate, before.Visibility)
	assert.Equal(t, api.VisibilityPublic, after.Visibility)
}

func TestVisibilityResolution(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	user.UpdateProfile(t, api.UserUpdate{DefaultVisibility: new(api.VisibilityPublic)})
	const private, public = api.VisibilityPrivate, api.VisibilityPublic
	keepCurrent := func(*api.BrewWrite) {}
	makeStale := func(edit *api.BrewWrite) { edit.BaseVersion = 0 }
	makeLosing := func(edit *api.BrewWrite) { edit.BaseVersion, edit.UpdatedAt = 0, march1 }
	makeInvalid := func(edit *api.BrewWrite) { edit.DoseG = new(0.0) }
	tests := map[string]struct {
		stored        api.Visibility
		requested     *string
		changeEdit    func(*api.BrewWrite)
		expected      api.Visibility
		isRestApplied bool
	}{
		"omitted keeps private":                  {private, nil, keepCurrent, private, true},
		"omitted keeps public":                   {public, nil, keepCurrent, public, true},
		"public applies on current version":      {private, new("public"), keepCurrent, public, true},
		"public is ignored on stale version":     {private, new("public"), makeStale, private, true},
		"private applies on stale version":       {public, new("private"), makeStale, private, true},
		"private applies when the write loses":   {public, new("private"), makeLosing, private, false},
		"private applies when write is rejected": {public, new("private"), makeInvalid, private, false},
		"public is ignored when rejected":        {private, new("public"), makeInvalid, private, false},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			edit := apitest.BuildBrewEdit(user.CreateBrew(t, bag.ID, test.stored))
			edit.Visibility, edit.Notes = test.requested, new("edited")
			test.changeEdit(&edit)

			user.Sync(t, api.SyncRequest{Brews: &[]api.BrewWrite{edit}})

			actual := user.GetBrew(t, edit.ID)
			assert.Equal(t, test.expected, actual.Visibility)
			assert.Equal(t, test.isRestApplied, actual.Notes != nil)
		})
	}
}

func TestLosingWriteMakesBrewPrivateWhileItsBagIsRenamed(t *testing.T) {
	t.Parallel()
	user, bag := createUserWithBag(t)
	rename, edit := apitest.BuildBagEdit(bag), apitest.BuildBrewEdit(user.CreateBrew(t, bag.ID, api.VisibilityPublic))
	rename.BeanName = "Huila"
	edit.BaseVersion, edit.UpdatedAt, edit.Visibility = 0, march1, new("private")

	user.Sync(t, api.SyncRequest{Bags: &[]api.BagWrite{rename}, Brews: &[]api.BrewWrite{edit}})

	assert.Equal(t, api.VisibilityPrivate, user.GetBrew(t, edit.ID).Visibility)
}
