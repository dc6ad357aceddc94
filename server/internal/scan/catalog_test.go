package scan_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"peaberry/api"
	"peaberry/internal/apitest"
)

func TestOwnPrivateBagCorrectsMisreadNames(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	user.CreateBag(t, "Fernhøllow", "Peña Dorada")

	actual := scanWithReader(t, server, user, readLabel("FERNHOLLQW", "PENA DORADR"), "")

	assert.Equal(t, "Fernhøllow", actual.Roaster.Value)
	assert.Equal(t, "Peña Dorada", actual.BeanName.Value)
}

func TestPublicRoasterCorrectsAMisreadCharacterAtEitherEnd(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, name := range []string{"The Fernhollow Coffee Co.", "Gable", "Harlow", "Marlin", "Oriel", "Quillon", "Tenfold"} {
		publishBag(t, server, apitest.BuildBag(name, "Karimu"))
	}
	viewer := server.CreateTestUser(t)

	for _, misread := range []string{"PERNHOLLOW", "FERNHOLLOV"} {
		actual := scanWithReader(t, server, viewer, readLabel(misread, "EL MIRADOR"), "")

		assert.Equal(t, "The Fernhollow Coffee Co.", actual.Roaster.Value, misread)
	}
}

func TestOnlyAnOwnRoasterCompletesAPartialLogo(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, _ := publishBag(t, server, apitest.BuildBag("Quillon Bay", "Karimu"))
	label := readLabel("QUILLON", "EL MIRADOR")

	assert.Equal(t, "Quillon Bay", scanWithReader(t, server, owner, label, "").Roaster.Value)
	assert.NotContains(t, scanWithReader(t, server, server.CreateTestUser(t), label, "").RoasterCandidates, "Quillon Bay")
}

func TestAnotherUsersPrivateBagCorrectsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer, label := server.CreateTestUser(t), readLabel("FERNHOLLQW", "KARIMV")
	expected := scanWithReader(t, server, viewer, label, "")
	server.CreateTestUser(t).CreateBag(t, "Fernhollow", "Karimu")

	actual := scanWithReader(t, server, viewer, label, "")

	assert.Equal(t, expected.Fields, actual.Fields)
}

func TestCoffeeThatBecamePrivateAgainCorrectsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer, label := server.CreateTestUser(t), readLabel("FERNHOLLQW", "KARIMV")
	expected := scanWithReader(t, server, viewer, label, "")
	owner, brew := publishBag(t, server, apitest.BuildBag("Fernhollow", "Karimu"))
	owner.SetBrewVisibility(t, brew.ID, api.VisibilityPrivate)

	actual := scanWithReader(t, server, viewer, label, "")

	assert.Equal(t, expected.Fields, actual.Fields)
}

func publishKenyanCoffee(t *testing.T, server *apitest.Server) {
	t.Helper()
	bag := apitest.BuildBag("Fernhollow", "Karimu")
	bag.OriginCountry, bag.Process = new("Kenya"), new("washed")
	publishBag(t, server, bag)
}

func TestKnownCoffeeFillsOnlyTheDetailsThatTheLabelLacks(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	publishKenyanCoffee(t, server)

	actual := scanWithReader(t, server, server.CreateTestUser(t), readLabel("FERNHOLLOW", "KARIMU", "Process: Natural"), "")

	assert.Equal(t, "Kenya", actual.OriginCountry.Value)
	assert.True(t, actual.OriginCountry.IsConfident())
	assert.Equal(t, "natural", actual.Process.Value)
}

func TestCoffeeOfAnotherRoasterFillsNoDetails(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	publishKenyanCoffee(t, server)

	actual := scanWithReader(t, server, server.CreateTestUser(t), readLabel("QUILLON", "KARIMU"), "")

	assert.Zero(t, actual.OriginCountry)
}
