import type { ComponentProps } from 'react';

import { findMatchRange } from '../../lib/searchText';
import { Typography } from '../../ui/Typography';

type Props = Pick<ComponentProps<typeof Typography>, 'variant'> & {
  text: string;
  searchText: string | undefined;
};

/** The content of a Typography, with the first match of `searchText` in bold. */
export function HighlightedText({ text, searchText, variant }: Props) {
  const range = searchText ? findMatchRange(text, searchText) : undefined;
  if (!range) return text;

  const [startIndex, endIndex] = range;
  return (
    <>
      {text.slice(0, startIndex)}
      <Typography variant={variant} weight="bold" color="blue">
        {text.slice(startIndex, endIndex)}
      </Typography>
      {text.slice(endIndex)}
    </>
  );
}
