import type { IconName } from '../style/waypointColours';

export interface MenuItem {
  title: string;
  icon: IconName;
  subtitle?: string;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** false and null entries are skipped, so that a list can hold conditions. */
export type MenuItems = readonly (MenuItem | false | null | undefined)[];
