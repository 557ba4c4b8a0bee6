import { atOnce } from '../support/wait.js';
import { expect, test } from './support/fixtures.js';
import {
  DESK,
  button,
  checkbox,
  choose,
  countTaps,
  field,
  fill,
  openBanner,
  pick,
  press,
  row,
  sees,
  seesNo,
  showTab,
  text,
} from './support/steps.js';

const HOUR_MS = 3_600_000;
const OPEN_TAB = /\/leaks\?.*status=reported/;
const rows = (page) => button(page, /^Leak \d+ ·/);
const numbered = (...numbers) => numbers.map((number) => new RegExp(`^Leak ${number}`));

async function dispatched(org, crew_name, hoursFromNow) {
  const planned_arrival = new Date(Date.now() + hoursFromNow * HOUR_MS);
  return org.act(org.contractor, await org.leakIn('acknowledged'), 'dispatch', {
    crew_name,
    planned_arrival,
  });
}

test('40 leaks in 12 buildings are dispatched, one crew a building, in at most 80 taps', async ({
  org,
  open,
}) => {
  const buildings = await atOnce(12, (index) =>
    org.addBuilding(`Site ${index + 10}`, { contractor_company_id: org.company.id }),
  );
  await atOnce(40, (index) => org.report({ building_id: buildings[index % 12].id }, org.admin));
  const dispatcher = await open(org.contractor);
  const taps = await countTaps(dispatcher);

  await checkbox(dispatcher, 'Group by building').click();
  for (let done = 0; done < 12; done += 1) {
    const heading = checkbox(dispatcher, /^Site/).first();
    const [site] = /Site \d\d/.exec(await heading.textContent());
    await heading.click();
    await press(dispatcher, /^Acknowledge and dispatch \([34]\)/);
    const crew = `Truck ${(done % 5) + 1}`;
    if (done < 5) {
      await field(dispatcher, 'Crew name').click();
      await fill(dispatcher, { 'Crew name': crew });
    } else {
      await choose(dispatcher, new RegExp(`^${crew} \\d+ open jobs`));
    }
    await choose(dispatcher, 'In 2 hours');
    await press(dispatcher, 'Acknowledge and dispatch');
    await expect(dispatcher.getByRole('tab', { name: /^Open/ })).toBeVisible();
    await expect(checkbox(dispatcher, site)).toBeHidden();
  }

  await sees(dispatcher, 'No leaks are waiting');
  expect(await taps()).toBe(61);
  const { items } = await org.admin.get('/leaks', { status: 'dispatched' });
  expect(items).toHaveLength(40);
  expect(new Set(items.map((leak) => `${leak.building_id} ${leak.crew_name}`)).size).toBe(12);
});

test('one leak goes from its banner to Dispatched in five taps', async ({ org, open }) => {
  await org.leakIn('dispatched');
  const dispatcher = await open(org.contractor);
  const taps = await countTaps(dispatcher);
  const leak = await org.report({ severity: 'severe' });
  await openBanner(dispatcher, 'New leak 1002');
  await press(dispatcher, 'Acknowledge and dispatch');
  await choose(dispatcher, 'Crew A 1 open job');
  await choose(dispatcher, 'In 1 hour');
  await press(dispatcher, 'Acknowledge and dispatch');
  await expect
    .poll(() => org.admin.get(`/leaks/${leak.id}`))
    .toMatchObject({ status: 'dispatched', crew_name: 'Crew A' });
  expect(await taps()).toBe(5);
});

