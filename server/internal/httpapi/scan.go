package httpapi

type scanHandlers struct{}

func newScanHandlers(Dependencies) scanHandlers {
	return scanHandlers{}
}
