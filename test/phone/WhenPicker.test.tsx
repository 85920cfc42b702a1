import { expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { mockAndroidDialogDateChange, mockAndroidDialogDismissal } from '@react-native-community/datetimepicker/jest';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { WhenPicker } from '../../src/device/phone/WhenPicker';

// New York's clocks skip this hour.
const value = { day: '2027-03-14', time: '02:30' };
const control = () => screen.getByLabelText('Start');

/** Picks a moment, or with none closes the picker. Gives what the system's control was told to show. */
const answer = Platform.select({
  async ios(picked) {
    await fireEventAsync(control(), picked ? 'change' : 'pickerDismiss', { nativeEvent: { timestamp: +picked } });
    return { ...control().props, value: new Date(control().props.date) };
  },
  async android(picked) {
    const open = jest.spyOn(DateTimePickerAndroid, 'open');
    if (picked) mockAndroidDialogDateChange(picked);
    else mockAndroidDialogDismissal();
    await fireEventAsync.press(control());
    return open.mock.lastCall[0];
  },
});

test.each([
  ['day', 'date', { day: '2027-12-31', time: '02:30' }],
  ['time', 'time', { day: '2027-03-14', time: '23:45' }],
])('picking the %s changes that part alone, in no zone', async (part, mode, changed) => {
  const onChange = jest.fn();
  await renderAsync(<WhenPicker label="Start" part={part} value={value} onChange={onChange} />);
  const shown = await answer(new Date('2027-12-31T23:45:00Z'));
  expect(shown).toMatchObject({ mode, timeZoneName: 'UTC', value: new Date('2027-03-14T02:30:00Z') });
  expect(onChange.mock.calls).toEqual([[changed]]);
});

test('closing the picker changes nothing', async () => {
  const onChange = jest.fn();
  await renderAsync(<WhenPicker label="Start" part="day" value={value} onChange={onChange} />);
  await answer(null);
  expect(onChange).not.toHaveBeenCalled();
});
