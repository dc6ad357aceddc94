package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"peaberry/api"
	"peaberry/internal/apperror"
)

const (
	handshakeTimeout = 5 * time.Second
	writeTimeout     = 10 * time.Second
	pingInterval     = 25 * time.Second
	pongTimeout      = 60 * time.Second
	// sessionCheckInterval bounds how long a socket outlives a session that expired, or whose
	// revocation event was lost.
	sessionCheckInterval = 5 * time.Minute

	maxClientMessageBytes = 2048
	socketBufferBytes     = 512
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: handshakeTimeout,
	ReadBufferSize:   socketBufferBytes,
	WriteBufferSize:  socketBufferBytes,
	// The credential is a token in the first message, not a cookie, so another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
}

// CheckUpgrade returns an API error unless request asks for a WebSocket.
func CheckUpgrade(request *http.Request) error {
	if !websocket.IsWebSocketUpgrade(request) {
		return apperror.New(api.ErrorCodeInvalidRequest, "request has no WebSocket upgrade headers")
	}
	return nil
}

// ServeHTTP upgrades the request to a feed socket. It returns at once, which frees the request's
// memory for the life of the socket.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	go h.serveSocket(context.Background(), connection)
}

func (h *Hub) serveSocket(ctx context.Context, connection *websocket.Conn) {
	token, err := readToken(connection)
	if err != nil {
		closeSocket(connection, websocket.ClosePolicyViolation)
		return
	}
	handshakeCtx, cancel := context.WithTimeout(ctx, handshakeTimeout)
	defer cancel()
	session, err := h.auth.Authenticate(handshakeCtx, token)
	if err != nil {
		closeSocket(connection, getCloseCode(err))
		return
	}

	client := newClient(session.User.ID, session.ID)
	client.enqueueBatch(readyBatch)
	if !h.addClient(handshakeCtx, client) {
		closeSocket(connection, closeTryAgainLater)
		return
	}
	defer h.removeClient(client)
	go discardMessages(connection, client)
	closeSocket(connection, h.writeMessages(ctx, connection, client, token))
}

// writeMessages is the socket's only writer. It returns the code to close the socket with.
func (h *Hub) writeMessages(ctx context.Context, connection *websocket.Conn, client *client, token string) int {
	pings, sessionChecks := time.Tick(pingInterval), time.Tick(sessionCheckInterval)
	for {
		var err error
		select {
		case code := <-client.closeCode:
			return code
		case batch := <-client.batches:
			err = writeBatch(connection, batch)
		case <-pings:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-sessionChecks:
			_, err = h.auth.Authenticate(ctx, token)
		}
		if err != nil {
			return getCloseCode(err)
		}
	}
}

// readToken returns the token of the client's first message. A malformed message has no token.
func readToken(connection *websocket.Conn) (string, error) {
	connection.SetReadLimit(maxClientMessageBytes)
	if err := connection.SetReadDeadline(time.Now().Add(handshakeTimeout)); err != nil {
		return "", err
	}
	_, payload, err := connection.ReadMessage()
	var message struct {
		Token string `json:"token"`
	}
	if err != nil || json.Unmarshal(payload, &message) != nil {
		return "", err
	}
	return message.Token, nil
}

// discardMessages reads until the client disconnects or stops answering pings. Control frames
// are processed only during a read.
func discardMessages(connection *websocket.Conn, client *client) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.NextReader()
	}
	client.requestClose(websocket.CloseGoingAway)
}

func writeBatch(connection *websocket.Conn, batch messageBatch) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	for _, message := range batch {
		if err := connection.WriteMessage(websocket.TextMessage, message); err != nil {
			return err
		}
	}
	return nil
}

// getCloseCode tells a refused session, which signs the app out, from a failure worth a retry.
func getCloseCode(err error) int {
	if appError, ok := errors.AsType[*apperror.Error](err); ok && appError.Code == api.ErrorCodeUnauthenticated {
		return closeUnauthenticated
	}
	return closeTryAgainLater
}

// closeSocket ignores errors, which only mean that the client is already gone.
func closeSocket(connection *websocket.Conn, code int) {
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(time.Second))
	_ = connection.Close()
}
