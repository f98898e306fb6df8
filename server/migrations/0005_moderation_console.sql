-- The operator's view and function. docs/moderation.md shows their use.

-- A private roster is left out. Its reports are kept, so that its owner cannot clear them by sharing it anew.
CREATE VIEW open_reports AS
SELECT
    rosters.share_slug AS slug,
    rosters.visibility,
    reports.first_reported_at,
    reports.counts_by_reason,
    users.display_name,
    rosters.content ->> 'name' AS roster_name,
    (
        SELECT string_agg(concat_ws(E'\n', custom_cards.content ->> 'name', abilities.text), E'\n' ORDER BY custom_cards.id)
        FROM custom_cards, LATERAL (
            SELECT string_agg(concat_ws(' | ', ability ->> 'name', ability ->> 'range', ability ->> 'text'), E'\n') AS text
            FROM jsonb_array_elements(custom_cards.content -> 'abilities') AS ability
        ) AS abilities
        WHERE custom_cards.owner_id = rosters.owner_id
            AND rosters.content -> 'characterRefs' @> jsonb_build_array(jsonb_build_object('id', custom_cards.id, 'custom', true))
    ) AS custom_card_text
FROM (
    SELECT owner_id, roster_id, min(first_reported_at) AS first_reported_at, jsonb_object_agg(reason, report_count) AS counts_by_reason
    FROM roster_reports
    GROUP BY owner_id, roster_id
) AS reports
JOIN rosters ON (rosters.owner_id, rosters.id) = (reports.owner_id, reports.roster_id)
JOIN users ON users.id = reports.owner_id
WHERE rosters.share_slug IS NOT NULL;
--> statement-breakpoint

-- Has the effect of the owner's "Stop sharing", deletes the roster's reports and prevents sharing it again.
CREATE FUNCTION take_down_roster(slug text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    roster_owner_id uuid;
    revoked_roster_id text;
    new_revision bigint;
BEGIN
    -- Like the server's own writes, this locks the user's row first and allocates a revision that exceeds every device's cursor.
    UPDATE users SET last_revision = greatest(last_revision + 1, floor(extract(epoch FROM clock_timestamp()) * 1000))
    WHERE id = (SELECT owner_id FROM rosters WHERE share_slug = slug)
    RETURNING id, last_revision INTO roster_owner_id, new_revision;

    UPDATE rosters SET visibility = 'private', share_slug = NULL, revision = new_revision
    WHERE share_slug = slug
    RETURNING id INTO revoked_roster_id;
    IF NOT FOUND THEN
        RAISE no_data_found USING MESSAGE = format('slug %L is unknown or revoked', slug);
    END IF;

    DELETE FROM roster_listings WHERE (owner_id, roster_id) = (roster_owner_id, revoked_roster_id);
    DELETE FROM roster_reports WHERE (owner_id, roster_id) = (roster_owner_id, revoked_roster_id);
    INSERT INTO roster_takedowns (owner_id, roster_id, revoked_slug) VALUES (roster_owner_id, revoked_roster_id, slug);
END;
$$;
