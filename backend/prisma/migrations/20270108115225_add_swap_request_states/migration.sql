-- CreateEnum
CREATE TYPE "SwapRequestType" AS ENUM ('swap', 'cover', 'openShift');

-- CreateEnum
CREATE TYPE "SwapRequestStatus" AS ENUM ('open', 'offered', 'accepted', 'approved', 'rejected', 'cancelled', 'expired');

-- CreateEnum
CREATE TYPE "SwapCancelReason" AS ENUM ('shiftEdited', 'shiftDeleted', 'memberLeft');

-- AlterTable
ALTER TABLE "SwapRequest" ADD COLUMN     "cancelReason" "SwapCancelReason",
ADD COLUMN     "completedAt" TIMESTAMPTZ(3),
ADD COLUMN     "expiresAt" TIMESTAMPTZ(3) NOT NULL,
ADD COLUMN     "note" TEXT,
ADD COLUMN     "partEnd" TIMESTAMPTZ(3),
ADD COLUMN     "partStart" TIMESTAMPTZ(3),
ADD COLUMN     "shiftSnapshot" JSONB NOT NULL,
ADD COLUMN     "status" "SwapRequestStatus" NOT NULL DEFAULT 'open',
ADD COLUMN     "targetShiftSnapshot" JSONB,
ADD COLUMN     "type" "SwapRequestType" NOT NULL;

-- CreateIndex
CREATE INDEX "SwapRequest_teamId_closedAt_idx" ON "SwapRequest"("teamId", "closedAt");

-- CreateIndex
CREATE INDEX "SwapRequest_closedAt_expiresAt_idx" ON "SwapRequest"("closedAt", "expiresAt");

-- CreateIndex
CREATE INDEX "SwapRequest_shiftId_idx" ON "SwapRequest"("shiftId");

-- CreateIndex
CREATE INDEX "SwapRequest_targetShiftId_idx" ON "SwapRequest"("targetShiftId");
