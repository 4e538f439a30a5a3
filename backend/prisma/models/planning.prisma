model TimeOff {
  id     String @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  teamId String @db.Uuid
  userId String @db.Uuid

  team Team @relation(fields: [teamId], references: [id], onDelete: Cascade)
  user User @relation(fields: [userId], references: [id], onDelete: Cascade)
}

model CalendarFeed {
  userId String @id @db.Uuid

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)
}
