export const FAVOURITES_KEY = 'shoreway/favourites';
export const SETTINGS_KEY = 'shoreway/settings';
export const LAST_STATUS_KEY = 'shoreway/lastStatusById';
export const LOG_KEY = 'shoreway/log';
export const CACHE_KEY_PREFIX = 'shoreway/cache/';
export const BACKUP_KEY_PREFIX = 'shoreway/backup/';
