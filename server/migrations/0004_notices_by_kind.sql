ALTER TABLE "notifications" ADD COLUMN "variant" text, ADD COLUMN "values" jsonb, ADD COLUMN "person_id" uuid;--> statement-breakpoint
UPDATE "notifications" SET "variant" = 'verbatim', "values" = jsonb_build_object('title', "title", 'body', "body");--> statement-breakpoint
ALTER TABLE "notifications" ALTER COLUMN "values" SET NOT NULL, DROP COLUMN "title", DROP COLUMN "body";--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "failure" jsonb;--> statement-breakpoint
UPDATE "payments" SET "failure" = CASE "failure_reason"
	WHEN 'Not charged' THEN '{"kind": "not_charged"}'
	WHEN 'The payment did not go through' THEN '{"kind": "unexplained"}'
	ELSE jsonb_build_object('kind', 'declined', 'reason', "failure_reason")
END WHERE "failure_reason" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" DROP COLUMN "failure_reason";--> statement-breakpoint
ALTER TABLE "staff_actions" ADD COLUMN "kind" text, ADD COLUMN "values" jsonb;--> statement-breakpoint
UPDATE "staff_actions" SET
	"kind" = replace("item_kind" || ' ' || "action", ' ', '_'),
	"values" = CASE WHEN "note" <> '' THEN jsonb_build_object('note', "note") END;--> statement-breakpoint
ALTER TABLE "staff_actions" ALTER COLUMN "kind" SET NOT NULL, DROP COLUMN "action", DROP COLUMN "item_kind", DROP COLUMN "note";--> statement-breakpoint
CREATE INDEX "notifications_by_person" ON "notifications" USING btree ("person_id") WHERE "notifications"."person_id" is not null;
