import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ForwardTarget } from './forwardTarget';
import { removeRecord } from '../../lib/records';
import { showToast } from '../../ui/toast';

/** The selection outlives a change of the search. */
export function useForwardSelection() {
  const navigation = useNavigation();
  const [targets, setTargets] = useState<ForwardTarget[]>([]);
  const isSelected = (target: ForwardTarget) => targets.some(({ id }) => id === target.id);

  function toggleTarget(target: ForwardTarget): void {
    setTargets(isSelected(target) ? removeRecord(targets, target.id) : [...targets, target]);
  }

  /** Clears the selection at once, so a second tap sends nothing. What fails to queue returns to it. */
  async function sendCopies(): Promise<void> {
    setTargets([]);
    const results = await Promise.all(targets.map((target) => target.sendCopy()));
    if (results.includes(false)) return setTargets(targets.filter((_, index) => !results[index]));
    const detail = `To ${targets.map(({ name }) => name).join(', ')}`;
    showToast({ tone: 'success', title: 'Forwarding', detail });
    navigation.goBack();
  }

  return { targets, isSelected, toggleTarget, sendCopies };
}
