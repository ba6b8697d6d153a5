model User {
  id            String   @id
  name          String
  email         String   @unique
  emailVerified Boolean  @default(false)
  image         String?
  plan          Plan     @default(free)
  createdAt     DateTime @default(now())
  updatedAt     DateTime @updatedAt
  ledger        Ledger?
  logins        Login[]
  credentials   Credential[]
  addressChange AddressChange?
}

enum Plan {
  free
  paid
}

/// Better Auth's session: one signed-in device. `token` is of no use without its signature.
model Login {
  id        String   @id
  userId    String
  token     String   @unique
  ipAddress String?
  userAgent String?
  expiresAt DateTime
  createdAt DateTime
  updatedAt DateTime
  user      User     @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId])
  @@index([expiresAt])
}

/// Better Auth's account: the password's hash.
model Credential {
  id         String   @id
  userId     String
  accountId  String
  providerId String
  password   String
  createdAt  DateTime
  updatedAt  DateTime
  user       User     @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId])
}

/// Better Auth's verification: the latest code of one address and purpose, both as keyed hashes.
model MailCode {
  id         String   @id
  identifier String   @unique
  value      String
  expiresAt  DateTime
  createdAt  DateTime
  updatedAt  DateTime

  @@index([expiresAt])
}

/// The address that an account has asked to move to. Its code is a MailCode.
model AddressChange {
  userId    String   @id
  email     String
  expiresAt DateTime
  user      User     @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([expiresAt])
}

/// The random id of an erased account, by which its devices and a restore learn of the deletion.
model DeletedAccount {
  id String @id
}

/// One use of a limit. `subject` is the keyed hash of an account's id, or of an e-mail or network address.
model Attempt {
  id        String   @id @default(uuid())
  subject   String
  kind      String
  expiresAt DateTime

  @@index([subject, kind])
  @@index([expiresAt])
}
