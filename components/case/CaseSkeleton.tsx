import { radius, Skeleton, SkeletonGroup, SkeletonRows } from '@/components/ui';

/** A banner and a list, as on Home and on a case's screen. */
export function CaseSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={200} borderRadius={radius.banner} />
      <SkeletonRows />
    </SkeletonGroup>
  );
}
