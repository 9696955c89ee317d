CREATE TABLE "request_keys" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"body_hash" text NOT NULL,
	"item_id" uuid NOT NULL,
	"item_version" integer,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "request_keys" ADD CONSTRAINT "request_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "request_keys_by_user" ON "request_keys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "request_keys_to_drop" ON "request_keys" USING btree ("expires_at");