-- AlterTable
ALTER TABLE "SwapRequest" ADD COLUMN     "partShiftId" UUID;
