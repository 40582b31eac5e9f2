import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CharacterCounter, IconButton, showErrorToast, Text, TextInput } from '../../../components';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { getTextLength, trimText } from '../../../utils/text';
import { saveDraft, useDraft, useOutboxStore } from '../store';

const MAX_MESSAGE_LENGTH = 1000;
const COUNTER_THRESHOLD = 900;

/** The only reader of the draft in a conversation, so that typing renders no message. */
export function Composer({ matchId, onInvite }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const outbox = useOutboxStore((state) => state.outbox);
  const draft = useDraft(matchId);
  const length = getTextLength(draft);
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  async function sendDraft() {
    saveDraft(matchId, '');
    try {
      await outbox.enqueue(matchId, trimText(draft));
    } catch (error) {
      saveDraft(matchId, draft);
      showErrorToast(error);
    }
  }

  return (
    <View style={styles.composer}>
      <View style={styles.controls}>
        <IconButton variant="success" icon="golf" label={t('composer.invite')} onPress={onInvite} />
        <TextInput
          multiline
          aria-label={t('composer.label')}
          placeholder={t('composer.label')}
          value={draft}
          onChangeText={(text) => saveDraft(matchId, text)}
          style={styles.input}
        />
        <IconButton
          variant="filled"
          icon="send"
          label={t('composer.send')}
          isDisabled={length === 0 || isTooLong}
          onPress={sendDraft}
        />
      </View>
      {length >= COUNTER_THRESHOLD && (
        <View style={styles.limit}>
          {isTooLong && (
            <Text role="alert" variant="caption" color="danger" style={styles.error}>
              {t('composer.tooLong')}
            </Text>
          )}
          <CharacterCounter text={draft} limit={MAX_MESSAGE_LENGTH} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.headerButton,
    maxHeight: 128,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.photo,
    backgroundColor: colors.surface,
  },
  limit: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
  error: { flexShrink: 1 },
}));
