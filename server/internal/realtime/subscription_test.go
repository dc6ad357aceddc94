package realtime_test

import (
	"bytes"
	"context"
	"log/slog"
	"net"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/internal/apitest"
	"peaberry/internal/event"
)

// resubscribingConnection sends each SUBSCRIBE twice, so that Redis confirms it twice, as it does
// when go-redis replaces a connection without reporting an error.
type resubscribingConnection struct {
	net.Conn
}

func (c resubscribingConnection) Write(command []byte) (int, error) {
	if !bytes.Contains(command, []byte("subscribe")) {
		return c.Conn.Write(command)
	}
	_, err := c.Conn.Write(bytes.Repeat(command, 2))
	return len(command), err
}

func TestSubscriptionEndsWhenTheRedisClientResubscribes(t *testing.T) {
	t.Parallel()
	cfg := apitest.NewConfig(t)
	options := apitest.Must(redis.ParseURL(cfg.RedisURL))
	options.Dialer = func(ctx context.Context, network, address string) (net.Conn, error) {
		connection, err := redis.NewDialer(options)(ctx, network, address)
		return resubscribingConnection{connection}, err
	}
	client := redis.NewClient(options)
	t.Cleanup(func() { assert.NoError(t, client.Close()) })
	bus := event.NewBus(client, cfg.RedisNamespace, slog.New(slog.DiscardHandler))
	isSubscribed := false
	onSubscribed := func() {
		require.False(t, isSubscribed, "onSubscribed ran twice")
		isSubscribed = true
	}

	err := bus.Subscribe(t.Context(), onSubscribed, func(event.Event) {})

	assert.ErrorContains(t, err, "resubscribed")
}
