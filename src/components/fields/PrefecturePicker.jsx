import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatList } from '../../i18n';
import { PrefectureSheet } from './PrefectureSheet';
import { SelectField } from './SelectField';

/** `value` is a JIS code (empty for none), or an array of codes when `isMultiple`. */
export function PrefecturePicker({ label, value, onChange, isMultiple = false, ...fieldProps }) {
  const { t } = useTranslation('golf');
  const [isOpen, setIsOpen] = useState(false);
  const selectedCodes = isMultiple ? value : [value].filter(Boolean);

  function handleChange(nextValue) {
    onChange(nextValue);
    if (!isMultiple) {
      setIsOpen(false);
    }
  }

  return (
    <>
      <SelectField
        label={label}
        value={formatList(selectedCodes.map((code) => t(`prefectures.${code}`)))}
        isExpanded={isOpen}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <PrefectureSheet
          title={label}
          value={value}
          isMultiple={isMultiple}
          onChange={handleChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
