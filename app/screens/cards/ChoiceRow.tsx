import type { ComponentProps, ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';

/** A field of the card builder whose value is chosen on a page of its own. */
export function ChoiceRow({ error, ...row }: ComponentProps<typeof Row> & { error: string | undefined }): ReactNode {
  return (
    <>
      <Row {...row} tone={error ? 'danger' : 'primary'} />
      {error ? (
        <AppText role="alert" kind="note" color="danger">
          {error}
        </AppText>
      ) : null}
    </>
  );
}
