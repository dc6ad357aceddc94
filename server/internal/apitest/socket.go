package apitest

import (
	"os"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
)

// Socket is a client's end of the feed socket.
type Socket struct {
	connection *websocket.Conn
}

// DialSocket connects to the instance's feed socket and sends firstMessage.
func (s *Server) DialSocket(t testing.TB, firstMessage string) *Socket {
	t.Helper()
	socketURL := strings.Replace(s.URL, "http", "ws", 1) + "/feed/socket"
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), socketURL, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { assert.NoError(t, connection.Close()) })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	require.NoError(t, connection.WriteMessage(websocket.TextMessage, []byte(firstMessage)))
	return &Socket{connection: connection}
}

// OpenSocket connects as user and waits for the ready event.
func (s *Server) OpenSocket(t testing.TB, user *User) *Socket {
	t.Helper()
	socket := s.DialSocket(t, BuildTokenMessage(user.Token))
	require.Equal(t, api.FeedEvent{Type: api.FeedEventTypeReady}, socket.ReceiveEvent(t))
	return socket
}

// BuildTokenMessage returns the first message of a socket.
func BuildTokenMessage(token string) string {
	return `{"token":"` + token + `"}`
}

// BuildEvent returns the event that a socket receives about a post.
func BuildEvent(eventType api.FeedEventType, postID uuid.UUID) api.FeedEvent {
	return api.FeedEvent{Type: eventType, PostID: &postID}
}

// ReceiveEvent waits for the next event.
func (s *Socket) ReceiveEvent(t testing.TB) api.FeedEvent {
	t.Helper()
	var event api.FeedEvent
	require.NoError(t, s.connection.ReadJSON(&event))
	return event
}

// ReceiveCloseCode skips events until the server closes the socket, and returns the close code.
func (s *Socket) ReceiveCloseCode(t testing.TB) int {
	t.Helper()
	var closeError *websocket.CloseError
	require.ErrorAs(t, s.readUntilError(), &closeError)
	return closeError.Code
}

// IsDisconnected skips events and reports whether the connection ends, with or without a close
// frame, before the read deadline.
func (s *Socket) IsDisconnected() bool {
	return !os.IsTimeout(s.readUntilError())
}

func (s *Socket) readUntilError() error {
	for {
		if _, _, err := s.connection.NextReader(); err != nil {
			return err
		}
	}
}
