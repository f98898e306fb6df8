-- Database consoles show these comments to editors: `\d+ cards` in psql, the Comment column in pgAdmin and DBeaver.

COMMENT ON TABLE affiliations IS 'Teams that characters belong to and that tactic cards can require.';
COMMENT ON COLUMN affiliations.name IS 'Display name.';
COMMENT ON COLUMN affiliations.leader_ids IS 'characters.id of each character that can lead it.';
COMMENT ON COLUMN affiliations.color IS 'Background color under white text, as #rrggbb. NULL lets the app choose one.';

COMMENT ON TABLE characters IS 'Characters that a roster can hold. Deleting one also deletes its cards.';
COMMENT ON COLUMN characters.name IS 'Display name. Two characters may share one.';
COMMENT ON COLUMN characters.alter_ego IS 'Two characters with the same alter ego cannot be in one squad. NULL if there is none.';
COMMENT ON COLUMN characters.card_ids IS 'cards.id of its stat cards: the main card first, then other forms and companions.';
COMMENT ON COLUMN characters.affiliation_ids IS 'affiliations.id of each of its affiliations.';
COMMENT ON COLUMN characters.threat IS 'Cost in a squad. Keep it equal to cards.threat of the main card.';

COMMENT ON TABLE cards IS 'Stat, tactic and crisis cards. Deleting one retires it in every roster and deletes its errata.';
COMMENT ON COLUMN cards.kind IS 'stat, tactic, crisis_secure or crisis_extract. It determines the shape of stats.';
COMMENT ON COLUMN cards.name IS 'Display name.';
COMMENT ON COLUMN cards.character_id IS 'characters.id on a stat card, otherwise NULL. List the card in characters.card_ids too.';
COMMENT ON COLUMN cards.threat IS 'Main stat card: the threat of the character. Crisis: the threat limit of a squad. Otherwise NULL.';
COMMENT ON COLUMN cards.text IS 'Rules of a tactic or crisis, in card text, whose only markup is **bold** and symbols such as {power}.';
COMMENT ON COLUMN cards.image_path IS 'Path relative to the image location of the server, such as cards/air-cover.jpg, or NULL.';
COMMENT ON COLUMN cards.stats IS 'JSON object. stat: sides, abilities. tactic: timing, abilities. Crisis: setup, scoring. npm run catalog:check verifies it.';
COMMENT ON COLUMN cards.restriction_affiliation_ids IS 'affiliations.id of each affiliation that may take this tactic. Empty means any.';
COMMENT ON COLUMN cards.export_code IS 'Eight digits, with leading zeros, that the virtual tabletop and event sites read, or NULL.';

COMMENT ON TABLE errata IS 'Published corrections. Adding or changing one marks its card as updated. It does not edit the card.';
COMMENT ON COLUMN errata.card_id IS 'cards.id of the corrected card.';
COMMENT ON COLUMN errata.date IS 'Date of the correction. Defaults to the current date.';
COMMENT ON COLUMN errata.summary IS 'One-line heading.';
COMMENT ON COLUMN errata.text IS 'The new wording or a description of the change, in card text.';
COMMENT ON COLUMN errata.previous_text IS 'The wording that text replaces, or NULL. The app highlights the difference.';

COMMENT ON TABLE glossary_terms IS 'Terms that the app finds and underlines in card text and rules.';
COMMENT ON COLUMN glossary_terms.term IS 'The term as cards spell it.';
COMMENT ON COLUMN glossary_terms.aliases IS 'Other spellings to underline, such as a plural or a past tense.';
COMMENT ON COLUMN glossary_terms.body IS 'The definition, in card text.';
COMMENT ON COLUMN glossary_terms.rules_link IS 'rules_docs.id with an optional heading, such as attacks#cover, or NULL.';

COMMENT ON TABLE miniatures IS 'Physical models. A player who owns one owns its characters.';
COMMENT ON COLUMN miniatures.name IS 'Display name.';
COMMENT ON COLUMN miniatures.character_ids IS 'characters.id of each character that it represents.';

