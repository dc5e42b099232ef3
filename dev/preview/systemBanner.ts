import { SECOND_MS } from '@/constants/intervals';

const BANNER_DURATION_MS = 15 * SECOND_MS;

const BANNER_CSS = `
  position: fixed; inset: 8px 8px auto; z-index: 9999; max-width: 420px; margin: auto;
  width: calc(100% - 16px); padding: 12px 16px; border: 0; border-radius: 18px;
  background: #f2f2f7; color: #111; box-shadow: 0 6px 24px #0008; cursor: pointer;
  font: 14px/1.35 system-ui; text-align: left; white-space: pre-line; overflow-wrap: anywhere;
`;

/** Stands in for a system surface, such as a notification or the share sheet. A tap closes it. */
export function showSystemBanner(
  { title, body }: { title: string; body: string },
  onTap?: () => void,
): void {
  const heading = Object.assign(document.createElement('strong'), { textContent: title });
  const banner = document.createElement('button');
  banner.style.cssText = BANNER_CSS;
  banner.append(heading, `\n${body}`);
  banner.addEventListener('click', () => {
    banner.remove();
    onTap?.();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
