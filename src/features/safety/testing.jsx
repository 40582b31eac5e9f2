import { useState } from 'react';

import { buildId, fakeApi, renderScreen } from '../../testing';

/** Opens `SafetySheet` for Kenta, as a screen does. `fields` are merged into its `target`. */
export async function renderSafetySheet(SafetySheet, fields) {
  const target = { userId: buildId(), nickname: 'Kenta', ...fields };
  const onBlocked = jest.fn();
  fakeApi.on('POST /reports', { id: buildId() });
  fakeApi.on('PUT /blocks/:userId', null);

  function HostScreen() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <SafetySheet
        target={isOpen ? target : null}
        onClose={() => setIsOpen(false)}
        onBlocked={onBlocked}
      />
    );
  }

  return { ...(await renderScreen(HostScreen)), target, onBlocked };
}
