import { useState, type ReactNode } from 'react';

import { AppText } from '../../ui/AppText';
import { PageTitle } from '../../ui/layout/Headings';
import { Screen } from '../../ui/layout/Screen';
import { ListRow } from '../../ui/lists/ListRow';
import { VirtualList } from '../../ui/lists/VirtualList';
import { BottomSheet } from '../../ui/overlays/BottomSheet';
import { BackHeader } from '../shared/BackHeader';
import licenses from './licenses.json';

export function LicensesScreen(): ReactNode {
  const [openLicense, setOpenLicense] = useState<(typeof licenses)[number] | null>(null);
  return (
    <Screen>
      <BackHeader />
      <VirtualList
        header={
          <PageTitle
            title="Licenses"
            description="The fonts and open-source libraries in this app."
          />
        }
        rows={licenses}
        getRowKey={({ name }) => name}
        renderRow={(row) => (
          <ListRow title={row.name} subtitle={row.license} onPress={() => setOpenLicense(row)} />
        )}
      />
      {openLicense && (
        <BottomSheet title="License" onDismiss={() => setOpenLicense(null)}>
          <AppText variant="heading">{openLicense.name}</AppText>
          <AppText variant="secondary">{openLicense.text}</AppText>
        </BottomSheet>
      )}
    </Screen>
  );
}
