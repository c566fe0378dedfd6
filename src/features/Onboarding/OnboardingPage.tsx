import { IconTile } from '@components/IconTile'
import { IntroText } from '@components/Layout/IntroText'
import { Row } from '@components/Layout/Row'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { Logo } from '@components/Logo'
import { MarkdownDocument } from '@components/MarkdownDocument'
import { SPACING } from '@constants/theme'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'

const MIN_FULL_LAYOUT_HEIGHT = 660

export type OnboardingPoint = { icon: LucideIcon; markdown: string }

type OnboardingPageProps = { description: string; footer: ReactNode; points: OnboardingPoint[]; title: string }

export function OnboardingPage({ description, footer, points, title }: OnboardingPageProps): ReactNode {
  const { fontScale, height } = useWindowDimensions()
  const isShortWindow = height / fontScale < MIN_FULL_LAYOUT_HEIGHT

  return (
    <ScrollBody contentStyle={isShortWindow ? styles.compactContent : styles.content} footer={footer}>
      {!isShortWindow && <Logo size={72} />}
      <IntroText description={description} title={title} />
      {points.map(({ icon, markdown }) => (
        <Row key={markdown} leading={<IconTile icon={icon} />} style={styles.point}>
          <MarkdownDocument markdown={markdown} />
        </Row>
      ))}
    </ScrollBody>
  )
}

const styles = StyleSheet.create({
  compactContent: { gap: SPACING.md, paddingTop: SPACING.md },
  content: { paddingTop: SPACING.xl },
  point: { alignItems: 'flex-start', gap: SPACING.lg }
})
