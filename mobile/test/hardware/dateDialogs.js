import { Platform } from 'react-native';
import { eventually } from '../../../test/support/wait';

/** Android's open dialogs, by mode. The library's JavaScript is real, and only its native half stands here. */
const dialogs = {};

const nativeDialog = (mode) => ({
  open: ({ value }) =>
    new Promise((resolve) => {
      // As on a phone, opening an open dialog puts it back to the given value.
      dialogs[mode] ??= { resolve };
      dialogs[mode].shown = new Date(value);
    }),
  dismiss: async () => delete dialogs[mode],
});

jest.doMock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  nativeDialog('date'),
);
jest.doMock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  nativeDialog('time'),
);
for (const unused of ['MaterialDate', 'MaterialTime'])
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${unused}Picker`, () => ({}));

async function answerDialog(mode, turn, meanwhile) {
  const dialog = await eventually(() => dialogs[mode]);
  turn(dialog.shown);
  await meanwhile?.();
  delete dialogs[mode];
  dialog.resolve({ action: `${mode}SetAction`, timestamp: dialog.shown.getTime(), utcOffset: 0 });
}

/** Answers the picker that `app` has opened. `meanwhile` happens while the user has yet to confirm the day. */
export async function pickMoment(app, moment, meanwhile) {
  if (Platform.OS === 'ios') {
    const wheel = await eventually(() => app.view.UNSAFE_queryByType('RNDateTimePicker'));
    app.fireEvent(wheel, 'change', { nativeEvent: { timestamp: moment.getTime(), utcOffset: 0 } });
    return meanwhile?.();
  }
  const day = [moment.getFullYear(), moment.getMonth(), moment.getDate()];
  await answerDialog('date', (shown) => shown.setFullYear(...day), meanwhile);
  await answerDialog('time', (shown) => shown.setHours(moment.getHours(), moment.getMinutes(), 0, 0));
}
