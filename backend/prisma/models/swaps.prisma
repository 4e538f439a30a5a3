model SwapRequest {
  id            String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  teamId        String    @db.Uuid
  shiftId       String    @db.Uuid
  requesterId   String    @db.Uuid
  targetShiftId String?   @db.Uuid
  targetUserId  String?   @db.Uuid
  takerId       String?   @db.Uuid
  closedById    String?   @db.Uuid
  /// Null while the request is unfinished.
  closedAt      DateTime? @db.Timestamptz(3)
  createdAt     DateTime  @db.Timestamptz(3)

  team        Team   @relation(fields: [teamId], references: [id], onDelete: Cascade)
  shift       Shift  @relation("shift", fields: [shiftId], references: [id], onDelete: Cascade)
  targetShift Shift? @relation("targetShift", fields: [targetShiftId], references: [id], onDelete: Cascade)
  requester   User   @relation("requester", fields: [requesterId], references: [id])
  targetUser  User?  @relation("targetUser", fields: [targetUserId], references: [id])
  taker       User?  @relation("taker", fields: [takerId], references: [id])
  closedBy    User?  @relation("closedBy", fields: [closedById], references: [id])
}
