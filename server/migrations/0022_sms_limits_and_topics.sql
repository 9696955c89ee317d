-- A code lasts five minutes, and its hash cannot become a seed.
DELETE FROM codes;
--> statement-breakpoint
CREATE TABLE "sms_digests" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sms_due_at" timestamp (3) with time zone NOT NULL,
	"sms_tries" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "sms_topics" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "codes" ADD COLUMN "seed" text NOT NULL;--> statement-breakpoint
ALTER TABLE "codes" ADD COLUMN "counted_as_unused" jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "sms_digests" ADD CONSTRAINT "sms_digests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sms_digests_to_text" ON "sms_digests" USING btree ("sms_due_at");--> statement-breakpoint
ALTER TABLE "codes" DROP COLUMN "code_hash";
