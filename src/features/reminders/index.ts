export { ReminderBanner } from './components/ReminderBanner';
export { ReminderBannerView } from './components/ReminderBanner.view';
export { ReminderCheckSheet } from './components/ReminderCheckSheet';
export { ReminderStatusBadge } from './components/ReminderStatusBadge';
export { useNotificationPresses } from './hooks/useNotificationPresses';
export { useReminderSync } from './hooks/useReminderSync';
export { useRequestReminderPermission } from './hooks/useRequestReminderPermission';
export { selectReminderStatus, type ReminderStatus } from './reminderStatus';
