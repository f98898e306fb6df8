// Drizzle cannot declare triggers, comments or deferrable constraints. The custom catalog migrations hold those.
import {sql} from 'drizzle-orm';
import {boolean, date, index, integer, jsonb, pgEnum, pgTable, primaryKey, text, timestamp, uuid} from 'drizzle-orm/pg-core';
import {CARD_KINDS} from '../../domain/cardStats.js';
import {checkColumn, checkCount, checkId, checkIdArray, checkImagePath, checkNotBlank, checkPattern} from './columnChecks.js';
import {COLOR_PATTERN, EXPORT_CODE_PATTERN, MAX_ERRATA_DATE, MIN_ERRATA_DATE, RULES_LINK_PATTERN} from './fieldFormats.js';

const CASCADE = {onUpdate: 'cascade', onDelete: 'cascade'};

function defineTextArray(name) {
    return text(name).array().notNull().default([]);
}

function defineTimestamp(name) {
    return timestamp(name, {withTimezone: true, precision: 3}).notNull().defaultNow();
}

/** Defines a table that editors write. The versioning triggers require its `id` and `updated_at` columns. */
function defineContentTable(name, columns, defineConstraints) {
    return pgTable(name, {id: text('id').primaryKey(), ...columns, updatedAt: defineTimestamp('updated_at')}, (table) => [
        checkId(table.id),
        ...defineConstraints(table),
    ]);
}

export const cardKind = pgEnum('card_kind', CARD_KINDS);
export const rulesDocKind = pgEnum('rules_doc_kind', ['rules', 'cheatsheet']);

export const affiliations = defineContentTable(
    'affiliations',
    {
        name: text('name').notNull(),
        leaderIds: defineTextArray('leader_ids'),
        color: text('color'),
    },
    (table) => [checkNotBlank(table.name), checkIdArray(table.leaderIds), checkPattern(table.color, 'is_hash_and_six_hex_digits', COLOR_PATTERN)],
);

export const characters = defineContentTable(
    'characters',
    {
        name: text('name').notNull(),
        alterEgo: text('alter_ego'),
        cardIds: defineTextArray('card_ids'),
        affiliationIds: defineTextArray('affiliation_ids'),
        threat: integer('threat').notNull(),
    },
    (table) => [
        checkNotBlank(table.name),
        checkNotBlank(table.alterEgo),
        checkIdArray(table.cardIds),
        checkIdArray(table.affiliationIds),
        checkCount(table.threat),
    ],
);

export const cards = defineContentTable(
    'cards',
    {
        kind: cardKind('kind').notNull(),
        name: text('name').notNull(),
        characterId: text('character_id').references(() => characters.id, CASCADE),
        threat: integer('threat'),
        text: text('text').notNull().default(''),
        imagePath: text('image_path'),
        stats: jsonb('stats').notNull(),
        restrictionAffiliationIds: defineTextArray('restriction_affiliation_ids'),
        exportCode: text('export_code'),
    },
    (table) => [
        index('cards_character_id_index').on(table.characterId),
        checkNotBlank(table.name),
        checkColumn(table.characterId, 'is_set_on_stat_card', sql`${table.kind} <> 'stat' OR ${table.characterId} IS NOT NULL`),
        checkCount(table.threat),
        checkColumn(table.threat, 'is_set_on_crisis', sql`${table.kind} IN ('stat', 'tactic') OR ${table.threat} IS NOT NULL`),
        checkImagePath(table.imagePath),
        checkColumn(table.stats, 'is_json_object', sql`jsonb_typeof(${table.stats}) = 'object'`),
        checkIdArray(table.restrictionAffiliationIds),
        checkPattern(table.exportCode, 'is_eight_digits', EXPORT_CODE_PATTERN),
    ],
);

