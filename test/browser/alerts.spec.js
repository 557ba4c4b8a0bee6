import { expect, test } from './support/fixtures.js';
import {
  banner,
  button,
  checkbox,
  goBack,
  openBanner,
  press,
  row,
  sees,
  showTab,
  text,
} from './support/steps.js';

test('an urgent banner stays until a colleague acknowledges, and another goes by itself', async ({
  org,
  open,
}) => {
  const contractor = await open(org.contractor);
  const urgent = await org.report({ severity: 'severe' });
  await org.report();
  await expect(banner(contractor)).toContainText('2 new alerts');
  await expect(banner(contractor)).not.toContainText('2 new alerts');
  await expect(banner(contractor)).toContainText('New leak 1001: Severe');
  await org.act(org.contractor2, urgent, 'acknowledge');
  await expect(banner(contractor)).toBeHidden();
  await expect(row(contractor, urgent)).toBeHidden();
});

test('sixty alerts are one banner, and the inbox pages and marks them read', async ({ org, open }) => {
  const contractor = await open(org.contractor);
  for (let count = 0; count < 60; count += 1) await org.report({ active_water: true });
  await openBanner(contractor, '60 new alerts');
  await expect(contractor).toHaveTitle('(60) Inbox · Roof Leak');

  await press(contractor, /^New leak 1060/);
  await expect(contractor).toHaveTitle(/^\(59\)/);
  await goBack(contractor);
  await expect(button(contractor, /^New leak 1060/)).not.toContainText('Unread');
  await expect(contractor.getByRole('tab', { name: 'Inbox, 59 unread' })).toBeVisible();
  await press(contractor, 'Mark all read');
  await expect(contractor).toHaveTitle('Inbox · Roof Leak');
  await expect(text(contractor, /Unread/)).toHaveCount(0);

  await contractor.mouse.move(200, 400);
  await expect(async () => {
    await contractor.mouse.wheel(0, 3000);
    await expect(button(contractor, /^New leak 1001/)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test('a hidden tab announces an alert with a notification and a sound', async ({ org, open }) => {
  const contractor = await open(org.contractor, { permissions: ['notifications'] });
  await contractor.evaluate(() => {
    // A headless browser has no other tab to put in front, no screen for a notification and no speaker.
    Object.defineProperty(document, 'hidden', { value: true });
    window.announced = [];
    const watch = (Real, describe) =>
      new Proxy(Real, {
        construct: (target, values) => window.announced.push(describe(...values)) && new Real(...values),
      });
    window.Notification = watch(Notification, (title) => title);
    window.OscillatorNode = watch(OscillatorNode, () => 'sound');
  });
  await org.report();
  await expect
    .poll(() => contractor.evaluate(() => window.announced))
    .toEqual(['sound', 'New leak 1001: Moderate. North School, Room 4']);
  await expect(contractor).toHaveTitle(/^\(1\)/);
});

test('the reporter sees how far the alert got, and no further', async ({ org, open }) => {
  const leak = await org.report();
  const staff = await open(org.staff, { path: `leaks/${leak.id}` });
  await expect(text(staff, 'Not yet')).toHaveCount(3);
  const contractor = await open(org.contractor);
  await expect(text(staff, 'Not yet')).toHaveCount(2);
  await row(contractor, leak).click();
  await sees(staff, 'Seen by Contractor One');
  await expect(button(staff, 'Call Main Roofing: 555-0100')).toBeVisible();
  await press(contractor, 'Acknowledge');
  await sees(staff, 'Acknowledged by Contractor One');
  await expect(button(staff, 'Call Main Roofing: 555-0100')).toBeHidden();
});

test('the toggle silences banners while the inbox fills, and the reporter is told so', async ({
  org,
  open,
}) => {
  await org.contractor2.patch('/me', { notifications_enabled: false });
  const contractor = await open(org.contractor, { path: 'settings' });
  await checkbox(contractor, 'Banners and mail').click();
  await expect(checkbox(contractor, 'Banners and mail')).not.toBeChecked();
  const leak = await org.report({ severity: 'severe' });
  await showTab(contractor, 'Inbox, 1 unread');
  await sees(contractor, /^New leak 1001/);
  await expect(banner(contractor)).toBeHidden();
  await sees(await open(org.staff, { path: `leaks/${leak.id}` }), 'The contractor has alerts turned off');
});

test.describe(() => {
  test.use({ requestsFail: true });

  test('no alert is missed or repeated across a server restart, a lost signal and a reload', async ({
    server,
    org,
    open,
  }) => {
    const contractor = await open(org.contractor);
    async function expectOnly(number) {
      await expect(banner(contractor).getByRole('button').first()).toHaveAccessibleName(
        new RegExp(`^New leak ${number}`),
      );
      await press(contractor, 'Dismiss alert');
    }

    await server.restart();
    await org.report({ active_water: true });
    await expectOnly(1001);

    await contractor.context().setOffline(true);
    await sees(contractor, /^Offline/);
    await org.report({ active_water: true });
    await contractor.context().setOffline(false);
    await expectOnly(1002);

    await contractor.goto('about:blank');
    await org.report({ active_water: true });
    await contractor.goto(server.url);
    await expectOnly(1003);
  });
});
