package logbook_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"peaberry/internal/apitest"
	"peaberry/internal/event"
	"peaberry/internal/logbook"
)

// statementCounter is a GORM logger, which sees every statement of every kind.
type statementCounter struct {
	logger.Interface
	count int
}

func (c *statementCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.count++
}

// buildMixedRequest returns changesPerKind changes of each of the four kinds, with new, shared coffees.
func buildMixedRequest(changesPerKind int) logbook.Request {
	var request logbook.Request
	for range changesPerKind {
		bag := apitest.BuildBag(uuid.NewString(), "Guji")
		brew := apitest.BuildBrew(bag.ID)
		brew.Visibility, brew.PhotoKey = new("public"), new("unknown")
		request.Bags = append(request.Bags, bag)
		request.Brews = append(request.Brews, brew)
		request.DeletedBagIDs = append(request.DeletedBagIDs, uuid.New())
		request.DeletedBrewIDs = append(request.DeletedBrewIDs, uuid.New())
	}
	return request
}

func TestStatementCountDoesNotDependOnBatchSize(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	countStatements := func(request logbook.Request) int {
		counter := &statementCounter{Interface: logger.Discard}
		service := logbook.NewService(server.DB.Session(&gorm.Session{Logger: counter}), &event.Bus{})
		_, err := service.Sync(t.Context(), server.CreateTestUser(t).ID, request)
		require.NoError(t, err)
		require.Positive(t, counter.count)
		return counter.count
	}

	assert.Equal(t, countStatements(buildMixedRequest(1)), countStatements(buildMixedRequest(maxBatchSize/4)))
}
