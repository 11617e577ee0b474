export { Avatar } from "./Avatar";
export { BottomInset } from "./BottomInset";
export { Button, type ButtonProps } from "./Button";
export { Card } from "./Card";
export { ChoiceChips, type Option } from "./ChoiceChips";
export { Dialog } from "./Dialog";
export { Divider } from "./Divider";
export { fontAssets } from "./fonts";
export { FormTextField } from "./FormTextField";
export { Icon, type IconName } from "./Icon";
export { IconButton } from "./IconButton";
export { IconTile } from "./IconTile";
export { ListCard } from "./ListCard";
export { ListRow } from "./ListRow";
export { Logo } from "./Logo";
export { Notice } from "./Notice";
export { OverlayProvider } from "./Overlay";
export { ProgressBar } from "./ProgressBar";
export { ReasonSheet, type ReasonSheetProps } from "./ReasonSheet";
export { Screen } from "./Screen";
export { navigateBack } from "./ScreenHeader";
export { SearchField } from "./SearchField";
export { Section } from "./Section";
export { SegmentedControl } from "./SegmentedControl";
export { Sheet } from "./Sheet";
export { Skeleton, SkeletonGroup, SkeletonList } from "./Skeleton";
export {
  AccessDeniedState,
  EmptyState,
  ErrorState,
  OfflineState,
  PermissionState,
  StateMessage,
} from "./StateMessage";
export { StatusChip } from "./StatusChip";
export { SwitchRow } from "./SwitchRow";
export { TAP_GUARD_DURATION_MS, TapGuard, TapGuardArea } from "./TapGuard";
export { Text } from "./Text";
export { TextField } from "./TextField";
export { usePalette, type Tone } from "./theme";
export { useAnnouncement } from "./useAnnouncement";
export { useRefreshControl } from "./useRefreshControl";
