import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '@/components/ui';

/** Asks before the screen is left, by a button, a swipe or Android's back, while it holds unsaved work. */
export function useLeaveGuard(isUnsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(isUnsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
