package scan_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
)

type matchParams = api.ListCoffeeMatchesParams

func listMatches(t *testing.T, user *apitest.User, params matchParams) []api.RatedCoffee {
	t.Helper()
	response := apitest.Must(user.ListCoffeeMatchesWithResponse(t.Context(), &params))
	require.NotNil(t, response.JSON200, "%s", response.Body)
	return response.JSON200.Coffees
}

func listMatchNames(t *testing.T, user *apitest.User, params matchParams) []string {
	t.Helper()
	var names []string
	for _, coffee := range listMatches(t, user, params) {
		names = append(names, coffee.BeanName)
	}
	return names
}

func TestMatchesResembleEveryGivenName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	publishBag(t, server, apitest.BuildBag("Fernhollow Coffee Roasters", "Karimu AA"))
	publishBag(t, server, apitest.BuildBag("Fernhollow Coffee Roasters", "Peña Dorada"))
	viewer := server.CreateTestUser(t)
	for name, testCase := range map[string]struct {
		roaster, beanName string
		expected          []string
	}{
		"other case and spacing":    {" fernhollow  coffee roasters ", "KARIMU AA", []string{"Karimu AA"}},
		"misread characters":        {"Pernhollow", "Karimv AA", []string{"Karimu AA"}},
		"no accents":                {"Fernhollow", "Pena Dorada", []string{"Peña Dorada"}},
		"country added, no grade":   {"Fernhollow", "Kenya Karimu", []string{"Karimu AA"}},
		"only a roaster":            {"Fernhollow", "", []string{"Karimu AA", "Peña Dorada"}},
		"only a bean name":          {"", "Karimu", []string{"Karimu AA"}},
		"another bean name":         {"Fernhollow", "El Mirador", nil},
		"only generic words shared": {"Quillon Coffee Roasters", "Karimu AA", nil},
		"wildcard characters":       {"", "%_", nil},
		"no names":                  {"", "", nil},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			actual := listMatchNames(t, viewer, matchParams{Roaster: &testCase.roaster, BeanName: &testCase.beanName})

			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestBarcodeMatchPrecedesNameMatches(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	publishBag(t, server, apitest.BuildBag("Fernhollow", "Karimu"))
	publishBag(t, server, buildBagWithBarcode("Quillon", "El Mirador", upcA))

	actual := listMatchNames(t, server.CreateTestUser(t), matchParams{BeanName: new("Karimu"), Barcode: new(ean13)})

	assert.Equal(t, []string{"El Mirador", "Karimu"}, actual)
}

func TestMatchOfAnOwnBagHasTheBagsValuesAndThePublicFigures(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	publishBag(t, server, apitest.BuildBag("Fernhollow", "Karimu"))
	viewer := server.CreateTestUser(t)
	viewer.CreateBrew(t, viewer.CreateBag(t, "FERNHOLLOW", "KARIMU").ID, api.VisibilityPrivate)

	actual := listMatches(t, viewer, matchParams{Roaster: new("Fernhollow")})

	require.Len(t, actual, 1)
	assert.Equal(t, "KARIMU", actual[0].BeanName)
	assert.Equal(t, 1, actual[0].PublicBrewCount)
}

func TestMatchesOmitACoffeeThatBecamePrivateAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, brew := publishBag(t, server, buildBagWithBarcode("Fernhollow", "Karimu", ean13))
	publishBag(t, server, apitest.BuildBag("Fernhollow", "El Mirador"))
	owner.SetBrewVisibility(t, brew.ID, api.VisibilityPrivate)
	viewer := server.CreateTestUser(t)

	for _, params := range []matchParams{{Roaster: new("Fernhollow")}, {BeanName: new("Karimu")}, {Barcode: new(ean13)}} {
		assert.NotContains(t, listMatchNames(t, viewer, params), "Karimu")
	}
}

func TestMatchesOmitADeletedBag(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	user.DeleteBag(t, user.CreateBag(t, "Fernhollow", "Karimu").ID)

	assert.Empty(t, listMatches(t, user, matchParams{Roaster: new("Fernhollow")}))
}

func TestMatchesAreLimitedToFive(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateTestUser(t)
	for index := range 6 {
		user.CreateBag(t, "Fernhollow", "Lot "+strconv.Itoa(index))
	}

	assert.Len(t, listMatches(t, user, matchParams{Roaster: new("Fernhollow")}), 5)
}
