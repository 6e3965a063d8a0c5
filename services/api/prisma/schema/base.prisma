// The SQL migrations define the database. These models describe it to the client, and a test keeps
// the two in step.

generator client {
  provider            = "prisma-client"
  output              = "../../src/generated"
  moduleFormat        = "esm"
  importFileExtension = "ts"
  // The "fast" build keeps tens of megabytes more in memory.
  compilerBuild       = "small"
}

datasource db {
  provider = "postgresql"
}

model ProductionMark {
  opened Boolean @id @default(true)

  @@map("production_mark")
}
