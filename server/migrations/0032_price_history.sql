ALTER TABLE "listings" ADD COLUMN "price_history" jsonb;
