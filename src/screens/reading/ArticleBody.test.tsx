import { screen, userEvent } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';

import { renderComponent } from '../../../test/fakes/renderComponent';
import { ArticleBody } from './ArticleBody';

async function renderBody(markdown: string) {
  await renderComponent(<ArticleBody markdown={markdown} />);
}

beforeEach(() => jest.mocked(Linking.openURL).mockReset().mockResolvedValue(undefined));

test('a Markdown heading has the heading role', async () => {
  await renderBody('## One thing to try\n\nA paragraph.');

  expect(screen.getAllByRole('heading')).toEqual([screen.getByText('One thing to try')]);
});

test('images are not rendered', async () => {
  await renderBody(
    'Text ![Alt](https://a.test/1.png) [![Alt](https://a.test/2.png)](https://a.test)',
  );

  expect(screen.getByText('Text')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});

test('HTML stays text', async () => {
  await renderBody('<b>a & b</b>');

  expect(screen.getByText('<b>a & b</b>')).toBeOnTheScreen();
});

test('only https links open', async () => {
  await renderBody('[Secure](https://a.test) [Insecure](http://a.test) [Phone](tel:123)');

  for (const label of ['Secure', 'Insecure', 'Phone']) {
    await userEvent.press(screen.getByText(label));
  }

  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([['https://a.test']]);
});
