ALTER TABLE "check_ins" ADD COLUMN "unit_vector" "cube";--> statement-breakpoint
ALTER TABLE "check_ins" ADD COLUMN "grid_x" integer;--> statement-breakpoint
ALTER TABLE "check_ins" ADD COLUMN "grid_y" integer;--> statement-breakpoint
ALTER TABLE "check_ins" ADD COLUMN "layer" text;--> statement-breakpoint
CREATE INDEX "check_ins_unit_vector_index" ON "check_ins" USING gist ("unit_vector");--> statement-breakpoint
CREATE INDEX "check_ins_viewport_index" ON "check_ins" USING btree ("grid_x","grid_y","location_id","expires_at","layer");