import { describeProblem, type Problem } from '@gallery/tether';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Notice } from '@/components/ui';

const OPEN_SETTINGS = { label: 'Settings', onPress: () => void Linking.openSettings() };

export function ProblemNotice({ problem }: { problem: Problem }): ReactElement {
  // Android's USB permission is a prompt, with no switch in Settings.
  const action = problem.code === 'permission' && Platform.OS === 'ios' ? OPEN_SETTINGS : undefined;
  return <Notice tone="danger" message={describeProblem(problem)} action={action} />;
}
