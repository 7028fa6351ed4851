import { countGraphemes } from '@short-video/contract/text';

const MAX_LARGE_EMOJI_COUNT = 3;
const EMOJI_ONLY_PATTERN = /^(?:\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200D|\uFE0F)+$/u;

/** The picker's shortcuts. The system keyboard has every other emoji. */
export const COMMON_EMOJI = [
  '😂 ❤️ 🔥 😍 👏 😭 🥰 😊 🙏 👍 😎 🥺 😅 🤣 😘 🤔',
  '😮 😢 😡 🙌 🎉 💯 ✨ 👀 💀 🤝 👋 💪 🤗 😴 🙄 😉',
  '🤩 😇 🥳 😬 🤯 💔 💜 👎 🎶 🎬 📸 🌅 🌊 ☕ 🍕 🎂',
].flatMap((line) => line.split(' '));

/** A message of only a few emoji has the type `emoji`, and is drawn large. */
export function getTextMessageType(body: string): 'text' | 'emoji' {
  return EMOJI_ONLY_PATTERN.test(body) && countGraphemes(body) <= MAX_LARGE_EMOJI_COUNT ? 'emoji' : 'text';
}
