import { buildId } from '../../testing/factories';
import { getToday } from '../../utils/days';
import { buildMessageRows } from './messageRows';

function buildMessages(...fieldSets) {
  return fieldSets.map((fields, index) => ({
    sequence: index + 1,
    senderId: 'misaki',
    clientId: buildId(),
    createdAt: '2027-01-09T03:00:00Z',
    ...fields,
  }));
}

test('starts a new day at midnight in Japan', () => {
  const messages = buildMessages(
    { createdAt: '2027-01-09T03:00:00Z' },
    { createdAt: '2027-01-09T14:59:00Z' },
    { createdAt: '2027-01-09T15:00:00Z' },
  );

  const rows = buildMessageRows(messages, [], 0);

  expect(rows.map((row) => row.separatorDay)).toEqual(['2027-01-09', null, '2027-01-10']);
});

test('an unsent message belongs to today', () => {
  const storedMessages = buildMessages({ createdAt: '2020-01-09T03:00:00Z' });

  const rows = buildMessageRows(storedMessages, [{ senderId: 'misaki', clientId: buildId() }], 0);

  expect(rows.map((row) => row.separatorDay)).toEqual(['2020-01-09', getToday()]);
});

test.each([
  ['continues with a prompt message of the same sender', {}, false],
  ['ends before a message of the other member', { senderId: 'kenta' }, true],
  ['ends before a pause of five minutes', { createdAt: '2027-01-09T03:05:00Z' }, true],
])('a group %s', (_description, nextFields, isGroupEnd) => {
  const rows = buildMessageRows(buildMessages({}, nextFields), [], 0);

  expect(rows[0].isGroupEnd).toBe(isGroupEnd);
});

test('a group ends at the last message that the partner has read', () => {
  const rows = buildMessageRows(buildMessages({}, {}, {}), [], 2);

  expect(rows.map((row) => row.isGroupEnd)).toEqual([false, true, true]);
});

test('omits an unsent message that the server has stored', () => {
  const messages = buildMessages({});

  const rows = buildMessageRows(messages, messages, 0);

  expect(rows).toMatchObject([{ isUnsent: false }]);
});
