model SignIn {
  id         String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  userId     String   @map("user_id") @db.Uuid
  generation Int      @default(0)
  requestKey String?  @map("request_key")
  createdAt  DateTime @map("created_at") @db.Timestamptz(3)
  lastUsedAt DateTime @map("last_used_at") @db.Timestamptz(3)

  @@map("sign_ins")
}

model SmsSend {
  id            BigInt   @id @default(autoincrement())
  phoneKey      String   @map("phone_key")
  addressKey    String   @map("address_key")
  abroad        Boolean
  language      Language
  sentAt        DateTime @map("sent_at") @db.Timestamptz(3)
  codeNonce     String   @map("code_nonce") @db.Uuid
  codeExpiresAt DateTime @map("code_expires_at") @db.Timestamptz(3)
  codeUsed      Boolean  @default(false) @map("code_used")

  @@map("sms_sends")
}

model WrongGuess {
  id         BigInt   @id @default(autoincrement())
  phoneKey   String   @map("phone_key")
  codeNonce  String   @map("code_nonce") @db.Uuid
  requestKey String?  @map("request_key")
  guessedAt  DateTime @map("guessed_at") @db.Timestamptz(3)

  @@map("wrong_guesses")
}
