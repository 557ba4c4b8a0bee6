import { useId, useLayoutEffect, useSyncExternalStore } from 'react';
import { Modal as NativeModal } from 'react-native';
import { createEmitter } from '../../utils/emitter';

const changes = createEmitter();
let inLine = [];

function setInLine(ids) {
  inLine = ids;
  changes.emit();
}

/** Waits for its turn, because iOS never presents a modal that opens while another is showing. */
export function Modal(props) {
  const id = useId();
  const isFirst = useSyncExternalStore(changes.subscribe, () => (inLine[0] ?? id) === id);

  useLayoutEffect(() => {
    setInLine([...inLine, id]);
    return () => setInLine(inLine.filter((other) => other !== id));
  }, [id]);

  return (
    isFirst && (
      <NativeModal statusBarTranslucent supportedOrientations={['portrait', 'landscape']} {...props} />
    )
  );
}
