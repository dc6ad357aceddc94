package apitest

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"

	"peaberry/internal/config"
)

// Proxy forwards loopback TCP connections to one target, and can break them.
type Proxy struct {
	// Address is the host and port to connect to instead of the target.
	Address string
	// IsDroppingResponses makes the proxy close a connection as soon as the target responds on it.
	IsDroppingResponses atomic.Bool

	mutex                        sync.Mutex
	targetNetwork, targetAddress string
	isCut                        bool
	connections                  []net.Conn
}

// NewProxy starts a Proxy. SetTarget, InterceptPostgres or InterceptRedis gives it its target.
func NewProxy(t testing.TB) *Proxy {
	t.Helper()
	listener := listenOnLoopback(t)
	proxy := &Proxy{Address: listener.Addr().String()}
	t.Cleanup(func() {
		assert.NoError(t, listener.Close())
		proxy.Cut()
	})
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			go proxy.forwardConnection(client)
		}
	}()
	return proxy
}

// SetTarget sets the address that new connections are forwarded to.
func (p *Proxy) SetTarget(network, address string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.targetNetwork, p.targetAddress = network, address
}

// InterceptPostgres is the Option that routes a server's PostgreSQL connections through p.
func (p *Proxy) InterceptPostgres(cfg *config.Config) {
	target := Must(pgconn.ParseConfig(cfg.Database.URL))
	p.SetTarget(pgconn.NetworkAddress(target.Host, target.Port))
	proxyURL := url.URL{Scheme: "postgres", User: url.UserPassword(target.User, target.Password), Host: p.Address, Path: target.Database}
	cfg.Database.URL = proxyURL.String()
}

// InterceptRedis is the Option that routes a server's Redis connections through p.
func (p *Proxy) InterceptRedis(cfg *config.Config) {
	p.SetTarget("tcp", Must(redis.ParseURL(cfg.RedisURL)).Addr)
	proxyURL := Must(url.Parse(cfg.RedisURL))
	proxyURL.Host = p.Address
	cfg.RedisURL = proxyURL.String()
}

// Cut closes every connection, and closes new ones at once until Restore is called.
func (p *Proxy) Cut() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isCut = true
	for _, connection := range p.connections {
		closeConnection(connection)
	}
	p.connections = nil
}

// Restore forwards new connections again.
func (p *Proxy) Restore() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isCut = false
}

func (p *Proxy) forwardConnection(client net.Conn) {
	defer closeConnection(client)
	target, err := p.dialTarget(client)
	if err != nil {
		return
	}
	// A copy ends, with or without an error, when either side closes.
	go func() {
		defer closeConnection(target)
		_, _ = io.Copy(target, client)
	}()
	_, _ = io.Copy(responseWriter{proxy: p, client: client}, target)
}

func (p *Proxy) dialTarget(client net.Conn) (net.Conn, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isCut {
		return nil, net.ErrClosed
	}
	target, err := new(net.Dialer).DialContext(context.Background(), p.targetNetwork, p.targetAddress)
	if err != nil {
		return nil, err
	}
	p.connections = append(p.connections, client, target)
	return target, nil
}

// closeConnection ignores the error, because the other direction may have closed the connection already.
func closeConnection(connection net.Conn) {
	_ = connection.Close()
}

type responseWriter struct {
	proxy  *Proxy
	client net.Conn
}

func (w responseWriter) Write(data []byte) (int, error) {
	if w.proxy.IsDroppingResponses.Load() {
		return 0, net.ErrClosed
	}
	return w.client.Write(data)
}
