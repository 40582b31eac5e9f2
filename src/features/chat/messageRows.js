import { getJapanDay, getToday } from '../../utils/days';

const GROUP_INTERVAL_MS = 5 * 60 * 1000;

function isSameGroup(message, nextMessage, partnerReadSequence) {
  return (
    message.senderId === nextMessage.senderId &&
    Date.parse(nextMessage.createdAt) - Date.parse(message.createdAt) < GROUP_INTERVAL_MS &&
    message.sequence !== partnerReadSequence
  );
}

/**
 * Builds the rows of a conversation: the stored messages, then the unsent ones. Consecutive
 * messages with one sender and one read state form a group, whose last row shows the time.
 *
 * @returns {{key: string, message: object, isUnsent: boolean, separatorDay: string | null, isGroupEnd: boolean}[]}
 */
export function buildMessageRows(storedMessages, unsentMessages, partnerReadSequence) {
  const getKey = ({ senderId, clientId }) => `${senderId}:${clientId}`;
  const storedKeys = new Set(storedMessages.map(getKey));
  // A message whose acknowledgement was lost is in both lists.
  const messages = [
    ...storedMessages,
    ...unsentMessages.filter((message) => !storedKeys.has(getKey(message))),
  ];
  // An unsent message has no time until the server stores it.
  const days = messages.map(({ createdAt }) => (createdAt ? getJapanDay(createdAt) : getToday()));

  return messages.map((message, index) => ({
    key: getKey(message),
    message,
    isUnsent: index >= storedMessages.length,
    separatorDay: days[index] === days[index - 1] ? null : days[index],
    isGroupEnd:
      index >= storedMessages.length - 1 ||
      days[index] !== days[index + 1] ||
      !isSameGroup(message, messages[index + 1], partnerReadSequence),
  }));
}
