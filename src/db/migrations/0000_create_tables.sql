CREATE TABLE `boards` (
	`id` text PRIMARY KEY NOT NULL,
	`ble_id` text NOT NULL,
	`model` text,
	`serial` text,
	`firmware` text,
	`battery_type` text NOT NULL,
	`battery_serial` text,
	`odometer_km` real,
	`last_connected_at_ms` integer NOT NULL,
	`last_battery_pct` integer,
	`last_mode` text,
	`nickname` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `boards_serial_unique` ON `boards` (`serial`);--> statement-breakpoint
CREATE TABLE `fired_alerts` (
	`ride_id` text NOT NULL,
	`alert_key` text NOT NULL,
	PRIMARY KEY(`ride_id`, `alert_key`),
	FOREIGN KEY (`ride_id`) REFERENCES `rides`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `rides` (
	`row_key` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`state` text NOT NULL,
	`name` text NOT NULL,
	`notes` text NOT NULL,
	`started_at_ms` integer NOT NULL,
	`ended_at_ms` integer NOT NULL,
	`utc_offset_min` integer NOT NULL,
	`pauses` text NOT NULL,
	`duration_sec` integer NOT NULL,
	`moving_sec` integer NOT NULL,
	`distance_m` real NOT NULL,
	`elev_gain_m` real NOT NULL,
	`max_speed_mps` real NOT NULL,
	`avg_speed_mps` real NOT NULL,
	`kcal` real NOT NULL,
	`start_source` text NOT NULL,
	`end_reason` text,
	`discard_reason` text,
	`thumbnail_path` text NOT NULL,
	`board_id` text,
	`board_serial` text,
	`battery_serial` text,
	`battery_type` text,
	`start_battery_pct` integer,
	`end_battery_pct` integer,
	`mode_usage` text NOT NULL,
	`has_board_motion` integer NOT NULL,
	`geoid_height_m` real,
	`health_status` text NOT NULL,
	`health_workout_id` text,
	`health_omissions` text NOT NULL,
	FOREIGN KEY (`board_id`) REFERENCES `boards`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `rides_id_unique` ON `rides` (`id`);--> statement-breakpoint
CREATE INDEX `rides_by_state_and_start` ON `rides` (`state`,`started_at_ms`,`utc_offset_min`,`distance_m`,`duration_sec`);--> statement-breakpoint
CREATE INDEX `rides_by_health_status` ON `rides` (`health_status`);--> statement-breakpoint
CREATE INDEX `rides_by_board` ON `rides` (`board_id`);--> statement-breakpoint
CREATE INDEX `rides_by_battery_serial` ON `rides` (`battery_serial`,`started_at_ms`);--> statement-breakpoint
CREATE INDEX `rides_by_board_serial` ON `rides` (`board_serial`,`started_at_ms`);--> statement-breakpoint
CREATE TABLE `track_points` (
	`ride_row_key` integer NOT NULL,
	`time_ms` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`alt_m` real,
	`speed_mps` real NOT NULL,
	`accuracy_m` real,
	PRIMARY KEY(`ride_row_key`, `time_ms`),
	FOREIGN KEY (`ride_row_key`) REFERENCES `rides`(`row_key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`units` text NOT NULL,
	`auto_start` integer NOT NULL,
	`auto_end` integer NOT NULL,
	`auto_end_min` integer NOT NULL,
	`health_on` integer NOT NULL,
	`theme` text NOT NULL,
	`haptics` integer NOT NULL,
	`rider_weight_kg` real NOT NULL,
	`has_completed_onboarding` integer NOT NULL,
	`last_export_at_ms` integer,
	`round_trip` integer NOT NULL,
	`low_battery_alert` integer NOT NULL,
	`return_range_alert` integer NOT NULL,
	`auto_end_alert` integer NOT NULL,
	`charged_alert` integer NOT NULL,
	`charged_alert_pct` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `watch_receipts` (
	`ride_id` text PRIMARY KEY NOT NULL
);
