CREATE TABLE "waiting_changes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"details" jsonb,
	"last4" text NOT NULL,
	"link_key" text NOT NULL,
	"due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "payees" ADD COLUMN "has_waited" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "payees" ADD COLUMN "is_paused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "waiting_changes" ADD CONSTRAINT "waiting_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "waiting_changes_by_user" ON "waiting_changes" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "waiting_changes_by_link" ON "waiting_changes" USING btree ("link_key");--> statement-breakpoint
CREATE INDEX "waiting_changes_due" ON "waiting_changes" USING btree ("due_at","id") WHERE "waiting_changes"."due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "waiting_changes_one_of_a_kind" ON "waiting_changes" USING btree ("user_id","kind") WHERE "waiting_changes"."due_at" is not null;
