ALTER TABLE "payments" ADD COLUMN "address" text;

--> statement-breakpoint
UPDATE "payments" SET "address" = "tenancies"."address" FROM "tenancies" WHERE "tenancies"."id" = "payments"."tenancy_id";
