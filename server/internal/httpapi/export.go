package httpapi

import (
	"bufio"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"iter"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"

	"peaberry/api"
	"peaberry/internal/account"
	"peaberry/internal/model"
)

const (
	exportBufferBytes = 32 << 10
	// exportTimeout replaces the server's write timeout, which a large logbook on a slow network exceeds.
	exportTimeout = 30 * time.Minute
)

func (h accountHandlers) ExportAccount(ctx context.Context, _ api.ExportAccountRequestObject) (api.ExportAccountResponseObject, error) {
	user := getUser(ctx)
	return exportResponse{profile: toUser(user), export: h.accounts.Export(ctx, user.ID)}, nil
}

// exportResponse streams an api.AccountExport, which the generated response type would hold in memory.
type exportResponse struct {
	profile api.User
	export  account.Export
}

func (r exportResponse) VisitExportAccountResponse(w http.ResponseWriter) error {
	if err := http.NewResponseController(w).SetWriteDeadline(time.Now().Add(exportTimeout)); err != nil {
		return fmt.Errorf("extend write deadline: %w", err)
	}
	w.Header().Set(echo.HeaderContentType, echo.MIMEApplicationJSON)

	stream := &jsonStream{writer: bufio.NewWriterSize(w, exportBufferBytes)}
	stream.writeValue(`{"formatVersion":`, account.ExportFormatVersion)
	stream.writeValue(`,"exportedAt":`, time.Now().UTC())
	stream.writeValue(`,"profile":`, r.profile)
	writeArrayField(stream, "bags", r.export.Bags, toBag)
	writeArrayField(stream, "brews", r.export.Brews, toExportedBrew)
	writeArrayField(stream, "posts", r.export.Posts, toExportedPost)
	writeArrayField(stream, "comments", r.export.Comments, toExportedComment)
	stream.writeText("}\n")
	if stream.err != nil {
		return stream.err
	}
	return stream.writer.Flush()
}

// jsonStream writes nothing after its first error, which it keeps in err.
type jsonStream struct {
	writer *bufio.Writer
	err    error
}

func (s *jsonStream) writeText(text string) {
	if s.err == nil {
		_, s.err = s.writer.WriteString(text)
	}
}

func (s *jsonStream) writeValue(prefix string, value any) {
	if s.err != nil {
		return
	}
	var encoded []byte
	encoded, s.err = json.Marshal(value)
	s.writeText(prefix + string(encoded))
}

func writeArrayField[Row, Item any](stream *jsonStream, name string, rows iter.Seq2[Row, error], convert func(Row) Item) {
	stream.writeText(`,"` + name + `":[`)
	separator := "\n"
	for row, err := range rows {
		if stream.err = errors.Join(stream.err, err); stream.err != nil {
			return
		}
		stream.writeValue(separator, convert(row))
		separator = ",\n"
	}
	stream.writeText("]")
}

// exportedBrew encodes like api.ExportedBrew, whose generated type repeats every field of api.Brew.
type exportedBrew struct {
	api.Brew
	RoasterName string `json:"roasterName"`
	BeanName    string `json:"beanName"`
}

func toExportedBrew(brew account.ExportedBrew) exportedBrew {
	return exportedBrew{Brew: toBrew(brew.Brew), RoasterName: brew.RoasterName, BeanName: brew.BeanName}
}

func toExportedPost(post model.Post) api.ExportedPost {
	return api.ExportedPost{
		ID:           post.ID,
		Type:         api.PostType(post.Type),
		Text:         post.Text,
		BrewID:       post.BrewID,
		CoffeeID:     post.CoffeeID,
		PhotoKey:     post.PhotoKey,
		LikeCount:    post.LikeCount,
		CommentCount: post.CommentCount,
		Status:       api.PostStatus(post.Status),
		CreatedAt:    post.CreatedAt,
	}
}

func toExportedComment(comment model.Comment) api.ExportedComment {
	return api.ExportedComment{ID: comment.ID, PostID: comment.PostID, Text: comment.Text, CreatedAt: comment.CreatedAt}
}
