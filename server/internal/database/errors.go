package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

const characterNotInRepertoireCode = "22021"

// unavailableErrorClasses are the SQLSTATE classes for a connection exception, a deadlock,
// insufficient resources and operator intervention (shutdown or statement timeout).
var unavailableErrorClasses = []string{"08", "40", "53", "57"}

// IsUnavailable reports whether err is a connection failure, deadlock or timeout that a retry can overcome.
func IsUnavailable(err error) bool {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.Contains(unavailableErrorClasses, postgresError.Code[:2])
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || pgconn.Timeout(err) || pgconn.SafeToRetry(err) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF)
}

// IsInvalidText reports whether PostgreSQL refused a text value for a NUL character or invalid UTF-8.
func IsInvalidText(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == characterNotInRepertoireCode
}
