CREATE TABLE "reported_leavers" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"phone_key" text NOT NULL,
	"successor_id" uuid,
	"payments" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "typed_name" text;--> statement-breakpoint
ALTER TABLE "reported_leavers" ADD CONSTRAINT "reported_leavers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reported_leavers" ADD CONSTRAINT "reported_leavers_successor_id_users_id_fk" FOREIGN KEY ("successor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
