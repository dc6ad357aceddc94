package unpublish

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// DeleteUserContent deletes the user's posts and likes, and turns their comments into
// placeholders without author or text.
func DeleteUserContent(tx *gorm.DB, userID uuid.UUID) ([]uuid.UUID, error) {
	// Locking in id order prevents a deadlock between two accounts that liked each other's posts.
	err := tx.Exec(`
		SELECT FROM posts
		WHERE id IN (SELECT id FROM posts WHERE author_id = ? UNION SELECT post_id FROM likes WHERE user_id = ?)
		ORDER BY id
		FOR NO KEY UPDATE`, userID, userID).Error
	if err != nil {
		return nil, fmt.Errorf("lock posts of user %s: %w", userID, err)
	}

	err = tx.Exec(`
		WITH removed AS (DELETE FROM likes WHERE user_id = ? RETURNING post_id)
		UPDATE posts SET like_count = like_count - 1 FROM removed WHERE posts.id = removed.post_id`,
		userID).Error
	if err != nil {
		return nil, fmt.Errorf("delete likes of user %s: %w", userID, err)
	}

	// The queue omits placeholders, so no curator could resolve their reports.
	err = tx.Exec(`
		WITH anonymized AS (UPDATE comments SET author_id = NULL, text = '' WHERE author_id = ? RETURNING id)
		UPDATE reports SET status = 'resolved' FROM anonymized WHERE reports.comment_id = anonymized.id`,
		userID).Error
	if err != nil {
		return nil, fmt.Errorf("anonymize comments of user %s: %w", userID, err)
	}

	return deletePosts(tx.Where("author_id = ?", userID))
}
