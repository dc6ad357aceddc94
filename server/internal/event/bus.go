package event

import (
	"context"
	"encoding/json"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// Bus publishes events to every instance, including its own.
//
// The Publish methods log a failure instead of returning it: the change is already committed,
// and clients catch up from PostgreSQL.
type Bus struct {
	client  *redis.Client
	channel string
	logger  *slog.Logger
}

// NewBus returns a Bus that reaches the instances with the same namespace. Redis channels ignore
// the database number, so the namespace is what separates deployments on one Redis server.
func NewBus(client *redis.Client, namespace string, logger *slog.Logger) *Bus {
	return &Bus{client: client, channel: namespace + ":events", logger: logger}
}

// PublishPostNew announces a post to everyone except excludedUserIDs.
func (b *Bus) PublishPostNew(ctx context.Context, postID uuid.UUID, excludedUserIDs []uuid.UUID) {
	b.publishEvent(ctx, Event{Type: PostNew, IDs: []uuid.UUID{postID}, ExcludedUserIDs: excludedUserIDs})
}

// PublishPostsHidden removes withdrawn or moderated posts from open feeds.
func (b *Bus) PublishPostsHidden(ctx context.Context, postIDs []uuid.UUID) {
	b.publishEvent(ctx, Event{Type: PostHidden, IDs: postIDs})
}

// PublishPostsDeleted removes deleted posts from open feeds.
func (b *Bus) PublishPostsDeleted(ctx context.Context, postIDs []uuid.UUID) {
	b.publishEvent(ctx, Event{Type: PostDeleted, IDs: postIDs})
}

// PublishSessionsRevoked closes the sockets of the sessions.
func (b *Bus) PublishSessionsRevoked(ctx context.Context, sessionIDs []uuid.UUID) {
	b.publishEvent(ctx, Event{Type: SessionRevoked, IDs: sessionIDs})
}

func (b *Bus) publishEvent(ctx context.Context, event Event) {
	if len(event.IDs) == 0 {
		return
	}
	// The event must go out even when the client that caused it has disconnected.
	ctx = context.WithoutCancel(ctx)

	payload, err := json.Marshal(event)
	if err == nil {
		err = b.client.Publish(ctx, b.channel, payload).Err()
	}
	if err != nil {
		b.logger.ErrorContext(ctx, "publish event", "type", event.Type, "error", err)
	}
}
