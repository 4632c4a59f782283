import type { ContentItem } from '../../core/content/contentItem';
import type { Session, SessionItem } from '../../core/session/types';

/** The props of the component that presents the current item of a session. */
export interface StepProps<Item extends ContentItem = ContentItem> {
  session: Session;
  sessionItem: SessionItem;
  item: Item;
}
