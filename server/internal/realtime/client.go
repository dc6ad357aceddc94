package realtime

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"peaberry/internal/event"
)

const (
	// closeUnauthenticated is HTTP 401 in the range of close codes that applications may define.
	closeUnauthenticated = 4401
	closeTryAgainLater   = websocket.CloseTryAgainLater

	maxQueuedBatches = 128
)

type idSet map[uuid.UUID]bool

func newIDSet(ids []uuid.UUID) idSet {
	set := make(idSet, len(ids))
	for _, id := range ids {
		set[id] = true
	}
	return set
}

// messageBatch holds the socket messages of one event, encoded once for all clients. An event
// takes one queue slot however many posts it names, so a bulk deletion overflows no queue.
type messageBatch [][]byte

var readyBatch = messageBatch{[]byte(`{"type":"ready"}`)}

func encodePostEvent(postEvent event.Event) messageBatch {
	batch := make(messageBatch, len(postEvent.IDs))
	for i, postID := range postEvent.IDs {
		batch[i] = fmt.Appendf(nil, `{"type":%q,"postId":%q}`, postEvent.Type, postID)
	}
	return batch
}

// client is the hub's side of one socket. Its methods never block.
type client struct {
	userID    uuid.UUID
	sessionID uuid.UUID
	batches   chan messageBatch
	closeCode chan int
}

func newClient(userID, sessionID uuid.UUID) *client {
	return &client{
		userID:    userID,
		sessionID: sessionID,
		batches:   make(chan messageBatch, maxQueuedBatches),
		closeCode: make(chan int, 1),
	}
}

// enqueueBatch queues batch, or closes the socket when the queue is full.
func (c *client) enqueueBatch(batch messageBatch) {
	select {
	case c.batches <- batch:
	default:
		c.requestClose(closeTryAgainLater)
	}
}

// requestClose asks the socket's writer to close it. The first code wins.
func (c *client) requestClose(code int) {
	select {
	case c.closeCode <- code:
	default:
	}
}
