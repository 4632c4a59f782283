import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { DOMAIN_IDS } from '../../core/content/types';
import { Icon, type IconName } from '../Icon';
import type { Tone } from '../theme/palettes';
import { useAppTheme } from '../theme/theme';

const WIDTH = 200;
const HEIGHT = 140;
const FRAME = { x: 1, y: 1, width: WIDTH - 2, height: HEIGHT - 2, rx: 20 };
const BARS = {
  D1: { x: 26, y: 46, width: 24, height: 70, rx: 7 },
  D2: { x: 57, y: 28, width: 24, height: 88, rx: 7 },
  D3: { x: 88, y: 58, width: 24, height: 58, rx: 7 },
  D4: { x: 119, y: 72, width: 24, height: 44, rx: 7 },
  D5: { x: 150, y: 86, width: 24, height: 30, rx: 7 },
};
const CARD = { x: 54, y: 12, width: 92, height: 116, rx: 16 };
const FIRST_TEXT_LINE = { x: 72, y: 94, width: 56, height: 6, rx: 3 };
const SECOND_TEXT_LINE = { x: 82, y: 106, width: 36, height: 6, rx: 3 };

/** Five outlined bars, one per domain. */
export function ChartIllustration(): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect {...FRAME} fill={palette.surface} stroke={palette.outline} />
        {DOMAIN_IDS.map((domainId) => (
          <Rect
            key={domainId}
            {...BARS[domainId]}
            fill={palette[`${domainId}Container`]}
            stroke={palette[domainId]}
            strokeDasharray="4 3"
          />
        ))}
      </Svg>
    </View>
  );
}

/** Three fanned cards, with `icon` on the front one. */
export function CardsIllustration({
  icon,
  tone = 'primary',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactNode {
  const { palette } = useAppTheme();
  const rearCard = {
    ...CARD,
    fill: palette[`${tone}Container`],
    stroke: palette[tone],
    strokeDasharray: '4 3',
  };
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect {...rearCard} transform="rotate(-13 100 190)" />
        <Rect {...rearCard} transform="rotate(13 100 190)" />
        <Rect {...CARD} fill={palette.surface} stroke={palette.outline} />
        <Circle cx={100} cy={56} r={26} fill={palette[`${tone}Container`]} />
        <Rect {...FIRST_TEXT_LINE} fill={palette.outline} />
        <Rect {...SECOND_TEXT_LINE} fill={palette.outline} />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} color={tone} size={28} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  icon: {
    position: 'absolute',
    left: 74,
    top: 30,
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
