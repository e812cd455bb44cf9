-- Clockwise degrees from the page as uploaded. `width` and `height` stay those of the upload, while
-- the positions of fields and markups are on the rotated page.
ALTER TABLE pages ADD COLUMN rotation INTEGER NOT NULL DEFAULT 0 CHECK (rotation IN (0, 90, 180, 270));
