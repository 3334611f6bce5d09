import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '@/constants/theme';
import { findLinks } from '@/lib/links/find-links';
import { Text, type TextProps } from '../primitives/Text';
import { createLinkProps } from './open-link';

interface LinkedTextProps {
  text: string;
  /** The variant of the enclosing `Text`. */
  variant?: TextProps['variant'];
  linkColor?: ColorName;
  /** Renders each link and each run between links. `offset` is the run's start in `text`. */
  renderRun?(runText: string, offset: number): ReactNode;
  onLinkLongPress?: TextProps['onLongPress'];
}

function renderPlainRun(runText: string): ReactNode {
  return runText;
}

/** The children of a `Text`: `text` with its links made pressable. */
export function LinkedText({
  text,
  variant,
  linkColor = 'link',
  renderRun = renderPlainRun,
  onLinkLongPress,
}: LinkedTextProps): ReactNode {
  const links = findLinks(text);
  const renderGap = (start: number, end: number): ReactNode =>
    start < end ? renderRun(text.slice(start, end), start) : null;
  return (
    <>
      {links.map(({ start, url, label }, index) => (
        <Fragment key={start}>
          {renderGap(links[index - 1]?.end ?? 0, start)}
          <Text
            {...createLinkProps(url)}
            variant={variant}
            color={linkColor}
            onLongPress={onLinkLongPress}
            style={styles.link}
          >
            {renderRun(label, start)}
          </Text>
        </Fragment>
      ))}
      {renderGap(links.at(-1)?.end ?? 0, text.length)}
    </>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
