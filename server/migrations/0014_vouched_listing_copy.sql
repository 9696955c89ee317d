ALTER TABLE "listings" ADD COLUMN "vouched" jsonb;
--> statement-breakpoint
-- Neither search nor estimates read this column, so their copies need no rewriting.
ALTER TABLE "listings" DISABLE TRIGGER USER;
--> statement-breakpoint
UPDATE "listings" SET "vouched" = "approved" WHERE "approved" IS NOT NULL AND "address" IS NOT NULL;
--> statement-breakpoint
ALTER TABLE "listings" ENABLE TRIGGER USER;
