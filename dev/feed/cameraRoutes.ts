import { Hono } from 'hono';
import cameraFixtures from './fixtures/cameras.json' with { type: 'json' };

const SEGMENT_DURATION_SECONDS = 2;
const CLIP_SEGMENT_COUNT = 4;
const PLAYLIST_SEGMENT_COUNT = 6;

/** Builds a sliding-window HLS playlist that repeats a clip, with a discontinuity after each pass. */
function buildLivePlaylist(elapsedSeconds: number): string {
  const firstSequenceNumber = Math.floor(elapsedSeconds / SEGMENT_DURATION_SECONDS);
  const lines = [
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    `#EXT-X-TARGETDURATION:${SEGMENT_DURATION_SECONDS}`,
    `#EXT-X-MEDIA-SEQUENCE:${firstSequenceNumber}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${Math.floor(firstSequenceNumber / CLIP_SEGMENT_COUNT)}`,
    '#EXT-X-MAP:URI="init.mp4"',
  ];
  for (let offset = 0; offset < PLAYLIST_SEGMENT_COUNT; offset += 1) {
    const sequenceNumber = firstSequenceNumber + offset;
    const segmentIndex = sequenceNumber % CLIP_SEGMENT_COUNT;
    if (segmentIndex === 0 && offset > 0) lines.push('#EXT-X-DISCONTINUITY');
    lines.push(
      `#EXTINF:${SEGMENT_DURATION_SECONDS.toFixed(3)},`,
      `segment-${segmentIndex}.m4s?sequence=${sequenceNumber}`,
    );
  }
  return `${lines.join('\n')}\n`;
}

/** The camera list and the live playlists. The playlist of a camera without `hasStream` is 404. */
export function createCameraRoutes(): Hono {
  const routes = new Hono();

  routes.get('/cameras', (context) =>
    context.json(
      cameraFixtures.map(({ id, name, town, online }) => {
        const mediaUrl = new URL(`/media/cameras/${id}`, context.req.url).href;
        const streamUrl = `${mediaUrl}/live.m3u8`;
        return { id, name, town, online, streamUrl, snapshotUrl: `${mediaUrl}/snapshot.webp` };
      }),
    ),
  );

  routes.get('/media/cameras/:cameraId/live.m3u8', (context) => {
    const camera = cameraFixtures.find(({ id }) => id === context.req.param('cameraId'));
    if (!camera?.hasStream) return context.notFound();
    // Video plays in real time, so the window ignores the feed's clock, which tests freeze.
    return context.body(buildLivePlaylist(process.uptime()), 200, {
      'Content-Type': 'application/vnd.apple.mpegurl',
      'Cache-Control': 'no-store',
    });
  });

  return routes;
}
