package discovery_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
)

func TestSearchMatchesRoasterNames(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, viewer := server.CreateTestUser(t), server.CreateTestUser(t)
	for _, name := range []string{"Ridge Roasters", "Ridgeline Coffee Roasters", "Bridge", "Café Négro", "100% Kona", "Tidewater", "丸山珈琲", "Кофейня"} {
		owner.LogPublicBrew(t, name, "House Blend")
	}
	testCases := []struct {
		name, query string
		expected    []string
	}{
		{"prefixes rank before typos, shortest first", "ridge", []string{"Ridge Roasters", "Ridgeline Coffee Roasters", "Bridge"}},
		{"two letters", "ti", []string{"Tidewater"}},
		{"one letter", " t ", nil},
		{"case, accents and stray spaces", "  NEGRÖ ", []string{"Café Négro"}},
		{"words in any order", "kona 100", []string{"100% Kona"}},
		{"every word must match", "kona ridge", nil},
		{"the middle of a word", "water", nil},
		{"replaced letter", "tidewoter", []string{"Tidewater"}},
		{"missing letter", "idewater", []string{"Tidewater"}},
		{"extra letter", "tidewaters", []string{"Tidewater"}},
		{"swapped letters", "tiedwater", []string{"Tidewater"}},
		{"replaced last letter", "tidewatex", []string{"Tidewater"}},
		{"missing inner letter", "tidwater", []string{"Tidewater"}},
		{"extra letter in a word of four", "konna", []string{"100% Kona"}},
		{"typo beside a prefix", "konna 10", []string{"100% Kona"}},
		{"typo in a prefix", "tidewo", nil},
		{"typo in a non-Latin script", "кофейна", []string{"Кофейня"}},
		{"two typos", "tydewoter", nil},
		{"typo in under five letters", "kuna", nil},
		{"generic words are ignored", "tidewater coffee roasters", []string{"Tidewater"}},
		{"generic words do not match an unknown name", "zzqx coffee roasters", nil},
		{"only generic words", "coffee roasters", []string{"Ridgeline Coffee Roasters"}},
		{"non-Latin script", "丸山", []string{"丸山珈琲"}},
		{"LIKE wildcards", "%_", nil},
		{"tsquery syntax", `!(tide:* | \`, []string{"Tidewater"}},
		{"quotes", `"' OR 1=1`, nil},
		{"emoji", "☕️🫘", nil},
		{"percent sign in a name", "100%", []string{"100% Kona"}},
		{"one word of 200 letters", strings.Repeat("ab", 100), nil},
		{"one word that normalizes to 3,600 bytes", strings.Repeat("㌖", 200), nil},
		{"many long words", strings.Repeat("abcdefghijklmnopqrs ", 10), nil},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			var actual []string
			for _, roaster := range viewer.Search(t, testCase.query).Roasters {
				actual = append(actual, roaster.Name)
			}

			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestSearchFindsACoffeeByRoasterAndOrigin(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, viewer := server.CreateTestUser(t), server.CreateTestUser(t)
	bag := apitest.BuildBag("Ridge", "Gatomboya")
	bag.OriginCountry = new("Kenya")
	owner.CreateBrew(t, owner.PushBag(t, bag).ID, api.VisibilityPublic)
	owner.LogPublicBrew(t, "Ridge", "Guji")

	coffees := viewer.Search(t, "ridge kenya").Coffees

	require.Len(t, coffees, 1)
	assert.Equal(t, "Gatomboya", coffees[0].BeanName)
}

func TestSearchFindsAUserByHandleOrDisplayName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, viewer := server.CreateTestUser(t), server.CreateTestUser(t)
	user.UpdateProfile(t, api.UserUpdate{Handle: new("slow_pour"), DisplayName: new("Zoë Ames")})

	for _, query := range []string{"@slow_pour", "zoe"} {
		assert.Equal(t, []api.UserSummary{{ID: user.ID, Handle: "slow_pour", DisplayName: "Zoë Ames"}}, viewer.Search(t, query).Users, query)
	}
}

func TestSegmentRestrictsTheSearch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateTestUser(t).LogPublicBrew(t, "Ridge", "Guji")

	results := server.CreateTestUser(t).Discover(t, api.GetDiscoverParams{Query: new("ridge"), Segment: new(api.SearchSegmentRoasters)})

	assert.Len(t, results.Roasters, 1)
	assert.Empty(t, results.Coffees)
}

func TestSearchAppliesTheDiscoveryFilterBeforeItsLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := server.CreateTestUser(t)
	for i := range 20 {
		viewer.LogPublicBrew(t, "Ridge", fmt.Sprint("Lot ", i))
	}
	server.CreateTestUser(t).LogPublicBrew(t, "Ridge", "Lot with the longest name")

	results := viewer.Search(t, "ridge")

	assert.Len(t, results.Coffees, 1)
	assert.Equal(t, 1, results.Roasters[0].CoffeeCount)
}

func TestTypoMatchesFillTheResultsUpToTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateTestUser(t)
	owner.LogPublicBrew(t, "Ridge", "Lot with the longest name")
	for i := range 20 {
		owner.LogPublicBrew(t, "Bridge", fmt.Sprint("Lot ", i))
	}

	coffees := server.CreateTestUser(t).Search(t, "ridge").Coffees

	require.Len(t, coffees, 20)
	assert.Equal(t, "Ridge", coffees[0].RoasterName)
}

func TestSearchWithoutMatchesReturnsTrendingCoffees(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := server.CreateTestUser(t)
	viewer.LogPublicBrew(t, "Ridge", "Guji")
	server.CreateTestUser(t).LogPublicBrew(t, "Ridge", "Guji")

	assert.Len(t, viewer.Search(t, "zzqx").Trending, 1)
}
