-- Counts the writes to offers and sources. A writer holds this row until it commits, so versions
-- become visible in order, which timestamps and sequences do not promise.
CREATE TABLE catalogue_version (
  id boolean PRIMARY KEY DEFAULT true CHECK (id),
  version integer NOT NULL
);
INSERT INTO catalogue_version (version) VALUES (0);

-- No foreign key: the row of a deleted offer stays, to tell running servers that it is gone.
CREATE TABLE offer_versions (
  offer_id uuid PRIMARY KEY,
  added_in integer NOT NULL,
  changed_in integer NOT NULL
);
CREATE INDEX offer_versions_changed_in_offer_id_idx ON offer_versions (changed_in, offer_id);

CREATE FUNCTION advance_catalogue_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE catalogue_version SET version = version + 1;
  RETURN NULL;
END $$;

-- Before the statement, so that every writer takes this lock first and none can deadlock.
CREATE TRIGGER advance_catalogue_version BEFORE INSERT OR UPDATE OR DELETE ON offers
  FOR EACH STATEMENT EXECUTE FUNCTION advance_catalogue_version();
CREATE TRIGGER advance_catalogue_version BEFORE INSERT OR UPDATE OR DELETE ON sources
  FOR EACH STATEMENT EXECUTE FUNCTION advance_catalogue_version();

CREATE FUNCTION stamp_written_offers() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  written_in integer := (SELECT version FROM catalogue_version);
BEGIN
  INSERT INTO offer_versions (offer_id, added_in, changed_in)
  SELECT id, written_in, written_in FROM written
  ON CONFLICT (offer_id) DO UPDATE SET changed_in = written_in;
  RETURN NULL;
END $$;

CREATE TRIGGER stamp_inserted AFTER INSERT ON offers REFERENCING NEW TABLE AS written
  FOR EACH STATEMENT EXECUTE FUNCTION stamp_written_offers();
CREATE TRIGGER stamp_updated AFTER UPDATE ON offers REFERENCING NEW TABLE AS written
  FOR EACH STATEMENT EXECUTE FUNCTION stamp_written_offers();
CREATE TRIGGER stamp_deleted AFTER DELETE ON offers REFERENCING OLD TABLE AS written
  FOR EACH STATEMENT EXECUTE FUNCTION stamp_written_offers();

CREATE FUNCTION stamp_offers_of_source() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE offer_versions SET changed_in = (SELECT version FROM catalogue_version)
  WHERE offer_id IN (SELECT id FROM offers WHERE source_id = NEW.id);
  RETURN NULL;
END $$;

CREATE TRIGGER stamp_offers AFTER UPDATE OF active ON sources
  FOR EACH ROW WHEN (OLD.active <> NEW.active) EXECUTE FUNCTION stamp_offers_of_source();

-- Every score reads the user's latest likes, however many passes came after them.
CREATE INDEX swipes_likes_idx ON swipes (user_id, position) INCLUDE (offer_id) WHERE action = 'like';
