import { SPACING } from '@constants/theme'
import { Children, Fragment, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../AppText'
import { Card } from '../Layout/Card'
import { Divider } from './Divider'

type ListSectionProps = { children: ReactNode; title?: string }

export function ListSection({ children, title }: ListSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title && (
        <AppText color="textMuted" role="heading" variant="captionStrong">
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  section: { gap: SPACING.sm }
})
