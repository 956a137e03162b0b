import { Fragment } from 'react';
import { View } from 'react-native';
import Markdown, { AstRenderer, MarkdownIt } from 'react-native-markdown-display';
import { themedStyles } from '../../../context/appearance';
import { secureAddress, useOpenLink } from '../../../hooks/coach/useOpenLink';
import { space } from '../../../src/design/metrics';
import { RawText } from '../../ui/RawText';
import { Text } from '../../ui/Text';

// Only what is named here is read as Markdown. The rest, HTML included, stays as it was written.
const SYNTAX = 'heading list newline escape emphasis backticks link autolink image'.split(' ');

const parser = MarkdownIt('zero').enable(SYNTAX);
// Every link is parsed, so that a refused one shows as its words and not as its markup.
parser.validateLink = () => true;
// Images are dropped. The renderer would split a paragraph, and any link in it, at a hard break.
parser.core.ruler.push('text_only', ({ tokens }) => {
  for (const token of tokens.filter(({ children }) => children)) {
    token.children = token.children
      .filter(({ type }) => type !== 'image')
      .map((child) => (child.type === 'hardbreak' ? { ...child, type: 'softbreak' } : child));
  }
});

function Block({ kind, children }) {
  return <View style={useStyles()[kind]}>{children}</View>;
}

function Inline({ kind, children }) {
  return <RawText style={useStyles()[kind]}>{children}</RawText>;
}

function Link({ href, children }) {
  const styles = useStyles();
  const openLink = useOpenLink();
  const address = secureAddress(href);
  if (!address) return children;
  const ask = (event) => {
    event?.preventDefault();
    openLink(address);
  };
  return (
    <RawText role="link" href={address.href} onPress={ask} style={styles.link}>
      {children}
    </RawText>
  );
}

const markerOf = ({ index }, [list]) =>
  list.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + index}.` : '•';

const through = ({ key }, children) => <Fragment key={key}>{children}</Fragment>;

const drawnAs = (Part, kind) =>
  function draw({ key }, children) {
    return (
      <Part key={key} kind={kind}>
        {children}
      </Part>
    );
  };

const RULES = {
  body: drawnAs(Block, 'blocks'),
  bullet_list: drawnAs(Block, 'list'),
  ordered_list: drawnAs(Block, 'list'),
  list_item: (node, children, parents) => (
    <Block key={node.key} kind="item">
      <Text tone="muted">{markerOf(node, parents)}</Text>
      <Block kind="itemWords">{children}</Block>
    </Block>
  ),
  paragraph: through,
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, through])),
  textgroup: ({ key }, children, [parent]) => (
    <Text key={key} selectable variant={parent.type.startsWith('heading') ? 'strong' : 'body'}>
      {children}
    </Text>
  ),
  strong: drawnAs(Inline, 'strong'),
  em: drawnAs(Inline, 'emphasis'),
  link: ({ key, attributes }, children) => (
    <Link key={key} href={attributes.href}>
      {children}
    </Link>
  ),
  text: ({ content }) => content,
  code_inline: ({ content }) => content,
  softbreak: () => '\n',
};

const renderer = new AstRenderer(RULES, {});

/** A reply's Markdown, with no images and with only https links. */
export function ReplyText({ text }) {
  return (
    <Markdown markdownit={parser} renderer={renderer}>
      {text}
    </Markdown>
  );
}

/** The same reply with no markup, for a screen reader to say. */
export const spokenText = (text) =>
  parser
    .parse(text, {})
    .filter(({ children }) => children)
    .map(({ children }) =>
      children.map(({ type, content }) => (type === 'softbreak' ? ' ' : content)).join(''),
    )
    .join(' ');

const useStyles = themedStyles((_colors, type) => ({
  blocks: { gap: space.sm },
  list: { gap: space.xs },
  item: { flexDirection: 'row', gap: space.sm },
  itemWords: { flex: 1, gap: space.xs },
  strong: type.strong,
  emphasis: { fontStyle: 'italic' },
  link: { textDecorationLine: 'underline' },
}));
