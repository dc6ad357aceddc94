package ratelimit

import (
	"context"
	"log/slog"
	"net"

	"github.com/redis/go-redis/v9"
)

// ipv6SubscriberBits is the prefix that one subscriber controls.
const ipv6SubscriberBits = 64

// IPLimiter counts requests per IP address in Redis, in fixed windows.
type IPLimiter struct {
	client    *redis.Client
	keyPrefix string
	window    Window
	logger    *slog.Logger
}

// NewIPLimiter returns an IPLimiter that shares its counters with the instances of namespace.
func NewIPLimiter(client *redis.Client, namespace string, window Window, logger *slog.Logger) *IPLimiter {
	return &IPLimiter{client: client, keyPrefix: namespace + ":ip:", window: window, logger: logger}
}

// Consume counts one request from ip and returns a rate_limited error when it exceeds the limit.
// It allows every request while Redis is unreachable.
func (l *IPLimiter) Consume(ctx context.Context, ip net.IP) error {
	if ip.To4() == nil {
		ip = ip.Mask(net.CIDRMask(ipv6SubscriberBits, 8*net.IPv6len))
	}
	key := l.keyPrefix + ip.String()
	pipeline := l.client.TxPipeline()
	pipeline.SetNX(ctx, key, 0, l.window.Duration)
	requestCount := pipeline.Incr(ctx, key)
	timeToLive := pipeline.PTTL(ctx, key)
	if _, err := pipeline.Exec(ctx); err != nil {
		l.logger.WarnContext(ctx, "skip per-IP rate limit", "error", err)
		return nil
	}
	if requestCount.Val() > int64(l.window.Limit) {
		return l.window.newLimitError(timeToLive.Val())
	}
	return nil
}
