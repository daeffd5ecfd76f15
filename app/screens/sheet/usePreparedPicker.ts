import { useEffect } from 'react';
import { preparePicker } from '../../components/picker/QuestionPicker';
import { useEdition } from '../../context/DeskContext';

/** Lets the screen that asks be drawn and filled first. */
const DELAY_MS = 400;

/** Gets the search ready while the teacher is still on the way to the form. A failure is met again by the picker. */
export function usePreparedPicker(): void {
  const edition = useEdition();
  useEffect(() => {
    const waiting = setTimeout(() => preparePicker(edition).catch(() => undefined), DELAY_MS);
    return () => clearTimeout(waiting);
  }, [edition]);
}
