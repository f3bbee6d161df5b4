import { useState, type ComponentProps, type ComponentType, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';

type Props = ComponentProps<typeof ListRow> & { opens: ComponentType<{ onClose: () => void }> };

/** A setting's row, which opens the sheet that edits it. */
export function SheetRow({ opens: EditSheet, ...row }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...row} onPress={() => setIsOpen(true)} />
      {isOpen && <EditSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
