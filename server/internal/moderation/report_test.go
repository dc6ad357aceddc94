package moderation_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"peaberry/api"
	"peaberry/internal/apitest"
)

func TestTwoReportsLeaveAPostVisible(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateTestUser(t)
	post := author.CreateDiscussionPost(t)

	server.AddReports(t, post.ID, 2)

	assert.Equal(t, api.PostStatusVisible, author.ReadPost(t, post.ID).Status)
}

func TestThreeConcurrentReportsPutAPostUnderReview(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateTestUser(t)
	post := author.CreateDiscussionPost(t)

	var group sync.WaitGroup
	for _, reporter := range []*apitest.User{server.CreateTestUser(t), server.CreateTestUser(t), server.CreateTestUser(t)} {
		group.Go(func() { reporter.AddReport(t, post.ID, api.ReportReasonSpam) })
	}
	group.Wait()

	assert.Equal(t, new(api.HiddenReasonUnderReview), author.ReadPost(t, post.ID).HiddenReason)
}

func TestOneUserCannotHideAPostByRepeatingAReport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post, reporter := server.CreateTestUser(t).CreateDiscussionPost(t), server.CreateTestUser(t)

	for range 3 {
		reporter.AddReport(t, post.ID, api.ReportReasonSpam)
	}

	assert.Equal(t, []uuid.UUID{post.ID}, reporter.ReadFeedPostIDs(t))
}

func TestRetryOfTheReportThatHidAPostSucceeds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post, reporter := server.CreateTestUser(t).CreateDiscussionPost(t), server.CreateTestUser(t)
	server.AddReports(t, post.ID, 2)
	reporter.AddReport(t, post.ID, api.ReportReasonSpam)

	response := apitest.Must(reporter.ReportPostWithResponse(t.Context(), post.ID, api.NewReport{Reason: api.ReportReasonSpam}))

	assert.Equal(t, http.StatusNoContent, response.StatusCode())
}

func TestResolvedReportCannotBeMadeAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post, reporter, curator := server.CreateTestUser(t).CreateDiscussionPost(t), server.CreateTestUser(t), server.CreateTestCurator(t)
	reporter.AddReport(t, post.ID, api.ReportReasonSpam)
	apitest.RequireNoContent(t, apitest.Must(curator.RestorePostWithResponse(t.Context(), post.ID)))

	reporter.AddReport(t, post.ID, api.ReportReasonAbuse)

	assert.Empty(t, curator.ReadReportQueue(t).Posts)
}

func TestAuthorCannotReportTheirOwnContent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, report := server.CreateTestUser(t), api.NewReport{Reason: api.ReportReasonOther}
	comment := author.AddComment(t, author.CreateDiscussionPost(t).ID)

	apitest.AssertErrorCode(t, api.ErrorCodeForbidden, apitest.Must(author.ReportPostWithResponse(t.Context(), comment.PostID, report)).JSONDefault)
	apitest.AssertErrorCode(t, api.ErrorCodeForbidden, apitest.Must(author.ReportCommentWithResponse(t.Context(), comment.ID, report)).JSONDefault)
}

func TestCommentReportsDoNotCountAgainstThePost(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateTestUser(t)
	comment := author.AddComment(t, author.CreateDiscussionPost(t).ID)
	for range 2 {
		server.CreateTestUser(t).AddCommentReport(t, comment.ID)
	}

	server.AddReports(t, comment.PostID, 1)

	assert.Equal(t, api.PostStatusVisible, author.ReadPost(t, comment.PostID).Status)
}

func TestReportsStopAtTheHourlyLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, reporter := server.CreateTestUser(t), server.CreateTestUser(t)
	post := author.CreateDiscussionPost(t)
	for range 30 {
		reporter.AddCommentReport(t, author.AddComment(t, post.ID).ID)
	}

	response := apitest.Must(reporter.ReportPostWithResponse(t.Context(), post.ID, api.NewReport{Reason: api.ReportReasonSpam}))

	apitest.AssertErrorCode(t, api.ErrorCodeRateLimited, response.JSONDefault)
}

func TestCommentOfADeletedAccountCannotBeReported(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, commenter := server.CreateTestUser(t), server.CreateTestUser(t)
	comment := commenter.AddComment(t, author.CreateDiscussionPost(t).ID)
	apitest.RequireNoContent(t, apitest.Must(commenter.DeleteMeWithResponse(t.Context())))

	response := apitest.Must(author.ReportCommentWithResponse(t.Context(), comment.ID, api.NewReport{Reason: api.ReportReasonSpam}))

	apitest.AssertErrorCode(t, api.ErrorCodeNotFound, response.JSONDefault)
}
