/** The only access rule: premium opens everything, and preview content is open to everyone. */
export function canAccess(content: { isPreview: boolean }, isPremium: boolean): boolean {
  return isPremium || content.isPreview;
}

export function filterAccessible<Content extends { isPreview: boolean }>(
  contents: readonly Content[],
  isPremium: boolean,
): Content[] {
  return contents.filter((content) => canAccess(content, isPremium));
}
