package moderation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"peaberry/internal/model"
	"peaberry/internal/view"
	"peaberry/internal/visibility"
)

const maxQueueItems = 100

// ReportCount is the number of open reports that give one reason for one post or comment.
type ReportCount struct {
	SubjectID uuid.UUID
	Reason    string
	Count     int
}

// Queue is what awaits the curators, and what they hid most recently.
type Queue struct {
	Posts       []view.Post
	Comments    []view.Comment
	HiddenPosts []view.Post
	// PostReports and CommentReports hold the counts by id, most frequent reason first.
	PostReports    map[uuid.UUID][]ReportCount
	CommentReports map[uuid.UUID][]ReportCount
}

// GetQueue returns the queue. Posts under review come first, because they are hidden while they wait.
func (s *Service) GetQueue(ctx context.Context, viewer visibility.Viewer) (queue Queue, err error) {
	if err := viewer.CheckCurator(); err != nil {
		return Queue{}, err
	}
	db := s.db.WithContext(ctx)
	if queue.Posts, queue.PostReports, err = listReportedPosts(db, viewer); err != nil {
		return Queue{}, err
	}
	if queue.Comments, queue.CommentReports, err = listReportedComments(db, viewer); err != nil {
		return Queue{}, err
	}
	hiddenPosts := queryReviewablePosts(db, viewer).Where("posts.moderation = 'hidden'").Order("posts.moderated_at DESC")
	queue.HiddenPosts, err = view.FindAll[view.Post](hiddenPosts, "hidden posts")
	return queue, err
}

func queryReviewablePosts(db *gorm.DB, viewer visibility.Viewer) *gorm.DB {
	return view.QueryPosts(db, viewer, visibility.ReadablePosts).Where("posts.withdrawn_at IS NULL").Limit(maxQueueItems)
}

func listReportedPosts(db *gorm.DB, viewer visibility.Viewer) ([]view.Post, map[uuid.UUID][]ReportCount, error) {
	query := queryReviewablePosts(db, viewer).
		Where("posts.id IN (SELECT post_id FROM reports WHERE status = 'open' AND comment_id IS NULL)").
		Order("posts.moderation <> 'under_review', posts.created_at, posts.id")
	posts, err := view.FindAll[view.Post](query, "reported posts")
	if err != nil {
		return nil, nil, err
	}
	var postIDs model.IDArray
	for _, post := range posts {
		postIDs = append(postIDs, post.ID)
	}
	counts, err := countOpenReports(db.Where("comment_id IS NULL"), "post_id", postIDs)
	return posts, counts, err
}

func listReportedComments(db *gorm.DB, viewer visibility.Viewer) ([]view.Comment, map[uuid.UUID][]ReportCount, error) {
	query := view.QueryComments(db, visibility.Comments(viewer)).
		Where("comments.id IN (SELECT comment_id FROM reports WHERE status = 'open') AND comments.author_id IS NOT NULL").
		Order(view.CommentOrder.String()).Limit(maxQueueItems)
	comments, err := view.FindAll[view.Comment](query, "reported comments")
	if err != nil {
		return nil, nil, err
	}
	var commentIDs model.IDArray
	for _, comment := range comments {
		commentIDs = append(commentIDs, comment.ID)
	}
	counts, err := countOpenReports(db, "comment_id", commentIDs)
	return comments, counts, err
}

func countOpenReports(db *gorm.DB, subjectColumn string, subjectIDs model.IDArray) (map[uuid.UUID][]ReportCount, error) {
	query := db.Table("reports").Select(subjectColumn+" AS subject_id, reason, count(*)").
		Where("status = 'open' AND "+subjectColumn+" = ANY (?)", subjectIDs).
		Group("subject_id, reason").Order("count DESC, reason")
	counts, err := view.FindAll[ReportCount](query, "report counts")
	if err != nil {
		return nil, err
	}
	countsBySubject := map[uuid.UUID][]ReportCount{}
	for _, count := range counts {
		countsBySubject[count.SubjectID] = append(countsBySubject[count.SubjectID], count)
	}
	return countsBySubject, nil
}
