import { useState } from 'react';
import { foldText } from '../../domain/text.js';

/** Narrows a whole list to the records whose `textOf` has what is typed. `box` is the props of a SearchBox. */
export function useSearched(records, textOf) {
  const [value, onChange] = useState('');
  const wanted = foldText(value);
  return {
    found: wanted ? records?.filter((record) => foldText(textOf(record)).includes(wanted)) : records,
    box: { value, onChange },
  };
}
