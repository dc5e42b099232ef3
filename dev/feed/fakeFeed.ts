import { serveStatic } from '@hono/node-server/serve-static';
import { type Context, Hono, type Next } from 'hono';
import { cors } from 'hono/cors';
import { createCameraRoutes } from './cameraRoutes';
import { createControlRoutes } from './controlRoutes';
import { CountyState } from './countyState';
import { type Endpoint, type Fault, FAULT_RESPONSES } from './faults';
import { predictTides } from './tides';
import { generateWeather } from './weather';

/** The fake county feed. Jest calls `app.request`; the dev server and Playwright serve `app`. */
export class FakeFeed {
  readonly app = new Hono();
  readonly county: CountyState;
  readonly faults = new Map<Endpoint, Fault>();
  /** Bodies that replace an endpoint's own. */
  readonly bodyOverrides = new Map<Endpoint, unknown>();
  /** The path and query of each GET request, oldest first. */
  readonly requestPaths: string[] = [];

  constructor(getNowMs: () => number = () => Date.now()) {
    const { app } = this;
    const county = new CountyState(getNowMs);
    this.county = county;

    app.route('/control', createControlRoutes(county, this.faults));
    app.use(cors({ allowMethods: ['GET'], maxAge: 3600 }));
    app.get('*', (context, next) => this.interceptRequest(context, next));

    app.get('/', (context) => context.redirect('/control'));
    app.get('/version', (context) => context.json({ version: county.version }));
    app.get('/statuses', (context) => context.json(county.statuses));
    app.get('/features', (context) =>
      context.json({
        version: county.version,
        generatedAt: new Date(getNowMs()).toISOString(),
        features: county.features.map((feature) => ({
          ...feature,
          photoUrl: feature.photoUrl && new URL(feature.photoUrl, context.req.url).href,
        })),
      }),
    );
    app.get('/tides/:stationId', (context) => {
      const tides = predictTides(context.req.param('stationId'), getNowMs());
      return tides ? context.json(tides) : context.notFound();
    });
    app.get('/weather', (context) => {
      const { lat, lon } = context.req.query();
      return context.json(generateWeather({ lat: Number(lat), lon: Number(lon) }, getNowMs()));
    });
    app.route('/', createCameraRoutes());
    app.get('/media/*', serveStatic({ root: 'dev/feed' }));
  }

  countRequests(pathPrefix: string): number {
    return this.requestPaths.filter((path) => path.startsWith(pathPrefix)).length;
  }

  private async interceptRequest(context: Context, next: Next): Promise<Response | void> {
    const { pathname, search } = new URL(context.req.url);
    this.requestPaths.push(pathname + search);
    const endpoint = pathname.split('/')[1] as Endpoint;
    const fault = this.faults.get(endpoint);
    if (fault) return FAULT_RESPONSES[fault]();
    if (this.bodyOverrides.has(endpoint)) return Response.json(this.bodyOverrides.get(endpoint));
    return next();
  }
}
