import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { images } from '../../../assets/images';
import { Header, IconTile, Notice, Screen, Text } from '../../../components';
import { radii, spacing } from '../../../theme';
import { HelplineList } from '../components/HelplineList';

const TIP_ICONS_BY_STAGE = {
  chatting: {
    stayInApp: 'chat-outline',
    money: 'cash-remove',
    personalDetails: 'card-account-details-outline',
  },
  planning: {
    startShort: 'golf-tee',
    transport: 'car-outline',
    tellFriend: 'share-variant-outline',
  },
  playing: {
    clubhouse: 'map-marker-outline',
    drinks: 'cellphone',
    leave: 'exit-run',
  },
};

export function SafetyAdviceScreen({ navigation }) {
  const { t } = useTranslation('safety');

  return (
    <Screen
      isScrollable
      header={<Header title={t('advice.title')} onBack={() => navigation.goBack()} />}
    >
      <Image aria-hidden source={images.mistyMorning} style={styles.illustration} />
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {t('advice.headline')}
        </Text>
        <Text color="textMuted">{t('advice.introduction')}</Text>
      </View>
      {Object.entries(TIP_ICONS_BY_STAGE).map(([stage, tipIcons]) => (
        <AdviceSection key={stage} title={t(`advice.stages.${stage}`)}>
          {Object.entries(tipIcons).map(([tip, icon]) => (
            <AdviceTip key={tip} tip={tip} icon={icon} />
          ))}
        </AdviceSection>
      ))}
      <Notice
        tone="accent"
        icon="alert-octagon-outline"
        title={t('advice.report.title')}
        message={t('advice.report.text')}
      />
      <AdviceSection title={t('advice.helplines.title')}>
        <HelplineList />
      </AdviceSection>
    </Screen>
  );
}

function AdviceSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="subtitle">
        {title}
      </Text>
      {children}
    </View>
  );
}

function AdviceTip({ tip, icon }) {
  const { t } = useTranslation('safety');

  return (
    <View style={styles.tip}>
      <IconTile icon={icon} />
      <View style={styles.tipTexts}>
        <Text variant="label">{t(`advice.tips.${tip}.title`)}</Text>
        <Text variant="small" color="textMuted">
          {t(`advice.tips.${tip}.text`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: '100%', height: 200, borderRadius: radii.photo },
  introduction: { gap: spacing.sm },
  section: { gap: spacing.lg, paddingVertical: spacing.sm },
  tip: { flexDirection: 'row', gap: spacing.md },
  tipTexts: { flex: 1, gap: 2 },
});
