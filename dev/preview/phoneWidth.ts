import { Dimensions } from 'react-native';

const PHONE_WIDTH = 430;
/** A window that exceeds this in both directions is not a phone's, in either orientation. */
const MAX_PHONE_SHORT_SIDE = 500;

function applyPhoneWidth(): void {
  const isDesktop = Math.min(window.innerWidth, window.innerHeight) > MAX_PHONE_SHORT_SIDE;
  if (isDesktop) Dimensions.get('window').width = PHONE_WIDTH;
  Object.assign(document.body.style, {
    maxWidth: isDesktop ? `${PHONE_WIDTH}px` : 'none',
    margin: 'auto',
    outline: '1px solid #8884',
  });
}

/** Shows the app in a column of a phone's width when the browser window is a desktop's. */
export function simulatePhoneWidth(): void {
  applyPhoneWidth();
  Dimensions.addEventListener('change', applyPhoneWidth);
}
