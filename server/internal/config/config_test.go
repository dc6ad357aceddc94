package config_test

import (
	"net/netip"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/internal/config"
)

var requiredVariables = []string{
	"DATABASE_URL=postgres://localhost/peaberry",
	"REDIS_URL=redis://localhost",
	"JWT_SECRET=" + strings.Repeat("s", 32),
	"SMTP_URL=smtp://localhost:587",
	"MAIL_FROM=Peaberry <hello@peaberry.test>",
	"MEDIA_DIR=media",
	"OCR_MODEL_DIR=models",
	"ONNXRUNTIME_LIBRARY_PATH=libonnxruntime.so",
}

func TestLoadTrustsNoOriginOrProxyByDefault(t *testing.T) {
	cfg, err := config.Load(requiredVariables)

	require.NoError(t, err)
	assert.Empty(t, cfg.CORSAllowedOrigins)
	assert.Empty(t, cfg.TrustedProxies)
}

func TestContactEmailDefaultsToSenderAddress(t *testing.T) {
	cfg, err := config.Load(requiredVariables)

	require.NoError(t, err)
	assert.Equal(t, "hello@peaberry.test", cfg.ContactEmail)
}

func TestLoadParsesTrustedProxies(t *testing.T) {
	cfg, err := config.Load(append(slices.Clone(requiredVariables), "TRUSTED_PROXIES=10.0.0.0/8,::1/128"))

	require.NoError(t, err)
	assert.Equal(t, []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8"), netip.MustParsePrefix("::1/128")}, cfg.TrustedProxies)
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load([]string{"PORT=8080"})

	for _, variable := range requiredVariables {
		name, _, _ := strings.Cut(variable, "=")
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadNamesVariableOutOfRange(t *testing.T) {
	for _, variable := range []string{"JWT_SECRET=short", "BCRYPT_COST=3", "DATABASE_MAX_CONNECTIONS=0", "AUTH_REQUESTS_PER_IP_PER_HOUR=0", "REDIS_TIMEOUT=0s"} {
		t.Run(variable, func(t *testing.T) {
			_, err := config.Load(append(slices.Clone(requiredVariables), variable))

			name, _, _ := strings.Cut(variable, "=")
			assert.ErrorContains(t, err, name)
		})
	}
}

func TestLoadDatabaseNeedsOnlyTheURL(t *testing.T) {
	settings, err := config.LoadDatabase([]string{"DATABASE_URL=postgres://localhost/peaberry"})

	require.NoError(t, err)
	assert.Equal(t, config.Database{URL: "postgres://localhost/peaberry", MaxConnections: 20}, settings)
}
