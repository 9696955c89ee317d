CREATE TABLE "introductions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"household" text,
	"work" text,
	"has_pets" boolean,
	"move_in" date,
	"shares_phone" boolean NOT NULL,
	"is_automatic" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quick_replies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "enquiries" ADD COLUMN "introduction" jsonb;--> statement-breakpoint
ALTER TABLE "enquiries" ADD COLUMN "shares_phone" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "enquiries" ADD COLUMN "mark" text;--> statement-breakpoint
ALTER TABLE "introductions" ADD CONSTRAINT "introductions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quick_replies" ADD CONSTRAINT "quick_replies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "quick_replies_by_user" ON "quick_replies" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "enquiries_in_order" ON "enquiries" USING btree ("listing_id","created_at","id");--> statement-breakpoint
CREATE INDEX "enquiries_by_status" ON "enquiries" USING btree ("listing_id","status");--> statement-breakpoint
CREATE INDEX "enquiries_marked" ON "enquiries" USING btree ("listing_id","mark") WHERE "enquiries"."mark" is not null;
