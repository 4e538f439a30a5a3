model ImportJob {
  id         String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  teamId     String   @db.Uuid
  uploaderId String   @db.Uuid
  createdAt  DateTime @db.Timestamptz(3)

  team           Team            @relation(fields: [teamId], references: [id], onDelete: Cascade)
  uploader       User            @relation(fields: [uploaderId], references: [id])
  importedShifts ImportedShift[]
}

/// What a published sheet said about a shift.
model ImportedShift {
  jobId   String @db.Uuid
  shiftId String @db.Uuid

  job   ImportJob @relation(fields: [jobId], references: [id], onDelete: Cascade)
  shift Shift     @relation(fields: [shiftId], references: [id], onDelete: Cascade)

  @@id([jobId, shiftId])
}

/// A remembered mapping from a printed name to a member.
model NameAlias {
  id     String @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  teamId String @db.Uuid
  userId String @db.Uuid

  team Team @relation(fields: [teamId], references: [id], onDelete: Cascade)
  user User @relation(fields: [userId], references: [id], onDelete: Cascade)
}

/// A remembered code or word, such as "N" or "close".
model SheetTerm {
  id     String @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  teamId String @db.Uuid

  team Team @relation(fields: [teamId], references: [id], onDelete: Cascade)
}
