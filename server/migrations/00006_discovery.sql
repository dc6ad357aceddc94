-- +goose Up
CREATE TABLE collections (
    id         uuid PRIMARY KEY,
    title      text NOT NULL,
    starts_on  date NOT NULL,
    ends_on    date NOT NULL,
    created_by uuid REFERENCES users ON DELETE SET NULL,
    CHECK (starts_on <= ends_on)
);
CREATE INDEX collections_created_by_idx ON collections (created_by);

CREATE TABLE collection_coffees (
    collection_id uuid NOT NULL REFERENCES collections ON DELETE CASCADE,
    coffee_id     uuid NOT NULL REFERENCES coffees ON DELETE CASCADE,
    position      integer NOT NULL,
    PRIMARY KEY (collection_id, coffee_id)
);
CREATE INDEX collection_coffees_coffee_id_idx ON collection_coffees (coffee_id);

-- Coffee figures, the discovery filter and trending are answered from these indexes alone.
CREATE INDEX brews_public_coffee_idx ON brews (coffee_id, rating) INCLUDE (user_id) WHERE visibility = 'public';
CREATE INDEX brews_public_recent_idx ON brews (brewed_at) INCLUDE (coffee_id, user_id) WHERE visibility = 'public';
CREATE INDEX brews_public_user_idx ON brews (user_id, brewed_at, id) WHERE visibility = 'public';

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX roasters_search_idx ON roasters USING gist (search_text gist_trgm_ops(siglen = 128));
CREATE INDEX coffees_search_idx ON coffees USING gist (search_text gist_trgm_ops(siglen = 256));
CREATE INDEX users_search_idx ON users USING gin (search_text gin_trgm_ops);

-- +goose Down
DROP INDEX users_search_idx, coffees_search_idx, roasters_search_idx;
DROP INDEX brews_public_user_idx, brews_public_recent_idx, brews_public_coffee_idx;
DROP TABLE collection_coffees, collections;
