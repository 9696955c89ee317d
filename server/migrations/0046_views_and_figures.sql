CREATE TABLE "amounts_to_add" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"week" date NOT NULL,
	"city_id" text NOT NULL,
	"name" text NOT NULL,
	"amount" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "empty_searches" (
	"week" date NOT NULL,
	"city_id" text NOT NULL,
	"gist" jsonb NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "empty_searches_week_city_id_gist_pk" PRIMARY KEY("week","city_id","gist")
);
--> statement-breakpoint
CREATE TABLE "weekly_sums" (
	"week" date NOT NULL,
	"city_id" text NOT NULL,
	"name" text NOT NULL,
	"amount" bigint NOT NULL,
	CONSTRAINT "weekly_sums_week_city_id_name_pk" PRIMARY KEY("week","city_id","name")
);
--> statement-breakpoint
CREATE TABLE "daily_views" (
	"listing_id" uuid NOT NULL,
	"day" date NOT NULL,
	"views" integer NOT NULL,
	CONSTRAINT "daily_views_listing_id_day_pk" PRIMARY KEY("listing_id","day")
);
--> statement-breakpoint
CREATE TABLE "view_keys" (
	"day" date PRIMARY KEY NOT NULL,
	"key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "view_marks" (
	"mark" uuid PRIMARY KEY NOT NULL,
	"day" date NOT NULL
);
--> statement-breakpoint
ALTER TABLE "daily_views" ADD CONSTRAINT "daily_views_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "empty_searches_by_count" ON "empty_searches" USING btree ("week","count");--> statement-breakpoint
CREATE INDEX "enquiries_received" ON "enquiries" USING btree ("owner_id","created_at");
