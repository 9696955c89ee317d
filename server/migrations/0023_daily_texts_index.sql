DROP INDEX "notifications_texted_daily";--> statement-breakpoint
CREATE INDEX "notifications_texted_daily" ON "notifications" USING btree ("user_id","created_at") WHERE "notifications"."kind" in ('still_available', 'listing_expired', 'draft_expiring') and "notifications"."variant" is distinct from 'untexted';
