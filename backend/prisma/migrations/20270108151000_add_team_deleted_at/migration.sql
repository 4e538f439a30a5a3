-- AlterTable
ALTER TABLE "Team" ADD COLUMN     "deletedAt" TIMESTAMPTZ(3);

-- CreateIndex
CREATE INDEX "Team_deletedAt_idx" ON "Team"("deletedAt");
