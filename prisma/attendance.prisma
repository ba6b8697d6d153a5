// Days and stamps are the devices' own ISO strings. The merge rules compare them as text, and no
// time zone setting of a driver or a database can shift them. `stamps`, `activations` and `others`
// are JSON, which only those rules read.

/// An account's revision counter. Writers lock it, and the account's attendance goes with it.
model Ledger {
  ownerId      String        @id
  generation   String        @db.Uuid
  revision     Int
  /// That of the latest write.
  seal         String?       @db.Uuid
  owner        User          @relation(fields: [ownerId], references: [id], onDelete: Cascade)
  rooms        Room[]
  participants Participant[]
  sessions     Session[]
  corrections  Correction[]
  imports      Import[]
  seals        Seal[]
}

/// A random value for each write. A cursor that carries one proves that its history is this one.
model Seal {
  ownerId  String
  revision Int
  seal     String @db.Uuid
  ledger   Ledger @relation(fields: [ownerId], references: [ownerId], onDelete: Cascade)

  @@id([ownerId, revision])
}

model Room {
  id          String  @id @db.Uuid
  ownerId     String
  revision    Int
  name        String
  description String?
  createdAt   String
  updatedAt   String
  stamps      String?
  deletedAt   String?
  ledger      Ledger  @relation(fields: [ownerId], references: [ownerId], onDelete: Cascade)

  @@index([ownerId, revision])
}

/// `roomId` is no foreign key, since a deletion is kept even when its room has not arrived.
model Participant {
  id              String  @id @db.Uuid
  ownerId         String
  revision        Int
  roomId          String  @db.Uuid
  name            String
  externalId      String?
  notes           String?
  /// Null once deleted.
  qrToken         String? @unique
  active          Boolean
  activeUpdatedAt String
  activations     String?
  createdAt       String
  updatedAt       String
  stamps          String?
  deletedAt       String?
  ledger          Ledger  @relation(fields: [ownerId], references: [ownerId], onDelete: Cascade)

  @@index([ownerId, revision])
  @@index([roomId, externalId])
}

model Session {
  id         String  @id @db.Uuid
  ownerId    String
  revision   Int
  roomId     String  @db.Uuid
  date       String
  status     String
  createdAt  String
  updatedAt  String
  finishedAt String?
  deletedAt  String?
  ledger     Ledger  @relation(fields: [ownerId], references: [ownerId], onDelete: Cascade)

  @@unique([roomId, date])
  @@index([ownerId, revision])
}

/// A foreign key costs a lookup for each mark written, so a trigger on Ledger erases these instead.
model Mark {
  id            String @db.Uuid
  ownerId       String
  revision      Int
  sessionId     String @db.Uuid
  roomId        String @db.Uuid
  date          String
  participantId String @db.Uuid
  status        String
  method        String
  markedAt      String
  updatedAt     String
  takenBack     Boolean?
  others        String?

  @@id([sessionId, participantId])
  @@index([ownerId, revision])
}

model Correction {
  id            String @id @db.Uuid
  ownerId       String
  revision      Int
  markId        String @db.Uuid
  roomId        String @db.Uuid
  date          String
  participantId String @db.Uuid
  from          String?
  to            String?
  at            String
  step          Int?
  takenBack     Boolean?
  ledger        Ledger @relation(fields: [ownerId], references: [ownerId], onDelete: Cascade)

  @@index([ownerId, revision])
}

/// The answer to an import, kept so that a repeat of the call adds nobody.
model Import {
  ownerId String
  id      String @db.Uuid
  added   Int
  skipped Int
  ledger  Ledger @relation(fields: [ownerId], references: [ownerId], onDelete: Cascade)

  @@id([ownerId, id])
}
