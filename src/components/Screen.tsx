import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { FlatList, KeyboardAvoidingView, RefreshControl, View } from 'react-native';
import type { FlatListProps, ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { spacing } from '../theme';
import { FieldScrollView } from './FieldScrollView';

/** The home indicator's height, or 0 in a tab, where the tab bar already clears it. */
function useBottomInset(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInTab ? 0 : bottom;
}

interface FrameProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
}

interface ScreenFrameProps extends FrameProps {
  /** Separates the footer from content that it cuts off. */
  hasFooterBorder?: boolean;
}

/** Background, safe areas and keyboard avoidance, for a screen that lays out its own body. */
export function ScreenFrame({ header, footer, hasFooterBorder, children }: ScreenFrameProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const footerPadding = Math.max(useBottomInset(), spacing.gap);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so it may overlap the padding that clears it.
      keyboardVerticalOffset={footer ? spacing.gap - footerPadding : 0}
      style={[styles.frame, { paddingTop: top }]}
    >
      {header}
      {children}
      {footer ? (
        <View
          style={[
            styles.footer,
            hasFooterBorder && styles.footerBorder,
            { paddingBottom: footerPadding },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** Whether a footer cuts off the content of the scroll view that receives `measureProps`. */
function useContentOverflow(hasFooter: boolean) {
  const heights = useRef({ viewport: 0, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  function updateHeight(name: 'viewport' | 'content', height: number): void {
    heights.current[name] = height;
    const { viewport, content } = heights.current;
    // The content's bottom padding may overflow without hiding anything.
    setIsOverflowing(hasFooter && viewport > 0 && content - viewport > spacing.tight);
  }

  const measureProps: ScrollViewProps = {
    onLayout: event => updateHeight('viewport', event.nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => updateHeight('content', height),
  };
  return { isOverflowing, measureProps };
}

interface ScrollOptions {
  /** Enables pull to refresh; the indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

function useScrollProps(hasFooter: boolean, { onRefresh }: ScrollOptions): ScrollViewProps {
  const { colors } = useTheme();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
    contentContainerStyle: [
      styles.content,
      { paddingBottom: hasFooter ? spacing.tight : bottomInset + spacing.screen },
    ],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
      />
    ),
  };
}

interface ScreenProps extends FrameProps, ScrollOptions {
  /** A change remounts the content, scrolled to the top. */
  scrollKey?: string;
}

/** A screen whose children scroll, with the standard padding and gap. */
export function Screen({ header, footer, onRefresh, scrollKey, children }: ScreenProps) {
  const scrollProps = useScrollProps(Boolean(footer), { onRefresh });
  const { isOverflowing, measureProps } = useContentOverflow(Boolean(footer));
  return (
    <ScreenFrame header={header} footer={footer} hasFooterBorder={isOverflowing}>
      <FieldScrollView key={scrollKey} {...scrollProps} {...measureProps}>
        {children}
      </FieldScrollView>
    </ScreenFrame>
  );
}

type ListScreenProps<Item> = Omit<FrameProps, 'children'> &
  ScrollOptions &
  Omit<FlatListProps<Item>, 'onRefresh'>;

function ItemSeparator() {
  return <View style={useStyles().separator} />;
}

/**
 * A `Screen` whose body is a virtualised list. Its spacing is not a `gap`, which FlatList would leave
 * out of its estimate of where the unrendered items lie.
 */
export function ListScreen<Item>({
  header,
  footer,
  onRefresh,
  ListFooterComponentStyle,
  ...listProps
}: ListScreenProps<Item>) {
  const styles = useStyles();
  const scrollProps = useScrollProps(Boolean(footer), { onRefresh });
  const { isOverflowing, measureProps } = useContentOverflow(Boolean(footer));
  return (
    <ScreenFrame header={header} footer={footer} hasFooterBorder={isOverflowing}>
      <FlatList
        {...scrollProps}
        {...measureProps}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.listContent]}
        ItemSeparatorComponent={ItemSeparator}
        ListHeaderComponentStyle={styles.listHeader}
        ListFooterComponentStyle={[styles.listFooter, ListFooterComponentStyle]}
        {...listProps}
      />
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.gap, paddingHorizontal: spacing.screen, paddingTop: 4 },
  listContent: { gap: 0 },
  listHeader: { marginBottom: spacing.gap },
  separator: { height: spacing.gap },
  listFooter: { marginTop: spacing.gap },
  footer: {
    gap: spacing.tight,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.tight,
    borderTopWidth: 1,
    borderTopColor: colors.background,
  },
  footerBorder: { borderTopColor: colors.border },
}));
