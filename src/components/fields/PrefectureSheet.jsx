import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { searchPrefectures } from '../../utils/prefectures';
import { Text } from '../basics/Text';
import { Button } from '../buttons/Button';
import { SectionTitle } from '../layout/SectionTitle';
import { Sheet } from '../overlays/Sheet';
import { ChipGroup } from './ChipGroup';
import { TextField } from './TextField';

export function PrefectureSheet({ title, value, isMultiple, onChange, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const regions = searchPrefectures(query);

  return (
    <Sheet
      isOpen
      isFullHeight
      title={title}
      onClose={onClose}
      headerRight={
        isMultiple && (
          <Button variant="text" label={t('actions.clear')} onPress={() => onChange([])} />
        )
      }
      pinnedContent={
        <TextField
          aria-label={t('prefecturePicker.search')}
          placeholder={t('prefecturePicker.search')}
          icon="magnify"
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
          enterKeyHint="search"
        />
      }
      footer={isMultiple && <Button label={t('actions.done')} onPress={onClose} />}
    >
      {regions.map((region) => (
        <RegionSection
          key={region.id}
          region={region}
          value={value}
          isMultiple={isMultiple}
          onChange={onChange}
        />
      ))}
      {regions.length === 0 && (
        <Text color="textMuted" align="center">
          {t('prefecturePicker.noResults', { query })}
        </Text>
      )}
    </Sheet>
  );
}

function RegionSection({ region, value, isMultiple, onChange }) {
  const { t } = useTranslation('golf');
  const name = t(`regions.${region.id}`);

  return (
    <View style={styles.region}>
      <SectionTitle
        title={name}
        right={
          isMultiple && (
            <RegionToggle
              name={name}
              codes={region.prefectures}
              value={value}
              onChange={onChange}
            />
          )
        }
      />
      <ChipGroup
        label={name}
        options={region.prefectures.map((code) => ({
          value: code,
          label: t(`prefectures.${code}`),
        }))}
        value={value}
        isMultiple={isMultiple}
        onChange={onChange}
      />
    </View>
  );
}

function RegionToggle({ name, codes, value, onChange }) {
  const { t } = useTranslation();
  const isSelected = codes.every((code) => value.includes(code));
  const otherCodes = value.filter((code) => !codes.includes(code));
  const label = t(isSelected ? 'prefecturePicker.deselectAll' : 'prefecturePicker.selectAll');

  return (
    <Button
      variant="text"
      label={label}
      aria-label={`${label}, ${name}`}
      onPress={() => onChange(isSelected ? otherCodes : [...otherCodes, ...codes])}
    />
  );
}

const styles = StyleSheet.create({
  region: { gap: spacing.xs },
});
