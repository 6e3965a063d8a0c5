CREATE TYPE language AS ENUM ('fr', 'mg', 'en');
CREATE TYPE goal AS ENUM ('first_job', 'new_job', 'reconversion', 'missions');
CREATE TYPE contract_type AS ENUM ('cdi', 'cdd', 'mission', 'internship');
CREATE TYPE availability AS ENUM ('immediate', 'one_month', 'later');
CREATE TYPE offer_status AS ENUM ('active', 'expired');
CREATE TYPE swipe_action AS ENUM ('like', 'pass');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Emptied when the account is deleted, so that the number can sign in as a new account at once.
  phone text UNIQUE,
  language language NOT NULL,
  tutorial_done boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  CHECK ((phone IS NULL) = (deleted_at IS NOT NULL))
);

CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  goal goal NOT NULL,
  sectors text[] NOT NULL,
  skills text[] NOT NULL,
  city text NOT NULL,
  remote_ok boolean NOT NULL,
  contract_types contract_type[] NOT NULL,
  availability availability NOT NULL,
  updated_at timestamptz(3) NOT NULL
);

CREATE TABLE sources (
  id text PRIMARY KEY,
  name text NOT NULL,
  home_url text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  last_import_at timestamptz(3)
);

CREATE TABLE offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  source_id text NOT NULL REFERENCES sources,
  external_id text NOT NULL,
  title text NOT NULL,
  company text NOT NULL,
  city text,
  remote boolean NOT NULL,
  contract_type contract_type,
  sector text,
  skills text[] NOT NULL,
  description text NOT NULL,
  url text NOT NULL,
  posted_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3),
  -- 'expired' records a drop by the source. Expiry by date is worked out on every read.
  status offer_status NOT NULL DEFAULT 'active',
  ingested_at timestamptz(3) NOT NULL,
  UNIQUE (source_id, external_id)
);

CREATE TABLE swipes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  offer_id uuid NOT NULL REFERENCES offers,
  action swipe_action NOT NULL,
  -- The phone's time, which may be wrong; `position` is the order in which the server got them.
  created_at timestamptz(3) NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (user_id, offer_id)
);
CREATE INDEX swipes_user_id_position_idx ON swipes (user_id, position);

CREATE TABLE favourites (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  offer_id uuid NOT NULL REFERENCES offers,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, offer_id)
);

-- Has its one row once a production server has opened the database. A local server, which prints
-- sign-in codes, then refuses it.
CREATE TABLE production_mark (
  opened boolean PRIMARY KEY DEFAULT true CHECK (opened)
);
