import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/Stack';
import { TextButton } from '../../ui/TextButton';
import { LIFETIME_UPGRADE_NOTE, RENEWAL_TERMS } from '../documents/legalTexts';
import { useAppNavigation } from '../navigation';

export function PurchaseTerms({ isUpgrade }: { isUpgrade: boolean }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Column style={styles.terms}>
      <AppText variant="caption" color="secondaryText" align="center">
        {isUpgrade ? LIFETIME_UPGRADE_NOTE : RENEWAL_TERMS}
      </AppText>
      <Row canWrap justify="center">
        <TextButton
          color="secondaryText"
          label="Terms of use"
          onPress={() => navigation.navigate('Document', { documentName: 'terms' })}
        />
        <TextButton
          color="secondaryText"
          label="Privacy policy"
          onPress={() => navigation.navigate('Document', { documentName: 'privacy' })}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ terms: { marginTop: 'auto' } });
