package visibility

// Statuses are SQL literals because PostgreSQL may skip a partial index for a bound parameter.
const (
	postIsVisible = `posts.status = 'visible'`
	postIsListed  = postIsVisible + ` AND posts.author_id NOT IN ` + blockedUserIDs
	// postIsShared holds while the author publishes the post, whatever moderation decided.
	postIsShared   = `posts.deleted_at IS NULL AND posts.withdrawn_at IS NULL`
	postIsOwn      = postIsShared + ` AND posts.author_id = @viewer`
	postIsReported = postIsShared + ` AND (posts.moderation <> 'none' OR EXISTS (
		SELECT FROM reports WHERE reports.post_id = posts.id AND reports.status = 'open'))`
)

// VisiblePosts selects the posts of the viewer's feed, which are also the ones that the viewer
// may like, comment on and report.
func VisiblePosts(viewer Viewer) Scope {
	return newScope(viewer, postIsListed)
}

// ProfilePosts adds to VisiblePosts the viewer's own posts that moderation hid.
func ProfilePosts(viewer Viewer) Scope {
	return newScope(viewer, `(`+postIsListed+`) OR (`+postIsOwn+`)`)
}

// ReadablePosts selects the posts that the viewer may open: ProfilePosts and, for a curator,
// the reported and hidden ones.
func ReadablePosts(viewer Viewer) Scope {
	return newScope(viewer, buildReadablePostCondition(viewer))
}

// Comments selects the comments that the viewer may read under a readable post, including the
// placeholders of deleted accounts.
func Comments(viewer Viewer) Scope {
	return newScope(viewer, `comments.deleted_at IS NULL
		AND (comments.author_id IS NULL OR comments.author_id NOT IN `+blockedUserIDs+`)
		AND EXISTS (
			SELECT FROM posts
			WHERE posts.id = comments.post_id AND (`+buildReadablePostCondition(viewer)+`))`)
}

func buildReadablePostCondition(viewer Viewer) string {
	condition := `(` + postIsListed + `) OR (` + postIsOwn + `)`
	if viewer.IsCurator {
		// Blocks do not apply: an author must not escape review by blocking the curators.
		condition += ` OR (` + postIsReported + `)`
	}
	return condition
}
