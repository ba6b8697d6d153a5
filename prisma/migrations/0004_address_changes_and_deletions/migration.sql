CREATE TABLE "AddressChange" (
  "userId" TEXT PRIMARY KEY REFERENCES "User" ("id") ON DELETE CASCADE ON UPDATE CASCADE,
  "email" TEXT NOT NULL,
  "expiresAt" TIMESTAMP(3) NOT NULL
);
CREATE INDEX "AddressChange_expiresAt_idx" ON "AddressChange" ("expiresAt");

CREATE TABLE "DeletedAccount" (
  "id" TEXT PRIMARY KEY
);
