import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n/useTranslation';
import { Banner } from './Banner';
import { Coverable, CoverContext } from './Coverable';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { createStyles } from './theme';
import { ToastHost } from './ToastHost';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, RADIUS } from './tokens';

const ANIMATION_CONFIG = { duration: 220 };

export interface SheetProps {
  title: string;
  /** Called after the closing animation. Unmount the sheet here. */
  onClose: () => void;
  /** Ignores swipes and taps outside the sheet, and asks before Close or Back discards the input. */
  hasUnsavedInput?: boolean;
  /** Ignores swipes and taps outside the sheet, which would hide the result of a request. */
  isBusy?: boolean;
  children: ReactNode | ((closeSheet: () => void) => ReactNode);
}

// The library's own handle and background announce themselves as unlabeled English sliders.
function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

export function SheetModal({
  title,
  onClose,
  hasUnsavedInput = false,
  isBusy = false,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCovered = use(CoverContext) !== null;
  const sheetRef = useRef<BottomSheet>(null);
  const [isClosing, setIsClosing] = useState(false);
  const closeSheet = (): void => setIsClosing(true);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const finishClosing = useEffectEvent(onClose);

  function requestClose(): void {
    if (!hasUnsavedInput) {
      closeSheet();
      return;
    }
    setIsConfirmingDiscard(true);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
    // The library reports no close if its content resizes or it is still opening.
    const timer = setTimeout(finishClosing, ANIMATION_CONFIG.duration);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={isCovered ? t('common.appName') : title}
      onRequestClose={() => {
        if (!isCovered) requestClose();
      }}
    >
      <Coverable>
        <GestureHandlerRootView>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            disabled={hasUnsavedInput || isBusy}
            onPress={closeSheet}
            style={styles.scrim}
          />
          <KeyboardAvoidingView behavior="padding" style={styles.frame}>
            <View style={styles.frame}>
              <BottomSheet
                ref={sheetRef}
                accessible={false}
                accessibilityRole="none"
                accessibilityLabel={null}
                animationConfigs={ANIMATION_CONFIG}
                backgroundComponent={SheetBackground}
                handleComponent={SheetHandle}
                enablePanDownToClose={!hasUnsavedInput && !isBusy}
                topInset={insets.top + PAGE_MARGIN}
                onClose={closeSheet}
              >
                <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
                  <Column
                    gap={16}
                    style={[
                      styles.content,
                      { paddingBottom: insets.bottom + PAGE_MARGIN },
                      isClosing && styles.inert,
                    ]}
                  >
                    <Row>
                      <Text role="heading" variant="headline" style={styles.title}>
                        {title}
                      </Text>
                      <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
                    </Row>
                    {isConfirmingDiscard && hasUnsavedInput && (
                      <Banner
                        tone="orange"
                        title={t('common.discardTitle')}
                        message={t('common.discardMessage')}
                        action={{ label: t('common.discard'), onPress: closeSheet }}
                      />
                    )}
                    {typeof children === 'function' ? children(closeSheet) : children}
                  </Column>
                </BottomSheetScrollView>
              </BottomSheet>
              <ToastHost bottomInset={insets.bottom} />
            </View>
          </KeyboardAvoidingView>
        </GestureHandlerRootView>
      </Coverable>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  background: {
    backgroundColor: colors.page,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    marginBottom: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: PAGE_MARGIN },
  inert: { pointerEvents: 'none' },
  title: { flex: 1 },
}));
