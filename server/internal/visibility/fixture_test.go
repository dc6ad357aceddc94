package visibility_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"peaberry/api"
	"peaberry/internal/apitest"
)

// contentState is the condition of the owner's brew and of the post that shares it.
type contentState string

const (
	statePrivate               contentState = "private"
	statePublic                contentState = "public"
	stateWithdrawn             contentState = "withdrawn"
	stateUnderReview           contentState = "under review"
	stateHidden                contentState = "hidden by a curator"
	stateReportedThenWithdrawn contentState = "under review, then withdrawn"
	statePostDeleted           contentState = "post deleted"
	stateBrewDeleted           contentState = "brew deleted"
	stateAccountDeleted        contentState = "account deleted"
)

// role is a viewer's relationship to the owner.
type role string

const (
	roleOwner     role = "owner"
	roleOtherUser role = "other user"
	roleCurator   role = "curator"
	roleBlocked   role = "user whom the owner blocked"
	roleBlocker   role = "user who blocked the owner"
)

const (
	roasterName = "Tidewater"
	beanName    = "Kibira Hill"
	barcode     = "4006381333931"
)

// fixture is one owner's content with a user and an open socket for each role.
type fixture struct {
	server                                                  *apitest.Server
	users                                                   map[role]*apitest.User
	sockets                                                 map[role]*apitest.Socket
	startedAt                                               time.Time
	ownerID, brewID, coffeeID, roasterID, postID, commentID uuid.UUID
	postPhotoKey, brewPhotoKey                              string
}

func createFixture(t *testing.T, state contentState) *fixture {
	t.Helper()
	server := apitest.NewServer(t)
	owner := server.CreateTestUser(t)
	f := &fixture{server: server, ownerID: owner.ID, postID: uuid.New(), commentID: uuid.New(), startedAt: time.Now()}
	f.users = map[role]*apitest.User{
		roleOwner:     owner,
		roleOtherUser: server.CreateTestUser(t),
		roleCurator:   server.CreateTestCurator(t),
		roleBlocked:   server.CreateTestUser(t),
		roleBlocker:   server.CreateTestUser(t),
	}
	owner.AddBlock(t, f.users[roleBlocked])
	f.users[roleBlocker].AddBlock(t, owner)
	f.sockets = map[role]*apitest.Socket{}
	for role, user := range f.users {
		f.sockets[role] = server.OpenSocket(t, user)
	}

	f.logPrivateBrew(t)
	if state != statePrivate {
		f.shareBrew(t)
	}
	f.applyState(t, state)
	return f
}

func (f *fixture) logPrivateBrew(t *testing.T) {
	t.Helper()
	owner := f.users[roleOwner]
	f.postPhotoKey, f.brewPhotoKey = owner.UploadPhoto(t).Key, owner.UploadPhoto(t).Key
	bag := apitest.BuildBag(roasterName, beanName)
	bag.Barcode = new(barcode)
	f.coffeeID = owner.PushBag(t, bag).CoffeeID
	f.roasterID = owner.ReadCoffee(t, f.coffeeID).RoasterID
	brew := apitest.BuildBrew(bag.ID)
	brew.PhotoKey = &f.brewPhotoKey
	f.brewID = owner.PushBrew(t, brew).ID
}

func (f *fixture) shareBrew(t *testing.T) {
	t.Helper()
	draft := apitest.BuildExperiencePost(f.brewID)
	draft.ID, draft.PhotoKey = f.postID, &f.postPhotoKey
	f.users[roleOwner].PublishPost(t, draft)
	f.commentID = f.server.CreateTestUser(t).AddComment(t, f.postID).ID
}

func (f *fixture) applyState(t *testing.T, state contentState) {
	t.Helper()
	owner, curator := f.users[roleOwner], f.users[roleCurator]
	switch state {
	case statePrivate, statePublic:
	case stateWithdrawn:
		owner.SetBrewVisibility(t, f.brewID, api.VisibilityPrivate)
	case stateUnderReview:
		f.server.AddReports(t, f.postID, 3)
	case stateHidden:
		apitest.RequireNoContent(t, apitest.Must(curator.HidePostWithResponse(t.Context(), f.postID)))
	case stateReportedThenWithdrawn:
		f.applyState(t, stateUnderReview)
		f.applyState(t, stateWithdrawn)
	case statePostDeleted:
		apitest.RequireNoContent(t, apitest.Must(owner.DeletePostWithResponse(t.Context(), f.postID)))
	case stateBrewDeleted:
		owner.DeleteBrew(t, f.brewID)
	case stateAccountDeleted:
		apitest.RequireNoContent(t, apitest.Must(owner.DeleteMeWithResponse(t.Context())))
		delete(f.users, roleOwner)
	}
}
