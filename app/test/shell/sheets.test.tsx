import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { fill, pass, press, renderApp } from '../support/renderApp';

const openModals = () => screen.UNSAFE_queryAllByType(Modal).length;

// Jest runs as iOS, where two modals that go at once leave one behind.
test.each([
  ['discarding a form', ['Close', 'Discard']],
  ['finishing an invite', ['Create invite', 'Done']],
])('%s closes the upper sheet before the lower', async (_, [opening, closing]) => {
  await renderApp({ as: 'admin', at: 'account/team' });
  await press('Invite');
  await fill('E-mail', 'new@example.com');
  await press('Admin', 'radio');
  await press(opening);
  await screen.findByRole('button', { name: closing });
  expect(openModals()).toBe(2);

  await press(closing);
  expect(openModals()).toBe(1);
  await pass(500);
  expect(openModals()).toBe(0);
});
