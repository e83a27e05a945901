import { isSystemDialogOpen, trackSystemDialog } from './systemDialog';

it('reports an open dialog during the native call', async () => {
  expect(await trackSystemDialog(async () => isSystemDialogOpen())).toBe(true);
});

it('reports no open dialog after the native call rejects', async () => {
  await trackSystemDialog(() => Promise.reject(new Error('no activity'))).catch(() => undefined);

  expect(isSystemDialogOpen()).toBe(false);
});