export const errata = defineContentTable(
    'errata',
    {
        cardId: text('card_id')
            .notNull()
            .references(() => cards.id, CASCADE),
        date: date('date')
            .notNull()
            .default(sql`CURRENT_DATE`),
        summary: text('summary').notNull(),
        text: text('text').notNull().default(''),
        previousText: text('previous_text'),
    },
    (table) => [
        index('errata_card_id_index').on(table.cardId),
        checkColumn(table.date, 'is_in_range', sql`${table.date} BETWEEN ${MIN_ERRATA_DATE} AND ${MAX_ERRATA_DATE}`),
        checkNotBlank(table.summary),
    ],
);

export const glossaryTerms = defineContentTable(
    'glossary_terms',
    {
        term: text('term').notNull(),
        aliases: defineTextArray('aliases'),
        body: text('body').notNull(),
        rulesLink: text('rules_link'),
    },
    (table) => [
        checkNotBlank(table.term),
        checkColumn(table.aliases, 'has_no_empty_item', sql`array_position(${table.aliases}, NULL) IS NULL AND '' <> ALL (${table.aliases})`),
        checkPattern(table.rulesLink, 'is_document_id_and_heading', RULES_LINK_PATTERN),
    ],
);

export const miniatures = defineContentTable(
    'miniatures',
    {
        name: text('name').notNull(),
        characterIds: defineTextArray('character_ids'),
    },
    (table) => [checkNotBlank(table.name), checkIdArray(table.characterIds)],
);

export const boxSets = defineContentTable(
    'box_sets',
    {
        name: text('name').notNull(),
        sku: text('sku').notNull(),
        miniatureIds: defineTextArray('miniature_ids'),
        cardIds: defineTextArray('card_ids'),
        imagePath: text('image_path'),
    },
    (table) => [checkNotBlank(table.name), checkIdArray(table.miniatureIds), checkIdArray(table.cardIds), checkImagePath(table.imagePath)],
);

export const rulesDocs = defineContentTable(
    'rules_docs',
    {
        title: text('title').notNull(),
        kind: rulesDocKind('kind').notNull(),
        bodyMarkdown: text('body_markdown').notNull(),
        order: integer('sort_order').notNull(),
        imagePath: text('image_path'),
    },
    (table) => [checkNotBlank(table.title), checkImagePath(table.imagePath)],
);

export const rosterFormats = defineContentTable(
    'roster_formats',
    {
        name: text('name').notNull(),
        maxCharacterCount: integer('max_character_count').notNull(),
        maxTacticCount: integer('max_tactic_count').notNull(),
        secureCrisisCount: integer('secure_crisis_count').notNull(),
        extractCrisisCount: integer('extract_crisis_count').notNull(),
        enforcesTacticAffiliation: boolean('enforces_tactic_affiliation').notNull(),
        maxRestrictedCount: integer('max_restricted_count').notNull(),
        restrictedCardIds: defineTextArray('restricted_card_ids'),
        bannedCardIds: defineTextArray('banned_card_ids'),
    },
    (table) => [
        checkNotBlank(table.name),
        checkCount(table.maxCharacterCount, 1),
        checkCount(table.maxTacticCount),
        checkCount(table.secureCrisisCount),
        checkCount(table.extractCrisisCount),
        checkCount(table.maxRestrictedCount),
        checkIdArray(table.restrictedCardIds),
        checkIdArray(table.bannedCardIds),
    ],
);

export const catalogVersions = pgTable('catalog_versions', {
    version: integer('version').primaryKey(),
    versionToken: uuid('version_token').notNull().defaultRandom(),
    publishedAt: defineTimestamp('published_at'),
});

export const catalogEntries = pgTable(
    'catalog_entries',
    {
        tableName: text('table_name').notNull(),
        rowId: text('row_id').notNull(),
        version: integer('version').notNull(),
        isDeleted: boolean('is_deleted').notNull(),
        rowData: jsonb('row_data').notNull(),
    },
    (table) => [primaryKey({columns: [table.tableName, table.rowId]}), index('catalog_entries_version_index').on(table.version)],
);
