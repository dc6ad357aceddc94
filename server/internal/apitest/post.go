package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"peaberry/api"
)

// BuildPost returns a valid discussion post.
func BuildPost() api.NewPost {
	return api.NewPost{ID: uuid.New(), Type: api.PostTypeDiscussion, Text: "Which grinder do you use?"}
}

// BuildExperiencePost returns a valid post that attaches a brew.
func BuildExperiencePost(brewID uuid.UUID) api.NewPost {
	return api.NewPost{ID: uuid.New(), Type: api.PostTypeExperience, Text: "Best cup this week.", BrewID: &brewID}
}

// GetPostIDs returns the ids of posts, in order.
func GetPostIDs(posts []api.Post) []uuid.UUID {
	postIDs := make([]uuid.UUID, len(posts))
	for i, post := range posts {
		postIDs[i] = post.ID
	}
	return postIDs
}

// PublishPost publishes a valid draft.
func (u *User) PublishPost(t testing.TB, draft api.NewPost) api.Post {
	t.Helper()
	response := Must(u.CreatePostWithResponse(t.Context(), draft))
	require.NotNil(t, response.JSON200, "%s", response.Body)
	return *response.JSON200
}

// CreateDiscussionPost publishes a post without attachments.
func (u *User) CreateDiscussionPost(t testing.TB) api.Post {
	t.Helper()
	return u.PublishPost(t, BuildPost())
}

// CreateExperiencePost logs a private brew of a new coffee and shares it.
func (u *User) CreateExperiencePost(t testing.TB) api.Post {
	t.Helper()
	bag := u.CreateBag(t, generateName(), generateName())
	return u.PublishPost(t, BuildExperiencePost(u.CreateBrew(t, bag.ID, api.VisibilityPrivate).ID))
}

// ReadPost returns a post that the user may open.
func (u *User) ReadPost(t testing.TB, postID uuid.UUID) api.Post {
	t.Helper()
	response := Must(u.GetPostWithResponse(t.Context(), postID))
	require.NotNil(t, response.JSON200, "%s", response.Body)
	return *response.JSON200
}

// ReadFeedPage returns the feed page at cursor, or page one for nil.
func (u *User) ReadFeedPage(t testing.TB, cursor *string) api.FeedPage {
	t.Helper()
	response := Must(u.GetFeedWithResponse(t.Context(), &api.GetFeedParams{Cursor: cursor}))
	require.NotNil(t, response.JSON200, "%s", response.Body)
	return *response.JSON200
}

// ReadFeedPostIDs returns the ids on page one of the user's feed.
func (u *User) ReadFeedPostIDs(t testing.TB) []uuid.UUID {
	t.Helper()
	return GetPostIDs(u.ReadFeedPage(t, nil).Posts)
}

// AddLike likes a visible post.
func (u *User) AddLike(t testing.TB, postID uuid.UUID) api.LikeState {
	t.Helper()
	response := Must(u.LikePostWithResponse(t.Context(), postID))
	require.NotNil(t, response.JSON200, "%s", response.Body)
	return *response.JSON200
}

// AddComment comments on a visible post.
func (u *User) AddComment(t testing.TB, postID uuid.UUID) api.Comment {
	t.Helper()
	response := Must(u.CreateCommentWithResponse(t.Context(), postID, api.NewComment{ID: uuid.New(), Text: "Agreed."}))
	require.NotNil(t, response.JSON200, "%s", response.Body)
	return *response.JSON200
}

// ReadComments returns the comments of a post from all pages.
func (u *User) ReadComments(t testing.TB, postID uuid.UUID) []api.Comment {
	t.Helper()
	return ReadAllPages(func(cursor *string) ([]api.Comment, *string) {
		response := Must(u.ListCommentsWithResponse(t.Context(), postID, &api.ListCommentsParams{Cursor: cursor}))
		require.NotNil(t, response.JSON200, "%s", response.Body)
		return response.JSON200.Comments, response.JSON200.NextCursor
	})
}

// ReadAllPages follows the cursors that readPage returns and concatenates the items.
func ReadAllPages[Item any](readPage func(cursor *string) (items []Item, nextCursor *string)) []Item {
	allItems, cursor := readPage(nil)
	for cursor != nil {
		var items []Item
		items, cursor = readPage(cursor)
		allItems = append(allItems, items...)
	}
	return allItems
}

// AddReport reports a post.
func (u *User) AddReport(t testing.TB, postID uuid.UUID, reason api.ReportReason) {
	t.Helper()
	RequireNoContent(t, Must(u.ReportPostWithResponse(t.Context(), postID, api.NewReport{Reason: reason})))
}

// AddCommentReport reports a comment as abuse.
func (u *User) AddCommentReport(t testing.TB, commentID uuid.UUID) {
	t.Helper()
	RequireNoContent(t, Must(u.ReportCommentWithResponse(t.Context(), commentID, api.NewReport{Reason: api.ReportReasonAbuse})))
}

// AddReports has userCount new users report a post as spam.
func (s *Server) AddReports(t testing.TB, postID uuid.UUID, userCount int) {
	t.Helper()
	for range userCount {
		s.CreateTestUser(t).AddReport(t, postID, api.ReportReasonSpam)
	}
}

// AddBlock blocks another user.
func (u *User) AddBlock(t testing.TB, blocked *User) {
	t.Helper()
	RequireNoContent(t, Must(u.BlockUserWithResponse(t.Context(), blocked.ID)))
}

// RequireNoContent stops the test unless response has status 204.
func RequireNoContent(t testing.TB, response interface{ StatusCode() int }) {
	t.Helper()
	require.Equal(t, http.StatusNoContent, response.StatusCode())
}
