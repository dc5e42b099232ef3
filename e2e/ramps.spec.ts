import { expect, test } from './support/fixtures';

test('a poll that closes one ramp changes that row alone', async ({ app, page }) => {
  await app.open('/ramps');
  await page.getByRole('button', { name: /^Granada Blvd, Open/ }).waitFor();
  const changedRows = await page.evaluateHandle(() => {
    const names = new Set();
    for (const row of document.querySelectorAll('[aria-label*=", updated"]')) {
      const observer = new MutationObserver(() => names.add(row.ariaLabel.split(',')[0]));
      observer.observe(row, {
        attributes: true,
        characterData: true,
        childList: true,
        subtree: true,
      });
    }
    return names;
  });

  app.feed.county.setStatus('NS-118', 'closed');
  await app.advanceToNextPoll();

  await expect(page.getByRole('button', { name: /^3rd Ave, Closed/ })).toBeVisible();
  expect(await changedRows.evaluate((names) => [...names])).toEqual(['3rd Ave']);
});

test('a ramp closed on the control page is announced after 60 s', async ({
  app,
  page,
  context,
}) => {
  await app.open('/ramps');
  await page.getByText('Checked just now').waitFor();
  const controlPage = await context.newPage();
  await controlPage.goto(`http://127.0.0.1:${app.ports.feed}/control`);
  const statusForm = controlPage.getByRole('form', { name: 'Status' });
  await statusForm.getByLabel('Feature').selectOption('NS-118');
  await statusForm.getByRole('button', { name: 'Set status' }).click();
  await expect(statusForm).toContainText('3rd Ave (Closed)');
  await app.advanceToNextPoll();
  await expect(app.getAnnouncements()).toHaveText(['3rd Ave is now Closed']);
});

for (const [reducedMotion, isAnimationExpected] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`with the motion preference "${reducedMotion}", a changed row's animation is ${isAnimationExpected ? 'on' : 'off'}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.open('/ramps');
    const row = page.getByRole('button', { name: /^3rd Ave, / });
    await expect(row).toContainText('Open');
    const opacities = await row.evaluateHandle(({ firstElementChild: highlight }) => {
      const values = [];
      new MutationObserver(() => values.push(Number(highlight.style.opacity))).observe(highlight, {
        attributes: true,
      });
      return values;
    });

    app.feed.county.setStatus('NS-118', 'closed');
    await app.advanceToNextPoll();
    await expect(row).toContainText('Closed');
    await page.clock.runFor(500);
    expect(await opacities.evaluate((values) => values.some((opacity) => opacity > 0))).toBe(
      isAnimationExpected,
    );
  });
}

test('a relaunch in airplane mode shows the cache and the offline banner', async ({
  app,
  page,
}) => {
  await app.open('/ramps');
  await expect(page.getByRole('heading', { name: '19 of 27 open' })).toBeVisible();
  await app.open('/ramps', { network: 'offline' });
  await expect(page.getByRole('heading', { name: '19 of 27 were open' })).toBeVisible();
  await expect(page.getByText('Offline: last updated 9:41 AM')).toBeVisible();
});

test('a response whose body never ends is abandoned, and the last state stays', async ({
  app,
  page,
}) => {
  await app.open('/ramps');
  await page.getByText('Checked just now').waitFor();
  app.feed.faults.set('statuses', 'slow');
  await app.advanceToNextPoll();
  const abortedRequest = page.waitForEvent('requestfailed');
  await page.clock.fastForward(10_000);
  expect((await abortedRequest).url()).toContain('/statuses');
  await expect(page.getByRole('heading', { name: '19 of 27 were open' })).toBeVisible();
});

test('markup in feed text is shown as text', async ({ app, page }) => {
  app.feed.county.setStatus('NS-110', 'closed', '<b>Sand</b> & surf');
  await app.open('/ramps');
  await expect(page.getByText('<b>Sand</b> & surf')).toBeVisible();
});
