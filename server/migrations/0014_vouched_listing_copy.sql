ALTER TABLE "listings" ADD COLUMN "vouched" jsonb;
--> statement-breakpoint
UPDATE "listings" SET "vouched" = "approved" WHERE "approved" IS NOT NULL AND "address" IS NOT NULL;
