package auth_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/internal/apitest"
)

func TestCodeMailJobCarriesOnlyAnID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	inspector := asynq.NewInspector(apitest.Must(asynq.ParseRedisURI(server.Config.RedisURL)))
	t.Cleanup(func() { assert.NoError(t, inspector.Close()) })

	requestCode(t, server, email)

	jobs := apitest.Must(inspector.ListPendingTasks(server.Config.RedisNamespace))
	require.Len(t, jobs, 1)
	assert.NoError(t, uuid.Validate(string(jobs[0].Payload)))
}

func TestCodeSignInLogsNoCodeAddressOrToken(t *testing.T) {
	t.Parallel()
	server := newMailServer(t)
	code := server.obtainCode(t, email)

	session := verifyCode(t, server.Server, email, code).JSON200

	server.Log.WaitForText(t, `"msg":"job done","type":"code_mail"`)
	server.Log.WaitForText(t, `"route":"/auth/code/verify"`)
	// The same six digits can occur by chance inside an id or a timestamp.
	assert.NotRegexp(t, `[^\w.]`+code+`\b`, server.Log.String())
	assert.NotContains(t, server.Log.String(), email)
	assert.NotContains(t, server.Log.String(), session.Token)
}
