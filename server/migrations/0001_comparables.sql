-- A listing's figures are copied only while it is live, so an edit that staff never approved
-- cannot reach an estimate, even if the listing is then closed.
CREATE FUNCTION keep_comparable() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' OR NEW.deleted_at IS NOT NULL THEN
    DELETE FROM comparables WHERE listing_id = OLD.id;
  ELSIF NEW.status = 'live' THEN
    IF TG_OP = 'UPDATE' THEN
      DELETE FROM comparables WHERE listing_id = OLD.id;
    END IF;
    INSERT INTO comparables (
      listing_id, verified_at, lat, lng, price, area_sqft, rooms,
      is_counted, city_id, type, purpose, locality_key, furnishing
    ) VALUES (
      NEW.id, NEW.verified_at, NEW.lat, NEW.lng, NEW.price, NEW.area_sqft, NEW.rooms,
      true, NEW.city_id, NEW.type, NEW.purpose, NEW.locality_key, NEW.furnishing
    );
  ELSIF NEW.status <> OLD.status THEN
    UPDATE comparables SET is_counted = (NEW.status = 'closed') WHERE listing_id = NEW.id;
  END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER keep_comparable AFTER INSERT OR UPDATE OR DELETE ON listings
FOR EACH ROW EXECUTE FUNCTION keep_comparable();
