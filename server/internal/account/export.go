package account

import (
	"context"
	"fmt"
	"iter"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"peaberry/internal/model"
)

// ExportFormatVersion changes when an importer of the previous format could not read an export.
const ExportFormatVersion = 1

const exportPageSize = 500

// ExportedBrew is a brew with the names of its bag.
type ExportedBrew struct {
	model.Brew
	RoasterName string
	BeanName    string
}

// Export holds lazy sequences of one user's data. Each reads one page at a time and holds no
// connection in between, so neither a large logbook nor a slow client costs memory or a connection.
type Export struct {
	Bags     iter.Seq2[model.Bag, error]
	Brews    iter.Seq2[ExportedBrew, error]
	Posts    iter.Seq2[model.Post, error]
	Comments iter.Seq2[model.Comment, error]
}

// Export returns the user's bags, brews, posts and comments, without deleted ones.
func (s *Service) Export(ctx context.Context, userID uuid.UUID) Export {
	db := s.db.WithContext(ctx)
	bags := db.Where("user_id = ? AND deleted_at IS NULL", userID)
	// LIMIT forces one lookup per brew. With a plain join, PostgreSQL can choose to join and sort
	// all remaining brews for every page.
	brews := db.Table("brews").Select("brews.*, bag.*").Where("brews.user_id = ?", userID).Joins(`
		CROSS JOIN LATERAL (
			SELECT roaster_name, bean_name FROM bags WHERE user_id = brews.user_id AND id = brews.bag_id LIMIT 1
		) AS bag`)
	posts := db.Where("author_id = ? AND deleted_at IS NULL", userID)
	comments := db.Where("author_id = ? AND deleted_at IS NULL", userID)
	return Export{
		Bags:     iterateByID(bags, func(bag model.Bag) uuid.UUID { return bag.ID }),
		Brews:    iterateByID(brews, func(brew ExportedBrew) uuid.UUID { return brew.ID }),
		Posts:    iterateByID(posts, func(post model.Post) uuid.UUID { return post.ID }),
		Comments: iterateByID(comments, func(comment model.Comment) uuid.UUID { return comment.ID }),
	}
}

// iterateByID pages by id, which never changes, so a concurrent edit neither repeats nor skips a row.
func iterateByID[Row any](query *gorm.DB, getID func(Row) uuid.UUID) iter.Seq2[Row, error] {
	idColumn := clause.Column{Table: clause.CurrentTable, Name: "id"}
	firstPage := query.Order(clause.OrderByColumn{Column: idColumn}).Limit(exportPageSize).Session(&gorm.Session{})
	return func(yield func(Row, error) bool) {
		for page := firstPage; ; {
			var rows []Row
			if err := page.Find(&rows).Error; err != nil {
				yield(*new(Row), fmt.Errorf("export %T: %w", rows, err))
				return
			}
			for _, row := range rows {
				if !yield(row, nil) {
					return
				}
			}
			if len(rows) < exportPageSize {
				return
			}
			page = firstPage.Where(clause.Gt{Column: idColumn, Value: getID(rows[len(rows)-1])})
		}
	}
}
