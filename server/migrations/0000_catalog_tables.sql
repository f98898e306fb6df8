CREATE TYPE "public"."card_kind" AS ENUM('stat', 'tactic', 'crisis_secure', 'crisis_extract');--> statement-breakpoint
CREATE TYPE "public"."rules_doc_kind" AS ENUM('rules', 'cheatsheet');--> statement-breakpoint
CREATE TABLE "affiliations" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"leader_ids" text[] DEFAULT '{}' NOT NULL,
	"color" text,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "affiliations_id_is_1_to_100_letters_digits_or_hyphens" CHECK ("affiliations"."id" ~ '^[A-Za-z0-9][A-Za-z0-9_-]*$' AND length("affiliations"."id") <= 100),
	CONSTRAINT "affiliations_name_is_not_blank" CHECK ("affiliations"."name" ~ '\S'),
	CONSTRAINT "affiliations_leader_ids_is_array_of_ids" CHECK ("affiliations"."leader_ids"::text ~ '^[{]([A-Za-z0-9][A-Za-z0-9_-]*(,[A-Za-z0-9][A-Za-z0-9_-]*)*)?[}]$' AND array_position("affiliations"."leader_ids", NULL) IS NULL),
	CONSTRAINT "affiliations_color_is_hash_and_six_hex_digits" CHECK ("affiliations"."color" ~ '^#[0-9A-Fa-f]{6}$')
);
--> statement-breakpoint
CREATE TABLE "box_sets" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"sku" text NOT NULL,
	"miniature_ids" text[] DEFAULT '{}' NOT NULL,
	"card_ids" text[] DEFAULT '{}' NOT NULL,
	"image_path" text,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "box_sets_id_is_1_to_100_letters_digits_or_hyphens" CHECK ("box_sets"."id" ~ '^[A-Za-z0-9][A-Za-z0-9_-]*$' AND length("box_sets"."id") <= 100),
	CONSTRAINT "box_sets_name_is_not_blank" CHECK ("box_sets"."name" ~ '\S'),
	CONSTRAINT "box_sets_miniature_ids_is_array_of_ids" CHECK ("box_sets"."miniature_ids"::text ~ '^[{]([A-Za-z0-9][A-Za-z0-9_-]*(,[A-Za-z0-9][A-Za-z0-9_-]*)*)?[}]$' AND array_position("box_sets"."miniature_ids", NULL) IS NULL),
	CONSTRAINT "box_sets_card_ids_is_array_of_ids" CHECK ("box_sets"."card_ids"::text ~ '^[{]([A-Za-z0-9][A-Za-z0-9_-]*(,[A-Za-z0-9][A-Za-z0-9_-]*)*)?[}]$' AND array_position("box_sets"."card_ids", NULL) IS NULL),
	CONSTRAINT "box_sets_image_path_is_relative_path" CHECK ("box_sets"."image_path" ~ '^[^/\\:?#%. ][^/\\:?#%]*(/[^/\\:?#%. ][^/\\:?#%]*)*$')
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" "card_kind" NOT NULL,
	"name" text NOT NULL,
	"character_id" text,
	"threat" integer,
	"text" text DEFAULT '' NOT NULL,
	"image_path" text,
	"stats" jsonb NOT NULL,
	"restriction_affiliation_ids" text[] DEFAULT '{}' NOT NULL,
	"export_code" text,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "cards_id_is_1_to_100_letters_digits_or_hyphens" CHECK ("cards"."id" ~ '^[A-Za-z0-9][A-Za-z0-9_-]*$' AND length("cards"."id") <= 100),
	CONSTRAINT "cards_name_is_not_blank" CHECK ("cards"."name" ~ '\S'),
	CONSTRAINT "cards_character_id_is_set_on_stat_card" CHECK ("cards"."kind" <> 'stat' OR "cards"."character_id" IS NOT NULL),
	CONSTRAINT "cards_threat_is_0_to_99" CHECK ("cards"."threat" BETWEEN 0 AND 99),
	CONSTRAINT "cards_threat_is_set_on_crisis" CHECK ("cards"."kind" IN ('stat', 'tactic') OR "cards"."threat" IS NOT NULL),
	CONSTRAINT "cards_image_path_is_relative_path" CHECK ("cards"."image_path" ~ '^[^/\\:?#%. ][^/\\:?#%]*(/[^/\\:?#%. ][^/\\:?#%]*)*$'),
	CONSTRAINT "cards_stats_is_json_object" CHECK (jsonb_typeof("cards"."stats") = 'object'),
	CONSTRAINT "cards_restriction_affiliation_ids_is_array_of_ids" CHECK ("cards"."restriction_affiliation_ids"::text ~ '^[{]([A-Za-z0-9][A-Za-z0-9_-]*(,[A-Za-z0-9][A-Za-z0-9_-]*)*)?[}]$' AND array_position("cards"."restriction_affiliation_ids", NULL) IS NULL),
	CONSTRAINT "cards_export_code_is_eight_digits" CHECK ("cards"."export_code" ~ '^[0-9]{8}$')
);
--> statement-breakpoint
CREATE TABLE "catalog_entries" (
	"table_name" text NOT NULL,
	"row_id" text NOT NULL,
	"version" integer NOT NULL,
	"is_deleted" boolean NOT NULL,
	"row_data" jsonb NOT NULL,
	CONSTRAINT "catalog_entries_table_name_row_id_pk" PRIMARY KEY("table_name","row_id")
);
--> statement-breakpoint
CREATE TABLE "catalog_versions" (
	"version" integer PRIMARY KEY NOT NULL,
	"version_token" uuid DEFAULT gen_random_uuid() NOT NULL,
	"published_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "characters" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"alter_ego" text,
	"card_ids" text[] DEFAULT '{}' NOT NULL,
	"affiliation_ids" text[] DEFAULT '{}' NOT NULL,
	"threat" integer NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "characters_id_is_1_to_100_letters_digits_or_hyphens" CHECK ("characters"."id" ~ '^[A-Za-z0-9][A-Za-z0-9_-]*$' AND length("characters"."id") <= 100),
	CONSTRAINT "characters_name_is_not_blank" CHECK ("characters"."name" ~ '\S'),
	CONSTRAINT "characters_alter_ego_is_not_blank" CHECK ("characters"."alter_ego" ~ '\S'),
	CONSTRAINT "characters_card_ids_is_array_of_ids" CHECK ("characters"."card_ids"::text ~ '^[{]([A-Za-z0-9][A-Za-z0-9_-]*(,[A-Za-z0-9][A-Za-z0-9_-]*)*)?[}]$' AND array_position("characters"."card_ids", NULL) IS NULL),
	CONSTRAINT "characters_affiliation_ids_is_array_of_ids" CHECK ("characters"."affiliation_ids"::text ~ '^[{]([A-Za-z0-9][A-Za-z0-9_-]*(,[A-Za-z0-9][A-Za-z0-9_-]*)*)?[}]$' AND array_position("characters"."affiliation_ids", NULL) IS NULL),
	CONSTRAINT "characters_threat_is_0_to_99" CHECK ("characters"."threat" BETWEEN 0 AND 99)
);
--> statement-breakpoint
CREATE TABLE "errata" (
	"id" text PRIMARY KEY NOT NULL,
	"card_id" text NOT NULL,
	"date" date DEFAULT CURRENT_DATE NOT NULL,
	"summary" text NOT NULL,
	"text" text DEFAULT '' NOT NULL,
	"previous_text" text,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "errata_id_is_1_to_100_letters_digits_or_hyphens" CHECK ("errata"."id" ~ '^[A-Za-z0-9][A-Za-z0-9_-]*$' AND length("errata"."id") <= 100),
	CONSTRAINT "errata_date_is_in_range" CHECK ("errata"."date" BETWEEN '1970-01-01' AND '2199-12-31'),
	CONSTRAINT "errata_summary_is_not_blank" CHECK ("errata"."summary" ~ '\S')
);
--> statement-breakpoint
CREATE TABLE "glossary_terms" (
	"id" text PRIMARY KEY NOT NULL,
	"term" text NOT NULL,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"body" text NOT NULL,
	"rules_link" text,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "glossary_terms_id_is_1_to_100_letters_digits_or_hyphens" CHECK ("glossary_terms"."id" ~ '^[A-Za-z0-9][A-Za-z0-9_-]*$' AND length("glossary_terms"."id") <= 100),
	CONSTRAINT "glossary_terms_term_is_not_blank" CHECK ("glossary_terms"."term" ~ '\S'),
	CONSTRAINT "glossary_terms_aliases_has_no_empty_item" CHECK (array_position("glossary_terms"."aliases", NULL) IS NULL AND '' <> ALL ("glossary_terms"."aliases")),
	CONSTRAINT "glossary_terms_rules_link_is_document_id_and_heading" CHECK ("glossary_terms"."rules_link" ~ '^[A-Za-z0-9][A-Za-z0-9_-]*(#[^# ]+)?$')
);
--> statement-breakpoint
CREATE TABLE "miniatures" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"character_ids" text[] DEFAULT '{}' NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "miniatures_id_is_1_to_100_letters_digits_or_hyphens" CHECK ("miniatures"."id" ~ '^[A-Za-z0-9][A-Za-z0-9_-]*$' AND length("miniatures"."id") <= 100),
	CONSTRAINT "miniatures_name_is_not_blank" CHECK ("miniatures"."name" ~ '\S'),
	CONSTRAINT "miniatures_character_ids_is_array_of_ids" CHECK ("miniatures"."character_ids"::text ~ '^[{]([A-Za-z0-9][A-Za-z0-9_-]*(,[A-Za-z0-9][A-Za-z0-9_-]*)*)?[}]$' AND array_position("miniatures"."character_ids", NULL) IS NULL)
);
--> statement-breakpoint
CREATE TABLE "roster_formats" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"max_character_count" integer NOT NULL,
	"max_tactic_count" integer NOT NULL,
	"secure_crisis_count" integer NOT NULL,
	"extract_crisis_count" integer NOT NULL,
	"enforces_tactic_affiliation" boolean NOT NULL,
	"max_restricted_count" integer NOT NULL,
	"restricted_card_ids" text[] DEFAULT '{}' NOT NULL,
	"banned_card_ids" text[] DEFAULT '{}' NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "roster_formats_id_is_1_to_100_letters_digits_or_hyphens" CHECK ("roster_formats"."id" ~ '^[A-Za-z0-9][A-Za-z0-9_-]*$' AND length("roster_formats"."id") <= 100),
	CONSTRAINT "roster_formats_name_is_not_blank" CHECK ("roster_formats"."name" ~ '\S'),
	CONSTRAINT "roster_formats_max_character_count_is_1_to_99" CHECK ("roster_formats"."max_character_count" BETWEEN 1 AND 99),
	CONSTRAINT "roster_formats_max_tactic_count_is_0_to_99" CHECK ("roster_formats"."max_tactic_count" BETWEEN 0 AND 99),
	CONSTRAINT "roster_formats_secure_crisis_count_is_0_to_99" CHECK ("roster_formats"."secure_crisis_count" BETWEEN 0 AND 99),
	CONSTRAINT "roster_formats_extract_crisis_count_is_0_to_99" CHECK ("roster_formats"."extract_crisis_count" BETWEEN 0 AND 99),
	CONSTRAINT "roster_formats_max_restricted_count_is_0_to_99" CHECK ("roster_formats"."max_restricted_count" BETWEEN 0 AND 99),
	CONSTRAINT "roster_formats_restricted_card_ids_is_array_of_ids" CHECK ("roster_formats"."restricted_card_ids"::text ~ '^[{]([A-Za-z0-9][A-Za-z0-9_-]*(,[A-Za-z0-9][A-Za-z0-9_-]*)*)?[}]$' AND array_position("roster_formats"."restricted_card_ids", NULL) IS NULL),
	CONSTRAINT "roster_formats_banned_card_ids_is_array_of_ids" CHECK ("roster_formats"."banned_card_ids"::text ~ '^[{]([A-Za-z0-9][A-Za-z0-9_-]*(,[A-Za-z0-9][A-Za-z0-9_-]*)*)?[}]$' AND array_position("roster_formats"."banned_card_ids", NULL) IS NULL)
);
--> statement-breakpoint
CREATE TABLE "rules_docs" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"kind" "rules_doc_kind" NOT NULL,
	"body_markdown" text NOT NULL,
	"sort_order" integer NOT NULL,
	"image_path" text,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "rules_docs_id_is_1_to_100_letters_digits_or_hyphens" CHECK ("rules_docs"."id" ~ '^[A-Za-z0-9][A-Za-z0-9_-]*$' AND length("rules_docs"."id") <= 100),
	CONSTRAINT "rules_docs_title_is_not_blank" CHECK ("rules_docs"."title" ~ '\S'),
	CONSTRAINT "rules_docs_image_path_is_relative_path" CHECK ("rules_docs"."image_path" ~ '^[^/\\:?#%. ][^/\\:?#%]*(/[^/\\:?#%. ][^/\\:?#%]*)*$')
);
--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_character_id_characters_id_fk" FOREIGN KEY ("character_id") REFERENCES "public"."characters"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "errata" ADD CONSTRAINT "errata_card_id_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."cards"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
CREATE INDEX "cards_character_id_index" ON "cards" USING btree ("character_id");--> statement-breakpoint
CREATE INDEX "catalog_entries_version_index" ON "catalog_entries" USING btree ("version");--> statement-breakpoint
CREATE INDEX "errata_card_id_index" ON "errata" USING btree ("card_id");