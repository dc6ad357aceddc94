// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"
	"log/slog"
	"net/mail"
	"net/netip"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"
)

// minJWTSecretBytes is the HMAC-SHA256 key size that RFC 7518 requires.
const minJWTSecretBytes = 32

// Database holds the settings that every subcommand needs.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Config holds the settings of the serve subcommand. docs/deployment.md describes each variable.
type Config struct {
	Database Database

	Port               int            `env:"PORT" envDefault:"8080"`
	CORSAllowedOrigins []string       `env:"CORS_ALLOWED_ORIGINS"`
	TrustedProxies     []netip.Prefix `env:"TRUSTED_PROXIES"`
	LogLevel           slog.Level     `env:"LOG_LEVEL" envDefault:"info"`

	RedisURL       string        `env:"REDIS_URL,notEmpty"`
	RedisNamespace string        `env:"REDIS_NAMESPACE" envDefault:"peaberry"`
	RedisTimeout   time.Duration `env:"REDIS_TIMEOUT" envDefault:"1s"`

	JWTSecret                string `env:"JWT_SECRET,notEmpty"`
	BcryptCost               int    `env:"BCRYPT_COST" envDefault:"12"`
	AuthRequestsPerIPPerHour int    `env:"AUTH_REQUESTS_PER_IP_PER_HOUR" envDefault:"100"`

	SMTPURL  string `env:"SMTP_URL,notEmpty"`
	MailFrom string `env:"MAIL_FROM,notEmpty"`
	// ContactEmail defaults to the address of MailFrom.
	ContactEmail string `env:"CONTACT_EMAIL"`

	MediaDir               string `env:"MEDIA_DIR,notEmpty"`
	OCRModelDir            string `env:"OCR_MODEL_DIR,notEmpty"`
	ONNXRuntimeLibraryPath string `env:"ONNXRUNTIME_LIBRARY_PATH,notEmpty"`
}

// Load parses environment, given in the format of os.Environ. Its error names every missing variable.
func Load(environment []string) (Config, error) {
	cfg, err := parseSettings[Config](environment)
	if err != nil || cfg.ContactEmail != "" {
		return cfg, err
	}
	sender, err := mail.ParseAddress(cfg.MailFrom)
	if err != nil {
		return Config{}, fmt.Errorf("derive CONTACT_EMAIL from MAIL_FROM: %w", err)
	}
	cfg.ContactEmail = sender.Address
	return cfg, nil
}

// LoadDatabase parses only the database settings from environment.
func LoadDatabase(environment []string) (Database, error) {
	return parseSettings[Database](environment)
}

func parseSettings[T interface{ validate() error }](environment []string) (T, error) {
	settings, err := env.ParseAsWithOptions[T](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return settings, fmt.Errorf("parse configuration: %w", err)
	}
	return settings, settings.validate()
}

func (d Database) validate() error {
	if d.MaxConnections < 1 {
		return fmt.Errorf("DATABASE_MAX_CONNECTIONS is %d, must be at least 1", d.MaxConnections)
	}
	return nil
}

func (c Config) validate() error {
	if len(c.JWTSecret) < minJWTSecretBytes {
		return fmt.Errorf("JWT_SECRET has %d bytes, must have at least %d", len(c.JWTSecret), minJWTSecretBytes)
	}
	if c.BcryptCost < bcrypt.MinCost || c.BcryptCost > bcrypt.MaxCost {
		return fmt.Errorf("BCRYPT_COST is %d, must be from %d to %d", c.BcryptCost, bcrypt.MinCost, bcrypt.MaxCost)
	}
	if c.AuthRequestsPerIPPerHour < 1 {
		return fmt.Errorf("AUTH_REQUESTS_PER_IP_PER_HOUR is %d, must be at least 1", c.AuthRequestsPerIPPerHour)
	}
	if c.RedisTimeout <= 0 {
		return fmt.Errorf("REDIS_TIMEOUT is %s, must be positive", c.RedisTimeout)
	}
	return c.Database.validate()
}
