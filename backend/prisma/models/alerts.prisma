/// A user without a row has the default values.
model Preference {
  userId              String  @id @db.Uuid
  reminderLeadMinutes Int?    @default(60)
  notifyChanges       Boolean @default(true)
  notifyChat          Boolean @default(true)
  notifyFallback      Boolean @default(true)
  uses24HourClock     Boolean @default(true)

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)
}

model Alert {
  id        String    @id @db.Uuid
  teamId    String    @db.Uuid
  userId    String    @db.Uuid
  actorId   String?   @db.Uuid
  /// An AlertContent value.
  content   Json
  /// The display names that occur in the text of its notices, by user id.
  mentions  Json
  createdAt DateTime  @db.Timestamptz(3)
  seenAt    DateTime? @db.Timestamptz(3)
  readAt    DateTime? @db.Timestamptz(3)

  team     Team           @relation(fields: [teamId], references: [id], onDelete: Cascade)
  user     User           @relation("recipient", fields: [userId], references: [id], onDelete: Cascade)
  actor    User?          @relation("actor", fields: [actorId], references: [id])
  fallback AlertFallback?

  @@index([userId, createdAt])
  @@index([teamId])
  @@index([createdAt], type: Brin)
}

/// An alert that waits to go out by e-mail or SMS. The row is deleted once it is seen or sent.
model AlertFallback {
  alertId      String    @id @db.Uuid
  userId       String    @db.Uuid
  dueAt        DateTime  @db.Timestamptz(3)
  /// The lease of the process that is sending it. After a failure it is also the retry time.
  lockedUntil  DateTime? @db.Timestamptz(3)
  attemptCount Int       @default(0)

  alert Alert @relation(fields: [alertId], references: [id], onDelete: Cascade)

  @@index([dueAt])
  @@index([userId])
}

model Reminder {
  id      String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  shiftId String   @unique @db.Uuid
  userId  String   @db.Uuid
  fireAt  DateTime @db.Timestamptz(3)

  shift Shift @relation(fields: [shiftId], references: [id], onDelete: Cascade)
  user  User  @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId, fireAt])
  @@index([fireAt])
}

/// Created with a change that the user is asked to confirm.
model ShiftAcknowledgement {
  changeId       String    @db.Uuid
  userId         String    @db.Uuid
  teamId         String    @db.Uuid
  /// When both the old and the new time are over.
  expiresAt      DateTime  @db.Timestamptz(3)
  acknowledgedAt DateTime? @db.Timestamptz(3)
  nudgedAt       DateTime? @db.Timestamptz(3)

  change ShiftChange @relation(fields: [changeId], references: [id], onDelete: Cascade)
  user   User        @relation(fields: [userId], references: [id])

  @@id([changeId, userId])
  @@index([teamId, expiresAt])
}
