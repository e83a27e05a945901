import { shareBackup } from '@/lib/services/backup/shareBackup';
import { exportAllData } from '@/lib/services/export/exportAllData';
import { exportTransactions } from '@/lib/services/export/exportTransactions';
import { createTestLedger } from '@/test/testDependencies';

const sharePlainBackup: typeof exportAllData = async (dependencies, control) => {
  await shareBackup(dependencies, null, control);
};

it.each(Object.entries({ exportTransactions, exportAllData, sharePlainBackup }))(
  '%s calls onBeforeShare before it opens the share sheet',
  async (_, runService) => {
    const dependencies = await createTestLedger();
    const onBeforeShare = jest.fn(() => dependencies.files.sharedFiles.length);

    await runService(dependencies, { onBeforeShare });

    expect(onBeforeShare).toHaveReturnedWith(0);
  },
);
