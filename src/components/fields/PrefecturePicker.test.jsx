import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderComponent } from '../testing';
import { PrefecturePicker } from './PrefecturePicker';

function RegionField({ initialValue }) {
  const [value, setValue] = useState(initialValue);
  return (
    <PrefecturePicker
      label="Region"
      value={value}
      isMultiple={Array.isArray(value)}
      onChange={setValue}
    />
  );
}

async function openPicker(initialValue) {
  const { user } = await renderComponent(<RegionField initialValue={initialValue} />);
  await user.press(screen.getByRole('button', { name: /^Region/ }));
  return user;
}

test('returns to the field after a single choice', async () => {
  const user = await openPicker('');

  await user.press(screen.getByRole('radio', { name: 'Chiba' }));

  expect(screen.getByRole('button', { name: 'Region, Chiba' })).toBeOnTheScreen();
});

test('adds a whole region to the selection without duplicates', async () => {
  const user = await openPicker(['13', '37']);

  await user.press(screen.getByRole('button', { name: 'Select all, Shikoku' }));
  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(screen.getByText('Tokyo, Tokushima, Kagawa, Ehime, Kochi')).toBeOnTheScreen();
});

test('deselects a selected prefecture', async () => {
  const user = await openPicker(['12', '13']);

  await user.press(screen.getByRole('checkbox', { name: 'Chiba' }));

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Tokyo');
});

test('lists only the prefectures that match the search', async () => {
  const user = await openPicker('');

  await user.paste(screen.getByLabelText('Search prefectures'), 'かながわ');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Kanagawa');
});

test('explains a search without results', async () => {
  const user = await openPicker('');

  await user.paste(screen.getByLabelText('Search prefectures'), 'Hawaii');

  expect(screen.getByText(/No prefecture matches “Hawaii”/)).toBeOnTheScreen();
});
