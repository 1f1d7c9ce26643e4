CREATE SCHEMA pgboss;
CREATE TYPE pgboss.job_state AS ENUM (
    'created',
    'retry',
    'active',
    'completed',
    'cancelled',
    'failed'
);
CREATE FUNCTION pgboss.create_queue(queue_name text, options json) RETURNS void
    LANGUAGE plpgsql
    AS $_$
    DECLARE
      table_name varchar := 'j' || encode(sha224(queue_name::bytea), 'hex');
      queue_created_on timestamptz;
    BEGIN
      WITH q as (
      INSERT INTO pgboss.queue (
        name,
        policy,
        retry_limit,
        retry_delay,
        retry_backoff,
        expire_seconds,
        retention_minutes,
        dead_letter,
        partition_name
      )
      VALUES (
        queue_name,
        options->>'policy',
        (options->>'retryLimit')::int,
        (options->>'retryDelay')::int,
        (options->>'retryBackoff')::bool,
        (options->>'expireInSeconds')::int,
        (options->>'retentionMinutes')::int,
        options->>'deadLetter',
        table_name
      )
      ON CONFLICT DO NOTHING
      RETURNING created_on
      )
      SELECT created_on into queue_created_on from q;
      IF queue_created_on IS NULL THEN
        RETURN;
      END IF;
      EXECUTE format('CREATE TABLE pgboss.%I (LIKE pgboss.job INCLUDING DEFAULTS)', table_name);
      EXECUTE format('ALTER TABLE pgboss.%1$I ADD PRIMARY KEY (name, id)', table_name);
      EXECUTE format('ALTER TABLE pgboss.%1$I ADD CONSTRAINT q_fkey FOREIGN KEY (name) REFERENCES pgboss.queue (name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED', table_name);
      EXECUTE format('ALTER TABLE pgboss.%1$I ADD CONSTRAINT dlq_fkey FOREIGN KEY (dead_letter) REFERENCES pgboss.queue (name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED', table_name);
      EXECUTE format('CREATE UNIQUE INDEX %1$s_i1 ON pgboss.%1$I (name, COALESCE(singleton_key, '''')) WHERE state = ''created'' AND policy = ''short''', table_name);
      EXECUTE format('CREATE UNIQUE INDEX %1$s_i2 ON pgboss.%1$I (name, COALESCE(singleton_key, '''')) WHERE state = ''active'' AND policy = ''singleton''', table_name);
      EXECUTE format('CREATE UNIQUE INDEX %1$s_i3 ON pgboss.%1$I (name, state, COALESCE(singleton_key, '''')) WHERE state <= ''active'' AND policy = ''stately''', table_name);
      EXECUTE format('CREATE UNIQUE INDEX %1$s_i4 ON pgboss.%1$I (name, singleton_on, COALESCE(singleton_key, '''')) WHERE state <> ''cancelled'' AND singleton_on IS NOT NULL', table_name);
      EXECUTE format('CREATE INDEX %1$s_i5 ON pgboss.%1$I (name, start_after) INCLUDE (priority, created_on, id) WHERE state < ''active''', table_name);
      EXECUTE format('ALTER TABLE pgboss.%I ADD CONSTRAINT cjc CHECK (name=%L)', table_name, queue_name);
      EXECUTE format('ALTER TABLE pgboss.job ATTACH PARTITION pgboss.%I FOR VALUES IN (%L)', table_name, queue_name);
    END;
    $_$;
CREATE FUNCTION pgboss.delete_queue(queue_name text) RETURNS void
    LANGUAGE plpgsql
    AS $$
    DECLARE
      table_name varchar;
    BEGIN
      WITH deleted as (
        DELETE FROM pgboss.queue
        WHERE name = queue_name
        RETURNING partition_name
      )
      SELECT partition_name from deleted INTO table_name;
      EXECUTE format('DROP TABLE IF EXISTS pgboss.%I', table_name);
    END;
    $$;
