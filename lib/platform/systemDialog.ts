let openDialogCount = 0;

export function isSystemDialogOpen(): boolean {
  return openDialogCount > 0;
}

/**
 * Wraps a native call that shows a picker, a share sheet, a permission prompt or a payment sheet.
 */
export async function trackSystemDialog<Result>(
  openDialog: () => Promise<Result>,
): Promise<Result> {
  openDialogCount += 1;
  try {
    return await openDialog();
  } finally {
    openDialogCount -= 1;
  }
}
