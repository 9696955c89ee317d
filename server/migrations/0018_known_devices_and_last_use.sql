-- Sessions step aside while they gain columns that cannot be null.
CREATE TEMPORARY TABLE "earlier_sessions" AS
SELECT *, "expires_at" - interval '2160 hours' AS "signed_in_at" FROM "sessions";
--> statement-breakpoint
DELETE FROM "sessions";
--> statement-breakpoint
CREATE TABLE "known_devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"is_disowned" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "last_used_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "device_id" uuid;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "device_name" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "signed_in_at" timestamp (3) with time zone NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "last_used_at" timestamp (3) with time zone NOT NULL;--> statement-breakpoint
ALTER TABLE "known_devices" ADD CONSTRAINT "known_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "known_devices_by_user" ON "known_devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "known_devices_by_expiry" ON "known_devices" USING btree ("expires_at");
--> statement-breakpoint
INSERT INTO "sessions" ("id", "user_id", "confirmed_at", "expires_at", "signed_in_at", "last_used_at")
SELECT "id", "user_id", "confirmed_at", "expires_at", "signed_in_at", "signed_in_at" FROM "earlier_sessions";
--> statement-breakpoint
DROP TABLE "earlier_sessions";
--> statement-breakpoint
-- Reading left no trace. So that nobody active turns dormant, an account counts as used for as long
-- as the session behind its latest trace could have lasted (90 days), up to today. An account with
-- no name and no trace has never signed in.
UPDATE "users" SET "last_used_at" = greatest("latest"."at", least("latest"."at" + interval '2160 hours', now()))
FROM (
  SELECT "user_id", max("at") AS "at" FROM (
    SELECT "id", "created_at" FROM "users" WHERE "name" IS NOT NULL
    UNION ALL SELECT "user_id", "signed_in_at" FROM "sessions"
    UNION ALL SELECT "owner_id", greatest("created_at", "submitted_at") FROM "listings"
    UNION ALL SELECT "seeker_id", "created_at" FROM "enquiries"
    UNION ALL SELECT "from_id", "at" FROM "messages"
    UNION ALL SELECT "user_id", "read_at" FROM "notifications"
    UNION ALL SELECT "user_id", "created_at" FROM "payments"
    UNION ALL SELECT "user_id", "created_at" FROM "payees"
    UNION ALL SELECT "user_id", "created_at" FROM "shortlist"
    UNION ALL SELECT "user_id", "created_at" FROM "saved_searches"
    UNION ALL SELECT "user_id", "created_at" FROM "estimates"
    UNION ALL SELECT "user_id", "created_at" FROM "addresses"
    UNION ALL SELECT "user_id", "created_at" FROM "agreements"
    UNION ALL SELECT "user_id", "created_at" FROM "bookings"
    UNION ALL SELECT "user_id", "created_at" FROM "loans"
    UNION ALL SELECT CASE "creator_role" WHEN 'tenant' THEN "tenant_id" ELSE "landlord_id" END, "created_at" FROM "tenancies"
    UNION ALL SELECT CASE "recorded_by" WHEN 'tenant' THEN "tenant_id" WHEN 'landlord' THEN "landlord_id" END, "rent_entries"."created_at"
      FROM "rent_entries" JOIN "tenancies" ON "tenancies"."id" = "tenancy_id"
    UNION ALL SELECT "staff_id", "created_at" FROM "staff_actions"
  ) AS "traces" ("user_id", "at")
  WHERE "at" IS NOT NULL
  GROUP BY "user_id"
) AS "latest"
WHERE "latest"."user_id" = "users"."id" AND "users"."deleted_at" IS NULL;
