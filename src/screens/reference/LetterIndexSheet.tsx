import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { BottomSheet } from '../../ui/overlays/BottomSheet';
import { Row } from '../../ui/Stack';

interface LetterIndexSheetProps {
  letters: string[];
  onSelect: (letter: string) => void;
  onDismiss: () => void;
}

export function LetterIndexSheet({
  letters,
  onSelect,
  onDismiss,
}: LetterIndexSheetProps): ReactNode {
  return (
    <BottomSheet title="Jump to a letter" onDismiss={onDismiss}>
      <Row canWrap>
        {letters.map((letter) => (
          <View key={letter} style={styles.cell}>
            <Button variant="secondary" label={letter} onPress={() => onSelect(letter)} />
          </View>
        ))}
      </Row>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  cell: { width: 51 },
});
