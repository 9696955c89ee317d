CREATE TABLE "papers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"city_id" text NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"refusal" text,
	"file_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "papers_listing" UNIQUE("listing_id")
);
--> statement-breakpoint
CREATE TABLE "place_suggestions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"locality" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "place_suggestions_listing" UNIQUE("listing_id")
);
--> statement-breakpoint
CREATE TABLE "private_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"unclaimed_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "reports_by_user";--> statement-breakpoint
DROP INDEX "reports_by_reporter";--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "papers_seen_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "papers" ADD CONSTRAINT "papers_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "papers" ADD CONSTRAINT "papers_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "papers" ADD CONSTRAINT "papers_file_id_private_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."private_files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "place_suggestions" ADD CONSTRAINT "place_suggestions_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "place_suggestions" ADD CONSTRAINT "place_suggestions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "private_files" ADD CONSTRAINT "private_files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "papers_by_owner" ON "papers" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "papers_by_file" ON "papers" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "papers_waiting" ON "papers" USING btree ("created_at","id") WHERE "papers"."status" = 'waiting';--> statement-breakpoint
CREATE INDEX "papers_waiting_by_city" ON "papers" USING btree ("city_id","created_at","id") WHERE "papers"."status" = 'waiting';--> statement-breakpoint
CREATE INDEX "place_suggestions_by_owner" ON "place_suggestions" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "private_files_by_owner" ON "private_files" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "private_files_unclaimed" ON "private_files" USING btree ("unclaimed_until") WHERE "private_files"."unclaimed_until" is not null;--> statement-breakpoint
CREATE INDEX "reports_by_user" ON "reports" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id","created_at","id");
