package visibility

import "gorm.io/gorm"

const brewIsPublic = `brews.visibility = 'public'`

// PublicBrews selects the brews that the viewer may see with their owner's name.
func PublicBrews(viewer Viewer) Scope {
	return newScope(viewer, brewIsPublic+` AND brews.user_id NOT IN `+blockedUserIDs)
}

// CountedBrews selects the brews behind ratings, counts and trending. Those figures name no one,
// so they are the same for every viewer.
func CountedBrews(db *gorm.DB) *gorm.DB {
	return db.Where(brewIsPublic)
}
