enum TimeOffStatus {
  pending
  approved
  rejected
  cancelled
}

model TimeOff {
  id        String        @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  teamId    String        @db.Uuid
  userId    String        @db.Uuid
  /// Calendar dates in the team's zone. Both are included.
  startDate DateTime      @db.Date
  endDate   DateTime      @db.Date
  status    TimeOffStatus
  reason    String?
  createdAt DateTime      @db.Timestamptz(3)

  team Team @relation(fields: [teamId], references: [id], onDelete: Cascade)
  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([teamId, endDate])
  @@index([userId, endDate])
}

model CalendarFeed {
  userId String @id @db.Uuid
  /// The secret in the feed's URL.
  token  String @unique

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)
}
