enum MemberRole {
  admin
  member
}

enum MemberStatus {
  active
  removed
}

model Team {
  id              String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  name            String
  joinCode        String    @unique
  requireApproval Boolean   @default(false)
  timezone        String
  weekStartsOn    Int       @default(1)
  minRestHours    Int?      @default(11)
  maxWeeklyHours  Int?      @default(48)
  /// The latest event's number. The lock on this row makes number order equal commit order.
  eventSequence   Int       @default(0)
  createdAt       DateTime  @default(now()) @db.Timestamptz(3)
  /// A deleted team has no active member, and waits for the purge job.
  deletedAt       DateTime? @db.Timestamptz(3)

  memberships   Membership[]
  events        TeamEvent[]
  shifts        Shift[]
  alerts        Alert[]
  swapRequests  SwapRequest[]
  conversations Conversation[]
  importJobs    ImportJob[]
  nameAliases   NameAlias[]
  sheetTerms    SheetTerm[]
  timeOff       TimeOff[]

  @@index([deletedAt])
}

model Membership {
  teamId          String       @db.Uuid
  userId          String       @db.Uuid
  role            MemberRole   @default(member)
  status          MemberStatus @default(active)
  /// Set on removal by an admin, and cleared when an admin allows the account to rejoin.
  isRejoinBlocked Boolean      @default(false)
  joinedAt        DateTime     @default(now()) @db.Timestamptz(3)

  team Team @relation(fields: [teamId], references: [id], onDelete: Cascade)
  user User @relation(fields: [userId], references: [id])

  @@id([teamId, userId])
  @@index([userId])
}

model TeamEvent {
  teamId    String   @db.Uuid
  sequence  Int
  payload   Json
  /// The users who may receive the event. Empty means every active member.
  audience  String[] @db.Uuid
  createdAt DateTime @db.Timestamptz(3)

  team Team @relation(fields: [teamId], references: [id], onDelete: Cascade)

  @@id([teamId, sequence])
  @@index([createdAt], type: Brin)
}
