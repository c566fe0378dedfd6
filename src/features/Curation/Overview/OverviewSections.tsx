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
import { router } from 'expo-router'
import Anchor from 'lucide-react-native/icons/anchor'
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
import { ChecklistRow } from './ChecklistRow'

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
        <ChecklistRow
          description={formatDetailsSummary(curation)}
          icon={Waves}
          isSet={checklist.normalPool}
          label="Details"
          missingLabel="Incomplete"
          onPress={() => router.navigate(`${lakeHref}/details`)}
        />
        <ChecklistRow
          description={formatChartSummary(curation)}
          icon={Layers}
          isSet={checklist.depthChart}
          label="Depth chart"
          onPress={() => router.navigate(`${lakeHref}/depth-chart`)}
          warningLabel={depthChart?.isPublished === false ? 'Withdrawn' : undefined}
        />
      </ListSection>
      <ListSection title="Water level">
        <ChecklistRow
          description={formatGaugeSummary(curation)}
          icon={Gauge}
          isSet={gauge !== null}
          label="Gauge"
          missingLabel={null}
          onPress={() => router.navigate(`${lakeHref}/gauge`)}
          warningLabel={gauge?.ingestionError ? 'Failing' : undefined}
        />
        <ChecklistRow
          description={formatLevelSummary(curation, now)}
          icon={Ruler}
          isSet={checklist.level}
          label="Enter a level"
          onPress={() => router.navigate(`${lakeHref}/level`)}
          warningLabel={latestLevel && isReadingStale(latestLevel, now) ? 'Outdated' : undefined}
        />
      </ListSection>
      <ListSection title="Fishing guide">
        <ChecklistRow
          description={formatSpeciesSummary(species) || 'No fish listed'}
          icon={Fish}
          isSet={checklist.fish}
          label="Known fish"
          onPress={() => router.navigate(`${lakeHref}/fish`)}
        />
        <ChecklistRow
          description={formatTipsSummary(curation)}
          icon={FishingHook}
          isSet={checklist.tips}
          label="Approaches and baits"
          onPress={() => router.navigate(`${lakeHref}/tips`)}
        />
        <ChecklistRow
          description={formatClaritySummary(curation, now)}
          icon={Droplets}
          isSet={checklist.clarity}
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
          badge={!checklist.zones && <Badge label="Missing" tone="neutral" />}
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
          badge={!checklist.marinas && <Badge label="Missing" tone="neutral" />}
          icon={Plus}
          label="Add a marina"
          onPress={() => router.navigate(`${lakeHref}/marina`)}
        />
      </ListSection>
    </>
  )
}
