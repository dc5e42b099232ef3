/** The default time of every test and screenshot: Saturday 9:41 AM in the county. */
export const TEST_INSTANT = '2027-01-09T14:41:00Z';

/** 9 PM on the same day, outside driving hours. */
export const NIGHT_INSTANT = '2027-01-10T02:00:00Z';
