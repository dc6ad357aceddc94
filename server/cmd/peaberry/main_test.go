package main

import (
	"os"
	"os/exec"
	"regexp"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/api"
	"peaberry/internal/apitest"
	"peaberry/internal/config"
	"peaberry/internal/ocr/ocrtest"
)

// runMainVariable makes the test binary run main, so that tests can start the server as a process.
const runMainVariable = "PEABERRY_TEST_RUN_MAIN"

var listeningPortPattern = regexp.MustCompile(`"msg":"listening","address":".*:(\d+)"`)

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

func buildCommand(t *testing.T, cfg config.Config, arguments ...string) *exec.Cmd {
	modelDirectory, libraryPath := ocrtest.GetFilePaths()
	command := exec.CommandContext(t.Context(), os.Args[0], arguments...)
	command.Env = append(os.Environ(),
		runMainVariable+"=1",
		"PORT=0",
		"LOG_LEVEL=info",
		"BCRYPT_COST=4",
		"DATABASE_URL="+cfg.Database.URL,
		"REDIS_URL="+cfg.RedisURL,
		"REDIS_NAMESPACE="+cfg.RedisNamespace,
		"JWT_SECRET="+cfg.JWTSecret,
		"SMTP_URL="+cfg.SMTPURL,
		"MAIL_FROM="+cfg.MailFrom,
		"CONTACT_EMAIL="+cfg.ContactEmail,
		"MEDIA_DIR="+cfg.MediaDir,
		"OCR_MODEL_DIR="+modelDirectory,
		"ONNXRUNTIME_LIBRARY_PATH="+libraryPath,
	)
	return command
}

func startServerProcess(t *testing.T, cfg config.Config) (command *exec.Cmd, serverURL string) {
	log := apitest.NewLog(t)
	command = buildCommand(t, cfg, "serve")
	command.Stdout, command.Stderr = log, log
	require.NoError(t, command.Start())
	// The end of the test's context kills the process, which Wait reports as an error.
	t.Cleanup(func() { _ = command.Wait() })
	apitest.WaitUntil(t, "the server listens", func() bool { return listeningPortPattern.MatchString(log.String()) })
	return command, "http://127.0.0.1:" + listeningPortPattern.FindStringSubmatch(log.String())[1]
}

func TestKillDuringSyncKeepsAcknowledgedWritesAndNoPartialOnes(t *testing.T) {
	t.Parallel()
	cfg := apitest.NewConfig(t)
	server, serverURL := startServerProcess(t, cfg)
	user := apitest.SignUp(t, serverURL)
	acknowledged := user.Sync(t, api.SyncRequest{Brews: apitest.BuildBrews(user.CreateBag(t, "Ridge Roasters", "Guji").ID, 5)})
	blockedSync := user.StartBlockedSync(t, apitest.OpenDatabase(t, cfg.Database))

	require.NoError(t, server.Process.Kill())
	_, err := blockedSync.Finish(t)
	require.Error(t, err)
	_, restartedURL := startServerProcess(t, cfg)
	user = user.ConnectTo(t, restartedURL)

	assert.Equal(t, acknowledged, user.PullLogbook(t))
	assert.Len(t, user.Sync(t, blockedSync.Request).Brews, len(acknowledged.Brews)+len(*blockedSync.Request.Brews))
}

func TestTerminationFinishesSyncInProgress(t *testing.T) {
	t.Parallel()
	cfg := apitest.NewConfig(t)
	server, serverURL := startServerProcess(t, cfg)
	user := apitest.SignUp(t, serverURL)
	blockedSync := user.StartBlockedSync(t, apitest.OpenDatabase(t, cfg.Database))

	require.NoError(t, server.Process.Signal(syscall.SIGTERM))
	apitest.WaitUntil(t, "the server refuses new requests", func() bool {
		_, err := user.GetLivenessWithResponse(t.Context())
		return err != nil
	})

	assert.NotNil(t, apitest.Must(blockedSync.Finish(t)).JSON200)
	assert.NoError(t, server.Wait())
}

func TestServeRefusesToStartWithoutRequiredVariable(t *testing.T) {
	t.Parallel()

	output, err := buildCommand(t, config.Config{}, "serve").CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), "JWT_SECRET")
}

func TestMigrateCreatesTheSchema(t *testing.T) {
	t.Parallel()
	settings := config.Database{URL: apitest.CreateEmptyDatabase(t), MaxConnections: 1}

	require.NoError(t, buildCommand(t, config.Config{Database: settings}, "migrate").Run())

	assert.True(t, apitest.OpenDatabase(t, settings).Migrator().HasTable("brews"))
}

func TestGrantCuratorChangesTheRole(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateTestUser(t)

	require.NoError(t, buildCommand(t, server.Config, "grant-curator", user.Email).Run())

	assert.Equal(t, api.RoleCurator, apitest.Must(user.GetMeWithResponse(t.Context())).JSON200.Role)
}

func TestUnknownSubcommandReportsUsage(t *testing.T) {
	t.Parallel()

	assert.ErrorIs(t, runCommand(t.Context(), []string{"start"}), errUsage)
}
