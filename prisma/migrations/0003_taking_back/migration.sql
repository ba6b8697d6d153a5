-- Null in each new column means what the row meant before, so no row is rewritten.

ALTER TABLE "Room" ADD COLUMN "stamps" TEXT;

ALTER TABLE "Participant" ADD COLUMN "stamps" TEXT, ADD COLUMN "activations" TEXT;
CREATE INDEX "Participant_roomId_externalId_idx" ON "Participant" ("roomId", "externalId");

ALTER TABLE "Session" ADD COLUMN "finishedAt" TEXT, ADD COLUMN "deletedAt" TEXT;

ALTER TABLE "Mark" ADD COLUMN "takenBack" BOOLEAN, ADD COLUMN "others" TEXT;

ALTER TABLE "Correction"
  ALTER COLUMN "from" DROP NOT NULL,
  ALTER COLUMN "to" DROP NOT NULL,
  ADD COLUMN "step" INTEGER,
  ADD COLUMN "takenBack" BOOLEAN;

ALTER TABLE "Ledger" ADD COLUMN "seal" UUID;

CREATE TABLE "Seal" (
  "ownerId" TEXT NOT NULL REFERENCES "Ledger" ON DELETE CASCADE ON UPDATE CASCADE,
  "revision" INTEGER NOT NULL,
  "seal" UUID NOT NULL,
  PRIMARY KEY ("ownerId", "revision")
);
