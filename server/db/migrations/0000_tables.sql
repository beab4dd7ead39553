CREATE TABLE "responder_counts" (
	"country" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"first_name" text,
	"is_responder" boolean DEFAULT false NOT NULL,
	"responder_country" text,
	"alert_radius_km" integer DEFAULT 3 NOT NULL,
	"test_number" text,
	"country_override" text,
	"push_endpoint" text,
	"push_session_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "user_profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "aeds" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "aeds_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"source" text NOT NULL,
	"name" text,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"location_description" text,
	"opening_hours" text,
	"imported_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "open_streams" (
	"id" uuid PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"sequence_number" bigserial NOT NULL
);
--> statement-breakpoint
CREATE TABLE "test_groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"join_code" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "test_groups_owner_id_unique" UNIQUE("owner_id"),
	CONSTRAINT "test_groups_join_code_unique" UNIQUE("join_code")
);
--> statement-breakpoint
CREATE TABLE "test_memberships" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"joined_at" timestamp with time zone NOT NULL,
	CONSTRAINT "test_memberships_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "incident_tombstones" (
	"reporter_id" uuid NOT NULL,
	"incident_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "incident_tombstones_reporter_id_incident_id_pk" PRIMARY KEY("reporter_id","incident_id")
);
--> statement-breakpoint
CREATE TABLE "incidents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reporter_id" uuid NOT NULL,
	"is_test" boolean NOT NULL,
	"group_id" uuid,
	"audience_countries" text[] DEFAULT '{}' NOT NULL,
	"asked_count" integer DEFAULT 0 NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"accuracy_m" double precision,
	"fix_age_ms" integer DEFAULT 0 NOT NULL,
	"delay_ms" integer DEFAULT 0 NOT NULL,
	"note" text,
	"country" text,
	"dialed_number" text NOT NULL,
	"sms_status" text NOT NULL,
	"sms_route" text DEFAULT 'none' NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	"expires_at" timestamp with time zone NOT NULL,
	"purge_at" timestamp with time zone NOT NULL,
	CONSTRAINT "incidents_status" CHECK (status in ('active', 'cancelled', 'closed', 'expired')),
	CONSTRAINT "incidents_only_tests_have_group" CHECK (is_test = (group_id is not null))
);
--> statement-breakpoint
CREATE TABLE "response_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"incident_id" uuid NOT NULL,
	"responder_id" uuid NOT NULL,
	"status" text NOT NULL,
	"is_active" boolean DEFAULT false NOT NULL,
	"acceptance_index" integer,
	"responder_lat" double precision,
	"responder_lon" double precision,
	"distance_m" integer,
	"answered_at" timestamp with time zone NOT NULL,
	"arrived_at" timestamp with time zone,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "response_requests_status" CHECK (status in ('accepted', 'arrived', 'declined', 'withdrawn')),
	CONSTRAINT "response_requests_active_status" CHECK (not is_active or status in ('accepted', 'arrived'))
);
--> statement-breakpoint
CREATE TABLE "false_alarm_reports" (
	"incident_id" uuid NOT NULL,
	"responder_id" uuid NOT NULL,
	"accused_id" uuid,
	"incident_created_at" timestamp with time zone NOT NULL,
	"purge_at" timestamp with time zone NOT NULL,
	CONSTRAINT "false_alarm_reports_incident_id_responder_id_pk" PRIMARY KEY("incident_id","responder_id")
);
--> statement-breakpoint
CREATE TABLE "suspensions" (
	"email_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "task_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"next_run_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_user_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."user_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "open_streams" ADD CONSTRAINT "open_streams_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_groups" ADD CONSTRAINT "test_groups_owner_id_user_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."user_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_memberships" ADD CONSTRAINT "test_memberships_group_id_test_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."test_groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_memberships" ADD CONSTRAINT "test_memberships_user_id_user_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."user_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incident_tombstones" ADD CONSTRAINT "incident_tombstones_reporter_id_user_profiles_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."user_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_reporter_id_user_profiles_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."user_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_group_id_test_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."test_groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "response_requests" ADD CONSTRAINT "response_requests_incident_id_incidents_id_fk" FOREIGN KEY ("incident_id") REFERENCES "public"."incidents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "response_requests" ADD CONSTRAINT "response_requests_responder_id_user_profiles_id_fk" FOREIGN KEY ("responder_id") REFERENCES "public"."user_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "false_alarm_reports" ADD CONSTRAINT "false_alarm_reports_responder_id_user_profiles_id_fk" FOREIGN KEY ("responder_id") REFERENCES "public"."user_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "false_alarm_reports" ADD CONSTRAINT "false_alarm_reports_accused_id_user_profiles_id_fk" FOREIGN KEY ("accused_id") REFERENCES "public"."user_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE UNIQUE INDEX "user_profiles_push_endpoint_index" ON "user_profiles" USING btree ("push_endpoint") WHERE push_endpoint is not null;--> statement-breakpoint
CREATE INDEX "user_profiles_responders_index" ON "user_profiles" USING btree ("responder_country","id") WHERE is_responder;--> statement-breakpoint
CREATE INDEX "aeds_position_index" ON "aeds" USING gist (point("lon", "lat"));--> statement-breakpoint
CREATE INDEX "open_streams_session_id_index" ON "open_streams" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "test_memberships_user_id_index" ON "test_memberships" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "incidents_one_active_per_mode" ON "incidents" USING btree ("reporter_id","is_test") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "incidents_active_index" ON "incidents" USING btree ("expires_at") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "incidents_reporter_id_index" ON "incidents" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "incidents_group_id_index" ON "incidents" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "incidents_purge_at_index" ON "incidents" USING btree ("purge_at");--> statement-breakpoint
CREATE UNIQUE INDEX "response_requests_one_per_responder" ON "response_requests" USING btree ("incident_id","responder_id");--> statement-breakpoint
CREATE UNIQUE INDEX "response_requests_one_active_acceptance" ON "response_requests" USING btree ("responder_id") WHERE is_active;--> statement-breakpoint
CREATE INDEX "response_requests_responder_id_index" ON "response_requests" USING btree ("responder_id");--> statement-breakpoint
CREATE INDEX "false_alarm_reports_responder_id_index" ON "false_alarm_reports" USING btree ("responder_id");--> statement-breakpoint
CREATE INDEX "false_alarm_reports_accused_id_index" ON "false_alarm_reports" USING btree ("accused_id");