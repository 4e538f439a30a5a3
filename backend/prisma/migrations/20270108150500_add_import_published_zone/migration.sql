-- AlterTable
ALTER TABLE "ImportJob" ADD COLUMN     "publishedZone" TEXT;
