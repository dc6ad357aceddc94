// Package pagination pages lists by (timestamp, id), so that inserts and deletions between two
// requests never repeat or skip a row.
package pagination

import (
	"encoding/base64"
	"encoding/binary"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/api"
	"peaberry/internal/apperror"
	"peaberry/internal/model"
)

// PageSize is the number of items in every page but the last.
const PageSize = 30

const (
	timestampBytes = 8
	idBytes        = len(uuid.UUID{})
	maxYear        = 9999
)

// Cursor is the position after which a list continues. The zero value is the start of the list.
type Cursor struct {
	Time time.Time
	ID   uuid.UUID
	// ExcludedIDs are items that the client received out of order. Each cursor passes them on.
	ExcludedIDs []uuid.UUID
}

// ParseCursor decodes the result of Cursor.Encode. A nil value is the start of the list.
func ParseCursor(encoded *string) (Cursor, error) {
	if encoded == nil || *encoded == "" {
		return Cursor{}, nil
	}
	invalidCursor := apperror.InvalidField("cursor", api.FieldErrorCodeInvalid, "cursor is not the nextCursor of a page")
	data, err := base64.RawURLEncoding.DecodeString(*encoded)
	if err != nil || len(data) < timestampBytes+idBytes || (len(data)-timestampBytes)%idBytes != 0 {
		return Cursor{}, invalidCursor
	}
	var microseconds int64
	_, err = binary.Decode(data, binary.BigEndian, &microseconds)
	timestamp := time.UnixMicro(microseconds).UTC()
	if err != nil || timestamp.Year() < 0 || timestamp.Year() > maxYear {
		return Cursor{}, invalidCursor
	}
	var ids []uuid.UUID
	for id := range slices.Chunk(data[timestampBytes:], idBytes) {
		ids = append(ids, uuid.UUID(id))
	}
	return Cursor{Time: timestamp, ID: ids[0], ExcludedIDs: ids[1:]}, nil
}

// Encode returns the cursor as an opaque string that is safe in a URL.
func (c Cursor) Encode() string {
	data := binary.BigEndian.AppendUint64(nil, uint64(c.Time.UnixMicro()))
	data = append(data, c.ID[:]...)
	for _, id := range c.ExcludedIDs {
		data = append(data, id[:]...)
	}
	return base64.RawURLEncoding.EncodeToString(data)
}

// IsStart reports whether the cursor is the zero value.
func (c Cursor) IsStart() bool {
	return c.Time.IsZero() && c.ID == uuid.Nil
}

// Item is a row that knows its values for the two columns of an Order.
type Item interface {
	GetSortKey() (time.Time, uuid.UUID)
}

// Order names the columns that sort a list.
type Order struct {
	TimeColumn    string
	IDColumn      string
	IsNewestFirst bool
}

// String returns the order as an ORDER BY list.
func (o Order) String() string {
	if o.IsNewestFirst {
		return fmt.Sprintf("%s DESC, %s DESC", o.TimeColumn, o.IDColumn)
	}
	return fmt.Sprintf("%s, %s", o.TimeColumn, o.IDColumn)
}

func (o Order) buildFollowsCondition() string {
	if o.IsNewestFirst {
		return fmt.Sprintf("(%s, %s) < (?, ?)", o.TimeColumn, o.IDColumn)
	}
	return fmt.Sprintf("(%s, %s) > (?, ?)", o.TimeColumn, o.IDColumn)
}

// Page is one part of a list. NextCursor is nil on the last page.
type Page[T Item] struct {
	Items      []T
	NextCursor *string
}

// FindPage returns the rows of query that follow cursor in the given order.
func FindPage[T Item](query *gorm.DB, order Order, cursor Cursor) (Page[T], error) {
	if !cursor.IsStart() {
		query = query.Where(order.buildFollowsCondition(), cursor.Time, cursor.ID)
	}
	if len(cursor.ExcludedIDs) > 0 {
		query = query.Where(order.IDColumn+" <> ALL (?)", model.IDArray(cursor.ExcludedIDs))
	}

	items, err := model.FindRows[T](query.Order(order.String()).Limit(PageSize + 1))
	if err != nil {
		return Page[T]{}, fmt.Errorf("find page ordered by %s: %w", order.TimeColumn, err)
	}
	if len(items) <= PageSize {
		return Page[T]{Items: items}, nil
	}
	cursor.Time, cursor.ID = items[PageSize-1].GetSortKey()
	return Page[T]{Items: items[:PageSize], NextCursor: new(cursor.Encode())}, nil
}
