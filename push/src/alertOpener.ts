type Handler = (shipmentId: string | null) => void;

/** Passes tapped alerts on. One tapped before anyone listens, as before sign-in, waits. */
export function alertOpener() {
  let listener: Handler | undefined;
  let waiting: string | null | undefined;

  const open: Handler = (shipmentId) => {
    if (listener) listener(shipmentId);
    else waiting = shipmentId;
  };

  const onOpen = (handler: Handler) => {
    listener = handler;
    if (waiting !== undefined) handler(waiting);
    waiting = undefined;
    return () => {
      listener = undefined;
    };
  };
  return { open, onOpen };
}
