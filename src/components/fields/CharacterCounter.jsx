import { getTextLength } from '../../utils/text';
import { Text } from '../basics/Text';

export function CharacterCounter({ text, limit, style }) {
  const length = getTextLength(text);

  return (
    <Text variant="caption" color={length > limit ? 'danger' : 'textMuted'} style={style}>
      {`${length}/${limit}`}
    </Text>
  );
}
