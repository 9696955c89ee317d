ALTER TABLE "comparables" ADD COLUMN "society" text;--> statement-breakpoint
ALTER TABLE "comparables" ADD COLUMN "society_key" text;--> statement-breakpoint
ALTER TABLE "comparables" ADD COLUMN "bathrooms" integer;--> statement-breakpoint
ALTER TABLE "comparables" ADD COLUMN "sharing" integer;--> statement-breakpoint
ALTER TABLE "comparables" ADD COLUMN "built_year" integer;--> statement-breakpoint
ALTER TABLE "comparables" ADD COLUMN "floor" integer;--> statement-breakpoint
ALTER TABLE "comparables" ADD COLUMN "total_floors" integer;--> statement-breakpoint
ALTER TABLE "comparables" ADD COLUMN "amenities" text[];--> statement-breakpoint
ALTER TABLE "comparables" ADD COLUMN "figures" text GENERATED ALWAYS AS (coalesce((price)::text, 'null') || ',' || coalesce((area_sqft)::text, 'null') || ',' || coalesce((rooms)::text, 'null') || ',' || coalesce(('"' || furnishing || '"')::text, 'null') || ',' || coalesce((lat)::text, 'null') || ',' || coalesce((lng)::text, 'null') || ',' || coalesce((bathrooms)::text, 'null') || ',' || coalesce((floor)::text, 'null') || ',' || coalesce((total_floors)::text, 'null') || ',' || coalesce((built_year)::text, 'null') || ',' || coalesce((coalesce(sharing, case when type = 'room' then 1 end))::text, 'null') || ',' || coalesce((case when cardinality(amenities) > 0 then ('lift' = any(amenities))::int + ('parking' = any(amenities))::int + ('gym' = any(amenities))::int + ('swimming_pool' = any(amenities))::int end)::text, 'null')) STORED;--> statement-breakpoint
CREATE INDEX "comparables_in_society" ON "comparables" USING btree ("society_key","city_id","type","purpose","area_sqft","verified_at","price") WHERE "comparables"."is_counted" and "comparables"."society_key" is not null;--> statement-breakpoint
CREATE INDEX "comparables_by_sharing" ON "comparables" USING btree ("locality_family_key","city_id","type","purpose","sharing","verified_at") WHERE "comparables"."is_counted" and "comparables"."sharing" is not null;

--> statement-breakpoint
-- No listing stored so far states the other new facts. `approved` is the listing as it was last live.
UPDATE comparables SET
  bathrooms = (listings.approved ->> 'bathrooms')::int,
  amenities = ARRAY(SELECT jsonb_array_elements_text(nullif(listings.approved -> 'amenities', 'null')))
FROM listings WHERE listings.id = comparables.listing_id;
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
      is_counted, city_id, type, purpose, locality, locality_key, locality_family_key, furnishing,
      society, society_key, bathrooms, sharing, built_year, floor, total_floors, amenities
    ) VALUES (
      NEW.id, NEW.verified_at, public_degrees(NEW.lat), public_degrees(NEW.lng),
      NEW.price, NEW.area_sqft, NEW.rooms,
      true, NEW.city_id, NEW.type, NEW.purpose, NEW.locality, NEW.locality_key,
      NEW.locality_family_key, NEW.furnishing,
      NEW.society, NEW.society_key, NEW.bathrooms, NEW.sharing, NEW.built_year, NEW.floor,
      NEW.total_floors, NEW.amenities
    );
  ELSIF NEW.status <> OLD.status THEN
    UPDATE comparables SET is_counted = (NEW.status = 'closed') WHERE listing_id = NEW.id;
  END IF;
  RETURN NULL;
END
$$;