test.describe(() => {
  test.use({ requestsFail: true });

  test('two dispatchers on one list acknowledge each leak once, and both screens end up right', async ({
    org,
    open,
  }) => {
    const leaks = await atOnce(55, () => org.report());
    const pages = await Promise.all([open(org.contractor), open(org.contractor2)]);
    for (const page of pages) {
      await checkbox(page, 'Select all').click();
      await sees(page, '55 selected');
      await page.context().setOffline(true);
      await press(page, 'Acknowledge (55)');
      await expect(button(page, 'Dispatch (55)')).toBeVisible();
    }
    await Promise.all(pages.map((page) => page.context().setOffline(false)));

    const losses = () =>
      Promise.all(pages.map((page) => page.getByText('Already acknowledged', { exact: true }).count()));
    await expect.poll(async () => (await losses()).reduce((a, b) => a + b)).toBe(55);
    for (const page of pages) {
      if (await button(page, 'OK').isVisible()) await press(page, 'OK');
      await sees(page, 'No leaks are waiting');
      await expect(page.getByRole('tab', { name: 'In progress, 55' })).toBeVisible();
    }
    for (const { id } of leaks) {
      const { timeline } = await org.admin.get(`/leaks/${id}`);
      expect(timeline.map(({ type }) => type)).toEqual(['reported', 'acknowledged']);
    }
  });
});

test('Select all ticks every page, also when tapped while the list is being fetched', async ({
  org,
  open,
}) => {
  await atOnce(120, () => org.report());
  const dispatcher = await open(org.contractor);
  await expect(rows(dispatcher).first()).toBeVisible();
  const isWhole = (element) => element.scrollWidth <= element.clientWidth;
  expect(await text(dispatcher, '99+').evaluate(isWhole)).toBe(true);

  await dispatcher.route(OPEN_TAB, (route) => sees(dispatcher, /\d selected$/).then(() => route.continue()));
  await Promise.all([dispatcher.waitForRequest(OPEN_TAB), org.report()]);
  await checkbox(dispatcher, 'Select all').click();
  await sees(dispatcher, '121 selected');
});

test('a long list takes new, worse and acknowledged leaks without fetching its pages again', async ({
  org,
  open,
}) => {
  await atOnce(120, () => org.report());
  const last = await org.report();
  const dispatcher = await open(org.contractor);
  await checkbox(dispatcher, 'Select all').click();
  await sees(dispatcher, '121 selected');
  await press(dispatcher, 'Clear');
  const neverAnswer = () => {};
  await dispatcher.route(OPEN_TAB, neverAnswer);
  const startsWith = async (...numbers) => {
    for (const [index, title] of numbered(...numbers).entries())
      await expect(rows(dispatcher).nth(index)).toHaveText(title);
  };

  const dripping = await org.report({ active_water: true });
  await startsWith(1122, 1001);
  await org.act(org.staff, last, 'worsen', { severity: 'severe' });
  await startsWith(1121, 1122, 1001);
  await org.report({ severity: 'minor' });
  await org.act(org.contractor2, dripping, 'acknowledge');
  await startsWith(1121, 1001, 1002);

  await checkbox(dispatcher, 'Select all').click();
  await sees(dispatcher, '122 selected');
});

test('the triage list is ordered, searched, and stands beside the open leak at a desk', async ({
  org,
  open,
}) => {
  await org.report({ severity: 'minor', location_text: 'Cafétéria' });
  await org.report();
  await org.report();
  const urgent = await org.report({ severity: 'minor', hazards: ['near_electrics'] });
  const dispatcher = await open(org.contractor, { viewport: DESK });
  await expect(rows(dispatcher)).toHaveText(numbered(1004, 1002, 1003, 1001));

  await row(dispatcher, urgent).click();
  await sees(dispatcher, 'Hatch code 4321');
  await press(dispatcher, 'Acknowledge: leak 1004');
  await expect(rows(dispatcher)).toHaveCount(3);
  await expect(button(dispatcher, 'Dispatch')).toBeVisible();

  await dispatcher.getByRole('searchbox').fill(' CAFETERIA ');
  await expect(rows(dispatcher)).toHaveText(numbered(1001));
});

test('a crew lead’s filter gives their jobs in arrival order, and is remembered', async ({ org, open }) => {
  await dispatched(org, 'Truck 1', 4);
  await dispatched(org, 'Truck 2', 1);
  const late = await dispatched(org, 'Truck 1', -1);
  const lead = await open(org.contractor);
  await showTab(lead, 'In progress');
  await pick(lead, 'Crew', 'Truck 1');
  await lead.reload();
  await expect(rows(lead)).toHaveText(numbered(1003, 1001));
  await expect(row(lead, late)).toContainText('Crew overdue');
  await press(lead, 'Crew on site: leak 1003');
  await expect(row(lead, late)).toContainText('Truck 1, on site since');
  await seesNo(lead, 'Crew overdue');
});

