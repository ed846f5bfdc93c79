import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { confirm } from './confirm';
import { browserBackUndone, warnBeforeUnload } from './pageExits';
import { isFinished, useLeave } from './useLeave';

const question = {
  title: 'Discard what you typed?',
  body: 'It has not been saved.',
  yes: 'Discard',
  no: 'Keep editing',
};

export function useDiscardGuard(hasTyped: boolean): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  const leave = useLeave();

  async function ask(): Promise<void> {
    await browserBackUndone();
    if (await confirm(question)) leave();
  }

  useEffect(() => (hasTyped ? warnBeforeUnload() : undefined), [hasTyped]);
  usePreventRemove(hasTyped, ({ data: { action } }) => {
    if (isFinished(key)) navigation.dispatch(action);
    else void ask();
  });
}
