CREATE TABLE "upi_ids" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"upi_id" text NOT NULL,
	"has_waited" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "payees" ADD COLUMN "gateway_ref" text;--> statement-breakpoint
ALTER TABLE "payees" ADD COLUMN "status" text DEFAULT 'registered' NOT NULL;--> statement-breakpoint
ALTER TABLE "payees" ADD COLUMN "refusal" text;--> statement-breakpoint
ALTER TABLE "payees" ADD COLUMN "next_check_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "upi_ids" ADD CONSTRAINT "upi_ids_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "upi_ids_by_user" ON "upi_ids" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "upi_ids_one_each" ON "upi_ids" USING btree ("user_id") WHERE "upi_ids"."removed_at" is null;--> statement-breakpoint
CREATE INDEX "payees_to_check" ON "payees" USING btree ("next_check_at") WHERE "payees"."next_check_at" is not null;
