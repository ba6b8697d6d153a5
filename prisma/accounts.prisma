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
}

enum Plan {
  free
  paid
}
