import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { Text } from '../basics/Text';
import { renderComponent } from '../testing';
import { Sheet } from './Sheet';

function ScreenWithSheets({ openSheet, onClose }) {
  return (
    <>
      <Text>Profile</Text>
      <Sheet isOpen={openSheet === 'report'} title="Report" onClose={onClose} />
      <Sheet isOpen={openSheet === 'block'} title="Block" onClose={onClose} />
    </>
  );
}

test('hides the screen from screen readers while open', async () => {
  await renderComponent(<ScreenWithSheets openSheet="report" />);

  expect(screen.queryByText('Profile')).not.toBeOnTheScreen();
});

test('calls onClose when the backdrop is pressed', async () => {
  const onClose = jest.fn();
  const { user } = await renderComponent(<ScreenWithSheets openSheet="report" onClose={onClose} />);

  await user.press(screen.getByRole('button', { name: 'Dismiss sheet' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('opens in the same render in which another sheet closes', async () => {
  await renderComponent(<ScreenWithSheets openSheet="report" />);

  await screen.rerenderAsync(<ScreenWithSheets openSheet="block" />);

  expect(screen.getByRole('heading')).toHaveTextContent('Block');
});

test('unmounts its content after the closing animation', async () => {
  await renderComponent(<ScreenWithSheets openSheet="report" />);
  const title = screen.getByText('Report');

  await screen.rerenderAsync(<ScreenWithSheets />);
  await waitForElementToBeRemoved(() =>
    screen.queryByText('Report', { includeHiddenElements: true }),
  );

  expect(title).not.toBeOnTheScreen();
});
