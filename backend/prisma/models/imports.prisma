enum ImportStatus {
  uploaded
  processing
  ready
  failed
  published
}

enum SheetTermKind {
  code
  word
}

model ImportJob {
  id              String       @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  teamId          String       @db.Uuid
  uploaderId      String       @db.Uuid
  status          ImportStatus @default(uploaded)
  error           String?
  /// Null for a photo.
  fileName        String?
  /// The uploaded file, kept only until it is read.
  upload          Bytes?
  attemptCount    Int          @default(0)
  /// Renewed while a server reads the upload. Once it has passed, any server may take over.
  leaseExpiresAt  DateTime?    @db.Timestamptz(3)
  /// The parsed rows and the admin's edits: a versioned document, defined in lib/imports/draft.ts.
  draft           Json?
  publishedAt     DateTime?    @db.Timestamptz(3)
  publishedCounts Json?
  /// The team's zone at `publishedAt`.
  publishedZone   String?
  /// The history entries that publishing wrote, which an undo reverts.
  shiftChangeIds  String[]     @db.Uuid
  createdAt       DateTime     @db.Timestamptz(3)

  team           Team            @relation(fields: [teamId], references: [id], onDelete: Cascade)
  uploader       User            @relation(fields: [uploaderId], references: [id])
  pages          ImportPage[]
  importedShifts ImportedShift[]

  @@index([teamId, createdAt])
  @@index([status, createdAt])
}

model ImportPage {
  jobId     String @db.Uuid
  pageIndex Int
  jpeg      Bytes
  width     Int
  height    Int

  job ImportJob @relation(fields: [jobId], references: [id], onDelete: Cascade)

  @@id([jobId, pageIndex])
}

/// What a published sheet said about a shift, in wall-clock time. It outlives its import, and the
/// record with the highest id is the shift's baseline for the next import.
model ImportedShift {
  id        BigInt  @id @default(autoincrement())
  jobId     String? @db.Uuid
  shiftId   String  @db.Uuid
  teamId    String  @db.Uuid
  /// False if the sheet no longer listed the shift.
  isListed  Boolean
  memberId  String? @db.Uuid
  /// Null once the account of the person whom it named is deleted.
  name      String?
  date      String
  start     String
  end       String
  roleLabel String?

  job   ImportJob? @relation(fields: [jobId], references: [id], onDelete: SetNull)
  shift Shift      @relation(fields: [shiftId], references: [id], onDelete: Cascade)

  @@index([teamId, date])
  @@index([shiftId, id])
  @@index([jobId])
}

/// A remembered mapping from a printed name to a member.
model NameAlias {
  id          String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  teamId      String   @db.Uuid
  key         String
  printedName String
  /// Null means "leave unassigned", which holds against members who joined before `answeredAt`.
  userId      String?  @db.Uuid
  answeredAt  DateTime @db.Timestamptz(3)

  team Team  @relation(fields: [teamId], references: [id], onDelete: Cascade)
  user User? @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@unique([teamId, key])
}

/// A remembered code or word, such as "N" or "close".
model SheetTerm {
  id     String        @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  teamId String        @db.Uuid
  kind   SheetTermKind
  key    String
  text   String
  /// A code has both times, or neither if it is not a shift. A word has only `end`.
  start  String?
  end    String?

  team Team @relation(fields: [teamId], references: [id], onDelete: Cascade)

  @@unique([teamId, kind, key])
}
