-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Accounts

-- agreed_at is NULL until the agreement is accepted. A deleted account keeps a
-- row without personal data, so that its blocks stay in force.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text CHECK (email = lower(email)),
  display_name text COLLATE "C" CHECK (display_name ~ '^[A-Za-z0-9_]{3,20}$'),
  birth_date date,
  us_confirmed boolean NOT NULL DEFAULT false,
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
  status text NOT NULL DEFAULT 'active'
    CHECK (status IN ('active', 'suspended', 'deleted')),
  suspended_until timestamptz,
  allows_direct_messages boolean NOT NULL DEFAULT true,
  shows_notification_previews boolean NOT NULL DEFAULT false,
  agreed_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK (status = 'suspended' OR suspended_until IS NULL),
  CHECK (
    CASE
      WHEN status = 'deleted' THEN num_nonnulls(email, display_name, birth_date) = 0
      WHEN agreed_at IS NULL THEN email IS NOT NULL AND display_name IS NULL
      ELSE num_nulls(email, display_name, birth_date) = 0 AND us_confirmed
    END
  )
);
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE email IS NOT NULL;
CREATE UNIQUE INDEX users_display_name_key ON users (lower(display_name));
CREATE INDEX ON users USING gin (lower(display_name) gin_trgm_ops);
CREATE INDEX ON users (id) WHERE role = 'moderator';
CREATE INDEX ON users (suspended_until) WHERE status = 'suspended';
CREATE INDEX ON users (created_at) WHERE agreed_at IS NULL;

CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- A refused sign-up, or the suspension of a deleted account.
CREATE TABLE email_restrictions (
  email_hash text PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('under_18', 'outside_us', 'suspended')),
  suspended_until timestamptz,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users,
  requested_at timestamptz NOT NULL,
  completed_at timestamptz
);
CREATE INDEX ON deletion_requests (requested_at) WHERE completed_at IS NULL;

-- Chat

CREATE TABLE rooms (
  id text PRIMARY KEY,
  title text NOT NULL,
  sort integer NOT NULL UNIQUE
);

-- revision is the one counter behind sequence numbers and message revisions.
-- pushed_revision is its value at the last push dispatch.
CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL,
  room_id text UNIQUE REFERENCES rooms,
  member_a uuid REFERENCES users,
  member_b uuid REFERENCES users,
  revision bigint NOT NULL DEFAULT 0,
  pushed_revision bigint NOT NULL DEFAULT 0,
  last_message_at timestamptz,
  UNIQUE (member_a, member_b),
  CHECK (member_a < member_b),
  CHECK (
    kind = 'room' AND room_id IS NOT NULL AND num_nonnulls(member_a, member_b) = 0
    OR kind = 'dm' AND room_id IS NULL AND num_nulls(member_a, member_b) = 0
  )
);
CREATE INDEX ON conversations (member_b);

-- A NULL uploader_id marks a discarded photo whose files await removal.
CREATE TABLE photos (
  path text PRIMARY KEY,
  uploader_id uuid REFERENCES users,
  width integer NOT NULL CHECK (width > 0),
  height integer NOT NULL CHECK (height > 0),
  is_attached boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON photos (uploader_id);
CREATE INDEX ON photos (created_at) WHERE NOT is_attached;

-- body is NULL once the content is erased. reaction_counts caches reactions.
CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations,
  sender_id uuid NOT NULL REFERENCES users,
  client_id uuid NOT NULL,
  sequence_number bigint NOT NULL,
  revision bigint NOT NULL,
  status text NOT NULL DEFAULT 'visible'
    CHECK (status IN ('visible', 'hidden', 'removed', 'deleted')),
  body text CHECK (char_length(body) <= 2000),
  photo_path text REFERENCES photos,
  reply_to_message_id uuid REFERENCES messages,
  is_sensitive boolean NOT NULL DEFAULT false,
  reaction_counts jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  removed_at timestamptz,
  UNIQUE (conversation_id, sequence_number),
  UNIQUE (sender_id, client_id),
  CHECK (revision >= sequence_number),
  CHECK (body IS NOT NULL OR status IN ('removed', 'deleted'))
);
CREATE INDEX ON messages (sender_id, created_at);
CREATE INDEX ON messages (sender_id, conversation_id, sequence_number);
CREATE UNIQUE INDEX ON messages (photo_path) WHERE photo_path IS NOT NULL;
CREATE INDEX ON messages (removed_at)
  WHERE status IN ('removed', 'deleted') AND body IS NOT NULL;
