import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Deferred } from '../Deferred';
import { useAppTheme } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

const FLIP_DURATION_MS = 320;
const PERSPECTIVE = 1400;

interface FaceProps {
  isVisible: boolean;
  hiddenAngle: string;
  children: ReactNode;
}

function Face({ isVisible, hiddenAngle, children }: FaceProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <MotiView
      aria-hidden={!isVisible}
      animate={{
        transform: [{ perspective: PERSPECTIVE }, { rotateY: isVisible ? '0deg' : hiddenAngle }],
      }}
      transition={{ type: 'timing', duration: FLIP_DURATION_MS }}
      style={[
        styles.face,
        {
          backgroundColor: palette.surface,
          borderColor: palette.outline,
          pointerEvents: isVisible ? 'auto' : 'none',
        },
      ]}
    >
      {children}
    </MotiView>
  );
}

/** Turns between two faces that fill the parent. Only the visible one takes touches or is read aloud. */
export function FlipCard({
  front,
  back,
  isFlipped,
}: {
  front: ReactNode;
  back: ReactNode;
  isFlipped: boolean;
}): ReactNode {
  return (
    <>
      <Face isVisible={!isFlipped} hiddenAngle="-180deg">
        {front}
      </Face>
      <Face isVisible={isFlipped} hiddenAngle="180deg">
        <Deferred>{back}</Deferred>
      </Face>
    </>
  );
}

const styles = StyleSheet.create({
  face: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    backfaceVisibility: 'hidden',
    overflow: 'hidden',
  },
});
