import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render, screen } from '@testing-library/react-native'
import { DialogDatePicker } from './DialogDatePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}))

const PICKED_VALUE = new Date('2027-02-10T16:30Z')

const renderPicker = () => {
  const calls = []
  const props = {
    mode: 'time',
    value: new Date('2027-02-10T15:00Z'),
    uses24HourClock: true,
    firstWeekday: 6,
    onChange: value => calls.push(value),
    onClose: () => calls.push('close'),
  }
  render(<DialogDatePicker {...props} />)
  return { props, calls, dialog: DateTimePickerAndroid.open.mock.lastCall[0] }
}

test('opens with the clock format and the first weekday', () => {
  const { props, dialog } = renderPicker()
  expect(dialog).toMatchObject({
    mode: 'time',
    value: props.value,
    is24Hour: true,
    firstDayOfWeek: 6,
  })
})

test('reports the picked value, then closes', () => {
  const { calls, dialog } = renderPicker()
  dialog.onValueChange({}, PICKED_VALUE)
  expect(calls).toEqual([PICKED_VALUE, 'close'])
})

test.each(['onDismiss', 'onError'])('closes without a value after %s', callbackName => {
  const { calls, dialog } = renderPicker()
  dialog[callbackName](new Error('no activity'))
  expect(calls).toEqual(['close'])
})

test('does not reopen on a re-render', () => {
  const { props } = renderPicker()
  screen.rerender(<DialogDatePicker {...props} value={PICKED_VALUE} onClose={() => {}} />)
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
})

test('reports to the callbacks of the latest render', () => {
  const { props, dialog } = renderPicker()
  const onChange = jest.fn()
  screen.rerender(<DialogDatePicker {...props} onChange={onChange} />)
  dialog.onValueChange({}, PICKED_VALUE)
  expect(onChange).toHaveBeenCalledWith(PICKED_VALUE)
})

test('dismisses the dialog on unmount without calling onClose', () => {
  const { calls, dialog } = renderPicker()
  screen.unmount()
  dialog.onDismiss()
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time')
  expect(calls).toEqual([])
})
