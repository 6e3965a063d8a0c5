model SignIn {
  id         String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  userId     String   @map("user_id") @db.Uuid
  generation Int      @default(0)
  createdAt  DateTime @map("created_at") @db.Timestamptz(3)
  lastUsedAt DateTime @map("last_used_at") @db.Timestamptz(3)

  @@map("sign_ins")
}
