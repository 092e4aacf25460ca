import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MarkdownIt, parser } from 'react-native-markdown-display';

import { digits } from '../../utils/i18n.js';
import { RADIUS, useColors } from '../../utils/theme.js';
import { ContentLine, ContentText } from './ContentText.js';
import { Text, headingProps } from './Text.js';

// Links, images and HTML stay as the text that was typed, so notes can load or open nothing.
const markdown = MarkdownIt({ html: false }).disable(['link', 'image', 'autolink', 'reference', 'code', 'lheading']);

// A blank is not emphasis or a rule.
const withLiteralBlanks = (source) => source.replace(/_{3,}/g, (blank) => blank.replace(/_/g, '\\_'));

const LOOKS = {
  strong: { isBold: true },
  code_inline: { isBold: true },
  em: { style: { fontStyle: 'italic' } },
  s: { style: { textDecorationLine: 'line-through' } },
};

/** The lines of an inline node, each a list of pieces for `ContentLine`. */
function linesOf(node, inherited = {}, lines = [[]]) {
  const look = { ...inherited, ...LOOKS[node.type] };
  if (node.type === 'softbreak') lines.push([]);
  else if (node.children.length) node.children.forEach((child) => linesOf(child, look, lines));
  else if (node.content) lines[lines.length - 1].push({ text: node.content, ...look });
  return lines;
}

function Block({ node, languageCode, look }) {
  const colors = useColors();
  const inner = (of, innerLook = look) =>
    of.children.map((child, index) => <Block key={index} node={child} languageCode={languageCode} look={innerLook} />);

  switch (node.type.replace(/\d$/, '')) {
    case 'textgroup':
      return linesOf(node).map((pieces, index) => (
        <ContentLine key={index} pieces={pieces} languageCode={languageCode} canTapToHear {...look} />
      ));
    case 'heading':
      return <View style={styles.heading}>{inner(node, { size: 'large', bold: true, ...headingProps(2) })}</View>;
    case 'bullet_list':
    case 'ordered_list':
      return node.children.map((item, index) => (
        <View key={index} style={styles.item}>
          <Text tone="primary" bold>
            {node.type === 'bullet_list' ? '•' : `${digits(Number(node.attributes.start ?? 1) + index)}.`}
          </Text>
          <View style={styles.grow}>{inner(item)}</View>
        </View>
      ));
    case 'blockquote':
      return <View style={[styles.quote, { borderColor: colors.primary }]}>{inner(node)}</View>;
    case 'table':
      return (
        <View style={[styles.table, { borderColor: colors.line, backgroundColor: colors.card }]}>{inner(node)}</View>
      );
    case 'thead':
      return <View style={{ backgroundColor: colors.primaryTint }}>{inner(node, { bold: true, size: 'small' })}</View>;
    case 'tr':
      return <View style={[styles.row, { borderColor: colors.line }]}>{inner(node)}</View>;
    case 'th':
    case 'td':
      return <View style={styles.cell}>{inner(node, { centered: true, ...look })}</View>;
    case 'fence':
      return <ContentText>{node.content.trimEnd()}</ContentText>;
    default:
      return <View>{inner(node)}</View>;
  }
}

/** A lesson's Markdown notes. */
export function Notes({ source, languageCode }) {
  const nodes = useMemo(() => parser(withLiteralBlanks(source), (tree) => tree, markdown), [source]);
  return (
    <View style={styles.notes}>
      {nodes.map((node, index) => (
        <Block key={index} node={node} languageCode={languageCode} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 10 },
  heading: { marginTop: 6 },
  item: { flexDirection: 'row', gap: 8, alignItems: 'baseline' },
  grow: { flex: 1 },
  quote: { borderLeftWidth: 3, paddingLeft: 12 },
  table: { borderWidth: 1, borderBottomWidth: 0, borderRadius: RADIUS, overflow: 'hidden' },
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  cell: { flex: 1, padding: 6, justifyContent: 'center' },
});
