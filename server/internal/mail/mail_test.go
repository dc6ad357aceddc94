package mail_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/internal/apitest"
	"peaberry/internal/config"
	"peaberry/internal/mail"
)

const from = "Peaberry <hello@peaberry.test>"

func TestNewSenderRefusesInvalidURLWithoutQuotingIt(t *testing.T) {
	for _, smtpURL := range []string{"smtp://user:secret@mail.test", "http://user:secret@mail.test:25", "smtp://user:secret%@mail.test:25"} {
		t.Run(smtpURL, func(t *testing.T) {
			_, err := mail.NewSender(smtpURL, from)

			require.ErrorContains(t, err, "SMTP_URL")
			assert.NotContains(t, err.Error(), "secret")
		})
	}
}

func TestNewSenderRefusesInvalidFromAddress(t *testing.T) {
	_, err := mail.NewSender("smtp://mail.test:587", "Peaberry")

	assert.ErrorContains(t, err, "MAIL_FROM")
}

func TestSenderRequiresSTARTTLSByDefault(t *testing.T) {
	var cfg config.Config
	apitest.NewMailbox(t).Configure(&cfg)
	sender := apitest.Must(mail.NewSender(strings.TrimSuffix(cfg.SMTPURL, "?tls=none"), from))

	err := sender.SendSignInCode(t.Context(), "maya@example.com", "123456", time.Minute)

	assert.ErrorContains(t, err, "STARTTLS")
}

func TestSendSucceedsWhenConnectionClosesAfterDelivery(t *testing.T) {
	var cfg config.Config
	mailbox := apitest.NewMailbox(t)
	mailbox.Configure(&cfg)
	mailbox.IsDisconnectingEarly.Store(true)
	sender := apitest.Must(mail.NewSender(cfg.SMTPURL, from))

	err := sender.SendSignInCode(t.Context(), "maya@example.com", "123456", time.Minute)

	require.NoError(t, err)
	assert.Equal(t, "123456", mailbox.ReceiveCode(t, "maya@example.com"))
}
