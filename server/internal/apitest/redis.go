package apitest

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const redisHint = "tests need Redis: start it, or set REDIS_URL"

// FlushRedis deletes every Redis key of the server, as a restart of Redis would.
func (s *Server) FlushRedis(t testing.TB) {
	t.Helper()
	deleteRedisNamespace(t, s.Config.RedisNamespace)
}

func getRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

func createRedisNamespace(t testing.TB) string {
	t.Helper()
	require.NoError(t, connectToRedis(t).Close())
	namespace := "peaberry-test-" + rand.Text()
	t.Cleanup(func() { deleteRedisNamespace(t, namespace) })
	return namespace
}

func deleteRedisNamespace(t testing.TB, namespace string) {
	t.Helper()
	ctx, client := context.Background(), connectToRedis(t)
	keys, err := client.Keys(ctx, "*"+namespace+"*").Result()
	assert.NoError(t, err)
	for _, key := range keys {
		assert.NoError(t, client.Del(ctx, key).Err())
	}
	assert.NoError(t, client.SRem(ctx, "asynq:queues", namespace).Err())
	assert.NoError(t, client.Close())
}

func connectToRedis(t testing.TB) *redis.Client {
	t.Helper()
	options, err := redis.ParseURL(getRedisURL())
	require.NoError(t, err, redisHint)
	client := redis.NewClient(options)
	require.NoError(t, client.Ping(context.Background()).Err(), redisHint)
	return client
}
