// Package mail sends the server's e-mail over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const signInCodeBody = `Your Peaberry code is %s

Enter it in the app to sign in. It works once and expires %d minutes after you asked for it.

If you didn't ask for a code, you can ignore this e-mail.
`

// minPermanentFailureStatus is the first SMTP status after which a retry cannot succeed.
const minPermanentFailureStatus = 500

// ErrRecipientRejected means that the SMTP server permanently refuses the recipient.
var ErrRecipientRejected = errors.New("recipient rejected")

// Sender delivers messages through one SMTP server. It is safe for concurrent use.
type Sender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSender returns a Sender for smtpURL. The smtp scheme requires STARTTLS unless the URL has the
// query tls=none; the smtps scheme uses implicit TLS.
func NewSender(smtpURL, from string) (*Sender, error) {
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	serverURL, err := url.Parse(smtpURL)
	if err != nil {
		// The parser's error quotes the URL, which can hold a password.
		return nil, errors.New("SMTP_URL is not a valid URL")
	}
	options, err := buildClientOptions(serverURL)
	if err != nil {
		return nil, err
	}
	client, err := gomail.NewClient(serverURL.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("create client for SMTP_URL: %w", err)
	}
	return &Sender{client: client, from: fromAddress}, nil
}

func buildClientOptions(serverURL *url.URL) ([]gomail.Option, error) {
	port, err := strconv.Atoi(serverURL.Port())
	if err != nil {
		return nil, errors.New("SMTP_URL has no port")
	}
	options := []gomail.Option{gomail.WithPort(port)}
	switch {
	case serverURL.Scheme == "smtps":
		options = append(options, gomail.WithSSL())
	case serverURL.Scheme != "smtp":
		return nil, fmt.Errorf("SMTP_URL scheme is %q, must be smtp or smtps", serverURL.Scheme)
	case serverURL.Query().Get("tls") == "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if password, hasPassword := serverURL.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(serverURL.User.Username()),
			gomail.WithPassword(password),
		)
	}
	return options, nil
}

// SendSignInCode mails a one-time code to recipient. Its error holds neither the code nor the address.
func (s *Sender) SendSignInCode(ctx context.Context, recipient, code string, lifetime time.Duration) error {
	message := gomail.NewMsg()
	message.FromMailAddress(s.from)
	message.ToMailAddress(&netmail.Address{Address: recipient})
	message.Subject(code + " is your Peaberry code")
	message.SetBodyString(gomail.TypeTextPlain, fmt.Sprintf(signInCodeBody, code, int(lifetime.Minutes())))

	err := s.client.DialAndSendWithContext(ctx, message)
	if message.IsDelivered() {
		// err can only concern the RSET or QUIT that follows. A retry would invalidate the delivered code.
		return nil
	}
	sendError, ok := errors.AsType[*gomail.SendError](err)
	switch {
	case !ok:
		return fmt.Errorf("send mail: %w", err)
	case sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= minPermanentFailureStatus:
		return fmt.Errorf("send mail: %w with SMTP status %d", ErrRecipientRejected, sendError.ErrorCode())
	default:
		// SendError's own message lists the recipients.
		return fmt.Errorf("send mail: %s failed with SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
}
