import { useImperativeHandle, useState } from 'react';
import { useSearched } from '../../hooks/useSearched';
import { Dialog } from '../modal/Dialog';
import { SearchBox } from '../ui/SearchBox';
import { Text } from '../ui/Text';
import { Choices } from './ChoiceField';

const MOST_LISTED = 50;

/** In a browser the dropdown library's list has no name or roles for a screen reader, so this dialog stands in. */
export function PickerList({ ref, label, options, value, searchable, onChange }) {
  const [isOpen, setOpen] = useState(false);
  const { found, box } = useSearched(options, (option) => option.label);
  useImperativeHandle(ref, () => ({ open: () => setOpen(true) }));
  if (!isOpen) return null;

  function close() {
    setOpen(false);
    box.onChange('');
  }

  function choose(chosen) {
    close();
    onChange(chosen);
  }

  return (
    <Dialog title={label} yes={null} no="Close" onAnswer={close}>
      {searchable && <SearchBox label="Search" {...box} />}
      <Choices stacked label={label} options={found.slice(0, MOST_LISTED)} value={value} onChange={choose} />
      {found.length === 0 && <Text tone="muted">Nothing to choose from.</Text>}
      {found.length > MOST_LISTED && <Text tone="muted">Search to find the others.</Text>}
    </Dialog>
  );
}
