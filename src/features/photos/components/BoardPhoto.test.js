import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { renderWithStore } from '@/state/testing/renderWithStore';
import { BoardPhoto } from './BoardPhoto';

test('the token goes to our own server only, and a photo that won’t load can be asked for again', async () => {
  const getSize = jest.spyOn(Image, 'getSizeWithHeaders').mockRejectedValue(new Error('No connection'));
  renderWithStore(
    <>
      <BoardPhoto imageUrl="https://example.com/images/board" />
      <BoardPhoto imageUrl="/images/board" />
    </>,
  );
  expect(await screen.findByRole('button', { name: 'Load photo' })).toBeEnabled();
  expect(getSize.mock.calls).toEqual([[expect.stringMatching(/\/images\/board$/), { Authorization: 'Bearer token' }]]);
});
