import '@expo/metro-runtime';
import type { Services } from '@/lib/services/services';
import { registerApp } from '@/registerApp';

/* eslint-disable @typescript-eslint/no-require-imports -- each module crashes on the other platform */
function createServices(): Services {
  if (process.env.EXPO_OS === 'web')
    return require('./preview/previewServices').createPreviewServices();
  return require('./phoneServices').createPhoneServices();
}

registerApp(createServices());
