import {expect, test, type Page} from '@playwright/test';
import {numbered, records, TODAY} from '../support/builders';
import {button, drag, exchangeStored, openApp, settled} from './driver';

async function openPlan(page: Page, count = 7) {
  await openApp(
    page,
    `${TODAY} 10:00`,
    records({tasks: numbered(count), settings: {dailyCount: 7}}),
  );
  await button(page, 'Plan tomorrow').click();
  await settled(page);
  return page.getByTestId('plan-row');
}

async function openQuickAdd(page: Page) {
  const rows = await openPlan(page, 0);
  await button(page, 'Add task').click();
  const devTools = await page.context().newCDPSession(page);
  const compose = async (...stages: string[]) => {
    for (const text of stages) {
      await devTools.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      });
    }
  };
  const field = page.getByLabel('New task');
  await expect(field).toBeFocused();
  return {rows, field, compose};
}

test('a short swipe follows the finger and springs back', async ({page}) => {
  const row = (await openPlan(page)).first();
  const left = async () => Math.round((await row.boundingBox())!.x);
  const start = await left();
  await drag(page, row, {x: -55}, () =>
    expect.poll(left).toBeLessThan(start - 30),
  );
  await expect.poll(left).toBe(start);
  await expect(row).toContainText('Task 1');
});

test('a slanting drag scrolls the list and removes nothing', async ({page}) => {
  await page.setViewportSize({width: 360, height: 480});
  const rows = await openPlan(page);
  const top = async () => (await rows.first().boundingBox())!.y;
  const start = await top();
  await drag(page, rows.nth(3), {x: -130, y: -220});
  await expect.poll(top).toBeLessThan(start - 80);
  await expect(rows).toHaveCount(7);
});

test('the second half of a double tap lands on nothing', async ({page}) => {
  await openPlan(page);
  const {x, y, width, height} = (await button(page, 'Confirm').boundingBox())!;
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.mouse.dblclick(x + width - 20, y + height / 2, {delay: 30});
  await expect(page.getByText('Tomorrow is confirmed: 7 tasks')).toBeVisible();
  await expect(page.getByRole('tab', {name: 'Today'})).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('a syllable can be composed as the 80th character, and quick add leaves none behind', async ({
  page,
}) => {
  const {rows, field, compose} = await openQuickAdd(page);
  await page.keyboard.insertText('가'.repeat(79));
  await compose('ㅎ', '하', '한');
  await button(page, 'Add').click();
  await expect(rows).toHaveText([new RegExp(`^가{79}한Added by you`)]);
  await button(page, 'Add task').click();
  await expect(field).toHaveValue('');
});

test('Enter that only ends a composition adds nothing', async ({page}) => {
  const {rows, field, compose} = await openQuickAdd(page);
  await compose('ㅇ', '우');
  await page.keyboard.press('Enter');
  await expect(field).toHaveValue('우');
  await expect(rows).toHaveCount(0);
});

test('pasted lines become one title, and a megabyte is refused at once', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const {rows, field} = await openQuickAdd(page);
  const paste = async (text: string) => {
    await page.evaluate(copied => navigator.clipboard.writeText(copied), text);
    await field.press('ControlOrMeta+a');
    await field.press('ControlOrMeta+v');
  };
  await paste('a'.repeat(1_000_000));
  await expect(page.getByRole('alert')).toHaveText(
    'Too long. Use 80 characters or fewer.',
  );
  await paste('\ufeff<b>Milk</b>\r\n$t(appName)\t👨‍👩‍👧‍👦\n');
  await field.press('Enter');
  await expect(rows).toContainText('<b>Milk</b> $t(appName) 👨‍👩‍👧‍👦');
});

test('with the keyboard up, quick add stays in view above a long list', async ({
  page,
}) => {
  await openPlan(page, 2000);
  await button(page, 'Add task').click();
  await page.getByLabel('New task').click();
  await page.setViewportSize({width: 360, height: 300});
  await expect(page.getByLabel('New task')).toBeInViewport({ratio: 1});
  expect(await page.getByTestId('candidate').count()).toBeLessThan(100);
});

test("a second tab cannot overwrite the first one's data, and takes over once that closes", async ({
  page,
  context,
}) => {
  await openPlan(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(
    second.getByText('The planner is open in another tab.'),
  ).toBeVisible();
  await button(page, 'Confirm').click();
  await expect
    .poll(async () => (await exchangeStored(page)).dayPlans?.[0].state)
    .toBe('confirmed');
  await page.close();
  await button(second, 'Retry').click();
  await expect(
    second.getByText('Tomorrow is confirmed: 7 tasks'),
  ).toBeVisible();
});
