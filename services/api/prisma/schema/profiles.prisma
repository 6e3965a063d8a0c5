enum Goal {
  first_job
  new_job
  reconversion
  missions

  @@map("goal")
}

enum Availability {
  immediate
  one_month
  later

  @@map("availability")
}

model Profile {
  userId        String         @id @map("user_id") @db.Uuid
  goal          Goal
  sectors       String[]
  skills        String[]
  city          String
  remoteOk      Boolean        @map("remote_ok")
  contractTypes ContractType[] @map("contract_types")
  availability  Availability
  updatedAt     DateTime       @map("updated_at") @db.Timestamptz(3)

  @@map("profiles")
}
