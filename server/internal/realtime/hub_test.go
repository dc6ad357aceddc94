package realtime_test

import (
	"log/slog"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
	"peaberry/internal/event"
)

const closeUnauthenticated = 4401

func TestPostReachesASocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := server.StartInstance(t).OpenSocket(t, server.CreateTestUser(t))

	post := server.CreateTestUser(t).CreateDiscussionPost(t)

	assert.Equal(t, apitest.BuildEvent(api.FeedEventTypePostNew, post.ID), socket.ReceiveEvent(t))
}

func TestRetriedPostIsAnnouncedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, draft := server.CreateTestUser(t), apitest.BuildPost()
	socket := server.OpenSocket(t, server.CreateTestUser(t))
	author.PublishPost(t, draft)
	socket.ReceiveEvent(t)

	author.PublishPost(t, draft)

	nextPost := author.CreateDiscussionPost(t)
	assert.Equal(t, apitest.BuildEvent(api.FeedEventTypePostNew, nextPost.ID), socket.ReceiveEvent(t))
}

func TestSocketRefusesAFirstMessageWithoutASession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, firstMessage := range []string{"hello", "{}", apitest.BuildTokenMessage("invalid")} {
		t.Run(firstMessage, func(t *testing.T) {
			assert.Equal(t, closeUnauthenticated, server.DialSocket(t, firstMessage).ReceiveCloseCode(t))
		})
	}
}

func TestSocketRefusesAPlainHTTPRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := apitest.Must(server.Guest.OpenFeedSocketWithResponse(t.Context()))

	apitest.AssertErrorCode(t, api.ErrorCodeInvalidRequest, response.JSONDefault)
}

func TestSignOutClosesTheSessionsSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	socket := server.StartInstance(t).OpenSocket(t, user)

	apitest.RequireNoContent(t, apitest.Must(user.SignOutWithResponse(t.Context())))

	assert.Equal(t, closeUnauthenticated, socket.ReceiveCloseCode(t))
}

func TestSignOutLeavesTheUsersOtherSocketsOpen(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	socket := server.OpenSocket(t, server.StartSession(t, user))

	apitest.RequireNoContent(t, apitest.Must(user.SignOutWithResponse(t.Context())))

	post := server.CreateTestUser(t).CreateDiscussionPost(t)
	assert.Equal(t, apitest.BuildEvent(api.FeedEventTypePostNew, post.ID), socket.ReceiveEvent(t))
}

func TestAccountDeletionClosesTheUsersSockets(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	socket := server.OpenSocket(t, server.StartSession(t, user))

	apitest.RequireNoContent(t, apitest.Must(user.DeleteMeWithResponse(t.Context())))

	assert.Equal(t, closeUnauthenticated, socket.ReceiveCloseCode(t))
}

func TestShutdownAsksClientsToReconnect(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := server.OpenSocket(t, server.CreateTestUser(t))

	server.Stop()

	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReceiveCloseCode(t))
}

func TestUnreachableDatabaseDoesNotSignTheClientOut(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	proxy := apitest.NewProxy(t)
	instance := server.StartInstance(t, proxy.InterceptPostgres)
	proxy.Cut()

	socket := instance.DialSocket(t, apitest.BuildTokenMessage(server.CreateTestUser(t).Token))

	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReceiveCloseCode(t))
}

func TestClientCatchesUpAfterItsInstanceLosesRedis(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	proxy := apitest.NewProxy(t)
	instance := server.StartInstance(t, proxy.InterceptRedis)
	author, viewer := server.CreateTestUser(t), server.CreateTestUser(t)
	socket, since := instance.OpenSocket(t, viewer), viewer.ReadFeedPage(t, nil).AsOf

	proxy.Cut()
	missedPost := author.CreateDiscussionPost(t)
	require.Equal(t, websocket.CloseTryAgainLater, socket.ReceiveCloseCode(t))
	proxy.Restore()
	socket = instance.OpenSocket(t, viewer)

	changes := apitest.Must(viewer.GetFeedChangesWithResponse(t.Context(), api.FeedChangesRequest{Since: since, PostIds: []uuid.UUID{}}))
	assert.Equal(t, []uuid.UUID{missedPost.ID}, changes.JSON200.NewPostIds)
	laterPost := author.CreateDiscussionPost(t)
	assert.Equal(t, apitest.BuildEvent(api.FeedEventTypePostNew, laterPost.ID), socket.ReceiveEvent(t))
}

func TestStalledReaderIsDisconnectedWithoutBlockingOthers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	bus := connectBus(t, server)
	stalled := server.OpenSocket(t, server.CreateTestUser(t))
	// 14 MB of messages fill the TCP buffers, which blocks the stalled socket's writer.
	for range 100 {
		bus.PublishPostsDeleted(t.Context(), slices.Repeat([]uuid.UUID{uuid.New()}, 2000))
	}
	// The instance delivers events in order, so this close proves that it has queued them all.
	marker := server.CreateTestUser(t)
	markerSocket := server.OpenSocket(t, marker)
	apitest.RequireNoContent(t, apitest.Must(marker.SignOutWithResponse(t.Context())))
	markerSocket.ReceiveCloseCode(t)
	healthy := server.OpenSocket(t, server.CreateTestUser(t))

	for range 200 {
		postID := uuid.New()
		bus.PublishPostNew(t.Context(), postID, nil)
		require.Equal(t, apitest.BuildEvent(api.FeedEventTypePostNew, postID), healthy.ReceiveEvent(t))
	}

	assert.True(t, stalled.IsDisconnected())
}

func connectBus(t *testing.T, server *apitest.Server) *event.Bus {
	t.Helper()
	client := redis.NewClient(apitest.Must(redis.ParseURL(server.Config.RedisURL)))
	t.Cleanup(func() { assert.NoError(t, client.Close()) })
	return event.NewBus(client, server.Config.RedisNamespace, slog.New(slog.NewJSONHandler(server.Log, nil)))
}
