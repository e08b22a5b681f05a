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
CREATE TABLE `cache_variables` (
	`waypoint_id` text NOT NULL,
	`name` text NOT NULL,
	`value` text NOT NULL,
	PRIMARY KEY(`waypoint_id`, `name`),
	FOREIGN KEY (`waypoint_id`) REFERENCES `waypoints`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `list_variables` (
	`list_id` text NOT NULL,
	`name` text NOT NULL,
	`value` text NOT NULL,
	PRIMARY KEY(`list_id`, `name`),
	FOREIGN KEY (`list_id`) REFERENCES `user_lists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `waypoint_formulas` (
	`waypoint_id` text PRIMARY KEY NOT NULL,
	`formula` text NOT NULL,
	`evaluated_values` text,
	FOREIGN KEY (`waypoint_id`) REFERENCES `waypoints`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `imported_caches` (
	`waypoint_id` text NOT NULL,
	`file_name` text NOT NULL,
	`job_id` text NOT NULL,
	PRIMARY KEY(`waypoint_id`, `file_name`),
	FOREIGN KEY (`waypoint_id`) REFERENCES `waypoints`(`id`) ON UPDATE no action ON DELETE cascade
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
CREATE INDEX `waypoint_details_note` ON `waypoint_details` (`waypoint_id`) WHERE note <> '';--> statement-breakpoint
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
CREATE TABLE `log_templates` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`text` text NOT NULL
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
	`password` text DEFAULT '' NOT NULL,
	`status` text NOT NULL,
	`remote_id` text,
	`error` text,
	`exported_at` integer,
	`account_id` text,
	`account_name` text,
	`failed_attempt_count` integer DEFAULT 0 NOT NULL,
	`unconfirmed_user_id` text,
	`requires_review` integer DEFAULT false NOT NULL,
	`has_unsent_edit` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`waypoint_id`) REFERENCES `waypoints`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `logs_waypoint` ON `logs` (`waypoint_id`);--> statement-breakpoint
CREATE INDEX `logs_status` ON `logs` (`status`,`date`);--> statement-breakpoint
CREATE INDEX `logs_date` ON `logs` (`date`);--> statement-breakpoint
CREATE TABLE `unsaved_log_forms` (
	`key` text PRIMARY KEY NOT NULL,
	`waypoint_id` text NOT NULL,
	`form_values` text NOT NULL,
	FOREIGN KEY (`waypoint_id`) REFERENCES `waypoints`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `unsaved_log_forms_waypoint` ON `unsaved_log_forms` (`waypoint_id`);--> statement-breakpoint
CREATE TABLE `overlay_shapes` (
	`id` integer PRIMARY KEY NOT NULL,
	`overlay_id` text NOT NULL,
	`type` text NOT NULL,
	`min_detail` integer NOT NULL,
	`max_detail` integer NOT NULL,
	`south` real NOT NULL,
	`north` real NOT NULL,
	`west` real NOT NULL,
	`east` real NOT NULL,
	`style_index` integer NOT NULL,
	`geometry` text NOT NULL,
	FOREIGN KEY (`overlay_id`) REFERENCES `overlays`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `overlay_shapes_viewport` ON `overlay_shapes` (`overlay_id`,`type`,`south`,`north`,`west`,`east`,`min_detail`,`max_detail`);--> statement-breakpoint
CREATE TABLE `overlay_styles` (
	`overlay_id` text NOT NULL,
	`style_index` integer NOT NULL,
	`style` text NOT NULL,
	PRIMARY KEY(`overlay_id`, `style_index`),
	FOREIGN KEY (`overlay_id`) REFERENCES `overlays`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `overlays` (
	`id` text PRIMARY KEY NOT NULL,
	`file_id` text,
	`file_has_waypoints` integer DEFAULT false NOT NULL,
	`point_count` integer DEFAULT 0 NOT NULL,
	`line_count` integer DEFAULT 0 NOT NULL,
	`polygon_count` integer DEFAULT 0 NOT NULL,
	`hole_count` integer DEFAULT 0 NOT NULL,
	`bounds` text,
	FOREIGN KEY (`file_id`) REFERENCES `import_files`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `overlays_fileId_unique` ON `overlays` (`file_id`);--> statement-breakpoint
CREATE TABLE `saved_filters` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`filter` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stored_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sources` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`site_url_key` text,
	`order` integer NOT NULL,
	`status` text NOT NULL,
	`is_available` integer NOT NULL,
	`supports_live_import` integer NOT NULL,
	`supports_live_logging` integer NOT NULL,
	`connect_method` text NOT NULL,
	`account_id` text,
	`account_name` text,
	`last_sync` integer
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
	`ignored` integer DEFAULT false NOT NULL,
	`custom_name` text,
	`is_corrected_by_user` integer DEFAULT false NOT NULL,
	`is_user_created` integer DEFAULT false NOT NULL,
	`display_lat` real,
	`display_lon` real,
	`unit_x` real,
	`unit_y` real,
	`unit_z` real,
	`quadkey` integer,
	`sort_name` text NOT NULL,
	`search_text` text NOT NULL,
	`listed_at` integer,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`parent_id`) REFERENCES `waypoints`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `waypoints_code` ON `waypoints` (`code`);--> statement-breakpoint
CREATE INDEX `waypoints_parent` ON `waypoints` (`parent_id`) WHERE parent_id is not null;--> statement-breakpoint
CREATE INDEX `waypoints_parent_code` ON `waypoints` (`parent_code`) WHERE parent_code is not null;--> statement-breakpoint
CREATE INDEX `waypoints_ignored` ON `waypoints` (`id`) WHERE ignored = 1;--> statement-breakpoint
CREATE INDEX `waypoints_found_caches` ON `waypoints` (`kind`) WHERE found = 1 and kind = 'cache';--> statement-breakpoint
CREATE INDEX `waypoints_position` ON `waypoints` (`display_lat`,`display_lon`);--> statement-breakpoint
CREATE INDEX `waypoints_name` ON `waypoints` (`sort_name`,`id`);--> statement-breakpoint
CREATE INDEX `waypoints_map` ON `waypoints` (`quadkey`,`display_lat`,`display_lon`,`parent_id`,`id`,`ignored`,`found`,`type`,`type_image`,`pin`,`size`,`status`,`source_id`,`difficulty`,`terrain`,`corrected_lat`,`recent_logs`,`attribute_keys`,`search_text`);