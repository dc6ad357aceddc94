package httpapi

import (
	"peaberry/internal/discovery"
	"peaberry/internal/feed"
	"peaberry/internal/moderation"
	"peaberry/internal/post"
	"peaberry/internal/realtime"
)

// communityHandlers implements the operations for posts, the feed, discovery, safety and curation.
type communityHandlers struct {
	posts      *post.Service
	feed       *feed.Service
	discovery  *discovery.Service
	moderation *moderation.Service
	hub        *realtime.Hub
}

func newCommunityHandlers(deps Dependencies) communityHandlers {
	return communityHandlers{
		posts:      post.NewService(deps.DB, deps.Events),
		feed:       feed.NewService(deps.DB),
		discovery:  discovery.NewService(deps.DB),
		moderation: moderation.NewService(deps.DB, deps.Events),
		hub:        deps.Hub,
	}
}
