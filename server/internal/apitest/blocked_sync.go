package apitest

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"peaberry/api"
)

// BlockedSync is a sync that has written its bag and waits for a lock before writing its brews.
// A test can inject a fault at that exact point.
type BlockedSync struct {
	Request api.SyncRequest

	lockHolder *gorm.DB
	call       errgroup.Group
	response   *api.SyncLogbookResponse
}

// StartBlockedSync sends a new bag with brews, and returns once the server is blocked on them.
func (u *User) StartBlockedSync(t testing.TB, db *gorm.DB) *BlockedSync {
	t.Helper()
	bag := BuildBag("Harbor Roasters", "Huila")
	blocked := &BlockedSync{
		Request:    api.SyncRequest{Bags: &[]api.BagWrite{bag}, Brews: BuildBrews(bag.ID, 10)},
		lockHolder: db.WithContext(t.Context()).Begin(),
	}
	require.NoError(t, blocked.lockHolder.Exec("LOCK TABLE brews IN SHARE MODE").Error)
	blocked.call.Go(func() (err error) {
		blocked.response, err = u.SyncLogbookWithResponse(t.Context(), blocked.Request)
		return err
	})
	WaitForBlockedStatement(t, db)
	return blocked
}

// Finish releases the lock and returns the outcome of the request.
func (b *BlockedSync) Finish(t testing.TB) (*api.SyncLogbookResponse, error) {
	t.Helper()
	require.NoError(t, b.lockHolder.Rollback().Error)
	err := b.call.Wait()
	return b.response, err
}
