import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

/** The first few of many `children`, and a button for the rest. */
export function Folded({ shown, children }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (open || children.length <= shown + 1) return children;
  return (
    <>
      {children.slice(0, shown)}
      <Button
        label={t('common.showAll', { n: children.length })}
        look="link"
        onPress={() => setOpen(true)}
      />
    </>
  );
}
