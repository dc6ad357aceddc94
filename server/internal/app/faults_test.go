package app_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
	"peaberry/internal/config"
)

const email = "maya@example.com"

func getReadinessStatus(t *testing.T, server *apitest.Server) int {
	return apitest.Must(server.Guest.GetReadinessWithResponse(t.Context())).StatusCode()
}

func requestCode(t *testing.T, server *apitest.Server) *api.RequestCodeResponse {
	return apitest.Must(server.Guest.RequestCodeWithResponse(t.Context(), api.CodeRequest{Email: email}))
}

func connectWithDroppedResponses(t *testing.T, server *apitest.Server, user *apitest.User) *apitest.User {
	proxy := apitest.NewProxy(t)
	proxy.SetTarget("tcp", strings.TrimPrefix(server.URL, "http://"))
	proxy.IsDroppingResponses.Store(true)
	return user.ConnectTo(t, "http://"+proxy.Address)
}

func TestWithoutPostgresServerIsLiveButNotReady(t *testing.T) {
	t.Parallel()
	proxy := apitest.NewProxy(t)
	server := apitest.NewServer(t, proxy.InterceptPostgres)

	proxy.Cut()

	assert.Equal(t, http.StatusOK, apitest.Must(server.Guest.GetLivenessWithResponse(t.Context())).StatusCode())
	assert.Equal(t, http.StatusServiceUnavailable, getReadinessStatus(t, server))
}

func TestWithoutPostgresEveryRequestGetsRetryableError(t *testing.T) {
	t.Parallel()
	proxy := apitest.NewProxy(t)
	user := apitest.NewServer(t, proxy.InterceptPostgres).CreateTestUser(t)

	proxy.Cut()

	// The first request uses a broken pooled connection, and the later ones cannot connect.
	for range 3 {
		response := apitest.Must(user.SyncLogbookWithResponse(t.Context(), api.SyncRequest{}))
		apitest.AssertErrorCode(t, api.ErrorCodeServiceUnavailable, response.JSONDefault)
		assert.Equal(t, "5", response.HTTPResponse.Header.Get("Retry-After"))
	}
}

func TestSyncInterruptedByPostgresOutageSucceedsOnRetry(t *testing.T) {
	t.Parallel()
	proxy := apitest.NewProxy(t)
	server := apitest.NewServer(t, proxy.InterceptPostgres)
	user := server.CreateTestUser(t)
	blockedSync := user.StartBlockedSync(t, server.DB)

	proxy.Cut()
	interrupted := apitest.Must(blockedSync.Finish(t))
	proxy.Restore()
	retried := user.Sync(t, blockedSync.Request)

	apitest.AssertErrorCode(t, api.ErrorCodeServiceUnavailable, interrupted.JSONDefault)
	assert.Len(t, retried.Brews, len(*blockedSync.Request.Brews))
}

func TestWithoutRedisServerStartsAndIsReady(t *testing.T) {
	t.Parallel()
	proxy := apitest.NewProxy(t)
	proxy.Cut()

	server := apitest.NewServer(t, proxy.InterceptRedis)

	assert.Equal(t, http.StatusOK, getReadinessStatus(t, server))
}

func TestWithoutRedisUsersSignInSyncPostAndReadTheFeed(t *testing.T) {
	t.Parallel()
	proxy := apitest.NewProxy(t)
	server := apitest.NewServer(t, proxy.InterceptRedis)
	author, viewer := server.CreateTestUser(t), server.CreateTestUser(t)

	proxy.Cut()
	post := server.StartSession(t, author).CreateExperiencePost(t)

	assert.Equal(t, []uuid.UUID{post.ID}, viewer.ReadFeedPostIDs(t))
}

func TestSignUpAndPostingSucceedWhenRedisTimesOut(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(cfg *config.Config) { cfg.RedisTimeout = time.Nanosecond })

	server.CreateTestUser(t).CreateDiscussionPost(t)

	assert.Contains(t, server.Log.String(), "skip per-IP rate limit")
	assert.Contains(t, server.Log.String(), "publish event")
}

func TestCodeMailResumesAfterRedisOutage(t *testing.T) {
	t.Parallel()
	proxy, mailbox := apitest.NewProxy(t), apitest.NewMailbox(t)
	server := apitest.NewServer(t, proxy.InterceptRedis, mailbox.Configure)
	server.RunCleanup(t)
	proxy.Cut()
	apitest.AssertErrorCode(t, api.ErrorCodeServiceUnavailable, requestCode(t, server).JSONDefault)

	proxy.Restore()

	apitest.RequireNoContent(t, requestCode(t, server))
	assert.Len(t, mailbox.ReceiveCode(t, email), 6)
}

func TestRefusedCodeMailIsRetried(t *testing.T) {
	t.Parallel()
	mailbox := apitest.NewMailbox(t)
	server := apitest.NewServer(t, mailbox.Configure)
	server.StartWorker(t)
	mailbox.RefusalStatus.Store(451)
	requestCode(t, server)
	server.Log.WaitForText(t, "SMTP status 451")

	mailbox.RefusalStatus.Store(0)

	verification := api.CodeVerification{Email: email, Code: mailbox.ReceiveCode(t, email)}
	assert.Equal(t, http.StatusOK, apitest.Must(server.Guest.VerifyCodeWithResponse(t.Context(), verification)).StatusCode())
	assert.NotContains(t, server.Log.String(), email)
}

func TestCodeMailToRejectedRecipientIsNotRetried(t *testing.T) {
	t.Parallel()
	mailbox := apitest.NewMailbox(t)
	server := apitest.NewServer(t, mailbox.Configure)
	server.StartWorker(t)
	mailbox.RefusalStatus.Store(550)

	requestCode(t, server)
	server.Log.WaitForText(t, "Retry exhausted")

	assert.Equal(t, 1, strings.Count(server.Log.String(), "SMTP status 550"))
}

func TestSyncRetriedAfterDroppedResponseDuplicatesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	bag := apitest.BuildBag("Ridge Roasters", "Guji")
	request := api.SyncRequest{Bags: &[]api.BagWrite{bag}, Brews: apitest.BuildBrews(bag.ID, 7)}
	_, err := connectWithDroppedResponses(t, server, user).SyncLogbookWithResponse(t.Context(), request)
	require.Error(t, err)
	expected := user.PullLogbook(t)
	require.Len(t, expected.Brews, 7)

	assert.Equal(t, expected, user.Sync(t, request))
}

func TestPostRetriedAfterDroppedResponseDuplicatesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, draft := server.CreateTestUser(t), apitest.BuildPost()
	_, err := connectWithDroppedResponses(t, server, user).CreatePostWithResponse(t.Context(), draft)
	require.Error(t, err)

	user.PublishPost(t, draft)

	assert.Equal(t, []uuid.UUID{draft.ID}, user.ReadFeedPostIDs(t))
}
