CREATE TABLE "closed_attempts" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "closed_attempts_key" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
ALTER TABLE "payees" ADD COLUMN "correction_key" text;--> statement-breakpoint
ALTER TABLE "closed_attempts" ADD CONSTRAINT "closed_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;