import type { ReactNode } from 'react';

import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import type { DocumentName, ScreenProps } from '../navigation';
import { Page } from '../shared/Page';
import { ABOUT_EXAM } from './aboutExam';
import { PRIVACY_POLICY, TERMS_OF_USE } from './legalTexts';
import type { TextDocument } from './textDocument';

const DOCUMENTS: Record<DocumentName, TextDocument> = {
  aboutExam: ABOUT_EXAM,
  terms: TERMS_OF_USE,
  privacy: PRIVACY_POLICY,
};

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactNode {
  const { title, notice, sections } = DOCUMENTS[route.params.documentName];
  return (
    <Page title={title}>
      {notice !== undefined && <Notice tone="warning" message={notice} />}
      {sections.map(({ heading, text }) => (
        <Card key={heading} gap="xs">
          <AppText role="heading" variant="heading">
            {heading}
          </AppText>
          <AppText color="secondaryText">{text}</AppText>
        </Card>
      ))}
    </Page>
  );
}
