import { useTranslation } from 'react-i18next';

import { createThemedStyles, radii, shadows } from '../../theme';
import { Icon } from '../basics/Icon';
import { Touchable } from './Touchable';

const ICONS = {
  like: { name: 'heart', size: 38, color: 'onFill' },
  skip: { name: 'close', size: 30, color: 'textMuted' },
};

/** The round button for `action`: 'like' or 'skip'. */
export function ActionButton({ action, label, isDisabled = false, style, ...touchableProps }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label ?? t(`actions.${action}`)}
      isDisabled={isDisabled}
      style={[styles.button, styles[action], isDisabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon {...ICONS[action]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  like: { width: 76, height: 76, backgroundColor: colors.brand, boxShadow: shadows.brand },
  skip: { width: 62, height: 62, backgroundColor: colors.elevated, boxShadow: shadows.control },
  disabled: { opacity: 0.5 },
}));
