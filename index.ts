import { createDeviceServices } from './deviceServices';
import { registerApp } from './registerApp';

const feedUrl = process.env.EXPO_PUBLIC_COUNTY_FEED_URL;
if (!feedUrl) throw new Error('EXPO_PUBLIC_COUNTY_FEED_URL is not set');

registerApp(createDeviceServices(feedUrl));
