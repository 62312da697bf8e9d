CREATE TABLE "devices" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "devices_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"install_hash" text NOT NULL,
	"push_channel_id" text,
	"language" text NOT NULL,
	"last_seen_at" timestamp with time zone NOT NULL,
	"after_notice" integer DEFAULT 0 NOT NULL,
	"line_ids" text[] DEFAULT '{}' NOT NULL,
	"quiet_start" smallint,
	"quiet_end" smallint,
	CONSTRAINT "devices_install_hash_unique" UNIQUE("install_hash"),
	CONSTRAINT "devices_push_channel_id_unique" UNIQUE("push_channel_id")
);
--> statement-breakpoint
CREATE TABLE "past_subscriptions" (
	"device_id" integer NOT NULL,
	"through_notice" integer NOT NULL,
	"after_notice" integer DEFAULT 0 NOT NULL,
	"line_ids" text[] DEFAULT '{}' NOT NULL,
	"quiet_start" smallint,
	"quiet_end" smallint,
	CONSTRAINT "past_subscriptions_device_id_through_notice_pk" PRIMARY KEY("device_id","through_notice")
);
--> statement-breakpoint
CREATE TABLE "seat_posts" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"posted_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "watches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"device_id" integer NOT NULL,
	"train_no" text NOT NULL,
	"date" date NOT NULL,
	"dep_station_id" text NOT NULL,
	"arr_station_id" text NOT NULL,
	"cancel_notice" boolean NOT NULL,
	"reminder_offset_min" smallint,
	"state" text NOT NULL,
	"names" jsonb NOT NULL,
	"dep_time" timestamp with time zone NOT NULL,
	"arr_time" timestamp with time zone NOT NULL,
	"expired_at" timestamp with time zone,
	CONSTRAINT "watches_boarding" UNIQUE("device_id","date","train_no","dep_station_id")
);
--> statement-breakpoint
CREATE TABLE "feed_faults" (
	"source" text PRIMARY KEY NOT NULL,
	"problem" text NOT NULL,
	"since" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feeds" (
	"source" text PRIMARY KEY NOT NULL,
	"stamp" uuid NOT NULL,
	"body" "bytea" NOT NULL,
	"header_time" double precision,
	"received_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "incidents" (
	"id" text PRIMARY KEY NOT NULL,
	"stamp" uuid NOT NULL,
	"facts" jsonb NOT NULL,
	"alert" jsonb,
	"touched_line_ids" jsonb NOT NULL,
	"revisions" jsonb NOT NULL,
	"occurred_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"ended_at" bigint
);
--> statement-breakpoint
CREATE TABLE "held_notices" (
	"incident_id" text PRIMARY KEY NOT NULL,
	"notice_id" integer NOT NULL,
	"repeated_through" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notice_log" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notice_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"collapse_key" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"kind" text,
	"text" jsonb,
	"incident_id" text,
	"line_ids" text[],
	"half_hour" smallint,
	"for_quiet_end" smallint,
	"missed_half_hour" smallint,
	"device_id" integer,
	"watch_id" text,
	"watch_state" text
);
--> statement-breakpoint
CREATE TABLE "alert_cuts" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"cuts" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "run_facts" (
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"train_no" text NOT NULL,
	"fact" jsonb NOT NULL,
	"revision" bigserial NOT NULL,
	CONSTRAINT "run_facts_kind_date_train_no_pk" PRIMARY KEY("kind","date","train_no")
);
--> statement-breakpoint
ALTER TABLE "past_subscriptions" ADD CONSTRAINT "past_subscriptions_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watches" ADD CONSTRAINT "watches_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "held_notices" ADD CONSTRAINT "held_notices_notice_id_notice_log_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notice_log"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_log" ADD CONSTRAINT "notice_log_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_last_seen" ON "devices" USING btree ("last_seen_at");--> statement-breakpoint
CREATE INDEX "devices_quiet_hours" ON "devices" USING btree ("quiet_end","quiet_start") WHERE quiet_end is not null;--> statement-breakpoint
CREATE INDEX "past_subscriptions_through" ON "past_subscriptions" USING btree ("through_notice");--> statement-breakpoint
CREATE INDEX "watches_ride" ON "watches" USING btree ("date","train_no","dep_station_id","arr_station_id") WHERE expired_at is null;--> statement-breakpoint
CREATE INDEX "watches_expiry" ON "watches" USING btree ("expired_at","arr_time");--> statement-breakpoint
CREATE INDEX "notice_log_lines" ON "notice_log" USING btree ("id") WHERE device_id is null;--> statement-breakpoint
CREATE INDEX "notice_log_device" ON "notice_log" USING btree ("device_id","id");--> statement-breakpoint
CREATE INDEX "notice_log_collapse" ON "notice_log" USING btree ("collapse_key","id");--> statement-breakpoint
CREATE INDEX "run_facts_revision" ON "run_facts" USING btree ("kind","revision");--> statement-breakpoint
CREATE VIEW "public"."subscription_periods" AS (
  select id as device_id, push_channel_id, language, line_ids, quiet_start, quiet_end,
    after_notice, 2147483647 as through_notice
  from devices
  union all
  select device_id, push_channel_id, language, past.line_ids, past.quiet_start, past.quiet_end,
    past.after_notice, through_notice
  from past_subscriptions past join devices on id = device_id
);