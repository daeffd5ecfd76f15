import type { ReactNode } from 'react';
import { FailureNotice } from '../../components/FailureNotice';
import { Page } from '../../components/page/Page';
import { Spinner } from '../../components/Spinner';
import { useFreshReply } from '../../hooks/useFreshReply';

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
