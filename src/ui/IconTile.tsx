import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { Tone } from './theme/palettes';
import { useAppTheme } from './theme/theme';
import { RADIUS } from './theme/tokens';

/** A decorative icon on a tinted square. Renders nothing when the text is large. */
export function IconTile({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }): ReactNode {
  const { palette, hasLargeText } = useAppTheme();
  if (hasLargeText) return null;
  return (
    <View style={[styles.tile, { backgroundColor: palette[`${tone}Container`] }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
