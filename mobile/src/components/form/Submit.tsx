import { Button, type ButtonProps } from '../Button';
import { Failure } from '../Notice';

interface Props extends Omit<ButtonProps, 'onPress'> {
  action: { run: () => void; isBusy: boolean; error?: unknown };
}

/** The button that sends something, with its last failure above it. */
export function Submit({ action, ...button }: Props) {
  return (
    <>
      <Failure error={action.error} />
      <Button needsServer isBusy={action.isBusy} onPress={action.run} {...button} />
    </>
  );
}
