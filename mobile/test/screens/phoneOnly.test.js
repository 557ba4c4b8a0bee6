import { AppState, Platform, RefreshControl } from 'react-native';
import { serveTests } from '../support/backend';
import { openAs, openLeak } from '../support/steps';

const backend = serveTests();

test('when its poll has died unnoticed, a pull fetches the list and the foreground brings the alert', async () => {
  const org = await backend.newOrganization();
  AppState.addEventListener.mockClear();
  const app = await openAs(org.contractor, backend);
  const { phone } = app;
  const { link } = phone;
  await new Promise((pollHangs) => {
    phone.link = (request, deliver) =>
      request.path.startsWith('/notifications?') ? new Promise(() => pollHangs()) : deliver(request);
    phone.setOnline(true);
  });
  phone.link = link;
  await org.report({ severity: 'severe' });

  await app.view.UNSAFE_getByType(RefreshControl).props.onRefresh();
  await app.sees(/^Leak 1001 ·/);
  expect(app.shows(/^New leak 1001/)).toBe(false);

  for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  await app.sees(/^New leak 1001/);
});

test('the address goes to the phone’s own navigation app, and a number to its dialler', async () => {
  const org = await backend.newOrganization();
  const leak = await org.report({ callback_phone: '(555) 555-0142 x12' });
  const app = await openAs(org.contractor, backend);
  await openLeak(app, leak);
  await app.press('Navigate');
  await app.press(/^Call Reporter/);

  const navigation = { ios: 'maps:?daddr=1%20Test%20Street', android: 'geo:0,0?q=1%20Test%20Street' };
  expect(app.phone.openedUrls).toEqual([navigation[Platform.OS], 'tel:5555550142,12']);
});
