ALTER TABLE "blocks" ADD COLUMN "blocked_key" text;--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "is_for_scam" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "enquiries" ADD COLUMN "closed_for" text;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "withheld_as" text;--> statement-breakpoint
CREATE INDEX "blocks_by_number" ON "blocks" USING btree ("blocked_key") WHERE "blocks"."blocked_key" is not null;--> statement-breakpoint
CREATE INDEX "reports_in_order" ON "reports" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "reports_by_listing" ON "reports" USING btree ("listing_id","created_at","id");
--> statement-breakpoint
-- A listing stays hidden from its last take-down until its next approval.
UPDATE listings SET withheld_as = 'taken_down'
WHERE closed_reason = 'taken_down' OR id IN (
	SELECT item_id FROM staff_actions taken WHERE kind = 'listing_taken_down' AND NOT EXISTS (
		SELECT FROM staff_actions
		WHERE item_id = taken.item_id AND kind = 'listing_approved' AND position > taken.position
	)
);
--> statement-breakpoint
-- So does one whose report led to a suspension, unless it has been live since.
UPDATE listings SET withheld_as = 'reported'
FROM reports JOIN staff_actions suspension
	ON suspension.item_id = reports.user_id AND suspension.kind = 'account_suspended'
WHERE reports.listing_id = listings.id AND reports.status = 'suspended'
	AND suspension.created_at >= greatest(reports.created_at, listings.confirmed_at)
	AND listings.status <> 'live' AND listings.withheld_as IS NULL;
--> statement-breakpoint
UPDATE enquiries SET closed_for = CASE
	WHEN EXISTS (SELECT FROM users WHERE id IN (seeker_id, owner_id) AND deleted_at IS NOT NULL)
		THEN 'account_deleted'
	WHEN EXISTS (SELECT FROM listings WHERE id = listing_id AND deleted_at IS NOT NULL)
		THEN 'listing_deleted'
	WHEN owner_id IN (SELECT user_id FROM suspended_accounts) THEN 'owner_suspended'
	WHEN seeker_id IN (SELECT user_id FROM suspended_accounts) THEN 'seeker_suspended'
	ELSE 'suspension_lifted'
END
WHERE closed_by = 'system';
--> statement-breakpoint
UPDATE enquiries SET closed_by = NULL WHERE closed_for = 'suspension_lifted';
