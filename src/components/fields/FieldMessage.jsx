import { Text } from '../basics/Text';
import { useIosAnnouncement } from '../basics/useIosAnnouncement';

/** The text under a control: its `error`, or else its `hint`. */
export function FieldMessage({ error, hint }) {
  useIosAnnouncement(error);

  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="small" color="danger">
        {error}
      </Text>
    );
  }
  if (hint) {
    return (
      <Text variant="caption" color="textMuted">
        {hint}
      </Text>
    );
  }
  return null;
}
