import { AppText } from '@components/AppText'
import { AttributionLink } from '@components/AttributionLink'
import { IconButton } from '@components/Buttons/IconButton'
import { Scrubber } from '@components/Fields/Scrubber'
import { Row } from '@components/Layout/Row'
import { Banner } from '@components/States/Banner'
import type { Theme } from '@constants/theme'
import type { RadarFailure } from '@domain/entities/Radar'
import { formatFrameAge, formatFrameTime } from '@domain/formatting/formatRadar'
import { AccessoryPanel } from '@features/Map/Nearby/AccessoryPanel'
import { useNow } from '@hooks/useNow'
import { useStyles } from '@hooks/useTheme'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import RadarIcon from 'lucide-react-native/icons/radar'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { RadarLegend } from './RadarLegend'
import type { Radar, RadarPlayer } from './useRadar'

const FAILURE_DESCRIPTIONS: Record<RadarFailure, string> = {
  offline: 'No signal, so rain isn’t shown.',
  requestFailed: 'Rain isn’t shown. Check official sources.',
  stale: 'The latest image is too old to show. Check official sources.'
}

type RadarPanelProps = { radar: Radar }

export function RadarPanel({ radar }: RadarPanelProps): ReactNode {
  if (radar.status === 'off') {
    return null
  }

  return (
    <AccessoryPanel>
      {radar.status === 'loading' && <Banner icon={RadarIcon} isCompact title="Loading radar…" tone="info" />}
      {radar.status === 'unavailable' && (
        <Banner
          action={radar.failure === 'offline' ? undefined : { label: 'Retry', onPress: radar.retry }}
          description={FAILURE_DESCRIPTIONS[radar.failure]}
          icon={CloudOff}
          isCompact
          title="Radar unavailable"
          tone="warning"
        />
      )}
      {radar.status === 'ready' && <RadarControls player={radar.player} />}
    </AccessoryPanel>
  )
}

type RadarControlsProps = { player: RadarPlayer }

function RadarControls({ player }: RadarControlsProps): ReactNode {
  const styles = useStyles(buildStyles)
  const now = useNow()
  const { frame, frameIndex, isFrameLoading, isPlaying, page } = player
  const isNewestFrame = frameIndex === page.items.length - 1

  return (
    <>
      <Row
        leading={
          <IconButton
            color="onPrimary"
            icon={isPlaying ? Pause : Play}
            label={isPlaying ? 'Pause radar' : 'Play radar'}
            onPress={player.togglePlayback}
            style={styles.playButton}
          />
        }
      >
        <Scrubber
          itemCount={page.items.length}
          label="Radar time"
          onSelect={player.selectFrame}
          selectedIndex={frameIndex}
          valueText={`${formatFrameTime(frame)}, ${formatFrameAge(frame, now)}`}
        >
          <View style={styles.spacedRow}>
            <AppText isCompact variant="bodyStrong">
              Radar {formatFrameTime(frame)}
            </AppText>
            <AppText color={isNewestFrame ? 'textMuted' : 'caution'} isCompact variant="caption">
              {isFrameLoading ? 'Loading…' : formatFrameAge(frame, now)}
            </AppText>
          </View>
          <View style={styles.timeline}>
            {page.items.map(({ id }, index) => (
              <View
                key={id}
                style={[
                  styles.tick,
                  index <= frameIndex && styles.elapsedTick,
                  index === frameIndex && styles.selectedTick
                ]}
              />
            ))}
          </View>
        </Scrubber>
      </Row>
      <View style={styles.spacedRow}>
        <RadarLegend stops={page.legend} />
        <AttributionLink attribution={page.attribution} />
      </View>
    </>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    elapsedTick: { backgroundColor: colors.primary },
    playButton: { backgroundColor: colors.primary },
    selectedTick: { height: 20 },
    spacedRow: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    tick: { backgroundColor: colors.controlBorder, borderRadius: 3, flex: 1, height: 6 },
    timeline: { alignItems: 'center', flexDirection: 'row', gap: 3, height: 26 }
  })
