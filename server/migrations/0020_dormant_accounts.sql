CREATE TABLE "recoveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"phone_e164" text,
	"status" text NOT NULL,
	"agreed_by" uuid,
	"due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "set_aside_accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"phone_key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "proof_misses" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "weakly_proved_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "recoveries" ADD CONSTRAINT "recoveries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recoveries" ADD CONSTRAINT "recoveries_agreed_by_users_id_fk" FOREIGN KEY ("agreed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "set_aside_accounts" ADD CONSTRAINT "set_aside_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "recoveries_by_user" ON "recoveries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "recoveries_to_handle" ON "recoveries" USING btree ("due_at","id") WHERE "recoveries"."due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "recoveries_one_open" ON "recoveries" USING btree ("user_id") WHERE "recoveries"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "set_aside_accounts_by_number" ON "set_aside_accounts" USING btree ("phone_key");--> statement-breakpoint
CREATE INDEX "set_aside_accounts_by_age" ON "set_aside_accounts" USING btree ("created_at");
