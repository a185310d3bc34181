import { Button, type ButtonProps } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactElement } from 'react';
import { PlaceInLine } from './place-in-line';
import { complain } from './toast';

/** Long enough for the browser to have begun saving. */
const KEPT_MS = 60_000;

interface Props extends ButtonProps {
  fileName: string;
  fetchFile: () => Promise<Blob>;
}

/** Saves a file that needs the sign-in to fetch, which a plain link would not carry. */
export function DownloadButton({ fileName, fetchFile, ...button }: Props): ReactElement {
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: fetchFile,
    onSuccess(file) {
      const href = URL.createObjectURL(file);
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
    },
    onError: ({ message }) => complain(message),
  });
  return (
    <>
      <Button
        variant="default"
        leftSection={<Download size={16} />}
        loading={isPending}
        onClick={() => mutate()}
        {...button}
      />
      {isPending && <PlaceInLine />}
    </>
  );
}
