import {describe, expect, it} from 'vitest';
import {buildCompleteCatalogFile} from '../support/catalogBuilders.js';
import {setUpCatalogDatabase} from './support/catalogDatabase.js';

const catalog = setUpCatalogDatabase(buildCompleteCatalogFile());

describe('the catalog tables', () => {
    it.each([
        ["UPDATE cards SET name = ' '", 'cards_name_is_not_blank'],
        ["UPDATE miniatures SET id = 'storm caller'", 'miniatures_id_is_1_to_100_letters_digits_or_hyphens'],
        ["UPDATE miniatures SET id = repeat('a', 101)", 'miniatures_id_is_1_to_100_letters_digits_or_hyphens'],
        ["UPDATE box_sets SET card_ids = ARRAY['first,second']", 'box_sets_card_ids_is_array_of_ids'],
        ["UPDATE box_sets SET card_ids = ARRAY['first', NULL]", 'box_sets_card_ids_is_array_of_ids'],
        ["UPDATE box_sets SET card_ids = '{{first},{second}}'", 'box_sets_card_ids_is_array_of_ids'],
        ["UPDATE box_sets SET image_path = 'https://example.com/box.jpg'", 'box_sets_image_path_is_relative_path'],
        ["UPDATE box_sets SET image_path = '/box.jpg'", 'box_sets_image_path_is_relative_path'],
        ["UPDATE box_sets SET image_path = 'boxes/../box.jpg'", 'box_sets_image_path_is_relative_path'],
        ["UPDATE box_sets SET image_path = 'boxes\\box.jpg'", 'box_sets_image_path_is_relative_path'],
        ["UPDATE affiliations SET color = 'blue'", 'affiliations_color_is_hash_and_six_hex_digits'],
        ["UPDATE characters SET alter_ego = ''", 'characters_alter_ego_is_not_blank'],
        ['UPDATE characters SET threat = -1', 'characters_threat_is_0_to_99'],
        ["UPDATE cards SET export_code = '10101' WHERE kind = 'stat'", 'cards_export_code_is_eight_digits'],
        ["UPDATE cards SET export_code = '90010101'", 'cards_export_code_is_unique'],
        ['UPDATE cards SET character_id = NULL', 'cards_character_id_is_set_on_stat_card'],
        ["UPDATE cards SET character_id = 'missing'", 'cards_character_id_characters_id_fk'],
        ['UPDATE cards SET threat = NULL', 'cards_threat_is_set_on_crisis'],
        ["UPDATE cards SET stats = '[]'", 'cards_stats_is_json_object'],
        ["UPDATE errata SET card_id = 'missing'", 'errata_card_id_cards_id_fk'],
        ["UPDATE errata SET date = '20266-01-01'", 'errata_date_is_in_range'],
        ["UPDATE glossary_terms SET aliases = ARRAY['']", 'glossary_terms_aliases_has_no_empty_item'],
        ["UPDATE glossary_terms SET rules_link = 'See Attacks'", 'glossary_terms_rules_link_is_document_id_and_heading'],
        ['UPDATE roster_formats SET max_character_count = 0', 'roster_formats_max_character_count_is_1_to_99'],
    ])('reject %s', async (statement, constraint) => {
        await expect(catalog.query(statement)).rejects.toMatchObject({constraint});
    });

    it('carry a renamed card id over to its errata', async () => {
        await catalog.query("UPDATE cards SET id = 'stat-renamed' WHERE kind = 'stat'");

        expect((await catalog.findChanges()).errata).toMatchObject([{cardId: 'stat-renamed'}]);
    });

    it('have a comment on every column', async () => {
        const {rows: columns} = await catalog.query(`
            SELECT attrelid::regclass AS table_name, attname, col_description(attrelid, attnum) AS comment
            FROM pg_attribute JOIN pg_trigger ON tgrelid = attrelid AND tgname = 'record_catalog_entry'
            WHERE attnum > 0 AND NOT attisdropped`);

        expect(columns).not.toEqual([]);
        expect(columns.filter(({comment}) => comment === null)).toEqual([]);
    });
});
