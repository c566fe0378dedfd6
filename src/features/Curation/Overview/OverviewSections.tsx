import { ListRow } from '@components/Lists/ListRow'
import { ListSection } from '@components/Lists/ListSection'
import { Badge } from '@components/States/Badge'
import { Banner } from '@components/States/Banner'
import {
  formatChartSummary,
  formatClaritySummary,
  formatDetailsSummary,
  formatGaugeSummary,
  formatLevelSummary,
  formatSpeciesSummary,
  formatTipsSummary
} from '@domain/curation/formatCuration'
import { getCurationChecklist } from '@domain/curation/LakeCuration'
import { isReadingStale } from '@domain/entities/LakeLevel'
import { useNow } from '@hooks/useNow'
import { useTheme } from '@hooks/useTheme'
import { router } from 'expo-router'
import Anchor from 'lucide-react-native/icons/anchor'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Droplets from 'lucide-react-native/icons/droplets'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Fish from 'lucide-react-native/icons/fish'
import FishingHook from 'lucide-react-native/icons/fishing-hook'
import Gauge from 'lucide-react-native/icons/gauge'
import Layers from 'lucide-react-native/icons/layers'
import Pentagon from 'lucide-react-native/icons/pentagon'
import Plus from 'lucide-react-native/icons/plus'
import Ruler from 'lucide-react-native/icons/ruler'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import type { ReactNode } from 'react'
import { useCuratedLake } from '../useCuratedLake'

export function OverviewSections(): ReactNode {
  const { curation } = useCuratedLake()
  const { depthChart, gauge, latestLevel, marinas, species, zones } = curation
  const now = useNow()
  const checklist = getCurationChecklist(curation)
  const lakeHref = `/moderation/lakes/${curation.lakeId}` as const

  return (
    <>
      {!curation.supported && (
        <Banner
          action={{ label: 'Change', onPress: () => router.navigate(`${lakeHref}/details`) }}
          icon={EyeOff}
          title="Depths, fishing and zones stay hidden until the lake is supported"
          tone="info"
        />
      )}
      <ListSection title="Lake">
        <ListRow
          accessory={checklist.normalPool ? <StatusMark isSet /> : <Badge label="Incomplete" tone="neutral" />}
          description={formatDetailsSummary(curation)}
          icon={Waves}
          label="Details"
          onPress={() => router.navigate(`${lakeHref}/details`)}
        />
        <ListRow
          accessory={
            depthChart?.isPublished === false ? (
              <Badge label="Withdrawn" tone="warning" />
            ) : (
              <StatusMark isSet={checklist.depthChart} />
            )
          }
          description={formatChartSummary(curation)}
          icon={Layers}
          label="Depth chart"
          onPress={() => router.navigate(`${lakeHref}/depth-chart`)}
        />
      </ListSection>
      <ListSection title="Water level">
        <ListRow
          accessory={gauge?.ingestionError ? <Badge label="Failing" tone="warning" /> : gauge && <StatusMark isSet />}
          description={formatGaugeSummary(curation)}
          icon={Gauge}
          label="Gauge"
          onPress={() => router.navigate(`${lakeHref}/gauge`)}
        />
        <ListRow
          accessory={
            latestLevel && isReadingStale(latestLevel, now) ? (
              <Badge label="Outdated" tone="warning" />
            ) : (
              <StatusMark isSet={checklist.level} />
            )
          }
          description={formatLevelSummary(curation, now)}
          icon={Ruler}
          label="Enter a level"
          onPress={() => router.navigate(`${lakeHref}/level`)}
        />
      </ListSection>
      <ListSection title="Fishing guide">
        <ListRow
          accessory={<StatusMark isSet={checklist.fish} />}
          description={formatSpeciesSummary(species) || 'No fish listed'}
          icon={Fish}
          label="Known fish"
          onPress={() => router.navigate(`${lakeHref}/fish`)}
        />
        <ListRow
          accessory={<StatusMark isSet={checklist.tips} />}
          description={formatTipsSummary(curation)}
          icon={FishingHook}
          label="Approaches and baits"
          onPress={() => router.navigate(`${lakeHref}/tips`)}
        />
        <ListRow
          accessory={<StatusMark isSet={checklist.clarity} />}
          description={formatClaritySummary(curation, now)}
          icon={Droplets}
          label="Water clarity"
          onPress={() => router.navigate(`${lakeHref}/clarity`)}
        />
      </ListSection>
      <ListSection title="Fishing zones">
        {zones.map(({ id, name, targetSpecies }) => (
          <ListRow
            description={formatSpeciesSummary(targetSpecies) || 'No target fish'}
            icon={Pentagon}
            key={id}
            label={name}
            onPress={() => router.navigate(`${lakeHref}/zone?zoneId=${id}`)}
          />
        ))}
        <ListRow
          accessory={!checklist.zones && <StatusMark isSet={false} />}
          icon={Plus}
          label="Draw a zone"
          onPress={() => router.navigate(`${lakeHref}/zone`)}
        />
      </ListSection>
      <ListSection title="Marinas">
        {marinas.map(({ id, name, services }) => (
          <ListRow
            description={services.join(', ') || 'No services listed'}
            icon={Anchor}
            key={id}
            label={name}
            onPress={() => router.navigate(`${lakeHref}/marina?marinaId=${id}`)}
          />
        ))}
        <ListRow
          accessory={!checklist.marinas && <StatusMark isSet={false} />}
          icon={Plus}
          label="Add a marina"
          onPress={() => router.navigate(`${lakeHref}/marina`)}
        />
      </ListSection>
    </>
  )
}

type StatusMarkProps = { isSet: boolean }

function StatusMark({ isSet }: StatusMarkProps): ReactNode {
  const { colors } = useTheme()

  return isSet ? <CircleCheck color={colors.success} size={20} /> : <Badge label="Missing" tone="neutral" />
}
