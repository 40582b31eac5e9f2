import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '../../api/queryClient';
import { buildPublicProfile, fakeSocket, renderScreen } from '../../testing';
import { CandidatesScreen } from './screens/CandidatesScreen';

/** Builds profiles named "Golfer 1", "Golfer 2" and so on. */
export function buildCandidates(candidateCount) {
  return Array.from({ length: candidateCount }, (_, index) =>
    buildPublicProfile({ nickname: `Golfer ${index + 1}` }),
  );
}

export async function waitForIdleQueries() {
  await waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
}

/** Resolves after the refetch that the first socket connection causes. */
export async function renderCandidates(options) {
  const result = await renderScreen(CandidatesScreen, options);
  await fakeSocket.waitForConnection();
  await waitForIdleQueries();
  return result;
}

/** The covered card is hidden from accessibility, so this finds only the top card. */
export function findTopCard({ nickname, age }) {
  return screen.findByText(`${nickname}, ${age}`);
}
