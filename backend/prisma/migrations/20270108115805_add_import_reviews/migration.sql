-- CreateEnum
CREATE TYPE "ImportStatus" AS ENUM ('uploaded', 'processing', 'ready', 'failed', 'published');

-- CreateEnum
CREATE TYPE "SheetTermKind" AS ENUM ('code', 'word');

-- DropForeignKey
ALTER TABLE "ImportedShift" DROP CONSTRAINT "ImportedShift_jobId_fkey";

-- AlterTable
ALTER TABLE "ImportJob" ADD COLUMN     "attemptCount" INTEGER NOT NULL DEFAULT 0,
ADD COLUMN     "draft" JSONB,
ADD COLUMN     "error" TEXT,
ADD COLUMN     "fileName" TEXT,
ADD COLUMN     "leaseExpiresAt" TIMESTAMPTZ(3),
ADD COLUMN     "publishedCounts" JSONB,
ADD COLUMN     "shiftChangeIds" UUID[],
ADD COLUMN     "status" "ImportStatus" NOT NULL DEFAULT 'uploaded',
ADD COLUMN     "upload" BYTEA;

-- AlterTable
ALTER TABLE "ImportedShift" DROP CONSTRAINT "ImportedShift_pkey",
ADD COLUMN     "date" TEXT NOT NULL,
ADD COLUMN     "end" TEXT NOT NULL,
ADD COLUMN     "id" BIGSERIAL NOT NULL,
ADD COLUMN     "isListed" BOOLEAN NOT NULL,
ADD COLUMN     "memberId" UUID,
ADD COLUMN     "name" TEXT NOT NULL,
ADD COLUMN     "roleLabel" TEXT,
ADD COLUMN     "start" TEXT NOT NULL,
ADD COLUMN     "teamId" UUID NOT NULL,
ALTER COLUMN "jobId" DROP NOT NULL,
ADD CONSTRAINT "ImportedShift_pkey" PRIMARY KEY ("id");

-- AlterTable
ALTER TABLE "NameAlias" ADD COLUMN     "answeredAt" TIMESTAMPTZ(3) NOT NULL,
ADD COLUMN     "key" TEXT NOT NULL,
ADD COLUMN     "printedName" TEXT NOT NULL,
ALTER COLUMN "userId" DROP NOT NULL;

-- AlterTable
ALTER TABLE "SheetTerm" ADD COLUMN     "end" TEXT,
ADD COLUMN     "key" TEXT NOT NULL,
ADD COLUMN     "kind" "SheetTermKind" NOT NULL,
ADD COLUMN     "start" TEXT,
ADD COLUMN     "text" TEXT NOT NULL;

-- CreateTable
CREATE TABLE "ImportPage" (
    "jobId" UUID NOT NULL,
    "pageIndex" INTEGER NOT NULL,
    "jpeg" BYTEA NOT NULL,
    "width" INTEGER NOT NULL,
    "height" INTEGER NOT NULL,

    CONSTRAINT "ImportPage_pkey" PRIMARY KEY ("jobId","pageIndex")
);

-- CreateIndex
CREATE INDEX "ImportJob_teamId_createdAt_idx" ON "ImportJob"("teamId", "createdAt");

-- CreateIndex
CREATE INDEX "ImportJob_status_createdAt_idx" ON "ImportJob"("status", "createdAt");

-- CreateIndex
CREATE INDEX "ImportedShift_teamId_date_idx" ON "ImportedShift"("teamId", "date");

-- CreateIndex
CREATE INDEX "ImportedShift_shiftId_id_idx" ON "ImportedShift"("shiftId", "id");

-- CreateIndex
CREATE INDEX "ImportedShift_jobId_idx" ON "ImportedShift"("jobId");

-- CreateIndex
CREATE UNIQUE INDEX "NameAlias_teamId_key_key" ON "NameAlias"("teamId", "key");

-- CreateIndex
CREATE UNIQUE INDEX "SheetTerm_teamId_kind_key_key" ON "SheetTerm"("teamId", "kind", "key");

-- AddForeignKey
ALTER TABLE "ImportPage" ADD CONSTRAINT "ImportPage_jobId_fkey" FOREIGN KEY ("jobId") REFERENCES "ImportJob"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ImportedShift" ADD CONSTRAINT "ImportedShift_jobId_fkey" FOREIGN KEY ("jobId") REFERENCES "ImportJob"("id") ON DELETE SET NULL ON UPDATE CASCADE;
