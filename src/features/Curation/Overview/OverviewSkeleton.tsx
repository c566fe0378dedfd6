import { Card } from '@components/Layout/Card'
import { SkeletonBlock } from '@components/States/CardSkeleton'
import { ListSkeleton } from '@components/States/ListSkeleton'
import type { ReactNode } from 'react'

export function OverviewSkeleton(): ReactNode {
  return (
    <>
      <Card>
        <SkeletonBlock height={140} width="100%" />
        <SkeletonBlock height={20} width="45%" />
        <SkeletonBlock height={12} width="30%" />
        <SkeletonBlock height={6} width="100%" />
        <SkeletonBlock height={12} width="55%" />
      </Card>
      <Card>
        <ListSkeleton isFullWidth />
      </Card>
    </>
  )
}
