export { ModerationScreen as default } from '@features/Moderation/ModerationScreen'
