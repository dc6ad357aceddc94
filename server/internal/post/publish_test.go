package post_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"peaberry/api"
	"peaberry/internal/apitest"
)

func TestPublishPostMakesTheAttachedBrewPublic(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateTestUser(t)
	brew := author.CreateBrew(t, author.CreateBag(t, "Ridge", "Guji").ID, api.VisibilityPrivate)

	author.PublishPost(t, apitest.BuildExperiencePost(brew.ID))

	assert.Equal(t, api.VisibilityPublic, author.GetBrew(t, brew.ID).Visibility)
}

func TestPostShowsTheRecipeButNotTheNotesOrPhotoOfItsBrew(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, viewer := server.CreateTestUser(t), server.CreateTestUser(t)
	write := apitest.BuildBrew(author.CreateBag(t, "Ridge", "Guji").ID)
	write.DoseG, write.Tags = new(18.5), &[]string{"peach"}
	write.Notes, write.PhotoKey = new("my private notes"), new(author.UploadPhoto(t).Key)
	post := author.PublishPost(t, apitest.BuildExperiencePost(author.PushBrew(t, write).ID))

	response := apitest.Must(viewer.GetPostWithResponse(t.Context(), post.ID))

	assert.Equal(t, write.DoseG, response.JSON200.Brew.DoseG)
	assert.Equal(t, *write.Tags, response.JSON200.Brew.Tags)
	assert.NotContains(t, string(response.Body), *write.Notes)
	assert.NotContains(t, string(response.Body), *write.PhotoKey)
}

func TestPostHasTheSizeOfItsPhoto(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateTestUser(t)
	photo, draft := author.UploadPhoto(t), apitest.BuildPost()
	draft.PhotoKey = &photo.Key

	post := author.PublishPost(t, draft)

	assert.Equal(t, &photo, post.Photo)
}

func TestPreviewRevealsTheCoffeeButNotItsBrews(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, viewer := server.CreateTestUser(t), server.CreateTestUser(t)
	brew := author.CreateBrew(t, author.CreateBag(t, "Ridge", "Guji").ID, api.VisibilityPrivate)

	author.PublishPost(t, api.NewPost{ID: uuid.New(), Type: api.PostTypePreview, Text: "Just arrived", CoffeeID: &brew.CoffeeID})

	coffee := viewer.ReadCoffee(t, brew.CoffeeID)
	assert.Equal(t, "Guji", coffee.BeanName)
	assert.Zero(t, coffee.PublicBrewCount)
}

func TestExperienceFollowsItsBagToTheCorrectedCoffee(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, viewer := server.CreateTestUser(t), server.CreateTestUser(t)
	bag := author.CreateBag(t, "Ridge", "Gujj")
	post := author.PublishPost(t, apitest.BuildExperiencePost(author.CreateBrew(t, bag.ID, api.VisibilityPrivate).ID))
	edit := apitest.BuildBagEdit(bag)
	edit.BeanName = "Guji"

	author.PushBag(t, edit)

	assert.Equal(t, "Guji", viewer.ReadPost(t, post.ID).Coffee.BeanName)
}

func TestPublishPostCountsCodePointsAfterTrimming(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft, longestText := apitest.BuildPost(), strings.Repeat("🫘", 1000)
	draft.Text = "  " + longestText + "\n"

	post := server.CreateTestUser(t).PublishPost(t, draft)

	assert.Equal(t, longestText, post.Text)
}

func TestPublishPostRejectsAnInvalidDraft(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateTestUser(t)
	otherUsersPhoto := server.CreateTestUser(t).UploadPhoto(t)
	testCases := []struct {
		name, field string
		code        api.FieldErrorCode
		editDraft   func(*api.NewPost)
	}{
		{"blank text", "text", api.FieldErrorCodeRequired, func(p *api.NewPost) { p.Text = " \n" }},
		{"1,001 characters", "text", api.FieldErrorCodeTooLong, func(p *api.NewPost) { p.Text = strings.Repeat("a", 1001) }},
		{"experience without a brew", "brewId", api.FieldErrorCodeRequired, func(p *api.NewPost) { p.Type = api.PostTypeExperience }},
		{"preview without a coffee", "coffeeId", api.FieldErrorCodeRequired, func(p *api.NewPost) { p.Type = api.PostTypePreview }},
		{"discussion with a brew", "brewId", api.FieldErrorCodeInvalid, func(p *api.NewPost) { p.BrewID = new(uuid.New()) }},
		{"another user's photo", "photoKey", api.FieldErrorCodeInvalid, func(p *api.NewPost) { p.PhotoKey = &otherUsersPhoto.Key }},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			draft := apitest.BuildPost()
			testCase.editDraft(&draft)

			response := apitest.Must(author.CreatePostWithResponse(t.Context(), draft))

			apitest.AssertFieldError(t, testCase.field, testCase.code, response.JSONDefault)
			assert.Zero(t, server.CountRows(t, "posts"))
		})
	}
}

