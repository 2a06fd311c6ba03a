import { render, screen } from '@testing-library/react-native';

import { Footer } from './Footer';
import { Overlay } from './Overlay';
import { TabHeader } from './TabHeader';
import { Typography } from './Typography';

const text = <Typography>Text</Typography>;
const overlay = (
  <Overlay isOpen onClose={() => undefined}>
    {text}
  </Overlay>
);

test.each([
  { parent: 'a screen', element: text, expected: 2 },
  { parent: 'a header', element: <TabHeader title="Inbox" actions={text} />, expected: 1.3 },
  { parent: 'a footer', element: <Footer>{text}</Footer>, expected: 1.3 },
  { parent: 'an overlay of a footer', element: <Footer>{overlay}</Footer>, expected: 2 },
])('text in $parent scales by at most $expected', ({ element, expected }) => {
  render(element);

  expect(screen.getByText('Text')).toHaveProp('maxFontSizeMultiplier', expected);
});
