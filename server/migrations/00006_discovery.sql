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

-- The search terms of a text are its words and, for a word that a typo can reach, a masked term for
-- each letter: "kenya" has "~_enya", "~k_nya" and so on. The tilde keeps masked terms out of prefix
-- matches. internal/discovery/query.go builds the other side and states the same lengths.
CREATE FUNCTION build_search_terms(search_text text) RETURNS tsvector IMMUTABLE STRICT PARALLEL SAFE COST 1000
RETURN array_to_tsvector(ARRAY(
    SELECT left(word, 100) FROM string_to_table(search_text, ' ') AS word WHERE word <> ''
    UNION ALL
    SELECT '~' || overlay(word PLACING '_' FROM generate_series(1, length(word)))
    FROM string_to_table(search_text, ' ') AS word WHERE length(word) BETWEEN 5 AND 21
));

-- With fastupdate, every search would also scan the entries written since the last vacuum.
CREATE INDEX roasters_terms_idx ON roasters USING gin (build_search_terms(search_text)) WITH (fastupdate = off);
CREATE INDEX coffees_terms_idx ON coffees USING gin (build_search_terms(search_text)) WITH (fastupdate = off);
CREATE INDEX users_terms_idx ON users USING gin (build_search_terms(search_text)) WITH (fastupdate = off);

-- +goose Down
DROP INDEX users_terms_idx, coffees_terms_idx, roasters_terms_idx;
DROP FUNCTION build_search_terms;
DROP INDEX brews_public_user_idx, brews_public_recent_idx, brews_public_coffee_idx;
DROP TABLE collection_coffees, collections;
