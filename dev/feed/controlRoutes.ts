import { statusItemSchema, statusSchema } from '@/lib/domain/models';
import { Hono } from 'hono';
import { z } from 'zod';
import { ALL_RAMPS_ID, renderControlPage } from './controlPage';
import { type CountyState, FIXTURE_FEATURES } from './countyState';
import { type Endpoint, ENDPOINTS, type Fault, FAULT_RESPONSES } from './faults';

const featureFormSchema = z.object({ featureId: z.string() });
const statusFormSchema = featureFormSchema.extend({ status: statusSchema, reason: z.string() });
const faultFormSchema = z.record(
  z.enum(ENDPOINTS),
  z.enum(['healthy', ...(Object.keys(FAULT_RESPONSES) as Fault[])]),
);

/** The control page, its forms, and `PUT /statuses`, which replaces the listed features' statuses. */
export function createControlRoutes(county: CountyState, faults: Map<Endpoint, Fault>): Hono {
  const routes = new Hono();
  const addForm = (path: string, applyForm: (form: unknown) => void): void => {
    routes.post(path, async (context) => {
      applyForm(await context.req.parseBody());
      return context.redirect('/control', 303);
    });
  };

  routes.get('/', (context) => context.html(renderControlPage(county, faults)));

  routes.put('/statuses', async (context) => {
    const items = z.array(statusItemSchema).parse(await context.req.json());
    items.forEach(({ featureId }) => county.removeStatus(featureId));
    county.statuses.push(...items);
    return context.json({ updatedCount: items.length });
  });

  addForm('/status', (form) => {
    const { featureId, status, reason } = statusFormSchema.parse(form);
    if (featureId === ALL_RAMPS_ID) county.setAllRampStatuses(status, reason);
    else county.setStatus(featureId, status, reason);
  });
  addForm('/remove-feature', (form) =>
    county.removeFeature(featureFormSchema.parse(form).featureId),
  );
  addForm('/restore-features', () => county.setFeatures(FIXTURE_FEATURES));
  addForm('/faults', (form) => {
    const choices = faultFormSchema.parse(form);
    for (const endpoint of ENDPOINTS) {
      const choice = choices[endpoint];
      if (choice === 'healthy') faults.delete(endpoint);
      else faults.set(endpoint, choice);
    }
  });

  routes.onError((error, context) =>
    context.text(error instanceof z.ZodError ? z.prettifyError(error) : error.message, 400),
  );
  return routes;
}
