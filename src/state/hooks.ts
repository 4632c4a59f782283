import { createContext, use } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { ContentIndex } from '../core/content/contentIndex';
import type { AppDispatch, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const ContentIndexContext = createContext<ContentIndex | null>(null);

export function useContentIndex(): ContentIndex {
  const contentIndex = use(ContentIndexContext);
  if (!contentIndex) throw new Error('useContentIndex requires a ContentIndexContext provider');
  return contentIndex;
}

/** Runs a selector that takes the content index as its second argument. */
export function useContentSelector<Result>(
  selector: (state: RootState, contentIndex: ContentIndex) => Result,
): Result {
  const contentIndex = useContentIndex();
  return useAppSelector((state) => selector(state, contentIndex));
}
