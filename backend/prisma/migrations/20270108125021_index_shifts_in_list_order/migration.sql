-- DropIndex
DROP INDEX "Shift_teamId_start_idx";

-- CreateIndex
CREATE INDEX "Shift_teamId_start_end_id_idx" ON "Shift"("teamId", "start", "end", "id");
