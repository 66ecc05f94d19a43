import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DayField, TimeField } from '../../client/src/components';
import { renderScreen } from './renderScreen';

const onChange = jest.fn();

async function openPicker(Field, value) {
  renderScreen(() => <Field label="Start" value={value} onChange={onChange} />);
  fireEvent.press(screen.getByLabelText(/^Start:/));
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : (await waitFor(() => screen.UNSAFE_getByType('DateTimePicker'))).props;
}

function pickValue(picker, isoDate) {
  act(() => picker.onValueChange({}, new Date(isoDate)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByLabelText('Done'));
}

afterEach(() => jest.useRealTimers());

test('the picker shows the stored day in UTC', async () => {
  expect(await openPicker(DayField, '2027-06-12')).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2027-06-12T00:00:00Z'),
  });
});

test("an empty day field starts on the device's day, although UTC is past midnight", async () => {
  jest.useFakeTimers({ now: new Date('2027-06-12T22:00:00-04:00') });
  expect((await openPicker(DayField, null)).value).toEqual(new Date('2027-06-12T00:00:00Z'));
});

test('a picked day is reported without a time zone', async () => {
  pickValue(await openPicker(DayField, null), '2099-06-12T00:00:00Z');
  expect(onChange).toHaveBeenCalledWith('2099-06-12');
});

test('a picked time is reported in minutes after midnight', async () => {
  pickValue(await openPicker(TimeField, null), '2000-01-01T02:30:00Z');
  expect(onChange).toHaveBeenCalledWith(150);
});
