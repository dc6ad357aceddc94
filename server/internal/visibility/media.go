package visibility

// Media selects the viewer's own files, current avatars and the photos of ReadablePosts.
func Media(viewer Viewer) Scope {
	return newScope(viewer, `media.owner_id = @viewer
		OR EXISTS (SELECT FROM users WHERE users.avatar_key = media.key)
		OR EXISTS (
			SELECT FROM posts
			WHERE posts.photo_key = media.key AND (`+buildReadablePostCondition(viewer)+`))`)
}
