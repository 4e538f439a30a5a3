// User, Session, Account and Verification have the fields that Better Auth requires.

/// A deleted account keeps an anonymized row, so that history still refers to someone.
model User {
  id                  String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  name                String
  /// A generated, undeliverable address for accounts that sign in by phone.
  email               String    @unique
  emailVerified       Boolean   @default(false)
  phoneNumber         String?   @unique
  phoneNumberVerified Boolean?
  image               String?
  createdAt           DateTime  @default(now()) @db.Timestamptz(3)
  updatedAt           DateTime  @default(now()) @updatedAt @db.Timestamptz(3)
  deletedAt           DateTime? @db.Timestamptz(3)

  sessions         Session[]
  accounts         Account[]
  idempotencyKeys  IdempotencyKey[]
  memberships      Membership[]
  shifts           Shift[]
  shiftChanges     ShiftChange[]
  preference       Preference?
  alerts           Alert[]                @relation("recipient")
  causedAlerts     Alert[]                @relation("actor")
  reminders        Reminder[]
  acknowledgements ShiftAcknowledgement[]
  requestedSwaps   SwapRequest[]          @relation("requester")
  targetedSwaps    SwapRequest[]          @relation("targetUser")
  takenSwaps       SwapRequest[]          @relation("taker")
  closedSwaps      SwapRequest[]          @relation("closedBy")
  conversations    ConversationMember[]
  messages         Message[]
  messageReports   MessageReport[]
  blocksCreated    UserBlock[]            @relation("blocker")
  blocksReceived   UserBlock[]            @relation("blocked")
  importJobs       ImportJob[]
  nameAliases      NameAlias[]
  timeOff          TimeOff[]
  calendarFeed     CalendarFeed?
}

model Session {
  id        String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  userId    String   @db.Uuid
  token     String   @unique
  expiresAt DateTime @db.Timestamptz(3)
  ipAddress String?
  userAgent String?
  createdAt DateTime @default(now()) @db.Timestamptz(3)
  updatedAt DateTime @default(now()) @updatedAt @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId])
  @@index([expiresAt])
}

model Account {
  id                    String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  userId                String    @db.Uuid
  accountId             String
  providerId            String
  accessToken           String?
  refreshToken          String?
  idToken               String?
  accessTokenExpiresAt  DateTime? @db.Timestamptz(3)
  refreshTokenExpiresAt DateTime? @db.Timestamptz(3)
  scope                 String?
  password              String?
  createdAt             DateTime  @default(now()) @db.Timestamptz(3)
  updatedAt             DateTime  @default(now()) @updatedAt @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId])
}

model Verification {
  id         String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  identifier String
  value      String
  expiresAt  DateTime @db.Timestamptz(3)
  createdAt  DateTime @default(now()) @db.Timestamptz(3)
  updatedAt  DateTime @default(now()) @updatedAt @db.Timestamptz(3)

  @@index([identifier])
}

/// Better Auth would store SMS codes in plain text, so they have their own table.
model SmsCode {
  phoneNumber  String   @id
  codeHash     String
  attemptCount Int      @default(0)
  expiresAt    DateTime @db.Timestamptz(3)
}

/// The stored response to a write, returned again when a client retries it.
model IdempotencyKey {
  userId      String   @db.Uuid
  key         String   @db.Uuid
  requestHash String
  response    Json
  createdAt   DateTime @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([userId, key])
  @@index([createdAt])
}

/// rate-limiter-flexible inserts by position, so the column order is fixed.
model RateLimitCounter {
  key    String  @id @db.VarChar(255)
  points Int     @default(0)
  expire BigInt?
}
