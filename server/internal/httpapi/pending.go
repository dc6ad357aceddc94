package httpapi

import "peaberry/api"

// pendingOperations is embedded deeper than every handler, so it covers only missing operations.
type (
	pendingOperations struct{ pendingLevel2 }
	pendingLevel2     struct{ pendingLevel3 }
	pendingLevel3     struct{ api.StrictServerInterface }
)
