export { NotificationPermissionSheet as default } from '@/components/settings/NotificationPermissionSheet';
