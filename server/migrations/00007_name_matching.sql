-- +goose Up
-- A match key is a roaster's search text without spaces and without the words that many names
-- start or end with, so that similar names sort next to each other.
CREATE FUNCTION build_match_key(search_text text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(
    search_text,
    '\m(the|coffees?|cafe|caffe|kaffee?|roasters?|roastery|roasting|kaffeerosterei|rosterei|company|co)\M| ',
    '',
    'g'
);
CREATE FUNCTION build_reversed_match_key(search_text text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN reverse(build_match_key(search_text));

CREATE INDEX roasters_match_key_idx ON roasters (build_match_key(search_text));
CREATE INDEX roasters_reversed_match_key_idx ON roasters (build_reversed_match_key(search_text));
CREATE INDEX coffees_search_prefix_idx ON coffees (search_text COLLATE "C");

-- +goose Down
DROP INDEX coffees_search_prefix_idx, roasters_reversed_match_key_idx, roasters_match_key_idx;
DROP FUNCTION build_reversed_match_key, build_match_key;
