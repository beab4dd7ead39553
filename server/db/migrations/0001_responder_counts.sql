-- Keeps responder_counts equal to the number of switched-on responders per country.
-- Statement-level triggers write one row per country, however many users a statement changes.
CREATE FUNCTION update_responder_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  added_countries text[];
  removed_countries text[];
BEGIN
  IF TG_OP <> 'DELETE' THEN
    added_countries := ARRAY(SELECT responder_country FROM new_rows WHERE is_responder);
  END IF;
  IF TG_OP <> 'INSERT' THEN
    removed_countries := ARRAY(SELECT responder_country FROM old_rows WHERE is_responder);
  END IF;

  INSERT INTO responder_counts (country, count)
  SELECT country, sum(delta)
  FROM (
    SELECT unnest(added_countries) AS country, 1 AS delta
    UNION ALL
    SELECT unnest(removed_countries), -1
  ) AS changes
  WHERE country IS NOT NULL
  GROUP BY country
  HAVING sum(delta) <> 0
  -- A fixed lock order prevents deadlocks between users who swap countries.
  ORDER BY country
  ON CONFLICT (country) DO UPDATE SET count = responder_counts.count + excluded.count;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER responder_counts_insert AFTER INSERT ON user_profiles
REFERENCING NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_responder_counts();
--> statement-breakpoint
CREATE TRIGGER responder_counts_update AFTER UPDATE ON user_profiles
REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_responder_counts();
--> statement-breakpoint
CREATE TRIGGER responder_counts_delete AFTER DELETE ON user_profiles
REFERENCING OLD TABLE AS old_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_responder_counts();
