package visibility

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// blockedUserIDs lists the users whom the viewer blocked and those who blocked the viewer.
const blockedUserIDs = `(
	SELECT blocked_id FROM blocks WHERE blocker_id = @viewer
	UNION ALL
	SELECT blocker_id FROM blocks WHERE blocked_id = @viewer)`

const userHasProfile = `users.handle IS NOT NULL AND users.deleted_at IS NULL`

// Users selects the profiles that the viewer may open or find.
func Users(viewer Viewer) Scope {
	return newScope(viewer, userHasProfile+` AND users.id NOT IN `+blockedUserIDs)
}

// BlockedUsers selects the profiles that the viewer blocked.
func BlockedUsers(viewer Viewer) Scope {
	return newScope(viewer, userHasProfile+
		` AND users.id IN (SELECT blocked_id FROM blocks WHERE blocker_id = @viewer)`)
}

// ListBlockedUserIDs returns the users on the other side of a block, whichever side made it.
func ListBlockedUserIDs(db *gorm.DB, viewer Viewer) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	if err := db.Raw("?", bindViewer(viewer, blockedUserIDs)).Find(&userIDs).Error; err != nil {
		return nil, fmt.Errorf("list blocks of user %s: %w", viewer.ID, err)
	}
	return userIDs, nil
}
