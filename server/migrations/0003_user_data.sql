CREATE TYPE "public"."roster_visibility" AS ENUM('private', 'link', 'public');--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"last_revision" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"is_used" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "token_pairs" (
	"session_token_hash" text PRIMARY KEY NOT NULL,
	"session_token_expires_at" timestamp (3) with time zone NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"session_id" uuid NOT NULL,
	"generation" integer NOT NULL,
	CONSTRAINT "token_pairs_refresh_token_hash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "roster_listings" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "roster_listings_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"owner_id" uuid NOT NULL,
	"roster_id" text NOT NULL,
	"search_terms" "tsvector" NOT NULL,
	CONSTRAINT "roster_listings_owner_id_roster_id_unique" UNIQUE("owner_id","roster_id")
);
--> statement-breakpoint
CREATE TABLE "custom_cards" (
	"owner_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"content_revision" bigint NOT NULL,
	"content" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "custom_cards_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "mutation_results" (
	"owner_id" uuid NOT NULL,
	"mutation_id" uuid NOT NULL,
	"saved_id" text NOT NULL,
	"saved_revision" bigint NOT NULL,
	"conflict_copy_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mutation_results_owner_id_mutation_id_pk" PRIMARY KEY("owner_id","mutation_id")
);
--> statement-breakpoint
CREATE TABLE "owned_items" (
	"owner_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"content_revision" bigint NOT NULL,
	"content" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "owned_items_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "rosters" (
	"owner_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"content_revision" bigint NOT NULL,
	"content" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"visibility" "roster_visibility" NOT NULL,
	"share_slug" text,
	CONSTRAINT "rosters_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "rosters_share_slug_unique" UNIQUE("share_slug")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_listings" ADD CONSTRAINT "roster_listings_owner_id_roster_id_rosters_owner_id_id_fk" FOREIGN KEY ("owner_id","roster_id") REFERENCES "public"."rosters"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_cards" ADD CONSTRAINT "custom_cards_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutation_results" ADD CONSTRAINT "mutation_results_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "owned_items" ADD CONSTRAINT "owned_items_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rosters" ADD CONSTRAINT "rosters_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "token_pairs_session_id_index" ON "token_pairs" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "roster_listings_search_index" ON "roster_listings" USING gin ("search_terms",(array[id / 8192])) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "custom_cards_owner_id_revision_index" ON "custom_cards" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "mutation_results_owner_id_created_at_index" ON "mutation_results" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "owned_items_owner_id_revision_index" ON "owned_items" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "rosters_owner_id_revision_index" ON "rosters" USING btree ("owner_id","revision");