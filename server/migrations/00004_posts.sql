-- +goose Up
CREATE TABLE posts (
    id                uuid PRIMARY KEY,
    author_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type              text NOT NULL CHECK (type IN ('experience', 'preview', 'discussion')),
    text              text NOT NULL,
    brew_id           uuid,
    coffee_id         uuid REFERENCES coffees,
    photo_key         text REFERENCES media ON DELETE SET NULL,
    like_count        integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
    comment_count     integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
    -- Moderation, withdrawal and deletion are independent, so undoing one never undoes another.
    moderation        text NOT NULL DEFAULT 'none' CHECK (moderation IN ('none', 'under_review', 'hidden')),
    moderated_at      timestamptz,
    withdrawn_at      timestamptz,
    deleted_at        timestamptz,
    status            text NOT NULL GENERATED ALWAYS AS (
        CASE
            WHEN deleted_at IS NOT NULL THEN 'deleted'
            WHEN withdrawn_at IS NOT NULL OR moderation <> 'none' THEN 'hidden'
            ELSE 'visible'
        END
    ) STORED,
    -- The binary order of magnitude of the feed score's numerator; see the feed package.
    engagement_tier   integer NOT NULL GENERATED ALWAYS AS (
        floor(log(2, like_count + 2 * comment_count + 1))
    ) STORED,
    created_at        timestamptz NOT NULL DEFAULT now(),
    -- The cascade keeps an experience's coffee_id equal to that of its brew, and so of its bag.
    FOREIGN KEY (author_id, coffee_id, brew_id) REFERENCES brews (user_id, coffee_id, id) ON UPDATE CASCADE,
    CHECK (brew_id IS NULL OR coffee_id IS NOT NULL)
);
CREATE INDEX posts_author_id_idx ON posts (author_id, created_at, id) INCLUDE (status);
CREATE INDEX posts_brew_id_idx ON posts (author_id, brew_id) WHERE brew_id IS NOT NULL;
CREATE INDEX posts_coffee_id_idx ON posts (coffee_id, created_at, id) WHERE coffee_id IS NOT NULL;
CREATE INDEX posts_photo_key_idx ON posts (photo_key) WHERE photo_key IS NOT NULL;
CREATE INDEX posts_timeline_idx ON posts (created_at, id) WHERE status = 'visible';
CREATE INDEX posts_ranking_idx ON posts (engagement_tier, created_at) INCLUDE (author_id) WHERE status = 'visible';
CREATE INDEX posts_moderated_idx ON posts (moderated_at) WHERE moderation = 'hidden';

CREATE TABLE comments (
    id         uuid PRIMARY KEY,
    post_id    uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    -- NULL marks the placeholder that a deleted account leaves in a thread.
    author_id  uuid REFERENCES users ON DELETE SET NULL,
    text       text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz
);
CREATE INDEX comments_post_id_idx ON comments (post_id, created_at, id);
CREATE INDEX comments_author_id_idx ON comments (author_id, created_at, id);

CREATE TABLE likes (
    post_id    uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (post_id, user_id)
);
CREATE INDEX likes_user_id_idx ON likes (user_id);

-- +goose Down
DROP TABLE likes, comments, posts;