CREATE TABLE pgboss.archive (
    id uuid NOT NULL,
    name text NOT NULL,
    priority integer NOT NULL,
    data jsonb,
    state pgboss.job_state NOT NULL,
    retry_limit integer NOT NULL,
    retry_count integer NOT NULL,
    retry_delay integer NOT NULL,
    retry_backoff boolean NOT NULL,
    start_after timestamp with time zone NOT NULL,
    started_on timestamp with time zone,
    singleton_key text,
    singleton_on timestamp without time zone,
    expire_in interval NOT NULL,
    created_on timestamp with time zone NOT NULL,
    completed_on timestamp with time zone,
    keep_until timestamp with time zone NOT NULL,
    output jsonb,
    dead_letter text,
    policy text,
    archived_on timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE pgboss.job (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    priority integer DEFAULT 0 NOT NULL,
    data jsonb,
    state pgboss.job_state DEFAULT 'created'::pgboss.job_state NOT NULL,
    retry_limit integer DEFAULT 2 NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    retry_delay integer DEFAULT 0 NOT NULL,
    retry_backoff boolean DEFAULT false NOT NULL,
    start_after timestamp with time zone DEFAULT now() NOT NULL,
    started_on timestamp with time zone,
    singleton_key text,
    singleton_on timestamp without time zone,
    expire_in interval DEFAULT '00:15:00'::interval NOT NULL,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    completed_on timestamp with time zone,
    keep_until timestamp with time zone DEFAULT (now() + '14 days'::interval) NOT NULL,
    output jsonb,
    dead_letter text,
    policy text
)
PARTITION BY LIST (name);
CREATE TABLE pgboss.j2161a0f45347779cfc4fee86d4246a95342590cf9bad44b814590a99 (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    priority integer DEFAULT 0 NOT NULL,
    data jsonb,
    state pgboss.job_state DEFAULT 'created'::pgboss.job_state NOT NULL,
    retry_limit integer DEFAULT 2 NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    retry_delay integer DEFAULT 0 NOT NULL,
    retry_backoff boolean DEFAULT false NOT NULL,
    start_after timestamp with time zone DEFAULT now() NOT NULL,
    started_on timestamp with time zone,
    singleton_key text,
    singleton_on timestamp without time zone,
    expire_in interval DEFAULT '00:15:00'::interval NOT NULL,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    completed_on timestamp with time zone,
    keep_until timestamp with time zone DEFAULT (now() + '14 days'::interval) NOT NULL,
    output jsonb,
    dead_letter text,
    policy text,
    CONSTRAINT cjc CHECK ((name = 'send-stickers-shipped-mail'::text))
);
CREATE TABLE pgboss.j3f168501ed9816b51a9f5765e0742e1eb034ab6bf72c9ae3f3a975e3 (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    priority integer DEFAULT 0 NOT NULL,
    data jsonb,
    state pgboss.job_state DEFAULT 'created'::pgboss.job_state NOT NULL,
    retry_limit integer DEFAULT 2 NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    retry_delay integer DEFAULT 0 NOT NULL,
    retry_backoff boolean DEFAULT false NOT NULL,
    start_after timestamp with time zone DEFAULT now() NOT NULL,
    started_on timestamp with time zone,
    singleton_key text,
    singleton_on timestamp without time zone,
    expire_in interval DEFAULT '00:15:00'::interval NOT NULL,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    completed_on timestamp with time zone,
    keep_until timestamp with time zone DEFAULT (now() + '14 days'::interval) NOT NULL,
    output jsonb,
    dead_letter text,
    policy text,
    CONSTRAINT cjc CHECK ((name = '__pgboss__send-it'::text))
);
CREATE TABLE pgboss.j6dd38b61a59d9edfa5c21267a6068635b4f36ec35286afb962407602 (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    priority integer DEFAULT 0 NOT NULL,
    data jsonb,
    state pgboss.job_state DEFAULT 'created'::pgboss.job_state NOT NULL,
    retry_limit integer DEFAULT 2 NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    retry_delay integer DEFAULT 0 NOT NULL,
    retry_backoff boolean DEFAULT false NOT NULL,
    start_after timestamp with time zone DEFAULT now() NOT NULL,
    started_on timestamp with time zone,
    singleton_key text,
    singleton_on timestamp without time zone,
    expire_in interval DEFAULT '00:15:00'::interval NOT NULL,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    completed_on timestamp with time zone,
    keep_until timestamp with time zone DEFAULT (now() + '14 days'::interval) NOT NULL,
    output jsonb,
    dead_letter text,
    policy text,
    CONSTRAINT cjc CHECK ((name = 'delete-expired-rows'::text))
);
CREATE TABLE pgboss.ja7b5852c3f470ae5a2edf981296221b3cda94f88a020f4265f097fcc (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    priority integer DEFAULT 0 NOT NULL,
    data jsonb,
    state pgboss.job_state DEFAULT 'created'::pgboss.job_state NOT NULL,
    retry_limit integer DEFAULT 2 NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    retry_delay integer DEFAULT 0 NOT NULL,
    retry_backoff boolean DEFAULT false NOT NULL,
    start_after timestamp with time zone DEFAULT now() NOT NULL,
    started_on timestamp with time zone,
    singleton_key text,
    singleton_on timestamp without time zone,
    expire_in interval DEFAULT '00:15:00'::interval NOT NULL,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    completed_on timestamp with time zone,
    keep_until timestamp with time zone DEFAULT (now() + '14 days'::interval) NOT NULL,
    output jsonb,
    dead_letter text,
    policy text,
    CONSTRAINT cjc CHECK ((name = 'send-reservation-mail'::text))
);
CREATE TABLE pgboss.jb8e940a32a7aa6a4ac6e36464347fdffe217f03a34ae1d0ba1107ecd (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    priority integer DEFAULT 0 NOT NULL,
    data jsonb,
    state pgboss.job_state DEFAULT 'created'::pgboss.job_state NOT NULL,
    retry_limit integer DEFAULT 2 NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    retry_delay integer DEFAULT 0 NOT NULL,
    retry_backoff boolean DEFAULT false NOT NULL,
    start_after timestamp with time zone DEFAULT now() NOT NULL,
    started_on timestamp with time zone,
    singleton_key text,
    singleton_on timestamp without time zone,
    expire_in interval DEFAULT '00:15:00'::interval NOT NULL,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    completed_on timestamp with time zone,
    keep_until timestamp with time zone DEFAULT (now() + '14 days'::interval) NOT NULL,
    output jsonb,
    dead_letter text,
    policy text,
    CONSTRAINT cjc CHECK ((name = 'queue-buzz-mails'::text))
);
CREATE TABLE pgboss.jc118459579a222743a7e34d67d03a7cb2aeca06f7f71f2fd52cc392a (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    priority integer DEFAULT 0 NOT NULL,
    data jsonb,
    state pgboss.job_state DEFAULT 'created'::pgboss.job_state NOT NULL,
    retry_limit integer DEFAULT 2 NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    retry_delay integer DEFAULT 0 NOT NULL,
    retry_backoff boolean DEFAULT false NOT NULL,
    start_after timestamp with time zone DEFAULT now() NOT NULL,
    started_on timestamp with time zone,
    singleton_key text,
    singleton_on timestamp without time zone,
    expire_in interval DEFAULT '00:15:00'::interval NOT NULL,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    completed_on timestamp with time zone,
    keep_until timestamp with time zone DEFAULT (now() + '14 days'::interval) NOT NULL,
    output jsonb,
    dead_letter text,
    policy text,
    CONSTRAINT cjc CHECK ((name = 'send-club-access-mail'::text))
);
CREATE TABLE pgboss.jc993f8e45f96929ee4d1666c90bbb95def21203d2f1987be478f8893 (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    priority integer DEFAULT 0 NOT NULL,
    data jsonb,
    state pgboss.job_state DEFAULT 'created'::pgboss.job_state NOT NULL,
    retry_limit integer DEFAULT 2 NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    retry_delay integer DEFAULT 0 NOT NULL,
    retry_backoff boolean DEFAULT false NOT NULL,
    start_after timestamp with time zone DEFAULT now() NOT NULL,
    started_on timestamp with time zone,
    singleton_key text,
    singleton_on timestamp without time zone,
    expire_in interval DEFAULT '00:15:00'::interval NOT NULL,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    completed_on timestamp with time zone,
    keep_until timestamp with time zone DEFAULT (now() + '14 days'::interval) NOT NULL,
    output jsonb,
    dead_letter text,
    policy text,
    CONSTRAINT cjc CHECK ((name = 'send-buzz-mail'::text))
);
CREATE TABLE pgboss.queue (
    name text NOT NULL,
    policy text,
    retry_limit integer,
    retry_delay integer,
    retry_backoff boolean,
    expire_seconds integer,
    retention_minutes integer,
    dead_letter text,
    partition_name text,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    updated_on timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE pgboss.schedule (
    name text NOT NULL,
    cron text NOT NULL,
    timezone text,
    data jsonb,
    options jsonb,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    updated_on timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE pgboss.subscription (
    event text NOT NULL,
    name text NOT NULL,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    updated_on timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE pgboss.version (
    version integer NOT NULL,
    maintained_on timestamp with time zone,
    cron_on timestamp with time zone,
    monitored_on timestamp with time zone
);
ALTER TABLE ONLY pgboss.job ATTACH PARTITION pgboss.j2161a0f45347779cfc4fee86d4246a95342590cf9bad44b814590a99 FOR VALUES IN ('send-stickers-shipped-mail');
ALTER TABLE ONLY pgboss.job ATTACH PARTITION pgboss.j3f168501ed9816b51a9f5765e0742e1eb034ab6bf72c9ae3f3a975e3 FOR VALUES IN ('__pgboss__send-it');
ALTER TABLE ONLY pgboss.job ATTACH PARTITION pgboss.j6dd38b61a59d9edfa5c21267a6068635b4f36ec35286afb962407602 FOR VALUES IN ('delete-expired-rows');
ALTER TABLE ONLY pgboss.job ATTACH PARTITION pgboss.ja7b5852c3f470ae5a2edf981296221b3cda94f88a020f4265f097fcc FOR VALUES IN ('send-reservation-mail');
ALTER TABLE ONLY pgboss.job ATTACH PARTITION pgboss.jb8e940a32a7aa6a4ac6e36464347fdffe217f03a34ae1d0ba1107ecd FOR VALUES IN ('queue-buzz-mails');
ALTER TABLE ONLY pgboss.job ATTACH PARTITION pgboss.jc118459579a222743a7e34d67d03a7cb2aeca06f7f71f2fd52cc392a FOR VALUES IN ('send-club-access-mail');
ALTER TABLE ONLY pgboss.job ATTACH PARTITION pgboss.jc993f8e45f96929ee4d1666c90bbb95def21203d2f1987be478f8893 FOR VALUES IN ('send-buzz-mail');
INSERT INTO pgboss.j2161a0f45347779cfc4fee86d4246a95342590cf9bad44b814590a99 (id, name, priority, data, state, retry_limit, retry_count, retry_delay, retry_backoff, start_after, started_on, singleton_key, singleton_on, expire_in, created_on, completed_on, keep_until, output, dead_letter, policy) VALUES ('061d3876-0d93-4bb7-aeb4-56f5c6b9b950', 'send-stickers-shipped-mail', 0, '{"requestId": "dcbf1347-395c-439f-a3cd-68b17bc4702e"}', 'created', 16, 0, 5, true, '2200-01-01 00:00:00+00', NULL, NULL, NULL, '00:02:00', '2027-01-10 18:09:23.07053+00', NULL, '2200-01-01 00:00:00+00', NULL, NULL, 'standard');
INSERT INTO pgboss.ja7b5852c3f470ae5a2edf981296221b3cda94f88a020f4265f097fcc (id, name, priority, data, state, retry_limit, retry_count, retry_delay, retry_backoff, start_after, started_on, singleton_key, singleton_on, expire_in, created_on, completed_on, keep_until, output, dead_letter, policy) VALUES ('b99d15c0-faca-44e3-9bf5-aa419f2df59e', 'send-reservation-mail', 0, '{"status": "booked", "reservationId": "5fc7bab6-7aeb-4064-ab31-5cbdbd35a353"}', 'created', 16, 0, 5, true, '2200-01-01 00:00:00+00', NULL, NULL, NULL, '00:02:00', '2027-01-10 18:09:23.069117+00', NULL, '2200-01-01 00:00:00+00', NULL, NULL, 'standard');
INSERT INTO pgboss.jb8e940a32a7aa6a4ac6e36464347fdffe217f03a34ae1d0ba1107ecd (id, name, priority, data, state, retry_limit, retry_count, retry_delay, retry_backoff, start_after, started_on, singleton_key, singleton_on, expire_in, created_on, completed_on, keep_until, output, dead_letter, policy) VALUES ('913c51a9-fe02-43d2-87e5-9cea43c63dc3', 'queue-buzz-mails', 0, '{"buzzId": "0e73e4fd-c0cc-4fae-ab64-ce694719d5fa"}', 'created', 16, 0, 5, true, '2200-01-01 00:00:00+00', NULL, NULL, NULL, '00:02:00', '2027-01-10 18:09:22.478372+00', NULL, '2200-01-01 00:00:00+00', NULL, NULL, 'standard');
INSERT INTO pgboss.jc118459579a222743a7e34d67d03a7cb2aeca06f7f71f2fd52cc392a (id, name, priority, data, state, retry_limit, retry_count, retry_delay, retry_backoff, start_after, started_on, singleton_key, singleton_on, expire_in, created_on, completed_on, keep_until, output, dead_letter, policy) VALUES ('2ef08b77-4599-4c64-8fb4-51bd991670a9', 'send-club-access-mail', 0, '{"userId": "32a27a99-48a1-4e3f-a8f9-09bf682bb953", "outcome": "refused", "locationId": "dfc066a6-6abf-4543-a5e4-364d9bda42c4"}', 'created', 16, 0, 5, true, '2200-01-01 00:00:00+00', NULL, NULL, NULL, '00:02:00', '2027-01-10 18:09:23.071703+00', NULL, '2200-01-01 00:00:00+00', NULL, NULL, 'standard');
INSERT INTO pgboss.queue (name, policy, retry_limit, retry_delay, retry_backoff, expire_seconds, retention_minutes, dead_letter, partition_name, created_on, updated_on) VALUES ('__pgboss__send-it', 'standard', NULL, NULL, NULL, NULL, NULL, NULL, 'j3f168501ed9816b51a9f5765e0742e1eb034ab6bf72c9ae3f3a975e3', '2027-01-10 18:09:22.137644+00', '2027-01-10 18:09:22.137644+00');
INSERT INTO pgboss.queue (name, policy, retry_limit, retry_delay, retry_backoff, expire_seconds, retention_minutes, dead_letter, partition_name, created_on, updated_on) VALUES ('send-stickers-shipped-mail', 'standard', 16, 5, true, 120, NULL, NULL, 'j2161a0f45347779cfc4fee86d4246a95342590cf9bad44b814590a99', '2027-01-10 18:09:22.176835+00', '2027-01-10 18:09:22.176835+00');
INSERT INTO pgboss.queue (name, policy, retry_limit, retry_delay, retry_backoff, expire_seconds, retention_minutes, dead_letter, partition_name, created_on, updated_on) VALUES ('send-club-access-mail', 'standard', 16, 5, true, 120, NULL, NULL, 'jc118459579a222743a7e34d67d03a7cb2aeca06f7f71f2fd52cc392a', '2027-01-10 18:09:22.207694+00', '2027-01-10 18:09:22.207694+00');
INSERT INTO pgboss.queue (name, policy, retry_limit, retry_delay, retry_backoff, expire_seconds, retention_minutes, dead_letter, partition_name, created_on, updated_on) VALUES ('send-reservation-mail', 'standard', 16, 5, true, 120, NULL, NULL, 'ja7b5852c3f470ae5a2edf981296221b3cda94f88a020f4265f097fcc', '2027-01-10 18:09:22.2288+00', '2027-01-10 18:09:22.2288+00');
INSERT INTO pgboss.queue (name, policy, retry_limit, retry_delay, retry_backoff, expire_seconds, retention_minutes, dead_letter, partition_name, created_on, updated_on) VALUES ('queue-buzz-mails', 'standard', 16, 5, true, 120, NULL, NULL, 'jb8e940a32a7aa6a4ac6e36464347fdffe217f03a34ae1d0ba1107ecd', '2027-01-10 18:09:22.249314+00', '2027-01-10 18:09:22.249314+00');
INSERT INTO pgboss.queue (name, policy, retry_limit, retry_delay, retry_backoff, expire_seconds, retention_minutes, dead_letter, partition_name, created_on, updated_on) VALUES ('send-buzz-mail', 'standard', 16, 5, true, 120, NULL, NULL, 'jc993f8e45f96929ee4d1666c90bbb95def21203d2f1987be478f8893', '2027-01-10 18:09:22.269919+00', '2027-01-10 18:09:22.269919+00');
INSERT INTO pgboss.queue (name, policy, retry_limit, retry_delay, retry_backoff, expire_seconds, retention_minutes, dead_letter, partition_name, created_on, updated_on) VALUES ('delete-expired-rows', 'standard', 16, 5, true, 120, NULL, NULL, 'j6dd38b61a59d9edfa5c21267a6068635b4f36ec35286afb962407602', '2027-01-10 18:09:22.289804+00', '2027-01-10 18:09:22.289804+00');
INSERT INTO pgboss.schedule (name, cron, timezone, data, options, created_on, updated_on) VALUES ('delete-expired-rows', '*/5 * * * *', 'UTC', NULL, '{}', '2027-01-10 18:09:22.339228+00', '2027-01-10 18:09:22.339228+00');
INSERT INTO pgboss.version (version, maintained_on, cron_on, monitored_on) VALUES (24, NULL, '2027-01-10 18:09:22.176518+00', NULL);
ALTER TABLE ONLY pgboss.archive
    ADD CONSTRAINT archive_pkey PRIMARY KEY (name, id);
ALTER TABLE ONLY pgboss.job
    ADD CONSTRAINT job_pkey PRIMARY KEY (name, id);
ALTER TABLE ONLY pgboss.j2161a0f45347779cfc4fee86d4246a95342590cf9bad44b814590a99
    ADD CONSTRAINT j2161a0f45347779cfc4fee86d4246a95342590cf9bad44b814590a99_pkey PRIMARY KEY (name, id);
ALTER TABLE ONLY pgboss.j3f168501ed9816b51a9f5765e0742e1eb034ab6bf72c9ae3f3a975e3
    ADD CONSTRAINT j3f168501ed9816b51a9f5765e0742e1eb034ab6bf72c9ae3f3a975e3_pkey PRIMARY KEY (name, id);
ALTER TABLE ONLY pgboss.j6dd38b61a59d9edfa5c21267a6068635b4f36ec35286afb962407602
    ADD CONSTRAINT j6dd38b61a59d9edfa5c21267a6068635b4f36ec35286afb962407602_pkey PRIMARY KEY (name, id);
ALTER TABLE ONLY pgboss.ja7b5852c3f470ae5a2edf981296221b3cda94f88a020f4265f097fcc
    ADD CONSTRAINT ja7b5852c3f470ae5a2edf981296221b3cda94f88a020f4265f097fcc_pkey PRIMARY KEY (name, id);
ALTER TABLE ONLY pgboss.jb8e940a32a7aa6a4ac6e36464347fdffe217f03a34ae1d0ba1107ecd
    ADD CONSTRAINT jb8e940a32a7aa6a4ac6e36464347fdffe217f03a34ae1d0ba1107ecd_pkey PRIMARY KEY (name, id);
ALTER TABLE ONLY pgboss.jc118459579a222743a7e34d67d03a7cb2aeca06f7f71f2fd52cc392a
    ADD CONSTRAINT jc118459579a222743a7e34d67d03a7cb2aeca06f7f71f2fd52cc392a_pkey PRIMARY KEY (name, id);
ALTER TABLE ONLY pgboss.jc993f8e45f96929ee4d1666c90bbb95def21203d2f1987be478f8893
    ADD CONSTRAINT jc993f8e45f96929ee4d1666c90bbb95def21203d2f1987be478f8893_pkey PRIMARY KEY (name, id);
ALTER TABLE ONLY pgboss.queue
    ADD CONSTRAINT queue_pkey PRIMARY KEY (name);
ALTER TABLE ONLY pgboss.schedule
    ADD CONSTRAINT schedule_pkey PRIMARY KEY (name);
ALTER TABLE ONLY pgboss.subscription
    ADD CONSTRAINT subscription_pkey PRIMARY KEY (event, name);
ALTER TABLE ONLY pgboss.version
    ADD CONSTRAINT version_pkey PRIMARY KEY (version);
CREATE INDEX archive_i1 ON pgboss.archive USING btree (archived_on);
CREATE UNIQUE INDEX j2161a0f45347779cfc4fee86d4246a95342590cf9bad44b814590a99_i1 ON pgboss.j2161a0f45347779cfc4fee86d4246a95342590cf9bad44b814590a99 USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'created'::pgboss.job_state) AND (policy = 'short'::text));
CREATE UNIQUE INDEX j2161a0f45347779cfc4fee86d4246a95342590cf9bad44b814590a99_i2 ON pgboss.j2161a0f45347779cfc4fee86d4246a95342590cf9bad44b814590a99 USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'active'::pgboss.job_state) AND (policy = 'singleton'::text));
CREATE UNIQUE INDEX j2161a0f45347779cfc4fee86d4246a95342590cf9bad44b814590a99_i3 ON pgboss.j2161a0f45347779cfc4fee86d4246a95342590cf9bad44b814590a99 USING btree (name, state, COALESCE(singleton_key, ''::text)) WHERE ((state <= 'active'::pgboss.job_state) AND (policy = 'stately'::text));
CREATE UNIQUE INDEX j2161a0f45347779cfc4fee86d4246a95342590cf9bad44b814590a99_i4 ON pgboss.j2161a0f45347779cfc4fee86d4246a95342590cf9bad44b814590a99 USING btree (name, singleton_on, COALESCE(singleton_key, ''::text)) WHERE ((state <> 'cancelled'::pgboss.job_state) AND (singleton_on IS NOT NULL));
CREATE INDEX j2161a0f45347779cfc4fee86d4246a95342590cf9bad44b814590a99_i5 ON pgboss.j2161a0f45347779cfc4fee86d4246a95342590cf9bad44b814590a99 USING btree (name, start_after) INCLUDE (priority, created_on, id) WHERE (state < 'active'::pgboss.job_state);
CREATE UNIQUE INDEX j3f168501ed9816b51a9f5765e0742e1eb034ab6bf72c9ae3f3a975e3_i1 ON pgboss.j3f168501ed9816b51a9f5765e0742e1eb034ab6bf72c9ae3f3a975e3 USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'created'::pgboss.job_state) AND (policy = 'short'::text));
CREATE UNIQUE INDEX j3f168501ed9816b51a9f5765e0742e1eb034ab6bf72c9ae3f3a975e3_i2 ON pgboss.j3f168501ed9816b51a9f5765e0742e1eb034ab6bf72c9ae3f3a975e3 USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'active'::pgboss.job_state) AND (policy = 'singleton'::text));
CREATE UNIQUE INDEX j3f168501ed9816b51a9f5765e0742e1eb034ab6bf72c9ae3f3a975e3_i3 ON pgboss.j3f168501ed9816b51a9f5765e0742e1eb034ab6bf72c9ae3f3a975e3 USING btree (name, state, COALESCE(singleton_key, ''::text)) WHERE ((state <= 'active'::pgboss.job_state) AND (policy = 'stately'::text));
CREATE UNIQUE INDEX j3f168501ed9816b51a9f5765e0742e1eb034ab6bf72c9ae3f3a975e3_i4 ON pgboss.j3f168501ed9816b51a9f5765e0742e1eb034ab6bf72c9ae3f3a975e3 USING btree (name, singleton_on, COALESCE(singleton_key, ''::text)) WHERE ((state <> 'cancelled'::pgboss.job_state) AND (singleton_on IS NOT NULL));
CREATE INDEX j3f168501ed9816b51a9f5765e0742e1eb034ab6bf72c9ae3f3a975e3_i5 ON pgboss.j3f168501ed9816b51a9f5765e0742e1eb034ab6bf72c9ae3f3a975e3 USING btree (name, start_after) INCLUDE (priority, created_on, id) WHERE (state < 'active'::pgboss.job_state);
CREATE UNIQUE INDEX j6dd38b61a59d9edfa5c21267a6068635b4f36ec35286afb962407602_i1 ON pgboss.j6dd38b61a59d9edfa5c21267a6068635b4f36ec35286afb962407602 USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'created'::pgboss.job_state) AND (policy = 'short'::text));
CREATE UNIQUE INDEX j6dd38b61a59d9edfa5c21267a6068635b4f36ec35286afb962407602_i2 ON pgboss.j6dd38b61a59d9edfa5c21267a6068635b4f36ec35286afb962407602 USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'active'::pgboss.job_state) AND (policy = 'singleton'::text));
CREATE UNIQUE INDEX j6dd38b61a59d9edfa5c21267a6068635b4f36ec35286afb962407602_i3 ON pgboss.j6dd38b61a59d9edfa5c21267a6068635b4f36ec35286afb962407602 USING btree (name, state, COALESCE(singleton_key, ''::text)) WHERE ((state <= 'active'::pgboss.job_state) AND (policy = 'stately'::text));
CREATE UNIQUE INDEX j6dd38b61a59d9edfa5c21267a6068635b4f36ec35286afb962407602_i4 ON pgboss.j6dd38b61a59d9edfa5c21267a6068635b4f36ec35286afb962407602 USING btree (name, singleton_on, COALESCE(singleton_key, ''::text)) WHERE ((state <> 'cancelled'::pgboss.job_state) AND (singleton_on IS NOT NULL));
CREATE INDEX j6dd38b61a59d9edfa5c21267a6068635b4f36ec35286afb962407602_i5 ON pgboss.j6dd38b61a59d9edfa5c21267a6068635b4f36ec35286afb962407602 USING btree (name, start_after) INCLUDE (priority, created_on, id) WHERE (state < 'active'::pgboss.job_state);
CREATE UNIQUE INDEX ja7b5852c3f470ae5a2edf981296221b3cda94f88a020f4265f097fcc_i1 ON pgboss.ja7b5852c3f470ae5a2edf981296221b3cda94f88a020f4265f097fcc USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'created'::pgboss.job_state) AND (policy = 'short'::text));
CREATE UNIQUE INDEX ja7b5852c3f470ae5a2edf981296221b3cda94f88a020f4265f097fcc_i2 ON pgboss.ja7b5852c3f470ae5a2edf981296221b3cda94f88a020f4265f097fcc USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'active'::pgboss.job_state) AND (policy = 'singleton'::text));
CREATE UNIQUE INDEX ja7b5852c3f470ae5a2edf981296221b3cda94f88a020f4265f097fcc_i3 ON pgboss.ja7b5852c3f470ae5a2edf981296221b3cda94f88a020f4265f097fcc USING btree (name, state, COALESCE(singleton_key, ''::text)) WHERE ((state <= 'active'::pgboss.job_state) AND (policy = 'stately'::text));
CREATE UNIQUE INDEX ja7b5852c3f470ae5a2edf981296221b3cda94f88a020f4265f097fcc_i4 ON pgboss.ja7b5852c3f470ae5a2edf981296221b3cda94f88a020f4265f097fcc USING btree (name, singleton_on, COALESCE(singleton_key, ''::text)) WHERE ((state <> 'cancelled'::pgboss.job_state) AND (singleton_on IS NOT NULL));
CREATE INDEX ja7b5852c3f470ae5a2edf981296221b3cda94f88a020f4265f097fcc_i5 ON pgboss.ja7b5852c3f470ae5a2edf981296221b3cda94f88a020f4265f097fcc USING btree (name, start_after) INCLUDE (priority, created_on, id) WHERE (state < 'active'::pgboss.job_state);
CREATE UNIQUE INDEX jb8e940a32a7aa6a4ac6e36464347fdffe217f03a34ae1d0ba1107ecd_i1 ON pgboss.jb8e940a32a7aa6a4ac6e36464347fdffe217f03a34ae1d0ba1107ecd USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'created'::pgboss.job_state) AND (policy = 'short'::text));
CREATE UNIQUE INDEX jb8e940a32a7aa6a4ac6e36464347fdffe217f03a34ae1d0ba1107ecd_i2 ON pgboss.jb8e940a32a7aa6a4ac6e36464347fdffe217f03a34ae1d0ba1107ecd USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'active'::pgboss.job_state) AND (policy = 'singleton'::text));
CREATE UNIQUE INDEX jb8e940a32a7aa6a4ac6e36464347fdffe217f03a34ae1d0ba1107ecd_i3 ON pgboss.jb8e940a32a7aa6a4ac6e36464347fdffe217f03a34ae1d0ba1107ecd USING btree (name, state, COALESCE(singleton_key, ''::text)) WHERE ((state <= 'active'::pgboss.job_state) AND (policy = 'stately'::text));
CREATE UNIQUE INDEX jb8e940a32a7aa6a4ac6e36464347fdffe217f03a34ae1d0ba1107ecd_i4 ON pgboss.jb8e940a32a7aa6a4ac6e36464347fdffe217f03a34ae1d0ba1107ecd USING btree (name, singleton_on, COALESCE(singleton_key, ''::text)) WHERE ((state <> 'cancelled'::pgboss.job_state) AND (singleton_on IS NOT NULL));
CREATE INDEX jb8e940a32a7aa6a4ac6e36464347fdffe217f03a34ae1d0ba1107ecd_i5 ON pgboss.jb8e940a32a7aa6a4ac6e36464347fdffe217f03a34ae1d0ba1107ecd USING btree (name, start_after) INCLUDE (priority, created_on, id) WHERE (state < 'active'::pgboss.job_state);
CREATE UNIQUE INDEX jc118459579a222743a7e34d67d03a7cb2aeca06f7f71f2fd52cc392a_i1 ON pgboss.jc118459579a222743a7e34d67d03a7cb2aeca06f7f71f2fd52cc392a USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'created'::pgboss.job_state) AND (policy = 'short'::text));
CREATE UNIQUE INDEX jc118459579a222743a7e34d67d03a7cb2aeca06f7f71f2fd52cc392a_i2 ON pgboss.jc118459579a222743a7e34d67d03a7cb2aeca06f7f71f2fd52cc392a USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'active'::pgboss.job_state) AND (policy = 'singleton'::text));
CREATE UNIQUE INDEX jc118459579a222743a7e34d67d03a7cb2aeca06f7f71f2fd52cc392a_i3 ON pgboss.jc118459579a222743a7e34d67d03a7cb2aeca06f7f71f2fd52cc392a USING btree (name, state, COALESCE(singleton_key, ''::text)) WHERE ((state <= 'active'::pgboss.job_state) AND (policy = 'stately'::text));
CREATE UNIQUE INDEX jc118459579a222743a7e34d67d03a7cb2aeca06f7f71f2fd52cc392a_i4 ON pgboss.jc118459579a222743a7e34d67d03a7cb2aeca06f7f71f2fd52cc392a USING btree (name, singleton_on, COALESCE(singleton_key, ''::text)) WHERE ((state <> 'cancelled'::pgboss.job_state) AND (singleton_on IS NOT NULL));
CREATE INDEX jc118459579a222743a7e34d67d03a7cb2aeca06f7f71f2fd52cc392a_i5 ON pgboss.jc118459579a222743a7e34d67d03a7cb2aeca06f7f71f2fd52cc392a USING btree (name, start_after) INCLUDE (priority, created_on, id) WHERE (state < 'active'::pgboss.job_state);
CREATE UNIQUE INDEX jc993f8e45f96929ee4d1666c90bbb95def21203d2f1987be478f8893_i1 ON pgboss.jc993f8e45f96929ee4d1666c90bbb95def21203d2f1987be478f8893 USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'created'::pgboss.job_state) AND (policy = 'short'::text));
CREATE UNIQUE INDEX jc993f8e45f96929ee4d1666c90bbb95def21203d2f1987be478f8893_i2 ON pgboss.jc993f8e45f96929ee4d1666c90bbb95def21203d2f1987be478f8893 USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'active'::pgboss.job_state) AND (policy = 'singleton'::text));
CREATE UNIQUE INDEX jc993f8e45f96929ee4d1666c90bbb95def21203d2f1987be478f8893_i3 ON pgboss.jc993f8e45f96929ee4d1666c90bbb95def21203d2f1987be478f8893 USING btree (name, state, COALESCE(singleton_key, ''::text)) WHERE ((state <= 'active'::pgboss.job_state) AND (policy = 'stately'::text));
CREATE UNIQUE INDEX jc993f8e45f96929ee4d1666c90bbb95def21203d2f1987be478f8893_i4 ON pgboss.jc993f8e45f96929ee4d1666c90bbb95def21203d2f1987be478f8893 USING btree (name, singleton_on, COALESCE(singleton_key, ''::text)) WHERE ((state <> 'cancelled'::pgboss.job_state) AND (singleton_on IS NOT NULL));
CREATE INDEX jc993f8e45f96929ee4d1666c90bbb95def21203d2f1987be478f8893_i5 ON pgboss.jc993f8e45f96929ee4d1666c90bbb95def21203d2f1987be478f8893 USING btree (name, start_after) INCLUDE (priority, created_on, id) WHERE (state < 'active'::pgboss.job_state);
ALTER INDEX pgboss.job_pkey ATTACH PARTITION pgboss.j2161a0f45347779cfc4fee86d4246a95342590cf9bad44b814590a99_pkey;
ALTER INDEX pgboss.job_pkey ATTACH PARTITION pgboss.j3f168501ed9816b51a9f5765e0742e1eb034ab6bf72c9ae3f3a975e3_pkey;
ALTER INDEX pgboss.job_pkey ATTACH PARTITION pgboss.j6dd38b61a59d9edfa5c21267a6068635b4f36ec35286afb962407602_pkey;
ALTER INDEX pgboss.job_pkey ATTACH PARTITION pgboss.ja7b5852c3f470ae5a2edf981296221b3cda94f88a020f4265f097fcc_pkey;
ALTER INDEX pgboss.job_pkey ATTACH PARTITION pgboss.jb8e940a32a7aa6a4ac6e36464347fdffe217f03a34ae1d0ba1107ecd_pkey;
ALTER INDEX pgboss.job_pkey ATTACH PARTITION pgboss.jc118459579a222743a7e34d67d03a7cb2aeca06f7f71f2fd52cc392a_pkey;
ALTER INDEX pgboss.job_pkey ATTACH PARTITION pgboss.jc993f8e45f96929ee4d1666c90bbb95def21203d2f1987be478f8893_pkey;
ALTER TABLE ONLY pgboss.j2161a0f45347779cfc4fee86d4246a95342590cf9bad44b814590a99
    ADD CONSTRAINT dlq_fkey FOREIGN KEY (dead_letter) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.j3f168501ed9816b51a9f5765e0742e1eb034ab6bf72c9ae3f3a975e3
    ADD CONSTRAINT dlq_fkey FOREIGN KEY (dead_letter) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.j6dd38b61a59d9edfa5c21267a6068635b4f36ec35286afb962407602
    ADD CONSTRAINT dlq_fkey FOREIGN KEY (dead_letter) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.ja7b5852c3f470ae5a2edf981296221b3cda94f88a020f4265f097fcc
    ADD CONSTRAINT dlq_fkey FOREIGN KEY (dead_letter) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.jb8e940a32a7aa6a4ac6e36464347fdffe217f03a34ae1d0ba1107ecd
    ADD CONSTRAINT dlq_fkey FOREIGN KEY (dead_letter) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.jc118459579a222743a7e34d67d03a7cb2aeca06f7f71f2fd52cc392a
    ADD CONSTRAINT dlq_fkey FOREIGN KEY (dead_letter) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.jc993f8e45f96929ee4d1666c90bbb95def21203d2f1987be478f8893
    ADD CONSTRAINT dlq_fkey FOREIGN KEY (dead_letter) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.j2161a0f45347779cfc4fee86d4246a95342590cf9bad44b814590a99
    ADD CONSTRAINT q_fkey FOREIGN KEY (name) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.j3f168501ed9816b51a9f5765e0742e1eb034ab6bf72c9ae3f3a975e3
    ADD CONSTRAINT q_fkey FOREIGN KEY (name) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.j6dd38b61a59d9edfa5c21267a6068635b4f36ec35286afb962407602
    ADD CONSTRAINT q_fkey FOREIGN KEY (name) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.ja7b5852c3f470ae5a2edf981296221b3cda94f88a020f4265f097fcc
    ADD CONSTRAINT q_fkey FOREIGN KEY (name) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.jb8e940a32a7aa6a4ac6e36464347fdffe217f03a34ae1d0ba1107ecd
    ADD CONSTRAINT q_fkey FOREIGN KEY (name) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.jc118459579a222743a7e34d67d03a7cb2aeca06f7f71f2fd52cc392a
    ADD CONSTRAINT q_fkey FOREIGN KEY (name) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.jc993f8e45f96929ee4d1666c90bbb95def21203d2f1987be478f8893
    ADD CONSTRAINT q_fkey FOREIGN KEY (name) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.queue
    ADD CONSTRAINT queue_dead_letter_fkey FOREIGN KEY (dead_letter) REFERENCES pgboss.queue(name);
ALTER TABLE ONLY pgboss.schedule
    ADD CONSTRAINT schedule_name_fkey FOREIGN KEY (name) REFERENCES pgboss.queue(name) ON DELETE CASCADE;
ALTER TABLE ONLY pgboss.subscription
    ADD CONSTRAINT subscription_name_fkey FOREIGN KEY (name) REFERENCES pgboss.queue(name) ON DELETE CASCADE;
