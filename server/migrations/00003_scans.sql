-- +goose Up
CREATE TABLE scan_jobs (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    image_key  text REFERENCES media ON DELETE SET NULL,
    barcode    text,
    status     text NOT NULL CHECK (status IN ('pending', 'done', 'failed')),
    result     jsonb,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX scan_jobs_user_id_idx ON scan_jobs (user_id, created_at);
CREATE INDEX scan_jobs_image_key_idx ON scan_jobs (image_key);

-- +goose Down
DROP TABLE scan_jobs;
