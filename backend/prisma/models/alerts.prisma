/// A user without a row has the default values.
model Preference {
  userId              String  @id @db.Uuid
  reminderLeadMinutes Int?    @default(60)
  notifyChanges       Boolean @default(true)
  notifyChat          Boolean @default(true)

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)
}

model Alert {
  id        String   @id @db.Uuid
  teamId    String   @db.Uuid
  userId    String   @db.Uuid
  actorId   String?  @db.Uuid
  createdAt DateTime @db.Timestamptz(3)

  team  Team  @relation(fields: [teamId], references: [id], onDelete: Cascade)
  user  User  @relation("recipient", fields: [userId], references: [id], onDelete: Cascade)
  actor User? @relation("actor", fields: [actorId], references: [id])
}

model Reminder {
  id      String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  shiftId String   @unique @db.Uuid
  userId  String   @db.Uuid
  fireAt  DateTime @db.Timestamptz(3)

  shift Shift @relation(fields: [shiftId], references: [id], onDelete: Cascade)
  user  User  @relation(fields: [userId], references: [id], onDelete: Cascade)
}

model ShiftAcknowledgement {
  changeId String @db.Uuid
  userId   String @db.Uuid

  change ShiftChange @relation(fields: [changeId], references: [id], onDelete: Cascade)
  user   User        @relation(fields: [userId], references: [id])

  @@id([changeId, userId])
}
