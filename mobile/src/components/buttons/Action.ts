import type { IconName } from '../icons/Icon';

export interface Action {
  label: string;
  onPress: () => void;
}

export interface IconAction extends Action {
  icon: IconName;
  isDisabled?: boolean;
}
