import { View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';
import { Gradient } from '../basics/Gradient';
import { Photo } from './Photo';

/** `size` includes the ring. */
export function Avatar({ url, label, size = 56, hasRing = false }) {
  const styles = useStyles();

  return (
    <View style={[styles.avatar, { width: size, height: size }]}>
      {hasRing && <Gradient />}
      <View style={[styles.circle, hasRing && styles.ringGap]}>
        <Photo
          url={url}
          label={label}
          placeholderIcon="account"
          placeholderSize={size * 0.6}
          style={styles.circle}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: { borderRadius: radii.pill, overflow: 'hidden' },
  circle: { flex: 1, borderRadius: radii.pill },
  ringGap: { margin: 2.5, padding: 2, backgroundColor: colors.background },
}));
