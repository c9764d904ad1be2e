export { AlertText } from './components/AlertText';
export { Badge } from './components/Badge';
export { BottomPanel } from './components/BottomPanel';
export { Button, IconButton, Spinner } from './components/Button';
export { Card } from './components/Card';
export { CountUp } from './components/CountUp';
export { Entrance } from './components/Entrance';
export { FlexibleArtwork } from './components/FlexibleArtwork';
export { Halo } from './components/Halo';
export { HeroPage } from './components/HeroPage';
export { Icon, type IconData } from './components/Icon';
export { IconTile } from './components/IconTile';
export { Column, Divider, Row } from './components/Layout';
export { ListGroup, ListRow } from './components/List';
export { OptionCard, OptionIndicator, OptionRow, type OptionState } from './components/Option';
export { Overlay, OverlayHost } from './components/Overlay';
export { Page } from './components/Page';
export { StatusBarStyle } from './components/PageScaffold';
export { ProgressBar } from './components/ProgressBar';
export { ProgressRing } from './components/ProgressRing';
export { SegmentedControl } from './components/SegmentedControl';
export { Skeleton } from './components/Skeleton';
export { StandalonePage } from './components/StandalonePage';
export { TabBar } from './components/TabBar';
export { MAX_FONT_SCALE, Span, Text, type TextProps } from './components/Text';
export { TextField } from './components/TextField';
export { Touchable } from './components/Touchable';
export { useAnnouncement } from './components/useAnnouncement';
export { useBottomInset } from './components/useBottomInset';
export { durationsMs, SPRING } from './primitives/motion';
export {
  applyOpacity,
  type Fill,
  fills,
  getDecorativeFill,
  getTint,
  INK,
  WHITE,
} from './primitives/palette';
export { FLOATING_SHADOW, MIN_TOUCH_SIZE, radii, spacing } from './primitives/scales';
export { fontAssets, fontFamilies, typography } from './primitives/typography';
export type { TextColor, Tone } from './semantic/colors';
export { ThemeProvider, useTheme } from './semantic/theme';
