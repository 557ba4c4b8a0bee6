import { useState } from 'react';
import { copyText } from '../../device/otherApps';
import { Button } from './Button';

export function CopyButton({ label, text, ...props }) {
  const [copied, setCopied] = useState(false);
  return (
    <Button
      icon={copied ? 'checkmark' : 'copy-outline'}
      label={copied ? 'Copied' : label}
      onPress={() => copyText(text).then(setCopied)}
      {...props}
    />
  );
}
