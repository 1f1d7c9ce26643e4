CREATE EXTENSION IF NOT EXISTS btree_gist;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS cube;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
CREATE DOMAIN binary_text AS text COLLATE "C";
--> statement-breakpoint
-- Must agree with splitSearchWords in src/modules/geocoding/searchTerms.ts.
CREATE FUNCTION split_search_words(input text) RETURNS text[] LANGUAGE sql IMMUTABLE
RETURN array_remove(regexp_split_to_array(
  lower(regexp_replace(regexp_replace(normalize(input, NFKD), '[\u0300-\u036f]', '', 'g'), '[Œœ]', 'oe', 'g') COLLATE "C"),
  '[^a-z0-9]+'), '');
