import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, type RefreshControlProps } from 'react-native';
import { useRuntime } from '../runtime/RuntimeContext';
import { ScreenFrame, useContentPadding, type ScreenFrameProps } from './ScreenFrame';
import { createStyles, useTheme } from './theme';
import { MAX_CONTENT_WIDTH, SECTION_GAP } from './tokens';
import { MAX_TWO_COLUMN_WIDTH } from './windowLayout';

/** A pull-to-refresh control that refetches the focused screen's queries. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const runtime = useRuntime();
  const { tones, colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshScreen(): Promise<void> {
    setIsRefreshing(true);
    const { refreshActiveQueries } = await import('../api/queryClient');
    await refreshActiveQueries(runtime);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshScreen()}
      tintColor={tones.accent.ink}
      colors={[tones.accent.ink]}
      progressBackgroundColor={colors.card}
    />
  );
}

interface ScreenProps extends Omit<ScreenFrameProps, 'footer'> {
  isRefreshable?: boolean;
  /** Allows the width of two columns. */
  isWide?: boolean;
}

/** A scrolling page whose children are sections. */
export function Screen({ isRefreshable, isWide, children, ...frameProps }: ScreenProps): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl();
  const padding = useContentPadding(frameProps);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        refreshControl={isRefreshable ? refreshControl : undefined}
        contentContainerStyle={[styles.content, isWide && styles.wide, padding]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createStyles(() => ({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SECTION_GAP,
  },
  wide: { maxWidth: MAX_TWO_COLUMN_WIDTH },
}));
