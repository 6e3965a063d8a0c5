enum ContractType {
  cdi
  cdd
  mission
  internship

  @@map("contract_type")
}

enum OfferStatus {
  active
  expired

  @@map("offer_status")
}

enum SwipeAction {
  like
  pass

  @@map("swipe_action")
}

model Source {
  id           String    @id
  name         String
  homeUrl      String    @map("home_url")
  active       Boolean   @default(true)
  lastImportAt DateTime? @map("last_import_at") @db.Timestamptz(3)
  offers       Offer[]

  @@map("sources")
}

model Offer {
  id           String        @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  sourceId     String        @map("source_id")
  externalId   String        @map("external_id")
  title        String
  company      String
  city         String?
  remote       Boolean
  contractType ContractType? @map("contract_type")
  sector       String?
  skills       String[]
  description  String
  url          String
  postedAt     DateTime      @map("posted_at") @db.Timestamptz(3)
  expiresAt    DateTime?     @map("expires_at") @db.Timestamptz(3)
  status       OfferStatus   @default(active)
  ingestedAt   DateTime      @map("ingested_at") @db.Timestamptz(3)
  source       Source        @relation(fields: [sourceId], references: [id])
  swipes       Swipe[]
  favourites   Favourite[]

  @@unique([sourceId, externalId])
  @@map("offers")
}

model Swipe {
  userId    String      @map("user_id") @db.Uuid
  offerId   String      @map("offer_id") @db.Uuid
  action    SwipeAction
  createdAt DateTime    @map("created_at") @db.Timestamptz(3)
  position  BigInt      @default(autoincrement())
  offer     Offer       @relation(fields: [offerId], references: [id])

  @@id([userId, offerId])
  @@map("swipes")
}

model Favourite {
  userId    String   @map("user_id") @db.Uuid
  offerId   String   @map("offer_id") @db.Uuid
  createdAt DateTime @map("created_at") @db.Timestamptz(3)
  offer     Offer    @relation(fields: [offerId], references: [id])

  @@id([userId, offerId])
  @@map("favourites")
}
