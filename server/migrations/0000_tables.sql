CREATE TABLE "files_to_erase" (
	"key" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "suspensions" (
	"phone_key" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone_e164" text,
	"name" text,
	"email" text,
	"city_id" text,
	"is_staff" boolean DEFAULT false NOT NULL,
	"sms_alerts" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_phone" UNIQUE("phone_e164")
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"label" text,
	"city_id" text NOT NULL,
	"locality" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "agreements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"listing_id" uuid,
	"status" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"landlord_name" text NOT NULL,
	"tenant_name" text NOT NULL,
	"address" text NOT NULL,
	"city_id" text,
	"use" text,
	"rent" integer NOT NULL,
	"deposit" integer NOT NULL,
	"start_date" date NOT NULL,
	"term_months" integer NOT NULL,
	"lock_in_months" integer NOT NULL,
	"notice_months" integer NOT NULL,
	"edition" integer DEFAULT 0 NOT NULL,
	"is_pdf_outdated" boolean DEFAULT false NOT NULL,
	"cancel_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"taken_up_at" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	"is_erased" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "codes" (
	"phone_key" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"listing_id" uuid,
	"category" text NOT NULL,
	"queue" text NOT NULL,
	"status" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"city_id" text NOT NULL,
	"locality" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"slot_start" timestamp (3) with time zone NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"budget" integer,
	"rooms" text[],
	"provider_name" text,
	"provider_phone" text,
	"handler_id" uuid,
	"quote" integer,
	"quote_expires_at" timestamp (3) with time zone,
	"quote_outcome" text,
	"cancel_requested_at" timestamp (3) with time zone,
	"cancel_reason" text,
	"keep_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"quoted_at" timestamp (3) with time zone,
	"confirmed_at" timestamp (3) with time zone,
	"started_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "marks" (
	"name" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_pair" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "enquiries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid NOT NULL,
	"seeker_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"status" text NOT NULL,
	"closed_by" text,
	"message_count" integer DEFAULT 0 NOT NULL,
	"seeker_read_up_to" integer DEFAULT 0 NOT NULL,
	"owner_read_up_to" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	"active_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"enquiry_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"from_id" uuid NOT NULL,
	"text" text NOT NULL,
	"kind" text DEFAULT 'text' NOT NULL,
	"client_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "proposals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"enquiry_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"from_id" uuid NOT NULL,
	"status" text NOT NULL,
	"starts_at" timestamp (3) with time zone,
	"price" integer,
	"deposit" integer,
	"start_date" date
);
--> statement-breakpoint
CREATE TABLE "reveals" (
	"seeker_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	CONSTRAINT "reveals_pair" PRIMARY KEY("seeker_id","owner_id")
);
--> statement-breakpoint
CREATE TABLE "comparables" (
	"listing_id" uuid PRIMARY KEY NOT NULL,
	"verified_at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"price" integer NOT NULL,
	"area_sqft" integer NOT NULL,
	"rooms" integer,
	"is_counted" boolean NOT NULL,
	"city_id" text NOT NULL,
	"type" text NOT NULL,
	"purpose" text NOT NULL,
	"locality_key" text NOT NULL,
	"furnishing" text
);
--> statement-breakpoint
CREATE TABLE "estimates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"input" jsonb NOT NULL,
	"rent_low" integer,
	"rent_high" integer,
	"value_low" integer,
	"value_high" integer,
	"comparables" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fingerprints" (
	"url" text PRIMARY KEY NOT NULL,
	"bands" integer[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "low_prices" (
	"listing_id" uuid PRIMARY KEY NOT NULL,
	"market_mid" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"status" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"purpose" text,
	"type" text,
	"title" text,
	"description" text,
	"typed_text" jsonb,
	"price" integer,
	"deposit" integer,
	"maintenance" integer,
	"area_sqft" integer,
	"rooms" integer,
	"furnishing" text,
	"amenities" text[] DEFAULT '{}' NOT NULL,
	"photos" text[] DEFAULT '{}' NOT NULL,
	"available_from" date,
	"city_id" text,
	"address" text,
	"locality" text,
	"locality_key" text,
	"locality_family_key" text,
	"lat" double precision,
	"lng" double precision,
	"reject_reason" text,
	"closed_reason" text,
	"approved" jsonb,
	"submitted_at" timestamp (3) with time zone,
	"listed_at" timestamp (3) with time zone,
	"verified_at" timestamp (3) with time zone,
	"confirmed_at" timestamp (3) with time zone,
	"asked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "loans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"city_id" text,
	"status" text NOT NULL,
	"income" integer NOT NULL,
	"amount" integer NOT NULL,
	"lender_name" text NOT NULL,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"responded_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "notifications_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"about" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	"sms_due_at" timestamp (3) with time zone,
	"sms_tries" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payees" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"category" text NOT NULL,
	"name" text NOT NULL,
	"account_no" text,
	"ifsc" text,
	"reference" text,
	"fingerprint" text NOT NULL,
	"details_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"payee_id" uuid,
	"recipient_id" uuid,
	"listing_id" uuid,
	"tenancy_id" uuid,
	"month" text,
	"category" text NOT NULL,
	"amount" integer NOT NULL,
	"fee" integer NOT NULL,
	"cashback" integer NOT NULL,
	"cashback_used" integer NOT NULL,
	"status" text NOT NULL,
	"gateway_ref" text,
	"failure_reason" text,
	"refund_reason" text,
	"card_network" text,
	"card_last4" text,
	"idempotency_key" text,
	"terms_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"settled_at" timestamp (3) with time zone,
	"refunded_at" timestamp (3) with time zone,
	"waiting_since" timestamp (3) with time zone,
	"check_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "providers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"phone_e164" text,
	"trades" text[] NOT NULL,
	"city_id" text NOT NULL,
	"locality" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid,
	"user_id" uuid NOT NULL,
	"listing_id" uuid,
	"enquiry_id" uuid,
	"message_count" integer,
	"city_id" text NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"status" text NOT NULL,
	"due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "suspended_accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"phone_key" text NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reward_balances" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"points" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reward_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "reward_entries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"payment_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"points" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings_to_alert" (
	"listing_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_searches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"market" smallint NOT NULL,
	"price_max" integer NOT NULL,
	"price_min" integer NOT NULL,
	"area_min" integer NOT NULL,
	"area_max" integer NOT NULL,
	"south" double precision NOT NULL,
	"north" double precision NOT NULL,
	"west" double precision NOT NULL,
	"east" double precision NOT NULL,
	"available_by" date NOT NULL,
	"amenities" integer NOT NULL,
	"types" integer NOT NULL,
	"rooms" integer NOT NULL,
	"furnishings" integer NOT NULL,
	"locality" bigint,
	"families" bigint[],
	"filters" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sent_alerts" (
	"listing_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "sent_alerts_listing_id_user_id_pk" PRIMARY KEY("listing_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "live_listings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"listed_at" bigint NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"family" bigint NOT NULL,
	"locality" bigint NOT NULL,
	"price" integer NOT NULL,
	"area" integer NOT NULL,
	"available_from" date NOT NULL,
	"amenities" integer NOT NULL,
	"market" smallint NOT NULL,
	"type" smallint NOT NULL,
	"rooms" smallint NOT NULL,
	"furnishing" smallint NOT NULL,
	"by_kind" integer NOT NULL,
	"by_band" integer NOT NULL,
	"by_amenities" integer NOT NULL,
	"by_newest" smallint NOT NULL,
	"by_price" smallint NOT NULL,
	"by_area" smallint NOT NULL,
	"card" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shortlist" (
	"user_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shortlist_listing_id_user_id_pk" PRIMARY KEY("listing_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "staff_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "staff_actions_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"staff_id" uuid NOT NULL,
	"action" text NOT NULL,
	"item_kind" text NOT NULL,
	"item_id" uuid NOT NULL,
	"owner_id" uuid,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rent_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "rent_entries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"tenancy_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"month" text,
	"amount" integer NOT NULL,
	"date" date NOT NULL,
	"mode" text,
	"note" text,
	"status" text NOT NULL,
	"recorded_by" text,
	"payment_id" uuid,
	"reverses_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tenancies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid,
	"landlord_id" uuid,
	"creator_role" text NOT NULL,
	"agreement_id" uuid,
	"listing_id" uuid,
	"renews_id" uuid,
	"landlord_name" text NOT NULL,
	"tenant_name" text NOT NULL,
	"landlord_pan" text,
	"address" text NOT NULL,
	"rent" integer NOT NULL,
	"deposit" integer NOT NULL,
	"start_date" date NOT NULL,
	"term_months" integer NOT NULL,
	"lock_in_months" integer NOT NULL,
	"notice_months" integer NOT NULL,
	"due_day" integer NOT NULL,
	"end_date" date NOT NULL,
	"notice_by" text,
	"notice_on" date,
	"invitation_status" text,
	"invitee_key" text,
	"invitee_last4" text,
	"invitation_expires_at" timestamp (3) with time zone,
	"remind_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"url" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"sweep_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "agreements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_handler_id_users_id_fk" FOREIGN KEY ("handler_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enquiries" ADD CONSTRAINT "enquiries_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enquiries" ADD CONSTRAINT "enquiries_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enquiries" ADD CONSTRAINT "enquiries_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_enquiry_id_enquiries_id_fk" FOREIGN KEY ("enquiry_id") REFERENCES "public"."enquiries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_from_id_users_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_enquiry_id_enquiries_id_fk" FOREIGN KEY ("enquiry_id") REFERENCES "public"."enquiries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_from_id_users_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reveals" ADD CONSTRAINT "reveals_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reveals" ADD CONSTRAINT "reveals_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimates" ADD CONSTRAINT "estimates_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fingerprints" ADD CONSTRAINT "fingerprints_url_uploads_url_fk" FOREIGN KEY ("url") REFERENCES "public"."uploads"("url") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "low_prices" ADD CONSTRAINT "low_prices_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loans" ADD CONSTRAINT "loans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payees" ADD CONSTRAINT "payees_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_payee_id_payees_id_fk" FOREIGN KEY ("payee_id") REFERENCES "public"."payees"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_enquiry_id_enquiries_id_fk" FOREIGN KEY ("enquiry_id") REFERENCES "public"."enquiries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suspended_accounts" ADD CONSTRAINT "suspended_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suspended_accounts" ADD CONSTRAINT "suspended_accounts_phone_key_suspensions_phone_key_fk" FOREIGN KEY ("phone_key") REFERENCES "public"."suspensions"("phone_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reward_balances" ADD CONSTRAINT "reward_balances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reward_entries" ADD CONSTRAINT "reward_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reward_entries" ADD CONSTRAINT "reward_entries_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings_to_alert" ADD CONSTRAINT "listings_to_alert_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_searches" ADD CONSTRAINT "saved_searches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_alerts" ADD CONSTRAINT "sent_alerts_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_alerts" ADD CONSTRAINT "sent_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shortlist" ADD CONSTRAINT "shortlist_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shortlist" ADD CONSTRAINT "shortlist_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rent_entries" ADD CONSTRAINT "rent_entries_tenancy_id_tenancies_id_fk" FOREIGN KEY ("tenancy_id") REFERENCES "public"."tenancies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rent_entries" ADD CONSTRAINT "rent_entries_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tenancies" ADD CONSTRAINT "tenancies_tenant_id_users_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tenancies" ADD CONSTRAINT "tenancies_landlord_id_users_id_fk" FOREIGN KEY ("landlord_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "addresses_by_user" ON "addresses" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "agreements_by_user" ON "agreements" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "agreements_delivered" ON "agreements" USING btree ("delivered_at","id");--> statement-breakpoint
CREATE INDEX "agreements_to_fulfil" ON "agreements" USING btree ("due_at","id") WHERE "agreements"."status" in ('submitted', 'drafting');--> statement-breakpoint
CREATE INDEX "agreements_to_fulfil_by_city" ON "agreements" USING btree ("city_id","due_at","id") WHERE "agreements"."status" in ('submitted', 'drafting');--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_expiry" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "bookings_by_user" ON "bookings" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "bookings_open" ON "bookings" USING btree ("queue","due_at","id") WHERE "bookings"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "bookings_open_by_city" ON "bookings" USING btree ("queue","city_id","due_at","id") WHERE "bookings"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "bookings_to_expire" ON "bookings" USING btree ("quote_expires_at") WHERE "bookings"."quote_expires_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_one_open_per_listing" ON "bookings" USING btree ("listing_id") WHERE "bookings"."listing_id" is not null and "bookings"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE UNIQUE INDEX "enquiries_by_listing" ON "enquiries" USING btree ("listing_id","seeker_id");--> statement-breakpoint
CREATE INDEX "enquiries_by_seeker" ON "enquiries" USING btree ("seeker_id","active_at","id");--> statement-breakpoint
CREATE INDEX "enquiries_unread_by_seeker" ON "enquiries" USING btree ("seeker_id") WHERE coalesce("enquiries"."seeker_read_up_to", -1) < "enquiries"."message_count";--> statement-breakpoint
CREATE INDEX "enquiries_by_owner" ON "enquiries" USING btree ("owner_id","active_at","id");--> statement-breakpoint
CREATE INDEX "enquiries_unread_by_owner" ON "enquiries" USING btree ("owner_id") WHERE coalesce("enquiries"."owner_read_up_to", -1) < "enquiries"."message_count";--> statement-breakpoint
CREATE UNIQUE INDEX "messages_in_order" ON "messages" USING btree ("enquiry_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_sent_once" ON "messages" USING btree ("client_id","enquiry_id","from_id");--> statement-breakpoint
CREATE INDEX "proposals_by_enquiry" ON "proposals" USING btree ("enquiry_id");--> statement-breakpoint
CREATE UNIQUE INDEX "proposals_standing" ON "proposals" USING btree ("enquiry_id","kind") WHERE "proposals"."status" <> 'superseded';--> statement-breakpoint
CREATE INDEX "reveals_by_owner" ON "reveals" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "comparables_in_locality" ON "comparables" USING btree ("locality_key","city_id","type","purpose","area_sqft","verified_at","price") WHERE "comparables"."is_counted";--> statement-breakpoint
CREATE INDEX "comparables_in_city" ON "comparables" USING btree ("city_id","type","purpose","area_sqft","verified_at","price") WHERE "comparables"."is_counted";--> statement-breakpoint
CREATE INDEX "comparables_near" ON "comparables" USING gist (point("lng"::float8 + 1000 * (hashtext("city_id"::text || "type" || "purpose") % 100000), "lat")) WHERE "comparables"."is_counted";--> statement-breakpoint
CREATE INDEX "comparables_by_age" ON "comparables" USING btree ("verified_at");--> statement-breakpoint
CREATE INDEX "estimates_by_user" ON "estimates" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "estimates_by_age" ON "estimates" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "fingerprints_by_band" ON "fingerprints" USING gin ("bands") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "listings_by_owner" ON "listings" USING btree ("owner_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "listings_to_expire" ON "listings" USING btree ("confirmed_at") WHERE "listings"."status" = 'live';--> statement-breakpoint
CREATE INDEX "listings_to_ask_about" ON "listings" USING btree ("confirmed_at") WHERE "listings"."status" = 'live' and "listings"."asked_at" is null;--> statement-breakpoint
CREATE INDEX "listings_to_verify" ON "listings" USING btree ("submitted_at","id") WHERE "listings"."status" = 'pending_verification';--> statement-breakpoint
CREATE INDEX "listings_to_verify_by_city" ON "listings" USING btree ("city_id","submitted_at","id") WHERE "listings"."status" = 'pending_verification';--> statement-breakpoint
CREATE INDEX "loans_by_user" ON "loans" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "loans_waiting" ON "loans" USING btree ("due_at","id") WHERE "loans"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "loans_waiting_by_city" ON "loans" USING btree ("city_id","due_at","id") WHERE "loans"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "notifications_by_user" ON "notifications" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "notifications_by_age" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "notifications_to_text" ON "notifications" USING btree ("sms_due_at") WHERE "notifications"."sms_due_at" is not null;--> statement-breakpoint
CREATE INDEX "payees_by_user" ON "payees" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "payees_one_payout_account" ON "payees" USING btree ("user_id") WHERE "payees"."category" = 'payout' and "payees"."removed_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "payments_by_attempt" ON "payments" USING btree ("user_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "payments_by_payer" ON "payments" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "payments_by_category" ON "payments" USING btree ("user_id","category","created_at","id");--> statement-breakpoint
CREATE INDEX "payments_by_recipient" ON "payments" USING btree ("recipient_id","created_at","id") WHERE "payments"."recipient_id" is not null;--> statement-breakpoint
CREATE INDEX "payments_by_payee" ON "payments" USING btree ("payee_id");--> statement-breakpoint
CREATE INDEX "payments_by_listing" ON "payments" USING btree ("listing_id") WHERE "payments"."listing_id" is not null;--> statement-breakpoint
CREATE INDEX "payments_by_gateway_ref" ON "payments" USING btree ("gateway_ref");--> statement-breakpoint
CREATE INDEX "payments_to_check" ON "payments" USING btree ("check_at") WHERE "payments"."check_at" is not null;--> statement-breakpoint
CREATE INDEX "payments_waiting" ON "payments" USING btree ("waiting_since","id") WHERE "payments"."waiting_since" is not null;--> statement-breakpoint
CREATE INDEX "payments_to_purge" ON "payments" USING btree ("created_at") WHERE "payments"."user_id" is null;--> statement-breakpoint
CREATE INDEX "providers_in_order" ON "providers" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "providers_by_city" ON "providers" USING btree ("city_id","created_at","id");--> statement-breakpoint
CREATE INDEX "providers_by_pin" ON "providers" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "reports_to_handle" ON "reports" USING btree ("due_at","id") WHERE "reports"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "reports_to_handle_by_city" ON "reports" USING btree ("city_id","due_at","id") WHERE "reports"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "reports_by_user" ON "reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_made_once" ON "reports" USING btree ("reporter_id",coalesce("enquiry_id", "listing_id")) WHERE "reports"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "suspended_accounts_in_order" ON "suspended_accounts" USING btree ("created_at","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reward_entries_one_of_each_kind" ON "reward_entries" USING btree ("payment_id","kind");--> statement-breakpoint
CREATE INDEX "reward_entries_by_user" ON "reward_entries" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "saved_searches_by_user" ON "saved_searches" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "saved_searches_to_match" ON "saved_searches" USING btree ("market","created_at","price_max","price_min","area_min","area_max","south","north","west","east","available_by","amenities","types","rooms","furnishings","locality","families","user_id");--> statement-breakpoint
CREATE INDEX "sent_alerts_by_user" ON "sent_alerts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "live_listings_by_newest" ON "live_listings" USING btree ("by_newest","listed_at","id","rooms","type","price","area","available_from","amenities","lat","lng","family","locality","furnishing");--> statement-breakpoint
CREATE INDEX "live_listings_by_price" ON "live_listings" USING btree ("by_price","price","id","rooms","type","area","available_from","amenities","lat","lng","family","locality","listed_at","furnishing");--> statement-breakpoint
CREATE INDEX "live_listings_by_area" ON "live_listings" USING btree ("by_area","area","id","rooms","type","price","available_from","amenities","lat","lng","family","locality","listed_at","furnishing");--> statement-breakpoint
CREATE INDEX "live_listings_by_locality" ON "live_listings" USING btree ("family","market","price","rooms","type","area","available_from","amenities","lat","lng","locality","listed_at","id","furnishing");--> statement-breakpoint
CREATE INDEX "live_listings_by_band" ON "live_listings" USING btree ("by_band","lng","rooms","type","price","area","available_from","amenities","lat","listed_at","id","furnishing");--> statement-breakpoint
CREATE INDEX "live_listings_by_amenities" ON "live_listings" USING btree ("by_amenities","price","rooms","type","area","available_from","amenities","listed_at","id","furnishing");--> statement-breakpoint
CREATE INDEX "live_listings_by_kind" ON "live_listings" USING btree ("by_kind","price","rooms","type","area","available_from","amenities","listed_at","id","furnishing");--> statement-breakpoint
CREATE INDEX "shortlist_by_user" ON "shortlist" USING btree ("user_id","created_at","listing_id");--> statement-breakpoint
CREATE INDEX "staff_actions_in_order" ON "staff_actions" USING btree ("position");--> statement-breakpoint
CREATE INDEX "staff_actions_by_item" ON "staff_actions" USING btree ("item_id","position");--> statement-breakpoint
CREATE INDEX "staff_actions_by_owner" ON "staff_actions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "rent_entries_by_tenancy" ON "rent_entries" USING btree ("tenancy_id","position");--> statement-breakpoint
CREATE INDEX "rent_entries_by_payment" ON "rent_entries" USING btree ("payment_id") WHERE "rent_entries"."payment_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "rent_entries_reversed_once" ON "rent_entries" USING btree ("reverses_id") WHERE "rent_entries"."reverses_id" is not null;--> statement-breakpoint
CREATE INDEX "tenancies_by_tenant" ON "tenancies" USING btree ("tenant_id","end_date","id");--> statement-breakpoint
CREATE INDEX "tenancies_by_landlord" ON "tenancies" USING btree ("landlord_id","end_date","id");--> statement-breakpoint
CREATE UNIQUE INDEX "tenancies_by_agreement" ON "tenancies" USING btree ("agreement_id") WHERE "tenancies"."agreement_id" is not null;--> statement-breakpoint
CREATE INDEX "tenancies_by_renewed" ON "tenancies" USING btree ("renews_id") WHERE "tenancies"."renews_id" is not null;--> statement-breakpoint
CREATE INDEX "tenancies_by_invitee" ON "tenancies" USING btree ("invitee_key") WHERE "tenancies"."invitee_key" is not null;--> statement-breakpoint
CREATE INDEX "tenancies_to_remind" ON "tenancies" USING btree ("remind_at") WHERE "tenancies"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "uploads_by_owner" ON "uploads" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "uploads_to_sweep" ON "uploads" USING btree ("sweep_at") WHERE "uploads"."sweep_at" is not null;--> statement-breakpoint
CREATE VIEW "public"."live_listing_rows" AS (select "listings"."id" as "id",
(extract(epoch from "listings"."listed_at") * 1000)::bigint as "listed_at",
"listings"."lat" as "lat",
"listings"."lng" as "lng",
('x' || left(encode(sha256(convert_to("listings"."locality_family_key", 'UTF8')), 'hex'), 13))::bit(52)::bigint as "family",
('x' || left(encode(sha256(convert_to("listings"."locality_key", 'UTF8')), 'hex'), 13))::bit(52)::bigint as "locality",
"listings"."price" as "price",
"listings"."area_sqft" as "area",
coalesce("listings"."available_from", '-infinity') as "available_from",
((('lift' = any("listings"."amenities"))::int << 0) | (('parking' = any("listings"."amenities"))::int << 1) | (('gym' = any("listings"."amenities"))::int << 2) | (('power_backup' = any("listings"."amenities"))::int << 3) | (('security' = any("listings"."amenities"))::int << 4) | (('water_supply' = any("listings"."amenities"))::int << 5) | (('swimming_pool' = any("listings"."amenities"))::int << 6) | (('clubhouse' = any("listings"."amenities"))::int << 7) | (('play_area' = any("listings"."amenities"))::int << 8) | (('garden' = any("listings"."amenities"))::int << 9) | (('gas_pipeline' = any("listings"."amenities"))::int << 10) | (('air_conditioning' = any("listings"."amenities"))::int << 11) | (('wifi' = any("listings"."amenities"))::int << 12) | (('balcony' = any("listings"."amenities"))::int << 13) | (('pet_friendly' = any("listings"."amenities"))::int << 14)) as "amenities",
(coalesce(array_position('{bangalore,mumbai,delhi,chennai,hyderabad,pune,gurgaon,noida,greater_noida,faridabad,ghaziabad}'::text[], ("listings"."city_id")::text), 0) * 3 + coalesce(array_position('{rent,sale}'::text[], ("listings"."purpose")::text), 0)) as "market",
coalesce(array_position('{apartment,house,room,pg,shared_flat,plot,shop,office}'::text[], ("listings"."type")::text), 0) as "type",
coalesce(array_position('{1,2,3,4,5}'::text[], (least(coalesce("listings"."rooms", 0), 5))::text), 0) as "rooms",
coalesce(array_position('{unfurnished,semi,full}'::text[], ("listings"."furnishing")::text), 0) as "furnishing",
(((coalesce(array_position('{bangalore,mumbai,delhi,chennai,hyderabad,pune,gurgaon,noida,greater_noida,faridabad,ghaziabad}'::text[], ("listings"."city_id")::text), 0) * 3 + coalesce(array_position('{rent,sale}'::text[], ("listings"."purpose")::text), 0)) * 32 + coalesce(array_position('{apartment,house,room,pg,shared_flat,plot,shop,office}'::text[], ("listings"."type")::text), 0)) * 6 + coalesce(array_position('{1,2,3,4,5}'::text[], (least(coalesce("listings"."rooms", 0), 5))::text), 0)) as "by_kind",
((coalesce(array_position('{bangalore,mumbai,delhi,chennai,hyderabad,pune,gurgaon,noida,greater_noida,faridabad,ghaziabad}'::text[], ("listings"."city_id")::text), 0) * 3 + coalesce(array_position('{rent,sale}'::text[], ("listings"."purpose")::text), 0)) * 4500 + floor("listings"."lat" * 50)::int) as "by_band",
((coalesce(array_position('{bangalore,mumbai,delhi,chennai,hyderabad,pune,gurgaon,noida,greater_noida,faridabad,ghaziabad}'::text[], ("listings"."city_id")::text), 0) * 3 + coalesce(array_position('{rent,sale}'::text[], ("listings"."purpose")::text), 0)) * 128 + ((('gym' = any("listings"."amenities"))::int << 0) | (('swimming_pool' = any("listings"."amenities"))::int << 1) | (('clubhouse' = any("listings"."amenities"))::int << 2) | (('gas_pipeline' = any("listings"."amenities"))::int << 3) | (('air_conditioning' = any("listings"."amenities"))::int << 4) | (('wifi' = any("listings"."amenities"))::int << 5) | (('pet_friendly' = any("listings"."amenities"))::int << 6))) as "by_amenities",
(coalesce(array_position('{bangalore,mumbai,delhi,chennai,hyderabad,pune,gurgaon,noida,greater_noida,faridabad,ghaziabad}'::text[], ("listings"."city_id")::text), 0) * 3 + coalesce(array_position('{rent,sale}'::text[], ("listings"."purpose")::text), 0)) as "by_newest",
(coalesce(array_position('{bangalore,mumbai,delhi,chennai,hyderabad,pune,gurgaon,noida,greater_noida,faridabad,ghaziabad}'::text[], ("listings"."city_id")::text), 0) * 3 + coalesce(array_position('{rent,sale}'::text[], ("listings"."purpose")::text), 0)) as "by_price",
(coalesce(array_position('{bangalore,mumbai,delhi,chennai,hyderabad,pune,gurgaon,noida,greater_noida,faridabad,ghaziabad}'::text[], ("listings"."city_id")::text), 0) * 3 + coalesce(array_position('{rent,sale}'::text[], ("listings"."purpose")::text), 0)) as "by_area",
(select row_to_json(card)::text from (select "listings"."id" as "id", "listings"."purpose" as "purpose", "listings"."type" as "type", "listings"."title" as "title", "listings"."price" as "price", "listings"."area_sqft" as "areaSqft", "listings"."rooms" as "rooms", "listings"."furnishing" as "furnishing", "listings"."city_id" as "cityId", "listings"."locality" as "locality", "listings"."lat" as "lat", "listings"."lng" as "lng", "listings"."photos"[1] as "photo", to_char("listings"."verified_at" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "verifiedAt", to_char("listings"."confirmed_at" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "confirmedAt") card) as "card"
from "listings" where "listings"."status" = 'live' and "listings"."deleted_at" is null);