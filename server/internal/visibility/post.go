package visibility

// Statuses are SQL literals because PostgreSQL may skip a partial index for a bound parameter.
const (
	postIsListed = `posts.status = 'visible' AND posts.author_id NOT IN ` + blockedUserIDs
	postIsOwn    = `posts.deleted_at IS NULL AND posts.author_id = @viewer`

	// Blocks do not apply to the two conditions for curators: an author must not escape review by
	// blocking them.
	postIsReported = `posts.deleted_at IS NULL AND posts.withdrawn_at IS NULL AND (
		posts.moderation <> 'none'
		OR EXISTS (SELECT FROM reports WHERE reports.post_id = posts.id AND reports.status = 'open'))`
	commentIsReported = `EXISTS (
		SELECT FROM reports WHERE reports.comment_id = comments.id AND reports.status = 'open')`
)

// VisiblePosts selects the posts of the viewer's feed, which are also the ones that the viewer
// may like, comment on and report.
func VisiblePosts(viewer Viewer) Scope {
	return newScope(viewer, postIsListed)
}

// ProfilePosts adds to VisiblePosts the viewer's own posts that moderation hid.
func ProfilePosts(viewer Viewer) Scope {
	return newScope(viewer, `(`+postIsListed+`) OR (`+postIsOwn+` AND posts.withdrawn_at IS NULL)`)
}

// ReadablePosts selects the posts that the viewer may open: VisiblePosts, their own hidden posts
// and, for a curator, the reported and moderated ones.
func ReadablePosts(viewer Viewer) Scope {
	return newScope(viewer, buildReadablePostCondition(viewer))
}

// Comments selects the comments that the viewer may read under ReadablePosts, including the
// placeholders of deleted accounts.
func Comments(viewer Viewer) Scope {
	authorCondition := `comments.author_id IS NULL OR comments.author_id NOT IN ` + blockedUserIDs
	if viewer.IsCurator {
		authorCondition += ` OR ` + commentIsReported
	}
	return newScope(viewer, `comments.deleted_at IS NULL AND (`+authorCondition+`) AND EXISTS (
		SELECT FROM posts
		WHERE posts.id = comments.post_id AND (`+buildReadablePostCondition(viewer)+`))`)
}

func buildReadablePostCondition(viewer Viewer) string {
	condition := `(` + postIsListed + `) OR (` + postIsOwn + `)`
	if viewer.IsCurator {
		condition += ` OR (` + postIsReported + `)`
	}
	return condition
}
