import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { confirm } from './confirm';
import { isFinished } from './useLeave';

const question = {
  title: 'Discard what you typed?',
  body: 'It has not been saved.',
  yes: 'Discard',
  no: 'Keep editing',
};

export function useDiscardGuard(hasTyped: boolean): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  usePreventRemove(hasTyped, ({ data: { action } }) => {
    if (isFinished(key)) navigation.dispatch(action);
    else void confirm(question).then((isSure) => isSure && navigation.dispatch(action));
  });
}
