import type { MetricItem, TermItem } from '../../src/core/content/contentItem';

export const RECORD_FIELDS = { id: 'X1', domainId: 'D1', topic: 'I.A', isPreview: true } as const;

/** Unlike `buildTerm`, has no default text that a query could match. */
export function buildTermItem(term: string, overrides: Partial<TermItem> = {}): TermItem {
  return {
    ...RECORD_FIELDS,
    type: 'term',
    term,
    definition: '',
    aliases: [],
    related: [],
    matchable: true,
    ...overrides,
  };
}

export function buildTermItems(names: string[]): TermItem[] {
  return names.map((name) => buildTermItem(name));
}

export function buildMetricItem(name: string, formula: string): MetricItem {
  return {
    ...RECORD_FIELDS,
    type: 'metric',
    name,
    formula,
    definition: '',
    variables: [],
    example: '',
    aliases: [],
    related: [],
  };
}
