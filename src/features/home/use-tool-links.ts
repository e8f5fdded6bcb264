import { listReviewItems } from '@/lib/analysis/matching/review-items';
import { formatCount } from '@/lib/wording/format';
import type { IconName } from '@/src/components/ui/Icon';
import { useAppNavigation } from '@/src/navigation/routes';
import { useIsReadOnly, useReport } from '@/src/store/home-store';

export interface ToolLink {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
}

/** The screens that open from cards on Home and rows in Settings. */
export function useToolLinks(): ToolLink[] {
  const navigation = useAppNavigation();
  const report = useReport();
  const isReadOnly = useIsReadOnly();
  const weakLinkCount = report?.links.filter((link) => link.weak).length ?? 0;
  const reviewCount = listReviewItems(report?.sourceRecords ?? []).length;

  const scanLinks: ToolLink[] = [
    {
      icon: 'bar-chart',
      title: 'Weak Links',
      detail: report?.links.length
        ? `${weakLinkCount} of ${formatCount(report.links.length, 'link')}`
        : 'None measured',
      onPress: () => navigation.navigate('WeakLinks'),
    },
    {
      icon: 'git-merge',
      title: 'Matching Review',
      detail: reviewCount > 0 ? `${reviewCount} to review` : 'Nothing to review',
      onPress: () => navigation.navigate('MatchingReview'),
    },
    {
      icon: 'share',
      title: 'Export',
      detail: 'Share a scan safely',
      onPress: () => navigation.navigate('Export'),
    },
  ];
  const ownHomeLinks: ToolLink[] = [
    {
      icon: 'eye',
      title: 'Watch',
      detail: 'Catch a passing fault',
      onPress: () => navigation.navigate('Watch'),
    },
    {
      icon: 'trending-up',
      title: 'History',
      detail: 'Trends, snapshots',
      onPress: () => navigation.navigate('History'),
    },
    {
      icon: 'calendar',
      title: 'Digest',
      detail: 'Your week in brief',
      onPress: () => navigation.navigate('Digest'),
    },
  ];
  return isReadOnly ? scanLinks : [...scanLinks, ...ownHomeLinks];
}
