ALTER TABLE "tenancies" ADD COLUMN "co_tenants" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "tenancies" ADD COLUMN "co_owners" jsonb DEFAULT '[]'::jsonb NOT NULL;
