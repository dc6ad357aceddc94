package scan_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"peaberry/internal/apitest"
)

const (
	upcA  = "200000000011"
	ean13 = "0" + upcA
)

func TestBarcodeTakesPrecedenceOverTheLabel(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	publishBag(t, server, buildBagWithBarcode("Fernhollow", "Karimu", ean13))

	actual := scanWithReader(t, server, server.CreateTestUser(t), readLabel("QUILLON", "EL MIRADOR"), ean13)

	assert.Equal(t, "Fernhollow", actual.Roaster.Value)
	assert.Equal(t, "Karimu", actual.BeanName.Value)
}

func TestUPCAAndEAN13AreTheSameBarcode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for saved, scanned := range map[string]string{upcA: ean13, ean13: upcA} {
		user := server.CreateTestUser(t)
		user.PushBag(t, buildBagWithBarcode("Fernhollow", "Karimu", saved))

		actual := scanWithReader(t, server, user, readNothing, scanned)

		assert.Equal(t, "Karimu", actual.BeanName.Value, "saved %s, scanned %s", saved, scanned)
	}
}

func TestBarcodeOfAnotherUsersPrivateBagIsUnknown(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateTestUser(t).PushBag(t, buildBagWithBarcode("Fernhollow", "Karimu", ean13))

	actual := scanWithReader(t, server, server.CreateTestUser(t), readNothing, ean13)

	assert.Zero(t, actual.Fields)
}

func TestBarcodeIsUnknownAfterItsOnlyPublicBrewIsDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, brew := publishBag(t, server, buildBagWithBarcode("Fernhollow", "Karimu", ean13))
	owner.DeleteBrew(t, brew.ID)

	actual := scanWithReader(t, server, server.CreateTestUser(t), readNothing, ean13)

	assert.Zero(t, actual.Fields)
}

func createUserWithReusedBarcode(t *testing.T, server *apitest.Server) *apitest.User {
	t.Helper()
	user := server.CreateTestUser(t)
	user.PushBag(t, buildBagWithBarcode("Fernhollow", "Karimu", ean13))
	publishBag(t, server, buildBagWithBarcode("Fernhollow", "El Mirador", ean13))
	return user
}

func TestReusedBarcodeFillsTheRoasterAndOffersTheBeanNames(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := scanWithReader(t, server, createUserWithReusedBarcode(t, server), readNothing, ean13)

	assert.Equal(t, "Fernhollow", actual.Roaster.Value)
	assert.False(t, actual.BeanName.IsConfident())
	assert.Equal(t, []string{"Karimu", "El Mirador"}, actual.ListBeanNameAlternatives())
}

func TestLabelChoosesAmongTheCoffeesOfAReusedBarcode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := scanWithReader(t, server, createUserWithReusedBarcode(t, server), readLabel("FERNHOLLOW", "EL MIRADQR"), ean13)

	assert.Equal(t, "El Mirador", actual.BeanName.Value)
	assert.True(t, actual.BeanName.IsConfident())
}

func TestBarcodeOnANewCoffeeOfTheSameRoasterIsOnlyAnAlternative(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)
	user.PushBag(t, buildBagWithBarcode("Fernhollow", "Karimu", ean13))

	actual := scanWithReader(t, server, user, readLabel("FERNHOLLOW", "EL MIRADOR"), ean13)

	assert.Equal(t, "El Mirador", actual.BeanName.Value)
	assert.Contains(t, actual.ListBeanNameAlternatives(), "Karimu")
}
