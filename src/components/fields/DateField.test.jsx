import { fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderComponent } from '../testing';
import { DateField } from './DateField';

function BirthDateField() {
  const [value, setValue] = useState('');
  return <DateField label="Birth date" value={value} initialDay="1995-01-01" onChange={setValue} />;
}

test('opens an empty field at the initial day', async () => {
  const { user } = await renderComponent(<BirthDateField />);

  await user.press(screen.getByRole('button', { name: 'Birth date' }));

  expect(screen.getByTestId('date-time-picker')).toHaveDisplayValue('1995-01-01');
});

test('shows the picked day', async () => {
  const { user } = await renderComponent(<BirthDateField />);
  await user.press(screen.getByRole('button', { name: 'Birth date' }));

  await fireEventAsync.changeText(screen.getByTestId('date-time-picker'), '1990-04-01');

  expect(screen.getByText('Apr 1, 1990')).toBeOnTheScreen();
});