-- Short threads outnumber rooms. With their average size as its estimate, the
-- planner would read and sort a whole room to find its newest rows.
ALTER TABLE messages ALTER conversation_id SET (n_distinct = -0.001);

CREATE TABLE reactions (
  message_id uuid NOT NULL REFERENCES messages,
  user_id uuid NOT NULL REFERENCES users,
  emoji text NOT NULL
    CHECK (emoji IN ('heart', 'hug', 'thumbs_up', 'strong', 'pray')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (message_id, user_id, emoji)
);
CREATE INDEX ON reactions (user_id);

-- One row per member and conversation. next_push_at coalesces room pushes.
CREATE TABLE read_cursors (
  user_id uuid NOT NULL REFERENCES users,
  conversation_id uuid NOT NULL REFERENCES conversations,
  sequence_number bigint NOT NULL,
  next_push_at timestamptz NOT NULL DEFAULT '-infinity',
  PRIMARY KEY (user_id, conversation_id)
);
CREATE INDEX ON read_cursors (conversation_id, next_push_at);
-- As for messages: keeps the planner from scanning a room to find given members.
ALTER TABLE read_cursors ALTER conversation_id SET (n_distinct = -0.01);

-- Safety

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id, blocker_id);

CREATE DOMAIN report_reason AS text
  CHECK (VALUE IN ('harassment', 'self_harm_risk', 'spam', 'explicit', 'other'));

-- reporter_id is NULL once the reporter's account is erased.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  message_id uuid NOT NULL REFERENCES messages,
  reporter_id uuid REFERENCES users,
  reason report_reason NOT NULL,
  note text CHECK (char_length(note) <= 300),
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'dismissed', 'actioned')),
  reviewed_by uuid REFERENCES users,
  reviewed_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (message_id, reporter_id),
  CHECK ((status = 'open') = (reviewed_at IS NULL))
);
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (message_id) WHERE status = 'open';

-- The audit log, and the source of users.status and users.suspended_until.
CREATE TABLE moderation_actions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL CHECK (
    kind IN ('dismiss', 'remove', 'suspend', 'support', 'restore', 'reinstate')
  ),
  moderator_id uuid REFERENCES users,
  member_id uuid NOT NULL REFERENCES users,
  message_id uuid REFERENCES messages,
  reason report_reason,
  suspended_until timestamptz,
  created_at timestamptz NOT NULL,
  undone_at timestamptz
);
CREATE INDEX ON moderation_actions (member_id);
CREATE INDEX ON moderation_actions (message_id);

-- Unread notices; reading one deletes it.
CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  action_id bigint NOT NULL UNIQUE REFERENCES moderation_actions,
  body text CHECK (char_length(body) <= 1000)
);
CREATE INDEX ON notices (user_id);

CREATE TABLE filtered_terms (
  term text PRIMARY KEY CHECK (term <> '')
);

CREATE TABLE resources (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "group" text NOT NULL CHECK ("group" IN ('crisis', 'talk', 'specific')),
  label text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('phone', 'sms', 'link')),
  value text CHECK (value IS NOT NULL OR kind = 'link'),
  text_number text,
  text_keyword text,
  hours text,
  note text,
  sort integer NOT NULL
);

-- Notifications

-- A target without a row is enabled.
CREATE TABLE notification_preferences (
  user_id uuid NOT NULL REFERENCES users,
  target text NOT NULL,
  enabled boolean NOT NULL DEFAULT true,
  PRIMARY KEY (user_id, target)
);

CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android', 'web')),
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON push_tokens (user_id);
CREATE INDEX ON push_tokens (session_id);

-- Tables whose layout rate-limiter-flexible and the Socket.IO adapter define

CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
