model ImportSighting {
  importId        String   @map("import_id") @db.Uuid
  sourceId        String   @map("source_id")
  externalId      String   @map("external_id")
  importStartedAt DateTime @map("import_started_at") @db.Timestamptz(3)

  @@id([importId, sourceId, externalId])
  @@map("import_sightings")
}
