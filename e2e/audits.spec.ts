import { expect, test } from '@playwright/test';
import { findLayoutProblems } from './support/layoutAudit';
import { findWcagViolations } from './support/screenStates';

// Each accessibility check is shown a page that must fail it.

const FAULTY_PAGES = {
  'Clipped text: Lighthouse': '<div style="width:20px;overflow:hidden">Lighthouse</div>',
  'Overlapping text: One / Two': '<div>One</div><div style="margin-top:-1em">Two</div>',
  'Small control: Go': '<button style="width:60px;height:43px">Go</button>',
  'Unlabelled control: button': '<button style="width:44px;height:44px"></button>',
  'Unreachable control: Go':
    '<button style="width:60px;height:44px">Go</button><div style="position:fixed;inset:0"></div>',
};

for (const [expectedProblem, markup] of Object.entries(FAULTY_PAGES)) {
  test(`the layout audit reports "${expectedProblem}"`, async ({ page }) => {
    await page.setContent(`<div id="root">${markup}</div>`);
    expect(await page.evaluate(findLayoutProblems)).toEqual([expectedProblem]);
  });
}

test('the WCAG audit reports low contrast', async ({ page }) => {
  await page.setContent('<p style="color:#ccc;background:#fff">Faint text</p>');
  expect(await findWcagViolations(page)).toContainEqual(expect.stringContaining('color-contrast'));
});
