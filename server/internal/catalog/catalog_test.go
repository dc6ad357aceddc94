package catalog_test

import (
	"fmt"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
	"peaberry/internal/model"
)

func shareBag(t *testing.T, user *apitest.User, write api.BagWrite) api.Bag {
	bag := user.PushBag(t, write)
	user.CreateBrew(t, bag.ID, api.VisibilityPublic)
	return bag
}

func TestBagsWithEqualNameKeysLinkToOneCoffee(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	first := server.CreateTestUser(t).CreateBag(t, "Ridge Roasters ", "Café Guji")
	second := server.CreateTestUser(t).CreateBag(t, "ridge  roasters", "CAFE\u0301 GUJI")

	assert.Equal(t, first.CoffeeID, second.CoffeeID)
}

func TestBagsWithDifferentNameKeysLinkToDifferentCoffees(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	bag := user.CreateBag(t, "Ridge Roasters", "Café")

	assert.NotEqual(t, bag.CoffeeID, user.CreateBag(t, "Ridge Roasters", "Cafe").CoffeeID)
	assert.NotEqual(t, bag.CoffeeID, user.CreateBag(t, "Harbor Roasters", "Café").CoffeeID)
}

func TestSyncRespondsIdenticallyForNewAndExistingCoffee(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := api.SyncRequest{Bags: &[]api.BagWrite{apitest.BuildBag("Ridge Roasters", "Guji")}}

	forNewCoffee := server.CreateTestUser(t).Sync(t, request)
	forExistingCoffee := server.CreateTestUser(t).Sync(t, request)

	assert.Equal(t, forNewCoffee, forExistingCoffee)
}

func TestConcurrentUsersShareTheSameNewCoffees(t *testing.T) {
	t.Parallel()
	const userCount, coffeeCount = 4, 20
	server := apitest.NewServer(t)
	var bags []api.BagWrite
	var brews []api.BrewWrite
	for i := range coffeeCount {
		bags = append(bags, apitest.BuildBag(fmt.Sprint("Roaster ", i), "Guji"))
		brews = append(brews, apitest.BuildBrew(bags[i].ID))
		brews[i].Visibility = new("public")
	}
	var users []*apitest.User
	for range userCount {
		users = append(users, server.CreateTestUser(t))
	}

	var syncs sync.WaitGroup
	for _, user := range users {
		slices.Reverse(bags)
		request := api.SyncRequest{Bags: new(slices.Clone(bags)), Brews: &brews}
		syncs.Go(func() { user.Sync(t, request) })
	}
	syncs.Wait()

	assert.Equal(t, coffeeCount, server.CountRows(t, "coffees"))
}

func TestPrivateBagLeavesOnlyNameKeysInTheCatalog(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	write := apitest.BuildBag("Ridge Roasters", "Guji")
	write.OriginCountry, write.Barcode = new("Ethiopia"), new("012345678905")

	user.Sync(t, api.SyncRequest{Bags: &[]api.BagWrite{write}, Brews: apitest.BuildBrews(write.ID, 1)})

	var roaster model.Roaster
	var coffee model.Coffee
	require.NoError(t, server.DB.Omit("id").Take(&roaster).Error)
	require.NoError(t, server.DB.Omit("id", "roaster_id", "created_by", "created_at").Take(&coffee).Error)
	assert.Equal(t, model.Roaster{NameKey: "ridge roasters"}, roaster)
	assert.Equal(t, model.Coffee{NameKey: "guji"}, coffee)
}

func TestFirstSharedBagGivesThePublicSpelling(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateTestUser(t).CreateBag(t, "RIDGE ROASTERS", "GUJI")
	bag := shareBag(t, server.CreateTestUser(t), apitest.BuildBag("Ridge  Roasters", "Guji"))
	shareBag(t, server.CreateTestUser(t), apitest.BuildBag("ridge roasters", "guji"))

	coffee := server.CreateTestUser(t).ReadCoffee(t, bag.CoffeeID)

	assert.Equal(t, "Ridge Roasters", coffee.RoasterName)
	assert.Equal(t, "Guji", coffee.BeanName)
}

func TestLaterSharedBagFillsOnlyEmptyFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, later := apitest.BuildBag("Ridge Roasters", "Guji"), apitest.BuildBag("Ridge Roasters", "Guji")
	first.OriginCountry = new("Ethiopia")
	later.OriginCountry, later.Process = new("Kenya"), new("washed")
	bag := shareBag(t, server.CreateTestUser(t), first)
	shareBag(t, server.CreateTestUser(t), later)

	coffee := server.CreateTestUser(t).ReadCoffee(t, bag.CoffeeID)

	assert.Equal(t, new("Ethiopia"), coffee.OriginCountry)
	assert.Equal(t, new(api.ProcessWashed), coffee.Process)
}

func TestPrivateBagFillsNoFieldOfPublicCoffee(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	sharedBag := shareBag(t, user, apitest.BuildBag("Ridge Roasters", "Guji"))
	privateBag := apitest.BuildBag("Ridge Roasters", "Guji")
	privateBag.OriginCountry = new("Ethiopia")

	user.PushBag(t, privateBag)

	assert.Nil(t, server.CreateTestUser(t).ReadCoffee(t, sharedBag.CoffeeID).OriginCountry)
}

func TestRenamedBagMovesItsPublicBrewsToTheNewCoffee(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	edit := apitest.BuildBagEdit(shareBag(t, user, apitest.BuildBag("Ridqe Roasters", "Guji")))
	edit.RoasterName = "Ridge Roasters"

	coffee := server.CreateTestUser(t).ReadCoffee(t, user.PushBag(t, edit).CoffeeID)

	assert.Equal(t, "Ridge Roasters", coffee.RoasterName)
	assert.Equal(t, 1, coffee.PublicBrewCount)
}

func TestCleanupDeletesOnlyUnreferencedCoffeesAndRoasters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	edit := apitest.BuildBagEdit(user.CreateBag(t, "Ridqe Roasters", "Guji"))
	edit.RoasterName = "Ridge Roasters"
	user.PushBag(t, edit)

	server.RunCleanup(t)

	assert.Equal(t, 1, server.CountRows(t, "coffees"))
	assert.Equal(t, 1, server.CountRows(t, "roasters"))
}
