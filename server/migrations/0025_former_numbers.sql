CREATE TABLE "former_numbers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"phone_key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "former_numbers" ADD CONSTRAINT "former_numbers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "former_numbers_by_user" ON "former_numbers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "former_numbers_by_number" ON "former_numbers" USING btree ("phone_key");--> statement-breakpoint
CREATE INDEX "former_numbers_by_age" ON "former_numbers" USING btree ("created_at");
