import { findHashtags } from '@short-video/contract/hashtags';
import { findMentions } from '@short-video/contract/mentions';
import { router } from 'expo-router';
import { type ComponentProps, Fragment, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { colors } from '../../ui/theme';

interface TextLink {
  href: string;
  startIndex: number;
  endIndex: number;
}

function findLinks(text: string): TextLink[] {
  return [
    ...findHashtags(text).map((match) => ({ ...match, href: `/hashtags/${encodeURIComponent(match.name)}` })),
    ...findMentions(text).map((match) => ({ ...match, href: `/handles/${match.handle}` })),
  ].sort((first, second) => first.startIndex - second.startIndex);
}

interface LinkedTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
  /** Defaults to `router.push`. A sheet passes `router.replace`. */
  onOpenLink?: (href: string) => void;
}

/** Text whose hashtags and mentions are links. */
export function LinkedText({ text, onOpenLink = router.push, ...textProps }: LinkedTextProps): ReactNode {
  const links = findLinks(text);
  return (
    <Text {...textProps}>
      {links.map(({ href, startIndex, endIndex }, index) => (
        <Fragment key={startIndex}>
          {text.slice(links[index - 1]?.endIndex, startIndex)}
          <NativeText
            role="link"
            onPress={() => onOpenLink(href)}
            style={textProps.isOverVideo ? styles.linkOverVideo : styles.link}
          >
            {text.slice(startIndex, endIndex)}
          </NativeText>
        </Fragment>
      ))}
      {text.slice(links.at(-1)?.endIndex)}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { color: colors.accent }, linkOverVideo: { fontWeight: '700' } });
