// Triggers on offers and sources write both tables.

model CatalogueVersion {
  id      Boolean @id @default(true)
  version Int

  @@map("catalogue_version")
}

model OfferVersion {
  offerId   String @id @map("offer_id") @db.Uuid
  addedIn   Int    @map("added_in")
  changedIn Int    @map("changed_in")

  @@map("offer_versions")
}
