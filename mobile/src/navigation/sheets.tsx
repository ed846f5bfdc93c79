import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { open, type ScreenProps } from './routes';
import { useLeave } from './useLeave';

interface OpenSheet {
  render: (leave: () => void) => ReactElement;
  onGone: () => void;
}

// A route's params must be plain data, so a sheet's content waits here under its serial number.
const openSheets = new Map<number, OpenSheet>();
let lastSerial = 0;

/** Shows a sheet on the stack. Answers what it is closed with, or undefined if it is dismissed. */
export function openSheet<Result = void>(
  content: (close: (result?: Result) => void) => ReactElement,
): Promise<Result | undefined> {
  return new Promise((resolve) => {
    let answer: Result | undefined;
    const serial = (lastSerial += 1);
    openSheets.set(serial, {
      render: (leave) =>
        content((result) => {
          answer = result;
          leave();
        }),
      onGone() {
        openSheets.delete(serial);
        resolve(answer);
      },
    });
    Keyboard.dismiss();
    open('Sheet', { serial });
  });
}

export function SheetRoute({ route }: ScreenProps<'Sheet'>) {
  const [sheet] = useState(() => openSheets.get(route.params.serial));
  const leave = useLeave();

  useEffect(() => {
    // The browser's Forward button can lead back to a sheet that is over.
    if (!sheet) leave();
    return sheet?.onGone;
  }, [sheet, leave]);

  return sheet?.render(leave) ?? null;
}
