import { useTheme } from '@hooks/useTheme'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import type { ReactNode } from 'react'
import { AppText } from './AppText'
import { Row } from './Layout/Row'

export function SafetyNote(): ReactNode {
  const { colors } = useTheme()

  return (
    <Row leading={<ShieldAlert color={colors.textMuted} size={22} />}>
      <AppText color="textMuted" variant="caption">
        Community reports can be wrong or incomplete. Follow local rules and check official sources.
      </AppText>
    </Row>
  )
}
