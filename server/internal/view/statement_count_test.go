package view_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"peaberry/api"
	"peaberry/internal/apitest"
	"peaberry/internal/discovery"
	"peaberry/internal/feed"
	"peaberry/internal/moderation"
	"peaberry/internal/pagination"
	"peaberry/internal/post"
	"peaberry/internal/visibility"
)

func TestReadsUseAFixedNumberOfStatements(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	curator := server.CreateTestCurator(t)
	var sample api.Post
	for range 5 {
		author := server.CreateTestUser(t)
		sample = author.PublishPost(t, apitest.BuildExperiencePost(author.LogPublicBrew(t, "Ridge", "Guji").ID))
		ownBrew := curator.LogPublicBrew(t, "Ridge", author.Handle)
		curator.PublishPost(t, apitest.BuildExperiencePost(ownBrew.ID))
		curator.CreateCollection(t, apitest.BuildCollection(sample.Coffee.ID, ownBrew.CoffeeID))
		curator.AddReport(t, sample.ID, api.ReportReasonSpam)
		curator.AddCommentReport(t, author.AddComment(t, sample.ID).ID)
		curator.AddComment(t, sample.ID)
	}
	statementCount := 0
	recordStatement := func(statement *gorm.DB) {
		// GORM builds a subquery by running it dry.
		if !statement.DryRun {
			statementCount++
		}
	}
	require.NoError(t, server.DB.Callback().Query().After("gorm:query").Register("count", recordStatement))
	require.NoError(t, server.DB.Callback().Row().After("gorm:row").Register("count", recordStatement))
	// countStatements takes the results of a read and returns the statements since its last call.
	countStatements := func(_ any, err error) (count int) {
		require.NoError(t, err)
		count, statementCount = statementCount, 0
		return count
	}
	ctx, now, start := t.Context(), time.Now(), pagination.Cursor{}
	viewer := visibility.Viewer{ID: sample.Author.ID, IsCurator: true}
	feedService, postService := feed.NewService(server.DB), post.NewService(server.DB, nil)
	discoveryService, moderationService := discovery.NewService(server.DB), moderation.NewService(server.DB, nil)

	assert.Equal(t, 2, countStatements(feedService.GetPage(ctx, viewer, start, now)))
	assert.Equal(t, 1, countStatements(feedService.GetPage(ctx, viewer, pagination.Cursor{Time: now}, now)))
	assert.Equal(t, 2, countStatements(feedService.GetChanges(ctx, viewer, now.Add(-time.Hour), nil)))
	assert.Equal(t, 1, countStatements(postService.GetPost(ctx, viewer, sample.ID)))
	assert.Equal(t, 2, countStatements(postService.ListComments(ctx, viewer, sample.ID, start)))
	assert.Equal(t, 3, countStatements(discoveryService.GetOverview(ctx, viewer, discovery.Request{Now: now, LocalDate: now})))
	assert.Equal(t, 6, countStatements(discoveryService.GetOverview(ctx, viewer, discovery.Request{Query: "ridge"})))
	assert.Equal(t, 3, countStatements(discoveryService.GetCoffeePage(ctx, viewer, sample.Coffee.ID)))
	assert.Equal(t, 2, countStatements(discoveryService.GetRoasterPage(ctx, viewer, sample.Coffee.RoasterID)))
	assert.Equal(t, 2, countStatements(discoveryService.GetProfile(ctx, viewer, curator.ID)))
	assert.Equal(t, 2, countStatements(discoveryService.ListUserBrews(ctx, viewer, curator.ID, start)))
	assert.Equal(t, 2, countStatements(discoveryService.ListUserPosts(ctx, viewer, curator.ID, start)))
	assert.Equal(t, 5, countStatements(moderationService.GetQueue(ctx, viewer)))
}
