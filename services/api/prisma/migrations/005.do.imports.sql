-- The offers that a complete import has read so far. They are kept here, not in the command's
-- memory, and removed when the import ends.
CREATE TABLE import_sightings (
  import_id uuid NOT NULL,
  source_id text NOT NULL,
  external_id text NOT NULL,
  import_started_at timestamptz(3) NOT NULL,
  PRIMARY KEY (import_id, source_id, external_id)
);
