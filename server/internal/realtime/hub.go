// Package realtime delivers feed events to the WebSocket clients of one server instance.
//
// A socket is open only while it is certain to receive every event. Whenever that fails, because
// the client reads too slowly or the instance loses Redis, the socket is closed, and the client
// reconnects and asks the API for what it missed.
package realtime

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"peaberry/internal/auth"
	"peaberry/internal/event"
)

const resubscribeDelay = 500 * time.Millisecond

// Hub connects the event bus to this instance's sockets.
type Hub struct {
	bus    *event.Bus
	auth   *auth.Service
	logger *slog.Logger

	mutex sync.Mutex
	// clients is nil while the hub has no Redis subscription.
	clients map[*client]struct{}
	// subscribed is closed when a subscription begins and replaced when it ends.
	subscribed chan struct{}
	// openSockets counts the clients that were added and whose sockets are not closed yet.
	openSockets sync.WaitGroup
}

// NewHub returns a Hub, which accepts sockets while Run runs.
func NewHub(bus *event.Bus, authService *auth.Service, logger *slog.Logger) *Hub {
	return &Hub{bus: bus, auth: authService, logger: logger, subscribed: make(chan struct{})}
}

// Run keeps the hub subscribed until ctx ends, then closes every socket.
func (h *Hub) Run(ctx context.Context) {
	defer h.openSockets.Wait()
	for {
		err := h.bus.Subscribe(ctx, h.startAccepting, h.dispatchEvent)
		if wasSubscribed := h.stopAccepting(); wasSubscribed && ctx.Err() == nil {
			h.logger.ErrorContext(ctx, "event subscription lost", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(resubscribeDelay):
		}
	}
}

func (h *Hub) startAccepting() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.clients = map[*client]struct{}{}
	close(h.subscribed)
}

func (h *Hub) stopAccepting() (wasSubscribed bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.clients == nil {
		return false
	}
	for client := range h.clients {
		client.requestClose(closeTryAgainLater)
	}
	h.clients = nil
	h.subscribed = make(chan struct{})
	return true
}

// addClient waits for a subscription until ctx ends, and reports whether it added the client.
func (h *Hub) addClient(ctx context.Context, client *client) bool {
	h.mutex.Lock()
	subscribed := h.subscribed
	h.mutex.Unlock()
	select {
	case <-subscribed:
	case <-ctx.Done():
	}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.clients == nil {
		return false
	}
	h.clients[client] = struct{}{}
	h.openSockets.Add(1)
	return true
}

func (h *Hub) removeClient(client *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.clients, client)
	h.openSockets.Done()
}

func (h *Hub) dispatchEvent(received event.Event) {
	if received.Type == event.SessionRevoked {
		h.closeSessions(newIDSet(received.IDs))
		return
	}
	h.broadcastBatch(encodePostEvent(received), newIDSet(received.ExcludedUserIDs))
}

func (h *Hub) closeSessions(sessionIDs idSet) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for client := range h.clients {
		if sessionIDs[client.sessionID] {
			client.requestClose(closeUnauthenticated)
		}
	}
}

func (h *Hub) broadcastBatch(batch messageBatch, excludedUserIDs idSet) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for client := range h.clients {
		if !excludedUserIDs[client.userID] {
			client.enqueueBatch(batch)
		}
	}
}
