import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { usePagedQuery } from '../../api/pagedQuery';
import { Text } from '../basics/Text';
import { renderComponent } from '../testing';
import { PagedList } from './PagedList';

function NameList({ fetchPage }) {
  const query = usePagedQuery({ queryKey: ['names'], fetchPage });
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <Text>{item}</Text>}
      emptyState={<Text>Nobody yet</Text>}
    />
  );
}

function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}

test('shows a skeleton while the first page loads', async () => {
  await renderComponent(<NameList fetchPage={() => new Promise(() => {})} />);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the empty state for a list without items', async () => {
  await renderComponent(<NameList fetchPage={async () => buildPage([])} />);

  expect(await screen.findByText('Nobody yet')).toBeOnTheScreen();
});

test('retries a failed first page', async () => {
  const fetchPage = jest
    .fn()
    .mockRejectedValueOnce(new Error('HTTP 500'))
    .mockResolvedValue(buildPage(['Misaki']));
  const { user } = await renderComponent(<NameList fetchPage={fetchPage} />);

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Misaki')).toBeOnTheScreen();
});

test('loads the next page when the end is visible', async () => {
  const fetchPage = async ({ cursor }) =>
    cursor ? buildPage(['Kenta']) : buildPage(['Misaki'], 'next');

  await renderComponent(<NameList fetchPage={fetchPage} />);

  expect(await screen.findByText('Kenta')).toBeOnTheScreen();
});

test('retries a failed next page', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(buildPage(['Misaki'], 'next'))
    .mockRejectedValueOnce(new Error('HTTP 500'))
    .mockResolvedValue(buildPage(['Kenta']));
  const { user } = await renderComponent(<NameList fetchPage={fetchPage} />);

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Kenta')).toBeOnTheScreen();
});

test('reloads on pull to refresh', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(buildPage(['Misaki']))
    .mockResolvedValue(buildPage(['Kenta']));
  await renderComponent(<NameList fetchPage={fetchPage} />);
  await screen.findByText('Misaki');

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Kenta')).toBeOnTheScreen();
});
