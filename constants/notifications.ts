export const NOTIFICATION_CHANNEL_ID = "signing-updates";
