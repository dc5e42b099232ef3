import { Hono } from 'hono';

export function createCameraRoutes(): Hono {
  return new Hono().get('/cameras', (context) => context.json([]));
}
