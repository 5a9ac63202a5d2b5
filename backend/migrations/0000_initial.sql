CREATE TABLE "channel_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"follow_id" text NOT NULL,
	"supersedes_on_use" boolean NOT NULL,
	"expires_at_ms" bigint
);
--> statement-breakpoint
CREATE TABLE "crash_reports" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "crash_reports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"report" jsonb NOT NULL,
	"received_day_ms" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" text PRIMARY KEY NOT NULL,
	"push_token" text
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"id" text PRIMARY KEY NOT NULL,
	"share_id" text NOT NULL,
	"device_id" text NOT NULL,
	"state" text NOT NULL,
	"check_digits" text NOT NULL,
	"is_token_collected" boolean DEFAULT false NOT NULL,
	"created_at_ms" bigint NOT NULL,
	CONSTRAINT "follows_share_device_key" UNIQUE("share_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "pairing_codes" (
	"claim_hash" text PRIMARY KEY NOT NULL,
	"share_id" text NOT NULL,
	"is_pre_approved" boolean NOT NULL,
	"expires_at_ms" bigint NOT NULL,
	"follow_id" text,
	"device_id" text,
	"refusal" text
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_token_hash" text NOT NULL,
	"version" bigint NOT NULL,
	"status" text NOT NULL,
	"seq" bigint NOT NULL,
	"since_ms" bigint NOT NULL,
	"last_seen_ms" bigint,
	"last_order" double precision,
	"last_order_at_ms" bigint,
	"active_at_ms" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "storage_fingerprints" (
	"fingerprint" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "channel_tokens" ADD CONSTRAINT "channel_tokens_follow_id_follows_id_fk" FOREIGN KEY ("follow_id") REFERENCES "public"."follows"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairing_codes" ADD CONSTRAINT "pairing_codes_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "channel_tokens_follow_index" ON "channel_tokens" USING btree ("follow_id");--> statement-breakpoint
CREATE INDEX "follows_device_index" ON "follows" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "follows_uncollected_index" ON "follows" USING btree ("created_at_ms") WHERE not is_token_collected;--> statement-breakpoint
CREATE INDEX "pairing_codes_share_index" ON "pairing_codes" USING btree ("share_id");