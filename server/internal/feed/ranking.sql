-- The 50 highest-scoring posts of the last 168 hours, found without scoring them all.
--
-- A post in engagement tier t has a numerator of at least 2^t and below 2^(t+1). The first limit,
-- applied to each tier's newest posts, gives a lower bound for the 50th score from the index alone.
-- The second gives each tier the greatest age at which a post can reach that bound. Only posts up
-- to that age are scored, and the result is exact.
--
-- The planner overestimates the cost, so this relies on jit = off.
WITH request AS MATERIALIZED (
    -- The planner cannot see the time through this, so it reuses one plan for every request.
    SELECT CAST(@now AS timestamptz) AS time
),
recent AS NOT MATERIALIZED (
    SELECT
        id,
        engagement_tier,
        created_at,
        like_count + 2 * comment_count + 1 AS numerator,
        -- date_part returns float8, whose power function is far faster than that of numeric.
        power(greatest(date_part('epoch', (SELECT time FROM request) - created_at) / 3600, 0) + 2, 1.5) AS denominator
    FROM (@visiblePosts) AS posts
    WHERE created_at >= (SELECT time - interval '168 hours' FROM request)
),
tiers AS NOT MATERIALIZED (
    SELECT generate_series(0, 30) AS tier
),
lower_bound AS (
    SELECT 2 ^ tier / denominator AS score
    FROM tiers, LATERAL (
        SELECT denominator FROM recent WHERE engagement_tier = tier ORDER BY created_at DESC LIMIT 50
    ) AS newest
    ORDER BY score DESC
    OFFSET 49 LIMIT 1
)
SELECT best.id, best.score
FROM tiers, LATERAL (
    SELECT id, numerator / denominator AS score
    FROM recent
    -- With fewer than 50 posts the bound is NULL, which least ignores.
    WHERE engagement_tier = tier AND created_at >= (SELECT time FROM request) - interval '1 hour' * least(
        168, power(2 ^ (tier + 1) / (SELECT score FROM lower_bound), 1 / 1.5) - 2
    )
    ORDER BY score DESC, id
    LIMIT 50
) AS best
ORDER BY best.score DESC, best.id
LIMIT 50
