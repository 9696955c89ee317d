DROP INDEX "agreements_to_fulfil";--> statement-breakpoint
DROP INDEX "agreements_to_fulfil_by_city";--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "provider_id" uuid;--> statement-breakpoint
ALTER TABLE "loans" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
CREATE INDEX "bookings_open_by_provider" ON "bookings" USING btree ("provider_id") WHERE "bookings"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "loans_answered" ON "loans" USING btree ("status","responded_at","id");--> statement-breakpoint
CREATE INDEX "agreements_to_fulfil" ON "agreements" USING btree ("due_at","id") WHERE ("agreements"."status" in ('submitted', 'drafting') or "agreements"."is_pdf_outdated");--> statement-breakpoint
CREATE INDEX "agreements_to_fulfil_by_city" ON "agreements" USING btree ("city_id","due_at","id") WHERE ("agreements"."status" in ('submitted', 'drafting') or "agreements"."is_pdf_outdated");
--> statement-breakpoint
-- An open booking follows the listed provider of its name, trade and area, where there is just one.
UPDATE "bookings"
SET "provider_id" = "matched"."provider_id",
  "provider_phone" = coalesce("matched"."phone", "bookings"."provider_phone")
FROM (
  SELECT b."id", (array_agg(p."id"))[1] AS "provider_id", min(p."phone_e164") AS "phone"
  FROM "bookings" b
  JOIN "providers" p ON p."name" = b."provider_name" AND b."category" = ANY (p."trades")
    AND abs(p."lat" - b."lat") <= 1 AND abs(p."lng" - b."lng") <= 1
  WHERE b."due_at" IS NOT NULL
  GROUP BY b."id"
  HAVING count(*) = 1
) AS "matched"
WHERE "bookings"."id" = "matched"."id";
--> statement-breakpoint
UPDATE "agreements" SET "is_pdf_outdated" = false WHERE "is_erased" AND "is_pdf_outdated";
