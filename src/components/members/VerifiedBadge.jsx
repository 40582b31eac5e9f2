import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useTheme } from '../../theme';

const ROSETTE_PATH =
  'M14.9 3.2A3.1 3.1 0 0 1 19.5 6.5A3.1 3.1 0 0 1 21.3 12A3.1 3.1 0 0 1 19.5 17.5A3.1 3.1 0 0 1 14.9 20.8A3.1 3.1 0 0 1 9.1 20.8A3.1 3.1 0 0 1 4.5 17.5A3.1 3.1 0 0 1 2.7 12A3.1 3.1 0 0 1 4.5 6.5A3.1 3.1 0 0 1 9.1 3.2A3.1 3.1 0 0 1 14.9 3.2Z';
const CHECK_PATH = 'M7.6 12.3 10.6 15.3 16.5 9.1';

export function VerifiedBadge({ size = 18 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View accessible role="img" aria-label={t('member.verified')}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={ROSETTE_PATH} fill={colors.verified} />
        <Path
          d={CHECK_PATH}
          fill="none"
          stroke={colors.onFill}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
