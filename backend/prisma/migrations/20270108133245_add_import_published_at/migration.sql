-- AlterTable
ALTER TABLE "ImportJob" ADD COLUMN     "publishedAt" TIMESTAMPTZ(3);

-- The upload time is the best available order for imports that are already published.
UPDATE "ImportJob" SET "publishedAt" = "createdAt" WHERE status = 'published';
