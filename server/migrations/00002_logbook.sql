-- +goose Up
-- Until a bag of it is shared, a roaster or coffee holds only its ids and name key.
CREATE TABLE roasters (
    id          uuid PRIMARY KEY,
    name_key    text NOT NULL UNIQUE,
    name        text,
    country     text,
    -- Normalized name.
    search_text text
);

CREATE TABLE coffees (
    id             uuid PRIMARY KEY,
    roaster_id     uuid NOT NULL REFERENCES roasters,
    name_key       text NOT NULL,
    bean_name      text,
    origin_country text,
    origin_region  text,
    process        text CHECK (process IN ('washed', 'natural', 'honey', 'anaerobic', 'other')),
    roast_level    text CHECK (roast_level IN ('light', 'medium', 'dark')),
    barcode        text,
    -- Normalized bean name, roaster name and origin.
    search_text    text,
    created_by     uuid REFERENCES users ON DELETE SET NULL,
    created_at     timestamptz NOT NULL DEFAULT now(),
    UNIQUE (roaster_id, name_key)
);
CREATE INDEX coffees_barcode_idx ON coffees (barcode) WHERE barcode IS NOT NULL;
CREATE INDEX coffees_created_by_idx ON coffees (created_by);

CREATE TABLE bags (
    user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id                  uuid NOT NULL,
    coffee_id           uuid NOT NULL REFERENCES coffees,
    roaster_name        text NOT NULL,
    bean_name           text NOT NULL,
    origin_country      text,
    origin_region       text,
    process             text CHECK (process IN ('washed', 'natural', 'honey', 'anaerobic', 'other')),
    roast_level         text CHECK (roast_level IN ('light', 'medium', 'dark')),
    barcode             text,
    roast_date          date,
    photo_key           text REFERENCES media ON DELETE SET NULL,
    weight_g            double precision,
    weight_adjustment_g double precision NOT NULL DEFAULT 0,
    finished_at         timestamptz,
    updated_at          timestamptz NOT NULL,
    version             bigint NOT NULL,
    -- A deleted bag keeps its content, because a brew from another device restores it.
    deleted_at          timestamptz,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, version),
    UNIQUE (coffee_id, user_id, id)
);
CREATE INDEX bags_photo_key_idx ON bags (photo_key) WHERE photo_key IS NOT NULL;

CREATE TABLE brews (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id         uuid NOT NULL,
    bag_id     uuid NOT NULL,
    coffee_id  uuid NOT NULL,
    method     text NOT NULL CHECK (
        method IN ('espresso', 'pour_over', 'french_press', 'aeropress', 'moka', 'cold_brew', 'other')
    ),
    dose_g     double precision,
    water_g    double precision,
    grind      text,
    temp_c     integer,
    time_sec   integer,
    rating     double precision,
    tags       jsonb NOT NULL DEFAULT '[]',
    notes      text,
    photo_key  text REFERENCES media ON DELETE SET NULL,
    visibility text NOT NULL DEFAULT 'private' CHECK (visibility IN ('private', 'public')),
    brewed_at  timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    version    bigint NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, version),
    UNIQUE (user_id, coffee_id, id),
    -- coffee_id repeats the bag's, so that public figures need no join. The cascade keeps it
    -- equal when a renamed bag is linked to another coffee.
    FOREIGN KEY (coffee_id, user_id, bag_id) REFERENCES bags (coffee_id, user_id, id) ON UPDATE CASCADE
);
CREATE INDEX brews_photo_key_idx ON brews (photo_key) WHERE photo_key IS NOT NULL;

CREATE TABLE brew_tombstones (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id      uuid NOT NULL,
    version bigint NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, version)
);

-- +goose Down
DROP TABLE brew_tombstones, brews, bags, coffees, roasters;
