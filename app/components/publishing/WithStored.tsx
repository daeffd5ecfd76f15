import type { ReactNode } from 'react';
import { useFreshReply } from '../../hooks/useFreshReply';
import { FailureNotice } from '../FailureNotice';
import { Page } from '../page/Page';
import { Spinner } from '../Spinner';

interface Props<Stored> {
  title: string;
  path: string;
  children: (stored: Stored) => ReactNode;
}

/** Opens an editor on what the server holds now. */
export function WithStored<Stored>({ title, path, children }: Props<Stored>): ReactNode {
  const { data, failure, retry } = useFreshReply<Stored>(path);
  if (data) return children(data);
  return <Page title={title}>{failure ? <FailureNotice failure={failure} onRetry={retry} /> : <Spinner />}</Page>;
}
