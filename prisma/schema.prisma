generator client {
  provider = "prisma-client"
  output   = "../src/generated/prisma"
}

datasource db {
  provider = "postgresql"
}

/// One row, with id 1: what every server process on this database must agree on.
model Installation {
  id                Int    @id
  secretFingerprint String
}
