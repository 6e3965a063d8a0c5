-- A row lives as long as a phone is signed in: revoking a sign-in deletes it.
CREATE TABLE sign_ins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Refresh tokens are not stored: each is an HMAC of the id and this counter.
  generation integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX sign_ins_user_id_idx ON sign_ins (user_id);
