ALTER TABLE "reservations" ADD CONSTRAINT "reservations_no_overlap"
  EXCLUDE USING gist ("court_id" WITH =, tstzrange("start", "end") WITH &&) WHERE ("status" = 'booked');
