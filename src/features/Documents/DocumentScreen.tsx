import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { MarkdownDocument } from '@components/MarkdownDocument'
import { NotFoundScreen } from '@features/Shell/NotFoundScreen'
import type { ReactNode } from 'react'
import { DOCUMENTS } from './documents'
import { ShorelineCredits } from './ShorelineCredits'

type DocumentScreenProps = { documentName: string }

export function DocumentScreen({ documentName }: DocumentScreenProps): ReactNode {
  const content = DOCUMENTS.find(({ name }) => name === documentName)
  if (!content) {
    return <NotFoundScreen />
  }

  return (
    <Screen background="surface">
      <ScreenHeader title={content.title} />
      <ScrollBody>
        <MarkdownDocument markdown={content.markdown} />
        {content.name === 'credits' && <ShorelineCredits />}
      </ScrollBody>
    </Screen>
  )
}
