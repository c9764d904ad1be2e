import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import {
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs } from '../primitives/motion';
import { useTheme } from '../semantic/theme';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Draws overlays above `children`. They are not native modals: two of those freeze iOS input. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.host}>
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  );
}

interface OverlayProps {
  isOpen: boolean;
  label: string;
  onClose: () => void;
  children: ReactNode;
}

function OverlayContent({ isOpen, label, onClose, children }: OverlayProps): ReactNode {
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top;
  const windowHeight = useWindowDimensions().height;
  const isMotionReduced = useReducedMotion();
  const setOverlayCount = use(OverlayCountContext);
  const progress = useSharedValue(0);

  useEffect(() => {
    const duration = isOpen ? durationsMs.sheetIn : durationsMs.sheetOut;
    progress.set(
      withTiming(isOpen ? 1 : 0, {
        duration,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [isOpen, progress]);

  useEffect(() => {
    if (!isOpen) return;
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [isOpen, setOverlayCount]);

  useEffect(() => {
    if (!isOpen) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);

  const contentStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: progress.get() }
      : { transform: [{ translateY: windowHeight * (1 - progress.get()) }] },
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[styles.overlay, !isOpen && styles.closing]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { opacity: progress, backgroundColor: colors.backdrop }]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.host} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop }]}>
        <Animated.View style={[styles.content, contentStyle]}>{children}</Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** Slides `children` in from the bottom edge, over a backdrop that closes it. */
export function Overlay(props: OverlayProps): ReactNode {
  const { isOpen } = props;
  const key = useId();
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  // Runs before the portal mounts `children`, so a field among them can still take the focus.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timeout = setTimeout(() => setIsMounted(false), durationsMs.sheetOut);
    return () => clearTimeout(timeout);
  }, [isOpen, isMounted]);

  return (
    isMounted && (
      <Portal>
        <OverlayContent key={key} {...props} />
      </Portal>
    )
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  content: { flexShrink: 1 },
});
