import { NEUTRAL_EDIT, ruleOnEdit, sameEdit, type EditParams } from '@gallery/contract';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { confirmDiscard } from '@/components/ui';
import { useMe } from '@/features/me/hooks/use-me';
import type { Versions } from './use-edits';

export interface Draft {
  params: EditParams;
  isChanged: boolean;
  hasFailed: boolean;
  /** Null returns to the photo's current version. */
  change: (params: EditParams | null) => void;
}

/** The sliders' values, which start from the photo's last save, even a failed one. Leaving with unsaved ones asks first. */
export function useDraft(versions: Versions | undefined): Draft {
  const { data: me } = useMe();
  const navigation = useNavigation();
  const [changed, change] = useState<EditParams | null>(null);
  const latest = versions?.edits.find(
    ({ id, state, becomesCurrent }) => (state !== 'done' && becomesCurrent) || id === versions.currentEditId,
  );
  const saved = latest?.params ?? NEUTRAL_EDIT;
  const applied = (params: EditParams): EditParams => {
    const ruling = me && ruleOnEdit(me, params);
    return ruling?.allowed ? ruling.params : params;
  };
  const isChanged = changed !== null && !sameEdit(applied(changed), applied(saved));

  useEffect(() => {
    // The swipe back of iOS cannot be held up for a question, and would also take a slider's drag.
    navigation.setOptions({ gestureEnabled: false });
    if (!isChanged) return undefined;
    return navigation.addListener('beforeRemove', (event) => {
      event.preventDefault();
      void confirmDiscard().then((discard) => discard && navigation.dispatch(event.data.action));
    });
  }, [isChanged, navigation]);

  return { params: changed ?? saved, isChanged, hasFailed: latest?.state === 'failed', change };
}
