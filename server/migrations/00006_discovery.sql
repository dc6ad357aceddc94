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

-- Coffee and profile figures, the discovery filter and trending are answered from these indexes alone.
CREATE INDEX brews_public_coffee_idx ON brews (coffee_id, rating) INCLUDE (user_id) WHERE visibility = 'public';
CREATE INDEX brews_public_recent_idx ON brews (brewed_at) INCLUDE (coffee_id, user_id, rating) WHERE visibility = 'public';
CREATE INDEX brews_public_user_idx ON brews (user_id, brewed_at, id) INCLUDE (coffee_id) WHERE visibility = 'public';

-- Search looks a rare word up by its trigrams. For a frequent word it reads rows in result order
-- and stops at the limit.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX roasters_search_idx ON roasters USING gin (search_text gin_trgm_ops);
CREATE INDEX coffees_search_idx ON coffees USING gin (search_text gin_trgm_ops);
CREATE INDEX users_search_idx ON users USING gin (search_text gin_trgm_ops);
CREATE INDEX roasters_search_order_idx ON roasters (length(search_text), id);
CREATE INDEX coffees_search_order_idx ON coffees (length(search_text), id);
CREATE INDEX users_search_order_idx ON users (length(search_text), id);

-- +goose Down
DROP INDEX users_search_order_idx, coffees_search_order_idx, roasters_search_order_idx;
DROP INDEX users_search_idx, coffees_search_idx, roasters_search_idx;
DROP INDEX brews_public_user_idx, brews_public_recent_idx, brews_public_coffee_idx;
DROP TABLE collection_coffees, collections;
