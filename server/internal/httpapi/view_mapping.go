package httpapi

import (
	"github.com/google/uuid"

	"peaberry/api"
	"peaberry/internal/model"
	"peaberry/internal/view"
)

func toUserSummary(user view.User) api.UserSummary {
	return api.UserSummary{ID: user.ID, Handle: user.Handle, DisplayName: user.DisplayName, AvatarKey: user.AvatarKey}
}

func toCoffee(coffee view.Coffee) api.Coffee {
	return api.Coffee{
		ID:            coffee.ID,
		RoasterID:     coffee.RoasterID,
		RoasterName:   coffee.RoasterName,
		BeanName:      coffee.BeanName,
		OriginCountry: coffee.OriginCountry,
		OriginRegion:  coffee.OriginRegion,
		Process:       (*api.Process)(coffee.Process),
		RoastLevel:    (*api.RoastLevel)(coffee.RoastLevel),
	}
}

func toRatedCoffee(coffee view.RatedCoffee) api.RatedCoffee {
	return api.RatedCoffee{
		ID:              coffee.ID,
		RoasterID:       coffee.RoasterID,
		RoasterName:     coffee.RoasterName,
		BeanName:        coffee.BeanName,
		OriginCountry:   coffee.OriginCountry,
		OriginRegion:    coffee.OriginRegion,
		Process:         (*api.Process)(coffee.Process),
		RoastLevel:      (*api.RoastLevel)(coffee.RoastLevel),
		PublicBrewCount: coffee.PublicBrewCount,
		AverageRating:   coffee.AverageRating,
	}
}

func toPublicBrew(row view.BrewWithCoffee) api.PublicBrew {
	return api.PublicBrew{
		ID:       row.Brew.ID,
		Coffee:   toCoffee(row.Coffee),
		Method:   api.BrewMethod(row.Brew.Method),
		BrewedAt: row.Brew.BrewedAt,
		DoseG:    row.Brew.DoseG,
		WaterG:   row.Brew.WaterG,
		Grind:    row.Brew.Grind,
		TempC:    row.Brew.TempC,
		TimeSec:  row.Brew.TimeSec,
		Rating:   row.Brew.Rating,
		Tags:     toList(row.Brew.Tags),
	}
}

func toPost(post view.Post) api.Post {
	response := api.Post{
		ID:           post.ID,
		Author:       toUserSummary(post.Author),
		Type:         api.PostType(post.Type),
		Text:         post.Text,
		LikeCount:    post.LikeCount,
		CommentCount: post.CommentCount,
		Liked:        post.IsLiked,
		Status:       api.PostStatus(post.Status),
		HiddenReason: toHiddenReason(post),
		CreatedAt:    post.CreatedAt,
	}
	if post.Coffee.ID != uuid.Nil {
		response.Coffee = new(toCoffee(post.Coffee))
	}
	if post.Brew.Method != "" {
		response.Brew = new(toPublicBrew(view.BrewWithCoffee{Brew: post.Brew, Coffee: post.Coffee}))
	}
	if post.Photo.Key != "" {
		response.Photo = &api.Photo{Key: post.Photo.Key, Width: post.Photo.Width, Height: post.Photo.Height}
	}
	return response
}

func toHiddenReason(post view.Post) *api.HiddenReason {
	switch {
	case post.IsWithdrawn:
		return new(api.HiddenReasonWithdrawn)
	case post.Moderation == model.ModerationUnderReview:
		return new(api.HiddenReasonUnderReview)
	case post.Moderation == model.ModerationHidden:
		return new(api.HiddenReasonModerated)
	default:
		return nil
	}
}

func toComment(comment view.Comment) api.Comment {
	response := api.Comment{ID: comment.ID, PostID: comment.PostID, Text: comment.Text, CreatedAt: comment.CreatedAt}
	if comment.Author.ID != uuid.Nil {
		response.Author = new(toUserSummary(comment.Author))
	}
	return response
}

// toList replaces a nil slice, which JSON encodes as null, with an empty one.
func toList[T any](items []T) []T {
	if items == nil {
		return []T{}
	}
	return items
}
