ALTER TABLE "tenancies" ADD COLUMN "copied_from_id" uuid;--> statement-breakpoint
ALTER TABLE "tenancies" ADD COLUMN "earlier_notice" jsonb;
