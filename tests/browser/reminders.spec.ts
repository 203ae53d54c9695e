import {expect, test, type Page} from '@playwright/test';
import {BOTH_ON, numbered, records, TODAY} from '../support/builders';
import {button, exchangeStored, jumpTo, openApp} from './driver';

declare global {
  var shownNotifications: Notification[];
}

const data = records({tasks: numbered(3), settings: BOTH_ON});
const shown = (page: Page) =>
  page.evaluate(() => globalThis.shownNotifications.map(({title}) => title));

async function inSettings(page: Page, wall = `${TODAY} 19:00`) {
  await openApp(page, wall, data);
  await page.getByRole('tab', {name: 'Settings'}).click();
}

// Real notifications, kept so that a test can tap one.
test.beforeEach(({page}) =>
  page.addInitScript(() => {
    globalThis.shownNotifications = [];
    globalThis.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        globalThis.shownNotifications.push(this);
      }
    };
  }),
);

test('reminder, tap, Confirm: a confirmed plan in two taps', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['notifications']);
  await inSettings(page);
  await expect(
    page.getByText(
      'In a browser, reminders arrive only while this page is open.',
    ),
  ).toBeVisible();
  await page.getByLabel('Evening plan time').fill('19:30');
  await expect(page.getByText('Next: Wed, Jan 13 at 7:30 PM')).toBeVisible();
  await page.clock.runFor('29:00');
  expect(await shown(page)).toEqual([]);
  await page.clock.runFor('01:00');
  expect(await shown(page)).toEqual(['Time to plan tomorrow']);

  await page.evaluate(() =>
    globalThis.shownNotifications[0].dispatchEvent(new Event('click')),
  );
  await button(page, 'Confirm').click();
  await expect
    .poll(async () => (await exchangeStored(page)).dayPlans)
    .toMatchObject([{date: '2027-01-14', state: 'confirmed'}]);
  await jumpTo(page, '2027-01-14 19:30');
  await expect.poll(() => shown(page)).toHaveLength(2);
});

test('denied, then granted, recovers by itself', async ({page, context}) => {
  await context.grantPermissions([]);
  await inSettings(page, '2027-01-31 19:00');
  await expect(
    page.getByText('Notifications are off in system settings'),
  ).toHaveCount(2);
  await context.grantPermissions(['notifications']);
  await expect(page.getByText('Next: Sun, Jan 31 at 8:00 PM')).toHaveCount(2);
  await jumpTo(page, '2027-01-31 20:00');
  await expect
    .poll(async () => (await shown(page)).sort())
    .toEqual(['The month ends today', 'Time to plan tomorrow']);
});

test('a browser with no Notification API reads as denied', async ({page}) => {
  await page.addInitScript(() =>
    Reflect.deleteProperty(globalThis, 'Notification'),
  );
  await inSettings(page);
  await expect(
    page.getByText('Notifications are off in system settings'),
  ).toHaveCount(2);
});

test.describe(() => {
  test.use({timezoneId: ''});
  test('an open page follows a change of zone', async ({page, context}) => {
    await context.grantPermissions(['notifications']);
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setTimezoneOverride', {
      timezoneId: 'Asia/Seoul',
    });
    await inSettings(page, `${TODAY} 12:00`);
    await expect(page.getByText('Next: Wed, Jan 13 at 8:00 PM')).toBeVisible();
    await devTools.send('Emulation.setTimezoneOverride', {
      timezoneId: 'America/Los_Angeles',
    });
    await page.clock.runFor('01:00');
    await expect(page.getByText('Next: Tue, Jan 12 at 8:00 PM')).toBeVisible();
    await page.clock.runFor('59:00');
    expect(await shown(page)).toEqual(['Time to plan tomorrow']);
  });
});
