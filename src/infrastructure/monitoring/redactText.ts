/** Applied in order: a URL is replaced whole before its parts can match a later pattern. */
const REDACTIONS = [
  { pattern: /\b[a-z][a-z\d+.-]*:\/\/[^\s"'<>]+|\bdata:\w+\/\S+/gi, replacement: '[url]' },
  { pattern: /\?[\w%.[\]-]+=[^\s"'<>]*/g, replacement: '[query]' },
  { pattern: /[^\s"<>(),:;=@]+(@|%40)[^\s"'<>(),:;@]+\.[a-z]{2,}/gi, replacement: '[email]' },
  { pattern: /\bBearer\s+[^\s"']+|\beyJ[\w-]+(\.[\w-]*)*/g, replacement: '[token]' },
  { pattern: /[^\s"'“<>(]+\.(heic|heif|jpe?g|png|webp)\b/gi, replacement: '[image]' },
  { pattern: /\b\d+\/\d+\/\d+\b/g, replacement: '[tile]' },
  // Two decimals of a degree locate a lake. The lookarounds keep version numbers such as 0.86.3.
  { pattern: /-?(?<![\d.])\d{1,3}\.\d{2,}(?!\.?\d)/g, replacement: '[number]' }
]

/** Replaces URLs, query strings, emails, tokens, image paths, tile paths and numbers that could be coordinates. */
export function redactText(text: string): string {
  return REDACTIONS.reduce((result, { pattern, replacement }) => result.replace(pattern, replacement), text)
}
