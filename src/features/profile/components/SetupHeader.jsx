import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ConfirmationSheet, Header, IconButton } from '../../../components';
import { createThemedStyles, radii, spacing } from '../../../theme';

export function SetupHeader({ stepIndex, stepCount, onBack, onSignOut, onDeleteAccount }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  function switchToDeletion() {
    setIsConfirmingSignOut(false);
    onDeleteAccount();
  }

  return (
    <View>
      <Header
        title={t('setup.progress', { position: stepIndex + 1, stepCount })}
        onBack={stepIndex > 0 ? onBack : undefined}
        right={
          <IconButton
            icon="logout"
            color="textMuted"
            label={t('auth:signOut')}
            onPress={() => setIsConfirmingSignOut(true)}
          />
        }
      />
      <View style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </View>
      <ConfirmationSheet
        isOpen={isConfirmingSignOut}
        onClose={() => setIsConfirmingSignOut(false)}
        title={t('setup.signOutTitle')}
        message={t('setup.signOutMessage')}
        confirmLabel={t('auth:signOut')}
        onConfirm={onSignOut}
        isDestructive
      >
        <Button
          variant="dangerText"
          label={t('setup.deleteAccount')}
          onPress={switchToDeletion}
          style={styles.deleteButton}
        />
      </ConfirmationSheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segments: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  segment: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.brand },
  deleteButton: { alignSelf: 'flex-start', marginTop: -spacing.md },
}));
