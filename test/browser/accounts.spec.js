import { PASSWORD, mailFilesTo, signIn as signInByApi, signUp } from '../support/index.js';
import { expect, test } from './support/fixtures.js';
import { button, fill, press, sees, seesNo, showTab, signIn } from './support/steps.js';

test.use({ requestsFail: true });

async function openMailedLink(page, server, email) {
  await fill(page, { Email: email });
  await press(page, 'Email me a sign-in link');
  await sees(page, 'No mail was sent');
  const findLink = async () =>
    /http\S+token=\S+/.exec((await mailFilesTo(server.dataDir, email)).at(-1))?.[0];
  await expect.poll(findLink).toBeTruthy();
  await page.goto(await findLink());
}

test('a wrong password is named, and a mailed link leads to a new one', async ({ server, org, open }) => {
  const page = await open();
  await signIn(page, org.staff.email, 'forgotten');
  await sees(page, 'Wrong email or password');
  await openMailedLink(page, server, org.staff.email);
  const link = page.url();
  await press(page, 'Sign in without the password');
  await fill(page, { 'New password': 'a new password' });
  await press(page, 'Save password');
  await press(page, 'OK');
  await sees(page, 'No leaks reported yet');
  expect((await signInByApi(server.url, org.staff.email, 'a new password')).id).toBe(org.staff.id);

  await page.goto(link);
  await sees(page, /link/i);
  await expect(button(page, /^Sign in/)).toBeHidden();
});

test('a first mailed link asks for the password, and a mistyped one costs nothing', async ({
  server,
  org,
  open,
}) => {
  const page = await open();
  await openMailedLink(page, server, org.staff.email);
  await fill(page, { Password: 'mistyped' });
  await press(page, 'Sign in');
  await sees(page, /Wrong password/);
  await fill(page, { Password: PASSWORD });
  await press(page, 'Sign in');
  await sees(page, 'No leaks reported yet');
  expect((await org.staff.get('/me')).has_password).toBe(true);
});

test('the profile and password are changed in Settings, which signs out other devices only', async ({
  org,
  open,
}) => {
  const [page, otherDevice] = await Promise.all([open(org.staff, { path: 'settings' }), open(org.staff)]);
  await press(page, 'Change password');
  await fill(page, { 'Current password': PASSWORD, 'New password': 'a new password' });
  await press(page, 'Save password');
  await press(page, 'OK');
  await sees(otherDevice, 'Email me a sign-in link');

  await press(page, 'Edit profile');
  await fill(page, { 'Your name': 'Night Custodian', Phone: '555-0117' });
  await press(page, 'Save profile');
  await expect(page.getByRole('heading', { name: 'Night Custodian' })).toBeVisible();
});

test('a tab follows another tab’s change of user, and shows nothing of the first', async ({ org, open }) => {
  await org.report();
  const first = await open(org.contractor);
  const second = await first.context().newPage();
  await second.goto(first.url());
  await sees(second, 'North School');
  await showTab(first, 'Settings');
  await press(first, 'Sign out');
  await signIn(first, org.rival.email);
  await sees(second, 'No leaks reported yet');
  await org.report();
  await org.report({ building_id: org.otherBuilding.id }, org.admin);
  await sees(second, 'South Depot');
  await seesNo(second, /North School/);
});

test('a link to a leak waits for the sign-in when the saved one has ended', async ({ server, org, open }) => {
  const leak = await org.report();
  const page = await open(org.contractor);
  await page.goto('about:blank');
  await org.contractor.post('/me/password', { current_password: PASSWORD, new_password: 'a new password' });

  await page.goto(`${server.url}/app/leaks/${leak.id}`);
  await signIn(page, org.contractor.email, 'a new password');
  await sees(page, leak.description);
  await sees(page, 'Timeline');
});

test('someone who created an organization by mistake can still join another', async ({
  server,
  org,
  open,
}) => {
  const { code } = await org.admin.post('/invites', {
    email: 'new@example.com',
    role: 'staff',
    building_ids: [org.building.id],
  });
  const newcomer = await signUp(server.url, 'new@example.com');
  await newcomer.post('/organizations', { name: 'A mistake' });
  await org.report();
  const page = await open(newcomer);
  await press(page, /Enter invite code/);
  await fill(page, { 'Invite code': code });
  await press(page, 'Join');
  await sees(page, 'North School');
});
