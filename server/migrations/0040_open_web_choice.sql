ALTER TABLE "listings" ADD COLUMN "is_audience_chosen" boolean DEFAULT false NOT NULL;
