package labelparser_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestExtractOriginCountry(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]bodyCase[string]{
		"another language":               {[]string{"ÄTHIOPIEN"}, "Ethiopia"},
		"an adjective":                   {[]string{"Kenyan Peaberry"}, "Kenya"},
		"a misread character":            {[]string{"NICARACUA"}, "Nicaragua"},
		"digits read for letters":        {[]string{"C0L0MB1A"}, "Colombia"},
		"a missing space":                {[]string{"COSTARICA"}, "Costa Rica"},
		"letter spacing":                 {[]string{"P E R U"}, "Peru"},
		"joined to another word":         {[]string{"RWANDAKIGEMBE"}, "Rwanda"},
		"a blend":                        {[]string{"Brazil & Honduras"}, "Brazil, Honduras"},
		"keyed outranks unkeyed":         {[]string{"Mexico", "Origin: Peru"}, "Peru"},
		"where it was roasted":           {[]string{"Roasted in Mexico"}, ""},
		"heading outranks sentence":      {[]string{"Panama", "The seeds were brought from Ethiopia"}, "Panama"},
		"the value of a variety key":     {[]string{"Ecuador", "Variety: Colombia"}, "Ecuador"},
		"in a list of varieties":         {[]string{"Ecuador", "Caturra, Colombia, Castillo"}, "Ecuador"},
		"part of another place name":     {[]string{"British Columbia"}, ""},
		"a given name":                   {[]string{"Salvador Ortega"}, ""},
		"a region of one country":        {[]string{"Kirinyaga"}, "Kenya"},
		"a region of two countries":      {[]string{"Mount Elgon"}, ""},
		"an ambiguous region":            {[]string{"San Marcos"}, ""},
		"regions of different countries": {[]string{"Kirinyaga", "Chiapas"}, ""},
	} {
		assert.Equal(t, testCase.expected, getFilledValue(extractBody(testCase.texts...).OriginCountry), name)
	}
}

func TestExtractOriginRegion(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]bodyCase[string]{
		"accents are restored":           {[]string{"TARRAZU, COSTA RICA"}, "Tarrazú"},
		"joined to its country":          {[]string{"KIRINYAGAKENYA"}, "Kirinyaga"},
		"inside a name":                  {[]string{"Kirinyaga Karimu"}, "Kirinyaga"},
		"of another country":             {[]string{"Peru", "Antigua"}, ""},
		"ambiguous, with its country":    {[]string{"San Marcos, Guatemala"}, "San Marcos"},
		"ambiguous, inside a farm name":  {[]string{"Guatemala", "Finca San Marcos"}, ""},
		"unlisted, with a key":           {[]string{"REGION: VALLE OCULTO"}, "Valle Oculto"},
		"unlisted, without its country":  {[]string{"Origin: Kigembe, Rwanda"}, "Kigembe"},
		"unlisted, without a key":        {[]string{"Rwanda", "Kigembe"}, ""},
		"an origin key with no location": {[]string{"Origin: Seasonal lots"}, ""},
	} {
		assert.Equal(t, testCase.expected, getFilledValue(extractBody(testCase.texts...).OriginRegion), name)
	}
}

func TestIllegibleUnlistedRegionIsLeftEmpty(t *testing.T) {
	t.Parallel()

	actual := extractColumn(setConfidence(buildBody("Region: Vlle Ocnlto"), 0.8))

	assert.Empty(t, getFilledValue(actual.OriginRegion))
}
