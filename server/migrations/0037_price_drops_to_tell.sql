CREATE TABLE "price_drops_to_tell" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid NOT NULL,
	"was" integer NOT NULL,
	"price" integer NOT NULL,
	"dropped_at" timestamp (3) with time zone NOT NULL,
	"told_up_to" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "price_drops_to_tell" ADD CONSTRAINT "price_drops_to_tell_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;
