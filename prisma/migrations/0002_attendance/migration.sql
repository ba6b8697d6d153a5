CREATE TABLE "Installation" (
  "id" INTEGER PRIMARY KEY,
  "secretFingerprint" TEXT NOT NULL
);

CREATE TABLE "Ledger" (
  "ownerId" TEXT PRIMARY KEY REFERENCES "User" ON DELETE CASCADE ON UPDATE CASCADE,
  "generation" UUID NOT NULL,
  "revision" INTEGER NOT NULL
);

CREATE TABLE "Room" (
  "id" UUID PRIMARY KEY,
  "ownerId" TEXT NOT NULL REFERENCES "Ledger" ON DELETE CASCADE ON UPDATE CASCADE,
  "revision" INTEGER NOT NULL,
  "name" TEXT NOT NULL,
  "description" TEXT,
  "createdAt" TEXT NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "deletedAt" TEXT
);
CREATE INDEX "Room_ownerId_revision_idx" ON "Room" ("ownerId", "revision");

CREATE TABLE "Participant" (
  "id" UUID PRIMARY KEY,
  "ownerId" TEXT NOT NULL REFERENCES "Ledger" ON DELETE CASCADE ON UPDATE CASCADE,
  "revision" INTEGER NOT NULL,
  "roomId" UUID NOT NULL,
  "name" TEXT NOT NULL,
  "externalId" TEXT,
  "notes" TEXT,
  "qrToken" TEXT,
  "active" BOOLEAN NOT NULL,
  "activeUpdatedAt" TEXT NOT NULL,
  "createdAt" TEXT NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "deletedAt" TEXT
);
CREATE UNIQUE INDEX "Participant_qrToken_key" ON "Participant" ("qrToken");
CREATE INDEX "Participant_ownerId_revision_idx" ON "Participant" ("ownerId", "revision");

CREATE TABLE "Session" (
  "id" UUID PRIMARY KEY,
  "ownerId" TEXT NOT NULL REFERENCES "Ledger" ON DELETE CASCADE ON UPDATE CASCADE,
  "revision" INTEGER NOT NULL,
  "roomId" UUID NOT NULL,
  "date" TEXT NOT NULL,
  "status" TEXT NOT NULL,
  "createdAt" TEXT NOT NULL,
  "updatedAt" TEXT NOT NULL
);
CREATE UNIQUE INDEX "Session_roomId_date_key" ON "Session" ("roomId", "date");
CREATE INDEX "Session_ownerId_revision_idx" ON "Session" ("ownerId", "revision");

CREATE TABLE "Mark" (
  "id" UUID NOT NULL,
  "ownerId" TEXT NOT NULL,
  "revision" INTEGER NOT NULL,
  "sessionId" UUID NOT NULL,
  "roomId" UUID NOT NULL,
  "date" TEXT NOT NULL,
  "participantId" UUID NOT NULL,
  "status" TEXT NOT NULL,
  "method" TEXT NOT NULL,
  "markedAt" TEXT NOT NULL,
  "updatedAt" TEXT NOT NULL,
  PRIMARY KEY ("sessionId", "participantId")
);
CREATE INDEX "Mark_ownerId_revision_idx" ON "Mark" ("ownerId", "revision");

CREATE FUNCTION "erase_marks"() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
  DELETE FROM "Mark" WHERE "ownerId" = OLD."ownerId";
  RETURN NULL;
END $$;
CREATE TRIGGER "Ledger_erase_marks" AFTER DELETE ON "Ledger"
  FOR EACH ROW EXECUTE FUNCTION "erase_marks"();

CREATE TABLE "Correction" (
  "id" UUID PRIMARY KEY,
  "ownerId" TEXT NOT NULL REFERENCES "Ledger" ON DELETE CASCADE ON UPDATE CASCADE,
  "revision" INTEGER NOT NULL,
  "markId" UUID NOT NULL,
  "roomId" UUID NOT NULL,
  "date" TEXT NOT NULL,
  "participantId" UUID NOT NULL,
  "from" TEXT NOT NULL,
  "to" TEXT NOT NULL,
  "at" TEXT NOT NULL
);
CREATE INDEX "Correction_ownerId_revision_idx" ON "Correction" ("ownerId", "revision");

CREATE TABLE "Import" (
  "ownerId" TEXT NOT NULL REFERENCES "Ledger" ON DELETE CASCADE ON UPDATE CASCADE,
  "id" UUID NOT NULL,
  "added" INTEGER NOT NULL,
  "skipped" INTEGER NOT NULL,
  PRIMARY KEY ("ownerId", "id")
);
