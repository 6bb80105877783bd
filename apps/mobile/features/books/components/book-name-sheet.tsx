import { type Book, bookName } from '@gallery/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button, FormError, FormField, Sheet, useZodForm } from '@/components/ui';
import { showBook } from '@/features/subjects/navigation';
import { useNameBook } from '../hooks/use-books';

const schema = z.object({ name: bookName });

interface BookNameSheetProps {
  eventId: string;
  /** Without it, a new book is started and opened. */
  book?: Book;
  onClose(): void;
}

export function BookNameSheet({ eventId, book, onClose }: BookNameSheetProps): ReactElement {
  const save = useNameBook(eventId, book?.id);
  const { control, handleSubmit, formState } = useZodForm(schema, { name: book?.name ?? 'Album' });
  const submit = handleSubmit((body) =>
    save.mutate(body, {
      onSuccess({ id }) {
        onClose();
        if (!book) showBook(eventId, id);
      },
    }),
  );
  return (
    <Sheet open title={book ? 'Rename book' : 'New book'} dirty={formState.isDirty} onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <FormError message={save.error?.message} />
      <Button label={book ? 'Save' : 'Create book'} loading={save.isPending} onPress={() => submit()} />
    </Sheet>
  );
}
