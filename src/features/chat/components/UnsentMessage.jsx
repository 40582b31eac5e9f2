import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, showErrorToast, showToast, Text, Touchable } from '../../../components';
import { useIsOffline } from '../../../store/connectivityStore';
import { sizes, spacing } from '../../../theme';
import { useOutboxStore } from '../store';
import { MessageBubble } from './MessageBubble';

/** A message in the outbox: being sent, waiting for another attempt, or refused. */
export function UnsentMessage({ message, isMatchClosed }) {
  const { t } = useTranslation('chat');
  const { outbox, isWaiting } = useOutboxStore();
  const isOffline = useIsOffline();
  const { clientId, body, refusal } = message;

  function retryMessage() {
    outbox.retry(clientId).catch(showErrorToast);
    if (isOffline) {
      showToast(t('message.sendsWhenOnline'), { tone: 'info' });
    }
  }

  function discardMessage() {
    outbox.discard(clientId).catch(showErrorToast);
  }

  if (!refusal && !isWaiting && !isOffline) {
    return (
      <>
        <MessageBubble variant="own" body={body} senderName={t('message.you')} />
        <Text variant="caption" color="textMuted" style={styles.sending}>
          {t('message.sending')}
        </Text>
      </>
    );
  }

  const color = refusal ? 'danger' : 'textMuted';
  return (
    <>
      <MessageBubble variant="failed" body={body} senderName={t('message.you')} />
      <View style={styles.failure}>
        <View aria-live="polite" style={styles.cause}>
          <Icon name={refusal ? 'alert-circle' : 'clock-outline'} size={14} color={color} />
          <Text variant="caption" color={color} style={styles.causeText}>
            {refusal ? t([`refusals.${refusal}`, 'refusals.unknown']) : t('message.waiting')}
          </Text>
        </View>
        <TextAction label={t('message.discard')} color="textMuted" onPress={discardMessage} />
        {!isMatchClosed && (
          <TextAction label={t('message.retry')} color="accent" onPress={retryMessage} />
        )}
      </View>
    </>
  );
}

function TextAction({ label, color, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <Text variant="small" weight="bold" color={color} align="right" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sending: { marginVertical: spacing.xs },
  failure: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cause: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  causeText: { flexShrink: 1 },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
