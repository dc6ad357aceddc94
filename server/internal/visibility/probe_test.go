package visibility_test

import (
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
)

// accessByOperation records whether each operation exposed, or acted on, the fixture's content.
type accessByOperation map[string]bool

// probe calls operations as one viewer. Each method groups the operations that follow one rule.
type probe struct {
	*fixture
	t      *testing.T
	viewer *apitest.User
}

func (p probe) probeListedPost() accessByOperation {
	ctx, postID := p.t.Context(), p.postID.String()
	knownPost := api.FeedChangesRequest{Since: time.Now(), PostIds: []uuid.UUID{p.postID}}
	return accessByOperation{
		"feed":                              p.read(p.viewer.GetFeed(ctx, nil)).contains(postID),
		"known post not removed in changes": !p.read(p.viewer.GetFeedChanges(ctx, knownPost)).contains(postID),
		"posts by id":                       p.read(p.viewer.ListPosts(ctx, &api.ListPostsParams{Ids: knownPost.PostIds})).contains(postID),
		"recent posts of the coffee":        p.read(p.viewer.GetCoffee(ctx, p.coffeeID)).contains(postID),
		"post count of the profile":         p.read(p.viewer.GetUserProfile(ctx, p.ownerID)).contains(`"postCount":1`),
		"like":                              p.read(p.viewer.LikePost(ctx, p.postID)).isFound,
		"unlike":                            p.read(p.viewer.UnlikePost(ctx, p.postID)).isFound,
		"comment":                           p.read(p.viewer.CreateComment(ctx, p.postID, api.NewComment{ID: uuid.New(), Text: "Hello"})).isFound,
		"report":                            p.read(p.viewer.ReportPost(ctx, p.postID, api.NewReport{Reason: api.ReportReasonSpam})).isFound,
	}
}

func (p probe) probeMissedPost() accessByOperation {
	sinceStart := api.FeedChangesRequest{Since: p.startedAt, PostIds: []uuid.UUID{}}
	return accessByOperation{
		"new post in changes": p.read(p.viewer.GetFeedChanges(p.t.Context(), sinceStart)).contains(p.postID.String()),
	}
}

func (p probe) probePostPhoto() accessByOperation {
	return accessByOperation{"photo of the post": p.read(p.viewer.GetMedia(p.t.Context(), p.postPhotoKey)).isFound}
}

func (p probe) probeProfilePost() accessByOperation {
	return accessByOperation{
		"posts of the profile": p.read(p.viewer.ListUserPosts(p.t.Context(), p.ownerID, nil)).contains(p.postID.String()),
	}
}

func (p probe) probeOpenedPost() accessByOperation {
	ctx := p.t.Context()
	return accessByOperation{
		"post":             p.read(p.viewer.GetPost(ctx, p.postID)).isFound,
		"comments":         p.read(p.viewer.ListComments(ctx, p.postID, nil)).isFound,
		"report a comment": p.read(p.viewer.ReportComment(ctx, p.commentID, api.NewReport{Reason: api.ReportReasonSpam})).isFound,
	}
}

func (p probe) probeProfileBrew() accessByOperation {
	ctx := p.t.Context()
	profile := p.read(p.viewer.GetUserProfile(ctx, p.ownerID))
	return accessByOperation{
		"brews of the profile":        p.read(p.viewer.ListUserBrews(ctx, p.ownerID, nil)).contains(p.brewID.String()),
		"brew count of the profile":   profile.contains(`"publicBrewCount":1`),
		"coffee count of the profile": profile.contains(`"coffeeCount":1`),
	}
}

func (p probe) probeCoffeeFigures() accessByOperation {
	return accessByOperation{
		"brew count of the coffee": p.read(p.viewer.GetCoffee(p.t.Context(), p.coffeeID)).contains(`"publicBrewCount":1`),
	}
}

func (p probe) probeCatalog() accessByOperation {
	ctx, coffeeID := p.t.Context(), p.coffeeID.String()
	names := api.ListCoffeeMatchesParams{Roaster: new(roasterName), BeanName: new(beanName)}
	return accessByOperation{
		"coffee":          p.read(p.viewer.GetCoffee(ctx, p.coffeeID)).isFound,
		"roaster":         p.read(p.viewer.GetRoaster(ctx, p.roasterID)).isFound,
		"matches by name": p.read(p.viewer.ListCoffeeMatches(ctx, &names)).contains(coffeeID),
		"barcode lookup":  p.read(p.viewer.ListCoffeeMatches(ctx, &api.ListCoffeeMatchesParams{Barcode: new(barcode)})).contains(coffeeID),
	}
}

func (p probe) probeDiscovery() accessByOperation {
	return accessByOperation{
		"coffee search":          len(p.viewer.Search(p.t, beanName).Coffees) > 0,
		"roaster search":         len(p.viewer.Search(p.t, roasterName).Roasters) > 0,
		"coffees of the roaster": p.read(p.viewer.GetRoaster(p.t.Context(), p.roasterID)).contains(p.coffeeID.String()),
	}
}

func (p probe) probeLogbook() accessByOperation {
	ctx := p.t.Context()
	return accessByOperation{
		"sync":              p.read(p.viewer.SyncLogbook(ctx, api.SyncRequest{})).contains(beanName),
		"export":            p.read(p.viewer.ExportAccount(ctx)).contains(beanName),
		"photo of the brew": p.read(p.viewer.GetMedia(ctx, p.brewPhotoKey)).isFound,
	}
}

func (p probe) probeHideThenRestore() accessByOperation {
	ctx := p.t.Context()
	return accessByOperation{
		"dismiss comment reports": p.read(p.viewer.DismissCommentReports(ctx, p.commentID)).isFound,
		"hide":                    p.read(p.viewer.HidePost(ctx, p.postID)).isFound,
		"restore":                 p.read(p.viewer.RestorePost(ctx, p.postID)).isFound,
	}
}

type probeResponse struct {
	// isFound is also true for a 403, which reveals that the resource exists.
	isFound bool
	body    string
}

func (r probeResponse) contains(text string) bool {
	return strings.Contains(r.body, text)
}

func (p probe) read(response *http.Response, err error) probeResponse {
	p.t.Helper()
	require.NoError(p.t, err)
	body := string(apitest.Must(io.ReadAll(response.Body)))
	require.NoError(p.t, response.Body.Close())
	expectedStatuses := []int{http.StatusOK, http.StatusNoContent, http.StatusForbidden, http.StatusNotFound}
	require.Contains(p.t, expectedStatuses, response.StatusCode, body)
	return probeResponse{isFound: response.StatusCode != http.StatusNotFound, body: body}
}
