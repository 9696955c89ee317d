DROP INDEX "proposals_standing";--> statement-breakpoint
ALTER TABLE "proposals" ADD COLUMN "due_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "proposals_due" ON "proposals" USING btree ("due_at") WHERE "proposals"."due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "proposals_standing" ON "proposals" USING btree ("enquiry_id","kind","status") WHERE "proposals"."status" <> 'superseded';
--> statement-breakpoint
UPDATE "proposals" SET "status" = 'cancelled' FROM "enquiries"
WHERE "enquiries"."id" = "proposals"."enquiry_id" AND "enquiries"."status" = 'closed'
	AND "proposals"."kind" = 'visit' AND "proposals"."status" IN ('proposed', 'confirmed')
	AND "proposals"."starts_at" > (SELECT max("active_at") FROM "enquiries");
--> statement-breakpoint
UPDATE "proposals" SET "due_at" = CASE "status"
	WHEN 'proposed' THEN "starts_at"
	ELSE date_bin('1 day', "starts_at", '2000-01-01 00:00+05:30') - interval '6 hours'
END
WHERE "kind" = 'visit' AND "status" IN ('proposed', 'confirmed');
