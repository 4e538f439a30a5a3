enum ConversationKind {
  team
  direct
}

model Conversation {
  id     String           @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  teamId String           @db.Uuid
  kind   ConversationKind

  team     Team                 @relation(fields: [teamId], references: [id], onDelete: Cascade)
  members  ConversationMember[]
  messages Message[]
}

model ConversationMember {
  conversationId String @db.Uuid
  userId         String @db.Uuid

  conversation Conversation @relation(fields: [conversationId], references: [id], onDelete: Cascade)
  user         User         @relation(fields: [userId], references: [id])

  @@id([conversationId, userId])
}

model Message {
  id             String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  conversationId String   @db.Uuid
  authorId       String   @db.Uuid
  body           String
  createdAt      DateTime @db.Timestamptz(3)

  conversation Conversation    @relation(fields: [conversationId], references: [id], onDelete: Cascade)
  author       User            @relation(fields: [authorId], references: [id])
  reports      MessageReport[]
}

model MessageReport {
  messageId  String @db.Uuid
  reporterId String @db.Uuid

  message  Message @relation(fields: [messageId], references: [id], onDelete: Cascade)
  reporter User    @relation(fields: [reporterId], references: [id])

  @@id([messageId, reporterId])
}

model UserBlock {
  blockerId String @db.Uuid
  blockedId String @db.Uuid

  blocker User @relation("blocker", fields: [blockerId], references: [id])
  blocked User @relation("blocked", fields: [blockedId], references: [id])

  @@id([blockerId, blockedId])
}
