ALTER TABLE "saves" ADD COLUMN "version_id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "saves" ADD COLUMN "earlier_version_ids" uuid[] DEFAULT '{}' NOT NULL;