import type { ContentPack } from '../../../src/core/content/types';
import { COLLECTION_NAMES } from '../contentFiles';
import { RECORD_SCHEMAS } from '../schemas';

export function findSchemaErrors(pack: ContentPack): string[] {
  return COLLECTION_NAMES.flatMap((collectionName) =>
    pack[collectionName].flatMap((record) => {
      const issues = RECORD_SCHEMAS[collectionName].safeParse(record).error?.issues ?? [];
      return issues.map((issue) => `${issue.path.join('.')} ${issue.message} (${record.id})`);
    }),
  );
}

export function findDuplicateIds(pack: ContentPack): string[] {
  const ids = COLLECTION_NAMES.flatMap((collectionName) =>
    pack[collectionName].map(({ id }) => id),
  );
  return ids
    .filter((id, index) => ids.indexOf(id) !== index)
    .map((id) => `id must be unique (${id})`);
}

export function findTopicErrors(pack: ContentPack): string[] {
  const domainIdByTopic = new Map(pack.topics.map((topic) => [topic.code, topic.domainId]));
  return [...pack.flashcards, ...pack.questions, ...pack.drills, ...pack.terms, ...pack.metrics]
    .filter((record) => domainIdByTopic.get(record.topic) !== record.domainId)
    .map(
      (record) =>
        `topic must belong to ${record.domainId}, received ${record.topic} (${record.id})`,
    );
}

/** Checks the links of the records in `batch` against the entries of the complete `pack`. */
export function findLinkErrors(batch: ContentPack, pack: ContentPack): string[] {
  const entryIds = new Set([...pack.terms, ...pack.metrics].map(({ id }) => id));
  const links = [
    ...batch.questions.map(({ id, relatedEntryIds }) => ({ id, targetIds: relatedEntryIds })),
    ...batch.terms.map(({ id, related, synonymIds = [] }) => ({
      id,
      targetIds: [...related, ...synonymIds],
    })),
    ...batch.metrics.map(({ id, related }) => ({ id, targetIds: related })),
  ];
  return links.flatMap(({ id, targetIds }) =>
    targetIds
      .filter((targetId) => targetId === id || !entryIds.has(targetId))
      .map((targetId) => `link must name another reference entry, received ${targetId} (${id})`),
  );
}

export function findCaseStudyErrors(pack: ContentPack): string[] {
  const countErrors = pack.caseStudies.flatMap(({ id }) => {
    const questionCount = pack.questions.filter(({ caseStudyId }) => caseStudyId === id).length;
    const isValid = questionCount >= 5 && questionCount <= 7;
    return isValid ? [] : [`question count must be 5..7, received ${questionCount} (${id})`];
  });
  const questionErrors = pack.questions
    .filter(({ caseStudyId }) => caseStudyId !== undefined)
    .filter((question) => {
      const caseStudy = pack.caseStudies.find(({ id }) => id === question.caseStudyId);
      return (
        caseStudy?.isPreview !== question.isPreview || caseStudy.examFormId !== question.examFormId
      );
    })
    .map(({ id }) => `caseStudyId must name a case with equal isPreview and examFormId (${id})`);
  return [...countErrors, ...questionErrors];
}
