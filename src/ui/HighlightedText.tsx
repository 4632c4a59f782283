import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { useAppTheme } from './theme/theme';

/** Inline content for AppText that marks the matches of a search. */
export function HighlightedText({
  parts,
}: {
  parts: { text: string; isMatch: boolean }[];
}): ReactNode {
  const { palette } = useAppTheme();
  const matchStyle = { backgroundColor: palette.warningContainer, color: palette.text };
  return parts.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} allowFontScaling={false} style={matchStyle}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}
