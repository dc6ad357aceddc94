package visibility_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"peaberry/api"
	"peaberry/internal/apitest"
)

var (
	allRoles        = []role{roleOwner, roleOtherUser, roleCurator, roleBlocked, roleBlocker}
	unblockedRoles  = []role{roleOwner, roleOtherUser, roleCurator}
	ownerAndCurator = []role{roleOwner, roleCurator}
	ownerOnly       = []role{roleOwner}
)

// stateRule lists who has each kind of access in one state.
type stateRule struct {
	seePostInFeed, seePostOnProfile, openPost, seeBrew []role
	// removalEvents reach every socket after the post was announced.
	removalEvents []api.FeedEventType
}

var ruleByState = map[contentState]stateRule{
	statePrivate: {},
	statePublic:  {seePostInFeed: unblockedRoles, seePostOnProfile: unblockedRoles, openPost: unblockedRoles, seeBrew: allRoles},
	stateWithdrawn: {
		openPost:      ownerOnly,
		removalEvents: []api.FeedEventType{api.FeedEventTypePostHidden},
	},
	stateUnderReview: {
		seePostOnProfile: ownerOnly, openPost: ownerAndCurator, seeBrew: allRoles,
		removalEvents: []api.FeedEventType{api.FeedEventTypePostHidden},
	},
	stateHidden: {
		seePostOnProfile: ownerOnly, openPost: ownerAndCurator, seeBrew: allRoles,
		removalEvents: []api.FeedEventType{api.FeedEventTypePostHidden},
	},
	stateReportedThenWithdrawn: {
		openPost:      ownerOnly,
		removalEvents: []api.FeedEventType{api.FeedEventTypePostHidden, api.FeedEventTypePostHidden},
	},
	statePostDeleted:    {seeBrew: allRoles, removalEvents: []api.FeedEventType{api.FeedEventTypePostDeleted}},
	stateBrewDeleted:    {removalEvents: []api.FeedEventType{api.FeedEventTypePostDeleted}},
	stateAccountDeleted: {removalEvents: []api.FeedEventType{api.FeedEventTypePostDeleted}},
}

func TestVisibilityMatrix(t *testing.T) {
	t.Parallel()
	for state, rule := range ruleByState {
		t.Run(string(state), func(t *testing.T) {
			t.Parallel()
			f := createFixture(t, state)
			lastPost := f.server.CreateTestUser(t).CreateDiscussionPost(t)
			for role, user := range f.users {
				t.Run(string(role), func(t *testing.T) {
					p := probe{t: t, fixture: f, viewer: user}
					isOwner, seesBrew := role == roleOwner, slices.Contains(rule.seeBrew, role)

					assertAccess(t, slices.Contains(rule.seePostInFeed, role), p.probeListedPost())
					assertAccess(t, slices.Contains(rule.seePostInFeed, role) && !isOwner, p.probeMissedPost())
					assertAccess(t, slices.Contains(rule.seePostOnProfile, role), p.probeProfilePost())
					assertAccess(t, slices.Contains(rule.openPost, role), p.probeOpenedPost())
					assertAccess(t, slices.Contains(rule.openPost, role) || isOwner, p.probePostPhoto())
					assertAccess(t, seesBrew && slices.Contains(unblockedRoles, role), p.probeProfileBrew())
					assertAccess(t, seesBrew, p.probeCoffeeFigures())
					assertAccess(t, seesBrew || isOwner, p.probeCatalog())
					assertAccess(t, seesBrew && !isOwner, p.probeDiscovery())
					assertAccess(t, isOwner, p.probeLogbook())
					assert.Equal(t, listExpectedEvents(state, role), receiveEventsBefore(t, f.sockets[role], lastPost.ID))
				})
			}
		})
	}
}

func TestCuratorActionsReachOnlyPostsThatCuratorsMayOpen(t *testing.T) {
	t.Parallel()
	for state, rule := range ruleByState {
		t.Run(string(state), func(t *testing.T) {
			t.Parallel()
			f := createFixture(t, state)
			curatorProbe := probe{t: t, fixture: f, viewer: f.users[roleCurator]}
			otherUserProbe := probe{t: t, fixture: f, viewer: f.users[roleOtherUser]}
			isReviewable := slices.Contains(rule.openPost, roleCurator)

			assertAccess(t, isReviewable, curatorProbe.probeHideThenRestore())

			assertAccess(t, isReviewable, otherUserProbe.probeOpenedPost())
		})
	}
}

func TestCoffeeOfAPreviewIsReadableOnlyWhileThePostIsVisible(t *testing.T) {
	t.Parallel()
	f := createFixture(t, statePrivate)
	p := probe{t: t, fixture: f, viewer: f.users[roleOtherUser]}

	f.users[roleOwner].PublishPost(t, api.NewPost{ID: f.postID, Type: api.PostTypePreview, Text: "New bag", CoffeeID: &f.coffeeID})
	assertAccess(t, true, p.probeCatalog())
	assertAccess(t, false, p.probeDiscovery())

	f.applyState(t, stateHidden)
	assertAccess(t, false, p.probeCatalog())
}

func assertAccess(t *testing.T, expected bool, actual accessByOperation) {
	t.Helper()
	for operation, hasAccess := range actual {
		assert.Equal(t, expected, hasAccess, operation)
	}
}

func listExpectedEvents(state contentState, role role) []api.FeedEventType {
	removalEvents := ruleByState[state].removalEvents
	if state != statePrivate && (role == roleOtherUser || role == roleCurator) {
		return append([]api.FeedEventType{api.FeedEventTypePostNew}, removalEvents...)
	}
	return removalEvents
}

func receiveEventsBefore(t *testing.T, socket *apitest.Socket, lastPostID uuid.UUID) []api.FeedEventType {
	t.Helper()
	var eventTypes []api.FeedEventType
	for received := socket.ReceiveEvent(t); *received.PostID != lastPostID; received = socket.ReceiveEvent(t) {
		eventTypes = append(eventTypes, received.Type)
	}
	return eventTypes
}
