CREATE TYPE notification_mode AS ENUM ('off', 'instant', 'daily');
CREATE TYPE push_platform AS ENUM ('ios', 'android');

CREATE TABLE notification_settings (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  mode notification_mode NOT NULL,
  daily_time text NOT NULL,
  timezone text NOT NULL,
  min_score integer NOT NULL CHECK (min_score BETWEEN 0 AND 100),

  -- The catalogue versions up to which new offers have had their alerts and their summary.
  alerts_version integer NOT NULL,
  summary_version integer NOT NULL,
  -- Offers added after summary_version that had an alert, and so count in no summary.
  alerted_ids uuid[] NOT NULL DEFAULT '{}',
  last_alert_at timestamptz(3),
  -- On the local day of last_alert_at.
  alerts_that_day integer NOT NULL DEFAULT 0,
  last_summary_at timestamptz(3),
  next_summary_at timestamptz(3) NOT NULL,

  failed_sends integer NOT NULL DEFAULT 0,
  retry_at timestamptz(3),
  -- While one process sends this user's pushes, the others keep off. By the database's clock.
  claimed_until timestamptz(3)
);

CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  sign_in_id uuid NOT NULL UNIQUE REFERENCES sign_ins ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  platform push_platform NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX push_tokens_user_id_idx ON push_tokens (user_id);
