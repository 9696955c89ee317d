TRUNCATE live_cards;
--> statement-breakpoint
DROP VIEW "public"."live_card_rows";--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "gender" text;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "sharing" integer;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "beds_free" integer;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "has_own_bathroom" boolean;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "is_studio" boolean;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "balconies" integer;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "length_ft" double precision;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "width_ft" double precision;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "area_kind" text;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "floor" integer;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "total_floors" integer;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "society" text;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "built_year" integer;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "facing" text;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "road_width_ft" double precision;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "is_corner" boolean;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "approved_by" text;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "frontage_ft" double precision;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "seats" integer;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "has_washroom" boolean;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "power_kw" double precision;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "meals" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "gate_time" text;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "welcomes" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "min_months" integer;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "possession" text;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "ownership" text;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "rera_id" text;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "society_key" text;--> statement-breakpoint
CREATE INDEX "live_societies" ON "listings" USING btree ("city_id","lat","lng") WHERE "listings"."status" = 'live' and "listings"."society_key" is not null;--> statement-breakpoint
CREATE VIEW "public"."live_card_rows" AS (select "listings"."id" as "id",
'{' || concat_ws(',', '"id":' || coalesce(to_json("listings"."id")::text, 'null'), '"purpose":' || coalesce(to_json("listings"."purpose")::text, 'null'), '"type":' || coalesce(to_json("listings"."type")::text, 'null'), '"cityId":' || coalesce(to_json("listings"."city_id")::text, 'null'), '"locality":' || coalesce(to_json("listings"."locality")::text, 'null'), '"lat":' || coalesce(to_json(public_degrees("listings"."lat"))::text, 'null'), '"lng":' || coalesce(to_json(public_degrees("listings"."lng"))::text, 'null'), '"price":' || coalesce(to_json("listings"."price")::text, 'null'), '"rooms":' || coalesce(to_json("listings"."rooms")::text, 'null'), '"areaSqft":' || coalesce(to_json("listings"."area_sqft")::text, 'null'), '"furnishing":' || coalesce(to_json("listings"."furnishing")::text, 'null'), '"title":' || coalesce(to_json("listings"."title")::text, 'null'), '"deposit":' || to_json("listings"."deposit")::text, '"maintenance":' || to_json("listings"."maintenance")::text, '"gender":' || to_json("listings"."gender")::text, '"sharing":' || to_json("listings"."sharing")::text, '"isStudio":' || to_json("listings"."is_studio")::text, '"floor":' || to_json("listings"."floor")::text, '"society":' || to_json("listings"."society")::text, '"possession":' || to_json("listings"."possession")::text, '"photo":' || coalesce(to_json("listings"."photos"[1])::text, 'null'), '"photoCount":' || coalesce(to_json(cardinality("listings"."photos"))::text, 'null'), '"verifiedAt":' || coalesce(to_json(to_char("listings"."verified_at" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))::text, 'null'), '"confirmedAt":' || coalesce(to_json(to_char("listings"."confirmed_at" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))::text, 'null')) || '}' as "card"
from "listings" where coalesce("listings"."status" = 'live' and "listings"."deleted_at" is null));
--> statement-breakpoint
INSERT INTO live_cards ("id", "card")
  SELECT "id", "card" FROM live_card_rows;
