enum ConversationKind {
  team
  direct
}

model Conversation {
  id             String           @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  teamId         String           @db.Uuid
  kind           ConversationKind
  /// The two users of a direct conversation, sorted. Empty for the team channel.
  participantIds String[]         @default([]) @db.Uuid

  team     Team                 @relation(fields: [teamId], references: [id], onDelete: Cascade)
  members  ConversationMember[]
  messages Message[]

  @@unique([teamId, participantIds])
}

/// A user's read position. The row is created when they first read the conversation.
model ConversationMember {
  conversationId   String @db.Uuid
  userId           String @db.Uuid
  lastReadSequence Int

  conversation Conversation @relation(fields: [conversationId], references: [id], onDelete: Cascade)
  user         User         @relation(fields: [userId], references: [id])

  @@id([conversationId, userId])
  @@index([userId])
}

model Message {
  id             String    @id @db.Uuid
  conversationId String    @db.Uuid
  /// The number of the team event that announced the message.
  sequence       Int
  authorId       String    @db.Uuid
  body           String
  shiftId        String?   @db.Uuid
  swapRequestId  String?   @db.Uuid
  /// The attached photo's `{ width, height }` in pixels.
  photoSize      Json?
  createdAt      DateTime  @db.Timestamptz(3)
  deletedAt      DateTime? @db.Timestamptz(3)

  conversation Conversation    @relation(fields: [conversationId], references: [id], onDelete: Cascade)
  author       User            @relation(fields: [authorId], references: [id])
  photo        MessagePhoto?
  reports      MessageReport[]

  @@index([conversationId, sequence])
  @@index([authorId])
}

model MessagePhoto {
  messageId   String @id @db.Uuid
  contentType String
  bytes       Bytes
  /// A small copy for the message list.
  previewJpeg Bytes

  message Message @relation(fields: [messageId], references: [id], onDelete: Cascade)
}

/// An open report. Removing the message or dismissing the report deletes the row.
model MessageReport {
  messageId  String   @db.Uuid
  reporterId String   @db.Uuid
  teamId     String   @db.Uuid
  reason     String?
  createdAt  DateTime @db.Timestamptz(3)

  message  Message @relation(fields: [messageId], references: [id], onDelete: Cascade)
  reporter User    @relation(fields: [reporterId], references: [id])

  @@id([messageId, reporterId])
  @@index([teamId])
  @@index([reporterId])
}

model UserBlock {
  blockerId String @db.Uuid
  blockedId String @db.Uuid

  blocker User @relation("blocker", fields: [blockerId], references: [id])
  blocked User @relation("blocked", fields: [blockedId], references: [id])

  @@id([blockerId, blockedId])
  @@index([blockedId])
}
