-- The comparables wait aside while their table gains two columns that no row may lack.
CREATE TEMPORARY TABLE earlier_comparables AS TABLE comparables;
--> statement-breakpoint
TRUNCATE comparables;
--> statement-breakpoint
DROP INDEX "comparables_in_locality";--> statement-breakpoint
ALTER TABLE "comparables" ADD COLUMN "locality" text NOT NULL;--> statement-breakpoint
ALTER TABLE "comparables" ADD COLUMN "locality_family_key" text NOT NULL;--> statement-breakpoint
CREATE INDEX "comparables_in_locality" ON "comparables" USING btree ("locality_family_key","city_id","type","purpose","area_sqft","verified_at","price","locality_key") WHERE "comparables"."is_counted";
--> statement-breakpoint
-- A key starts with its family's. The server renews every key when it next starts.
INSERT INTO comparables (
  listing_id, verified_at, lat, lng, price, area_sqft, rooms,
  is_counted, city_id, type, purpose, furnishing, locality_key, locality_family_key, locality
)
SELECT was.listing_id, was.verified_at, was.lat, was.lng, was.price, was.area_sqft, was.rooms,
  was.is_counted, was.city_id, was.type, was.purpose, was.furnishing, was.locality_key,
  substring(was.locality_key FROM '^/?[^/]*'),
  coalesce(listings.approved ->> 'locality', listings.locality, was.locality_key)
FROM earlier_comparables was LEFT JOIN listings ON listings.id = was.listing_id;
--> statement-breakpoint
DROP TABLE earlier_comparables;
--> statement-breakpoint
-- A listing's figures are copied only while it is live, so an edit that staff never approved
-- cannot reach an estimate, even if the listing is then closed.
CREATE OR REPLACE FUNCTION keep_comparable() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' OR NEW.deleted_at IS NOT NULL THEN
    DELETE FROM comparables WHERE listing_id = OLD.id;
  ELSIF NEW.status = 'live' THEN
    IF TG_OP = 'UPDATE' THEN
      DELETE FROM comparables WHERE listing_id = OLD.id;
    END IF;
    INSERT INTO comparables (
      listing_id, verified_at, lat, lng, price, area_sqft, rooms,
      is_counted, city_id, type, purpose, locality, locality_key, locality_family_key, furnishing
    ) VALUES (
      NEW.id, NEW.verified_at, NEW.lat, NEW.lng, NEW.price, NEW.area_sqft, NEW.rooms,
      true, NEW.city_id, NEW.type, NEW.purpose, NEW.locality, NEW.locality_key,
      NEW.locality_family_key, NEW.furnishing
    );
  ELSIF NEW.status <> OLD.status THEN
    UPDATE comparables SET is_counted = (NEW.status = 'closed') WHERE listing_id = NEW.id;
  END IF;
  RETURN NULL;
END
$$;
