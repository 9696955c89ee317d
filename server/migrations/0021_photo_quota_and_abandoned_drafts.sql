ALTER TABLE "listings" ADD COLUMN "discard_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "uploads" ADD COLUMN "was_saved" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "uploads" ADD COLUMN "bytes" integer;--> statement-breakpoint
CREATE INDEX "drafts_to_warn_about" ON "listings" USING btree ("updated_at") WHERE "listings"."status" = 'draft' and "listings"."discard_at" is null;--> statement-breakpoint
CREATE INDEX "drafts_to_discard" ON "listings" USING btree ("discard_at") WHERE "listings"."discard_at" is not null;--> statement-breakpoint
CREATE INDEX "uploads_to_weigh" ON "uploads" USING btree ("url") WHERE "uploads"."bytes" is null;
