import { useMemo } from 'react';
import { Linking } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import type { MarkdownProps, RenderRules } from 'react-native-markdown-display';

import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useTheme } from '../../contexts/ThemeContext';
import { fonts, radii, spacing } from '../../theme';
import type { Theme } from '../../theme';

// The disabled syntax has no themed style, so it stays plain text.
const parser = MarkdownIt().disable(['backticks', 'code', 'fence', 'table']);

const RULES: RenderRules = {
  // Loading an image would tell its host what the user reads.
  image: () => null,
  // Leaves are bare strings, so that they inherit from the app's Text below.
  text: node => node.content,
  softbreak: () => ' ',
  textgroup: (node, children, parents) =>
    parents.some(parent => parent.type.startsWith('heading')) ? (
      <Text key={node.key} variant="heading" role="heading">
        {children}
      </Text>
    ) : (
      <Text key={node.key} variant="reading" selectable>
        {children}
      </Text>
    ),
};

/** Returns false so that the renderer does not open `url` as well. */
function openLink(url: string): boolean {
  if (url.startsWith('https://')) {
    Linking.openURL(url).catch(() => showToast('That link didn’t open.', 'error'));
  }
  return false;
}

function createMarkdownStyles({ colors, typography }: Theme): MarkdownProps['style'] {
  const heading = { marginTop: spacing.gap, marginBottom: -4 };
  const listMarker = { ...typography.reading, color: colors.accentText, marginRight: 10 };
  return {
    body: { gap: 14 },
    ...Object.fromEntries([1, 2, 3, 4, 5, 6].map(level => [`heading${level}`, heading])),
    paragraph: {},
    strong: { fontFamily: fonts.bold },
    link: { color: colors.accentText, textDecorationLine: 'underline' },
    blockquote: {
      gap: spacing.gap,
      padding: 18,
      borderRadius: radii.card,
      backgroundColor: colors.panel,
    },
    bullet_list: { gap: 6 },
    ordered_list: { gap: 6 },
    bullet_list_icon: listMarker,
    ordered_list_icon: { ...listMarker, fontVariant: ['tabular-nums'] },
    hr: { height: 1, backgroundColor: colors.border },
  };
}

export function ArticleBody({ markdown }: { markdown: string }) {
  const theme = useTheme();
  const styles = useMemo(() => createMarkdownStyles(theme), [theme]);
  return (
    <Markdown
      markdownit={parser}
      rules={RULES}
      style={styles}
      mergeStyle={false}
      onLinkPress={openLink}
    >
      {markdown}
    </Markdown>
  );
}
