enum SwapRequestType {
  swap
  cover
  openShift
}

enum SwapRequestStatus {
  open
  offered
  accepted
  approved
  rejected
  cancelled
  expired
}

enum SwapCancelReason {
  shiftEdited
  shiftDeleted
  memberLeft
}

model SwapRequest {
  id                  String            @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  teamId              String            @db.Uuid
  type                SwapRequestType
  status              SwapRequestStatus @default(open)
  shiftId             String            @db.Uuid
  /// The shift's times and role when requested, so that later edits do not alter history.
  shiftSnapshot       Json
  /// Set for a cover of the first or last part of the shift.
  partStart           DateTime?         @db.Timestamptz(3)
  partEnd             DateTime?         @db.Timestamptz(3)
  /// The shift that was created for the part on completion.
  partShiftId         String?           @db.Uuid
  requesterId         String            @db.Uuid
  targetShiftId       String?           @db.Uuid
  targetShiftSnapshot Json?
  targetUserId        String?           @db.Uuid
  takerId             String?           @db.Uuid
  note                String?
  cancelReason        SwapCancelReason?
  closedById          String?           @db.Uuid
  /// Null while the request is unfinished. The expiry job sets it shortly after `expiresAt`.
  closedAt            DateTime?         @db.Timestamptz(3)
  completedAt         DateTime?         @db.Timestamptz(3)
  expiresAt           DateTime          @db.Timestamptz(3)
  createdAt           DateTime          @db.Timestamptz(3)

  team        Team   @relation(fields: [teamId], references: [id], onDelete: Cascade)
  shift       Shift  @relation("shift", fields: [shiftId], references: [id], onDelete: Cascade)
  targetShift Shift? @relation("targetShift", fields: [targetShiftId], references: [id], onDelete: Cascade)
  requester   User   @relation("requester", fields: [requesterId], references: [id])
  targetUser  User?  @relation("targetUser", fields: [targetUserId], references: [id])
  taker       User?  @relation("taker", fields: [takerId], references: [id])
  closedBy    User?  @relation("closedBy", fields: [closedById], references: [id])

  @@index([teamId, closedAt])
  @@index([closedAt, expiresAt])
  @@index([shiftId])
  @@index([targetShiftId])
}
