import type { Figure } from '../figures/types';

export const DOMAIN_IDS = ['D1', 'D2', 'D3', 'D4', 'D5'] as const;
export type DomainId = (typeof DOMAIN_IDS)[number];
export type DomainFilter = DomainId | 'all';

export const COGNITIVE_LEVELS = ['remember', 'understand', 'apply', 'analyze', 'evaluate'] as const;
export type CognitiveLevel = (typeof COGNITIVE_LEVELS)[number];

export const OPTION_COUNT = 4;

export interface Domain {
  id: DomainId;
  name: string;
  shortName: string;
  /** Share of the exam, 0..1. */
  weight: number;
  order: number;
}

export interface Topic {
  code: string;
  domainId: DomainId;
  title: string;
}

interface RecordFields {
  id: string;
  domainId: DomainId;
  /** A `Topic.code`. */
  topic: string;
  isPreview: boolean;
}

export interface Flashcard extends RecordFields {
  front: string;
  back: string;
  backDetail?: string;
}

export interface Question extends RecordFields {
  stem: string;
  options: string[];
  correctIndex: number;
  explanation: string;
  /** Parallel to `options`. */
  optionRationales: string[];
  cognitiveLevel: CognitiveLevel;
  relatedEntryIds: string[];
  caseStudyId?: string;
  examFormId?: string;
  figure?: Figure;
}

export interface Drill extends RecordFields {
  statement: string;
  answer: boolean;
  explanation: string;
}

export interface GlossaryTerm extends RecordFields {
  term: string;
  definition: string;
  /** Usage guidance that Entry Detail shows under `definition`. Matching omits it. */
  detail?: string;
  aliases: string[];
  related: string[];
  /** Terms whose meaning overlaps this one's. They never share a matching round. */
  synonymIds?: string[];
  matchable: boolean;
  figure?: Figure;
}

export interface MetricEntry extends RecordFields {
  name: string;
  definition: string;
  formula: string;
  variables: { symbol: string; meaning: string }[];
  example: string;
  /** The arithmetic of `example`, one equation per element. */
  exampleEquations?: string[];
  aliases: string[];
  related: string[];
  figure?: Figure;
}

export type ExhibitBlock =
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; text: string }
  | { type: 'fields'; fields: { label: string; value: string }[] }
  | { type: 'list'; items: { marker: string; text: string }[] }
  | { type: 'table'; columns: string[]; rows: string[][] };

export const EXHIBIT_TYPES = [
  'auditPlan',
  'procedure',
  'log',
  'auditorNotes',
  'correctiveActionForm',
  'record',
] as const;

export interface Exhibit {
  type: (typeof EXHIBIT_TYPES)[number];
  title: string;
  /** Tab label. */
  shortTitle: string;
  documentNumber?: string;
  blocks: ExhibitBlock[];
}

export interface CaseStudy {
  id: string;
  title: string;
  industry: string;
  scenario: string;
  exhibits: Exhibit[];
  isPreview: boolean;
  examFormId?: string;
}

interface ExamForm {
  id: string;
  title: string;
}

export interface ContentPack {
  version: string;
  bokRevision: string;
  domains: Domain[];
  topics: Topic[];
  examForms: ExamForm[];
  flashcards: Flashcard[];
  questions: Question[];
  drills: Drill[];
  terms: GlossaryTerm[];
  metrics: MetricEntry[];
  caseStudies: CaseStudy[];
}
