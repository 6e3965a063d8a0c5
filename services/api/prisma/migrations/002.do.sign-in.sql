-- Each `_key` column is an HMAC under APP_SECRET, so these tables hold no phone number, network
-- address, code or token.

-- A row lives as long as a phone is signed in: revoking a sign-in deletes it.
CREATE TABLE sign_ins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A refresh token is an HMAC of the id and this counter.
  generation integer NOT NULL DEFAULT 0,
  -- Of the verify request that made the row, so that it can be repeated if its reply is lost.
  request_key text,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX sign_ins_user_id_idx ON sign_ins (user_id);
CREATE INDEX sign_ins_request_key_idx ON sign_ins (request_key);

-- One row per SMS. The budgets count these rows, and a number's latest row gives its wait and its
-- code. Deleting the row of an SMS that the gateway refused therefore undoes all three.
CREATE TABLE sms_sends (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  phone_key text NOT NULL,
  address_key text NOT NULL,
  abroad boolean NOT NULL,
  language language NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  -- The code is an HMAC of this. An SMS that repeats a code repeats its nonce.
  code_nonce uuid NOT NULL,
  code_expires_at timestamptz(3) NOT NULL,
  code_used boolean NOT NULL DEFAULT false
);
CREATE INDEX sms_sends_phone_key_idx ON sms_sends (phone_key, id);
CREATE INDEX sms_sends_address_key_idx ON sms_sends (address_key, sent_at);
CREATE INDEX sms_sends_sent_at_idx ON sms_sends (sent_at);
CREATE INDEX sms_sends_abroad_idx ON sms_sends (sent_at) WHERE abroad;

CREATE TABLE wrong_guesses (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  phone_key text NOT NULL,
  code_nonce uuid NOT NULL,
  request_key text,
  guessed_at timestamptz(3) NOT NULL
);
CREATE INDEX wrong_guesses_phone_key_idx ON wrong_guesses (phone_key, guessed_at);
