CREATE TYPE "public"."report_reason" AS ENUM('offensive', 'harassment', 'spam', 'other');--> statement-breakpoint
CREATE TABLE "roster_reports" (
	"owner_id" uuid NOT NULL,
	"roster_id" text NOT NULL,
	"reason" "report_reason" NOT NULL,
	"report_count" integer NOT NULL,
	"first_reported_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "roster_reports_owner_id_roster_id_reason_pk" PRIMARY KEY("owner_id","roster_id","reason")
);
--> statement-breakpoint
CREATE TABLE "roster_takedowns" (
	"owner_id" uuid NOT NULL,
	"roster_id" text NOT NULL,
	"revoked_slug" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "roster_takedowns_owner_id_roster_id_pk" PRIMARY KEY("owner_id","roster_id")
);
--> statement-breakpoint
ALTER TABLE "roster_reports" ADD CONSTRAINT "roster_reports_owner_id_roster_id_rosters_owner_id_id_fk" FOREIGN KEY ("owner_id","roster_id") REFERENCES "public"."rosters"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_takedowns" ADD CONSTRAINT "roster_takedowns_owner_id_roster_id_rosters_owner_id_id_fk" FOREIGN KEY ("owner_id","roster_id") REFERENCES "public"."rosters"("owner_id","id") ON DELETE cascade ON UPDATE no action;