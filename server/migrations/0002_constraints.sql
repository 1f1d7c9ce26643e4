ALTER TABLE "reservations" ADD CONSTRAINT "reservations_no_overlap"
  EXCLUDE USING gist ("court_id" WITH =, tstzrange("start", "end") WITH &&) WHERE ("status" = 'booked');
--> statement-breakpoint
CREATE FUNCTION list_search_terms(location_rows locations[]) RETURNS SETOF location_search_terms
LANGUAGE sql STABLE AS $$
  WITH names AS MATERIALIZED (
    SELECT location.id, split_search_words(searched_name) AS words,
      array_to_string(split_search_words(concat(location.name, location.club_name, location.city)), '') AS search_text
    FROM unnest(location_rows) AS location, unnest(ARRAY[location.name, location.club_name]) AS searched_name
    WHERE location.status = 'active' AND searched_name IS NOT NULL
  )
  SELECT DISTINCT array_to_string(words[word_index:], '')::binary_text, word_index::smallint, id, search_text::binary_text
  FROM names, generate_subscripts(words, 1) AS word_index
$$;
--> statement-breakpoint
-- Applies one statement's changes to the tables that are derived from locations.
CREATE FUNCTION update_location_indexes() RETURNS trigger LANGUAGE plpgsql SET jit = off AS $$
DECLARE
  removed_rows locations[] := '{}';
  added_rows locations[] := '{}';
BEGIN
  IF TG_OP <> 'INSERT' THEN
    removed_rows := ARRAY(SELECT old_rows::locations FROM old_rows);
  END IF;
  IF TG_OP <> 'DELETE' THEN
    added_rows := ARRAY(SELECT new_rows::locations FROM new_rows);
  END IF;

  DELETE FROM location_search_terms
  WHERE (term, word_index, location_id, search_text) IN (SELECT * FROM list_search_terms(removed_rows));
  INSERT INTO location_search_terms SELECT * FROM list_search_terms(added_rows);

  -- The zoom range and the cell size must agree with src/modules/locations/grid.ts.
  INSERT INTO location_cells AS cell (layer, zoom, x, y, location_count, sum_x, sum_y, sum_squares)
  SELECT layer, zoom, grid_x >> (21 - zoom), grid_y >> (21 - zoom),
    sum(weight), sum(weight * grid_x), sum(weight * grid_y), sum(weight * (grid_x ^ 2 + grid_y ^ 2))
  FROM (
    SELECT -1 AS weight, * FROM unnest(removed_rows)
    UNION ALL
    SELECT 1, * FROM unnest(added_rows)
  ) AS change,
    LATERAL (VALUES ('all', true), ('club', is_club), ('reservations', uses_reservations)) AS layers (layer, is_member),
    generate_series(0, 16) AS zoom
  WHERE status = 'active' AND is_member
  GROUP BY 1, 2, 3, 4
  HAVING (sum(weight), sum(weight * grid_x), sum(weight * grid_y)) <> (0, 0, 0)
  -- Concurrent statements lock the cells in the same order, so they cannot deadlock.
  ORDER BY 1, 2, 3, 4
  ON CONFLICT (layer, zoom, x, y) DO UPDATE SET
    location_count = cell.location_count + excluded.location_count,
    sum_x = cell.sum_x + excluded.sum_x,
    sum_y = cell.sum_y + excluded.sum_y,
    sum_squares = cell.sum_squares + excluded.sum_squares;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER locations_after_insert AFTER INSERT ON locations REFERENCING NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_location_indexes();
--> statement-breakpoint
CREATE TRIGGER locations_after_update AFTER UPDATE ON locations REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_location_indexes();
--> statement-breakpoint
CREATE TRIGGER locations_after_delete AFTER DELETE ON locations REFERENCING OLD TABLE AS old_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_location_indexes();
--> statement-breakpoint
-- With these copies, the map's filters and the name search read one table and can use partial indexes.
CREATE FUNCTION copy_clubs_to_locations() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE locations SET is_club = true, club_name = club.name, uses_reservations = club.uses_reservations
  FROM new_rows AS club
  WHERE locations.id = club.location_id
    AND (locations.club_name, locations.uses_reservations) IS DISTINCT FROM (club.name, club.uses_reservations);
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER clubs_after_insert AFTER INSERT ON clubs REFERENCING NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION copy_clubs_to_locations();
--> statement-breakpoint
CREATE TRIGGER clubs_after_update AFTER UPDATE ON clubs REFERENCING NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION copy_clubs_to_locations();
