-- CreateEnum
CREATE TYPE "TimeOffStatus" AS ENUM ('pending', 'approved', 'rejected', 'cancelled');

-- AlterTable
ALTER TABLE "CalendarFeed" ADD COLUMN     "token" TEXT NOT NULL;

-- AlterTable
ALTER TABLE "TimeOff" ADD COLUMN     "createdAt" TIMESTAMPTZ(3) NOT NULL,
ADD COLUMN     "endDate" DATE NOT NULL,
ADD COLUMN     "reason" TEXT,
ADD COLUMN     "startDate" DATE NOT NULL,
ADD COLUMN     "status" "TimeOffStatus" NOT NULL;

-- CreateIndex
CREATE UNIQUE INDEX "CalendarFeed_token_key" ON "CalendarFeed"("token");

-- CreateIndex
CREATE INDEX "TimeOff_teamId_endDate_idx" ON "TimeOff"("teamId", "endDate");

-- CreateIndex
CREATE INDEX "TimeOff_userId_endDate_idx" ON "TimeOff"("userId", "endDate");
