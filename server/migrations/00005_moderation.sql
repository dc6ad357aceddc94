-- +goose Up
CREATE TABLE reports (
    id          uuid PRIMARY KEY,
    post_id     uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    -- NULL when the post itself is reported.
    comment_id  uuid REFERENCES comments ON DELETE CASCADE,
    -- A report outlives its reporter's account, so that a post under review stays in the queue.
    reporter_id uuid REFERENCES users ON DELETE SET NULL,
    reason      text NOT NULL CHECK (reason IN ('spam', 'abuse', 'off_topic', 'other')),
    status      text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'resolved')),
    created_at  timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX reports_post_key ON reports (post_id, reporter_id) WHERE comment_id IS NULL;
CREATE UNIQUE INDEX reports_comment_key ON reports (comment_id, reporter_id) WHERE comment_id IS NOT NULL;
CREATE INDEX reports_post_id_idx ON reports (post_id);
CREATE INDEX reports_reporter_id_idx ON reports (reporter_id);
CREATE INDEX reports_open_idx ON reports (created_at) WHERE status = 'open';

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_id_idx ON blocks (blocked_id, blocker_id);

-- +goose Down
DROP TABLE blocks, reports;
