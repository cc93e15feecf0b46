import { act, screen } from '@testing-library/react-native';
import { renderWithStore } from '@/state/testing/renderWithStore';
import { GoogleButton } from './GoogleButton';

test.each([
  ['has a Google client', { ok: true, data: { configured: true } }, 1],
  ['has none', { ok: true, data: { configured: false } }, 0],
  ['cannot be reached', { ok: false, kind: 'offline' }, 0],
])('the button shows only where it would work: the server %s', async (_server, answer, buttons) => {
  renderWithStore(<GoogleButton />, { request: async () => answer });
  await act(async () => {});
  expect(screen.queryAllByRole('button', { name: 'Continue with Google' })).toHaveLength(buttons);
});
