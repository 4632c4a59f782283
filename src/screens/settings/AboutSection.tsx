import type { ReactNode } from 'react';

import { useContentIndex } from '../../state/hooks';
import { SectionHeading } from '../../ui/layout/Headings';
import { ListCard } from '../../ui/lists/ListCard';
import { ListRow } from '../../ui/lists/ListRow';
import { DISCLAIMER } from '../documents/legalTexts';
import { useAppNavigation } from '../navigation';

export function AboutSection(): ReactNode {
  const navigation = useAppNavigation();
  const { version, bokRevision } = useContentIndex().pack;
  return (
    <>
      <SectionHeading title="About" />
      <ListCard>
        <ListRow
          icon="information-outline"
          title="About the exam"
          onPress={() => navigation.navigate('Document', { documentName: 'aboutExam' })}
        />
        <ListRow
          icon="shield-check-outline"
          title="Privacy policy"
          onPress={() => navigation.navigate('Document', { documentName: 'privacy' })}
        />
        <ListRow
          icon="file-document-outline"
          title="Terms of use"
          onPress={() => navigation.navigate('Document', { documentName: 'terms' })}
        />
        <ListRow icon="license" title="Licenses" onPress={() => navigation.navigate('Licenses')} />
      </ListCard>
      <ListCard>
        <ListRow title="Disclaimer" subtitle={DISCLAIMER} />
        <ListRow
          title={`Content version ${version}`}
          subtitle={`Body of knowledge: ${bokRevision}`}
        />
      </ListCard>
    </>
  );
}
