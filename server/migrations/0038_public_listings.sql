ALTER TABLE "listings" ADD COLUMN "is_public" boolean DEFAULT false NOT NULL;
