-- AlterTable
ALTER TABLE "ImportedShift" ALTER COLUMN "name" DROP NOT NULL;

-- Accounts that are already deleted.
UPDATE "ImportedShift" SET name = NULL
WHERE "memberId" IN (SELECT id FROM "User" WHERE "deletedAt" IS NOT NULL);
