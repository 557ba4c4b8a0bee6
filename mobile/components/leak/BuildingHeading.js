import { plural } from '../../../domain/text.js';
import { Chip } from '../ui/Chip';

export function BuildingHeading({ group: { heading, leaks }, selectedIds, onSelect }) {
  const selected = leaks.every((leak) => selectedIds.has(leak.id));
  return (
    <Chip
      bare
      role="checkbox"
      label={heading}
      hint={plural(leaks.length, 'leak')}
      checked={selected}
      onPress={() => onSelect(leaks, !selected)}
    />
  );
}
