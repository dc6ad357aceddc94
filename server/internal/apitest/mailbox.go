package apitest

import (
	"io"
	"net"
	"net/mail"
	"regexp"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"peaberry/internal/config"
)

const mailboxCapacity = 100

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Mailbox is an SMTP server on loopback that keeps the messages it receives.
type Mailbox struct {
	// RefusalStatus, unless it is 0, is the SMTP status with which the server rejects every recipient.
	RefusalStatus atomic.Int32
	// IsDisconnectingEarly makes the server close the connection as soon as it has accepted a message.
	IsDisconnectingEarly atomic.Bool

	address  string
	messages chan receivedMessage
}

type receivedMessage struct {
	recipient, body string
}

// NewMailbox starts a Mailbox.
func NewMailbox(t testing.TB) *Mailbox {
	t.Helper()
	listener := listenOnLoopback(t)
	mailbox := &Mailbox{address: listener.Addr().String(), messages: make(chan receivedMessage, mailboxCapacity)}
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &smtpSession{mailbox: mailbox, connection: connection.Conn()}, nil
	}))
	result := make(chan error, 1)
	go func() { result <- server.Serve(listener) }()
	t.Cleanup(func() {
		assert.NoError(t, listener.Close())
		assert.ErrorIs(t, <-result, net.ErrClosed)
	})
	return mailbox
}

// Configure is the Option that sends a server's mail to m.
func (m *Mailbox) Configure(cfg *config.Config) {
	cfg.SMTPURL = "smtp://" + m.address + "?tls=none"
}

// ReceiveCode waits for the next message, which must be for recipient, and returns its one-time code.
func (m *Mailbox) ReceiveCode(t testing.TB, recipient string) string {
	t.Helper()
	WaitUntil(t, "a message arrives", func() bool { return len(m.messages) > 0 })
	message := <-m.messages
	require.Equal(t, recipient, message.recipient)
	require.Regexp(t, codePattern, message.body)
	return codePattern.FindString(message.body)
}

// CountMessages returns the number of messages that ReceiveCode has not taken yet.
func (m *Mailbox) CountMessages() int {
	return len(m.messages)
}

// smtpSession implements smtp.Session.
type smtpSession struct {
	mailbox    *Mailbox
	connection net.Conn
	recipient  string
}

func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Logout() error                        { return nil }

// Reset runs after the reply to each message.
func (s *smtpSession) Reset() {
	if s.mailbox.IsDisconnectingEarly.Load() && s.recipient != "" {
		closeConnection(s.connection)
	}
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if status := s.mailbox.RefusalStatus.Load(); status != 0 {
		return &smtp.SMTPError{Code: int(status), Message: "cannot deliver to " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(message.Body)
	if err != nil {
		return err
	}
	s.mailbox.messages <- receivedMessage{recipient: s.recipient, body: string(body)}
	return nil
}
