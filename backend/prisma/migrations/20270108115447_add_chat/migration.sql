-- AlterTable
ALTER TABLE "Conversation" ADD COLUMN     "participantIds" UUID[] DEFAULT ARRAY[]::UUID[];

-- AlterTable
ALTER TABLE "ConversationMember" ADD COLUMN     "lastReadSequence" INTEGER NOT NULL;

-- AlterTable
ALTER TABLE "Message" ADD COLUMN     "deletedAt" TIMESTAMPTZ(3),
ADD COLUMN     "photoSize" JSONB,
ADD COLUMN     "sequence" INTEGER NOT NULL,
ADD COLUMN     "shiftId" UUID,
ADD COLUMN     "swapRequestId" UUID,
ALTER COLUMN "id" DROP DEFAULT;

-- AlterTable
ALTER TABLE "MessageReport" ADD COLUMN     "createdAt" TIMESTAMPTZ(3) NOT NULL,
ADD COLUMN     "reason" TEXT,
ADD COLUMN     "teamId" UUID NOT NULL;

-- CreateTable
CREATE TABLE "MessagePhoto" (
    "messageId" UUID NOT NULL,
    "contentType" TEXT NOT NULL,
    "bytes" BYTEA NOT NULL,
    "previewJpeg" BYTEA NOT NULL,

    CONSTRAINT "MessagePhoto_pkey" PRIMARY KEY ("messageId")
);

-- CreateIndex
CREATE UNIQUE INDEX "Conversation_teamId_participantIds_key" ON "Conversation"("teamId", "participantIds");

-- CreateIndex
CREATE INDEX "ConversationMember_userId_idx" ON "ConversationMember"("userId");

-- CreateIndex
CREATE INDEX "Message_conversationId_sequence_idx" ON "Message"("conversationId", "sequence");

-- CreateIndex
CREATE INDEX "Message_authorId_idx" ON "Message"("authorId");

-- CreateIndex
CREATE INDEX "MessageReport_teamId_idx" ON "MessageReport"("teamId");

-- CreateIndex
CREATE INDEX "MessageReport_reporterId_idx" ON "MessageReport"("reporterId");

-- CreateIndex
CREATE INDEX "UserBlock_blockedId_idx" ON "UserBlock"("blockedId");

-- AddForeignKey
ALTER TABLE "MessagePhoto" ADD CONSTRAINT "MessagePhoto_messageId_fkey" FOREIGN KEY ("messageId") REFERENCES "Message"("id") ON DELETE CASCADE ON UPDATE CASCADE;
