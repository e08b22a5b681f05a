CREATE TABLE `import_files` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`path` text NOT NULL,
	`bytes` integer NOT NULL,
	`enabled` integer NOT NULL,
	`imported_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `job_records` (
	`id` integer PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`kind` text NOT NULL,
	`waypoint_id` text,
	`label` text NOT NULL,
	`reason` text,
	`distance_m` real,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `job_records_job` ON `job_records` (`job_id`,`kind`);--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`state` text NOT NULL,
	`progress` real DEFAULT 0 NOT NULL,
	`added` integer DEFAULT 0 NOT NULL,
	`updated` integer DEFAULT 0 NOT NULL,
	`failed` integer DEFAULT 0 NOT NULL,
	`child_count` integer DEFAULT 0 NOT NULL,
	`error` text,
	`summary` text,
	`bounds` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `listing_logs` (
	`id` integer PRIMARY KEY NOT NULL,
	`waypoint_id` text NOT NULL,
	`remote_id` text,
	`type` text NOT NULL,
	`raw_type` text NOT NULL,
	`date` text,
	`author` text NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`waypoint_id`) REFERENCES `waypoints`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `listing_logs_waypoint` ON `listing_logs` (`waypoint_id`,`date`);--> statement-breakpoint
CREATE TABLE `waypoint_details` (
	`waypoint_id` text PRIMARY KEY NOT NULL,
	`raw_type` text,
	`url` text,
	`attribution` text,
	`time_zone` text,
	`requires_password` integer DEFAULT false NOT NULL,
	`hint` text DEFAULT '' NOT NULL,
	`note` text,
	`is_note_edited_by_user` integer DEFAULT false NOT NULL,
	`attributes` text DEFAULT '[]' NOT NULL,
	`is_short_description_html` integer DEFAULT false NOT NULL,
	`is_description_html` integer DEFAULT false NOT NULL,
	`short_description` text DEFAULT '' NOT NULL,
	`description` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`waypoint_id`) REFERENCES `waypoints`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `list_memberships` (
	`list_id` text NOT NULL,
	`waypoint_id` text NOT NULL,
	PRIMARY KEY(`list_id`, `waypoint_id`),
	FOREIGN KEY (`list_id`) REFERENCES `user_lists`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`waypoint_id`) REFERENCES `waypoints`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `list_memberships_waypoint` ON `list_memberships` (`waypoint_id`);--> statement-breakpoint
CREATE TABLE `user_lists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`system` integer DEFAULT false NOT NULL,
	`order` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `logs` (
	`id` text PRIMARY KEY NOT NULL,
	`waypoint_id` text NOT NULL,
	`type` text NOT NULL,
	`date` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`text` text NOT NULL,
	`favourite` integer DEFAULT false NOT NULL,
	`status` text NOT NULL,
	`remote_id` text,
	`error` text,
	`exported_at` integer,
	FOREIGN KEY (`waypoint_id`) REFERENCES `waypoints`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `logs_waypoint` ON `logs` (`waypoint_id`);--> statement-breakpoint
CREATE INDEX `logs_status` ON `logs` (`status`,`date`);--> statement-breakpoint
CREATE TABLE `stored_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `target` (
	`id` integer PRIMARY KEY NOT NULL,
	`waypoint_id` text NOT NULL,
	FOREIGN KEY (`waypoint_id`) REFERENCES `waypoints`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "target_single_row" CHECK(id = 1)
);
--> statement-breakpoint
CREATE TABLE `waypoints` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`code` text NOT NULL,
	`source_id` text,
	`parent_id` text,
	`parent_code` text,
	`name` text NOT NULL,
	`lat` real,
	`lon` real,
	`corrected_lat` real,
	`corrected_lon` real,
	`type` text NOT NULL,
	`type_image` text NOT NULL,
	`size` text,
	`difficulty` real,
	`terrain` real,
	`status` text DEFAULT 'active' NOT NULL,
	`owner` text,
	`hidden_date` text,
	`favourite_points` integer,
	`attribute_keys` text DEFAULT '' NOT NULL,
	`recent_logs` text DEFAULT '' NOT NULL,
	`found` integer DEFAULT false NOT NULL,
	`is_found_by_log` integer DEFAULT false NOT NULL,
	`did_not_find` integer DEFAULT false NOT NULL,
	`pin` text DEFAULT 'default' NOT NULL,
	`custom_name` text,
	`is_corrected_by_user` integer DEFAULT false NOT NULL,
	`is_user_created` integer DEFAULT false NOT NULL,
	`display_lat` real,
	`display_lon` real,
	`unit_x` real,
	`unit_y` real,
	`unit_z` real,
	`sort_name` text NOT NULL,
	`search_text` text NOT NULL,
	`listed_at` integer,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`parent_id`) REFERENCES `waypoints`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `waypoints_code` ON `waypoints` (`code`);--> statement-breakpoint
CREATE INDEX `waypoints_parent` ON `waypoints` (`parent_id`);--> statement-breakpoint
CREATE INDEX `waypoints_position` ON `waypoints` (`display_lat`,`display_lon`);--> statement-breakpoint
CREATE INDEX `waypoints_name` ON `waypoints` (`sort_name`,`id`);