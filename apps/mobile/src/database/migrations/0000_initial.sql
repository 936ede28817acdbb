CREATE TABLE `alert_schedules` (
	`item_id` text PRIMARY KEY NOT NULL,
	`notification_id` text,
	`alert_date` text NOT NULL,
	`fire_at` integer NOT NULL,
	`announced_expiry` text NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `food_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `cooking_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`recipe_id` text NOT NULL,
	`title` text NOT NULL,
	`servings` integer NOT NULL,
	`ingredients` text NOT NULL,
	`steps` text NOT NULL,
	`uses_item_ids` text NOT NULL,
	`used_item_names` text NOT NULL,
	`step_index` integer NOT NULL,
	`timers` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `grocery_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`normalized_name` text NOT NULL,
	`quantity` text,
	`source` text NOT NULL,
	`state` text NOT NULL,
	`created_at` integer NOT NULL,
	`bought_at` integer,
	`dismissed_at` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `grocery_entries_by_name` ON `grocery_entries` (`normalized_name`);--> statement-breakpoint
CREATE TABLE `purchases` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`normalized_name` text NOT NULL,
	`purchased_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `purchases_by_name` ON `purchases` (`normalized_name`,`purchased_at`);--> statement-breakpoint
CREATE INDEX `purchases_by_time` ON `purchases` (`purchased_at`);--> statement-breakpoint
CREATE TABLE `staples` (
	`normalized_name` text PRIMARY KEY NOT NULL,
	`times_seen` integer NOT NULL,
	`last_seen_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `food_items` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`normalized_name` text NOT NULL,
	`category` text NOT NULL,
	`storage_area` text NOT NULL,
	`freshness_score` integer,
	`initial_days_left` integer NOT NULL,
	`estimated_expiry` text NOT NULL,
	`reason` text NOT NULL,
	`status` text NOT NULL,
	`first_seen_at` integer NOT NULL,
	`last_seen_at` integer NOT NULL,
	`last_seen_scan_id` text,
	`photo_crop_path` text,
	`user_edited` integer NOT NULL,
	`resolved_at` integer,
	`used_in_cooking_mode` integer NOT NULL,
	`frozen_at` integer,
	`alerted_expiry` text
);
--> statement-breakpoint
CREATE INDEX `food_items_by_status` ON `food_items` (`status`,`resolved_at`);--> statement-breakpoint
CREATE INDEX `food_items_by_name` ON `food_items` (`normalized_name`,`resolved_at`);--> statement-breakpoint
CREATE INDEX `food_items_by_name_and_first_seen` ON `food_items` (`normalized_name`,`first_seen_at`);--> statement-breakpoint
CREATE INDEX `food_items_with_crop` ON `food_items` (`resolved_at`) WHERE photo_crop_path is not null;--> statement-breakpoint
CREATE TABLE `item_observations` (
	`id` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`scan_id` text NOT NULL,
	`score` integer NOT NULL,
	`days_left` integer NOT NULL,
	`reason` text NOT NULL,
	`observed_at` integer NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `food_items`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`scan_id`) REFERENCES `scans`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `item_observations_by_item` ON `item_observations` (`item_id`,`observed_at`);--> statement-breakpoint
CREATE INDEX `item_observations_by_scan` ON `item_observations` (`scan_id`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`household_size` integer NOT NULL,
	`shopping_frequency` text NOT NULL,
	`diets` text NOT NULL,
	`cooking_style` text NOT NULL,
	`avoided_ingredients` text NOT NULL,
	`alerts_enabled` integer NOT NULL,
	`alert_lead_days` integer NOT NULL,
	`alert_time` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `fridge_personalities` (
	`scan_count` integer PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`is_celebrated` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recipe_days` (
	`date` text PRIMARY KEY NOT NULL,
	`regeneration_count` integer NOT NULL,
	`picked_item_ids` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recipe_sets` (
	`sequence_number` integer PRIMARY KEY NOT NULL,
	`recipe_ids` text NOT NULL,
	`item_ids` text NOT NULL,
	`item_names` text NOT NULL,
	`profile_key` text NOT NULL,
	`is_fallback` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`minutes` integer NOT NULL,
	`servings` integer NOT NULL,
	`diet_tags` text NOT NULL,
	`used_item_names` text NOT NULL,
	`uses_item_ids` text NOT NULL,
	`ingredients` text NOT NULL,
	`steps` text NOT NULL,
	`source` text NOT NULL,
	`saved` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `scans` (
	`id` text PRIMARY KEY NOT NULL,
	`taken_at` integer NOT NULL,
	`photo_count` integer NOT NULL,
	`storage_area` text NOT NULL,
	`status` text NOT NULL,
	`error_message` text,
	`photo_paths` text NOT NULL,
	`review_items` text NOT NULL,
	`unseen_decisions` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `scans_by_status` ON `scans` (`status`,`taken_at`);