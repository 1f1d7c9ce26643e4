CREATE FUNCTION get_map_layer(location locations) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE
    WHEN location.status <> 'active' THEN NULL
    WHEN location.uses_reservations THEN 'reservations'
    WHEN location.is_club THEN 'club'
    ELSE 'all'
  END
$$;
--> statement-breakpoint
-- With these copies, the map's "playing now" filter reads only the check-ins near the queried position.
CREATE FUNCTION copy_location_to_check_in() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT unit_vector, grid_x, grid_y, get_map_layer(locations)
  INTO NEW.unit_vector, NEW.grid_x, NEW.grid_y, NEW.layer
  FROM locations WHERE id = NEW.location_id
  -- Waits for a concurrent update of the location, whose trigger cannot see this row yet.
  FOR SHARE;
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER check_ins_before_write BEFORE INSERT OR UPDATE OF location_id ON check_ins
  FOR EACH ROW EXECUTE FUNCTION copy_location_to_check_in();
--> statement-breakpoint
-- Assigning location_id fires check_ins_before_write.
CREATE FUNCTION refresh_check_ins() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE check_ins SET location_id = location_id WHERE location_id = NEW.id;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER locations_after_map_change AFTER UPDATE OF lat, lon, status, is_club, uses_reservations ON locations
  FOR EACH ROW EXECUTE FUNCTION refresh_check_ins();
--> statement-breakpoint
-- Bypasses check_ins_before_write, whose FOR SHARE can deadlock with a running instance's location update.
UPDATE check_ins
SET unit_vector = locations.unit_vector, grid_x = locations.grid_x, grid_y = locations.grid_y, layer = get_map_layer(locations)
FROM locations WHERE locations.id = location_id;
