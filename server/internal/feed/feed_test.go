package feed_test

import (
	"bytes"
	"cmp"
	"math"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"peaberry/api"
	"peaberry/internal/apitest"
	"peaberry/internal/database"
	"peaberry/internal/model"
)

const (
	rankedPostCount = 50
	rankingWindow   = 7 * 24 * time.Hour
)

func TestPageOneEqualsTheFormulaOverAllPosts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := server.CreateTestUser(t)
	rapid.Check(t, func(property *rapid.T) {
		posts := generatePosts(viewer.ID, 200).Draw(property, "posts")
		replacePosts(t, server, posts)

		page := viewer.ReadFeedPage(t, nil)

		assert.Equal(property, getIDs(rankPosts(posts, page.AsOf)), apitest.GetPostIDs(page.Posts))
	})
}

func TestPagingRepeatsAndSkipsNothingWhileLikesArrive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := server.CreateTestUser(t)
	rapid.Check(t, func(property *rapid.T) {
		posts := generatePosts(viewer.ID, 120).Draw(property, "posts")
		replacePosts(t, server, posts)

		page := viewer.ReadFeedPage(t, nil)
		rankedIDs, laterIDs := apitest.GetPostIDs(page.Posts), []uuid.UUID{}
		for page.NextCursor != nil {
			liked := rapid.SampledFrom(posts).Draw(property, "liked")
			server.Exec(t, "UPDATE posts SET like_count = like_count + 100000 WHERE id = ?", liked.ID)
			page = viewer.ReadFeedPage(t, page.NextCursor)
			laterIDs = append(laterIDs, apitest.GetPostIDs(page.Posts)...)
		}

		unranked := slices.DeleteFunc(posts, func(post model.Post) bool { return slices.Contains(rankedIDs, post.ID) })
		slices.SortFunc(unranked, func(a, b model.Post) int {
			return cmp.Or(b.CreatedAt.Compare(a.CreatedAt), bytes.Compare(b.ID[:], a.ID[:]))
		})
		assert.Equal(property, getIDs(unranked), laterIDs)
	})
}

func TestPageOneEndsAtSevenDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := server.CreateTestUser(t)
	inside, outside := buildPost(viewer.ID, rankingWindow-time.Minute), buildPost(viewer.ID, rankingWindow+time.Second)
	outside.LikeCount = 1000
	replacePosts(t, server, []model.Post{inside, outside})

	assert.Equal(t, []uuid.UUID{inside.ID}, viewer.ReadFeedPostIDs(t))
}

func TestFeedStartsWithOlderPostsAfterAWeekWithoutAny(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := server.CreateTestUser(t)
	oldPost := buildPost(viewer.ID, 2*rankingWindow)
	replacePosts(t, server, []model.Post{oldPost})

	assert.Equal(t, []uuid.UUID{oldPost.ID}, viewer.ReadFeedPostIDs(t))
}

func TestFeedHasNoCursorWhenPageOneHoldsEveryPost(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := server.CreateTestUser(t)
	viewer.CreateDiscussionPost(t)

	assert.Nil(t, viewer.ReadFeedPage(t, nil).NextCursor)
}

func TestLaterPagesOmitPostsCreatedAfterPageOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := server.CreateTestUser(t)
	oldPost := buildPost(viewer.ID, 2*rankingWindow)
	replacePosts(t, server, []model.Post{buildPost(viewer.ID, time.Hour), oldPost})
	cursor := viewer.ReadFeedPage(t, nil).NextCursor

	viewer.CreateDiscussionPost(t)

	assert.Equal(t, []uuid.UUID{oldPost.ID}, apitest.GetPostIDs(viewer.ReadFeedPage(t, cursor).Posts))
}

func TestBlockedAuthorsDoNotDisplaceOtherPostsFromPageOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer, blocked := server.CreateTestUser(t), server.CreateTestUser(t)
	posts := []model.Post{buildPost(viewer.ID, 100*time.Hour)}
	for range rankedPostCount {
		posts = append(posts, buildPost(blocked.ID, time.Minute))
	}
	replacePosts(t, server, append(posts, buildPost(viewer.ID, 2*rankingWindow)))

	viewer.AddBlock(t, blocked)

	assert.Equal(t, []uuid.UUID{posts[0].ID}, viewer.ReadFeedPostIDs(t))
}

func TestFeedRejectsAMalformedCursor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := server.CreateTestUser(t)

	response := apitest.Must(viewer.GetFeedWithResponse(t.Context(), &api.GetFeedParams{Cursor: new("page-2")}))

	apitest.AssertFieldError(t, "cursor", api.FieldErrorCodeInvalid, response.JSONDefault)
}

// rankPosts applies the ranking formula directly.
func rankPosts(posts []model.Post, now time.Time) []model.Post {
	computeScore := func(post model.Post) float64 {
		return float64(post.LikeCount+2*post.CommentCount+1) / math.Pow(now.Sub(post.CreatedAt).Hours()+2, 1.5)
	}
	ranked := slices.DeleteFunc(slices.Clone(posts), func(post model.Post) bool { return now.Sub(post.CreatedAt) > rankingWindow })
	slices.SortFunc(ranked, func(a, b model.Post) int {
		return cmp.Or(cmp.Compare(computeScore(b), computeScore(a)), bytes.Compare(a.ID[:], b.ID[:]))
	})
	return ranked[:min(len(ranked), rankedPostCount)]
}

// generatePosts draws one fresh post and up to maxCount others from the last 10 days. Ages are
// odd multiples of 30 minutes, so scores tie often and no post leaves the window during a request.
func generatePosts(authorID uuid.UUID, maxCount int) *rapid.Generator[[]model.Post] {
	return rapid.Custom(func(property *rapid.T) []model.Post {
		newest := buildPost(authorID, 30*time.Minute)
		posts := []model.Post{newest}
		// rapid prefers small numbers, and the interesting feeds are the large ones.
		for range maxCount - rapid.IntRange(0, maxCount).Draw(property, "omittedCount") {
			post := buildPost(authorID, 0)
			post.CreatedAt = newest.CreatedAt.Add(-time.Duration(rapid.IntRange(0, 240).Draw(property, "ageHours")) * time.Hour)
			post.LikeCount = rapid.IntRange(0, 2000).Draw(property, "likeCount")
			post.CommentCount = rapid.IntRange(0, 100).Draw(property, "commentCount")
			posts = append(posts, post)
		}
		return posts
	})
}

func buildPost(authorID uuid.UUID, age time.Duration) model.Post {
	return model.Post{ID: uuid.New(), AuthorID: authorID, Type: model.PostTypeDiscussion, Text: "Hello", CreatedAt: database.Now().Add(-age)}
}

func replacePosts(t *testing.T, server *apitest.Server, posts []model.Post) {
	t.Helper()
	server.Exec(t, "DELETE FROM posts")
	require.NoError(t, server.DB.Create(posts).Error)
}

func getIDs(posts []model.Post) []uuid.UUID {
	postIDs := make([]uuid.UUID, len(posts))
	for i, post := range posts {
		postIDs[i] = post.ID
	}
	return postIDs
}
