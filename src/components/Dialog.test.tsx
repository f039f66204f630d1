import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '../../test/fakes/renderComponent';
import { ContentHiddenContext } from '../contexts/AppLockContext';
import { ConfirmDialog } from './Dialog';

async function renderDialog({ isLocked = false } = {}) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderComponent(
    <ContentHiddenContext value={isLocked}>
      <ConfirmDialog
        isVisible
        title="Delete this note?"
        message="This can’t be undone."
        confirmLabel="Delete note"
        {...handlers}
      />
    </ContentHiddenContext>,
  );
  return handlers;
}

beforeEach(() => jest.useFakeTimers());

test('the confirm button confirms', async () => {
  const { onConfirm, onCancel } = await renderDialog();

  await userEvent.press(screen.getByRole('button', { name: 'Delete note' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(onCancel).not.toHaveBeenCalled();
});

test('the dialog is not rendered above the app lock', async () => {
  await renderDialog({ isLocked: true });

  expect(screen.queryByText('Delete this note?')).toBeNull();
});

test.each([
  ["Android's back button", 'requestClose'],
  ["VoiceOver's escape gesture", 'accessibilityEscape'],
])('%s cancels', async (_, eventName) => {
  const { onConfirm, onCancel } = await renderDialog();

  fireEvent(screen.getByRole('heading'), eventName);

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
