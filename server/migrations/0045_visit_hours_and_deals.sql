CREATE TABLE "deals" (
	"listing_id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"seeker_id" uuid,
	"enquiry_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "visit_hours" (
	"listing_id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"periods" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "enquiries" ADD COLUMN "visited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "proposals" ADD COLUMN "to_id" uuid;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deals_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deals_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deals_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deals_enquiry_id_enquiries_id_fk" FOREIGN KEY ("enquiry_id") REFERENCES "public"."enquiries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit_hours" ADD CONSTRAINT "visit_hours_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit_hours" ADD CONSTRAINT "visit_hours_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deals_by_owner" ON "deals" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "deals_by_seeker" ON "deals" USING btree ("seeker_id","created_at");--> statement-breakpoint
CREATE INDEX "visit_hours_by_owner" ON "visit_hours" USING btree ("owner_id","listing_id");--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_to_id_users_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "enquiries_visited" ON "enquiries" USING btree ("listing_id","active_at") WHERE "enquiries"."visited_at" is not null;--> statement-breakpoint
CREATE INDEX "proposals_in_play_from" ON "proposals" USING btree ("from_id","status") WHERE "proposals"."status" in ('proposed', 'confirmed', 'accepted');--> statement-breakpoint
CREATE INDEX "proposals_in_play_to" ON "proposals" USING btree ("to_id","status") WHERE "proposals"."status" in ('proposed', 'confirmed', 'accepted');

--> statement-breakpoint
UPDATE "proposals" SET "to_id" = CASE WHEN "proposals"."from_id" = "enquiries"."owner_id" THEN "enquiries"."seeker_id" ELSE "enquiries"."owner_id" END FROM "enquiries" WHERE "enquiries"."id" = "proposals"."enquiry_id";