test('a rescheduled arrival is right for a viewer in another time zone', async ({ org, open }) => {
  const path = `leaks/${(await org.leakIn('dispatched')).id}`;
  const dispatcher = await open(org.contractor, { path, timezoneId: 'America/Chicago' });
  const owner = await open(org.owner, { path, timezoneId: 'Asia/Kolkata' });
  await press(dispatcher, 'Reschedule');
  await choose(dispatcher, 'No roof access');
  await fill(dispatcher, { 'Planned arrival': '2099-01-15T14:00' });
  await press(dispatcher, 'Reschedule');
  await sees(dispatcher, 'Jan 15, 2099, 2:00 PM');
  await sees(owner, 'Jan 16, 2099, 1:30 AM');
  await sees(owner, /No roof access/);
});

test('several jobs are rescheduled and marked on site together, and keep their crews', async ({
  org,
  open,
}) => {
  await dispatched(org, 'Truck 1', 1);
  await dispatched(org, 'Truck 2', 2);
  const dispatcher = await open(org.contractor, { timezoneId: 'UTC' });
  await showTab(dispatcher, 'In progress');
  await checkbox(dispatcher, 'Select all').click();
  await press(dispatcher, 'Reschedule (2)');
  await choose(dispatcher, 'Unsafe weather');
  await choose(dispatcher, 'Tomorrow morning');
  await press(dispatcher, 'Reschedule');
  await expect(rows(dispatcher)).toHaveText([/Truck 1, due \w+ 8:00 AM/, /Truck 2, due \w+ 8:00 AM/]);

  await checkbox(dispatcher, 'Select all').click();
  await press(dispatcher, 'Crew on site (2)');
  const visit = { planned_arrival: expect.stringContaining('T08:00:00'), arrived_at: expect.any(String) };
  await expect
    .poll(async () => (await org.admin.get('/leaks')).items)
    .toMatchObject([
      { ...visit, crew_name: 'Truck 2' },
      { ...visit, crew_name: 'Truck 1' },
    ]);
});

test('a contractor logs a leak that was phoned in', async ({ org, open }) => {
  const dispatcher = await open(org.contractor);
  await press(dispatcher, 'Log a leak');
  for (const choice of ['Library roof', 'Moderate', 'Yes']) await choose(dispatcher, choice);
  await fill(dispatcher, { Description: 'Phoned in by the office', 'Call-back number': '555-0142' });
  await press(dispatcher, 'Send report');
  await press(dispatcher, 'Open the leak');
  await expect(button(dispatcher, 'Call Reporter: 555-0142')).toBeVisible();
  await expect(button(dispatcher, 'Acknowledge')).toBeVisible();
});

test('the details answer a crew’s questions in order', async ({ org, open }) => {
  const [area] = org.areas;
  await org.admin.patch(`/roof-areas/${area.id}`, {
    roof_system: 'TPO',
    warranty_holder: 'Test Membranes',
    warranty_ends_on: '2099-01-01',
  });
  await org.leakIn('verified', { roof_area_id: area.id });
  const leak = await org.report({ roof_area_id: area.id });
  const crew = await open(org.contractor, {
    path: `leaks/${leak.id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(crew.getByRole('heading', { level: 2 })).toHaveText([
    'North School',
    'Where',
    'What it looks like',
    'Whom to call',
    'How to get up',
    'The roof',
    'Earlier leaks here',
    'Timeline',
  ]);
  await sees(crew, 'Repeat leak');
  await sees(crew, /Under warranty. Check with Test Membranes/);
  await sees(crew, 'Flashing: Resealed the flashing');
  await press(crew, 'Copy address');
  await sees(crew, 'Copied');
  expect(await crew.evaluate(() => navigator.clipboard.readText())).toBe('1 Test Street');
});
