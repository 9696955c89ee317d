ALTER TABLE "payments" ADD COLUMN "acted_at" timestamp (3) with time zone;
