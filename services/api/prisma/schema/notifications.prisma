enum NotificationMode {
  off
  instant
  daily

  @@map("notification_mode")
}

enum PushPlatform {
  ios
  android

  @@map("push_platform")
}

model NotificationSettings {
  userId         String           @id @map("user_id") @db.Uuid
  mode           NotificationMode
  dailyTime      String           @map("daily_time")
  timezone       String
  minScore       Int              @map("min_score")
  alertsVersion  Int              @map("alerts_version")
  summaryVersion Int              @map("summary_version")
  alertedIds     String[]         @default([]) @map("alerted_ids") @db.Uuid
  lastAlertAt    DateTime?        @map("last_alert_at") @db.Timestamptz(3)
  alertsThatDay  Int              @default(0) @map("alerts_that_day")
  lastSummaryAt  DateTime?        @map("last_summary_at") @db.Timestamptz(3)
  nextSummaryAt  DateTime         @map("next_summary_at") @db.Timestamptz(3)
  failedSends    Int              @default(0) @map("failed_sends")
  retryAt        DateTime?        @map("retry_at") @db.Timestamptz(3)
  claimedUntil   DateTime?        @map("claimed_until") @db.Timestamptz(3)

  @@map("notification_settings")
}

model PushToken {
  token     String       @id
  signInId  String       @unique @map("sign_in_id") @db.Uuid
  userId    String       @map("user_id") @db.Uuid
  platform  PushPlatform
  updatedAt DateTime     @map("updated_at") @db.Timestamptz(3)

  @@map("push_tokens")
}
