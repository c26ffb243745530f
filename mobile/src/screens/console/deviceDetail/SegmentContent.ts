import type { ReactNode } from 'react';
import type { PagedList } from '../../../queries/usePagedList';
import type { TimelineItem } from './timeline/TimelineRow';

/** What a segment puts into the screen's list. */
export interface SegmentContent {
  /** Between the segmented control and the timeline. */
  header: ReactNode;
  timeline?: PagedList<TimelineItem>;
  emptyState?: ReactNode;
  onRefreshHeader?: () => Promise<void>;
}
