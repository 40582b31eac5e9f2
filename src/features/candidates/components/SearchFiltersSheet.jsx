import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ChipGroup,
  PrefecturePicker,
  SectionTitle,
  SegmentedControl,
  Sheet,
  SwitchRow,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { AVERAGE_SCORE_RANGE, PURPOSES, SKILL_LEVELS } from '../../../utils/golf';
import { AGE_RANGE, UNRESTRICTED_FILTERS, isFullRange } from '../filters';
import { RangeFilter } from './RangeFilter';

/** Edits a draft of `filters`, which only Apply submits. Mount it only while it is open. */
export function SearchFiltersSheet({ filters, markedDayCount, onApply, onClose }) {
  const { t } = useTranslation('candidates');
  const [draft, setDraft] = useState(filters);

  function getFieldProps(name) {
    return {
      value: draft[name],
      onChange: (value) => setDraft((currentDraft) => ({ ...currentDraft, [name]: value })),
    };
  }

  function buildOptions(values, group) {
    return values.map((value) => ({ value, label: t(`golf:${group}.${value}`) }));
  }

  return (
    <Sheet
      isOpen
      isFullHeight
      onClose={onClose}
      title={t('filters.title')}
      headerRight={
        <Button
          variant="text"
          label={t('common:actions.clear')}
          onPress={() => setDraft(UNRESTRICTED_FILTERS)}
        />
      }
      footer={<Button label={t('filters.apply')} onPress={() => onApply(draft)} />}
    >
      <View style={styles.group}>
        <SegmentedControl
          label={t('filters.gender')}
          options={[
            { value: 'woman', label: t('filters.women') },
            { value: 'man', label: t('filters.men') },
            { value: null, label: t('filters.everyone') },
          ]}
          {...getFieldProps('gender')}
        />
        <SwitchRow
          icon="calendar-check-outline"
          tone="success"
          title={t('filters.freeOnMyDates')}
          description={t('filters.markedDays', { count: markedDayCount })}
          {...getFieldProps('requireAvailabilityOverlap')}
        />
        <PrefecturePicker
          isMultiple
          label={t('filters.region')}
          placeholder={t('filters.anyRegion')}
          {...getFieldProps('prefectures')}
        />
      </View>
      <View style={styles.group}>
        <RangeFilter
          isOpenEnded
          title={t('filters.age')}
          limits={AGE_RANGE}
          {...getFieldProps('ageRange')}
        />
        <ChipFilter
          title={t('filters.skillLevel')}
          options={buildOptions(SKILL_LEVELS, 'skillLevels')}
          {...getFieldProps('skillLevels')}
        />
      </View>
      <View style={styles.group}>
        <RangeFilter
          title={t('filters.averageScore')}
          limits={AVERAGE_SCORE_RANGE}
          {...getFieldProps('averageScoreRange')}
        />
        {!isFullRange(draft.averageScoreRange, AVERAGE_SCORE_RANGE) && (
          <Text variant="caption" color="textMuted" style={styles.hint}>
            {t('filters.averageScoreHint')}
          </Text>
        )}
        <ChipFilter
          title={t('filters.purposes')}
          options={buildOptions(PURPOSES, 'purposes')}
          {...getFieldProps('purposes')}
        />
        <SwitchRow
          icon="check-decagram-outline"
          tone="success"
          title={t('filters.verifiedOnly')}
          description={t('filters.verifiedOnlyDescription')}
          {...getFieldProps('requireVerified')}
        />
      </View>
    </Sheet>
  );
}

function ChipFilter({ title, ...chipGroupProps }) {
  return (
    <View style={styles.group}>
      <SectionTitle title={title} />
      <ChipGroup isMultiple label={title} {...chipGroupProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  hint: { marginBottom: spacing.sm },
});
