import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import '../../i18n';
import { describeOnPlatform } from './testing/describeOnPlatform';
import { nativeModules } from './testing/nativeModules';
import { DateTimePicker } from './DateTimePicker';

// Outside UTC, the start or the end of a local day is on another UTC day.
const SELECTIONS = [
  ['date', '1995-01-01', '1990-04-01T00:00', '1990-04-01'],
  ['date', '1995-01-01', '1990-04-01T23:59', '1990-04-01'],
  ['time', '08:00', '2000-01-01T07:42Z', '07:42'],
];

function buildProps(overrides) {
  return {
    mode: 'date',
    value: '1995-01-01',
    language: 'en',
    accessibilityLabel: 'Picker',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
}

describeOnPlatform('ios', () => {
  test.each(SELECTIONS)('reports the %s changed from %s to %s', (mode, value, time, expected) => {
    const props = buildProps({ mode, value });
    render(<DateTimePicker {...props} />);

    const nativeEvent = { timestamp: Date.parse(time) };
    fireEvent(screen.getByLabelText('Picker'), 'change', { nativeEvent });
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onChange.mock.calls).toEqual([[expected]]);
  });

  test('Done reports the initial value of an untouched wheel, then closes', () => {
    const props = buildProps({ value: '1995-01-01' });
    render(<DateTimePicker {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onChange.mock.calls).toEqual([['1995-01-01']]);
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('Cancel closes without a value', () => {
    const props = buildProps();
    render(<DateTimePicker {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('shows the value and the bounds as local days', () => {
    const props = buildProps({ minimumDate: '1930-01-01', maximumDate: '2009-01-09' });

    render(<DateTimePicker {...props} />);

    expect(screen.getByLabelText('Picker').props).toMatchObject({
      date: Date.parse('1995-01-01T12:00'),
      minimumDate: Date.parse('1930-01-01T12:00'),
      maximumDate: Date.parse('2009-01-09T12:00'),
    });
  });
});

describeOnPlatform('android', () => {
  const dialogs = { date: nativeModules.RNCDatePicker, time: nativeModules.RNCTimePicker };

  function keepDialogOpen() {
    dialogs.date.open.mockReturnValueOnce(new Promise(() => {}));
  }

  test.each(SELECTIONS)(
    'reports the %s changed from %s to %s, then closes',
    async (mode, value, time, expected) => {
      const props = buildProps({ mode, value });
      const result = { action: `${mode}SetAction`, timestamp: Date.parse(time) };
      dialogs[mode].open.mockResolvedValueOnce(result);

      render(<DateTimePicker {...props} />);

      await waitFor(() => expect(props.onClose).toHaveBeenCalled());
      expect(props.onChange.mock.calls).toEqual([[expected]]);
    },
  );

  test('closes without a value when the dialog is dismissed', async () => {
    const props = buildProps();
    dialogs.date.open.mockResolvedValueOnce({ action: 'dismissedAction' });

    render(<DateTimePicker {...props} />);

    await waitFor(() => expect(props.onClose).toHaveBeenCalled());
    expect(props.onChange).not.toHaveBeenCalled();
  });

  test('does not reset the open dialog when the parent renders again', () => {
    keepDialogOpen();
    render(<DateTimePicker {...buildProps()} />);

    screen.rerender(<DateTimePicker {...buildProps()} />);

    expect(dialogs.date.open).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog when it is unmounted', () => {
    keepDialogOpen();
    render(<DateTimePicker {...buildProps()} />);

    screen.unmount();

    expect(dialogs.date.dismiss).toHaveBeenCalledTimes(1);
  });
});
