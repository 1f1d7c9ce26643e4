CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"email_hash" text NOT NULL,
	"ip_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"is_sent" boolean DEFAULT false NOT NULL,
	"is_used" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "buzz_recipients" (
	"buzz_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"reply" text,
	"delivered_at" timestamp (3) with time zone,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "buzz_recipients_buzz_id_user_id_pk" PRIMARY KEY("buzz_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "buzzes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sender_id" uuid NOT NULL,
	"group_id" uuid,
	"location_id" uuid,
	"proposed_at" timestamp (3) with time zone,
	"message" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "check_ins_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "access_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"club_name" text NOT NULL,
	"role" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocked_dates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date NOT NULL,
	"court_ids" uuid[],
	"reason" text
);
--> statement-breakpoint
CREATE TABLE "club_admins" (
	"club_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"granted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "club_admins_club_id_user_id_pk" PRIMARY KEY("club_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "clubs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"location_id" uuid NOT NULL,
	"uses_reservations" boolean DEFAULT false NOT NULL,
	"slot_minutes" integer DEFAULT 60 NOT NULL,
	"time_zone" text DEFAULT 'Europe/Amsterdam' NOT NULL,
	"needs_setup" boolean DEFAULT false NOT NULL,
	CONSTRAINT "clubs_locationId_unique" UNIQUE("location_id")
);
--> statement-breakpoint
CREATE TABLE "opening_slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"weekday" integer NOT NULL,
	"start" time NOT NULL,
	"end" time NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ends" (
	"game_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"client_id" text NOT NULL,
	"team" text NOT NULL,
	"points" integer NOT NULL,
	"entered_by" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ends_game_id_index_pk" PRIMARY KEY("game_id","index"),
	CONSTRAINT "ends_points_range" CHECK ("ends"."points" BETWEEN 1 AND 6)
);
--> statement-breakpoint
CREATE TABLE "game_commands" (
	"game_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"user_id" uuid,
	CONSTRAINT "game_commands_game_id_client_id_pk" PRIMARY KEY("game_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "game_players" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"game_id" uuid NOT NULL,
	"user_id" uuid,
	"location_id" uuid,
	"team" text,
	"rating_before" integer NOT NULL,
	"rating_after" integer,
	"rated_at" timestamp (3) with time zone,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"join_revision" integer DEFAULT 0 NOT NULL,
	"is_active" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "games" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"court_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"format" text NOT NULL,
	"status" text NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"score_a" integer DEFAULT 0 NOT NULL,
	"score_b" integer DEFAULT 0 NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"started_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"is_open_lobby" boolean DEFAULT false NOT NULL,
	"is_format_chosen" boolean DEFAULT false NOT NULL,
	CONSTRAINT "games_score_range" CHECK ("games"."score_a" BETWEEN 0 AND 13 AND "games"."score_b" BETWEEN 0 AND 13)
);
--> statement-breakpoint
CREATE TABLE "leaderboard_entries" (
	"location_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"points" integer NOT NULL,
	"wins" integer NOT NULL,
	"games" integer NOT NULL,
	"reached_at" timestamp (3) with time zone NOT NULL,
	"score_total" integer DEFAULT 0 NOT NULL,
	"end_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "leaderboard_entries_location_id_user_id_pk" PRIMARY KEY("location_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "group_members_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"resource_type" text NOT NULL,
	"resource_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "courts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"location_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"label" text NOT NULL,
	"reservable" boolean DEFAULT true NOT NULL,
	"archived_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "location_cells" (
	"layer" text NOT NULL,
	"zoom" smallint NOT NULL,
	"x" integer NOT NULL,
	"y" integer NOT NULL,
	"location_count" integer NOT NULL,
	"sum_x" double precision NOT NULL,
	"sum_y" double precision NOT NULL,
	"sum_squares" double precision NOT NULL,
	CONSTRAINT "location_cells_layer_zoom_x_y_pk" PRIMARY KEY("layer","zoom","x","y")
);
--> statement-breakpoint
CREATE TABLE "location_search_terms" (
	"term" "binary_text" NOT NULL,
	"word_index" smallint NOT NULL,
	"location_id" uuid NOT NULL,
	"search_text" "binary_text" NOT NULL,
	CONSTRAINT "location_search_terms_pkey" PRIMARY KEY("term","word_index","location_id","search_text")
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"postcode" text NOT NULL,
	"city" text NOT NULL,
	"country_code" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"court_count" integer NOT NULL,
	"surface" text NOT NULL,
	"is_club" boolean NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"source_credit" text,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"club_name" text,
	"uses_reservations" boolean DEFAULT false NOT NULL,
	"unit_vector" "cube" GENERATED ALWAYS AS (cube(ARRAY[cos(radians(lat)) * cos(radians(lon)), cos(radians(lat)) * sin(radians(lon)), sin(radians(lat))])) STORED,
	"grid_x" integer GENERATED ALWAYS AS (floor((0.5 + lon / 360) * 2 ^ 24)) STORED,
	"grid_y" integer GENERATED ALWAYS AS (floor((0.5 - asinh(tan(radians(lat))) / (2 * pi())) * 2 ^ 24)) STORED
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"reservation_id" uuid NOT NULL,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notices_reservationId_unique" UNIQUE("reservation_id")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"operator_email" text NOT NULL,
	"action" text NOT NULL,
	"subject_id" text NOT NULL,
	"detail" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"file_name" text NOT NULL,
	"source_credit" text NOT NULL,
	"bytes" "bytea" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operator_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"location_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"court_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"status" text DEFAULT 'booked' NOT NULL,
	"cancelled_by" text,
	"cancellation_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sticker_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"quantity" integer NOT NULL,
	"recipient_name" text NOT NULL,
	"street" text NOT NULL,
	"house_number" text NOT NULL,
	"postcode" text NOT NULL,
	"city" text NOT NULL,
	"country_code" text NOT NULL,
	"status" text DEFAULT 'requested' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"shipped_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "stickers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"request_id" uuid,
	"court_id" uuid,
	"status" text DEFAULT 'unassigned' NOT NULL,
	CONSTRAINT "stickers_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text,
	"search_name" text GENERATED ALWAYS AS (translate(lower(regexp_replace(normalize(display_name, NFD), '[\u0300-\u036f]', '', 'g')), '-‘’', ' ''''')) STORED,
	"language" text DEFAULT 'en' NOT NULL,
	"rating" integer DEFAULT 1000 NOT NULL,
	"push_enabled" boolean DEFAULT true NOT NULL,
	"buzz_email_enabled" boolean DEFAULT true NOT NULL,
	"check_ins_friends_only" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buzz_recipients" ADD CONSTRAINT "buzz_recipients_buzz_id_buzzes_id_fk" FOREIGN KEY ("buzz_id") REFERENCES "public"."buzzes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buzz_recipients" ADD CONSTRAINT "buzz_recipients_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buzzes" ADD CONSTRAINT "buzzes_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buzzes" ADD CONSTRAINT "buzzes_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buzzes" ADD CONSTRAINT "buzzes_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_requests" ADD CONSTRAINT "access_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_requests" ADD CONSTRAINT "access_requests_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocked_dates" ADD CONSTRAINT "blocked_dates_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_admins" ADD CONSTRAINT "club_admins_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_admins" ADD CONSTRAINT "club_admins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clubs" ADD CONSTRAINT "clubs_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opening_slots" ADD CONSTRAINT "opening_slots_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_addressee_id_users_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ends" ADD CONSTRAINT "ends_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ends" ADD CONSTRAINT "ends_entered_by_users_id_fk" FOREIGN KEY ("entered_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_commands" ADD CONSTRAINT "game_commands_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_commands" ADD CONSTRAINT "game_commands_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_players" ADD CONSTRAINT "game_players_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_players" ADD CONSTRAINT "game_players_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "games" ADD CONSTRAINT "games_court_id_courts_id_fk" FOREIGN KEY ("court_id") REFERENCES "public"."courts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "games" ADD CONSTRAINT "games_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "games" ADD CONSTRAINT "games_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leaderboard_entries" ADD CONSTRAINT "leaderboard_entries_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leaderboard_entries" ADD CONSTRAINT "leaderboard_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courts" ADD CONSTRAINT "courts_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_reservation_id_reservations_id_fk" FOREIGN KEY ("reservation_id") REFERENCES "public"."reservations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_court_id_courts_id_fk" FOREIGN KEY ("court_id") REFERENCES "public"."courts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sticker_requests" ADD CONSTRAINT "sticker_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stickers" ADD CONSTRAINT "stickers_request_id_sticker_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."sticker_requests"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stickers" ADD CONSTRAINT "stickers_court_id_courts_id_fk" FOREIGN KEY ("court_id") REFERENCES "public"."courts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_hash_created_at_index" ON "sign_in_codes" USING btree ("email_hash","created_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_ip_hash_created_at_index" ON "sign_in_codes" USING btree ("ip_hash","created_at");--> statement-breakpoint
CREATE INDEX "buzz_recipients_user_id_created_at_buzz_id_index" ON "buzz_recipients" USING btree ("user_id","created_at","buzz_id");--> statement-breakpoint
CREATE INDEX "buzz_recipients_unread_index" ON "buzz_recipients" USING btree ("user_id") WHERE read_at IS NULL;--> statement-breakpoint
CREATE INDEX "buzzes_sender_id_created_at_id_index" ON "buzzes" USING btree ("sender_id","created_at","id");--> statement-breakpoint
CREATE INDEX "buzzes_group_id_index" ON "buzzes" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "check_ins_location_id_expires_at_index" ON "check_ins" USING btree ("location_id","expires_at");--> statement-breakpoint
CREATE INDEX "access_requests_user_id_index" ON "access_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "access_requests_status_created_at_index" ON "access_requests" USING btree ("status","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "access_requests_user_id_location_id_index" ON "access_requests" USING btree ("user_id","location_id") WHERE "access_requests"."status" = 'open';--> statement-breakpoint
CREATE INDEX "blocked_dates_club_id_last_date_index" ON "blocked_dates" USING btree ("club_id","last_date");--> statement-breakpoint
CREATE INDEX "club_admins_user_id_index" ON "club_admins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "opening_slots_club_id_index" ON "opening_slots" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "friendships_requester_id_index" ON "friendships" USING btree ("requester_id");--> statement-breakpoint
CREATE INDEX "friendships_addressee_id_index" ON "friendships" USING btree ("addressee_id");--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_pair_index" ON "friendships" USING btree (least(requester_id, addressee_id),greatest(requester_id, addressee_id));--> statement-breakpoint
CREATE INDEX "ends_entered_by_index" ON "ends" USING btree ("entered_by");--> statement-breakpoint
CREATE INDEX "game_commands_user_id_client_id_index" ON "game_commands" USING btree ("user_id","client_id");--> statement-breakpoint
CREATE INDEX "game_players_game_id_index" ON "game_players" USING btree ("game_id");--> statement-breakpoint
CREATE INDEX "game_players_user_id_joined_at_game_id_index" ON "game_players" USING btree ("user_id","joined_at","game_id");--> statement-breakpoint
CREATE INDEX "game_players_history_by_location" ON "game_players" USING btree ("user_id","location_id","joined_at","game_id");--> statement-breakpoint
CREATE INDEX "game_players_user_id_rated_at_rating_after_index" ON "game_players" USING btree ("user_id","rated_at","rating_after");--> statement-breakpoint
CREATE UNIQUE INDEX "game_players_one_active_game" ON "game_players" USING btree ("user_id") WHERE "game_players"."is_active";--> statement-breakpoint
CREATE UNIQUE INDEX "games_one_lobby_per_court" ON "games" USING btree ("court_id") WHERE "games"."is_open_lobby";--> statement-breakpoint
CREATE INDEX "games_location_id_index" ON "games" USING btree ("location_id") WHERE "games"."status" = 'lobby';--> statement-breakpoint
CREATE INDEX "games_created_by_index" ON "games" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "leaderboard_entries_user_id_index" ON "leaderboard_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "leaderboard_entries_ranking" ON "leaderboard_entries" USING btree ("location_id","points" DESC NULLS FIRST,"wins" DESC NULLS FIRST,"reached_at","user_id");--> statement-breakpoint
CREATE INDEX "group_members_user_id_index" ON "group_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "groups_owner_id_index" ON "groups" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "courts_location_id_number_index" ON "courts" USING btree ("location_id","number");--> statement-breakpoint
CREATE INDEX "locations_created_by_created_at_index" ON "locations" USING btree ("created_by","created_at");--> statement-breakpoint
CREATE INDEX "locations_grid_x_grid_y_index" ON "locations" USING btree ("grid_x","grid_y");--> statement-breakpoint
CREATE INDEX "locations_nearby_index" ON "locations" USING gist ("unit_vector") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "locations_nearby_club_index" ON "locations" USING gist ("unit_vector") WHERE status = 'active' AND is_club;--> statement-breakpoint
CREATE INDEX "locations_nearby_reservations_index" ON "locations" USING gist ("unit_vector") WHERE status = 'active' AND uses_reservations;--> statement-breakpoint
CREATE INDEX "notices_user_id_created_at_index" ON "notices" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "push_tokens_value_index" ON "push_tokens" USING btree ("value");--> statement-breakpoint
CREATE INDEX "reports_user_id_index" ON "reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reports_resolved_at_created_at_index" ON "reports" USING btree ("resolved_at","created_at");--> statement-breakpoint
CREATE INDEX "reservations_user_id_start_index" ON "reservations" USING btree ("user_id","start");--> statement-breakpoint
CREATE INDEX "reservations_court_id_start_index" ON "reservations" USING btree ("court_id","start");--> statement-breakpoint
CREATE INDEX "sticker_requests_user_id_created_at_index" ON "sticker_requests" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "sticker_requests_status_created_at_index" ON "sticker_requests" USING btree ("status","created_at");--> statement-breakpoint
CREATE INDEX "stickers_request_id_index" ON "stickers" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "stickers_court_id_index" ON "stickers" USING btree ("court_id");--> statement-breakpoint
CREATE INDEX "users_search_name_prefix_index" ON "users" USING btree (search_name COLLATE "C");--> statement-breakpoint
CREATE INDEX "users_surname_index" ON "users" USING btree (split_part(search_name, ' ', -1) COLLATE "C");--> statement-breakpoint
CREATE INDEX "users_search_name_trigram_index" ON "users" USING gin (search_name gin_trgm_ops);