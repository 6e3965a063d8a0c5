enum Language {
  fr
  mg
  en

  @@map("language")
}

model User {
  id           String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  phone        String?   @unique
  language     Language
  tutorialDone Boolean   @default(false) @map("tutorial_done")
  createdAt    DateTime  @map("created_at") @db.Timestamptz(3)
  deletedAt    DateTime? @map("deleted_at") @db.Timestamptz(3)

  @@map("users")
}
