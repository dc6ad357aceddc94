// Package event carries notifications between server instances over Redis pub/sub. An event holds
// ids only and is published after the transaction that caused it has committed.
package event

import "github.com/google/uuid"

// Type names what happened.
type Type string

// The event types. The three post types are also the types of the socket messages.
const (
	PostNew        Type = "post:new"
	PostHidden     Type = "post:hidden"
	PostDeleted    Type = "post:deleted"
	SessionRevoked Type = "session:revoked"
)

// Event reports that the same thing happened to the posts or sessions in IDs.
type Event struct {
	Type Type        `json:"type"`
	IDs  []uuid.UUID `json:"ids"`
	// ExcludedUserIDs lists the users whose sockets must not receive the event.
	ExcludedUserIDs []uuid.UUID `json:"excludedUserIds,omitempty"`
}
