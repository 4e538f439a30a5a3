-- AlterTable
ALTER TABLE "Alert" ADD COLUMN     "content" JSONB NOT NULL,
ADD COLUMN     "mentions" JSONB NOT NULL,
ADD COLUMN     "readAt" TIMESTAMPTZ(3),
ADD COLUMN     "seenAt" TIMESTAMPTZ(3);

-- AlterTable
ALTER TABLE "Preference" ADD COLUMN     "notifyFallback" BOOLEAN NOT NULL DEFAULT true,
ADD COLUMN     "uses24HourClock" BOOLEAN NOT NULL DEFAULT true;

-- AlterTable
ALTER TABLE "ShiftAcknowledgement" ADD COLUMN     "acknowledgedAt" TIMESTAMPTZ(3),
ADD COLUMN     "expiresAt" TIMESTAMPTZ(3) NOT NULL,
ADD COLUMN     "nudgedAt" TIMESTAMPTZ(3),
ADD COLUMN     "teamId" UUID NOT NULL;

-- CreateTable
CREATE TABLE "AlertFallback" (
    "alertId" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "dueAt" TIMESTAMPTZ(3) NOT NULL,
    "lockedUntil" TIMESTAMPTZ(3),
    "attemptCount" INTEGER NOT NULL DEFAULT 0,

    CONSTRAINT "AlertFallback_pkey" PRIMARY KEY ("alertId")
);

-- CreateIndex
CREATE INDEX "AlertFallback_dueAt_idx" ON "AlertFallback"("dueAt");

-- CreateIndex
CREATE INDEX "AlertFallback_userId_idx" ON "AlertFallback"("userId");

-- CreateIndex
CREATE INDEX "Alert_userId_createdAt_idx" ON "Alert"("userId", "createdAt");

-- CreateIndex
CREATE INDEX "Alert_teamId_idx" ON "Alert"("teamId");

-- CreateIndex
CREATE INDEX "Alert_createdAt_idx" ON "Alert" USING BRIN ("createdAt");

-- CreateIndex
CREATE INDEX "Reminder_userId_fireAt_idx" ON "Reminder"("userId", "fireAt");

-- CreateIndex
CREATE INDEX "Reminder_fireAt_idx" ON "Reminder"("fireAt");

-- CreateIndex
CREATE INDEX "ShiftAcknowledgement_teamId_expiresAt_idx" ON "ShiftAcknowledgement"("teamId", "expiresAt");

-- AddForeignKey
ALTER TABLE "AlertFallback" ADD CONSTRAINT "AlertFallback_alertId_fkey" FOREIGN KEY ("alertId") REFERENCES "Alert"("id") ON DELETE CASCADE ON UPDATE CASCADE;
