package view

import (
	"database/sql"
	"encoding/json"
)

// ScanRow reads the current row of postColumns, in their order. With 50 rows of 35 columns, GORM's
// reflection takes a tenth of a feed request.
func (Post) ScanRow(rows *sql.Rows) (Post, error) {
	var (
		post                                    Post
		author, brew, coffee                    = &post.Author, &post.Brew, &post.Coffee
		photoKey, method, roasterName, beanName sql.NullString
		width, height                           sql.NullInt64
		brewedAt                                sql.NullTime
		tags                                    []byte
	)
	err := rows.Scan(
		&post.ID, &post.Type, &post.Text, &post.LikeCount, &post.CommentCount,
		&post.Status, &post.Moderation, &post.IsWithdrawn, &post.CreatedAt, &post.IsLiked,
		&photoKey, &width, &height,
		&author.ID, &author.Handle, &author.DisplayName, &author.AvatarKey,
		&brew.ID, &method, &brewedAt, &brew.DoseG, &brew.WaterG,
		&brew.Grind, &brew.TempC, &brew.TimeSec, &brew.Rating, &tags,
		&coffee.ID, &coffee.RoasterID, &roasterName,
		&beanName, &coffee.OriginCountry, &coffee.OriginRegion, &coffee.Process, &coffee.RoastLevel,
	)
	if err == nil && tags != nil {
		err = json.Unmarshal(tags, &brew.Tags)
	}
	post.Photo = Photo{Key: photoKey.String, Width: int(width.Int64), Height: int(height.Int64)}
	brew.Method, brew.BrewedAt = method.String, brewedAt.Time
	coffee.RoasterName, coffee.BeanName = roasterName.String, beanName.String
	return post, err
}
