-- Creates the catalog_editor role, which can write the catalog tables and read no user data.
-- Run it after the migrations, as the owner of the tables with the CREATEROLE privilege, or as a superuser:
--
--   psql "$DATABASE_URL" --file server/sql/catalogEditorRole.sql
--
-- Running it again is safe.

DO $$
BEGIN
    IF to_regrole('catalog_editor') IS NULL THEN
        CREATE ROLE catalog_editor NOLOGIN;
    END IF;
    EXECUTE format('GRANT CONNECT ON DATABASE %I TO catalog_editor', current_database());
END;
$$;

GRANT USAGE ON SCHEMA public TO catalog_editor;

GRANT SELECT, INSERT, UPDATE, DELETE
    ON affiliations, characters, cards, errata, glossary_terms, miniatures, box_sets, rules_docs, roster_formats
    TO catalog_editor;

GRANT SELECT ON catalog_versions, catalog_entries TO catalog_editor;

-- These functions write the version tables. A restore with --no-acl makes them executable by every role.
REVOKE EXECUTE ON FUNCTION allocate_catalog_version, begin_catalog_statement, set_catalog_updated_at, record_catalog_entry FROM PUBLIC;
