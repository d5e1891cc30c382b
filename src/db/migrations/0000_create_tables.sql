CREATE TABLE `invite_codes` (
	`list_id` text PRIMARY KEY NOT NULL,
	`code` text NOT NULL,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`list_id`) REFERENCES `lists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`list_id` text NOT NULL,
	`title` text NOT NULL,
	`search_key` text NOT NULL,
	`note` text NOT NULL,
	`position` real NOT NULL,
	`recurrence_value` integer,
	`recurrence_unit` text,
	`done_at` integer,
	`reactivate_at` integer,
	FOREIGN KEY (`list_id`) REFERENCES `lists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `items_position` ON `items` (`list_id`,`position`);--> statement-breakpoint
CREATE INDEX `items_done_at` ON `items` (`list_id`,`done_at`,`position`,`id`);--> statement-breakpoint
CREATE INDEX `items_reactivate_at` ON `items` (`list_id`,`reactivate_at`);--> statement-breakpoint
CREATE INDEX `items_search_key` ON `items` (`list_id`,`search_key`);--> statement-breakpoint
CREATE TABLE `lists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`color` text,
	`is_owner` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `members` (
	`list_id` text NOT NULL,
	`user_id` text NOT NULL,
	`display_name` text NOT NULL,
	`role` text NOT NULL,
	`joined_at` integer NOT NULL,
	PRIMARY KEY(`list_id`, `user_id`),
	FOREIGN KEY (`list_id`) REFERENCES `lists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `notices` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`record_id` text NOT NULL,
	`list_id` text,
	`notice` text NOT NULL,
	FOREIGN KEY (`list_id`) REFERENCES `lists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `notices_record_id_unique` ON `notices` (`record_id`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`list_id` text,
	`change` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `outbox_list_id` ON `outbox` (`list_id`);--> statement-breakpoint
CREATE TABLE `profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`user_id` text,
	`display_name` text DEFAULT '' NOT NULL,
	`email` text
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`list_id` text PRIMARY KEY NOT NULL,
	`is_enabled` integer NOT NULL,
	`weekdays` text NOT NULL,
	`time` text NOT NULL,
	FOREIGN KEY (`list_id`) REFERENCES `lists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`last_pulled_at` text,
	`last_synced_at` integer,
	`last_error` text,
	`needs_reconnect` integer DEFAULT false NOT NULL,
	`leaving_list_id` text,
	`is_deleting_account` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`last_used_at` integer,
	`items` text NOT NULL
);
