-- The 50 highest-scoring posts of the last 168 hours, found without scoring them all.
--
-- A post in engagement tier t has a numerator below 2^(t+1). The 50th best score among any sample
-- is a lower bound for the real 50th score, so a post can be ranked only while
-- 2^(t+1) / (hours + 2)^1.5 exceeds that bound. That gives each tier a maximum age to scan, and
-- the result is exact. The planner overestimates the cost, so this relies on jit = off.
WITH request AS MATERIALIZED (
    -- The planner cannot see the time through this, so it reuses one plan for every request.
    SELECT CAST(@now AS timestamptz) AS time
),
scored AS NOT MATERIALIZED (
    SELECT id, engagement_tier, created_at, (like_count + 2 * comment_count + 1) / power(hours + 2, 1.5) AS score
    FROM (@visiblePosts) AS posts, LATERAL (
        -- date_part returns float8, whose power function is far faster than that of numeric.
        SELECT greatest(date_part('epoch', (SELECT time FROM request) - created_at) / 3600, 0) AS hours
    ) AS age
    WHERE created_at >= (SELECT time - interval '168 hours' FROM request)
),
tiers AS NOT MATERIALIZED (
    SELECT generate_series(0, 30) AS tier
),
lower_bound AS (
    SELECT newest.score
    FROM tiers, LATERAL (
        SELECT score FROM scored WHERE engagement_tier = tier ORDER BY created_at DESC LIMIT 50
    ) AS newest
    ORDER BY newest.score DESC
    OFFSET 49 LIMIT 1
)
SELECT best.id, best.score
FROM tiers, LATERAL (
    SELECT id, score
    FROM scored
    -- With fewer than 50 posts the bound is NULL, which least ignores.
    WHERE engagement_tier = tier AND created_at >= (SELECT time FROM request) - interval '1 hour' * least(
        168, power(2 ^ (tier + 1) / (SELECT score FROM lower_bound), 1 / 1.5) - 2
    )
    ORDER BY score DESC, id
    LIMIT 50
) AS best
ORDER BY best.score DESC, best.id
LIMIT 50