func TestPublishPostRejectsAnotherUsersBrew(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, author := server.CreateTestUser(t), server.CreateTestUser(t)
	brew := owner.CreateBrew(t, owner.CreateBag(t, "Ridge", "Guji").ID, api.VisibilityPrivate)

	response := apitest.Must(author.CreatePostWithResponse(t.Context(), apitest.BuildExperiencePost(brew.ID)))

	apitest.AssertErrorCode(t, api.ErrorCodeNotFound, response.JSONDefault)
	assert.Equal(t, api.VisibilityPrivate, owner.GetBrew(t, brew.ID).Visibility)
}

func TestPublishPostRejectsAnotherUsersPrivateCoffee(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, author := server.CreateTestUser(t), server.CreateTestUser(t)
	draft := apitest.BuildPost()
	draft.CoffeeID = new(owner.CreateBag(t, "Ridge", "Guji").CoffeeID)

	response := apitest.Must(author.CreatePostWithResponse(t.Context(), draft))

	apitest.AssertErrorCode(t, api.ErrorCodeNotFound, response.JSONDefault)
}

func TestPublishPostWithAnotherUsersIDLeavesTheBrewPrivate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateTestUser(t)
	brew := author.CreateBrew(t, author.CreateBag(t, "Ridge", "Guji").ID, api.VisibilityPrivate)
	draft := apitest.BuildExperiencePost(brew.ID)
	draft.ID = server.CreateTestUser(t).CreateDiscussionPost(t).ID

	response := apitest.Must(author.CreatePostWithResponse(t.Context(), draft))

	apitest.AssertErrorCode(t, api.ErrorCodeConflict, response.JSONDefault)
	assert.Equal(t, api.VisibilityPrivate, author.GetBrew(t, brew.ID).Visibility)
}

func TestPublicActionsRequireAHandle(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post, user := server.CreateTestUser(t).CreateDiscussionPost(t), apitest.SignUp(t, server.URL)
	comment := api.NewComment{ID: uuid.New(), Text: "Hello"}

	apitest.AssertErrorCode(t, api.ErrorCodeHandleRequired, apitest.Must(user.CreatePostWithResponse(t.Context(), apitest.BuildPost())).JSONDefault)
	apitest.AssertErrorCode(t, api.ErrorCodeHandleRequired, apitest.Must(user.CreateCommentWithResponse(t.Context(), post.ID, comment)).JSONDefault)
	apitest.AssertErrorCode(t, api.ErrorCodeHandleRequired, apitest.Must(user.LikePostWithResponse(t.Context(), post.ID)).JSONDefault)
}

func TestConcurrentRetriesPublishOnePost(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, draft := server.CreateTestUser(t), apitest.BuildPost()

	statusCounts := countConcurrentStatuses(5, func() int { return apitest.Must(author.CreatePostWithResponse(t.Context(), draft)).StatusCode() })

	assert.Equal(t, map[int]int{http.StatusOK: 5}, statusCounts)
	assert.Equal(t, 1, server.CountRows(t, "posts"))
}

func TestLateRetryDoesNotRepublishAPrivateBrew(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateTestUser(t)
	brew := author.CreateBrew(t, author.CreateBag(t, "Ridge", "Guji").ID, api.VisibilityPrivate)
	draft := apitest.BuildExperiencePost(brew.ID)
	author.PublishPost(t, draft)
	author.SetBrewVisibility(t, brew.ID, api.VisibilityPrivate)

	author.PublishPost(t, draft)

	assert.Equal(t, api.VisibilityPrivate, author.GetBrew(t, brew.ID).Visibility)
}

func TestLateRetryDoesNotRepublishADeletedPost(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, draft := server.CreateTestUser(t), apitest.BuildPost()
	apitest.RequireNoContent(t, apitest.Must(author.DeletePostWithResponse(t.Context(), author.PublishPost(t, draft).ID)))

	response := apitest.Must(author.CreatePostWithResponse(t.Context(), draft))

	apitest.AssertErrorCode(t, api.ErrorCodeNotFound, response.JSONDefault)
	assert.Empty(t, author.ReadFeedPostIDs(t))
}

func TestConcurrentPostsStopAtTwentyPerHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateTestUser(t)

	statusCounts := countConcurrentStatuses(26, func() int {
		return apitest.Must(author.CreatePostWithResponse(t.Context(), apitest.BuildPost())).StatusCode()
	})

	assert.Equal(t, map[int]int{http.StatusOK: 20, http.StatusTooManyRequests: 6}, statusCounts)
}

func TestDeletedPostsCountTowardTheHourlyLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateTestUser(t)
	for range 20 {
		apitest.RequireNoContent(t, apitest.Must(author.DeletePostWithResponse(t.Context(), author.CreateDiscussionPost(t).ID)))
	}

	response := apitest.Must(author.CreatePostWithResponse(t.Context(), apitest.BuildPost()))

	apitest.AssertErrorCode(t, api.ErrorCodeRateLimited, response.JSONDefault)
	assert.NotEmpty(t, response.HTTPResponse.Header.Get("Retry-After"))
}

func countConcurrentStatuses(requestCount int, sendRequest func() int) map[int]int {
	statuses := make(chan int)
	for range requestCount {
		go func() { statuses <- sendRequest() }()
	}
	statusCounts := map[int]int{}
	for range requestCount {
		statusCounts[<-statuses]++
	}
	return statusCounts
}
