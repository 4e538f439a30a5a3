enum ShiftSource {
  manual
  import
}

enum ShiftChangeKind {
  created
  edited
  deleted
  reassigned
}

model Shift {
  id          String      @id @db.Uuid
  teamId      String      @db.Uuid
  assigneeId  String?     @db.Uuid
  start       DateTime    @db.Timestamptz(3)
  end         DateTime    @db.Timestamptz(3)
  roleLabel   String?
  notes       String?
  printedName String?
  source      ShiftSource @default(manual)
  importJobId String?     @db.Uuid
  version     Int         @default(1)
  changedAt   DateTime?   @db.Timestamptz(3)
  deletedAt   DateTime?   @db.Timestamptz(3)
  updatedAt   DateTime    @db.Timestamptz(3)

  team             Team            @relation(fields: [teamId], references: [id], onDelete: Cascade)
  assignee         User?           @relation(fields: [assigneeId], references: [id], onDelete: Restrict)
  changes          ShiftChange[]
  reminder         Reminder?
  swapRequests     SwapRequest[]   @relation("shift")
  targetedRequests SwapRequest[]   @relation("targetShift")
  importRecords    ImportedShift[]

  // In the order of every shift list, so that a week is read without a sort.
  @@index([teamId, start, end, id])
  @@index([assigneeId, start])
}

model ShiftChange {
  id      String          @id @db.Uuid
  shiftId String          @db.Uuid
  version Int
  actorId String          @db.Uuid
  kind    ShiftChangeKind
  cause   String
  before  Json?
  after   Json?
  at      DateTime        @db.Timestamptz(3)

  shift            Shift                  @relation(fields: [shiftId], references: [id], onDelete: Cascade)
  actor            User                   @relation(fields: [actorId], references: [id])
  acknowledgements ShiftAcknowledgement[]

  @@unique([shiftId, version])
}
