package event

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"time"

	"github.com/redis/go-redis/v9"
)

// receiveTimeout bounds both the silence before a ping and the wait for its reply.
const receiveTimeout = 5 * time.Second

// Subscribe calls onSubscribed once Redis confirms the subscription, then onEvent for each event.
// It returns when ctx ends or the connection fails. It never reconnects, because Redis does not
// replay messages and the caller has to know about the gap.
func (b *Bus) Subscribe(ctx context.Context, onSubscribed func(), onEvent func(Event)) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	subscription := b.client.Subscribe(ctx, b.channel)
	// Only Close interrupts a blocked receive. Its error is that of a connection already broken.
	context.AfterFunc(ctx, func() { _ = subscription.Close() })

	isSubscribed := false
	for {
		reply, err := receiveReply(ctx, subscription)
		if err != nil {
			return fmt.Errorf("receive from Redis channel %s: %w", b.channel, err)
		}
		switch reply := reply.(type) {
		case *redis.Subscription:
			// go-redis can replace a connection without returning an error, as in a server's maintenance.
			if isSubscribed {
				return fmt.Errorf("client resubscribed to Redis channel %s", b.channel)
			}
			isSubscribed = true
			onSubscribed()
		case *redis.Message:
			var event Event
			if err := json.Unmarshal([]byte(reply.Payload), &event); err != nil {
				return fmt.Errorf("decode event from Redis channel %s: %w", b.channel, err)
			}
			onEvent(event)
		}
	}
}

// receiveReply pings an idle connection, so that one that was cut silently also ends in an error.
func receiveReply(ctx context.Context, subscription *redis.PubSub) (any, error) {
	reply, err := subscription.ReceiveTimeout(ctx, receiveTimeout)
	if !errors.Is(err, os.ErrDeadlineExceeded) {
		return reply, err
	}
	if err := subscription.Ping(ctx); err != nil {
		return nil, err
	}
	return subscription.ReceiveTimeout(ctx, receiveTimeout)
}