COMMENT ON TABLE box_sets IS 'Retail products. A player who owns one owns its contents.';
COMMENT ON COLUMN box_sets.name IS 'Display name.';
COMMENT ON COLUMN box_sets.sku IS 'Product code printed on the box.';
COMMENT ON COLUMN box_sets.miniature_ids IS 'miniatures.id of each miniature in the box.';
COMMENT ON COLUMN box_sets.card_ids IS 'cards.id of each card in the box.';
COMMENT ON COLUMN box_sets.image_path IS 'Path relative to the image location of the server, or NULL.';

COMMENT ON TABLE rules_docs IS 'Rulebook chapters and cheatsheets.';
COMMENT ON COLUMN rules_docs.title IS 'Display title.';
COMMENT ON COLUMN rules_docs.kind IS 'rules or cheatsheet.';
COMMENT ON COLUMN rules_docs.body_markdown IS 'Markdown with symbols such as {power}. Link targets: document-id#heading, #heading, card:card-id or an https URL.';
COMMENT ON COLUMN rules_docs.sort_order IS 'Position among documents of the same kind, ascending. A catalog file calls it order.';
COMMENT ON COLUMN rules_docs.image_path IS 'Path relative to the image location of the server, or NULL.';

COMMENT ON TABLE roster_formats IS 'Roster rules that players can choose instead of the built-in Classic format.';
COMMENT ON COLUMN roster_formats.name IS 'Display name.';
COMMENT ON COLUMN roster_formats.max_character_count IS 'Maximum number of characters.';
COMMENT ON COLUMN roster_formats.max_tactic_count IS 'Maximum number of tactic cards.';
COMMENT ON COLUMN roster_formats.secure_crisis_count IS 'Exact number of Secure crisis cards.';
COMMENT ON COLUMN roster_formats.extract_crisis_count IS 'Exact number of Extract crisis cards.';
COMMENT ON COLUMN roster_formats.enforces_tactic_affiliation IS 'Whether a tactic with restriction_affiliation_ids requires one of them as the affiliation of the roster.';
COMMENT ON COLUMN roster_formats.max_restricted_count IS 'Maximum number of cards from restricted_card_ids.';
COMMENT ON COLUMN roster_formats.restricted_card_ids IS 'cards.id of each restricted card.';
COMMENT ON COLUMN roster_formats.banned_card_ids IS 'cards.id of each card that makes a roster invalid.';

COMMENT ON TABLE catalog_versions IS 'One row for each commit that changed the catalog. Maintained by triggers: do not edit.';
COMMENT ON COLUMN catalog_versions.version IS 'Increases by 1 in commit order. 0 is the empty catalog.';
COMMENT ON COLUMN catalog_versions.version_token IS 'Distinguishes a version from one that reuses its number after a backup is restored.';
COMMENT ON COLUMN catalog_versions.published_at IS 'Time of the first change in the transaction. Increases with version.';

COMMENT ON TABLE catalog_entries IS 'The latest state of every catalog row, deleted rows included. Maintained by triggers: do not edit.';
COMMENT ON COLUMN catalog_entries.table_name IS 'The table of the row.';
COMMENT ON COLUMN catalog_entries.row_id IS 'The id of the row.';
COMMENT ON COLUMN catalog_entries.version IS 'catalog_versions.version that last changed or deleted the row.';
COMMENT ON COLUMN catalog_entries.is_deleted IS 'Whether the row was deleted or its id was renamed.';
COMMENT ON COLUMN catalog_entries.row_data IS 'The last values of the row, by column name.';
--> statement-breakpoint

DO $$
DECLARE
    content_table regclass;
BEGIN
    FOR content_table IN SELECT tgrelid FROM pg_trigger WHERE tgname = 'record_catalog_entry' LOOP
        EXECUTE format('COMMENT ON COLUMN %s.id IS %L', content_table,
            'Permanent identifier of letters, digits, hyphens and underscores. Changing it retires the old id on every phone.');
        EXECUTE format('COMMENT ON COLUMN %s.updated_at IS %L', content_table,
            'Set by a trigger when the content changes. A value that you write is ignored.');
    END LOOP;
END;
$$;
