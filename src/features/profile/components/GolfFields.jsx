import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldMessage, FormTextField, OptionCard } from '../../../components';
import { spacing } from '../../../theme';
import { AVERAGE_SCORE_RANGE, SKILL_LEVELS } from '../../../utils/golf';
import { ScrollTargetField } from './ScrollTargetField';

const SKILL_LEVEL_ICONS = {
  beginner: 'sprout',
  intermediate: 'golf-tee',
  advanced: 'trophy-outline',
};
const NUMBER_FIELD_WIDTH = 130;

function SkillLevelField({ value, onChange, error }) {
  const { t } = useTranslation('profile');

  return (
    <>
      <View role="radiogroup" aria-label={t('fields.skillLevel')} style={styles.levels}>
        {SKILL_LEVELS.map((skillLevel) => (
          <OptionCard
            key={skillLevel}
            icon={SKILL_LEVEL_ICONS[skillLevel]}
            title={t(`golf:skillLevels.${skillLevel}`)}
            description={t(`skillLevelDescriptions.${skillLevel}`)}
            isSelected={skillLevel === value}
            onPress={() => onChange(skillLevel)}
          />
        ))}
      </View>
      <FieldMessage error={error} />
    </>
  );
}

export function GolfFields({ control, scrollRef }) {
  const { t } = useTranslation('profile');
  // With large text, each number field takes a row of its own.
  const { fontScale } = useWindowDimensions();
  const numberFieldStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: NUMBER_FIELD_WIDTH * fontScale,
  };

  return (
    <>
      <ScrollTargetField control={control} name="skillLevel" scrollRef={scrollRef}>
        {(field) => <SkillLevelField {...field} />}
      </ScrollTargetField>
      <View style={styles.numbers}>
        <FormTextField
          control={control}
          name="averageScore"
          label={t('fields.averageScore')}
          hint={t('fields.averageScoreHint', AVERAGE_SCORE_RANGE)}
          inputMode="numeric"
          style={numberFieldStyle}
        />
        <FormTextField
          control={control}
          name="yearsPlaying"
          label={t('fields.yearsPlaying')}
          hint={t('fields.yearsPlayingHint')}
          inputMode="numeric"
          style={numberFieldStyle}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  levels: { gap: spacing.md },
  numbers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
