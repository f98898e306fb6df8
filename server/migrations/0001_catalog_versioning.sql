-- These triggers turn each transaction that changes a content table into a catalog version. docs/catalog.md explains the design.

-- Version 0 is the empty catalog.
INSERT INTO catalog_versions (version) VALUES (0);
--> statement-breakpoint

-- Deferrable, so that one import can move a code from one card to another.
ALTER TABLE cards ADD CONSTRAINT cards_export_code_is_unique UNIQUE (export_code) DEFERRABLE;
--> statement-breakpoint

-- Serializes catalog writers until they commit, so that version order equals commit order.
CREATE FUNCTION lock_catalog() RETURNS void LANGUAGE sql AS $$
    SELECT pg_advisory_xact_lock(hashtext('rollcall.catalog'));
$$;
--> statement-breakpoint

-- Returns the version that the current transaction publishes, and inserts it on the first call.
-- A transaction that changes no row never calls it, and so publishes nothing.
CREATE FUNCTION allocate_catalog_version() RETURNS catalog_versions LANGUAGE plpgsql AS $$
DECLARE
    latest public.catalog_versions;
BEGIN
    SELECT * INTO latest FROM public.catalog_versions ORDER BY version DESC LIMIT 1;
    IF latest.version_token::text IS DISTINCT FROM current_setting('rollcall.version_token', true) THEN
        INSERT INTO public.catalog_versions (version, published_at)
        VALUES (latest.version + 1, greatest(clock_timestamp(), latest.published_at + interval '1 millisecond'))
        RETURNING * INTO latest;
        PERFORM set_config('rollcall.version_token', latest.version_token::text, true);
    END IF;
    RETURN latest;
END;
$$;
--> statement-breakpoint

-- The trigger functions run as their owner, so editors need no write privilege on catalog_versions or catalog_entries.
-- TG_TABLE_NAME has the "C" collation, with which a comparison could not use the primary key index.
CREATE FUNCTION begin_catalog_statement() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
    PERFORM public.lock_catalog();
    -- TRUNCATE fires no row triggers.
    IF TG_OP = 'TRUNCATE' THEN
        UPDATE public.catalog_entries SET is_deleted = true, version = (public.allocate_catalog_version()).version
        WHERE table_name = TG_TABLE_NAME COLLATE "default" AND NOT is_deleted;
    END IF;
    RETURN NULL;
END;
$$;
--> statement-breakpoint

-- Sets updated_at to the published_at of the version that last changed the row's content.
-- It compares with the entry instead of OLD, so a row that is deleted and inserted again unchanged keeps its updated_at.
CREATE FUNCTION set_catalog_updated_at() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
DECLARE
    previous_row jsonb := (SELECT row_data FROM public.catalog_entries WHERE table_name = TG_TABLE_NAME COLLATE "default" AND row_id = NEW.id);
BEGIN
    IF to_jsonb(NEW) - 'updated_at' IS DISTINCT FROM previous_row - 'updated_at' THEN
        NEW.updated_at := (public.allocate_catalog_version()).published_at;
    -- At a greater depth the statement comes from propagate_errata_updated_at, whose value is kept.
    ELSIF pg_trigger_depth() = 1 THEN
        NEW.updated_at := previous_row ->> 'updated_at';
    END IF;
    RETURN NEW;
END;
$$;
--> statement-breakpoint

-- A deleted or renamed id keeps its row_data, so that a roster can still name a retired card.
CREATE FUNCTION record_catalog_entry() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
    IF TG_OP <> 'INSERT' AND OLD.id IS DISTINCT FROM NEW.id THEN
        UPDATE public.catalog_entries SET is_deleted = true, version = (public.allocate_catalog_version()).version
        WHERE table_name = TG_TABLE_NAME COLLATE "default" AND row_id = OLD.id;
    END IF;
    IF TG_OP <> 'DELETE' AND NEW IS DISTINCT FROM OLD THEN
        INSERT INTO public.catalog_entries (table_name, row_id, version, is_deleted, row_data)
        VALUES (TG_TABLE_NAME, NEW.id, (public.allocate_catalog_version()).version, false, to_jsonb(NEW))
        ON CONFLICT (table_name, row_id) DO UPDATE SET version = excluded.version, is_deleted = false, row_data = excluded.row_data;
    END IF;
    RETURN NULL;
END;
$$;
--> statement-breakpoint

CREATE FUNCTION propagate_errata_updated_at() RETURNS trigger LANGUAGE plpgsql SET search_path = pg_catalog, pg_temp AS $$
BEGIN
    UPDATE public.cards SET updated_at = NEW.updated_at WHERE id = NEW.card_id AND updated_at < NEW.updated_at;
    RETURN NULL;
END;
$$;
--> statement-breakpoint

REVOKE EXECUTE ON FUNCTION allocate_catalog_version, begin_catalog_statement, set_catalog_updated_at, record_catalog_entry FROM PUBLIC;
--> statement-breakpoint

DO $$
DECLARE
    content_table text;
BEGIN
    FOREACH content_table IN ARRAY ARRAY[
        'affiliations', 'characters', 'cards', 'errata', 'glossary_terms', 'miniatures', 'box_sets', 'rules_docs', 'roster_formats'
    ] LOOP
        EXECUTE format(
            'CREATE TRIGGER begin_catalog_statement BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON %1$I
                 FOR EACH STATEMENT EXECUTE FUNCTION begin_catalog_statement();
             CREATE TRIGGER set_catalog_updated_at BEFORE INSERT OR UPDATE ON %1$I
                 FOR EACH ROW EXECUTE FUNCTION set_catalog_updated_at();
             CREATE TRIGGER record_catalog_entry AFTER INSERT OR UPDATE OR DELETE ON %1$I
                 FOR EACH ROW EXECUTE FUNCTION record_catalog_entry();',
            content_table
        );
    END LOOP;
END;
$$;
--> statement-breakpoint

CREATE TRIGGER propagate_errata_updated_at AFTER INSERT OR UPDATE ON errata FOR EACH ROW EXECUTE FUNCTION propagate_errata_updated_at();
