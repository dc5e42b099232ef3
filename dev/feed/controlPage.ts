import { FEATURE_TYPES } from '@/constants/featureTypes';
import { PALETTES } from '@/constants/theme';
import { statusSchema } from '@/lib/domain/models';
import { indexStatusItems } from '@/lib/domain/statusDiff';
import { formatStatus } from '@/lib/domain/statusText';
import { html } from 'hono/html';
import type { CountyState } from './countyState';
import { type Endpoint, ENDPOINTS, type Fault, FAULT_RESPONSES } from './faults';

type Markup = ReturnType<typeof html>;

export const ALL_RAMPS_ID = '*';

const { background, card, raised, border, text, accent, onAccent } = PALETTES.dark;

function renderOptions(values: readonly string[], selectedValue?: string): Markup[] {
  return values.map(
    (value) => html`<option ${value === selectedValue && 'selected'}>${value}</option>`,
  );
}

function renderFeatureOptions({ features, statuses }: CountyState): Markup[] {
  const itemsById = indexStatusItems(statuses);
  return Object.entries(FEATURE_TYPES).map(([featureType, { label }]) => {
    const options = features
      .filter(({ type }) => type === featureType)
      .map(({ id, name, type }) => {
        const item = itemsById.get(id);
        return html`<option value="${id}">
          ${name} ${item && `(${formatStatus(type, item)})`}
        </option>`;
      });
    return html`<optgroup label="${label}">${options}</optgroup>`;
  });
}

export function renderControlPage(county: CountyState, faults: Map<Endpoint, Fault>): Markup {
  const featureOptions = renderFeatureOptions(county);
  const faultFields = ENDPOINTS.map((endpoint) => {
    const options = renderOptions(
      ['healthy', ...Object.keys(FAULT_RESPONSES)],
      faults.get(endpoint),
    );
    return html`<label
      >/${endpoint}
      <select name="${endpoint}">
        ${options}
      </select></label
    >`;
  });

  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <link rel="icon" href="data:," />
      <title>Fake county feed</title>
      <style>
        body {
          max-width: 36rem;
          margin: auto;
          padding: 1rem;
          font-family: system-ui;
          background: ${background};
          color: ${text};
        }
        form {
          display: grid;
          gap: 0.75rem;
          margin-block: 1rem;
          padding: 1rem;
          background: ${card};
          border: 1px solid ${border};
          border-radius: 14px;
        }
        h2 {
          margin: 0;
        }
        label {
          display: grid;
          grid-template-columns: 6rem minmax(0, 1fr);
          align-items: center;
        }
        select,
        input,
        button {
          padding: 0.7rem;
          font: inherit;
          background: ${raised};
          color: inherit;
          border: 0;
          border-radius: 10px;
        }
        button {
          background: ${accent};
          color: ${onAccent};
          font-weight: 600;
        }
      </style>
      <h1>Fake county feed</h1>
      <p>
        The app shows a status change at its next poll, within 60 s. It shows a removed feature
        after a reload or a return to the foreground.
      </p>
      <form method="post" action="/control/status" aria-label="Status">
        <h2>Status</h2>
        <label
          >Feature
          <select name="featureId">
            <option value="${ALL_RAMPS_ID}">All ramps</option>
            ${featureOptions}
          </select></label
        >
        <label
          >Status
          <select name="status">
            ${renderOptions(statusSchema.options, 'closed')}
          </select></label
        >
        <label>Reason <input name="reason" placeholder="Optional" /></label>
        <button>Set status</button>
      </form>
      <form method="post" action="/control/remove-feature" aria-label="Features">
        <h2>Features (${county.features.length})</h2>
        <label
          >Feature
          <select name="featureId">
            ${featureOptions}
          </select></label
        >
        <button>Remove feature</button>
        <button formaction="/control/restore-features">Restore all features</button>
      </form>
      <form method="post" action="/control/faults" aria-label="Faults">
        <h2>Faults</h2>
        ${faultFields}
        <button>Apply faults</button>
      </form>
    </html>`;
}
