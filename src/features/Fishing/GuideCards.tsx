import { AppText } from '@components/AppText'
import { ChipList } from '@components/ChipList'
import { IconTile } from '@components/IconTile'
import { Card } from '@components/Layout/Card'
import { Row } from '@components/Layout/Row'
import { Divider } from '@components/Lists/Divider'
import type { FishingGuide } from '@domain/entities/Fishing'
import { CLARITY_NAMES } from '@domain/formatting/formatWeather'
import { formatAge } from '@utils/formatAge'
import Droplets from 'lucide-react-native/icons/droplets'
import { Fragment, type ReactNode } from 'react'

type GuideCardsProps = { guide: FishingGuide; now: Date }

export function GuideCards({ guide, now }: GuideCardsProps): ReactNode {
  const { approaches, baits, clarity, clarityUpdatedAt, species } = guide

  return (
    <>
      <GuideCard isEmpty={species.length === 0} title="Known fish">
        <ChipList labels={species.map(({ commonName }) => commonName)} />
      </GuideCard>
      <GuideCard isEmpty={approaches.length === 0} title="Approaches">
        {approaches.map((approach, index) => (
          <Fragment key={approach}>
            {index > 0 && <Divider />}
            <AppText>{approach}</AppText>
          </Fragment>
        ))}
      </GuideCard>
      <GuideCard isEmpty={baits.length === 0} title="Lures and baits">
        <ChipList labels={baits} />
      </GuideCard>
      {clarity && clarityUpdatedAt && (
        <Card>
          <Row
            leading={<IconTile icon={Droplets} />}
            trailing={<AppText variant="figure">{CLARITY_NAMES[clarity]}</AppText>}
          >
            <AppText variant="bodyStrong">Water clarity</AppText>
            <AppText color="textMuted" variant="caption">
              Updated {formatAge(clarityUpdatedAt.utc, now)}
            </AppText>
          </Row>
        </Card>
      )}
    </>
  )
}

type GuideCardProps = { children: ReactNode; isEmpty: boolean; title: string }

function GuideCard({ children, isEmpty, title }: GuideCardProps): ReactNode {
  return (
    <Card>
      <AppText role="heading" variant="button">
        {title}
      </AppText>
      {isEmpty ? <AppText color="textMuted">None listed for this lake yet.</AppText> : children}
    </Card>
  )
}
